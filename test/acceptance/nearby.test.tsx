import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { getStation } from '@/services/network/networkQueries';

import { loadBundledNetwork } from '../../scripts/database/bundledDatabase';
import { createFakeLocationProvider } from '../fakes/fakeLocationProvider';
import { BILBAO, getNearbyNames, getNearbyRows, renderNearbyTab } from '../support/nearbyList';
import { pressButton, pressControl } from '../support/userActions';

afterEach(() => jest.restoreAllMocks());

test('Nearby stations', async () => {
  await renderNearbyTab();

  const distances = getNearbyRows().map((row) => Number(row.distance.match(/^(\d+) m$/)[1]));
  expect(distances).toHaveLength(10);
  expect(distances).toEqual([...distances].sort((first, second) => first - second));
  expect(getNearbyNames()[0]).toBe('Sol');
});

test('Nearby filter', async () => {
  const { stations } = await loadBundledNetwork();
  const hasLift = (name) =>
    stations.find((station) => station.name === name).features.includes('lift');
  await renderNearbyTab({ position: BILBAO });
  expect(getNearbyNames().every(hasLift)).toBe(false);

  await pressControl('checkbox', 'Lift');
  expect(getNearbyNames().map(hasLift)).toEqual(Array(10).fill(true));

  await pressControl('checkbox', 'Parking');
  await pressControl('checkbox', 'Toilets');
  expect(getNearbyNames()).not.toContain('Bilbao');
  expect(screen.getByText('No stations match these features')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Clear filters' })).toBeOnTheScreen();
});

test('Permission denied', async () => {
  const { services } = await renderNearbyTab({
    location: createFakeLocationProvider({ permission: 'denied' }),
  });
  expect(screen.getByText(/Allow location access/)).toBeOnTheScreen();

  await pressButton('Open settings');

  expect(services.urlOpener.openSettings).toHaveBeenCalledTimes(1);
});

test('Navigate handoff', async () => {
  jest
    .spyOn(Platform, 'Version', 'get')
    .mockReturnValue(Platform.select({ ios: '26.0', android: 36 }));
  const { lat, lon } = getStation(await loadBundledNetwork(), 'sol');
  const coordinates = `${lat.toFixed(6)},${lon.toFixed(6)}`;
  const { services } = await renderNearbyTab();

  await pressButton('Navigate: Sol');

  expect(services.urlOpener.openedUrls).toEqual([
    Platform.select({
      android: `google.navigation:q=${coordinates}&mode=w`,
      ios: `https://maps.apple.com/directions?destination=${coordinates}&mode=walking&start=1`,
    }),
  ]);
});
