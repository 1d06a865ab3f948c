import { FEDERATION_LIMITS } from '@domain/federation-limits';
import type { ReactNode } from 'react';
import { FormProvider, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type FederationSetup, useUpdateFederationMutation } from '@/api/generated';
import { Button } from '@/components/button';
import { FormField } from '@/components/form-field';
import { Screen } from '@/components/screen';
import { TextField } from '@/components/text-field';
import { PublicPageFields } from '@/features/clubs/public-page-fields';
import { CountryField } from '@/features/common/location-fields';
import { useFieldRules } from '@/features/common/use-field-rules';
import { useFormSubmit } from '@/features/common/use-form-submit';
import { TimeZoneField } from '@/features/event-editor/time-zone-field';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { navigateBack } from '@/lib/navigate-back';
import { showToast } from '@/lib/toast';
import { SetupScreen } from './setup-screen';

function ProfileForm({
  federation: { id, name, shortName, country, timeZone, contact, description },
}: {
  federation: FederationSetup;
}): ReactNode {
  const { t } = useTranslation();
  const rules = useFieldRules();
  const [updateFederation] = useUpdateFederationMutation();
  const form = useForm({ defaultValues: { name, shortName, country, timeZone, contact, description } });
  const { control } = form;
  const disableDiscardGuard = useDiscardGuard(useFormState({ control }).isDirty);

  const { submit, isSubmitting } = useFormSubmit(form, async (federationChanges) => {
    await updateFederation({ id, federationChanges }).unwrap();
    disableDiscardGuard();
    showToast({ message: t('common.saved') });
    navigateBack('/federation');
  });

  return (
    <Screen
      eyebrow={name}
      title={t('clubs.profile')}
      backIcon="close"
      footer={<Button label={t('common.save')} requiresConnection isLoading={isSubmitting} onPress={submit} />}
    >
      <FormField
        control={control}
        name="name"
        rules={rules.name}
        render={(field) => (
          <TextField
            {...field}
            label={t('federations.profile.name')}
            autoCapitalize="words"
            enterKeyHint="next"
            onSubmitEditing={() => form.setFocus('shortName')}
          />
        )}
      />
      <FormField
        control={control}
        name="shortName"
        rules={rules.name}
        render={(field) => (
          <TextField
            {...field}
            label={t('federations.profile.shortName')}
            hint={t('federations.profile.shortNameHint', { limit: FEDERATION_LIMITS.shortNameLength })}
            maxLength={FEDERATION_LIMITS.shortNameLength}
            autoCapitalize="characters"
            autoCorrect={false}
            enterKeyHint="done"
          />
        )}
      />
      <FormField
        control={control}
        name="country"
        rules={rules.required}
        render={(field) => <CountryField {...field} />}
      />
      <FormField
        control={control}
        name="timeZone"
        render={(field) => <TimeZoneField {...field} hint={t('federations.profile.timeZoneHint')} />}
      />
      <FormProvider {...form}>
        <PublicPageFields />
      </FormProvider>
    </Screen>
  );
}

export function FederationProfileScreen({ federationId }: { federationId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <SetupScreen federationId={federationId} title={t('clubs.profile')}>
      {(federation) => <ProfileForm federation={federation} />}
    </SetupScreen>
  );
}
