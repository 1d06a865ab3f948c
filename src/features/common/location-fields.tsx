import { getRegionCodes } from '@domain/regions';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldPair } from '@/components/field-pair';
import { FormField } from '@/components/form-field';
import { SelectField } from '@/components/select-field';
import { TextField } from '@/components/text-field';
import { useFormat } from '@/hooks/use-format';
import { en } from '@/i18n/locales/en/resources';
import { useFieldRules } from './use-field-rules';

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
function RegionField({ country, value, onChange, error }: LocationFieldProps & { country: string }): ReactNode {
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

/** The `country` and `region` of a form. Another country clears the region. Needs a `FormProvider`. */
export function CountryRegionFields({ onRegionChange }: { onRegionChange?: (region: string) => void }): ReactNode {
  const rules = useFieldRules();
  const { control, setValue } = useFormContext<{ country: string; region: string }>();
  const country = useWatch({ control, name: 'country' });

  function changeCountry(newCountry: string): void {
    if (newCountry !== country) setValue('region', '', { shouldDirty: true });
    setValue('country', newCountry, { shouldDirty: true, shouldValidate: true });
  }

  function changeRegion(region: string): void {
    setValue('region', region, { shouldDirty: true, shouldValidate: true });
    onRegionChange?.(region);
  }

  return (
    <FieldPair>
      <FormField
        control={control}
        name="country"
        rules={rules.required}
        render={(field) => <CountryField {...field} onChange={changeCountry} />}
      />
      <FormField
        control={control}
        name="region"
        rules={rules.name}
        render={(field) => <RegionField {...field} country={country} onChange={changeRegion} />}
      />
    </FieldPair>
  );
}
