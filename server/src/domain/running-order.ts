const PACE_SAMPLE_SIZE = 10;
/** A longer interval between two confirmations is a break, not a run. */
const MAXIMUM_RUN_INTERVAL_SECONDS = 300;

export interface OrderedEntry {
  entryId: string;
  hasRun: boolean;
}

/** Returns the entry that the judge has open, else the first without a run. A trial that has not started has none. */
export function findRunningEntry<Entry extends OrderedEntry>(
  entries: Entry[],
  openEntryId: string | null,
): Entry | undefined {
  const waitingEntries = entries.filter((entry) => !entry.hasRun);
  const openEntry = waitingEntries.find((entry) => entry.entryId === openEntryId);
  const hasStarted = waitingEntries.length < entries.length;
  return openEntry ?? (hasStarted ? waitingEntries[0] : undefined);
}

/** Counts the dogs that run before `entryId`, the running dog included. Returns null when `entryId` has a run. */
export function countDogsBefore(
  entries: OrderedEntry[],
  entryId: string,
  runningEntryId: string | null,
): number | null {
  const waitingIds = entries.filter((entry) => !entry.hasRun).map((entry) => entry.entryId);
  const entryIndex = waitingIds.indexOf(entryId);
  if (entryIndex === -1) return null;
  if (entryId === runningEntryId) return 0;
  const isRunningDogLater = runningEntryId !== null && waitingIds.indexOf(runningEntryId) > entryIndex;
  return entryIndex + (isRunningDogLater ? 1 : 0);
}

/** Returns the median interval between the latest confirmations, or null with fewer than two intervals. */
export function getSecondsPerDog(confirmationTimes: Date[]): number | null {
  const seconds = confirmationTimes.map((time) => time.getTime() / 1000).sort((left, right) => left - right);
  const intervals = seconds
    .slice(1)
    .map((second, index) => second - (seconds[index] ?? second))
    .filter((interval) => interval > 0 && interval <= MAXIMUM_RUN_INTERVAL_SECONDS)
    .slice(-PACE_SAMPLE_SIZE)
    .sort((left, right) => left - right);
  const median = intervals[Math.floor(intervals.length / 2)];
  return median === undefined || intervals.length < 2 ? null : Math.ceil(median);
}

export function estimateWaitMinutes(dogsBeforeCount: number | null, secondsPerDog: number | null): number | null {
  if (!dogsBeforeCount || secondsPerDog === null) return null;
  return Math.max(1, Math.round((dogsBeforeCount * secondsPerDog) / 60));
}
