import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import {
  getRowNames,
  openSearchMode,
  swipeFavouriteAway,
  typeQuery,
} from '../support/searchActions';
import { openTab, pressButton } from '../support/userActions';

test('Favourites', async () => {
  const { services } = await renderApp();
  await openSearchMode('Favourites');
  expect(screen.getByText('No favourites yet')).toBeOnTheScreen();

  await pressButton('Find a station');
  for (const name of ['Tribunal', 'Argüelles', 'Lavapiés']) {
    await typeQuery(name);
    await pressButton(new RegExp(`^${name},`));
    await pressButton('Add favourite');
    await pressButton('Back');
  }
  await screen.unmountAsync();
  await renderApp({ storage: services.storage });
  await openSearchMode('Favourites');
  expect(getRowNames()).toEqual(['Tribunal', 'Argüelles', 'Lavapiés']);

  await swipeFavouriteAway('arguelles');
  expect(getRowNames()).toEqual(['Tribunal', 'Lavapiés']);
});

test('Search by name', async () => {
  await renderApp();
  await openTab('Search');

  await typeQuery('nunez de balboa');

  expect(getRowNames()).toEqual(['Núñez de Balboa']);
});
