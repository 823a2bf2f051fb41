import { getLineDiagrams } from '@/services/lines/lineDiagram';

import { loadBundledNetwork } from '../../../scripts/database/bundledDatabase';

let network;

beforeAll(async () => {
  network = await loadBundledNetwork();
});

function getStopIds(source, shortName, isIncluded = () => true) {
  return getLineDiagrams(source)
    .get(shortName)
    .stops.filter(isIncluded)
    .map(({ station }) => station.id);
}

function replaceStops(lineId, update) {
  const stationIds = update(network.stationIdsByLineId.get(lineId));
  return {
    ...network,
    stationIdsByLineId: new Map(network.stationIdsByLineId).set(lineId, stationIds),
  };
}

const isEndOfRail = (stop) => stop.railPosition !== 'middle';

test('sections that share a number form one line', () => {
  expect([...getLineDiagrams(network).keys()].join(' ')).toBe(
    '1 2 3 4 5 6 7 8 9 10 11 12 R ML1 ML2 ML3',
  );
});

test.each([
  ['7', ['estadio-metropolitano']],
  ['9', ['puerta-de-arganda']],
  ['10', ['tres-olivos']],
  ['1', []],
])('the changes of train on line %s are %j', (shortName, expectedIds) => {
  expect(getStopIds(network, shortName, (stop) => stop.isChangeOfTrain)).toEqual(expectedIds);
});

test('a segment connects every two consecutive stops', () => {
  const segmentKeys = new Set(
    network.segments.map((segment) => `${segment.fromStationId} ${segment.toStationId}`),
  );
  const stopPairKeys = network.lines.flatMap(({ shortName }) => {
    const stopIds = getStopIds(network, shortName);
    return stopIds.slice(1).map((stopId, index) => `${stopIds[index]} ${stopId}`);
  });

  expect(stopPairKeys.filter((key) => !segmentKeys.has(key))).toEqual([]);
});

test('interchanges leave out the line itself', () => {
  const { stops } = getLineDiagrams(network).get('1');

  expect(stops.find(({ station }) => station.id === 'sol').interchangeLineIds).toEqual(['2', '3']);
});

test('a section stored in the opposite direction joins at the same station', () => {
  const changedNetwork = replaceStops('10B', (stationIds) => stationIds.toReversed());

  expect(getStopIds(changedNetwork, '10', isEndOfRail).sort()).toEqual([
    'hospital-infanta-sofia',
    'puerta-del-sur',
  ]);
});

test('sections that do not meet are drawn as separate rails', () => {
  const changedNetwork = replaceStops('10B', (stationIds) =>
    stationIds.filter((id) => id !== 'tres-olivos'),
  );

  expect(getStopIds(changedNetwork, '10', isEndOfRail)).toHaveLength(4);
});
