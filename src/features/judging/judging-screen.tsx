import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { JudgingTrial } from '@/api/generated';
import { Callout } from '@/components/callout';
import { Chip, ChipScroller } from '@/components/chip';
import { EmptyState } from '@/components/empty-state';
import { ListScreen } from '@/components/list-screen';
import { Screen } from '@/components/screen';
import { AccessRefusal, QueryView } from '@/features/common/query-view';
import { useRefetchOnReturn } from '@/features/common/use-refetch-on-return';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { useRoleMembership } from '@/hooks/use-roles';
import { toCalendarDate } from '@/lib/dates';
import { useObservableValue } from '@/lib/observable-value';
import { CurrentTrialCard } from './current-trial-card';
import { RingTrialRow } from './ring-trial-row';
import { useJudgingSession } from './run-sync-provider';
import { SyncSheet } from './sync-sheet';
import { SyncStatus } from './sync-status';
import { getCurrentTrial, isSameDay } from './trial-progress';
import { useJudgingTrials } from './use-judging-trials';

function OfflineReadiness({ dayTrials }: { dayTrials: JudgingTrial[] }): ReactNode {
  const { t } = useTranslation();
  const { isSaved } = useObservableValue(useJudgingSession().trials.state);
  const count = dayTrials.filter((trial) => trial.startListPublished).length;
  if (count === 0)
    return <Callout icon="time" title={t('judging.noStartList.title')} message={t('judging.noStartList.message')} />;
  if (!isSaved)
    return <Callout tone="warning" title={t('judging.day.notReadyTitle')} message={t('judging.day.notReadyMessage')} />;
  return (
    <Callout tone="success" title={t('judging.day.readyTitle')} message={t('judging.day.readyMessage', { count })} />
  );
}

function JudgingDays(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useJudgingTrials();
  useRefetchOnReturn(query.refetch);
  const today = toCalendarDate(useNow());
  const [chosenDay, setChosenDay] = useState<JudgingTrial | null>(null);
  const [isSyncSheetOpen, setIsSyncSheetOpen] = useState(false);

  // The first trial of each event and date stands for that day.
  const trials = query.data ?? [];
  const days = trials.filter((trial, index) => trials.findIndex((other) => isSameDay(trial, other)) === index);
  const day =
    days.find((other) => chosenDay && isSameDay(other, chosenDay)) ??
    days.find(({ date }) => date >= today) ??
    days.at(-1);
  const dayTrials = trials.filter((trial) => day && isSameDay(trial, day));
  const listRingTrials = ({ ring }: JudgingTrial): JudgingTrial[] => dayTrials.filter((trial) => trial.ring === ring);
  const currentTrials = dayTrials.filter((trial) => trial === getCurrentTrial(listRingTrials(trial)));

  function formatDay({ date, eventTitle }: JudgingTrial): string {
    const isAmbiguous = days.filter((other) => other.date === date).length > 1;
    return [format.dateHeading(date, 'shortWeekdayDay'), isAmbiguous && eventTitle].filter(Boolean).join(' · ');
  }

  return (
    <>
      <ListScreen
        eyebrow={day && format.date(day.date, 'weekdayDayMonth')}
        title={t('judging.title')}
        subtitle={day?.eventTitle}
        actions={<SyncStatus onPress={() => setIsSyncSheetOpen(true)} />}
        onRefresh={query.refetch}
        items={dayTrials}
        itemGap="none"
        getItemKey={(trial) => trial.id}
        renderItem={(trial) => <RingTrialRow trial={trial} ringTrials={listRingTrials(trial)} />}
        listHeader={
          day && (
            <>
              {days.length > 1 && (
                <ChipScroller>
                  {days.map((other) => (
                    <Chip
                      key={other.id}
                      label={formatDay(other)}
                      isSelected={other === day}
                      onPress={() => setChosenDay(other)}
                    />
                  ))}
                </ChipScroller>
              )}
              <OfflineReadiness dayTrials={dayTrials} />
              {currentTrials.map((trial) => (
                <CurrentTrialCard key={trial.id} trial={trial} />
              ))}
            </>
          )
        }
        placeholder={
          <QueryView query={query} skeleton="rows">
            {() => (
              <EmptyState
                icon="stopwatch"
                title={t('judging.day.emptyTitle')}
                message={t('judging.day.emptyMessage')}
                action={{
                  label: t('judging.day.browseEvents'),
                  variant: 'secondary',
                  onPress: () => router.navigate('/events'),
                }}
              />
            )}
          </QueryView>
        }
      />
      {isSyncSheetOpen && <SyncSheet onClose={() => setIsSyncSheetOpen(false)} />}
    </>
  );
}

export function JudgingScreen(): ReactNode {
  const { t } = useTranslation();
  const membership = useRoleMembership('judge');
  const { uploads } = useObservableValue(useJudgingSession().queue.state);
  // A judge who has left the club can still reach the runs on this device.
  if (membership || uploads.length > 0) return <JudgingDays />;
  return (
    <Screen title={t('judging.title')}>
      <AccessRefusal reason="notAllowed" />
    </Screen>
  );
}
