import type { Browser } from 'playwright-core';

import { launchBrowser } from './browser';
import { startPreviewServer } from './server';

/** Runs `task` with a browser and a production build of the preview, and stops both afterwards. */
export async function runWithPreview<Result>(
  task: (browser: Browser, previewUrl: string) => Promise<Result>,
): Promise<Result> {
  const server = await startPreviewServer(['--no-dev']);
  let browser: Browser | undefined;
  try {
    browser = await launchBrowser();
    return await task(browser, server.url);
  } finally {
    server.stop();
    await browser?.close();
  }
}
