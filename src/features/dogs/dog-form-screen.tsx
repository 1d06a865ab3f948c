import { MICROCHIP_PATTERN } from '@domain/dogs';
import { removeDigitSeparators } from '@domain/user-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type DogSex, type OwnDog, useGetDogQuery } from '@/api/generated';
import { Button } from '@/components/button';
import { RadioChipField } from '@/components/chip-fields';
import { DateField } from '@/components/date-field';
import { FieldPair } from '@/components/field-pair';
import { FormField } from '@/components/form-field';
import type { Option } from '@/components/option';
import { Screen } from '@/components/screen';
import { TextField } from '@/components/text-field';
import { ConflictCallout } from '@/features/common/conflict-callout';
import { NameField } from '@/features/common/name-field';
import { QueryScreen } from '@/features/common/query-view';
import { useFieldRules } from '@/features/common/use-field-rules';
import { useFormSubmit } from '@/features/common/use-form-submit';
import { useRecordForm } from '@/features/common/use-record-form';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useFormat } from '@/hooks/use-format';
import { toCalendarDate } from '@/lib/dates';
import { useDependencies } from '@/lib/dependencies';
import { navigateBack } from '@/lib/navigate-back';
import { showToast } from '@/lib/toast';
import { BreedField } from './breed-field';
import { DeleteDogButton } from './delete-dog-button';
import { describeDogFields, type DogFormValues, EMPTY_DOG_FORM, toDogFormValues, toNewDog } from './dog-form-values';
import { PhotoField } from './photo-field';
import { SizeFields } from './size-fields';
import { usePastDateRule } from './use-past-date-rule';
import { useSaveDog } from './use-save-dog';

/** Adds a dog, or edits `dog`. */
export function DogFormScreen({ dog }: { dog?: OwnDog }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { apiUrl } = useDependencies();
  const rules = useFieldRules();
  const pastDateRule = usePastDateRule();
  const toValues = (storedDog: OwnDog | undefined): DogFormValues =>
    storedDog ? toDogFormValues(storedDog, apiUrl, format) : EMPTY_DOG_FORM;
  const { form, isDirty, baseRecord, conflictingNames, handleStaleError } = useRecordForm(dog, toValues);
  const { control } = form;
  const saveDog = useSaveDog(baseRecord);
  const disableDiscardGuard = useDiscardGuard(isDirty);

  function closeForm(): void {
    navigateBack(dog ? `/dogs/${dog.id}` : '/dogs');
  }

  async function saveValues(values: DogFormValues): Promise<void> {
    const isPhotoChanged = values.photo !== toValues(baseRecord).photo;
    const { name } = await saveDog(toNewDog(values), isPhotoChanged ? values.photo : undefined);
    showToast({ tone: 'success', message: dog ? t('common.saved') : t('dogs.form.added', { name }) });
    disableDiscardGuard();
    closeForm();
  }

  const { submit, isSubmitting } = useFormSubmit(form, saveValues, handleStaleError);

  const sexOptions: Option<DogSex>[] = [
    { value: 'F', label: t('dogs.sex.F'), icon: 'female' },
    { value: 'M', label: t('dogs.sex.M'), icon: 'male' },
  ];
  return (
    <Screen
      backIcon="close"
      onBack={closeForm}
      eyebrow={dog?.name ?? t('dogs.list.title')}
      title={t(dog ? 'dogs.editDog' : 'dogs.form.newTitle')}
      footer={
        <>
          {baseRecord && (
            <ConflictCallout
              names={conflictingNames}
              describeField={(name) => describeDogFields(t, baseRecord)[name]}
            />
          )}
          <Button label={t('common.save')} requiresConnection isLoading={isSubmitting} onPress={submit} />
        </>
      }
    >
      <FormField
        control={control}
        name="photo"
        render={({ value, onChange, error }) => <PhotoField value={value} onChange={onChange} error={error} />}
      />
      <NameField
        control={control}
        name="name"
        label={t('dogs.fields.name')}

        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('breed')}
      />
      <FormField control={control} name="breed" rules={rules.name} render={(field) => <BreedField {...field} />} />
      <FormField
        control={control}
        name="sex"
        rules={rules.required}
        render={(field) => <RadioChipField {...field} label={t('dogs.fields.sex')} options={sexOptions} />}
      />
      <FieldPair>
        <FormField
          control={control}
          name="birthDate"
          rules={pastDateRule}
          render={(field) => (
            <DateField {...field} label={t('dogs.fields.birthDate')} maximumDate={toCalendarDate(new Date())} />
          )}
        />
        <FormField
          control={control}
          name="microchip"
          rules={{
            validate: (microchip) =>
              MICROCHIP_PATTERN.test(removeDigitSeparators(microchip)) || t('problems.MICROCHIP_INVALID'),
          }}
          render={(field) => (
            <TextField
              {...field}
              label={t('dogs.fields.microchip')}
              hint={t(dog?.isMicrochipLocked ? 'problems.MICROCHIP_LOCKED' : 'dogs.form.microchipHint')}
              icon={dog?.isMicrochipLocked ? 'lock-closed-outline' : 'barcode-outline'}
              isDisabled={dog?.isMicrochipLocked}
              inputMode="numeric"
              autoComplete="off"
              enterKeyHint="next"
              submitBehavior="submit"
              onSubmitEditing={() => form.setFocus('heightCm')}
            />
          )}
        />
      </FieldPair>
      <SizeFields form={form} isLocked={dog?.hasFutureEntries ?? false} />
      {dog && <DeleteDogButton dog={dog} onDeleted={disableDiscardGuard} />}
    </Screen>
  );
}

export function EditDogScreen({ dogId }: { dogId: string }): ReactNode {
  const query = useGetDogQuery({ id: dogId });
  return (
    <QueryScreen query={query} skeleton="rows" backIcon="close">
      {(dog) => <DogFormScreen dog={dog} />}
    </QueryScreen>
  );
}
