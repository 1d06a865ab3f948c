import { LIMITS } from '@domain/limits';
import type { SyncAnswer, SyncBatch, SyncReceipt } from '@/api/generated';
import { DraftStore } from './draft-store';
import { ObservableState } from './observable-state';
import { type Confirmation, createSyncBatch, type QueuedUpload } from './queued-upload';
import { RunQueue } from './run-queue';
import { TrialStore } from './trial-store';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 30_000;

/** One user's offline judging: the queue, the downloaded trials, the drafts, and their exchange with the server. */
export class JudgingSession {
  readonly queue: RunQueue;
  readonly trials: TrialStore;
  readonly drafts: DraftStore;
  readonly state = new ObservableState({ isSyncing: false });

  private isActive = false;
  private lastSync: Promise<void> = Promise.resolve();
  private retryDelayMs = FIRST_RETRY_DELAY_MS;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    userId: string,
    private readonly sendBatch: (batch: SyncBatch) => Promise<SyncReceipt>,
    private readonly onAnswers: (answers: SyncAnswer[]) => void,
  ) {
    this.queue = new RunQueue(userId);
    this.trials = new TrialStore(userId);
    this.drafts = new DraftStore(userId);
  }

  start(): Promise<unknown> {
    this.isActive = true;
    return Promise.all([this.trials.load(), this.drafts.load(), this.sync()]);
  }

  /** Ends uploading. The queue stays in storage for the user's next session. */
  stop(): void {
    this.isActive = false;
    clearTimeout(this.retryTimer);
  }

  /** Resolves once `confirmations` are stored on the device; the upload continues in the background. */
  async confirm(confirmations: Confirmation[]): Promise<void> {
    await this.queue.add(confirmations);
    // In a task of its own, the upload does not delay rendering the next dog.
    setTimeout(() => void this.sync());
  }

  async retry(uploadIds: string[]): Promise<void> {
    await this.queue.retry(uploadIds);
    await this.sync();
  }

  /** Replaces an unreadable queue with its readable uploads; their upload continues in the background. */
  async recoverQueue(): Promise<void> {
    await this.queue.recover().finally(() => void this.sync());
  }

  /** Uploads the queue after any sync in progress. Never rejects: a failure schedules a retry with backoff. */
  sync(): Promise<void> {
    this.lastSync = this.lastSync.then(async () => {
      clearTimeout(this.retryTimer);
      try {
        // A failed salvage is retried like a failed upload, and does not block the upload.
        await this.queue.salvage().finally(() => this.uploadQueue());
        this.retryDelayMs = FIRST_RETRY_DELAY_MS;
      } catch {
        this.scheduleRetry();
      }
      this.state.update({ isSyncing: false });
    });
    return this.lastSync;
  }

  /** Removes the user's queue, trials and drafts from the device. */
  async erase(): Promise<void> {
    await Promise.all([this.queue.clear(), this.trials.clear(), this.drafts.clear()]);
  }

  private async uploadQueue(): Promise<void> {
    const uploads = (await this.queue.load()).filter((upload) => upload.syncState === 'local');
    for (let index = 0; index < uploads.length && this.isActive; index += LIMITS.runsPerSync) {
      this.state.update({ isSyncing: true });
      await this.uploadBatch(uploads.slice(index, index + LIMITS.runsPerSync));
    }
  }

  private async uploadBatch(uploads: QueuedUpload[]): Promise<void> {
    const receipt = await this.sendBatch(createSyncBatch(uploads));
    const answers = [...receipt.runs, ...receipt.courseFigures];
    const storedIds = new Set(answers.filter((answer) => answer.status === 'stored').map((answer) => answer.id));
    await this.queue.calibrate(receipt.serverTime, Date.now());

    // The trial gains a run before the queue loses it, so the dog never appears unscored in between.
    await this.trials.applyUploads(uploads.filter((upload) => storedIds.has(upload.id)));
    await this.queue.applyAnswers(answers);
    this.onAnswers(answers);
  }

  private scheduleRetry(): void {
    if (!this.isActive) return;
    this.retryTimer = setTimeout(() => void this.sync(), this.retryDelayMs);
    this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }
}
