import { getLocales } from 'expo-localization';
import type { Language } from '../api/schema';

export const LANGUAGES = ['en', 'es', 'ar', 'fr', 'ru'] as const satisfies Language[];

export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  ar: 'العربية',
  fr: 'Français',
  ru: 'Русский',
};

export function getDeviceLanguage(): Language {
  const supportedLanguages = getLocales().flatMap(({ languageCode }) =>
    LANGUAGES.filter((language) => language === languageCode),
  );
  return supportedLanguages[0] ?? 'en';
}
