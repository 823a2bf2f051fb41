import { getLine } from '@/services/network/networkQueries';

import { loadBundledNetwork } from '../../../scripts/database/bundledDatabase';

let network;

beforeAll(async () => {
  network = await loadBundledNetwork();
});

describe('Madrid lines', () => {
  it('has 19 sections in display order', () => {
    expect(network.lines.map((line) => line.id).join(' ')).toBe(
      '1 2 3 4 5 6 7A 7B 8 9A 9B 10A 10B 11 12 R ML1 ML2 ML3',
    );
  });

  it('runs line 3 to El Casar', () => {
    expect(getLine(network, '3').name).toBe('El Casar – Moncloa');
    expect(network.segments).toContainEqual({
      lineId: '3',
      direction: 'B',
      fromStationId: 'villaverde-alto',
      toStationId: 'el-casar',
      rideSeconds: 250,
    });
  });

  it.each([
    ['6', 'laguna', 'carpetana'],
    ['12', 'puerta-del-sur', 'parque-lisboa'],
  ])('runs platform 1 of circular line %s from %s to %s', (lineId, firstId, secondId) => {
    expect(network.stationIdsByLineId.get(lineId).slice(0, 2)).toEqual([firstId, secondId]);
    expect(network.lineDirections).toContainEqual({
      lineId,
      direction: 'A',
      terminusStationId: null,
      platformNumber: 1,
    });
  });

  it.each([
    ['1', 'weekday', '07:30', '09:30', 3.5],
    ['1', 'sunday_holiday', '07:00', '10:00', 8],
    ['1', 'saturday', '22:00', '01:00', 7.5],
    ['1', 'sunday_holiday', '00:00', '02:00', 15],
    ['9B', 'weekday', '23:00', '02:00', 22.5],
    ['ML2', 'weekday', '06:00', '07:00', 10],
  ])(
    'runs line %s on a %s from %s to %s every %d minutes',
    (lineId, dayType, fromTime, toTime, minutes) => {
      expect(network.headways).toContainEqual({ lineId, dayType, fromTime, toTime, minutes });
    },
  );

  it.each([
    ['a change of train', 'tres-olivos', '10A', 'tres-olivos', '10B', 60],
    ['a cross-platform transfer', 'principe-pio', '10A', 'principe-pio', '6', 60],
    ['a shallow transfer', 'sol', '1', 'sol', '2', 120],
    ['a transfer to a deep line', 'pacifico', '1', 'pacifico', '6', 240],
    ['a capped distance', 'nuevos-ministerios', '8', 'nuevos-ministerios', '10A', 210],
    ['a corridor', 'acacias', '5', 'embajadores', '3', 390],
  ])(
    'estimates the walk of %s',
    (_description, stationId, fromLineId, toStationId, toLineId, walkSeconds) => {
      expect(network.transfers).toContainEqual({
        stationId,
        fromLineId,
        toStationId,
        toLineId,
        walkSeconds,
      });
    },
  );

  it('has the 14 holidays of the last year that the data covers', () => {
    const year = network.meta.validUntil.slice(0, 4);

    expect(network.holidays.filter(({ date }) => date.startsWith(year))).toHaveLength(14);
  });
});
