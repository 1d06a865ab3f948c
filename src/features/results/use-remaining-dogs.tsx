import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/chip';
import type { CompetitorTable } from './competitor-table';
import type { TrialContent } from './use-trial-content';

interface RemainingDogs {
  table: CompetitorTable | undefined;
  /** The control that shows and hides the finished dogs, or null when there is nothing to hide. */
  rowFilter: ReactNode;
}

/** Hides the finished dogs of a live start list, so that it begins at the running dog. Other tables pass through. */
export function useRemainingDogs({ trial, table }: TrialContent): RemainingDogs {
  const { t } = useTranslation();
  const [showsFinishedDogs, setShowsFinishedDogs] = useState(false);
  const finishedCount = table?.rows.filter((row) => row.hasRun).length ?? 0;
  if (!table || trial.state !== 'live' || finishedCount === 0) return { table, rowFilter: null };

  return {
    table: showsFinishedDogs ? table : { ...table, rows: table.rows.filter((row) => !row.hasRun) },
    rowFilter: (
      <Chip
        icon={showsFinishedDogs ? 'eye-off-outline' : 'eye-outline'}
        label={t(showsFinishedDogs ? 'results.hideFinished' : 'results.showFinished', { count: finishedCount })}
        onPress={() => setShowsFinishedDogs(!showsFinishedDogs)}
      />
    ),
  };
}
