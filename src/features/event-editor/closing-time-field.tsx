import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/date-field';
import type { FieldProps } from '@/components/field-frame';
import { FieldPair } from '@/components/field-pair';
import { formatTimeZone } from './time-zone-field';

/** No date yet, and the end of the day as the suggested time. */
export const EMPTY_CLOSING_TIME = 'T23:59';

export function useClosingTimeRule(): { validate: (value: string) => string | true } {
  const { t } = useTranslation();
  return { validate: (value) => /^.+T.+$/.test(value) || t('eventEditor.form.closingRequired') };
}

interface ClosingTimeFieldProps extends Omit<FieldProps, 'label'> {
  /** `yyyy-MM-ddTHH:mm`; either part may be empty. The server converts it from `timeZone`. */
  value: string;
  onChange: (value: string) => void;
  timeZone: string;
  maximumDate?: string;
}

export function ClosingTimeField({
  value,
  onChange,
  timeZone,
  maximumDate,
  hint,
  error,
  isDisabled,
}: ClosingTimeFieldProps): ReactNode {
  const { t } = useTranslation();
  const [date = '', time = ''] = value.split('T');

  return (
    <FieldPair>
      <DateField
        label={t('eventEditor.fields.closingDate')}
        value={date}
        onChange={(newDate) => onChange(`${newDate}T${time}`)}
        maximumDate={maximumDate}
        hint={hint}
        error={error}
        isDisabled={isDisabled}
      />
      <DateField
        mode="time"
        label={t('eventEditor.fields.closingTime')}
        value={time}
        onChange={(newTime) => onChange(`${date}T${newTime}`)}
        hint={t('eventEditor.form.venueTime', { timeZone: formatTimeZone(t, timeZone) })}
        isDisabled={isDisabled}
      />
    </FieldPair>
  );
}
