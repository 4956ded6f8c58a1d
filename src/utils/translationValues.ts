import { z } from 'zod';
import type { Language, TextFormat } from '../api/schema';
import { i18n } from '../i18n';
import { LANGUAGES } from '../i18n/languages';
import { buildComparisonKey, isBlankText } from './invisibleCharacters';
import type { MergeField } from './merge';
import { addFieldError, findLengthError } from './validation';

/** One text of an announcement, a poll or an event that organizers can translate. */
export type TranslatedField = {
  key: string;
  label: string;
  original: string;
  /** A field without `minLength` may stay empty, and its readers then get the original. */
  limits: { minLength?: number; maxLength: number };
  kind: 'title' | 'formatted' | 'line' | 'multiline' | 'option';
};

export type TextsByKey = Partial<Record<string, string>>;

export type TranslationDraft = {
  texts: TextsByKey;
  /** The `buildSource` of the original that was translated. Any other makes it outdated. */
  source: string;
  /** Makes a confirmation of unchanged texts count as an edit in a merge. */
  isConfirmed: boolean;
};

export type TranslationName = `${Language}Translation`;
/** Each language is a form field of its own, so that two organizers' translations merge. */
type TranslationValues = Record<TranslationName, TranslationDraft | null>;
export type TextValues = TranslationValues & { textFormat: TextFormat };

export const getTranslationName = (language: Language): TranslationName => `${language}Translation`;

function mapLanguagesToFields<Value>(
  buildValue: (language: Language) => Value,
): Record<TranslationName, Value> {
  return {
    enTranslation: buildValue('en'),
    esTranslation: buildValue('es'),
    arTranslation: buildValue('ar'),
    frTranslation: buildValue('fr'),
    ruTranslation: buildValue('ru'),
  };
}

export const NEW_TEXT_VALUES: TextValues = {
  textFormat: 'markdown',
  ...mapLanguagesToFields(() => null),
};

export const TEXT_SCHEMA_FIELDS = {
  textFormat: z.custom<TextFormat>(),
  ...mapLanguagesToFields(() => z.custom<TranslationDraft | null>()),
};

/** Returns `item` with the texts that its author wrote, if the server has sent a translation. */
export function restoreOriginal<Item extends { original?: object | null }>(item: Item): Item {
  return { ...item, ...item.original };
}

// The server trims texts and collapses the spaces in a line.
const normalizeSpaces = (text: string) => text.trim().replace(/\s+/g, ' ');

export function buildSource(fields: TranslatedField[]): string {
  return JSON.stringify(fields.map(({ original }) => normalizeSpaces(original)));
}

function listFilledEntries(draft: TranslationDraft | null): [string, string][] {
  return Object.entries(draft?.texts ?? {})
    .map(([key, text = '']): [string, string] => [key, text.trim()])
    .filter(([, text]) => !isBlankText(text));
}

/** A translation in which nothing has been typed does not count. */
export function findTranslation(values: TranslationValues, language: Language) {
  const draft = values[getTranslationName(language)];
  return listFilledEntries(draft).length > 0 ? draft : null;
}

export function findTranslationError(
  field: TranslatedField,
  fields: TranslatedField[],
  texts: TextsByKey,
): string | undefined {
  const getShownKey = ({ key, original }: TranslatedField) =>
    buildComparisonKey(texts[key] ?? '') || buildComparisonKey(original);
  const isDuplicate =
    field.kind === 'option' &&
    Boolean(texts[field.key]) &&
    fields.some(
      (other) =>
        other !== field && other.kind === 'option' && getShownKey(other) === getShownKey(field),
    );
  if (isDuplicate) return i18n.t('pollEditor.duplicate');
  return findLengthError(texts[field.key] ?? '', field.limits);
}

export function checkTranslations(
  values: TranslationValues,
  fields: TranslatedField[],
  context: z.RefinementCtx,
): void {
  for (const language of LANGUAGES) {
    const texts = findTranslation(values, language)?.texts;
    const errors = texts ? fields.map((field) => findTranslationError(field, fields, texts)) : [];
    addFieldError(context, [getTranslationName(language)], errors.find(Boolean));
  }
}

export function readTextValues<Translation extends { isOutdated: boolean }>(
  item: { textFormat: TextFormat; translations: Partial<Record<string, Translation>> },
  fields: TranslatedField[],
  readTexts: (translation: Translation) => TextsByKey,
): TextValues {
  function readDraft(language: Language): TranslationDraft | null {
    const translation = item.translations[language];
    if (!translation) return null;
    const source = translation.isOutdated ? '' : buildSource(fields);
    return { texts: readTexts(translation), source, isConfirmed: false };
  }
  return { textFormat: item.textFormat, ...mapLanguagesToFields(readDraft) };
}

/** `fields` hold the merged original, which another organizer may have changed meanwhile. */
export function buildTextContent<Translation>(
  values: TextValues,
  fields: TranslatedField[],
  buildTranslation: (texts: TextsByKey) => Translation,
) {
  function buildEntry(language: Language) {
    const draft = findTranslation(values, language);
    const matchesOriginal = draft?.source === buildSource(fields);
    return [language, draft && { ...buildTranslation(draft.texts), matchesOriginal }] as const;
  }
  const translations = Object.fromEntries(LANGUAGES.map(buildEntry));
  return { textFormat: values.textFormat, translations };
}

export function formatLabelInLanguage(label: string, language: Language): string {
  const inLanguage = i18n.t(`translations.inLanguage.${language}`);
  return i18n.t('translations.fieldLabel', { label, inLanguage });
}

export function buildTranslationMergeFields() {
  return mapLanguagesToFields((language): MergeField<TranslationValues> => {
    const name = getTranslationName(language);
    return {
      label: formatLabelInLanguage(i18n.t('translations.translation'), language),
      formatValue: (values) =>
        listFilledEntries(values[name])
          .map(([, text]) => text)
          .join('\n'),
      getContent: (values) => [
        listFilledEntries(values[name]).sort(),
        Boolean(values[name]?.isConfirmed),
      ],
    };
  });
}

export function omitTextValues<Values extends TextValues>(values: Values) {
  const {
    textFormat,
    enTranslation,
    esTranslation,
    arTranslation,
    frTranslation,
    ruTranslation,
    ...otherValues
  } = values;
  return otherValues;
}
