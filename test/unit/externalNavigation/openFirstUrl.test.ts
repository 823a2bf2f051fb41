import { openFirstUrl } from '@/services/externalNavigation/openFirstUrl';

import { createFakeUrlOpener } from '../../fakes/fakeUrlOpener';

const URLS = ['first:', 'second:', 'third:'];

test('opens only the first URL that an app handles', async () => {
  const urlOpener = createFakeUrlOpener({ canOpen: (url) => url !== 'first:' });

  expect(await openFirstUrl(urlOpener, URLS)).toBe(true);
  expect(urlOpener.openedUrls).toEqual(['second:']);
});

test('resolves to false when every URL is rejected', async () => {
  expect(await openFirstUrl(createFakeUrlOpener({ canOpen: () => false }), URLS)).toBe(false);
});
