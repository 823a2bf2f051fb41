import { getConnections, getCorridors, getEntrances } from '@/services/station/stationFacts';

import { createTestNetwork } from '../../fixtures/createTestNetwork';

test('lists the step-free entrances of a station first', () => {
  const network = createTestNetwork({
    accesses: [
      { id: 'stairs', stationId: 'centre', stepFree: false },
      { id: 'other-station', stationId: 'east', stepFree: true },
      { id: 'lift', stationId: 'centre', stepFree: true },
    ],
  });

  expect(getEntrances(network, 'centre').map(({ id }) => id)).toEqual(['lift', 'stairs']);
});

test('lists the connections of a station in display order', () => {
  const network = createTestNetwork({
    connections: [
      { stationId: 'centre', mode: 'bus', routes: ['1'] },
      { stationId: 'east', mode: 'coach', routes: [] },
      { stationId: 'centre', mode: 'rail', routes: ['C-1'] },
    ],
  });

  expect(getConnections(network, 'centre').map(({ mode }) => mode)).toEqual(['rail', 'bus']);
});

test('lists a corridor once for a station with several lines', () => {
  const network = createTestNetwork({
    lineLayouts: [
      { id: '1', stops: ['west', 'centre'] },
      { id: '2', stops: ['north', 'centre'] },
      { id: '3', stops: ['annex', 'south'] },
    ],
    corridors: [['centre', 'annex', 240]],
  });

  expect(getCorridors(network, 'centre')).toEqual([
    { station: network.stationsById.get('annex'), walkSeconds: 240 },
  ]);
});
