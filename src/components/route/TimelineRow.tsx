import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';

const GUTTER_WIDTH = 20;
const RAIL_WIDTH = 4;

/** `start` and `end` are a step's stations; `stop` is a station between them. */
export type TimelineMarker = 'start' | 'stop' | 'end';

interface TimelineRowProps extends PropsWithChildren {
  railColour: string;
  marker?: TimelineMarker;
}

/** One row of the timeline: a length of rail with an optional marker, beside `children`. */
export function TimelineRow({ railColour, marker, children }: TimelineRowProps): ReactNode {
  const styles = useStyles();
  const railFill = { backgroundColor: railColour };
  return (
    <View style={styles.row}>
      <View style={styles.gutter}>
        <View style={[styles.rail, marker !== 'start' && railFill]} />
        <View style={[styles.rail, marker !== 'end' && railFill]} />
        {marker && (
          <View
            style={[
              styles.marker,
              marker === 'stop' && styles.stopMarker,
              { borderColor: railColour },
            ]}
          />
        )}
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  row: { flexDirection: 'row', gap: SPACING.md },
  gutter: { width: GUTTER_WIDTH, alignItems: 'center', justifyContent: 'center' },
  rail: { flex: 1, width: RAIL_WIDTH },
  marker: {
    position: 'absolute',
    width: 16,
    height: 16,
    borderWidth: 4,
    borderRadius: RADII.pill,
    backgroundColor: colours.onFill,
  },
  stopMarker: { width: 10, height: 10, borderWidth: 2 },
  content: { flex: 1 },
}));
