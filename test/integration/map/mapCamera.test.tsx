import { render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { App } from '@/App';
import { MAP_IMAGE_SETS } from '@assets/maps/manifest';

import { openSqlJsDatabase } from '../../../dev/sqlJsDatabase';
import { readBundledDatabase } from '../../../scripts/database/bundledDatabase';
import {
  expectCentred,
  getMapPoint,
  getMapScale,
  getScreenPosition,
  INCLUDE_HIDDEN,
  performDrag,
  pinchMap,
  pressMap,
  pressMapButton,
  renderMap,
  resizeMap,
  selectMapStyle,
  VIEWPORT,
} from '../../support/mapActions';

const { defaultCentre, defaultScale } = MAP_IMAGE_SETS.official;

function getTileIds() {
  return screen.getAllByTestId(/^map-tile-/, INCLUDE_HIDDEN).map((tile) => tile.props.testID);
}

function expectScreenPosition(mapPoint, { x, y }) {
  expect(getScreenPosition(mapPoint)).toEqual({ x: expect.closeTo(x), y: expect.closeTo(y) });
}

async function renderProfiledMap() {
  const { services } = await renderMap();
  const connection = await openSqlJsDatabase(readBundledDatabase());
  const handleCommit = jest.fn();
  screen.unmount();
  render(
    <Profiler id="app" onRender={handleCommit}>
      <App services={{ ...services, openDatabase: async () => connection }} />
    </Profiler>,
  );
  await screen.findByTestId('map-screen');
  await resizeMap(VIEWPORT);
  return handleCommit;
}

describe('camera', () => {
  test('opens on the centre at the readable scale', async () => {
    await renderMap();

    expectCentred(defaultCentre);
    expect(getMapScale()).toBe(defaultScale);
  });

  test('a pinch zooms about its focal point', async () => {
    await renderMap();
    const focalPoint = getScreenPosition(getMapPoint('chueca'));

    await pinchMap(1.2, focalPoint);

    expect(getMapScale()).toBeCloseTo(defaultScale * 1.2);
    expectScreenPosition(getMapPoint('chueca'), focalPoint);
  });

  test('a double tap zooms in about the tapped point', async () => {
    await renderMap();
    const tappedPoint = getScreenPosition(getMapPoint('chueca'));

    await pressMap(getMapPoint('chueca'), 'double-tap');

    expect(getMapScale()).toBeGreaterThan(defaultScale);
    expectScreenPosition(getMapPoint('chueca'), tappedPoint);
  });

  test('the zoom buttons reverse each other', async () => {
    await renderMap();

    await pressMapButton('Zoom out');
    expect(getMapScale()).toBeLessThan(defaultScale);
    await pressMapButton('Zoom in');
    expect(getMapScale()).toBeCloseTo(defaultScale);
  });

  test('the whole network fits on request', async () => {
    await renderMap();

    await pressMapButton('Show whole network');

    expect(getScreenPosition(getMapPoint('puerta-de-boadilla')).x).toBeGreaterThan(0);
    expect(getScreenPosition(getMapPoint('arganda-del-rey')).x).toBeLessThan(VIEWPORT.width);
  });

  test('a pan continues after a fast release', async () => {
    await renderMap();

    await performDrag('map-pan', { x: 20, y: 0 }, { x: 1000, y: 0 });

    expect(getScreenPosition(defaultCentre).x).toBeGreaterThan(VIEWPORT.width / 2 + 60);
  });

  test('a rotation keeps the centre', async () => {
    const landscape = { width: 844, height: 332 };
    await renderMap();

    await resizeMap(landscape);

    expectCentred(defaultCentre, landscape);
  });

  test('a pan commits in React only on the frames where the tiles change', async () => {
    const handleCommit = await renderProfiledMap();
    const frames = [];

    for (let frameIndex = 0; frameIndex < 40; frameIndex += 1) {
      const previousTileIds = getTileIds().join();
      handleCommit.mockClear();
      await performDrag('map-pan', { x: 12, y: 0 });
      frames.push({
        haveTilesChanged: getTileIds().join() !== previousTileIds,
        commitCount: handleCommit.mock.calls.length,
      });
    }

    expect(frames).toContainEqual({ haveTilesChanged: true, commitCount: 1 });
    expect(frames).toContainEqual({ haveTilesChanged: false, commitCount: 0 });
    expect(frames.filter((frame) => !frame.haveTilesChanged && frame.commitCount > 0)).toEqual([]);
  });
});

describe('style switch', () => {
  test('recentres on the station nearest the centre', async () => {
    await renderMap();
    const { x, y } = getScreenPosition(getMapPoint('pacifico'));
    await performDrag('map-pan', { x: VIEWPORT.width / 2 - x + 5, y: VIEWPORT.height / 2 - y });

    await selectMapStyle('Geographic');

    expectCentred(getMapPoint('pacifico', 'geo'));
  });

  test('prefers the last selected station', async () => {
    await renderMap();
    await pressMap(getMapPoint('bilbao'));
    await pressMapButton('Close');

    await selectMapStyle('Old');

    expectCentred(getMapPoint('bilbao', 'old'));
  });

  test('the geographic style credits its sources', async () => {
    await renderMap();
    await selectMapStyle('Geographic');

    await pressMapButton(/© OpenStreetMap contributors/);

    expect(screen.getByText(MAP_IMAGE_SETS.geo.attribution)).toBeOnTheScreen();
  });

  test('persists across a restart', async () => {
    const { services } = await renderMap();
    await selectMapStyle('Old');

    screen.unmount();
    await renderMap({ storage: services.storage });

    expect(screen.getByRole('img', { name: 'Network map: Old' })).toBeOnTheScreen();
  });
});
