import type { i18n as I18n } from 'i18next';
import { useEffect, useState } from 'react';

import { createI18n, selectLanguage } from '@/i18n/createI18n';
import type { AppServices } from '@/platform/appServices';

/** Returns an i18next instance in the phone's language, which Android changes without a restart. */
export function useSystemI18n({ getLanguageTags, subscribeToResume }: AppServices): I18n {
  const [i18n] = useState(() => createI18n(selectLanguage(getLanguageTags())));

  useEffect(
    () =>
      subscribeToResume(() => {
        const language = selectLanguage(getLanguageTags());
        if (language !== i18n.language) {
          void i18n.changeLanguage(language);
        }
      }),
    [getLanguageTags, i18n, subscribeToResume],
  );

  return i18n;
}
