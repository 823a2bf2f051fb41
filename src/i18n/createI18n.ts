import { createInstance, type i18n as I18n } from 'i18next';

import { type Language, LANGUAGES } from '@/models/language';

import { messages as englishMessages } from './en/messages';
import { messages as spanishMessages } from './es/messages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof englishMessages };
  }
}

const DEFAULT_LANGUAGE: Language = 'en';

/** Returns the first supported language among the BCP 47 `languageTags`, else English. */
export function selectLanguage(languageTags: readonly string[]): Language {
  const supportedLanguages = languageTags.flatMap((tag) =>
    LANGUAGES.filter((language) => language === tag.split('-')[0]),
  );
  return supportedLanguages[0] ?? DEFAULT_LANGUAGE;
}

/** Without `Intl.PluralRules` (Hermes), i18next applies one/other, which fits both languages. */
export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { en: { translation: englishMessages }, es: { translation: spanishMessages } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n;
}
