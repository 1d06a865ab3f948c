import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '@/components/form-field';
import { TextField } from '@/components/text-field';
import { useFieldRules } from '@/features/common/use-field-rules';

/** The contact and description of a club's or a federation's public page. Needs a `FormProvider`. */
export function PublicPageFields(): ReactNode {
  const { t } = useTranslation();
  const rules = useFieldRules();
  const form = useFormContext<{ contact: string; description: string }>();
  return (
    <>
      <FormField
        control={form.control}
        name="contact"
        rules={rules.optionalName}
        render={(field) => (
          <TextField
            {...field}
            label={t('clubs.form.contact')}
            hint={t('clubs.form.contactHint')}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="next"
            onSubmitEditing={() => form.setFocus('description')}
          />
        )}
      />
      <FormField
        control={form.control}
        name="description"
        rules={rules.optionalLongText}
        render={(field) => (
          <TextField {...field} label={t('clubs.form.description')} hint={t('clubs.form.descriptionHint')} multiline />
        )}
      />
    </>
  );
}
