import { fireEventAsync, screen } from '@testing-library/react-native';

import { createFakeLocationProvider } from '../../fakes/fakeLocationProvider';
import { createStorageWithFavourites } from '../../fixtures/storedFavourites';
import { deferNextFix } from '../../support/deferNextFix';
import { BERNABEU } from '../../support/nearbyList';
import { renderApp } from '../../support/renderApp';
import { planRoute, setDeparture } from '../../support/routeActions';
import { getRowNames, typeQuery } from '../../support/searchActions';
import { openTab, pressButton, pressControl } from '../../support/userActions';

const getField = (kind) => screen.getByTestId(`${kind}-field`);

async function renderPicker(kind, overrides) {
  const { services } = await renderApp(overrides);
  await openTab('Route');
  await fireEventAsync.press(getField(kind));
  return services;
}

test('a landmark row names its station and distance, and selects that station', async () => {
  await renderPicker('destination');
  await typeQuery('reina sofia');

  await pressButton(/Reina Sofía, \d+\sm from Estación del Arte/);

  expect(getField('destination')).toHaveAccessibleName(/Estación del Arte/);
});

test('a match on a former name shows that name', async () => {
  await renderPicker('destination');

  await typeQuery('campo de las naciones');

  expect(getRowNames()).toEqual(['Feria de Madrid']);
  expect(screen.getByText('Formerly Campo de las Naciones')).toBeOnTheScreen();
});

test('submitting a query without results keeps the picker open', async () => {
  await renderPicker('destination');
  await typeQuery('zzzz');

  await fireEventAsync(screen.getByRole('searchbox'), 'submitEditing');

  expect(screen.getByText('No stations or places found')).toBeOnTheScreen();
});

test('the shortlist has the available favourites, then other recent stations', async () => {
  await renderApp({ storage: createStorageWithFavourites(['lago', 'demolished', 'sol']) });
  await planRoute('Sol', 'Goya');

  await fireEventAsync.press(getField('destination'));

  expect(getRowNames()).toEqual(['Lago', 'Sol', 'Goya']);
});

test('clearing the query returns to the shortlist, where a favourite can be chosen', async () => {
  await renderPicker('origin', { storage: createStorageWithFavourites(['lago']) });
  await typeQuery('goya');

  await pressButton('Clear search');
  await pressButton(/^Lago,/);

  expect(getField('origin')).toHaveAccessibleName(/Lago/);
});

describe('"Nearest station"', () => {
  test('is not offered for the destination', async () => {
    await renderPicker('destination');

    expect(screen.queryByText('Nearest station')).toBeNull();
  });

  test('uses the location only when pressed, and sets the origin', async () => {
    const { location } = await renderPicker('origin');
    expect(location.requestPermission).not.toHaveBeenCalled();
    expect(location.getPosition).not.toHaveBeenCalled();

    await pressButton(/^Nearest station/);

    expect(getField('origin')).toHaveAccessibleName(/Sol/);
  });

  test('skips a station that may be closed', async () => {
    await renderPicker('origin', { location: createFakeLocationProvider({ position: BERNABEU }) });

    await pressButton(/^Nearest station/);

    expect(getField('origin')).toHaveAccessibleName(/Cuzco/);
  });

  test.each([
    ['the next morning', '2027-01-13T08:00+01:00'],
    ['after closing time', '2027-01-13T02:00+01:00'],
  ])('ignores the evening works for a departure %s', async (_name, departure) => {
    const atUsera = { lat: 40.3871, lon: -3.7069, accuracyMetres: 15 };
    const location = createFakeLocationProvider({ position: atUsera });
    await renderApp({ now: '2027-01-12T23:30+01:00', location });
    await openTab('Route');
    await setDeparture(departure);
    await fireEventAsync.press(getField('origin'));

    await pressButton(/^Nearest station/);

    expect(getField('origin')).toHaveAccessibleName(/Usera/);
  });

  test('is step-free when that option is on', async () => {
    const atAcacias = { lat: 40.40387, lon: -3.70664, accuracyMetres: 15 };
    await renderApp({ location: createFakeLocationProvider({ position: atAcacias }) });
    await openTab('Route');
    await pressControl('checkbox', 'Step-free');
    await fireEventAsync.press(getField('origin'));

    await pressButton(/^Nearest station/);

    expect(getField('origin')).toHaveAccessibleName(/Embajadores/);
  });

  test('warns that an approximate position may give the wrong station', async () => {
    const position = { lat: 40.41694, lon: -3.70361, accuracyMetres: 2000 };
    await renderPicker('origin', { location: createFakeLocationProvider({ position }) });

    await pressButton(/^Nearest station/);

    expect(screen.getByText(/Sol may not be your nearest station/)).toBeOnTheScreen();
  });

  test.each([
    [{ permission: 'denied' }, /^Allow location access/],
    [{ servicesEnabled: false }, /^Location is turned off/],
  ])('explains the failure %j', async (locationOptions, expectedMessage) => {
    await renderPicker('origin', { location: createFakeLocationProvider(locationOptions) });

    await pressButton(/^Nearest station/);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('can be retried after a failed fix', async () => {
    const { location } = await renderPicker('origin');
    location.getPosition.mockRejectedValueOnce(new Error('No fix'));
    await pressButton(/^Nearest station/);

    await pressButton(/^Nearest station, Could not find your location/);

    expect(getField('origin')).toHaveAccessibleName(/Sol/);
  });

  test('ignores a fix that arrives after the rider chose another station', async () => {
    const { location } = await renderPicker('origin', {
      storage: createStorageWithFavourites(['lago']),
    });
    const position = await location.getPosition();
    const deliverFix = deferNextFix(location);
    await pressButton(/^Nearest station/);
    expect(screen.getByRole('button', { name: /^Nearest station/ })).toBeBusy();
    await pressButton(/^Lago,/);

    await deliverFix(position);

    expect(getField('origin')).toHaveAccessibleName(/Lago/);
  });
});
