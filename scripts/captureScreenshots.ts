import path from 'node:path';
import type { Browser } from 'playwright-core';
import sharp from 'sharp';

import { AppDriver } from './preview/appDriver';
import { openPhonePage } from './preview/browser';
import { runWithPreview } from './preview/runWithPreview';
import { SCREEN_STATES } from './preview/screenStates';
import { runCommand } from './runCommand';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../docs/screenshots');
const PREVIEW_TIME = '2027-01-12T08:00+01:00';

/** Time for map tiles to load and for animations to end. */
const SETTLE_DELAY_MS = 2000;

const COLOUR_SCHEMES_BY_STATE: Record<string, 'light' | 'dark'> = {
  map: 'light',
  route: 'light',
  'map-geographic-route': 'dark',
  nearby: 'light',
  'station-detail': 'dark',
};

async function captureState(
  browser: Browser,
  previewUrl: string,
  stateName: string,
): Promise<void> {
  const { query, open } = SCREEN_STATES[stateName];
  const page = await openPhonePage(browser, {
    colorScheme: COLOUR_SCHEMES_BY_STATE[stateName],
    deviceScaleFactor: 2,
  });
  await page.goto(`${previewUrl}?${new URLSearchParams({ now: PREVIEW_TIME, ...query })}`);
  await open(new AppDriver(page));
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await sharp(await page.screenshot())
    .webp({ quality: 88 })
    .toFile(path.join(OUTPUT_DIRECTORY, `${stateName}.webp`));
}

runCommand(() =>
  runWithPreview(async (browser, previewUrl) => {
    for (const stateName of Object.keys(COLOUR_SCHEMES_BY_STATE)) {
      await captureState(browser, previewUrl, stateName);
    }
  }),
);
