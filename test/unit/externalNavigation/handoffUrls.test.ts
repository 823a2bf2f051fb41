import { buildHandoffUrls } from '@/services/externalNavigation/handoffUrls';

const DESTINATION = { name: 'Bilbao', lat: 40.42906, lon: -3.70218 };
const ANDROID = { name: 'android', version: '35' };
const GEO_URL = 'geo:40.429060,-3.702180?q=40.429060,-3.702180(Bilbao)';
const GOOGLE_URL =
  'https://www.google.com/maps/dir/?api=1&destination=40.429060%2C-3.702180&travelmode=walking';
const APPLE_URL = 'https://maps.apple.com/directions?destination=40.429060,-3.702180&mode=walking';

test('Android directions prefer the Google Maps URL, which has a walking mode', () => {
  expect(buildHandoffUrls('directions', DESTINATION, ANDROID)).toEqual([GOOGLE_URL, GEO_URL]);
});

test('Android navigation prefers an installed map app to the browser', () => {
  expect(buildHandoffUrls('navigation', DESTINATION, ANDROID)).toEqual([
    'google.navigation:q=40.429060,-3.702180&mode=w',
    GEO_URL,
    `${GOOGLE_URL}&dir_action=navigate`,
  ]);
});

test.each(['18.4', '18.10.1', '26'])('iOS %s directions use the unified Maps URL', (version) => {
  expect(buildHandoffUrls('directions', DESTINATION, { name: 'ios', version })).toEqual([
    APPLE_URL,
    GOOGLE_URL,
  ]);
});

test('iOS navigation starts the guidance', () => {
  expect(buildHandoffUrls('navigation', DESTINATION, { name: 'ios', version: '26.1' })).toEqual([
    `${APPLE_URL}&start=1`,
    `${GOOGLE_URL}&dir_action=navigate`,
  ]);
});

test.each(['17.7', '18', '18.3.2'])('iOS %s uses a Map Link in walking mode', (version) => {
  const [url] = buildHandoffUrls('navigation', DESTINATION, { name: 'ios', version });

  expect(url).toBe('https://maps.apple.com/?daddr=40.429060,-3.702180&dirflg=w');
});

test('encodes every delimiter in the label of a geo URL', () => {
  const [, geoUrl] = buildHandoffUrls(
    'directions',
    { ...DESTINATION, name: 'Ñ (a&b) #1?' },
    ANDROID,
  );

  expect(geoUrl).toBe(GEO_URL.replace('Bilbao', '%C3%91%20%28a%26b%29%20%231%3F'));
});
