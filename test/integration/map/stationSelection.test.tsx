import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  advanceFrames,
  expectCentred,
  getMapPoint,
  getScreenPosition,
  INCLUDE_HIDDEN,
  performDrag,
  pressMap,
  pressMapButton,
  renderMap,
  selectMapStyle,
} from '../../support/mapActions';
import { planRoute } from '../../support/routeActions';
import { typeQuery } from '../../support/searchActions';
import { pressButton } from '../../support/userActions';

const WINDOW_HEIGHT = 844;
const SHEET_HEIGHT = 400;

function queryMarker(kind) {
  return screen.queryByTestId(`map-marker-${kind}`, INCLUDE_HIDDEN);
}

async function openSheet(stationId) {
  await pressMap(getMapPoint(stationId));
  await fireEventAsync(screen.getByTestId('sheet'), 'layout', {
    nativeEvent: { layout: { height: SHEET_HEIGHT } },
  });
  await advanceFrames();
}

async function pinStation(name) {
  await pressButton('Find a station');
  await typeQuery(name);
  await pressMapButton(new RegExp(`^${name},`));
}

describe('station sheet', () => {
  beforeEach(() => renderMap());

  test('a long press needs 400 ms', () => {
    expect(getByGestureTestId('map-long-press').config.minDurationMs).toBe(400);
  });

  test('names the station and its lines, and highlights it', async () => {
    await openSheet('sol');

    expect(screen.getByRole('heading', { name: /^Sol, Lines 1, 2, 3/ })).toBeOnTheScreen();
    expect(screen.getByTestId('map-highlight', INCLUDE_HIDDEN)).toBeOnTheScreen();
  });

  test('does not open for a press far from every station', async () => {
    await pressMap({ x: 0, y: 0 });

    expect(screen.queryByTestId('sheet')).toBeNull();
  });

  test('moves a station that it would cover', async () => {
    const initialY = getScreenPosition(getMapPoint('delicias')).y;

    await openSheet('delicias');

    expect(initialY).toBeGreaterThan(WINDOW_HEIGHT - SHEET_HEIGHT);
    expect(getScreenPosition(getMapPoint('delicias')).y).toBeLessThan(WINDOW_HEIGHT - SHEET_HEIGHT);
  });

  test.each([
    ['the close button', () => pressButton('Close')],
    [
      'the backdrop',
      () => fireEventAsync.press(screen.getByTestId('sheet-backdrop', INCLUDE_HIDDEN)),
    ],
    ['a long drag', () => performDrag('sheet-drag', { x: 0, y: SHEET_HEIGHT / 2 })],
    ['a fast drag', () => performDrag('sheet-drag', { x: 0, y: 30 }, { x: 0, y: 1500 })],
  ])('closes by %s', async (_, closeSheet) => {
    await openSheet('sol');

    await closeSheet();
    await advanceFrames();

    expect(screen.queryByTestId('sheet')).toBeNull();
    expect(screen.queryByTestId('map-highlight', INCLUDE_HIDDEN)).toBeNull();
  });

  test('stays open after a short, slow drag', async () => {
    await openSheet('sol');

    await performDrag('sheet-drag', { x: 0, y: 30 });

    expect(screen.getByTestId('sheet')).toBeOnTheScreen();
  });

  test('is replaced by the station detail', async () => {
    await openSheet('sol');

    await pressMapButton('Station info');

    expect(screen.getByText('Entrances')).toBeOnTheScreen();
    expect(screen.queryByTestId('sheet', INCLUDE_HIDDEN)).toBeNull();
  });

  test('toggles the favourite', async () => {
    await openSheet('sol');

    await pressButton('Add favourite');

    expect(screen.getByRole('button', { name: 'Remove favourite' })).toBeOnTheScreen();
  });
});

test('the hardware back button closes the station sheet', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderMap();
  await openSheet('sol');
  const [, handleBackPress] = addListener.mock.calls.at(-1);

  await act(async () => handleBackPress());
  await advanceFrames();

  expect(screen.queryByTestId('sheet')).toBeNull();
});

describe('chosen endpoint', () => {
  test.each([
    ['origin', 'From here', 'From Sol'],
    ['destination', 'To here', 'To Sol'],
  ])('the %s is marked until it is cleared', async (kind, actionName, title) => {
    await renderMap();
    await openSheet('sol');

    await pressMapButton(actionName);
    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(queryMarker(kind)).toBeOnTheScreen();

    await pressMapButton(`Clear ${kind}`);
    expect(queryMarker(kind)).toBeNull();
  });

  test('does not combine with the endpoints of the previous launch', async () => {
    const { services } = await renderMap();
    await planRoute('Atocha', 'Retiro');
    screen.unmount();
    await renderMap({ storage: services.storage });

    await openSheet('sol');
    await pressMapButton('From here');

    expect(screen.getByText('Now choose a destination')).toBeOnTheScreen();
  });
});

describe('pin', () => {
  beforeEach(() => renderMap());

  test('is centred in every style, in preference to the last selected station', async () => {
    await pinStation('Arganda del Rey');
    expectCentred(getMapPoint('arganda-del-rey'));
    await openSheet('la-poveda');
    await pressMapButton('Close');

    await selectMapStyle('Geographic');

    expect(queryMarker('pin')).toBeOnTheScreen();
    expectCentred(getMapPoint('arganda-del-rey', 'geo'));
  });

  test('its panel opens the sheet', async () => {
    await pinStation('Tribunal');

    await pressMapButton(/^Tribunal,/);

    expect(screen.getByRole('heading', { name: /^Tribunal,/ })).toBeOnTheScreen();
  });

  test('can be cleared', async () => {
    await pinStation('Tribunal');

    await pressMapButton('Clear pin');

    expect(queryMarker('pin')).toBeNull();
  });
});
