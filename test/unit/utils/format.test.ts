import { formatDate, formatDistance, formatDuration, formatPrice } from '@/utils/format';

test.each([
  [0, 'en', '0 m'],
  [999.4, 'en', '999 m'],
  [999.6, 'en', '1.0 km'],
  [1260, 'en', '1.3 km'],
  [1260, 'es', '1,3 km'],
])('%d metres in "%s" is "%s"', (metres, language, expected) => {
  expect(formatDistance(metres, language)).toBe(expected);
});

test.each([
  [150, 'en', '€1.50'],
  [150, 'es', '1,50\u00A0€'],
])('%d cents in "%s" is "%s"', (cents, language, expected) => {
  expect(formatPrice(cents, language)).toBe(expected);
});

test.each([
  [59, '59 min'],
  [60, '1 h'],
  [125, '2 h 5 min'],
])('%d minutes is "%s"', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

test.each([
  ['en', '1 January 2027'],
  ['es', '1 de enero de 2027'],
])('a long date in "%s" is "%s"', (language, expected) => {
  expect(formatDate('2027-01-01', language)).toBe(expected);
});
