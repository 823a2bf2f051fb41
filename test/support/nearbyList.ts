import { screen } from '@testing-library/react-native';

import { renderApp } from './renderApp';
import { openTab } from './userActions';
import { createFakeLocationProvider } from '../fakes/fakeLocationProvider';

/** At Bilbao station, where no station within 2 km has both parking and toilets. */
export const BILBAO = { lat: 40.429, lon: -3.702, accuracyMetres: 15 };

export async function renderNearbyTab({ position = undefined, ...options } = {}) {
  const app = await renderApp({ location: createFakeLocationProvider({ position }), ...options });
  await openTab('Nearby');
  return app;
}

/** FlashList recycles its cells, so their order in the tree is not their order on screen. */
function getCellOffset(element) {
  return element.props.style?.top ?? getCellOffset(element.parent);
}

/** Returns the station name and the distance text of each row, from top to bottom. */
export function getNearbyRows() {
  return screen
    .queryAllByTestId('nearby-station')
    .sort((first, second) => getCellOffset(first) - getCellOffset(second))
    .map((row) => {
      const labelParts = row.props.accessibilityLabel.split(', ');
      return { name: labelParts[0], distance: labelParts.at(-1) };
    });
}

export function getNearbyNames() {
  return getNearbyRows().map((row) => row.name);
}
