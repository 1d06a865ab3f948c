import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ManagedEvent, type ManagedTrial, useUpdateTrialsMutation } from '@/api/generated';
import { Button } from '@/components/button';
import { CheckboxChipField } from '@/components/chip-fields';
import { Sheet } from '@/components/sheet';
import { ConflictCallout, type FieldDescription } from '@/features/common/conflict-callout';
import { formatTrialName } from '@/features/common/trial-names';
import { useFormSubmit } from '@/features/common/use-form-submit';
import { useRecordForm } from '@/features/common/use-record-form';
import { useFormat } from '@/hooks/use-format';
import { showToast } from '@/lib/toast';
import { RemoveTrialButton } from './remove-trial-button';
import { CourseFigureFields, TrialChoiceField, TrialSettingFields } from './trial-form-fields';
import {
  getMixedFieldNames,
  OPTIONAL_NUMBER_NAMES,
  toTrialChanges,
  toTrialFormValues,
  type TrialFieldName,
  type TrialFormValues,
} from './trial-form-values';
import { useTrialFields } from './use-trial-fields';

/** The fields that the first entry locks. */
const CLASS_FIELD_NAMES = ['discipline', 'level', 'sizeCategory'] as const;

interface EditTrialsSheetProps {
  event: ManagedEvent;
  trialIds: string[];
  onClose: () => void;
}

/** Edits one trial or many. Only the fields that the user changes are sent. */
export function EditTrialsSheet({ event, trialIds, onClose }: EditTrialsSheetProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const fields = useTrialFields(event);
  const [updateTrials] = useUpdateTrialsMutation();
  const selectTrials = ({ trials }: ManagedEvent): ManagedTrial[] =>
    trials.filter((trial) => trialIds.includes(trial.id));
  const { form, isDirty, baseRecord, conflictingNames, handleStaleError } = useRecordForm(event, (version) =>
    toTrialFormValues(selectTrials(version), format),
  );

  const trials = selectTrials(baseRecord);
  const baseValues = toTrialFormValues(trials, format);
  const mixedNames = getMixedFieldNames(trials, format);
  // When the trials differ in a field, its empty input means "unchanged", so clearing is a separate choice.
  const clearableNames = OPTIONAL_NUMBER_NAMES.filter((name) => mixedNames.includes(name));
  const [clearedNames, setClearedNames] = useState<typeof clearableNames>([]);
  const hasChanges = isDirty || clearedNames.length > 0;
  const singleTrial = trialIds.length === 1 ? trials[0] : undefined;
  const fieldProps = { control: form.control, fields, mixedNames };

  async function saveTrials(values: TrialFormValues): Promise<void> {
    const clearedValues = Object.fromEntries(clearedNames.map((name) => [name, null]));
    const trialsUpdate = {
      ...clearedValues,
      ...toTrialChanges(baseValues, values),
      trialIds,
      version: baseRecord.version,
    };
    await updateTrials({ id: event.id, trialsUpdate }).unwrap();
    onClose();
    showToast({ message: t('common.saved') });
  }

  function describeField(name: TrialFieldName): FieldDescription {
    const { label, options } = fields[name];
    const text = options?.find((option) => option.value === baseValues[name])?.label ?? baseValues[name];
    return { label, text: mixedNames.includes(name) ? t('eventEditor.trials.mixed') : text };
  }

  const { submit, isSubmitting } = useFormSubmit(form, saveTrials, handleStaleError);

  return (
    <Sheet
      title={
        singleTrial ? formatTrialName(t, singleTrial) : t('eventEditor.trials.editCount', { count: trialIds.length })
      }
      subtitle={
        singleTrial ? format.dateHeading(singleTrial.date, 'weekdayDayMonth') : t('eventEditor.trials.editMessage')
      }
      hasChanges={hasChanges}
      onClose={onClose}
      footer={
        <>
          <ConflictCallout names={conflictingNames} describeField={describeField} />
          <Button
            label={t('common.save')}
            requiresConnection
            isDisabled={!hasChanges}
            isLoading={isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      <TrialSettingFields {...fieldProps} />
      <CourseFigureFields {...fieldProps} />
      {clearableNames.length > 0 && (
        <CheckboxChipField
          label={t('eventEditor.trials.clearFields')}
          options={clearableNames.map((name) => ({ value: name, label: fields[name].label }))}
          value={clearedNames}
          onChange={setClearedNames}
        />
      )}
      {event.startDate !== event.endDate && <TrialChoiceField {...fieldProps} name="date" />}
      {singleTrial?.entryCount === 0 &&
        CLASS_FIELD_NAMES.map((name) => <TrialChoiceField key={name} {...fieldProps} name={name} />)}
      {singleTrial && <RemoveTrialButton event={event} trial={singleTrial} onRemoved={onClose} />}
    </Sheet>
  );
}
