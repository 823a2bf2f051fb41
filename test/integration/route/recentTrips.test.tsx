import { screen } from '@testing-library/react-native';

import { createMemoryStorage } from '../../../dev/memoryStorage';
import { renderApp } from '../../support/renderApp';
import { getTimelineStationNames, planRoute } from '../../support/routeActions';
import { openTab, pressButton } from '../../support/userActions';

async function renderWithRecentTrip() {
  await renderApp();
  await planRoute('Sol', 'Tribunal');
  await pressButton('Clear route');
}

test('the last origin and destination survive a restart', async () => {
  const { services } = await renderApp();
  await planRoute('Sol', 'Tribunal');

  screen.unmount();
  await renderApp({ storage: services.storage });
  await openTab('Route');

  expect(getTimelineStationNames()).toEqual(['Sol', 'Gran Vía', 'Tribunal']);
});

test('stored endpoints and trips whose station no longer exists are left out', async () => {
  const settings = {
    mapStyle: 'official',
    lastOrigin: 'removed',
    lastDestination: 'sol',
    stepFree: false,
  };
  const trips = [{ originId: 'removed', destinationId: 'sol' }];
  const storage = createMemoryStorage();
  storage.setString('settings', JSON.stringify({ version: 1, data: settings }));
  storage.setString('recentTrips', JSON.stringify({ version: 1, data: trips }));
  await renderApp({ storage });

  await openTab('Route');

  expect(screen.getByRole('button', { name: 'From: Choose origin' })).toBeOnTheScreen();
  expect(screen.getByText('Where to?')).toBeOnTheScreen();
});

test('a recent trip is planned with one tap', async () => {
  await renderWithRecentTrip();

  await pressButton('Sol to Tribunal');

  expect(getTimelineStationNames()).toEqual(['Sol', 'Gran Vía', 'Tribunal']);
});

test('recent trips can be cleared', async () => {
  await renderWithRecentTrip();

  await pressButton('Clear recent trips');

  expect(screen.getByText('Where to?')).toBeOnTheScreen();
});

test('clearing recent trips can be undone', async () => {
  await renderWithRecentTrip();
  await pressButton('Clear recent trips');

  await pressButton('Undo');

  expect(screen.getByRole('button', { name: 'Sol to Tribunal' })).toBeOnTheScreen();
});
