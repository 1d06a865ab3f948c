import type { ReactNode } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useUpdateProfileMutation } from '@/api/generated';
import { Avatar } from '@/components/avatar';
import { Button } from '@/components/button';
import { FormField } from '@/components/form-field';
import { Column } from '@/components/layout';
import { ListRow, RowGroup } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { TextField } from '@/components/text-field';
import { CountryField } from '@/features/common/location-fields';
import { useFieldRules } from '@/features/common/use-field-rules';
import { useFormSubmit } from '@/features/common/use-form-submit';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useProfile } from '@/hooks/use-profile';
import { navigateBack } from '@/lib/navigate-back';
import { showToast } from '@/lib/toast';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  const rules = useFieldRules();
  const [updateProfile] = useUpdateProfileMutation();
  const form = useForm({ defaultValues: { name: profile?.name ?? '', country: profile?.country ?? '' } });
  const name = useWatch({ control: form.control, name: 'name' });
  const disableDiscardGuard = useDiscardGuard(useFormState({ control: form.control }).isDirty);
  const { submit, isSubmitting } = useFormSubmit(form, async (profileChanges) => {
    await updateProfile({ profileChanges }).unwrap();
    showToast({ message: t('common.saved') });
    disableDiscardGuard();
    navigateBack('/settings');
  });

  return (
    <Screen
      eyebrow={t('settings.title')}
      title={t('settings.profile.title')}
      backIcon="close"
      onBack={() => navigateBack('/settings')}
      footer={<Button label={t('common.save')} requiresConnection isLoading={isSubmitting} onPress={submit} />}
    >
      <Column align="center">
        <Avatar name={name.trim()} size={88} />
      </Column>
      <FormField
        control={form.control}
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
            onSubmitEditing={submit}
          />
        )}
      />
      <FormField
        control={form.control}
        name="country"
        rules={rules.required}
        render={(field) => <CountryField {...field} />}
      />
      <RowGroup>
        <ListRow icon="mail-outline" title={profile?.email ?? ''} subtitle={t('settings.profile.emailHint')} />
      </RowGroup>
    </Screen>
  );
}
