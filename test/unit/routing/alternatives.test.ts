import { createTestNetwork } from '../../fixtures/createTestNetwork';
import { queryTrip, summarizeOptions } from '../../support/tripQueries';

const network = createTestNetwork({
  lineLayouts: [
    { id: '1', stops: ['a', 'b'] },
    { id: '2', stops: ['b', 'c'] },
    { id: 'slower', stops: ['a', 'c'], rideSeconds: 1200 },
    { id: 'slow', stops: ['a', 'c'], rideSeconds: 900 },
  ],
});

test('the fastest of the routes with the fewest transfers is offered second', () => {
  expect(summarizeOptions(queryTrip(network, 'a', 'c'))).toEqual([
    ['fastest', '1', '2'],
    ['fewest_transfers', 'slow'],
  ]);
});

test('no alternative is offered when no route has fewer transfers', () => {
  const plan = queryTrip(network, 'a', 'c', { excludedLineIds: ['slow', 'slower'] });

  expect(summarizeOptions(plan)).toEqual([['fastest', '1', '2']]);
});

test('an excluded line is boarded neither at the origin nor at a transfer', () => {
  const plan = queryTrip(network, 'a', 'c', { excludedLineIds: ['2', 'slow'] });

  expect(summarizeOptions(plan)).toEqual([['fastest', 'slower']]);
});
