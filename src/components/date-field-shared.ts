import type { Formatter } from '@/i18n/formatter';
import type { FieldProps } from './field-frame';

export const MODE_ICONS = { date: 'calendar-outline', time: 'time-outline' } as const;

type DateFieldMode = keyof typeof MODE_ICONS;

export interface DateFieldProps extends FieldProps {
  mode?: DateFieldMode;
  /** `yyyy-MM-dd` for a date, `HH:mm` for a time, or an empty string. */
  value: string;
  onChange: (value: string) => void;
  minimumDate?: string;
  maximumDate?: string;
  /** Lets the user remove the value. */
  isClearable?: boolean;
}

/** Returns undefined for an empty `value`. */
export function getDateFieldText(format: Formatter, mode: DateFieldMode, value: string): string | undefined {
  if (value === '') return undefined;
  return mode === 'date' ? format.date(value, 'long') : value;
}
