import { FEDERATION_LIMITS } from '@domain/federation-limits';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type FederationSetup, useUpdateFederationMutation } from '@/api/generated';
import { Button } from '@/components/button';
import { FormField } from '@/components/form-field';
import { Screen } from '@/components/screen';
import { PublicPageFields } from '@/features/clubs/public-page-fields';
import { ConflictCallout, type FieldDescription } from '@/features/common/conflict-callout';
import { CountryField } from '@/features/common/location-fields';
import { NameField } from '@/features/common/name-field';
import { useFieldRules } from '@/features/common/use-field-rules';
import { useFormSubmit } from '@/features/common/use-form-submit';
import { useRecordForm } from '@/features/common/use-record-form';
import { formatTimeZone, TimeZoneField } from '@/features/event-editor/time-zone-field';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { createFormatter } from '@/i18n/formatter';
import { navigateBack } from '@/lib/navigate-back';
import { showToast } from '@/lib/toast';
import { SetupScreen } from './setup-screen';

type ProfileValues = Pick<FederationSetup, 'name' | 'shortName' | 'country' | 'timeZone' | 'contact' | 'description'>;

function toProfileValues({ name, shortName, country, timeZone, contact, description }: FederationSetup): ProfileValues {
  return { name, shortName, country, timeZone, contact, description };
}

function describeFields(t: TFunction, federation: FederationSetup): Record<keyof ProfileValues, FieldDescription> {
  return {
    name: { label: t('federations.profile.name'), text: federation.name },
    shortName: { label: t('federations.profile.shortName'), text: federation.shortName },
    country: { label: t('common.country'), text: createFormatter(t).country(federation.country) },
    timeZone: { label: t('eventEditor.fields.timeZone'), text: formatTimeZone(t, federation.timeZone) },
    contact: { label: t('clubs.form.contact'), text: federation.contact },
    description: { label: t('clubs.form.description'), text: federation.description },
  };
}

function ProfileForm({ federation }: { federation: FederationSetup }): ReactNode {
  const { t } = useTranslation();
  const rules = useFieldRules();
  const [updateFederation] = useUpdateFederationMutation();
  const { form, isDirty, baseRecord, conflictingNames, handleStaleError } = useRecordForm(federation, toProfileValues);
  const { control } = form;
  const disableDiscardGuard = useDiscardGuard(isDirty);

  async function saveProfile(values: ProfileValues): Promise<void> {
    const federationChanges = { ...values, base: toProfileValues(baseRecord) };
    await updateFederation({ id: federation.id, federationChanges }).unwrap();
    disableDiscardGuard();
    showToast({ message: t('common.saved') });
    navigateBack('/federation');
  }

  const { submit, isSubmitting } = useFormSubmit(form, saveProfile, handleStaleError);

  return (
    <Screen
      eyebrow={federation.name}
      title={t('clubs.profile')}
      backIcon="close"
      footer={
        <>
          <ConflictCallout names={conflictingNames} describeField={(name) => describeFields(t, baseRecord)[name]} />
          <Button label={t('common.save')} requiresConnection isLoading={isSubmitting} onPress={submit} />
        </>
      }
    >
      <NameField
        control={control}
        name="name"
        label={t('federations.profile.name')}

        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('shortName')}
      />
      <NameField
        control={control}
        name="shortName"
        label={t('federations.profile.shortName')}
        hint={t('federations.profile.shortNameHint', { limit: FEDERATION_LIMITS.shortNameLength })}
        maxLength={FEDERATION_LIMITS.shortNameLength}
        autoCapitalize="characters"
        autoCorrect={false}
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
