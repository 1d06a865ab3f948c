import { useTranslation } from 'react-i18next';
import { createFormatter, type Formatter } from '@/i18n/formatter';

export function useFormat(): Formatter {
  return createFormatter(useTranslation().t);
}
