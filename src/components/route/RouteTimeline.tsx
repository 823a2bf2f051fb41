import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/common/Card';
import { SPACING } from '@/constants/theme';
import type { TripOption } from '@/models/trip';
import { getRouteSteps } from '@/services/routing/routeSteps';

import { TimelineRide } from './TimelineRide';
import { TimelineWalk } from './TimelineWalk';

export function RouteTimeline({ option }: { option: TripOption }): ReactNode {
  const { route, lastTrainWarnings } = option;
  return (
    <Card style={styles.card}>
      {getRouteSteps(route).map((step) =>
        step.kind === 'ride' ? (
          <TimelineRide
            key={step.leg.stationIds.join()}
            route={route}
            step={step}
            lastTrainWarning={lastTrainWarnings.find(({ legIndex }) => legIndex === step.legIndex)}
          />
        ) : (
          <TimelineWalk key={step.transfer.stationId} route={route} step={step} />
        ),
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg },
});
