import { RUN_LIMITS } from '@domain/run-limits';
import type { ReactNode } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { JudgingTrial } from '@/api/generated';
import { Button } from '@/components/button';
import { CheckboxChipField } from '@/components/chip-fields';
import { FormField } from '@/components/form-field';
import { Sheet } from '@/components/sheet';
import { TextField } from '@/components/text-field';
import { formatTrialName } from '@/features/common/trial-names';
import { useFieldRules } from '@/features/common/use-field-rules';
import { useFormat } from '@/hooks/use-format';
import { createFiguresConfirmation } from '../offline/queued-upload';
import { useJudgingSession } from '../run-sync-provider';
import { useStorageAction } from '../use-storage-action';
import { CourseTimeField } from './course-time-field';
import {
  calculateFigures,
  type CourseFormValues,
  getBestSeconds,
  hasSameFigures,
  listSiblingTrials,
} from './course-times';

interface CourseFiguresSheetProps {
  trial: JudgingTrial;
  trials: JudgingTrial[];
  onClose: () => void;
}

export function CourseFiguresSheet({ trial, trials, onClose }: CourseFiguresSheetProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const rules = useFieldRules();
  const session = useJudgingSession();
  const siblingTrials = listSiblingTrials(trial, trials);
  const bestSeconds = getBestSeconds(trial);

  const toText = (figure: number | null): string => (figure === null ? '' : format.number(figure));
  const form = useForm<CourseFormValues>({
    defaultValues: {
      length: toText(trial.courseLengthM),
      sctMethod: 'seconds',
      sct: toText(trial.sctSeconds),
      mctMethod: 'seconds',
      mct: toText(trial.mctSeconds),
      sharedTrialIds: siblingTrials.filter((sibling) => hasSameFigures(sibling, trial)).map(({ id }) => id),
    },
  });
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const [length, sctMethod, sct, mctMethod, mct] = useWatch({
    control,
    name: ['length', 'sctMethod', 'sct', 'mctMethod', 'mct'],
  });
  const figures = calculateFigures({ length, sctMethod, sct, mctMethod, mct }, bestSeconds);
  // A best time belongs to one size.
  const canShare = siblingTrials.length > 0 && sctMethod !== 'factor';

  const save = useStorageAction(() =>
    form.handleSubmit(async ({ sharedTrialIds }) => {
      const sharingTrials = canShare ? siblingTrials.filter(({ id }) => sharedTrialIds.includes(id)) : [];
      await session.confirm([trial, ...sharingTrials].map((target) => createFiguresConfirmation(target, figures)));
      onClose();
    })(),
  );

  return (
    <Sheet
      title={t('judging.course.title')}
      subtitle={formatTrialName(t, trial)}
      hasChanges={isDirty}
      onClose={onClose}
      footer={<Button label={t('common.save')} isLoading={save.isRunning} onPress={save.run} />}
    >
      {canShare && (
        <FormField
          control={control}
          name="sharedTrialIds"
          render={({ value, onChange }) => (
            <CheckboxChipField
              label={t('judging.course.share')}
              options={siblingTrials.map(({ id, sizeCategory }) => ({
                value: id,
                label: t(`sport.sizeCategory.${sizeCategory}`),
              }))}
              value={value}
              onChange={onChange}
            />
          )}
        />
      )}
      <FormField
        control={control}
        name="length"
        rules={rules.number({ min: 1, max: RUN_LIMITS.courseLengthM, unit: 'm', isOptional: true })}
        render={(field) => <TextField {...field} label={t('judging.course.length')} inputMode="decimal" />}
      />
      <CourseTimeField form={form} name="sct" seconds={figures.sctSeconds} bestSeconds={bestSeconds} />
      <CourseTimeField form={form} name="mct" seconds={figures.mctSeconds} bestSeconds={bestSeconds} />
    </Sheet>
  );
}
