import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { SPACING } from '@/constants/theme';
import type { ClockTime } from '@/models/schedule';

import { type TimelineMarker, TimelineRow } from './TimelineRow';

interface TimelineStationProps {
  railColour: string;
  marker: TimelineMarker;
  name: string;
  time: ClockTime;
}

/** Station at which a step starts or ends. Screen readers hear it in the step's description. */
export function TimelineStation({
  railColour,
  marker,
  name,
  time,
}: TimelineStationProps): ReactNode {
  return (
    <TimelineRow railColour={railColour} marker={marker}>
      <View aria-hidden style={styles.row}>
        <AppText testID="timeline-station" variant="bodyStrong" style={styles.name}>
          {name}
        </AppText>
        <AppText variant="label" colour="textSecondary" style={styles.time}>
          {time}
        </AppText>
      </View>
    </TimelineRow>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  name: { flexShrink: 1 },
  time: { fontVariant: ['tabular-nums'] },
});
