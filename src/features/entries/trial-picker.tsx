import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TrialOption } from '@/api/generated';
import { Badge } from '@/components/badge';
import { Column } from '@/components/layout';
import { RowGroup } from '@/components/list-row';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { CheckboxRow } from '@/components/toggles';
import { formatTrialName } from '@/features/common/trial-names';
import { useFormat } from '@/hooks/use-format';
import { playSelectionHaptic } from '@/lib/haptics';
import { isTrialSelectable } from './dog-options';

function describeTrial(t: TFunction, { blockers, activeCount, entryLimit }: TrialOption): string {
  if (blockers.includes('already_entered')) return t('entries.form.alreadyEntered');
  if (blockers.includes('entry_rejected')) return t('entries.readiness.detail.entry_rejected');
  if (blockers.includes('vaccination_missing')) return t('entries.readiness.detail.vaccination_missing');
  if (entryLimit !== null)
    return t('entries.form.placesTaken', { taken: Math.min(activeCount, entryLimit), limit: entryLimit });
  return activeCount === 0 ? t('entries.form.noEntriesYet') : t('sport.entryCount', { count: activeCount });
}

function isTrialFull({ activeCount, entryLimit }: TrialOption): boolean {
  return entryLimit !== null && activeCount >= entryLimit;
}

interface TrialPickerProps {
  /** In order of date. */
  trials: TrialOption[];
  value: string[];
  onChange: (trialIds: string[]) => void;
}

/** Trials to tick, by day. "Select all" covers every day. */
export function TrialPicker({ trials, value, onChange }: TrialPickerProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const dates = [...new Set(trials.map((trial) => trial.date))];
  const selectableIds = trials.filter(isTrialSelectable).map((trial) => trial.id);
  const areAllSelected = selectableIds.every((id) => value.includes(id));

  function changeSelection(trialIds: string[]): void {
    playSelectionHaptic();
    onChange(trialIds);
  }
  const selectAllAction = {
    label: t(areAllSelected ? 'entries.form.clearAll' : 'entries.form.selectAll'),
    onPress: () => changeSelection(areAllSelected ? [] : selectableIds),
  };

  const days = dates.map((date) => (
    <Column key={date} gap="sm">
      <Text variant="captionStrong" color="textSecondary" role="heading" aria-level={3}>
        {format.dateHeading(date, 'weekdayDayMonth')}
      </Text>
      <RowGroup>
        {trials
          .filter((trial) => trial.date === date)
          .map((trial) => (
            <CheckboxRow
              key={trial.id}
              title={formatTrialName(t, { discipline: trial.discipline, level: trial.level })}
              subtitle={describeTrial(t, trial)}
              trailing={
                isTrialSelectable(trial) &&
                isTrialFull(trial) && (
                  <View>
                    <Badge label={t('entries.waitlist')} tone="warning" />
                  </View>
                )
              }
              isDisabled={!isTrialSelectable(trial)}
              value={value.includes(trial.id)}
              onChange={(isChecked) =>
                changeSelection(isChecked ? [...value, trial.id] : value.filter((id) => id !== trial.id))
              }
            />
          ))}
      </RowGroup>
    </Column>
  ));
  return (
    trials.length > 0 && (
      <Section title={t('events.trials.title')} action={selectableIds.length > 0 ? selectAllAction : undefined}>
        {days}
      </Section>
    )
  );
}
