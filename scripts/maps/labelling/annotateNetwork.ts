import { addInlineBadges, placeTerminusBadges } from './placeBadges';
import { type LabelRequest, placeStationLabels } from './placeStationLabels';
import type { MapLayout } from '../layout/mapLayout';
import type { NetworkGeometry } from '../layout/networkGeometry';
import { createObstacleIndex, getMarkerBoxes } from '../layout/obstacleIndex';
import { measureTextWidth } from '../render/fonts';

function updateLayout(geometry: NetworkGeometry, changes: Partial<MapLayout>): NetworkGeometry {
  return { ...geometry, layout: { ...geometry.layout, ...changes } };
}

function removeCoveredMarkers(geometry: NetworkGeometry): NetworkGeometry {
  const obstacles = createObstacleIndex(geometry);
  const markers = geometry.markers.filter((marker) =>
    getMarkerBoxes(marker)
      .flatMap(obstacles.findObstacles)
      .every(({ kind }) => kind === 'line' || kind === 'marker'),
  );
  return { ...geometry, markers };
}

/**
 * Returns `geometry` with its badges and the requested labels placed for its font size.
 * A plain stop that has no request is removed if a label or a terminus badge needs its space.
 */
export function annotateNetwork(
  geometry: NetworkGeometry,
  requests: readonly LabelRequest[],
): NetworkGeometry {
  const requestedMarkers = new Set(requests.map(({ marker }) => marker));
  const markers = geometry.markers.filter(
    (marker) => marker.isInterchange || requestedMarkers.has(marker),
  );
  const empty = updateLayout({ ...geometry, markers }, { labels: {}, lineBadges: [] });
  const lineBadges = placeTerminusBadges(empty);
  const labels = placeStationLabels(
    updateLayout(empty, { lineBadges }),
    requests,
    measureTextWidth,
  );
  const labelled = removeCoveredMarkers(updateLayout(geometry, { lineBadges, labels }));
  return updateLayout(labelled, { lineBadges: addInlineBadges(labelled) });
}
