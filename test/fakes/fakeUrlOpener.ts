/** Records each opened URL in `openedUrls`, and rejects those for which `canOpen` is false. */
export function createFakeUrlOpener({ canOpen = (_url) => true } = {}) {
  const openedUrls = [];
  return {
    openedUrls,
    openUrl: async (url) => {
      if (!canOpen(url)) {
        throw new Error(`No app handles url "${url}"`);
      }
      openedUrls.push(url);
    },
    openSettings: jest.fn(async () => {}),
  };
}
