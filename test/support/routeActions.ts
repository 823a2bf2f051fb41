import { fireEventAsync, screen } from '@testing-library/react-native';

import { openTab, pressButton } from './userActions';

/** Searches for `query` in the picker of the `origin` or `destination` field and takes the first match. */
async function pickEndpoint(kind, query) {
  await fireEventAsync.press(screen.getByTestId(`${kind}-field`));
  const searchField = await screen.findByRole('searchbox');
  await fireEventAsync.changeText(searchField, query);
  await fireEventAsync(searchField, 'submitEditing');
}

export async function planRoute(originName, destinationName) {
  await openTab('Route');
  await pickEndpoint('origin', originName);
  await pickEndpoint('destination', destinationName);
}

export async function setDeparture(instant) {
  await pressButton(/^Departure:/);
  await fireEventAsync(screen.getByTestId('date-time-picker'), 'confirm', new Date(instant));
}

/** Includes boarding and alighting stations, which are visible but hidden from screen readers. */
export function getTimelineStationNames() {
  return screen
    .getAllByTestId('timeline-station', { includeHiddenElements: true })
    .map((text) => text.props.children);
}
