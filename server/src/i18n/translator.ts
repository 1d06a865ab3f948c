import { createInstance, type TFunction } from 'i18next';
import type { Language } from '../common/common.schemas.js';
import { en } from './locales/en/resources.js';
import { es } from './locales/es/resources.js';
import { pt } from './locales/pt/resources.js';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const i18n = createInstance();
await i18n.init({
  // Under the key `pt`, i18next would apply the Brazilian plural rule, in which zero is singular.
  resources: { en: { translation: en }, 'pt-PT': { translation: pt }, es: { translation: es } },
  // Output is plain text; the mail template escapes it for HTML.
  interpolation: { escapeValue: false },
});

/** Regional variants give day-first dates and European plural rules. */
export const LOCALE_TAGS: Record<Language, string> = { en: 'en-GB', pt: 'pt-PT', es: 'es-ES' };

export function getTranslator(language: Language): TFunction {
  return i18n.getFixedT(LOCALE_TAGS[language]);
}
