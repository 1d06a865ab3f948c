import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '@/components/form-field';
import { CountryField } from '@/features/common/location-fields';
import { NameField } from '@/features/common/name-field';
import { useFieldRules } from '@/features/common/use-field-rules';

interface ProfileFieldsProps {
  control: Control<{ name: string; country: string }>;
  onSubmit: () => void;
}

export function ProfileFields({ control, onSubmit }: ProfileFieldsProps): ReactNode {
  const { t } = useTranslation();
  const rules = useFieldRules();
  return (
    <>
      <NameField
        control={control}
        name="name"
        label={t('auth.setup.name')}
        hint={t('auth.setup.nameHint')}
        autoComplete="name"
        onSubmitEditing={onSubmit}
      />
      <FormField
        control={control}
        name="country"
        rules={rules.required}
        render={(field) => <CountryField {...field} />}
      />
    </>
  );
}
