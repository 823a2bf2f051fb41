import { getTripFare } from '@/services/fares/tripFare';

import { createTestNetwork } from '../../fixtures/createTestNetwork';
import { queryRoute } from '../../support/tripQueries';

const network = createTestNetwork({
  lineLayouts: [
    {
      id: '1',
      stops: ['terminal2', 'terminal1', 'centre', 'boundary1', 'boundary2', 'suburb', 'exclave'],
    },
    { id: '2', stops: ['annex', 'south'] },
    { id: '3', stops: ['terminal2', 'cargo'] },
  ],
  corridors: [['centre', 'annex', 200]],
  stationOverrides: {
    terminal1: { hasAirportSupplement: true },
    terminal2: { hasAirportSupplement: true },
    boundary1: { fareAreaIds: ['outer', 'inner'] },
    boundary2: { fareAreaIds: ['outer', 'inner'] },
    suburb: { fareAreaIds: ['outer'] },
  },
});

function queryFare(originId, destinationId) {
  return getTripFare(network, queryRoute(network, originId, destinationId));
}

test.each([
  ['ends on a boundary', 'centre', 'boundary2', 'single-inner'],
  ['starts on a boundary', 'boundary1', 'suburb', 'single-outer'],
  ['lies in both areas', 'boundary1', 'boundary2', 'single-inner'],
  ['crosses a boundary', 'centre', 'suburb', 'single-combined'],
  ['leaves its area and returns', 'centre', 'exclave', 'single-combined'],
])('a route that %s gets the cheapest valid ticket', (_name, originId, destinationId, ticketId) => {
  expect(queryFare(originId, destinationId).ticket.id).toBe(ticketId);
});

test.each([
  ['from the airport', 'terminal1', 'centre'],
  ['to the airport', 'centre', 'terminal1'],
  ['between two airport stations', 'terminal1', 'terminal2'],
])('a trip %s pays the supplement once', (_name, originId, destinationId) => {
  expect(queryFare(originId, destinationId).totalCents).toBe(150 + 400);
});

test('passing through the airport pays no supplement', () => {
  expect(queryFare('centre', 'cargo').airportSupplement).toBeNull();
});

test('the card is reported outside the total', () => {
  expect(queryFare('centre', 'boundary1')).toMatchObject({
    totalCents: 150,
    card: { priceCents: 250 },
  });
});

test('a walk has no fare', () => {
  expect(queryFare('centre', 'annex')).toBeNull();
});
