import { useEffect } from 'react';
import { type JudgingTrial, useGetJudgingTrialQuery, useListJudgingTrialsQuery } from '@/api/generated';
import type { QueryResult } from '@/features/common/query-view';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useObservableValue } from '@/lib/observable-value';
import { applyUploads } from './offline/queued-upload';
import { useJudgingSession } from './run-sync-provider';

/** How soon a reordered start list or another device's run reaches the open trial. */
const TRIAL_POLL_INTERVAL_MS = 5000;

/** Returns the trials on the device with the queued confirmations applied, or undefined while there are none. */
function useStoredTrials(): JudgingTrial[] | undefined {
  const session = useJudgingSession();
  const { trials } = useObservableValue(session.trials.state);
  const { status, uploads } = useObservableValue(session.queue.state);
  return status === 'loading' ? undefined : trials?.map((trial) => applyUploads(trial, uploads));
}

function useClockCalibration(serverTime: string | undefined, receivedAtMs: number | undefined): void {
  const session = useJudgingSession();
  useEffect(() => {
    if (serverTime && receivedAtMs) void session.queue.calibrate(serverTime, receivedAtMs);
  }, [receivedAtMs, serverTime, session]);
}

/** Downloads the user's trials to the device, and reads them from there. */
export function useJudgingTrials(): QueryResult<JudgingTrial[]> {
  const session = useJudgingSession();
  const { data: download, fulfilledTimeStamp, error, refetch } = useListJudgingTrialsQuery();
  useClockCalibration(download?.serverTime, fulfilledTimeStamp);
  useEffect(() => {
    if (download) void session.trials.replaceAll(download);
  }, [download, session]);

  return { data: useStoredTrials(), error, refetch };
}

/** Keeps one trial on the device current, and reads it from there. */
export function useJudgingTrial(trialId: string): QueryResult<JudgingTrial> {
  const session = useJudgingSession();
  const isOffline = useIsOffline();
  const {
    currentData: download,
    fulfilledTimeStamp,
    error,
    refetch,
  } = useGetJudgingTrialQuery(
    { id: trialId },
    {
      pollingInterval: isOffline ? 0 : TRIAL_POLL_INTERVAL_MS,
      skipPollingIfUnfocused: true,
      refetchOnMountOrArgChange: true,
    },
  );
  useClockCalibration(download?.serverTime, fulfilledTimeStamp);
  useEffect(() => {
    const trial = download?.trials[0];
    if (trial) void session.trials.replaceOpened(trial, download.serverTime);
  }, [download, session]);

  return { data: useStoredTrials()?.find((trial) => trial.id === trialId), error, refetch };
}
