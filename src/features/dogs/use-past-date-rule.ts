import { useTranslation } from 'react-i18next';
import { toCalendarDate } from '@/lib/dates';

/** Returns the react-hook-form rule of a required date that is today or earlier. */
export function usePastDateRule(): { required: string; validate: (date: unknown) => string | true } {
  const { t } = useTranslation();
  return {
    required: t('problems.FIELD_REQUIRED'),
    validate: (date) => String(date) <= toCalendarDate(new Date()) || t('problems.DATE_IN_FUTURE'),
  };
}
