import type { ReactNode } from 'react';
import { FormProvider, useForm, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ClubInput, ClubProfile } from '@/api/generated';
import { Button } from '@/components/button';
import { FormField } from '@/components/form-field';
import { Screen } from '@/components/screen';
import { TextField } from '@/components/text-field';
import { CountryField, RegionField } from '@/features/common/location-fields';
import { useFieldRules } from '@/features/common/use-field-rules';
import { useFormSubmit } from '@/features/common/use-form-submit';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { PublicPageFields } from './public-page-fields';

interface ClubFormProps {
  title: string;
  eyebrow: string;
  submitLabel: string;
  defaultValues: Required<ClubInput>;
  onSave: (input: ClubInput) => Promise<ClubProfile>;
  onSaved: (club: ClubProfile) => unknown;
  /** Shown above the fields. */
  children?: ReactNode;
}

export function ClubForm({
  title,
  eyebrow,
  submitLabel,
  defaultValues,
  onSave,
  onSaved,
  children,
}: ClubFormProps): ReactNode {
  const { t } = useTranslation();
  const rules = useFieldRules();
  const form = useForm({ defaultValues });
  const { control } = form;
  const country = useWatch({ control, name: 'country' });
  const disableDiscardGuard = useDiscardGuard(useFormState({ control }).isDirty);

  const { submit, isSubmitting } = useFormSubmit(form, async (values) => {
    const club = await onSave(values);
    disableDiscardGuard();
    await onSaved(club);
  });

  function changeCountry(newCountry: string): void {
    if (newCountry !== country) form.setValue('region', '');
    form.setValue('country', newCountry, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <Screen
      eyebrow={eyebrow}
      title={title}
      backIcon="close"
      footer={<Button label={submitLabel} requiresConnection isLoading={isSubmitting} onPress={submit} />}
    >
      {children}
      <FormField
        control={control}
        name="name"
        rules={rules.name}
        render={(field) => (
          <TextField
            {...field}
            label={t('clubs.form.name')}
            autoCapitalize="words"
            autoComplete="organization"
            enterKeyHint="done"
          />
        )}
      />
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
        render={(field) => <RegionField {...field} country={country} />}
      />
      <FormProvider {...form}>
        <PublicPageFields />
      </FormProvider>
    </Screen>
  );
}
