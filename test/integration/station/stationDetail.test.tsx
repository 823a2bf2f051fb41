import { screen } from '@testing-library/react-native';

import { loadBundledNetwork } from '../../../scripts/database/bundledDatabase';
import { serializeDataset } from '../../../scripts/database/serializeDataset';
import { createDataset } from '../../fixtures/createDataset';
import { renderNearbyTab } from '../../support/nearbyList';
import { pressButton } from '../../support/userActions';

/** Opens the detail screen from Nearby, on the bundled dataset unless `dataset` is given. */
async function openStation(stationId, dataset?) {
  const { stations } = dataset ?? (await loadBundledNetwork());
  const { name, lat, lon } = stations.find(({ id }) => id === stationId);
  const app = await renderNearbyTab({
    position: { lat, lon, accuracyMetres: 10 },
    databaseBytes: dataset && (await serializeDataset(dataset)),
  });
  await pressButton(new RegExp(`^${name}, Line`));
  return app;
}

function createDatasetWithEntrance(overrides) {
  const entrance = { id: 'plaza', stationId: 'centre', name: 'Plaza', address: 'Mayor, 1' };
  return createDataset({
    accesses: [
      { ...entrance, kind: 'street', stepFree: false, lat: null, lon: null, ...overrides },
    ],
  });
}

test('shows each line with its directions and its current interval', async () => {
  await openStation('sol');

  expect(screen.getByRole('button', { name: /^Line 1 / })).toHaveTextContent(
    /every 3\.5 min(?=.*Towards Valdecarros)(?=.*Towards Pinar de Chamartín)/,
  );
});

test('shows the platform and the next stop on a circular line', async () => {
  await openStation('lucero');

  expect(screen.getByText('Platform 1 · next stop Laguna')).toBeOnTheScreen();
});

test('opens the station at the other end of a corridor above the current one', async () => {
  await openStation('embajadores');

  await pressButton(/^Corridor to Acacias/);
  expect(screen.getByRole('heading', { name: 'Acacias' })).toBeOnTheScreen();

  await pressButton('Back');
  expect(screen.getByRole('heading', { name: 'Embajadores' })).toBeOnTheScreen();
});

test('warns about unconfirmed lifts', async () => {
  await openStation('avenida-de-america');

  expect(screen.getByText('Some lifts are unconfirmed')).toBeOnTheScreen();
});

test('labels toilets as being in the interchange', async () => {
  await openStation(
    'centre',
    createDataset({ stationOverrides: { centre: { features: ['toilets'] } } }),
  );

  expect(screen.getByText('Toilets in the interchange')).toBeOnTheScreen();
});

test('shows an unconfirmed closure with its replacement bus, and no interval', async () => {
  await openStation('santiago-bernabeu');

  expect(screen.getByRole('alert')).toHaveTextContent(/reopening unconfirmed/);
  expect(screen.getByText('Replacement bus: S10')).toBeOnTheScreen();
  expect(screen.queryByText(/every \d/)).toBeNull();
});

test('shows the supplement at an airport station', async () => {
  await openStation('aeropuerto-t4');

  expect(screen.getByRole('alert')).toHaveTextContent(/€3\.00/);
});

test('lists the route codes of a connection', async () => {
  await openStation(
    'centre',
    createDataset({ connections: [{ stationId: 'centre', mode: 'rail', routes: ['C-3', 'C-4'] }] }),
  );

  expect(screen.getByText('Trains')).toBeOnTheScreen();
  expect(screen.getAllByText(/^C-[34]$/)).toHaveLength(2);
});

test('explains that a stop has no listed entrances', async () => {
  await openStation('centre', createDataset());

  expect(screen.getByText(/^No entrances are listed/)).toBeOnTheScreen();
});

test('hands off the coordinates of an entrance, not those of its station', async () => {
  const { services } = await openStation(
    'centre',
    createDatasetWithEntrance({ lat: 40.0055, lon: -3.0005 }),
  );

  await pressButton('Walk to the entrance Plaza, Mayor, 1');

  expect(services.urlOpener.openedUrls.map(decodeURIComponent)).toEqual([
    expect.stringContaining('40.005500,-3.000500'),
  ]);
});

test('offers no handoff for an entrance without coordinates', async () => {
  await openStation('centre', createDatasetWithEntrance({}));

  expect(screen.getByText('Mayor, 1')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Walk to the entrance/ })).toBeNull();
});

test.each([
  ['From here', /^From.*Centre/],
  ['To here', /^To.*Centre/],
])('%s opens Route with the station chosen', async (tileName, expectedFieldName) => {
  await openStation('centre', createDataset());

  await pressButton(tileName);

  expect(screen.getByRole('button', { name: expectedFieldName })).toBeOnTheScreen();
});

test('Walk there hands off the coordinates of the station', async () => {
  const { services } = await openStation('centre', createDataset());

  await pressButton('Walk there');

  expect(services.urlOpener.openedUrls.map(decodeURIComponent)).toEqual([
    expect.stringContaining('40.005000,-3.000000'),
  ]);
});
