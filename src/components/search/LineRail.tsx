import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';
import type { Line } from '@/models/line';
import type { DiagramStop } from '@/services/lines/lineDiagram';
import { getLineColours } from '@/utils/lineColours';

const RAIL_WIDTH = 8;
const MARKER_SIZE = 20;
const STOP_MARKER_SIZE = 14;
const RAIL_INSET = (MARKER_SIZE - RAIL_WIDTH) / 2;
/** Outer width of a circular line's two parallel rails. */
const LOOP_WIDTH = 32;

interface LineRailProps {
  line: Line;
  railPosition: DiagramStop['railPosition'];
  marker: 'stop' | 'interchange' | 'changeOfTrain';
  /** Distance from the top of the row to the centre of the marker. */
  markerY: number;
}

/** One row's length of the strip diagram. A circular line also shows its returning rail. */
export function LineRail({ line, railPosition, marker, markerY }: LineRailProps): ReactNode {
  const styles = useStyles();
  const { stroke } = getLineColours(line.colour);
  const railExtents = {
    start: { top: markerY, bottom: 0 },
    middle: { top: 0, bottom: 0 },
    end: { top: 0, height: markerY },
  };
  return (
    <View style={line.isCircular ? styles.loopGutter : styles.gutter}>
      {line.isCircular ? (
        <View style={[styles.loopRails, { borderColor: stroke }]} />
      ) : (
        <View style={[styles.rail, railExtents[railPosition], { backgroundColor: stroke }]} />
      )}
      <View style={[styles.markerArea, { height: 2 * markerY }]}>
        <View
          style={[styles.marker, marker === 'stop' && [styles.stopMarker, { borderColor: stroke }]]}
        />
        {marker === 'changeOfTrain' && <View style={[styles.marker, styles.secondMarker]} />}
      </View>
    </View>
  );
}

/** The curve that joins a circular line's two rails before its first stop or after its last. */
export function LoopCurve({ line, edge }: { line: Line; edge: 'top' | 'bottom' }): ReactNode {
  const styles = useStyles();
  const borderColor = getLineColours(line.colour).stroke;
  return (
    <View style={[styles.curveClip, edge === 'top' ? styles.topCurve : styles.bottomCurve]}>
      <View style={[styles.curveRing, { [edge]: 0, borderColor }]} />
    </View>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  gutter: { width: MARKER_SIZE },
  loopGutter: { width: LOOP_WIDTH + RAIL_INSET },
  rail: { position: 'absolute', right: RAIL_INSET, width: RAIL_WIDTH },
  loopRails: {
    flex: 1,
    width: LOOP_WIDTH,
    borderLeftWidth: RAIL_WIDTH,
    borderRightWidth: RAIL_WIDTH,
  },
  markerArea: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderWidth: 3,
    borderRadius: RADII.pill,
    borderColor: colours.text,
    backgroundColor: colours.surface,
  },
  stopMarker: {
    width: STOP_MARKER_SIZE,
    height: STOP_MARKER_SIZE,
    backgroundColor: colours.onFill,
  },
  secondMarker: { marginTop: -SPACING.xs },
  curveClip: { width: LOOP_WIDTH, height: LOOP_WIDTH / 2, overflow: 'hidden' },
  topCurve: { marginTop: SPACING.md },
  bottomCurve: { marginBottom: SPACING.md },
  curveRing: {
    position: 'absolute',
    width: LOOP_WIDTH,
    height: LOOP_WIDTH,
    borderWidth: RAIL_WIDTH,
    borderRadius: RADII.pill,
  },
}));
