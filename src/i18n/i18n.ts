// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { getDeviceLanguage, LOCALE_TAGS } from './languages';
import { en } from './locales/en/resources';
import { es } from './locales/es/resources';
import { pt } from './locales/pt/resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: LOCALE_TAGS[getDeviceLanguage()],
  // Under the key `pt`, i18next would apply the Brazilian plural rule, in which zero is singular.
  resources: { en: { translation: en }, 'pt-PT': { translation: pt }, es: { translation: es } },
  initAsync: false,
  // React renders the result as text, and printed HTML escapes it.
  interpolation: { escapeValue: false },
});
