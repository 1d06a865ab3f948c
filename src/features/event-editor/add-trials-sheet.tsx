import { getNewSlots } from '@domain/trial-slots';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ManagedEvent, type TrialBatch, useCreateTrialsMutation } from '@/api/generated';
import { Button } from '@/components/button';
import { CheckboxChipField } from '@/components/chip-fields';
import { Divider } from '@/components/layout';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { ConflictCallout } from '@/features/common/conflict-callout';
import { DISCIPLINES, LEVELS, SIZE_CATEGORIES } from '@/features/common/trial-names';
import { useFormSubmit } from '@/features/common/use-form-submit';
import { useRecordForm } from '@/features/common/use-record-form';
import { useFormat } from '@/hooks/use-format';
import { showToast } from '@/lib/toast';
import { TrialSettingFields } from './trial-form-fields';
import { NO_JUDGE, toTrialChanges, toTrialFormValues, type TrialFormValues } from './trial-form-values';
import { getEventDayOptions, useTrialFields } from './use-trial-fields';

type TrialSelection = Pick<TrialBatch, 'dates' | 'disciplines' | 'levels' | 'sizeCategories'>;

/** Adds one trial for each combination of the selected days, disciplines, levels and sizes. */
export function AddTrialsSheet({ event, onClose }: { event: ManagedEvent; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const fields = useTrialFields(event);
  const [createTrials] = useCreateTrialsMutation();
  const initialValues = { ...toTrialFormValues([], format), ring: '1', judge: NO_JUDGE };
  const { form, isDirty, baseRecord, conflictingNames, handleStaleError } = useRecordForm(event, () => initialValues);

  const dayOptions = getEventDayOptions(baseRecord, format);
  const [selection, setSelection] = useState<TrialSelection>({
    dates: dayOptions.map((option) => option.value),
    disciplines: [...DISCIPLINES],
    levels: [...LEVELS],
    sizeCategories: [...SIZE_CATEGORIES],
  });
  const activeTrials = baseRecord.trials.filter((trial) => trial.cancellationReason === null);
  const newCount = getNewSlots(selection, activeTrials).length;
  const existingCount = getNewSlots(selection, []).length - newCount;

  async function addTrials(values: TrialFormValues): Promise<void> {
    const trialBatch = { ...toTrialChanges(initialValues, values), ...selection, version: baseRecord.version };
    await createTrials({ id: event.id, trialBatch }).unwrap();
    onClose();
    showToast({ message: t('eventEditor.trials.added', { count: newCount }) });
  }

  const { submit, isSubmitting } = useFormSubmit(form, addTrials, handleStaleError);

  return (
    <Sheet
      title={t('eventEditor.trials.add')}
      subtitle={t('eventEditor.trials.addMessage')}
      hasChanges={isDirty}
      onClose={onClose}
      footer={
        <>
          <ConflictCallout
            names={conflictingNames}
            describeField={(name) => ({ label: fields[name].label, text: initialValues[name] })}
          />
          {existingCount > 0 && (
            <Text variant="caption" align="center">
              {t('eventEditor.trials.existing', { count: existingCount })}
            </Text>
          )}
          <Button
            label={
              newCount > 0
                ? t('eventEditor.trials.addCount', { count: newCount })
                : t('eventEditor.trials.nothingToAdd')
            }
            requiresConnection
            isDisabled={newCount === 0}
            isLoading={isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      <CheckboxChipField
        label={t('eventEditor.fields.days')}
        options={dayOptions}
        value={selection.dates}
        onChange={(dates) => setSelection({ ...selection, dates })}
      />
      <CheckboxChipField
        label={t('eventEditor.fields.disciplines')}
        options={DISCIPLINES.map((value) => ({ value, label: t(`sport.discipline.${value}`) }))}
        value={selection.disciplines}
        onChange={(disciplines) => setSelection({ ...selection, disciplines })}
      />
      <CheckboxChipField
        label={t('eventEditor.fields.levels')}
        options={LEVELS.map((level) => ({ value: level, label: t('sport.levelNumber', { level }) }))}
        value={selection.levels}
        onChange={(levels) => setSelection({ ...selection, levels })}
      />
      <CheckboxChipField
        label={t('eventEditor.fields.sizes')}
        options={SIZE_CATEGORIES.map((value) => ({ value, label: value }))}
        value={selection.sizeCategories}
        onChange={(sizeCategories) => setSelection({ ...selection, sizeCategories })}
      />
      <Divider />
      <TrialSettingFields control={form.control} fields={fields} />
    </Sheet>
  );
}
