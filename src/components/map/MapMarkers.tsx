import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADII, SHADOWS, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { useNetwork } from '@/contexts/networkContext';
import { useMapFontScale } from '@/hooks/useMapFontScale';
import { createStylesHook } from '@/hooks/useTheme';
import type { Camera } from '@/services/map/camera';
import { isLabelReadable, type MapMarker, MARKER_BOXES } from '@/services/map/mapMarkers';
import { getUncoveredBox } from '@/services/map/mapScene';
import { positionNameTags, type TagObstacles } from '@/services/map/nameTagLayout';
import { getStation } from '@/services/network/networkQueries';

import { MapAnchor } from './MapAnchor';
import type { MapLayerProps } from './mapLayerProps';
import { MapText } from './MapText';
import { MarkerSymbol } from './MarkerSymbol';

/** Upper estimate of a name's mean character width, in ems. */
const CHARACTER_WIDTH = 0.65;

/** By horizontal side. A tag that is narrower than its estimate stays next to its marker. */
const TAG_ALIGNMENTS = { '-1': 'flex-end', 0: 'center', 1: 'flex-start' } as const;

interface MapMarkersProps extends MapLayerProps, TagObstacles {
  /** The camera for which the name tags are laid out. */
  snapshot: Camera;
  markers: readonly MapMarker[];
}

/** Draws `markers`, each with a name tag where the image's own label cannot be read. */
export function MapMarkers({
  scene,
  camera: { liveCamera },
  snapshot,
  markers,
  ...obstacles
}: MapMarkersProps): ReactNode {
  const styles = useStyles();
  const network = useNetwork();
  const fontScale = useMapFontScale();
  const { fontSize, lineHeight } = TYPOGRAPHY.caption;
  const getName = (marker: MapMarker): string => getStation(network, marker.stationId).name;

  const tags = positionNameTags(
    markers
      .filter((marker) => !isLabelReadable(scene, marker, snapshot.scale))
      .map((marker) => ({
        marker,
        width: getName(marker).length * CHARACTER_WIDTH * fontSize * fontScale + 2 * SPACING.sm,
        height: lineHeight * fontScale + 2 * SPACING.xxs,
      })),
    {
      camera: snapshot,
      screenBox: getUncoveredBox(scene.viewport, scene.controlInsets),
      markers,
      ...obstacles,
    },
  );

  return (
    <>
      {markers.map(
        ({ kind, point }) =>
          kind !== 'transfer' && (
            <MapAnchor
              key={kind}
              testID={`map-marker-${kind}`}
              liveCamera={liveCamera}
              point={point}
              box={MARKER_BOXES[kind]}
            >
              <MarkerSymbol kind={kind} />
            </MapAnchor>
          ),
      )}
      {tags.map(({ marker, box, horizontalSide }) => (
        <MapAnchor
          key={`${marker.kind}/${marker.stationId}`}
          liveCamera={liveCamera}
          point={marker.point}
          box={box}
          style={[styles.tagSlot, { justifyContent: TAG_ALIGNMENTS[horizontalSide] }]}
        >
          <View testID="map-name-tag" style={styles.tag}>
            <MapText variant="caption" colour="surface">
              {getName(marker)}
            </MapText>
          </View>
        </MapAnchor>
      ))}
    </>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  tagSlot: { flexDirection: 'row', alignItems: 'center' },
  tag: {
    paddingHorizontal: SPACING.xs + SPACING.xxs,
    paddingVertical: SPACING.xxs,
    borderRadius: RADII.badge,
    backgroundColor: colours.text,
    boxShadow: SHADOWS.low,
  },
}));
