import { applyExtension } from '../../../scripts/dataset/applyExtension';

const topology = { lines: [{ id: '1', stationIds: ['a', 'b', 'c'] }], segments: [] };

const extendLine = (stationId, adjacentStationId) =>
  applyExtension(topology, { lineId: '1', stationId, adjacentStationId, rideSeconds: 250 });

describe('applyExtension', () => {
  it.each([
    ['a', ['new', 'a', 'b', 'c'], 'new', 'a'],
    ['c', ['a', 'b', 'c', 'new'], 'c', 'new'],
  ])('extends the line beyond terminus %s', (terminusId, stationIds, firstId, secondId) => {
    expect(extendLine('new', terminusId)).toMatchObject({
      lines: [{ stationIds }],
      segments: [
        { direction: 'A', fromStationId: firstId, toStationId: secondId },
        { direction: 'B', fromStationId: secondId, toStationId: firstId },
      ],
    });
  });

  it('has no effect once the feed contains the station', () => {
    expect(extendLine('a', 'b')).toBe(topology);
  });

  it('rejects an adjacent station that is not a terminus', () => {
    expect(() => extendLine('new', 'b')).toThrow('"b" is not a terminus of line 1');
  });
});
