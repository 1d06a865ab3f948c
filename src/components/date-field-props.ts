import type { FieldProps } from './field-frame';

export interface DateFieldProps extends FieldProps {
  mode?: 'date' | 'time';
  /** `yyyy-MM-dd` for a date, `HH:mm` for a time, or an empty string. */
  value: string;
  onChange: (value: string) => void;
  minimumDate?: string;
  maximumDate?: string;
  /** Lets the user remove the value. */
  isClearable?: boolean;
}
