import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useNetwork } from '@/contexts/networkContext';
import { useMapFontScale } from '@/hooks/useMapFontScale';
import type { Camera } from '@/services/map/camera';
import { isLabelReadable, type MapMarker, MARKER_BOXES } from '@/services/map/mapMarkers';
import { getUncoveredBox } from '@/services/map/mapScene';
import { positionNameTags, type TagObstacles } from '@/services/map/nameTagLayout';
import { getStation } from '@/services/network/networkQueries';

import { MapAnchor } from './MapAnchor';
import type { MapLayerProps } from './mapLayerProps';
import { MarkerSymbol } from './MarkerSymbol';
import { estimateTagSize, StationNameTag } from './StationNameTag';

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
  const network = useNetwork();
  const fontScale = useMapFontScale();
  const getName = (marker: MapMarker): string => getStation(network, marker.stationId).name;

  const tags = positionNameTags(
    markers
      .filter((marker) => !isLabelReadable(scene, marker, snapshot.scale))
      .map((marker) => ({ marker, ...estimateTagSize(getName(marker), fontScale) })),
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
          kind !== 'transfer' &&
          kind !== 'stop' && (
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
          <StationNameTag name={getName(marker)} isProminent={marker.kind !== 'stop'} />
        </MapAnchor>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  tagSlot: { flexDirection: 'row', alignItems: 'center' },
});
