import { api, type HandlerDashboard, type OwnRun, useGetHandlerDashboardQuery } from '@/api/generated';
import type { QueryResult } from '@/features/common/query-view';
import { OWN_ENTRIES_PAGE_SIZE } from '@/features/entries/own-entries-page-size';
import { usePollingOptions } from '@/features/common/use-polling-options';

/** Slower than a trial's own poll, because this response is computed for each handler. */
const NEXT_RUNS_POLL_INTERVAL_MS = 10_000;

interface HandlerDashboardState {
  query: QueryResult<HandlerDashboard>;
  nextRuns: OwnRun[];
}

/** Loads the dogs and the upcoming entries into the response cache: check-in needs them, and venues often lack a signal. */
function useOfflineCopies({ skip }: { skip: boolean }): void {
  api.endpoints.listDogs.useQuerySubscription(undefined, { skip });
  api.endpoints.listOwnEntries.useQuerySubscription({ period: 'upcoming', limit: OWN_ENTRIES_PAGE_SIZE }, { skip });
}

/** Loads the dashboard. While the handler's next trial is ready or live, it polls only the next runs. */
export function useHandlerDashboard(): HandlerDashboardState {
  const query = useGetHandlerDashboardQuery();
  useOfflineCopies({ skip: !query.data?.enteredEvents.length });
  const poll = api.endpoints.listNextRuns.useQueryState();
  const isPollNewer = (poll.fulfilledTimeStamp ?? 0) > (query.fulfilledTimeStamp ?? 0);
  const nextRuns = (isPollNewer ? poll.data?.items : query.data?.nextRuns) ?? [];

  const nextTrialState = nextRuns[0]?.trial.state;
  const isLive = nextTrialState === 'live' || nextTrialState === 'ready';
  const pollingOptions = usePollingOptions(NEXT_RUNS_POLL_INTERVAL_MS);
  api.endpoints.listNextRuns.useQuerySubscription(undefined, { ...pollingOptions, skip: !isLive });
  return { query, nextRuns };
}
