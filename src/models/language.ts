export const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Dataset text with one translation per supported language. */
export type LocalizedText = Record<Language, string>;
