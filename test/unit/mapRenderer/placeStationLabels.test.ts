import { intersectBoxes } from '@/services/map/boxGeometry';

import { wrapName } from '../../../scripts/maps/labelling/labelCandidates';
import { placeStationLabels } from '../../../scripts/maps/labelling/placeStationLabels';
import { readLayout } from '../../../scripts/maps/layout/mapLayout';
import { createNetworkGeometry } from '../../../scripts/maps/layout/networkGeometry';
import { createDataset } from '../../fixtures/createDataset';

const STOPS = ['westernmost', 'easternmost'];

const measureTextWidth = (text, fontSize) => (text.length * fontSize) / 2;

/** Labels two stops that are 30 units apart on a horizontal line across the middle of the map. */
function placeLabels(width, height) {
  const nodes = STOPS.map((stationId, index) => ({
    stationId,
    x: width / 2 + 30 * index,
    y: height / 2,
  }));
  const lines = { 1: [{ x: 0, y: height / 2 }, ...nodes, { x: width, y: height / 2 }] };
  const geometry = createNetworkGeometry(
    { ...readLayout('geo'), width, height, lines, labels: {}, lineBadges: [], corridors: [] },
    createDataset({ lineLayouts: [{ id: '1', stops: STOPS }] }),
  );
  const requests = geometry.markers.map((marker) => ({
    marker,
    symbolCount: 0,
    maxCoveredLineCount: 0,
    isOptional: false,
  }));
  return Object.values(placeStationLabels(geometry, requests, measureTextWidth)).map(
    ({ box }) => box,
  );
}

describe('placeStationLabels', () => {
  it('separates the labels of close stations', () => {
    const [first, second] = placeLabels(130, 200);

    expect(intersectBoxes(first, second)).toBeNull();
  });

  it('keeps labels off the line', () => {
    const lineBox = { x: 0, y: 97, w: 400, h: 6 };

    expect(placeLabels(400, 200).map((box) => intersectBoxes(box, lineBox))).toEqual([null, null]);
  });

  it('omits a label that fits nowhere', () => {
    expect(placeLabels(400, 24)).toEqual([]);
  });
});

describe('wrapName', () => {
  it.each([
    ['Pío XII', ['Pío XII']],
    ['Valdeacederas', ['Valdeacederas']],
    ['Avenida de América', ['Avenida de', 'América']],
    ['Arganzuela-Planetario', ['Arganzuela-', 'Planetario']],
  ])('wraps "%s" as %j', (name, expectedLines) => {
    expect(wrapName(name)).toEqual(expectedLines);
  });
});
