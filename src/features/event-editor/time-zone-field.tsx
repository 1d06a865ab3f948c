import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useListTimeZonesQuery } from '@/api/generated';
import { SelectField, type SelectFieldProps } from '@/components/select-field';
import { useFormat } from '@/hooks/use-format';

/** Returns the location in a zone's IANA name: translated in Portugal and Spain, else as in "Sao Paulo". */
export function formatTimeZone(t: TFunction, timeZone: string): string {
  const location = timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');
  return t(`eventEditor.timeZones.${location}`, { defaultValue: location });
}

export function TimeZoneField({
  value,
  onChange,
  hint,
  error,
}: Pick<SelectFieldProps<string>, 'onChange' | 'hint' | 'error'> & { value: string }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const timeZones = useListTimeZonesQuery().data?.items ?? [];
  const options = [...new Set([value, ...timeZones])]
    .map((timeZone) => ({ value: timeZone, label: formatTimeZone(t, timeZone) }))
    .sort((left, right) => format.compare(left.label, right.label));

  return (
    <SelectField
      label={t('eventEditor.fields.timeZone')}
      options={options}
      value={value}
      onChange={onChange}
      hint={hint}
      error={error}
    />
  );
}
