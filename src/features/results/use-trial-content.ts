import { useTranslation } from 'react-i18next';
import {
  type LiveStartList,
  type TrialOverview,
  useGetCombinedResultsQuery,
  useGetLiveStartListQuery,
  useGetTrialResultsQuery,
} from '@/api/generated';
import { getQueryData, type QueryResult } from '@/features/common/query-view';
import { selectResponse, usePollingOptions } from '@/features/common/use-polling-options';
import { useProfile } from '@/hooks/use-profile';
import type { CompetitorTable } from './competitor-table';
import { createCombinedTable, createResultsTable, createStartListTable } from './trial-tables';

export const TRIAL_TABS = ['startList', 'results', 'combined'] as const;
export type TrialTab = (typeof TRIAL_TABS)[number];

type TableStatus = 'runningOrder' | 'provisional' | 'published' | 'amended';

export interface TrialContent {
  /** The overview, with its state, progress and course figures from the latest poll. */
  trial: TrialOverview;
  startList?: LiveStartList;
  /** The selected tab's query, its table once loaded, and how final that table is. */
  query: QueryResult<unknown>;
  table?: CompetitorTable;
  status: TableStatus;
}

function getResultsStatus(results?: { resultsPublished: boolean; resultsAmendedAt?: string | null }): TableStatus {
  if (!results?.resultsPublished) return 'provisional';
  return results.resultsAmendedAt ? 'amended' : 'published';
}

/** Polls the selected tab, and the start list for the running dog until the trial's results are published. */
export function useTrialContent(overview: TrialOverview, tab: TrialTab): TrialContent {
  const { t } = useTranslation();
  const isVisitor = useProfile() === null;
  const trialKey = { id: overview.id };
  const pollingOptions = usePollingOptions();
  const startListQuery = useGetLiveStartListQuery(trialKey, {
    ...pollingOptions,
    selectFromResult: selectResponse,
    skip: isVisitor || (overview.state === 'published' && tab !== 'startList'),
  });
  const resultsQuery = useGetTrialResultsQuery(trialKey, {
    ...pollingOptions,
    selectFromResult: selectResponse,
    skip: tab !== 'results',
  });
  const combinedQuery = useGetCombinedResultsQuery(trialKey, {
    ...pollingOptions,
    selectFromResult: selectResponse,
    skip: tab !== 'combined',
  });

  const startList = getQueryData(startListQuery);
  const results = getQueryData(resultsQuery);
  const combinedResults = getQueryData(combinedQuery);
  const commonContent = { trial: { ...overview, ...(startList ?? results) }, startList };
  switch (tab) {
    case 'startList':
      return {
        ...commonContent,
        query: startListQuery,
        table: startList && createStartListTable(t, startList),
        status: 'runningOrder',
      };
    case 'results':
      return {
        ...commonContent,
        query: resultsQuery,
        table: results && createResultsTable(t, results),
        status: getResultsStatus(results),
      };
    case 'combined':
      return {
        ...commonContent,
        query: combinedQuery,
        table: combinedResults && createCombinedTable(t, combinedResults),
        status: getResultsStatus(combinedResults),
      };
  }
}
