import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { useNetwork } from '@/contexts/networkContext';
import { useLatestDepartureText } from '@/hooks/useLatestDepartureText';
import type { FoundTrip, TripOption } from '@/models/trip';
import { describeLastTrainRisk } from '@/services/itinerary/describeWarnings';

interface LastTrainNoticeProps {
  trip: FoundTrip;
  option: TripOption;
}

/** Warns when `option` misses a last train; otherwise gives the latest departure, if one is set. */
export function LastTrainNotice({ trip, option }: LastTrainNoticeProps): ReactNode {
  const { t } = useTranslation();
  const network = useNetwork();
  const latestDeparture = useLatestDepartureText(trip, option);

  if (option.lastTrainWarnings.length === 0) {
    return latestDeparture && <Banner tone="accent" icon="moon" message={latestDeparture} />;
  }

  const hasConnectingOption = trip.options.some(
    (other) => other.lastTrainWarnings.length === 0 && other.unconfirmedClosures.length === 0,
  );
  return (
    <Banner
      tone="warning"
      icon="warning"
      title={describeLastTrainRisk(network, option.lastTrainWarnings, t)}
      message={
        hasConnectingOption
          ? t('route.lastTrain.useConnection')
          : (latestDeparture ?? t('route.lastTrain.leaveEarlier'))
      }
    />
  );
}
