import { FEDERATION_LIMITS } from '@domain/federation-limits';
import type { ReactNode } from 'react';
import { type Control, useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/button';
import { FormField } from '@/components/form-field';
import { Column, Row } from '@/components/layout';
import { Section } from '@/components/section';
import { SelectField } from '@/components/select-field';
import { TextField } from '@/components/text-field';
import { SPACING } from '@/constants/theme';
import { useFieldRules } from '@/features/common/use-field-rules';
import { useFormat } from '@/hooks/use-format';
import { useRetainedInput } from '@/hooks/use-retained-input';
import type { RankingValues } from './ranking-values';

const QUALIFICATIONS = ['excellent', 'very_good', 'good', 'not_classified'] as const;
const BONUS_FIELDS = ['cleanRunBonus', 'excellentRunBonus'] as const;
const POINTS_RANGE = { min: 0, max: FEDERATION_LIMITS.rankingPoints, isInteger: true };

/** A cell is too narrow for an error message, so it admits only valid text. An empty one means 0. */
export function RankPointsFields({ control }: { control: Control<RankingValues> }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { fields, append, remove, replace } = useFieldArray({ control, name: 'ranks' });
  const ranks = useWatch({ control, name: 'ranks' });
  const { defaultValues } = useFormState({ control });
  const isDirty = ranks.length !== defaultValues?.ranks?.length;
  useRetainedInput({ name: 'ranks', value: ranks, isDirty, restoreValue: replace });
  return (
    <Section title={t('federations.ranking.pointsByRank')}>
      <View style={styles.grid}>
        {fields.map(({ id }, index) => (
          <View key={id} style={styles.cell}>
            <FormField
              control={control}
              name={`ranks.${index}.points`}
              render={(field) => (
                <TextField
                  {...field}
                  label={format.ordinal(index + 1)}
                  onChange={(text) => field.onChange(/\d+/.exec(text)?.[0] ?? '')}
                  maxLength={String(FEDERATION_LIMITS.rankingPoints).length}
                  placeholder="0"
                  inputMode="numeric"
                  selectTextOnFocus
                />
              )}
            />
          </View>
        ))}
      </View>
      <Row wrap>
        <Button
          label={t('federations.ranking.addRank', { rank: format.ordinal(fields.length + 1) })}
          icon="add"
          variant="tonal"
          size="small"
          isDisabled={fields.length >= FEDERATION_LIMITS.rankCount}
          onPress={() => append({ points: '1' }, { shouldFocus: false })}
        />
        <Button
          label={t('federations.ranking.removeRank', { rank: format.ordinal(fields.length) })}
          icon="remove"
          variant="quiet"
          size="small"
          isDisabled={fields.length <= 1}
          onPress={() => remove(fields.length - 1)}
        />
      </Row>
    </Section>
  );
}

export function CountingFields({ control }: { control: Control<RankingValues> }): ReactNode {
  const { t } = useTranslation();
  const rules = useFieldRules();
  const qualificationOptions = QUALIFICATIONS.map((value) => ({
    value,
    label: t(`federations.ranking.qualifications.${value}`),
  }));
  return (
    <Section title={t('federations.ranking.whatCounts')}>
      <FormField
        control={control}
        name="minimumQualification"
        render={(field) => (
          <SelectField
            {...field}
            label={t('federations.ranking.minimumQualification')}
            options={qualificationOptions}
          />
        )}
      />
      <Row gap="md" align="flex-start">
        {BONUS_FIELDS.map((name) => (
          <Column key={name} fill>
            <FormField
              control={control}
              name={name}
              rules={rules.number(POINTS_RANGE)}
              render={(field) => (
                <TextField
                  {...field}
                  label={t(`federations.ranking.bonuses.${name}`)}
                  suffix={t('federations.pointsUnit')}
                  inputMode="numeric"
                  selectTextOnFocus
                />
              )}
            />
          </Column>
        ))}
      </Row>
      <FormField
        control={control}
        name="bestResultCount"
        rules={rules.number({ min: 1, max: FEDERATION_LIMITS.bestResultCount, isInteger: true, isOptional: true })}
        render={(field) => (
          <TextField
            {...field}
            label={t('federations.ranking.bestResultCount')}
            placeholder={t('federations.ranking.allResults')}
            hint={t('federations.ranking.bestResultCountHint')}
            inputMode="numeric"
          />
        )}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { width: '20%', padding: SPACING.xs },
});
