import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { OpeningStatusBanner } from '@/components/info/OpeningStatusBanner';
import { useNetwork } from '@/contexts/networkContext';
import { useNow } from '@/contexts/NowProvider';
import { useLanguage } from '@/hooks/useLanguage';
import { useServiceTime } from '@/hooks/useServiceTime';
import type { Station } from '@/models/station';
import { getRelevantClosures } from '@/services/info/announcements';
import { affectsStation } from '@/services/schedule/closures';
import { getOpeningStatus } from '@/services/schedule/openingHours';
import { formatPrice } from '@/utils/format';

import { ClosureBanner } from './ClosureBanner';

/** Banners for a closed network, and for the closures, lifts and supplement of `station`. */
export function StationNotices({ station }: { station: Station }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const network = useNetwork();
  const { date } = useServiceTime();
  const { isOpen } = getOpeningStatus(network, useNow());
  const closures = getRelevantClosures(network, date).filter((closure) =>
    affectsStation(network, closure, station.id),
  );
  const supplement = network.fareProducts.find(
    (product) => product.id === network.fareRules.airportSupplementId,
  );
  return (
    <>
      {!isOpen && <OpeningStatusBanner />}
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
