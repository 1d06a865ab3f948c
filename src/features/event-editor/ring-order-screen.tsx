import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type ManagedEvent,
  type ManagedTrial,
  useGetManagedEventQuery,
  useSaveRingOrderMutation,
} from '@/api/generated';
import { Badge } from '@/components/badge';
import { DateField } from '@/components/date-field';
import { EmptyState } from '@/components/empty-state';
import { Column } from '@/components/layout';
import { Text } from '@/components/text';
import { QueryScreen } from '@/features/common/query-view';
import { formatTrialName } from '@/features/common/trial-names';
import { LazyOrderScreen } from '@/features/ordering/lazy-order-screen';
import { useOrderDraft } from '@/features/ordering/use-order-draft';
import { navigateBack } from '@/lib/navigate-back';
import { formatRingName } from './ring-rows';

interface RingOrderProps {
  date: string;
  ring: number;
}

function getTrialKey(trial: ManagedTrial): string {
  return trial.id;
}

function RingOrderEditor({
  event,
  date,
  ring,
  refetch,
}: RingOrderProps & { event: ManagedEvent; refetch: () => unknown }): ReactNode {
  const { t } = useTranslation();
  const [saveRingOrder] = useSaveRingOrderMutation();
  const draft = useOrderDraft({
    savedItems: event.trials.filter(
      (trial) => trial.date === date && trial.ring === ring && trial.cancellationReason === null,
    ),
    version: event.version,
    getItemKey: getTrialKey,
    refetch,
    async saveOrder(trials, version) {
      const ringOrder = { version, date, ring, trials: trials.map(({ id, startTime }) => ({ id, startTime })) };
      await saveRingOrder({ id: event.id, ringOrder }).unwrap();
      return true;
    },
  });
  const [firstTrial] = draft.items;

  /** Start times stay at their positions, so that they still ascend after a move. */
  function reorderTrials(trials: ManagedTrial[]): void {
    draft.setItems(trials.map((trial, index) => ({ ...trial, startTime: draft.items[index]?.startTime ?? null })));
  }

  function changeStartTime(trialId: string, startTime: string): void {
    draft.setItems(
      draft.items.map((trial) => (trial.id === trialId ? { ...trial, startTime: startTime || null } : trial)),
    );
  }

  return (
    <LazyOrderScreen
      eyebrow={event.title}
      title={firstTrial ? formatRingName(t, firstTrial) : t('eventEditor.ringOrder.title')}
      onBack={() => navigateBack(`/events/${event.id}/manage/trials`)}
      draft={{ ...draft, setItems: reorderTrials }}
      isEditable={event.allowedActions.includes('edit')}
      getItemKey={getTrialKey}
      getItemName={(trial) => formatTrialName(t, trial)}
      listHeader={firstTrial && <Text color="textSecondary">{t('eventEditor.ringOrder.hint')}</Text>}
      placeholder={
        <EmptyState
          icon="flag"
          title={t('eventEditor.ringOrder.emptyTitle')}
          message={t('eventEditor.ringOrder.emptyMessage')}
        />
      }
      renderItem={(trial) => (
        <>
          <Column fill gap="none">
            <Text variant="bodyStrong">{formatTrialName(t, trial)}</Text>
            <Text variant="caption">{trial.judgeName ?? t('eventEditor.trials.noJudge')}</Text>
          </Column>
          {trial.startTime !== null && <Badge tone="primary" label={trial.startTime} />}
        </>
      )}
      renderItemFields={(trial) => (
        <DateField
          mode="time"
          label={t('eventEditor.fields.startTime')}
          hint={t('eventEditor.ringOrder.timeHint')}
          value={trial.startTime ?? ''}
          onChange={(startTime) => changeStartTime(trial.id, startTime)}
          isClearable
        />
      )}
    />
  );
}

/** Orders the trials of one ring and day, and sets their optional start times. */
export function RingOrderScreen({ eventId, date, ring }: RingOrderProps & { eventId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useGetManagedEventQuery({ id: eventId });

  return (
    <QueryScreen query={query} title={t('eventEditor.ringOrder.title')} skeleton="rows">
      {(event) => <RingOrderEditor event={event} date={date} ring={ring} refetch={query.refetch} />}
    </QueryScreen>
  );
}
