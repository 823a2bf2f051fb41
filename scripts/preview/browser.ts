import { existsSync } from 'node:fs';
import path from 'node:path';
import { type Browser, type BrowserContextOptions, chromium, type Page } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The first request waits for Metro to bundle the whole app. */
const BUNDLE_TIMEOUT_MS = 300_000;

function findChromium(): string {
  const directories: string[] = (process.env.PATH ?? '').split(path.delimiter);
  const candidatePaths = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
  if (executablePath === undefined) {
    throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on PATH: set CHROMIUM_PATH`);
  }
  return executablePath;
}

export function launchBrowser(): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-gpu', '--disable-quic'],
  });
}

/** Opens a blank page that emulates a 390 × 844 touch phone in Madrid, unless `options` differ. */
export async function openPhonePage(
  browser: Browser,
  options: BrowserContextOptions = {},
): Promise<Page> {
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Madrid',
    ...options,
  });
  context.setDefaultNavigationTimeout(BUNDLE_TIMEOUT_MS);
  // Leaves Metro's sockets unconnected, so that saving a file does not reload the page.
  await context.routeWebSocket(/\/(hot|message)\b/, () => {});
  return context.newPage();
}
