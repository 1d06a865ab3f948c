import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '@/components/form-field';
import { TextField } from '@/components/text-field';
import { CountryField } from '@/features/common/location-fields';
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
      <FormField
        control={control}
        name="name"
        rules={rules.name}
        render={(field) => (
          <TextField
            {...field}
            label={t('auth.setup.name')}
            hint={t('auth.setup.nameHint')}
            autoComplete="name"
            autoCapitalize="words"
            enterKeyHint="done"
            onSubmitEditing={onSubmit}
          />
        )}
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
