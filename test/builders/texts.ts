export const UNTRANSLATED = {
  textFormat: 'markdown',
  translationLanguage: null,
  original: null,
  translations: {},
} as const;
