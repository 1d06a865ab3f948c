import { HEIGHT_RANGE_CM, SIZE_THRESHOLDS_CM, suggestSizeCategory } from '@domain/dogs';
import type { ReactNode } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { SizeCategory } from '@/api/generated';
import { FieldPair } from '@/components/field-pair';
import { FormField } from '@/components/form-field';
import { SelectField } from '@/components/select-field';
import { TextField } from '@/components/text-field';
import { SIZE_CATEGORIES } from '@/features/common/trial-names';
import { useFieldRules } from '@/features/common/use-field-rules';
import { parseDecimal } from '@/lib/parse-decimal';
import type { DogFormValues } from './dog-form-values';

function findSuggestion(heightText: string): SizeCategory | null {
  const heightCm = parseDecimal(heightText);
  return heightCm !== null && heightCm >= HEIGHT_RANGE_CM.min ? suggestSizeCategory(heightCm) : null;
}

/** The height and the size category, which follows the height until the owner chooses another. */
export function SizeFields({ form, isLocked }: { form: UseFormReturn<DogFormValues>; isLocked: boolean }): ReactNode {
  const { t } = useTranslation();
  const rules = useFieldRules();
  const { control } = form;
  const [heightText, sizeCategory] = useWatch({ control, name: ['heightCm', 'sizeCategory'] });
  const suggestion = findSuggestion(heightText);
  const options = SIZE_CATEGORIES.map((value) => ({
    value,
    label: t(`sport.sizeCategory.${value}`),
    description: t(`dogs.form.sizeRanges.${value}`, { replace: SIZE_THRESHOLDS_CM }),
  }));
  const suggestionHint = suggestion
    ? t('dogs.form.suggestedSize', { size: t(`sport.sizeCategory.${suggestion}`) })
    : undefined;

  function followSuggestion(newHeightText: string): void {
    if (isLocked || (sizeCategory !== null && sizeCategory !== suggestion)) return;
    const newSuggestion = findSuggestion(newHeightText);
    form.setValue('sizeCategory', newSuggestion, { shouldDirty: true, shouldValidate: newSuggestion !== null });
  }
  return (
    <FieldPair>
      <FormField
        control={control}
        name="heightCm"
        rules={rules.number({ ...HEIGHT_RANGE_CM, unit: 'cm' })}
        render={(field) => (
          <TextField
            {...field}
            label={t('dogs.fields.height')}
            hint={t('dogs.form.heightHint')}
            suffix="cm"
            inputMode="decimal"
            enterKeyHint="done"
            onChange={(text) => {
              followSuggestion(text);
              field.onChange(text);
            }}
          />
        )}
      />
      <FormField
        control={control}
        name="sizeCategory"
        rules={rules.required}
        render={(field) => (
          <SelectField
            isDisabled={isLocked}
            {...field}
            label={t('sport.size')}
            options={options}
            hint={isLocked ? t('problems.SIZE_CATEGORY_LOCKED') : suggestionHint}
          />
        )}
      />
    </FieldPair>
  );
}
