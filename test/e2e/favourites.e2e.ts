import { openApp } from './openApp';
import { loadBundledNetwork } from '../../scripts/database/bundledDatabase';
import { performTouch } from '../../scripts/preview/touch';

const getRow = (page, name) => page.getByRole('button', { name: new RegExp(`^${name}, Line`) });

async function openFavourites(stationNames, contextOptions) {
  const page = await openApp(contextOptions);
  await page.getByTestId('tab-Search').tap();
  for (const name of stationNames) {
    await page.getByRole('searchbox').fill(name);
    await page.getByRole('searchbox').press('Enter');
    await page.getByRole('button', { name: 'Add favourite' }).tap();
    await page.getByRole('button', { name: 'Back' }).tap();
  }
  await page.getByRole('radio', { name: 'Favourites' }).tap();
  await getRow(page, stationNames[0]).hover({ trial: true });
  return page;
}

async function getCentre(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function dragBy(locator, { x = 0, y = 0 }) {
  const from = await getCentre(locator);
  await performTouch(locator.page(), [{ from, to: { x: from.x + x, y: from.y + y } }]);
}

/** Returns the names of the rendered rows, from top to bottom. */
function getRowNames(page) {
  return page
    .getByRole('button', { name: /, Line/ })
    .evaluateAll((rows) =>
      rows
        .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
        .map((row) => row.ariaLabel.split(', ')[0]),
    );
}

test('a swipe removes a favourite, and Undo restores it on screen', async () => {
  const page = await openFavourites(['Sol', 'Goya', 'Lago']);
  const centreBefore = await getCentre(getRow(page, 'Goya'));

  await dragBy(getRow(page, 'Goya'), { x: -160 });
  await page.getByText('Goya removed from favourites').waitFor();
  expect(await getRowNames(page)).toEqual(['Sol', 'Lago']);

  await page.getByRole('button', { name: 'Undo' }).tap();
  expect(await getCentre(getRow(page, 'Goya'))).toEqual(centreBefore);
});

test('a short swipe neither removes nor opens the favourite', async () => {
  const page = await openFavourites(['Sol']);
  const centreBefore = await getCentre(getRow(page, 'Sol'));

  await dragBy(getRow(page, 'Sol'), { x: -50 });
  // A trial action waits until the row stops moving.
  await getRow(page, 'Sol').hover({ trial: true });

  expect(await getRowNames(page)).toEqual(['Sol']);
  expect((await getCentre(getRow(page, 'Sol'))).x).toBeCloseTo(centreBefore.x, -1);
});

test('dragging a handle reorders the favourites', async () => {
  const page = await openFavourites(['Sol', 'Goya', 'Lago']);

  await dragBy(page.getByTestId('drag-lago'), { y: -110 });

  expect(await getRowNames(page)).toEqual(['Lago', 'Sol', 'Goya']);
});

test('a row held at the bottom edge scrolls a full list and is dropped at its end', async () => {
  const stationNames = (await loadBundledNetwork()).stations.slice(0, 50).map(({ name }) => name);
  const page = await openFavourites(stationNames, { viewport: { width: 320, height: 480 } });
  const client = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    client.send('Input.dispatchTouchEvent', { type, touchPoints });
  const start = await getCentre(page.getByTestId(/^drag-/).first());

  await sendTouch('touchStart', [start]);
  for (let y = start.y; y < 450; y += 20) {
    await sendTouch('touchMove', [{ x: start.x, y }]);
  }
  await page.waitForFunction(
    (button) => button.getBoundingClientRect().top < window.innerHeight + 20,
    await page.getByRole('button', { name: 'Clear all' }).elementHandle(),
  );
  await sendTouch('touchEnd', []);

  expect((await getRowNames(page)).slice(-2)).toEqual([stationNames.at(-1), stationNames[0]]);
});
