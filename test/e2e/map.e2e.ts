import { getBoxCentre, getDistance } from '@/services/map/boxGeometry';

import { openApp } from './openApp';
import { loadBundledNetwork } from '../../scripts/database/bundledDatabase';
import { performTouch } from '../../scripts/preview/touch';

const LONG_PRESS_HOLD_MS = 700;
const STABILITY_INTERVAL_MS = 200;

let network;

beforeAll(async () => {
  network = await loadBundledNetwork();
});

function getMapPoint(stationId, styleId = 'official') {
  return network.mapPoints.find(
    (point) => point.styleId === styleId && point.stationId === stationId,
  );
}

/** Returns the element's screen box once it has stopped moving. */
async function waitForStableBox(page, testId) {
  let box = await page.getByTestId(testId).boundingBox();
  let previousBox;
  do {
    previousBox = box;
    await page.waitForTimeout(STABILITY_INTERVAL_MS);
    box = await page.getByTestId(testId).boundingBox();
  } while (JSON.stringify(box) !== JSON.stringify(previousBox));
  return { x: box.x, y: box.y, w: box.width, h: box.height };
}

/** Locates `mapPoint` on the rendered image, independently of the app's camera. */
async function getScreenPosition(page, mapPoint, styleId = 'official') {
  const imageBox = await waitForStableBox(page, 'map-tile-base');
  const scale = imageBox.w / network.mapStyles.find((style) => style.id === styleId).width;
  return { x: imageBox.x + mapPoint.x * scale, y: imageBox.y + mapPoint.y * scale };
}

async function longPressMap(page, mapPoint) {
  await performTouch(page, [{ from: await getScreenPosition(page, mapPoint) }], LONG_PRESS_HOLD_MS);
}

// The origin's label lies where the sheet opens, so the finger is released over the sheet.
async function chooseTripOnMap(page) {
  await longPressMap(page, getBoxCentre(getMapPoint('urgel').labelBox));
  await page.getByRole('button', { name: 'From here' }).tap();
  await page.getByTestId('sheet').waitFor({ state: 'detached' });
  await longPressMap(page, getMapPoint('tribunal'));
  await page.getByRole('button', { name: 'To here' }).tap();
  await page.getByTestId('route-summary').waitFor();
}

test('Long-press selection', async () => {
  const page = await openApp();

  await chooseTripOnMap(page);

  expect(await page.getByTestId('origin-field').getAttribute('aria-label')).toBe('From: Urgel');
  expect(await page.getByTestId('destination-field').getAttribute('aria-label')).toBe(
    'To: Tribunal',
  );
});

test('Map style switch', async () => {
  const page = await openApp();
  await chooseTripOnMap(page);
  await page.getByRole('button', { name: 'Show on map' }).tap();

  for (const [styleName, styleId] of [
    ['Geographic', 'geo'],
    ['Old', 'old'],
  ]) {
    await page.getByRole('button', { name: 'Map style' }).tap();
    await page.getByRole('radio', { name: styleName }).tap();
    await page.getByRole('img', { name: `Network map: ${styleName}` }).waitFor();

    const expectedStart = await getScreenPosition(page, getMapPoint('urgel', styleId), styleId);
    const drawnStart = await page.getByTestId('map-route-5').evaluate((path) => {
      const start = path.getPointAtLength(0).matrixTransform(path.getScreenCTM());
      return { x: start.x, y: start.y };
    });
    expect(getDistance(drawnStart, expectedStart)).toBeLessThan(1);
    expect(await page.getByTestId('map-route-1').count()).toBe(1);
  }
});

test('a pinch zooms about the point between the fingers', async () => {
  const page = await openApp();
  const { x, y } = await getScreenPosition(page, getMapPoint('tribunal'));
  const initialBox = await waitForStableBox(page, 'map-tile-base');

  await performTouch(page, [
    { from: { x: x - 40, y }, to: { x: x - 100, y } },
    { from: { x: x + 40, y }, to: { x: x + 100, y } },
  ]);

  const position = await getScreenPosition(page, getMapPoint('tribunal'));
  expect(getDistance(position, { x, y })).toBeLessThan(10);
  expect((await waitForStableBox(page, 'map-tile-base')).w).toBeGreaterThan(initialBox.w * 1.4);
});

test('a drag pans the map and opens no sheet', async () => {
  const page = await openApp();
  const from = await getScreenPosition(page, getMapPoint('sol'));

  await performTouch(page, [{ from, to: { x: from.x, y: from.y - 200 } }]);

  expect((await getScreenPosition(page, getMapPoint('sol'))).y).toBeLessThan(from.y - 150);
  expect(await page.getByTestId('sheet').count()).toBe(0);
});

test('a tap opens the station sheet, and a drag closes it', async () => {
  const page = await openApp();
  await performTouch(page, [{ from: await getScreenPosition(page, getMapPoint('sol')) }]);
  const { x, y, w, h } = await waitForStableBox(page, 'sheet');

  await performTouch(page, [{ from: { x: x + w / 2, y: y + 10 }, to: { x: x + w / 2, y: y + h } }]);

  await page.getByTestId('sheet').waitFor({ state: 'detached' });
});
