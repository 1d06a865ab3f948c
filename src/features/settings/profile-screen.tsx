import type { ReactNode } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useUpdateProfileMutation } from '@/api/generated';
import { Avatar } from '@/components/avatar';
import { Button } from '@/components/button';
import { Column } from '@/components/layout';
import { ListRow, RowGroup } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { ProfileFields } from '@/features/auth/profile-fields';
import { pickChangedValues } from '@/features/common/pick-changed-values';
import { useFormSubmit } from '@/features/common/use-form-submit';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useProfile } from '@/hooks/use-profile';
import { navigateBack } from '@/lib/navigate-back';
import { showToast } from '@/lib/toast';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  const [updateProfile] = useUpdateProfileMutation();
  const form = useForm({ defaultValues: { name: profile?.name ?? '', country: profile?.country ?? '' } });
  const name = useWatch({ control: form.control, name: 'name' });
  const { isDirty, dirtyFields } = useFormState({ control: form.control });
  const disableDiscardGuard = useDiscardGuard(isDirty);
  const { submit, isSubmitting } = useFormSubmit(form, async (values) => {
    await updateProfile({ profileChanges: pickChangedValues(values, dirtyFields) }).unwrap();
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
      <ProfileFields control={form.control} onSubmit={submit} />
      <RowGroup>
        <ListRow icon="mail-outline" title={profile?.email ?? ''} subtitle={t('settings.profile.emailHint')} />
      </RowGroup>
    </Screen>
  );
}
