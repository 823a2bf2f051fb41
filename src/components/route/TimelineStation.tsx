import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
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
  const isLargeText = useIsLargeText();
  return (
    <TimelineRow railColour={railColour} marker={marker}>
      <View aria-hidden style={!isLargeText && styles.row}>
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
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  name: { flexShrink: 1 },
  time: { fontVariant: ['tabular-nums'] },
});
