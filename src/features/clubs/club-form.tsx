import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ClubInput, ClubProfile } from '@/api/generated';
import { Button } from '@/components/button';
import { Screen } from '@/components/screen';
import { ConflictCallout, type FieldDescription } from '@/features/common/conflict-callout';
import { CountryRegionFields } from '@/features/common/location-fields';
import { NameField } from '@/features/common/name-field';
import { useFormSubmit } from '@/features/common/use-form-submit';
import { useRecordForm } from '@/features/common/use-record-form';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { createFormatter } from '@/i18n/formatter';
import { PublicPageFields } from './public-page-fields';

type ClubValues = Required<ClubInput>;

interface ClubFormProps {
  title: string;
  eyebrow: string;
  submitLabel: string;
  /** The stored club, or the initial values of a new one. */
  club: ClubValues;
  onSave: (values: ClubValues, base: ClubValues) => Promise<ClubProfile>;
  onSaved: (club: ClubProfile) => unknown;
  /** Shown above the fields. */
  children?: ReactNode;
}

function toClubValues({ name, country, region, contact, description }: ClubValues): ClubValues {
  return { name, country, region, contact, description };
}

function describeFields(t: TFunction, club: ClubValues): Record<keyof ClubValues, FieldDescription> {
  const format = createFormatter(t);
  return {
    name: { label: t('clubs.form.name'), text: club.name },
    country: { label: t('common.country'), text: format.country(club.country) },
    region: { label: t('common.region'), text: format.region(club.region) },
    contact: { label: t('clubs.form.contact'), text: club.contact },
    description: { label: t('clubs.form.description'), text: club.description },
  };
}

export function ClubForm({ title, eyebrow, submitLabel, club, onSave, onSaved, children }: ClubFormProps): ReactNode {
  const { t } = useTranslation();
  const { form, isDirty, baseRecord, conflictingNames, handleStaleError } = useRecordForm(club, toClubValues);
  const disableDiscardGuard = useDiscardGuard(isDirty);

  async function saveClub(values: ClubValues): Promise<void> {
    const savedClub = await onSave(values, toClubValues(baseRecord));
    disableDiscardGuard();
    await onSaved(savedClub);
  }

  const { submit, isSubmitting } = useFormSubmit(form, saveClub, handleStaleError);

  return (
    <Screen
      eyebrow={eyebrow}
      title={title}
      backIcon="close"
      footer={
        <>
          <ConflictCallout names={conflictingNames} describeField={(name) => describeFields(t, baseRecord)[name]} />
          <Button label={submitLabel} requiresConnection isLoading={isSubmitting} onPress={submit} />
        </>
      }
    >
      {children}
      <NameField control={form.control} name="name" label={t('clubs.form.name')} autoComplete="organization" />
      <FormProvider {...form}>
        <CountryRegionFields />
        <PublicPageFields />
      </FormProvider>
    </Screen>
  );
}
