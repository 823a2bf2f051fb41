import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createFakeUrlOpener } from '../../fakes/fakeUrlOpener';
import {
  BERNABEU,
  BILBAO,
  getNearbyNames,
  getNearbyRows,
  renderNearbyTab,
} from '../../support/nearbyList';
import { pressButton, pressControl } from '../../support/userActions';

const TOLEDO = { lat: 39.8628, lon: -4.0273, accuracyMetres: 15 };

async function selectUnmatchedFilters() {
  await pressControl('checkbox', 'Parking');
  await pressControl('checkbox', 'Toilets');
}

test('shows no notice for a precise fix within range', async () => {
  await renderNearbyTab();

  expect(screen.queryByRole('alert')).toBeNull();
});

test('lists stations with a note on accuracy for an approximate fix', async () => {
  const position = { ...BILBAO, accuracyMetres: 2000 };
  await renderNearbyTab({ position });

  expect(getNearbyNames()).toHaveLength(10);
  expect(screen.getByText('Distances may be off by up to 2.0 km.')).toBeOnTheScreen();
});

test('lists the ten nearest stations with a note when none is in range', async () => {
  await renderNearbyTab({ position: TOLEDO });

  expect(screen.getByText('No stations within 2 km')).toBeOnTheScreen();
  expect(getNearbyRows().map((row) => row.distance)).toEqual(
    Array(10).fill(expect.stringMatching(/^\d+\.\d km$/)),
  );
});

test('names the nearest matching station when no candidate matches', async () => {
  await renderNearbyTab({ position: BILBAO });

  await selectUnmatchedFilters();

  const [{ name, distance }] = getNearbyRows();
  expect(
    screen.getByText(`The nearest one that does is ${name}, ${distance} away.`),
  ).toBeOnTheScreen();
});

test('Clear filters restores the list', async () => {
  await renderNearbyTab({ position: BILBAO });
  const unfilteredNames = getNearbyNames();
  await selectUnmatchedFilters();

  await pressButton('Clear filters');

  expect(getNearbyNames()).toEqual(unfilteredNames);
});

test('Walk there opens walking directions', async () => {
  const { services } = await renderNearbyTab();

  await pressButton('Walk there: Sol');

  expect(services.urlOpener.openedUrls).toEqual([
    expect.stringMatching(/(mode=walking|dirflg=w)$/),
  ]);
});

test('hands off coordinates with decimal points in the Spanish locale', async () => {
  const { services } = await renderNearbyTab({ position: BILBAO, languageTag: 'es-ES' });

  await pressButton('Navegar: Bilbao');

  expect(services.urlOpener.openedUrls).toEqual([expect.stringMatching(/=40\.429\d+,-3\.702\d+&/)]);
});

test('opens the next candidate without an error when the first URL is rejected', async () => {
  const fallbackPattern = Platform.select({ android: /^geo:/, ios: /^https:\/\/www\.google\.com/ });
  const urlOpener = createFakeUrlOpener({ canOpen: (url) => fallbackPattern.test(url) });
  await renderNearbyTab({ urlOpener });

  await pressButton('Navigate: Sol');

  expect(urlOpener.openedUrls).toHaveLength(1);
  expect(screen.queryByText('No map app available')).toBeNull();
});

test('shows a message when no URL opens', async () => {
  await renderNearbyTab({ urlOpener: createFakeUrlOpener({ canOpen: () => false }) });

  await pressButton('Navigate: Sol');

  expect(screen.getByText('No map app available')).toBeOnTheScreen();
});

test('On map opens the map with a pin', async () => {
  await renderNearbyTab();

  await pressButton('On map: Callao');

  expect(screen.getByRole('button', { name: 'Clear pin' })).toBeOnTheScreen();
  expect(screen.getByText('Callao')).toBeOnTheScreen();
});

test('marks a station that is closed', async () => {
  await renderNearbyTab({ now: '2027-12-31T20:00+01:00' });

  expect(screen.getByRole('button', { name: /^Sol,.*, Closed,/ })).toBeOnTheScreen();
});

test('marks a station whose reopening is unconfirmed', async () => {
  await renderNearbyTab({ position: BERNABEU });

  expect(screen.getByRole('button', { name: /May be closed for works/ })).toHaveAccessibleName(
    /^Santiago Bernabéu/,
  );
});
