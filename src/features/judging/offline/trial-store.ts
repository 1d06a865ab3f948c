import type { JudgingDownload, JudgingTrial } from '@/api/generated';
import { ObservableState } from './observable-state';
import { applyUploads, isLaterThan, toCourseFigures, type QueuedUpload } from './queued-upload';
import { VersionedItem } from './versioned-item';

interface TrialStoreState {
  isLoaded: boolean;
  /** Null before the first download. */
  trials: JudgingTrial[] | null;
  /** Whether `trials` would survive a restart without a connection. */
  isSaved: boolean;
}

/** Keeps what is newer on the device: a response that overlapped an upload lacks the runs just stored. */
function mergeTrial(trial: JudgingTrial, storedTrial: JudgingTrial): JudgingTrial {
  const storedStarters = new Map(storedTrial.starters.map((starter) => [starter.entryId, starter]));
  const starters = trial.starters.map((starter) => {
    const { run, confirmedAt } = storedStarters.get(starter.entryId) ?? starter;
    return isLaterThan(confirmedAt, starter.confirmedAt) ? { ...starter, run, confirmedAt } : starter;
  });
  const figuresSource = isLaterThan(storedTrial.courseFiguresSetAt, trial.courseFiguresSetAt) ? storedTrial : trial;
  return {
    ...trial,
    ...toCourseFigures(figuresSource),
    courseFiguresSetAt: figuresSource.courseFiguresSetAt,
    starters,
  };
}

/** Serializes only the trials that were replaced, because this runs after every poll and upload. */
function areTrialsEqual(left: JudgingTrial[], right: JudgingTrial[]): boolean {
  return (
    left.length === right.length &&
    left.every((trial, index) => trial === right[index] || JSON.stringify(trial) === JSON.stringify(right[index]))
  );
}

/** One user's downloaded trials. They can be downloaded again, so a storage failure only clears `isSaved`. */
export class TrialStore {
  readonly state = new ObservableState<TrialStoreState>({ isLoaded: false, trials: null, isSaved: false });
  private readonly item: VersionedItem<JudgingTrial[]>;
  private readonly downloadTimesByTrialId = new Map<string, string>();
  private lastOpenedTrialId: string | null = null;
  private loading: Promise<void> | null = null;

  constructor(userId: string) {
    this.item = new VersionedItem(`salto:judging-trials:${userId}`, 1);
  }

  load(): Promise<void> {
    this.loading ??= this.item.read().then(
      (trials) => this.state.update({ isLoaded: true, trials, isSaved: trials !== null }),
      () => this.state.update({ isLoaded: true }),
    );
    return this.loading;
  }

  /** Replaces every trial. The one opened last is kept, because a link can open a trial outside the download. */
  replaceAll({ trials, serverTime }: JudgingDownload): Promise<void> {
    return this.change((storedTrials) => [
      ...trials.map((trial) => this.reconcileTrial(trial, serverTime, storedTrials)),
      ...storedTrials.filter(({ id }) => id === this.lastOpenedTrialId && !trials.some((trial) => trial.id === id)),
    ]);
  }

  replaceOpened(trial: JudgingTrial, serverTime: string): Promise<void> {
    this.lastOpenedTrialId = trial.id;
    return this.change((storedTrials) => {
      const nextTrial = this.reconcileTrial(trial, serverTime, storedTrials);
      if (!storedTrials.some(({ id }) => id === trial.id)) return [...storedTrials, nextTrial];
      return storedTrials.map((storedTrial) => (storedTrial.id === trial.id ? nextTrial : storedTrial));
    });
  }

  applyUploads(uploads: QueuedUpload[]): Promise<void> {
    return this.change((storedTrials) => storedTrials.map((trial) => applyUploads(trial, uploads)));
  }

  async clear(): Promise<void> {
    await this.item.remove();
    this.state.update({ trials: null, isSaved: false });
  }

  /** Ignores `trial` when the stored one is from a later download: a mounting screen passes its cached response again. */
  private reconcileTrial(trial: JudgingTrial, serverTime: string, storedTrials: JudgingTrial[]): JudgingTrial {
    const storedTrial = storedTrials.find(({ id }) => id === trial.id);
    if (storedTrial && isLaterThan(this.downloadTimesByTrialId.get(trial.id) ?? null, serverTime)) return storedTrial;
    this.downloadTimesByTrialId.set(trial.id, serverTime);
    return storedTrial ? mergeTrial(trial, storedTrial) : trial;
  }

  private async change(getNextTrials: (trials: JudgingTrial[]) => JudgingTrial[]): Promise<void> {
    await this.load();
    const { trials, isSaved } = this.state.get();
    const nextTrials = getNextTrials(trials ?? []);
    if (isSaved && trials && areTrialsEqual(nextTrials, trials)) return;

    this.state.update({ trials: nextTrials });
    await this.item.write(nextTrials).then(
      () => this.state.update({ isSaved: true }),
      () => this.state.update({ isSaved: false }),
    );
  }
}
