import { launchBrowser, openPhonePage } from '../../scripts/preview/browser';

let browser;
let violations;

beforeAll(async () => {
  browser = await launchBrowser();
});

beforeEach(() => {
  violations = [];
});

afterEach(async () => {
  await Promise.all(browser.contexts().map((context) => context.close()));
  expect(violations).toEqual([]);
});

afterAll(() => browser.close());

/** Opens the preview. The test fails on a console error or on a request to another origin. */
export async function openApp({ query = {}, ...contextOptions } = {}) {
  const url = new URL(process.env.PREVIEW_URL);
  url.search = new URLSearchParams({ now: '2027-01-12T08:00+01:00', ...query }).toString();

  const page = await openPhonePage(browser, contextOptions);
  page.on('pageerror', (error) => violations.push(`Uncaught error: ${error.message}`));
  page.on('console', (message) => {
    if (message.type() === 'error') {
      violations.push(`Console error: ${message.text()}`);
    }
  });
  await page.context().route(
    (requestUrl) => requestUrl.origin !== url.origin,
    (route) => {
      violations.push(`Request to another origin: ${route.request().url()}`);
      return route.abort();
    },
  );

  await page.goto(url.href);
  return page;
}
