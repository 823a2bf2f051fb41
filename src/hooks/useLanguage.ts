import { useTranslation } from 'react-i18next';

import { selectLanguage } from '@/i18n/createI18n';
import type { Language } from '@/models/language';

export function useLanguage(): Language {
  return selectLanguage([useTranslation().i18n.language]);
}
