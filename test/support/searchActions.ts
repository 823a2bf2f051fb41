import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { openTab, pressControl } from './userActions';

/** Station and landmark rows name their lines; an unavailable favourite says that it is. */
const ROW_NAME_PATTERN = /, (Lines? \w+|Unavailable)/;

export async function openSearchMode(modeLabel) {
  await openTab('Search');
  await pressControl('radio', modeLabel);
}

export async function typeQuery(text) {
  await fireEventAsync.changeText(await screen.findByRole('searchbox'), text);
}

// FlashList recycles its cells, so the order of the tree is not the order on screen.
function getCellIndex(element) {
  return element.props.index ?? getCellIndex(element.parent);
}

/** Returns the names of the listed stations and landmarks, from top to bottom. */
export function getRowNames() {
  return screen
    .queryAllByLabelText(ROW_NAME_PATTERN)
    .sort((first, second) => getCellIndex(first) - getCellIndex(second))
    .map(({ props }) => (props.accessibilityLabel ?? props['aria-label']).split(', ')[0]);
}

/** Sends a complete pan gesture that ends at `translation`. Requires fake timers. */
export async function performPan(gestureTestId, translation) {
  await act(async () => {
    fireGestureHandler(getByGestureTestId(gestureTestId), [{}, {}, translation, translation]);
    // Worklets call back through the microtask queue, which the fake timers hold.
    jest.runAllTicks();
  });
}

export async function swipeFavouriteAway(stationId) {
  await performPan(`swipe-${stationId}`, { translationX: -200 });
  await screen.findByRole('alert');
}
