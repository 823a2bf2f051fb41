import { openSettings, openURL } from 'expo-linking';

import type { UrlOpener } from './appServices';

export const deviceUrlOpener: UrlOpener = {
  // `canOpenURL` gives false negatives for schemes that the app does not declare.
  openUrl: async (url) => {
    await openURL(url);
  },
  openSettings,
};
