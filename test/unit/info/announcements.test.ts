import { getRelevantClosures, getUpcomingSpecialHours } from '@/services/info/announcements';

import { createClosure } from '../../fixtures/createClosure';
import { createTestNetwork } from '../../fixtures/createTestNetwork';

const TODAY = '2027-03-01';

test('lists unconfirmed, announced and imminent closures by start date', () => {
  const closures = [
    { id: 'distant', startDate: '2027-04-01', endDate: '2027-04-30' },
    { id: 'imminent', startDate: '2027-03-31', endDate: '2027-04-30' },
    { id: 'announced', startDate: '2027-02-01', endDate: TODAY },
    { id: 'unconfirmed', endDate: '2027-02-28', unconfirmedUntil: TODAY },
    { id: 'ended', endDate: '2027-02-28' },
  ].map((overrides) => createClosure({ scope: 'line', lineId: '1', ...overrides }));

  const closureIds = getRelevantClosures(createTestNetwork({ closures }), TODAY).map(
    ({ id }) => id,
  );

  expect(closureIds).toEqual(['unconfirmed', 'announced', 'imminent']);
});

test('lists the special hours of today and the next 30 days by date', () => {
  const specialHours = ['2027-04-01', '2027-03-31', TODAY, '2027-02-28'].map((date) => ({ date }));

  expect(getUpcomingSpecialHours(createTestNetwork({ specialHours }), TODAY)).toEqual([
    { date: TODAY },
    { date: '2027-03-31' },
  ]);
});
