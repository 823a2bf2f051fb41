import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { useNetwork } from '@/contexts/networkContext';
import { useDescribeBothClocks } from '@/hooks/useDescribeBothClocks';
import type { FoundTrip, TripOption } from '@/models/trip';
import { getLine } from '@/services/network/networkQueries';
import { getZonedDateTime } from '@/services/schedule/zonedTime';

interface LastTrainNoticeProps {
  trip: FoundTrip;
  option: TripOption;
}

/** Warns when `option` misses a last train; otherwise gives the latest departure, if one is set. */
export function LastTrainNotice({ trip, option }: LastTrainNoticeProps): ReactNode {
  const { t } = useTranslation();
  const network = useNetwork();
  const describeBothClocks = useDescribeBothClocks();
  const { latestDepartureAt } = trip;
  const latestDeparture =
    latestDepartureAt &&
    t('route.lastTrain.latestDeparture', {
      time:
        describeBothClocks(latestDepartureAt) ??
        getZonedDateTime(latestDepartureAt, network.meta.timeZone).time,
    });

  if (option.lastTrainWarnings.length === 0) {
    return latestDeparture && <Banner tone="accent" icon="moon" message={latestDeparture} />;
  }

  const lineNames = option.lastTrainWarnings.map(
    ({ lineId }) => getLine(network, lineId).shortName,
  );
  const hasConnectingOption = trip.options.some(
    (other) => other.lastTrainWarnings.length === 0 && other.unconfirmedClosures.length === 0,
  );
  return (
    <Banner
      tone="warning"
      icon="warning"
      title={t('route.lastTrain.atRisk', { count: lineNames.length, lines: lineNames.join(', ') })}
      message={
        hasConnectingOption
          ? t('route.lastTrain.useConnection')
          : (latestDeparture ?? t('route.lastTrain.leaveEarlier'))
      }
    />
  );
}
