import { screen } from '@testing-library/react-native';

import { serializeDataset } from '../../../scripts/database/serializeDataset';
import { createDataset } from '../../fixtures/createDataset';
import { createStorageWithFavourites } from '../../fixtures/storedFavourites';
import { renderApp } from '../../support/renderApp';
import { getRowNames, openSearchMode, typeQuery } from '../../support/searchActions';
import { pressButton } from '../../support/userActions';

const ORIGINAL_DATASET = createDataset({
  lineLayouts: [{ id: '1', stops: ['west', 'centre', 'east'] }],
});
/** Renames `centre`, removes `east` and adds `harbour`. */
const UPDATED_DATASET = createDataset({
  lineLayouts: [{ id: '1', stops: ['west', 'centre', 'harbour'] }],
  stationOverrides: { centre: { name: 'Town Hall' } },
});

let storage;

async function renderFavourites(dataset) {
  await renderApp({ storage, databaseBytes: await serializeDataset(dataset) });
  await openSearchMode('Favourites');
}

beforeEach(async () => {
  storage = createStorageWithFavourites(['centre', 'east', 'west']);
  await renderFavourites(ORIGINAL_DATASET);
  await screen.unmountAsync();
  await renderFavourites(UPDATED_DATASET);
});

test('the stations of an updated dataset are used', async () => {
  await openSearchMode('By name');

  await typeQuery('harbour');

  expect(getRowNames()).toEqual(['Harbour']);
});

test('an update keeps the favourites in order, renamed or marked unavailable', () => {
  expect(getRowNames()).toEqual(['Town Hall', 'East', 'West']);
  expect(screen.getByLabelText(/Unavailable/)).toHaveAccessibleName(/^East,/);
});

test('an unavailable favourite stays stored through edits, and works when its station returns', async () => {
  await pressButton('Edit');
  await pressButton('Remove: West');
  await screen.unmountAsync();

  await renderFavourites(ORIGINAL_DATASET);

  expect(screen.getByRole('button', { name: /^East, Line 1/ })).toBeOnTheScreen();
});
