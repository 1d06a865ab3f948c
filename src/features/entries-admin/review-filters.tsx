import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { EntryReview } from '@/api/generated';
import { Chip, ChipScroller } from '@/components/chip';
import { Column, Row } from '@/components/layout';
import { SearchField } from '@/components/search-field';
import { Sheet } from '@/components/sheet';
import { useFormat } from '@/hooks/use-format';
import { useIsWide } from '@/hooks/use-is-wide';
import { filterRows, listEntries, type ReviewFilters, STATUS_FILTERS, type StatusFilter } from './review-rows';
import { formatShortTrialName } from './review-text';
import { TrialCounts } from './trial-counts';

/** The other status chips appear only while they have entries. */
const PERMANENT_STATUSES: readonly StatusFilter[] = ['submitted', 'accepted', 'all'];

interface FilterBarProps {
  review: EntryReview;
  filters: ReviewFilters;
  onChange: (filters: ReviewFilters) => void;
}

function StatusChips({ review, filters, onChange }: FilterBarProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const chips = STATUS_FILTERS.map((status) => {
    const entryCount = listEntries(filterRows(review.participants, { ...filters, status })).length;
    if (entryCount === 0 && status !== filters.status && !PERMANENT_STATUSES.includes(status)) return null;
    return (
      <Chip
        key={status}
        role="radio"
        label={t(`entriesAdmin.filter.${status}`, { entryCount: format.number(entryCount) })}
        isSelected={status === filters.status}
        onPress={() => onChange({ ...filters, status })}
      />
    );
  });
  return useIsWide() ? (
    <Row wrap style={styles.chips}>
      {chips}
    </Row>
  ) : (
    <ChipScroller>{chips}</ChipScroller>
  );
}

function TrialChip({ review, filters, onChange }: FilterBarProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const trial = review.trials.find(({ id }) => id === filters.trialId);

  function selectTrial(trialId: string | null): void {
    setIsSheetOpen(false);
    onChange({ ...filters, trialId });
  }

  if (trial) {
    const label = `${format.dateHeading(trial.date, 'shortWeekday')} · ${formatShortTrialName(t, trial)}`;
    return (
      <Chip
        label={label}
        aria-label={t('entriesAdmin.filter.removeTrial', { trial: label })}
        trailingIcon="close"
        isSelected
        onPress={() => selectTrial(null)}
      />
    );
  }
  return (
    <>
      <Chip label={t('entriesAdmin.filter.trials')} icon="stats-chart" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <Sheet
          title={t('entriesAdmin.perTrial')}
          subtitle={t('entriesAdmin.filter.trialHint')}
          onClose={() => setIsSheetOpen(false)}
        >
          <TrialCounts trials={review.trials} selectedTrialId={null} onSelect={selectTrial} />
        </Sheet>
      )}
    </>
  );
}

interface ReviewFilterBarProps extends FilterBarProps {
  search: string;
  onSearch: (search: string) => void;
  /** True when the trial counts, which also filter, are shown beside the list. */
  hasAside: boolean;
  /** Shown beside the search field when `hasAside` is true, otherwise below the chips. */
  action: ReactNode;
}

export function ReviewFilterBar({ search, onSearch, hasAside, action, ...props }: ReviewFilterBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <Row wrap style={styles.chips}>
        <Column style={styles.search}>
          <SearchField label={t('entriesAdmin.filter.search')} value={search} onChange={onSearch} />
        </Column>
        {(!hasAside || props.filters.trialId !== null) && <TrialChip {...props} />}
        {hasAside && action}
      </Row>
      <StatusChips {...props} />
      {!hasAside && action}
    </Column>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 }, search: { flexGrow: 1, flexBasis: 190 } });
