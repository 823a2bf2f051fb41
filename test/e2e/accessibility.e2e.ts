import AxeBuilder from '@axe-core/playwright';

import { openApp } from './openApp';
import { AppDriver } from '../../scripts/preview/appDriver';
import { SCREEN_STATES } from '../../scripts/preview/screenStates';

const MIN_TOUCH_SIZE = 44;

const CONFIGURATIONS = {
  'light, English, 390 pt': { colorScheme: 'light', locale: 'en' },
  'dark, Spanish, 320 pt': {
    colorScheme: 'dark',
    locale: 'es',
    viewport: { width: 320, height: 568 },
  },
};

async function findSeriousAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

function findSmallControls(page) {
  return page
    .locator('[role=button], [role=radio], [role=checkbox], [role=tab], [role=link], input')
    .filter({ visible: true })
    .evaluateAll(
      (controls, minSize) =>
        controls
          .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
          .map((control) => `small control: ${control.ariaLabel ?? control.textContent}`),
      MIN_TOUCH_SIZE,
    );
}

describe.each(Object.entries(CONFIGURATIONS))('%s', (_name, contextOptions) => {
  test.each(Object.entries(SCREEN_STATES))(
    '%s has no accessibility violation',
    async (_state, { query, open }) => {
      const page = await openApp({ query, reducedMotion: 'reduce', ...contextOptions });

      await open(new AppDriver(page, contextOptions.locale));

      expect([
        ...(await findSeriousAxeViolations(page)),
        ...(await findSmallControls(page)),
      ]).toEqual([]);
    },
  );
});

test('at 200% text on a 320 pt screen, no text of a long route is clipped', async () => {
  const page = await openApp({ viewport: { width: 320, height: 568 } });
  await new AppDriver(page).planRoute('Universidad Rey Juan Carlos', 'Aeropuerto T1-T2-T3');
  const texts = page.getByTestId('route-content').locator('[dir=auto]:not([aria-hidden])');

  // Browsers have no system text size, so the test doubles each text's own size.
  await texts.evaluateAll((elements) => {
    for (const element of elements) {
      element.style.zoom = 2;
    }
  });
  const clippedTexts = await texts.evaluateAll((elements) =>
    elements
      .filter(
        (element) =>
          element.scrollWidth > element.clientWidth + 1 ||
          element.getBoundingClientRect().right > 320,
      )
      .map((element) => element.textContent),
  );

  expect(await texts.count()).toBeGreaterThan(30);
  expect(clippedTexts).toEqual([]);
});
