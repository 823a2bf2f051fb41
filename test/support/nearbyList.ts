import { screen } from '@testing-library/react-native';

import { renderApp } from './renderApp';
import { sortListElements } from './sortListElements';
import { openTab } from './userActions';
import { createFakeLocationProvider } from '../fakes/fakeLocationProvider';

/** At Bilbao station, where no station within 2 km has both parking and toilets. */
export const BILBAO = { lat: 40.429, lon: -3.702, accuracyMetres: 15 };

/** At Santiago Bernabéu station, whose reopening is unconfirmed. */
export const BERNABEU = { lat: 40.453, lon: -3.6883, accuracyMetres: 15 };

export async function renderNearbyTab({ position = undefined, ...options } = {}) {
  const app = await renderApp({ location: createFakeLocationProvider({ position }), ...options });
  await openTab('Nearby');
  return app;
}

/** Returns the station name and the distance text of each row, from top to bottom. */
export function getNearbyRows() {
  return sortListElements(screen.queryAllByTestId('nearby-station')).map((row) => {
    const labelParts = row.props.accessibilityLabel.split(', ');
    return { name: labelParts[0], distance: labelParts.at(-1) };
  });
}

export function getNearbyNames() {
  return getNearbyRows().map((row) => row.name);
}
