import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { sortListElements } from './sortListElements';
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

/** Returns the names of the listed stations and landmarks, from top to bottom. */
export function getRowNames() {
  return sortListElements(screen.queryAllByLabelText(ROW_NAME_PATTERN)).map(
    ({ props }) => (props.accessibilityLabel ?? props['aria-label']).split(', ')[0],
  );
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
