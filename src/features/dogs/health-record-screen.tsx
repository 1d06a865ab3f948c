import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  type DogHealthRecord,
  type OwnDog,
  useCreateHealthRecordMutation,
  useDeleteHealthRecordMutation,
  useGetDogQuery,
  useListHealthRecordsQuery,
  useUpdateHealthRecordMutation,
} from '@/api/generated';
import { Button } from '@/components/button';
import { RadioChipField } from '@/components/chip-fields';
import { DateField } from '@/components/date-field';
import { FieldPair } from '@/components/field-pair';
import { FormField } from '@/components/form-field';
import { Screen } from '@/components/screen';
import { TextField } from '@/components/text-field';
import { ConflictCallout, type FieldDescription } from '@/features/common/conflict-callout';
import { AccessRefusal, QueryScreen } from '@/features/common/query-view';
import { useAction } from '@/features/common/use-action';
import { useFieldRules } from '@/features/common/use-field-rules';
import { useFormSubmit } from '@/features/common/use-form-submit';
import { useRecordForm } from '@/features/common/use-record-form';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { createFormatter } from '@/i18n/formatter';
import { requestConfirmation } from '@/lib/confirmation';
import { toCalendarDate } from '@/lib/dates';
import { navigateBack } from '@/lib/navigate-back';
import { showToast } from '@/lib/toast';
import { HEALTH_RECORD_ICONS, HEALTH_RECORD_TYPES } from './health-record-types';
import { usePastDateRule } from './use-past-date-rule';

interface RecordValues extends Pick<DogHealthRecord, 'type' | 'date' | 'notes'> {
  validUntil: string;
}

function toRecordValues(record: DogHealthRecord | undefined): RecordValues {
  return {
    type: record?.type ?? 'vaccination',
    date: record?.date ?? toCalendarDate(new Date()),
    validUntil: record?.validUntil ?? '',
    notes: record?.notes ?? '',
  };
}

function describeFields(t: TFunction, record: DogHealthRecord): Record<keyof RecordValues, FieldDescription> {
  const format = createFormatter(t);
  return {
    type: { label: t('dogs.health.type'), text: t(`dogs.health.types.${record.type}`) },
    date: { label: t('dogs.health.date'), text: format.date(record.date) },
    validUntil: { label: t('dogs.health.validUntil'), text: record.validUntil ? format.date(record.validUntil) : '' },
    notes: { label: t('dogs.health.notes'), text: record.notes },
  };
}

function HealthRecordForm({ dog, record }: { dog: OwnDog; record?: DogHealthRecord }): ReactNode {
  const { t } = useTranslation();
  const rules = useFieldRules();
  const pastDateRule = usePastDateRule();
  const [createRecord] = useCreateHealthRecordMutation();
  const [updateRecord] = useUpdateHealthRecordMutation();
  const [deleteRecord] = useDeleteHealthRecordMutation();
  const today = toCalendarDate(new Date());
  const { form, isDirty, baseRecord, conflictingNames, handleStaleError } = useRecordForm(record, toRecordValues);
  const { control } = form;
  const [type, date] = useWatch({ control, name: ['type', 'date'] });
  const disableDiscardGuard = useDiscardGuard(isDirty);

  function closeForm(message: string): void {
    showToast({ tone: 'success', message });
    disableDiscardGuard();
    navigateBack(`/dogs/${dog.id}`);
  }

  async function saveRecord(values: RecordValues): Promise<void> {
    const healthRecordFields = { ...values, validUntil: values.validUntil || null };
    const request = record
      ? updateRecord({ id: record.id, healthRecordUpdate: { ...healthRecordFields, base: baseRecord } })
      : createRecord({ id: dog.id, healthRecordFields });
    await request.unwrap();
    closeForm(t('dogs.health.saved'));
  }

  const { submit, isSubmitting } = useFormSubmit(form, saveRecord, handleStaleError);
  const deletion = useAction(async (recordId: string) => {
    const isConfirmed = await requestConfirmation({
      title: t('dogs.health.deleteTitle'),
      message: t(record?.type === 'vaccination' ? 'dogs.health.deleteVaccinationMessage' : 'dogs.health.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteRecord({ id: recordId }).unwrap();
    closeForm(t('dogs.health.deleted'));
  });

  const typeOptions = HEALTH_RECORD_TYPES.map((value) => ({
    value,
    label: t(`dogs.health.types.${value}`),
    icon: HEALTH_RECORD_ICONS[value].name,
  }));
  return (
    <Screen
      backIcon="close"
      onBack={() => navigateBack(`/dogs/${dog.id}`)}
      eyebrow={dog.name}
      title={t(record ? 'dogs.health.editTitle' : 'dogs.health.newTitle')}
      footer={
        <>
          {baseRecord && (
            <ConflictCallout names={conflictingNames} describeField={(name) => describeFields(t, baseRecord)[name]} />
          )}
          <Button label={t('common.save')} requiresConnection isLoading={isSubmitting} onPress={submit} />
        </>
      }
    >
      <FormField
        control={control}
        name="type"
        render={(field) => <RadioChipField {...field} label={t('dogs.health.type')} options={typeOptions} />}
      />
      <FieldPair>
        <FormField
          control={control}
          name="date"
          rules={pastDateRule}
          render={(field) => <DateField {...field} label={t('dogs.health.date')} maximumDate={today} />}
        />
        <FormField
          control={control}
          name="validUntil"
          rules={{
            validate: (validUntil, values) =>
              validUntil === '' || validUntil >= values.date || t('problems.VALID_UNTIL_BEFORE_DATE'),
          }}
          render={(field) => (
            <DateField
              {...field}
              label={t('dogs.health.validUntil')}
              hint={type === 'vaccination' ? t('dogs.health.validUntilHint') : undefined}
              minimumDate={date || undefined}
              isClearable
            />
          )}
        />
      </FieldPair>
      <FormField
        control={control}
        name="notes"
        rules={rules.optionalLongText}
        render={(field) => (
          <TextField {...field} label={t('dogs.health.notes')} hint={t('dogs.health.notesHint')} multiline />
        )}
      />
      {record && (
        <Button
          label={t('dogs.health.deleteRecord')}
          icon="trash-outline"
          variant="danger"
          requiresConnection
          isLoading={deletion.isRunning}
          onPress={() => deletion.run(record.id)}
        />
      )}
    </Screen>
  );
}

function RecordEditor({ dog, recordId }: { dog: OwnDog; recordId: string }): ReactNode {
  const query = useListHealthRecordsQuery({ id: dog.id });
  return (
    <QueryScreen query={query} skeleton="rows" backIcon="close">
      {({ items }) => {
        const record = items.find((item) => item.id === recordId);
        return record ? (
          <HealthRecordForm dog={dog} record={record} />
        ) : (
          <Screen backIcon="close">
            <AccessRefusal reason="notFound" />
          </Screen>
        );
      }}
    </QueryScreen>
  );
}

/** Adds a record, or edits the one with `recordId`. */
export function HealthRecordScreen({ dogId, recordId }: { dogId: string; recordId?: string }): ReactNode {
  const query = useGetDogQuery({ id: dogId });
  return (
    <QueryScreen query={query} skeleton="rows" backIcon="close">
      {(dog) => (recordId ? <RecordEditor dog={dog} recordId={recordId} /> : <HealthRecordForm dog={dog} />)}
    </QueryScreen>
  );
}
