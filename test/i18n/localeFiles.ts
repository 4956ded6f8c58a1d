import type { Language } from '../../src/api/schema';
import { i18n } from '../../src/i18n';

type TranslationTree = { [key: string]: string | TranslationTree };

function flattenTree(tree: TranslationTree, prefix = ''): [key: string, text: string][] {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTree(value, `${prefix}${key}.`),
  );
}

/** Returns the texts of `language` by dotted key, in file order. */
export function readTranslations(language: Language): Record<string, string> {
  return Object.fromEntries(flattenTree(i18n.getResourceBundle(language, 'translation')));
}

export function removePluralSuffix(key: string): string {
  return key.replace(/_(zero|one|two|few|many|other)$/, '');
}
