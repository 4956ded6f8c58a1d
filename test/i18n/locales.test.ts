import type { Language } from '../../src/api/schema';
import { LANGUAGES } from '../../src/i18n/languages';
import { readTranslations, removePluralSuffix } from './localeFiles';

const ENGLISH = readTranslations('en');

function listExpectedKeys(language: Language): string[] {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const baseKeys = new Set(Object.keys(ENGLISH).map(removePluralSuffix));
  return [...baseKeys].flatMap((key) =>
    key in ENGLISH ? key : pluralCategories.map((category) => `${key}_${category}`),
  );
}

function listPlaceholders(text = ''): string[] {
  return [...(text.match(/{{.*?}}/g) ?? [])].sort();
}

function hasEnglishPlaceholders(language: Language, key: string, text: string): boolean {
  const englishText = ENGLISH[`${removePluralSuffix(key)}_other`] ?? ENGLISH[key];
  // Arabic expresses 0, 1 and 2 through the form of the noun.
  const isCountOptional = language === 'ar' && /_(zero|one|two)$/.test(key);
  const isRequired = (placeholder: string) =>
    !isCountOptional || placeholder !== '{{count, number}}';
  const expected = listPlaceholders(englishText).filter(isRequired);
  return listPlaceholders(text).filter(isRequired).join() === expected.join();
}

function findKeys(language: Language, isMatch: (text: string, key: string) => boolean): string[] {
  return Object.entries(readTranslations(language))
    .filter(([key, text]) => isMatch(text, key))
    .map(([key]) => key);
}

describe.each(LANGUAGES)('%s', (language) => {
  it('has exactly the English keys, each plural in every form of the language', () => {
    const keys = Object.keys(readTranslations(language));

    expect(keys.sort()).toEqual(listExpectedKeys(language).sort());
  });

  it('keeps the placeholders of the English text', () => {
    const keys = findKeys(language, (text, key) => !hasEnglishPlaceholders(language, key, text));

    expect(keys).toEqual([]);
  });

  it.each([
    ['empty text', /^\s*$/],
    ['Arabic-Indic digit', /[٠-٩۰-۹]/],
    ['character that Rubik lacks', /[\u202f→✓]/],
  ])('has no %s', (_, pattern) => {
    expect(findKeys(language, (text) => pattern.test(text))).toEqual([]);
  });
});

it('sets French punctuation with a no-break space', () => {
  expect(findKeys('fr', (text) => /[^\u00a0][?!:;»]|«[^\u00a0]/.test(text))).toEqual([]);
});
