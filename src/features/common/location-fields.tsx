import { getRegionCodes } from '@domain/regions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '@/components/select-field';
import { TextField } from '@/components/text-field';
import { useFormat } from '@/hooks/use-format';
import { en } from '@/i18n/locales/en/resources';

const FIRST_COUNTRIES = ['PT', 'ES'];

interface LocationFieldProps {
  value: string;
  onChange: (value: string) => void;
  error?: string;
}

export function CountryField({ value, onChange, error }: LocationFieldProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const otherCountries = Object.keys(en.countries)
    .filter((code) => !FIRST_COUNTRIES.includes(code))
    .map((code) => ({ value: code, label: format.country(code) }))
    .sort((left, right) => format.compare(left.label, right.label));
  const options = [...FIRST_COUNTRIES.map((code) => ({ value: code, label: format.country(code) })), ...otherCountries];
  return <SelectField label={t('common.country')} options={options} value={value} onChange={onChange} error={error} />;
}

/** A list in Portugal and Spain; free text in any other `country`. */
export function RegionField({ country, value, onChange, error }: LocationFieldProps & { country: string }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const options = getRegionCodes(country)
    .map((code): { value: string; label: string } => ({ value: code, label: format.region(code) }))
    .sort((left, right) => format.compare(left.label, right.label));
  const field = { label: t('common.region'), value, onChange, error };
  return options.length > 0 ? (
    <SelectField {...field} options={options} />
  ) : (
    <TextField {...field} autoCapitalize="words" />
  );
}
