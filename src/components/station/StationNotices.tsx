import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { useNetwork } from '@/contexts/networkContext';
import { useLanguage } from '@/hooks/useLanguage';
import { useServiceTime } from '@/hooks/useServiceTime';
import type { Station } from '@/models/station';
import { getRelevantClosures } from '@/services/info/announcements';
import { affectsStation } from '@/services/schedule/closures';
import { formatPrice } from '@/utils/format';

import { ClosureBanner } from './ClosureBanner';

/** Banners for the closures, the unconfirmed lifts and the supplement that apply to `station`. */
export function StationNotices({ station }: { station: Station }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const network = useNetwork();
  const { date } = useServiceTime();
  const closures = getRelevantClosures(network, date).filter((closure) =>
    affectsStation(network, closure, station.id),
  );
  const supplement = network.fareProducts.find(
    (product) => product.id === network.fareRules.airportSupplementId,
  );
  return (
    <>
      {closures.map((closure) => (
        <ClosureBanner key={closure.id} closure={closure} date={date} />
      ))}
      {station.hasUnconfirmedLifts && (
        <Banner
          tone="warning"
          icon="lift"
          title={t('station.unconfirmedLifts.title')}
          message={t('station.unconfirmedLifts.message')}
        />
      )}
      {station.hasAirportSupplement && supplement && (
        <Banner
          tone="accent"
          icon="ticket-outline"
          title={`${supplement.name[language]}: ${formatPrice(supplement.priceCents, language)}`}
          message={supplement.description[language]}
        />
      )}
    </>
  );
}
