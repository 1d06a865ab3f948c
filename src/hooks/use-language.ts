import { useTranslation } from 'react-i18next';
import type { Language } from '@/api/generated';
import { toLanguage } from '@/i18n/languages';

export function useLanguage(): Language {
  // The `t` function changes with the language; the `i18n` instance does not.
  return toLanguage(useTranslation().t('common.languageCode'));
}
