import { RUN_LIMITS } from '@domain/run-limits';
import { normalizeLine } from '@domain/user-text';
import type { ReactNode } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/card';
import { FormField } from '@/components/form-field';
import { Column, Row } from '@/components/layout';
import { SegmentedControl } from '@/components/segmented-control';
import { Text } from '@/components/text';
import { TextField } from '@/components/text-field';
import { useFieldRules } from '@/features/common/use-field-rules';
import { formatSeconds } from '../run-text';
import { calculateFigures, type CourseFormValues, TIME_METHODS, type TimeMethod } from './course-times';

const METHOD_UNITS = { seconds: 's', speed: 'm/s', factor: undefined } as const;

interface CourseTimeFieldProps {
  form: UseFormReturn<CourseFormValues>;
  name: 'sct' | 'mct';
  /** The time that the current input gives. */
  seconds: number | null;
  bestSeconds: number | null;
}

/** The SCT or the MCT: typed, or calculated from a speed or a factor. */
export function CourseTimeField({ form, name, seconds, bestSeconds }: CourseTimeFieldProps): ReactNode {
  const { t } = useTranslation();
  const method = useWatch({ control: form.control, name: `${name}Method` });
  const numberRule = useFieldRules().number({
    min: 0.01,
    max: RUN_LIMITS.timeSeconds,
    unit: METHOD_UNITS[method],
    isOptional: true,
  });

  function validateInput(text: string, values: CourseFormValues): string | true {
    const numberValidation = numberRule.validate(text);
    if (numberValidation !== true || normalizeLine(text) === '') return numberValidation;
    const figures = calculateFigures(values, bestSeconds);
    const time = figures[`${name}Seconds`];
    if (time === null)
      return method === 'speed' ? t('judging.course.lengthRequired') : t(`judging.course.${name}.baseRequired`);
    if (time > RUN_LIMITS.timeSeconds) return t('judging.course.timeTooLong');
    return time >= (figures.sctSeconds ?? 0) || t('judging.course.mctBelowSct');
  }

  function selectMethod(nextMethod: TimeMethod): void {
    if (nextMethod === method) return;
    form.setValue(`${name}Method`, nextMethod, { shouldDirty: true });
    form.setValue(name, '', { shouldDirty: true });
    form.clearErrors(name);
  }

  const hasBestTimeHint = name === 'sct' && method === 'factor' && bestSeconds !== null;
  return (
    <Card>
      <Row>
        <Column fill>
          <Text variant="bodyStrong">{t(`judging.course.${name}.title`)}</Text>
        </Column>
        <Text variant="headline" color="primary">
          {seconds === null ? '–' : formatSeconds(t, seconds)}
        </Text>
      </Row>
      <SegmentedControl
        options={TIME_METHODS.map((value) => ({ value, label: t(`judging.course.method.${value}`) }))}
        value={method}
        onChange={selectMethod}
      />
      <FormField
        control={form.control}
        name={name}
        rules={{ validate: validateInput }}
        render={(field) => (
          <TextField
            {...field}
            label={t(`judging.course.${name}.${method}`)}
            hint={hasBestTimeHint ? t('judging.course.bestTime', { time: formatSeconds(t, bestSeconds) }) : undefined}
            inputMode="decimal"
          />
        )}
      />
    </Card>
  );
}
