import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CatalogueTrial, EventStatus } from '@/api/generated';
import { Card } from '@/components/card';
import { Chip, ChipScroller } from '@/components/chip';
import { Column, Row } from '@/components/layout';
import { Section } from '@/components/section';
import { SegmentedControl } from '@/components/segmented-control';
import { Text } from '@/components/text';
import { SPACING } from '@/constants/theme';
import { formatTrialName } from '@/features/common/trial-names';
import { useFormat } from '@/hooks/use-format';
import { toCalendarDate } from '@/lib/dates';
import { TrialCell } from './trial-cell';
import { groupTrials, type TrialGroup } from './trial-groups';

const MAX_SEGMENT_COUNT = 3;

function DayPicker({
  dates,
  value,
  onChange,
}: {
  dates: string[];
  value: string;
  onChange: (date: string) => void;
}): ReactNode {
  const format = useFormat();
  if (dates.length === 1) return null;
  if (dates.length <= MAX_SEGMENT_COUNT) {
    return (
      <SegmentedControl
        options={dates.map((date) => ({ value: date, label: format.dateHeading(date, 'shortWeekdayDay') }))}
        value={value}
        onChange={onChange}
      />
    );
  }
  return (
    <ChipScroller>
      {dates.map((date) => (
        <Chip
          key={date}
          role="radio"
          label={format.dateHeading(date, 'shortWeekdayDay')}
          isSelected={date === value}
          onPress={() => onChange(date)}
        />
      ))}
    </ChipScroller>
  );
}

function TrialGroupView({ group, eventStatus }: { group: TrialGroup; eventStatus: EventStatus }): ReactNode {
  const { t } = useTranslation();
  const { ring, startTime, judgeName, trials } = group;
  return (
    <Column gap="sm">
      <View>
        <Row wrap justify="space-between">
          <Text variant="bodyStrong">{formatTrialName(t, group)}</Text>
          <Text variant="caption">{[t('sport.ringNumber', { ring }), startTime].filter(Boolean).join(' · ')}</Text>
        </Row>
        <Text variant="caption">
          {judgeName ? t('events.trials.judge', { judgeName }) : t('events.trials.noJudge')}
        </Text>
      </View>
      <View style={styles.grid}>
        {trials.map((trial) => (
          <View key={trial.id} style={styles.gridItem}>
            <TrialCell trial={trial} eventStatus={eventStatus} />
          </View>
        ))}
      </View>
      {trials
        .filter((trial) => trial.cancellationReason !== null)
        .map(({ id, sizeCategory, cancellationReason }) => (
          <Text key={id} variant="caption" color="danger">
            {t('events.trials.cancellation', { sizeCategory, reason: cancellationReason })}
          </Text>
        ))}
    </Column>
  );
}

export function TrialSchedule({
  trials,
  eventStatus,
}: {
  trials: CatalogueTrial[];
  eventStatus: EventStatus;
}): ReactNode {
  const { t } = useTranslation();
  const [chosenDate, setChosenDate] = useState(() => toCalendarDate(new Date()));
  const dates = [...new Set(trials.map((trial) => trial.date))];
  const date = dates.includes(chosenDate) ? chosenDate : dates[0];
  if (!date)
    return (
      <Section title={t('events.trials.title')}>
        <Card>
          <Text color="textSecondary">{t('events.trials.empty')}</Text>
        </Card>
      </Section>
    );

  const dayTrials = trials.filter((trial) => trial.date === date);
  const hasLinks =
    dayTrials.some((trial) => trial.startListPublished || trial.resultsPublished) && eventStatus !== 'cancelled';
  return (
    <Section title={t('events.trials.title')} detail={t('events.trials.legend')}>
      <DayPicker dates={dates} value={date} onChange={setChosenDate} />
      <Card style={styles.card}>
        {hasLinks && <Text variant="caption">{t('events.trials.linkHint')}</Text>}
        {groupTrials(dayTrials).map((group) => (
          <TrialGroupView key={group.key} group={group} eventStatus={eventStatus} />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -2 },
  gridItem: { width: '25%', padding: 2 },
});
