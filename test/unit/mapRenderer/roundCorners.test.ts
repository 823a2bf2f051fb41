import { getDistance } from '@/services/map/boxGeometry';

import { toCoordinatePair } from '../../../scripts/maps/layout/pointGeometry';
import { roundCorners } from '../../../scripts/maps/layout/roundCorners';

const START = { stationId: 'start', x: 0, y: 0 };

describe('roundCorners', () => {
  it('replaces a bend with a circular arc of the given radius', () => {
    const arc = roundCorners(
      [START, { x: 100, y: 0 }, { stationId: 'end', x: 100, y: 100 }],
      30,
    ).slice(1, -1);

    expect(arc.length).toBeGreaterThan(5);
    arc.forEach((point) => expect(getDistance(point, { x: 70, y: 30 })).toBeCloseTo(30));
  });

  it('reduces the radius so that the arc ends at a nearby stop', () => {
    const nodes = roundCorners([START, { x: 100, y: 0 }, { stationId: 'end', x: 100, y: 10 }], 30);

    expect([nodes[1], nodes.at(-2)].map(toCoordinatePair)).toEqual([
      [90, 0],
      [100, 10],
    ]);
  });

  it('does not move a stop that lies on a corner', () => {
    const nodes = [
      START,
      { stationId: 'corner', x: 100, y: 0 },
      { stationId: 'end', x: 100, y: 100 },
    ];

    expect(roundCorners(nodes, 30)).toEqual(nodes);
  });
});
