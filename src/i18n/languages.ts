import { getLocales } from 'expo-localization';
import type { Language } from '@/api/generated';

const LANGUAGES: readonly Language[] = ['pt', 'en', 'es'];

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = { pt: 'Português', en: 'English', es: 'Español' };

/** Regional variants give day-first dates and European plural rules. */
export const LOCALE_TAGS: Record<Language, string> = { pt: 'pt-PT', en: 'en-GB', es: 'es-ES' };

/** Returns the first supported language among `codes`, else English. */
export function toLanguage(...codes: (string | null)[]): Language {
  return codes.flatMap((code) => LANGUAGES.filter((language) => language === code))[0] ?? 'en';
}

export function getDeviceLanguage(): Language {
  return toLanguage(...getLocales().map((locale) => locale.languageCode));
}

export const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));
