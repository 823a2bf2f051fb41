import { fireEventAsync, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { loadBundledNetwork } from '../../../scripts/database/bundledDatabase';
import { createStorageWithFavourites } from '../../fixtures/storedFavourites';
import { renderApp } from '../../support/renderApp';
import {
  getRowNames,
  openSearchMode,
  performPan,
  swipeFavouriteAway,
  typeQuery,
} from '../../support/searchActions';
import { openTab, pressButton } from '../../support/userActions';

async function renderFavourites(overrides) {
  const storage = createStorageWithFavourites(['sol', 'goya', 'lago']);
  const { services } = await renderApp({ storage, ...overrides });
  await openSearchMode('Favourites');
  return services;
}

const getRow = (name) => screen.getByRole('button', { name: new RegExp(`^${name},`) });

async function performAccessibilityAction(name, actionName) {
  await fireEventAsync(getRow(name), 'accessibilityAction', { nativeEvent: { actionName } });
}

test('dragging a row by two row heights moves it two positions', async () => {
  await renderFavourites();

  await performPan('drag-sol', { translationY: 112 });

  expect(getRowNames()).toEqual(['Goya', 'Lago', 'Sol']);
});

test('a swipe needs no confirmation, and Undo restores the position', async () => {
  const { requestConfirmation } = await renderFavourites();
  await swipeFavouriteAway('goya');
  expect(screen.getByRole('alert')).toHaveTextContent('Goya removed from favourites');

  await pressButton('Undo');

  expect(getRowNames()).toEqual(['Sol', 'Goya', 'Lago']);
  expect(requestConfirmation).not.toHaveBeenCalled();
});

test('a removal that cannot be saved is reported and keeps the row', async () => {
  const { storage } = await renderFavourites();
  storage.setString = () => {
    throw new Error('Disk is full');
  };

  await swipeFavouriteAway('goya');

  expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);
  expect(getRowNames()).toEqual(['Sol', 'Goya', 'Lago']);
});

test('a screen reader can reorder and remove without a drag', async () => {
  await renderFavourites();

  await performAccessibilityAction('Lago', 'moveUp');
  await performAccessibilityAction('Sol', 'moveDown');
  await performAccessibilityAction('Goya', 'remove');

  expect(getRowNames()).toEqual(['Lago', 'Sol']);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Lago moved to position 2',
  );
});

test('the first and last rows offer no move past the ends of the list', async () => {
  await renderFavourites();

  const getActionLabels = (name) =>
    getRow(name).props.accessibilityActions.map(({ label }) => label);
  expect(getActionLabels('Sol')).toEqual(['Move down', 'Remove']);
  expect(getActionLabels('Lago')).toEqual(['Move up', 'Remove']);
});

test('Edit mode reorders and removes by taps alone', async () => {
  await renderFavourites();

  await pressButton('Edit');
  await pressButton('Move down: Sol');
  await pressButton('Remove: Lago');

  expect(getRowNames()).toEqual(['Goya', 'Sol']);
});

test.each([
  ['empties the list when confirmed', true, []],
  ['keeps the list when cancelled', false, ['Sol', 'Goya', 'Lago']],
])('"Clear all" %s', async (_outcome, isConfirmed, expectedNames) => {
  await renderFavourites({ requestConfirmation: async () => isConfirmed });

  await pressButton('Clear all');

  expect(getRowNames()).toEqual(expectedNames);
});

test('the 51st favourite is refused with a message', async () => {
  const { stations } = await loadBundledNetwork();
  const otherIds = stations.map(({ id }) => id).filter((id) => id !== 'tribunal');
  await renderApp({ storage: createStorageWithFavourites(otherIds.slice(0, 50)) });
  await openTab('Search');
  await typeQuery('tribunal');
  await pressButton(/^Tribunal,/);

  await pressButton('Add favourite');

  expect(screen.getByText(/^You can keep up to 50 favourites/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Remove favourite' })).toBeNull();
});
