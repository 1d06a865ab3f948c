import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useListTimeZonesQuery } from '@/api/generated';
import { SelectField, type SelectFieldProps } from '@/components/select-field';
import { useFormat } from '@/hooks/use-format';

/** Returns "Sao Paulo" for "America/Sao_Paulo". */
export function getTimeZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');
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
    .map((timeZone) => ({ value: timeZone, label: getTimeZoneCity(timeZone) }))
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
