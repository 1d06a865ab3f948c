import { type ReactNode, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { EntryReview } from '@/api/generated';
import { EmptyState } from '@/components/empty-state';
import { ListScreen } from '@/components/list-screen';
import type { ScreenFrameProps } from '@/components/screen-frame';
import { useDoubleTapGuard } from '@/hooks/use-double-tap-guard';
import { AcceptAllButton } from './accept-all-button';
import { runImmediately } from './decision-buttons';
import { ParticipantReviewSheet } from './participant-review-sheet';
import { type Rejection, RejectionSheet } from './rejection-sheet';
import { ReviewActions } from './review-actions';
import { ReviewFilterBar } from './review-filters';
import { filterRows, isRowDecidable, type ReviewFilters, type ReviewRow, searchRows } from './review-rows';
import { ReviewSelectionBar } from './review-selection-bar';
import { ReviewTableHeader, ReviewTableRow } from './review-table';
import { TrialCounts } from './trial-counts';

/** The window widths from which the table's columns, and then the counts beside it, fit next to the sidebar. */
const MIN_WIDTH_FOR_COLUMNS = 1000;
const MIN_WIDTH_FOR_ASIDE = 1280;

const TABLE_HEADER = 'table-header';

function getInitialFilters({ participants }: EntryReview): ReviewFilters {
  const candidates = (['submitted', 'accepted'] as const).map((status) => ({ status, trialId: null }));
  return candidates.find((filters) => filterRows(participants, filters).length > 0) ?? { status: 'all', trialId: null };
}

export function ReviewList({
  eventId,
  review,
  ...frameProps
}: ScreenFrameProps & { eventId: string; review: EntryReview }): ReactNode {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const [filters, setFilters] = useState(() => getInitialFilters(review));
  const [search, setSearch] = useState('');
  const deferredSearch = useDeferredValue(search);
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const [openParticipantId, setOpenParticipantId] = useState<string | null>(null);
  const [rejection, setRejection] = useState<Rejection | null>(null);
  const runDecision = useDoubleTapGuard(runImmediately);

  const hasColumns = width >= MIN_WIDTH_FOR_COLUMNS;
  const hasAside = width >= MIN_WIDTH_FOR_ASIDE;
  const filteredRows = filterRows(review.participants, filters);
  const rows = searchRows(filteredRows, deferredSearch);
  const selectableIds = rows.filter(isRowDecidable).map((row) => row.participant.id);
  // A selection outlasts the search, so that dogs can be found and selected one after another.
  const selectedRows = filteredRows.filter((row) => selectedIds.has(row.participant.id));
  const openParticipant = review.participants.find(({ id }) => id === openParticipantId);

  function clearSelection(): void {
    setSelectedIds(new Set());
  }

  function changeFilters(nextFilters: ReviewFilters): void {
    setFilters(nextFilters);
    clearSelection();
  }

  function selectDog(participantId: string, isSelected: boolean): void {
    setSelectedIds(
      (ids) => new Set(isSelected ? [...ids, participantId] : [...ids].filter((id) => id !== participantId)),
    );
  }

  function showAllEntries(): void {
    setSearch('');
    changeFilters({ status: 'all', trialId: null });
  }

  function renderItem(item: ReviewRow | typeof TABLE_HEADER, index: number): ReactNode {
    if (item === TABLE_HEADER) {
      const areAllSelected = selectableIds.length > 0 ? selectableIds.every((id) => selectedIds.has(id)) : null;
      return (
        <ReviewTableHeader
          hasColumns={hasColumns}
          dogCount={rows.length}
          areAllSelected={areAllSelected}
          onSelectAll={(isSelected) => setSelectedIds(new Set(isSelected ? selectableIds : []))}
        />
      );
    }
    return (
      <ReviewTableRow
        // Without a key, a decided row is recycled further down while focused, and a browser scrolls after it.
        key={item.participant.id}
        eventId={eventId}
        row={item}
        hasColumns={hasColumns}
        showsStatuses={filters.status === 'all' || filters.status === 'warned'}
        isLast={index === rows.length}
        isSelected={selectedIds.has(item.participant.id)}
        onSelect={selectDog}
        onOpen={setOpenParticipantId}
        runDecision={runDecision}
        onReject={setRejection}
      />
    );
  }

  const emptyReason =
    filters.status === 'submitted' && filters.trialId === null && filteredRows.length === 0 ? 'reviewed' : 'noMatch';
  return (
    <>
      <ListScreen<ReviewRow | typeof TABLE_HEADER>
        {...frameProps}
        actions={<ReviewActions eventId={eventId} review={review} rows={rows} isCompact={!hasAside} />}
        listHeader={
          <ReviewFilterBar
            review={review}
            filters={filters}
            onChange={changeFilters}
            search={search}
            onSearch={setSearch}
            hasAside={hasAside}
            action={<AcceptAllButton eventId={eventId} rows={rows} />}
          />
        }
        items={rows.length > 0 ? [TABLE_HEADER, ...rows] : []}
        itemGap="none"
        getItemKey={(item) => (item === TABLE_HEADER ? item : item.participant.id)}
        getItemType={(item) => (item === TABLE_HEADER ? item : 'row')}
        renderItem={renderItem}
        placeholder={
          <EmptyState
            icon={emptyReason === 'reviewed' ? 'checkmark-done' : 'search'}
            title={t(`entriesAdmin.empty.${emptyReason}.title`)}
            message={t(`entriesAdmin.empty.${emptyReason}.message`)}
            action={{ label: t('entriesAdmin.empty.showAll'), variant: 'secondary', onPress: showAllEntries }}
          />
        }
        aside={
          hasAside && (
            <TrialCounts
              title={t('entriesAdmin.perTrial')}
              trials={review.trials}
              selectedTrialId={filters.trialId}
              onSelect={(trialId) => changeFilters({ ...filters, trialId })}
            />
          )
        }
        footer={
          selectedRows.length > 0 && (
            <ReviewSelectionBar
              eventId={eventId}
              rows={selectedRows}
              onDecided={clearSelection}
              onReject={setRejection}
            />
          )
        }
      />
      {openParticipant && (
        <ParticipantReviewSheet
          eventId={eventId}
          participant={openParticipant}
          trials={review.trials}
          onClose={() => setOpenParticipantId(null)}
        />
      )}
      {rejection && (
        <RejectionSheet
          {...rejection}
          eventId={eventId}
          onRejected={rejection.dogName === undefined ? clearSelection : undefined}
          onClose={() => setRejection(null)}
        />
      )}
    </>
  );
}
