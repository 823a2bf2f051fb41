import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { ListRow } from '@/components/common/ListRow';
import { useLanguage } from '@/hooks/useLanguage';
import type { TripFare } from '@/models/trip';
import { formatPrice } from '@/utils/format';

import { RouteSection } from './RouteSection';

interface PriceRowProps {
  title: string;
  cents: number;
  isTotal: boolean;
}

function PriceRow({ title, cents, isTotal }: PriceRowProps): ReactNode {
  const price = formatPrice(cents, useLanguage());
  return (
    <ListRow
      accessible
      title={title}
      trailing={<AppText variant={isTotal ? 'bodyStrong' : 'body'}>{price}</AppText>}
    />
  );
}

export function TripFareSection({ fare }: { fare: TripFare }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { ticket, airportSupplement, card, totalCents } = fare;
  return (
    <RouteSection
      title={t('route.fare.title')}
      footer={t('route.fare.card', {
        card: card.name[language],
        price: formatPrice(card.priceCents, language),
      })}
    >
      <PriceRow
        title={ticket.name[language]}
        cents={ticket.priceCents}
        isTotal={!airportSupplement}
      />
      {airportSupplement && (
        <PriceRow
          title={airportSupplement.name[language]}
          cents={airportSupplement.priceCents}
          isTotal={false}
        />
      )}
      {airportSupplement && <PriceRow title={t('route.fare.total')} cents={totalCents} isTotal />}
    </RouteSection>
  );
}
