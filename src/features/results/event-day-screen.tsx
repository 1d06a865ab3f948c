import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type EventDay, useGetEventDayQuery } from '@/api/generated';
import { Chip, ChipScroller } from '@/components/chip';
import { EmptyState } from '@/components/empty-state';
import { Column, Row } from '@/components/layout';
import { RowGroup } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { getQueryData, QueryView } from '@/features/common/query-view';
import { EventStatusBadge } from '@/features/common/status-badges';
import { selectResponse, usePollingOptions } from '@/features/common/use-polling-options';
import { useRefetchOnReturn } from '@/features/common/use-refetch-on-return';
import { useFormat } from '@/hooks/use-format';
import { useIsWide } from '@/hooks/use-is-wide';
import { navigateBack } from '@/lib/navigate-back';
import { NextRunCard } from './next-run-card';
import { omitEmptyTrials } from './omit-empty-trials';
import { OwnRunRow } from './own-run-row';
import { LiveTrials, RingSchedule } from './ring-schedule';

function DaySchedule({ eventDay, date }: { eventDay: EventDay; date: string }): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const trials = eventDay.trials.filter((trial) => trial.date === date);
  const ownRuns = eventDay.ownRuns.filter((run) => run.trial.date === date);
  const nextRun = ownRuns.find((run) => !run.result && run.trial.state !== 'cancelled');
  const otherRuns = ownRuns.filter((run) => run !== nextRun);
  const rings = [...new Set(trials.map((trial) => trial.ring))];
  const columnStyle = isWide ? styles.wideColumn : styles.column;
  return (
    <>
      {ownRuns.length > 0 && (
        <Row wrap gap="lg" align="stretch">
          {nextRun && (
            <Column style={columnStyle}>
              <NextRunCard run={nextRun} />
            </Column>
          )}
          {otherRuns.length > 0 && (
            <Column style={columnStyle}>
              <Section title={t('results.day.ownRuns')}>
                <RowGroup>
                  {otherRuns.map((run) => (
                    <OwnRunRow key={run.entryId} run={run} />
                  ))}
                </RowGroup>
              </Section>
            </Column>
          )}
        </Row>
      )}
      <LiveTrials trials={trials.filter((trial) => trial.state === 'live')} />
      <Row wrap gap="lg" align="flex-start">
        {rings.map((ring) => (
          <Column key={ring} style={columnStyle}>
            <RingSchedule ring={ring} trials={trials.filter((trial) => trial.ring === ring)} />
          </Column>
        ))}
      </Row>
    </>
  );
}

function EventSchedule({ eventDay }: { eventDay: EventDay }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [selectedDate, setSelectedDate] = useState<string>();
  const dates = [...new Set(eventDay.trials.map((trial) => trial.date))];
  const date = selectedDate ?? dates.find((candidate) => candidate === eventDay.today) ?? dates[0];
  if (!date) {
    return (
      <EmptyState
        icon="calendar"
        title={t('results.day.emptyTitle')}
        message={t('results.day.emptyMessage')}
        action={{ label: t('common.goBack'), variant: 'secondary', onPress: () => navigateBack() }}
      />
    );
  }
  return (
    <>
      {dates.length > 1 && (
        <ChipScroller>
          {dates.map((option) => (
            <Chip
              key={option}
              role="radio"
              label={format.dateHeading(option, 'shortWeekdayDayMonth')}
              isSelected={option === date}
              onPress={() => setSelectedDate(option)}
            />
          ))}
        </ChipScroller>
      )}
      <DaySchedule eventDay={eventDay} date={date} />
    </>
  );
}

export function EventDayScreen({ eventId }: { eventId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useGetEventDayQuery({ id: eventId }, { ...usePollingOptions(), selectFromResult: selectResponse });
  useRefetchOnReturn(query.refetch);
  const event = getQueryData(query)?.event;
  return (
    <Screen
      width="wide"
      eyebrow={event?.title}
      title={t('results.day.title')}
      actions={event?.status === 'cancelled' && <EventStatusBadge status={event.status} />}
      onBack={() => navigateBack(`/events/${eventId}`)}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton="rows">
        {(eventDay) => <EventSchedule eventDay={{ ...eventDay, trials: omitEmptyTrials(eventDay.trials) }} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ column: { width: '100%' }, wideColumn: { flexGrow: 1, flexBasis: 340 } });
