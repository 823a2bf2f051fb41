import { createI18n, selectLanguage } from '@/i18n/createI18n';
import { messages as englishMessages } from '@/i18n/en/messages';
import { messages as spanishMessages } from '@/i18n/es/messages';

function extractPlaceholders(messages) {
  if (typeof messages === 'string') {
    return (messages.match(/{{\w+}}/g) ?? []).sort();
  }
  return Object.fromEntries(
    Object.entries(messages).map(([key, value]) => [key, extractPlaceholders(value)]),
  );
}

afterEach(() => jest.restoreAllMocks());

test.each([
  [['es-MX'], 'es'],
  [['ca-ES', 'es-ES', 'en-GB'], 'es'],
  [['en-US', 'es-ES'], 'en'],
  [['ja-JP'], 'en'],
  [[], 'en'],
])('language tags %j select "%s"', (languageTags, expectedLanguage) => {
  expect(selectLanguage(languageTags)).toBe(expectedLanguage);
});

test('both languages have the same keys and placeholders', () => {
  expect(extractPlaceholders(spanishMessages)).toEqual(extractPlaceholders(englishMessages));
});

test('plurals work without Intl.PluralRules', () => {
  jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Intl.PluralRules is not a constructor');
  });
  const { t } = createI18n('es');

  const texts = [1, 2].map((count) => t('route.summary.transfers', { count }));

  expect(texts).toEqual(['1 transbordo', '2 transbordos']);
});
