import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type ManagedEvent, useGetManagedEventQuery } from '@/api/generated';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Row } from '@/components/layout';
import { ListScreen } from '@/components/list-screen';
import { SelectionBar } from '@/components/selection-bar';
import { Text } from '@/components/text';
import { SPACING } from '@/constants/theme';
import { HeaderAction } from '@/features/common/header-action';
import { QueryScreen } from '@/features/common/query-view';
import { useIsWide } from '@/hooks/use-is-wide';
import { navigateBack } from '@/lib/navigate-back';
import { AddTrialsSheet } from './add-trials-sheet';
import { EditTrialsSheet } from './edit-trials-sheet';
import { formatRingName, type RingRow, RingSegment, toRingRows } from './ring-rows';
import { matchesTrialFilter, type TrialFilter, TrialFilters } from './trial-filters';
import { TrialRow, TrialTableHeader } from './trial-row';
import { useDeleteTrials } from './use-delete-trials';

interface TrialListProps {
  event: ManagedEvent;
  onRefresh: () => unknown;
}

function TrialList({ event, onRefresh }: TrialListProps): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [filter, setFilter] = useState<TrialFilter>({});
  const [checkedIds, setCheckedIds] = useState<string[]>([]);
  const [editedIds, setEditedIds] = useState<string[] | null>(null);
  const [isAdding, setIsAdding] = useState(false);
  const deleteTrials = useDeleteTrials(event, () => setCheckedIds([]));

  const isEventEditable = event.allowedActions.includes('edit');
  const hasTrials = event.trials.length > 0;
  const visibleTrials = event.trials.filter((trial) => matchesTrialFilter(trial, filter));
  const editableTrials = visibleTrials.filter(
    (trial) => isEventEditable && trial.cancellationReason === null && !trial.resultsPublished,
  );
  const selectedTrials = editableTrials.filter((trial) => checkedIds.includes(trial.id));
  const selectedIds = selectedTrials.map((trial) => trial.id);
  const isAllSelected = selectedIds.length === editableTrials.length;
  const addAction = { label: t('eventEditor.trials.add'), icon: 'add', onPress: () => setIsAdding(true) } as const;

  function changeFilter(newFilter: TrialFilter): void {
    setFilter(newFilter);
    setCheckedIds([]);
  }

  function renderRow(row: RingRow): ReactNode {
    const { id, date, ring } = row.trial;
    const ringAction = {
      label: t('eventEditor.ringOrder.open'),
      'aria-label': t('eventEditor.ringOrder.openRing', { ringName: formatRingName(t, row.trial) }),
      icon: 'swap-vertical',
      onPress: () => router.push({ pathname: '/events/[id]/manage/ring-order', params: { id: event.id, date, ring } }),
    } as const;
    return (
      <RingSegment
        row={row}
        ringAction={isEventEditable ? ringAction : undefined}
        tableHeader={isWide && <TrialTableHeader />}
        style={styles.segment}
      >
        <TrialRow
          trial={row.trial}
          isEditable={editableTrials.includes(row.trial)}
          isSelected={selectedIds.includes(id)}
          onSelect={(isSelected) =>
            setCheckedIds(isSelected ? [...selectedIds, id] : selectedIds.filter((selectedId) => selectedId !== id))
          }
          onEdit={() => setEditedIds([id])}
        />
      </RingSegment>
    );
  }

  const selectionBar = (
    <SelectionBar label={t('sport.trialCount', { count: selectedIds.length })}>
      {selectedTrials.every((trial) => trial.entryCount === 0) && (
        <Button
          label={t('common.delete')}
          variant="tonal"
          size="small"
          requiresConnection
          onPress={() => deleteTrials(selectedIds)}
        />
      )}
      <Button label={t('common.edit')} size="small" onPress={() => setEditedIds(selectedIds)} />
    </SelectionBar>
  );

  return (
    <>
      <ListScreen
        width="wide"
        eyebrow={event.title}
        title={t('eventEditor.trials.title')}
        onBack={() => navigateBack(`/events/${event.id}/manage`)}
        onRefresh={onRefresh}
        actions={isEventEditable && hasTrials && <HeaderAction {...addAction} variant="primary" />}
        toolbar={hasTrials && <TrialFilters event={event} filter={filter} onChange={changeFilter} />}
        footer={selectedIds.length > 0 && selectionBar}
        listHeader={
          editableTrials.length > 0 && (
            <Row justify="space-between">
              <Text color="textSecondary">{t('sport.trialCount', { count: visibleTrials.length })}</Text>
              <Button
                label={t(isAllSelected ? 'eventEditor.trials.selectNone' : 'eventEditor.trials.selectAll')}
                variant="tonal"
                size="small"
                onPress={() => setCheckedIds(isAllSelected ? [] : editableTrials.map((trial) => trial.id))}
              />
            </Row>
          )
        }
        items={toRingRows(visibleTrials)}
        getItemKey={(row) => row.trial.id}
        renderItem={renderRow}
        itemGap="none"
        placeholder={
          hasTrials ? (
            <EmptyState
              icon="search"
              title={t('eventEditor.trials.noMatchTitle')}
              message={t('eventEditor.trials.noMatchMessage')}
              action={{
                label: t('eventEditor.trials.clearFilters'),
                variant: 'secondary',
                onPress: () => changeFilter({}),
              }}
            />
          ) : (
            <EmptyState
              icon="flag"
              title={t('eventEditor.trials.emptyTitle')}
              message={t('eventEditor.trials.emptyMessage')}
              action={addAction}
            />
          )
        }
      />
      {isAdding && <AddTrialsSheet event={event} onClose={() => setIsAdding(false)} />}
      {editedIds && <EditTrialsSheet event={event} trialIds={editedIds} onClose={() => setEditedIds(null)} />}
    </>
  );
}

export function TrialsScreen({ eventId }: { eventId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useGetManagedEventQuery({ id: eventId });

  return (
    <QueryScreen query={query} width="wide" title={t('eventEditor.trials.title')} skeleton="rows">
      {(event) => <TrialList event={event} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({ segment: { paddingLeft: SPACING.xs } });
