import { LIMITS } from '@domain/limits';
import { RUN_LIMITS } from '@domain/run-limits';
import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { RadioChipField } from '@/components/chip-fields';
import { FormField } from '@/components/form-field';
import { Column, Row } from '@/components/layout';
import { SelectField } from '@/components/select-field';
import { Text } from '@/components/text';
import { TextField } from '@/components/text-field';
import { useFieldRules } from '@/features/common/use-field-rules';
import { GUEST_JUDGE, type TrialFieldName, type TrialFormValues } from './trial-form-values';
import type { TrialField } from './use-trial-fields';

interface TrialFieldsProps {
  control: Control<TrialFormValues>;
  fields: Record<TrialFieldName, TrialField>;
  /** The fields in which the edited trials differ. */
  mixedNames?: TrialFieldName[];
}

export function TrialChoiceField({ control, fields, name }: TrialFieldsProps & { name: TrialFieldName }): ReactNode {
  const { label, options = [] } = fields[name];
  return (
    <FormField
      control={control}
      name={name}
      render={(field) => <RadioChipField {...field} label={label} options={options} />}
    />
  );
}

/** Ring, judge, competition model and entry limit. */
export function TrialSettingFields({ control, fields, mixedNames = [] }: TrialFieldsProps): ReactNode {
  const { t } = useTranslation();
  const rules = useFieldRules();
  const judge = useWatch({ control, name: 'judge' });
  const mixedText = t('eventEditor.trials.mixed');

  return (
    <>
      <TrialChoiceField control={control} fields={fields} name="ring" />
      <FormField
        control={control}
        name="judge"
        render={(field) => (
          <SelectField
            {...field}
            label={fields.judge.label}
            options={fields.judge.options ?? []}
            placeholder={mixedText}
          />
        )}
      />
      {judge === GUEST_JUDGE && (
        <FormField
          control={control}
          name="judgeName"
          rules={mixedNames.includes('judgeName') ? rules.optionalName : rules.name}
          render={(field) => (
            <TextField
              {...field}
              label={fields.judgeName.label}
              placeholder={mixedNames.includes('judgeName') ? mixedText : undefined}
              autoCapitalize="words"
              enterKeyHint="done"
            />
          )}
        />
      )}
      <FormField
        control={control}
        name="modelId"
        render={(field) => (
          <SelectField
            {...field}
            label={fields.modelId.label}
            options={fields.modelId.options ?? []}
            placeholder={mixedNames.includes('modelId') ? mixedText : fields.modelId.options?.[0]?.label}
          />
        )}
      />
      <FormField
        control={control}
        name="entryLimit"
        rules={rules.number({ min: 1, max: LIMITS.entriesPerTrial, isInteger: true, isOptional: true })}
        render={(field) => (
          <TextField
            {...field}
            label={fields.entryLimit.label}
            placeholder={mixedNames.includes('entryLimit') ? mixedText : t('eventEditor.trials.noLimit')}
            hint={t('eventEditor.trials.limitHint')}
            inputMode="numeric"
          />
        )}
      />
    </>
  );
}

/** Fits the longest label at the default text size. */
const MIN_COURSE_FIELD_WIDTH = 96;

const COURSE_FIGURES = [
  { name: 'courseLengthM', unit: 'm', max: RUN_LIMITS.courseLengthM },
  { name: 'sctSeconds', unit: 's', max: RUN_LIMITS.timeSeconds },
  { name: 'mctSeconds', unit: 's', max: RUN_LIMITS.timeSeconds },
] as const;

export function CourseFigureFields({ control, fields, mixedNames = [] }: TrialFieldsProps): ReactNode {
  const { t } = useTranslation();
  const rules = useFieldRules();
  const { fontScale } = useWindowDimensions();

  return (
    <Column gap="xs">
      <Row wrap align="flex-start">
        {COURSE_FIGURES.map(({ name, unit, max }) => (
          <Column key={name} style={{ flexGrow: 1, flexBasis: MIN_COURSE_FIELD_WIDTH * fontScale }}>
            <FormField
              control={control}
              name={name}
              rules={rules.number({ min: 1, max, unit, isOptional: true })}
              render={(field) => (
                <TextField
                  {...field}
                  label={fields[name].label}
                  suffix={unit}
                  placeholder={mixedNames.includes(name) ? t('eventEditor.trials.mixed') : undefined}
                  inputMode="decimal"
                />
              )}
            />
          </Column>
        ))}
      </Row>
      <Text variant="caption">{t('eventEditor.trials.courseHint')}</Text>
    </Column>
  );
}
