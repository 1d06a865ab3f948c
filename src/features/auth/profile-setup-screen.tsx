import { getLocales } from 'expo-localization';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useUpdateProfileMutation } from '@/api/generated';
import { Button } from '@/components/button';
import { RadioChipField } from '@/components/chip-fields';
import { Column } from '@/components/layout';
import { SittingMascot } from '@/components/mascot';
import { Text } from '@/components/text';
import { useFormSubmit } from '@/features/common/use-form-submit';
import { usePreferences } from '@/hooks/use-preferences';
import { useProfile } from '@/hooks/use-profile';
import { LANGUAGE_OPTIONS } from '@/i18n/languages';
import { useAppDispatch } from '@/store/hooks';
import { signOut } from '@/store/session-thunks';
import { AuthFrame } from './auth-frame';
import { ProfileFields } from './profile-fields';
import { useReturnNavigation } from './return-path';

export function ProfileSetupScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const profile = useProfile();
  const { language, changePreferences } = usePreferences();
  const [updateProfile] = useUpdateProfileMutation();
  const form = useForm({
    defaultValues: { name: '', country: getLocales()[0].regionCode?.match(/^[A-Z]{2}$/)?.[0] ?? '' },
  });
  const { submit, isSubmitting } = useFormSubmit(form, (values) =>
    updateProfile({ profileChanges: { ...values, language } }).unwrap(),
  );
  useReturnNavigation(!!profile?.name);

  if (!profile) return <Redirect href="/sign-in" />;
  return (
    <AuthFrame
      title={t('auth.setup.title')}
      leading={
        <Button label={t('auth.setup.otherAccount')} variant="quiet" size="small" onPress={() => dispatch(signOut())} />
      }
    >
      <Column gap="sm" align="center">
        <SittingMascot icon="heart" />
        <Text variant="largeTitle" role="heading" align="center">
          {t('auth.setup.title')}
        </Text>
      </Column>
      <ProfileFields control={form.control} onSubmit={submit} />
      <RadioChipField
        label={t('common.language')}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={(value) => changePreferences({ language: value })}
      />
      <Button label={t('common.continue')} requiresConnection isLoading={isSubmitting} onPress={submit} />
    </AuthFrame>
  );
}
