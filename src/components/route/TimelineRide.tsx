import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { LineBadge } from '@/components/common/LineBadge';
import { SPACING } from '@/constants/theme';
import { useNetwork } from '@/contexts/networkContext';
import type { RideStep, RouteResult } from '@/models/route';
import type { LastTrainWarning } from '@/models/trip';
import { describeRide } from '@/services/itinerary/describeSteps';
import { getLine } from '@/services/network/networkQueries';
import { getZonedDateTime } from '@/services/schedule/zonedTime';
import { getLineColours } from '@/utils/lineColours';

import { TimelineRow } from './TimelineRow';
import { TimelineStation } from './TimelineStation';
import { TimelineStops } from './TimelineStops';

interface TimelineRideProps {
  route: RouteResult;
  step: RideStep;
  lastTrainWarning: LastTrainWarning | undefined;
}

/** One leg. Screen readers hear its stations, line, direction and times as one announcement. */
export function TimelineRide({ route, step, lastTrainWarning }: TimelineRideProps): ReactNode {
  const { t } = useTranslation();
  const network = useNetwork();
  const line = getLine(network, step.leg.lineId);
  const railColour = getLineColours(line.colour).stroke;
  const texts = describeRide(network, route, step, t);
  const waitText = lastTrainWarning
    ? t('route.leg.lastTrain', {
        time: getZonedDateTime(lastTrainWarning.lastTrainAt, network.meta.timeZone).time,
      })
    : texts.wait;

  return (
    <View>
      <TimelineStation
        railColour={railColour}
        marker="start"
        name={texts.startStationName}
        time={texts.startTime}
      />
      <TimelineRow railColour={railColour}>
        <View
          accessible
          role="group"
          aria-label={`${texts.startTime}. ${texts.description} ${waitText}`}
          style={styles.boarding}
        >
          <View style={styles.row}>
            <LineBadge line={line} />
            <AppText variant="labelStrong" style={styles.text}>
              {texts.direction}
            </AppText>
          </View>
          <View style={styles.row}>
            {lastTrainWarning && <Icon name="warning" size="small" colour="warning" />}
            <AppText
              variant="detail"
              colour={lastTrainWarning ? 'warning' : 'textSecondary'}
              style={styles.text}
            >
              {waitText}
            </AppText>
          </View>
        </View>
      </TimelineRow>
      <TimelineStops leg={step.leg} railColour={railColour} summary={texts.stops} />
      <TimelineStation
        railColour={railColour}
        marker="end"
        name={texts.endStationName}
        time={texts.endTime}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boarding: { gap: SPACING.xs, paddingTop: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
});
