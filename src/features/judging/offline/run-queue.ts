import { randomUUID } from 'expo-crypto';
import type { SyncAnswer } from '@/api/generated';
import { advanceClock, calibrateClock, type ConfirmationClock, INITIAL_CLOCK } from './confirmation-clock';
import { DamagedQueueStore } from './damaged-queue-store';
import { isQueuedUpload } from './is-queued-upload';
import { ObservableState } from './observable-state';
import { type Confirmation, hasSameTarget, type QueuedUpload, type UploadContent } from './queued-upload';
import { VersionedItem } from './versioned-item';

interface StoredQueue {
  /** Oldest first. */
  uploads: QueuedUpload[];
  clock: ConfirmationClock;
}

interface RunQueueState {
  status: 'loading' | 'ready' | 'unreadable';
  uploads: QueuedUpload[];
}

const EMPTY_QUEUE: StoredQueue = { uploads: [], clock: INITIAL_CLOCK };

function stampUpload(content: UploadContent, id: string, clock: ConfirmationClock): QueuedUpload {
  return { ...content, id, confirmedAt: new Date(clock.floorMs).toISOString(), syncState: 'local', refusalCode: null };
}

function appendUpload({ uploads, clock }: StoredQueue, { content, correctedAt }: Confirmation): StoredQueue {
  const nextClock = advanceClock(clock, correctedAt);
  return { uploads: [...uploads, stampUpload(content, randomUUID(), nextClock)], clock: nextClock };
}

/** Appends the confirmation with a later time than every queued version of the same run or course figures. */
function addConfirmation({ uploads, clock }: StoredQueue, { content, correctedAt }: Confirmation): StoredQueue {
  // A time above the floor came from a device clock that was ahead. Such a version is stamped anew, before this one.
  const futureVersions = uploads.filter(
    (upload) => hasSameTarget(upload, content) && Date.parse(upload.confirmedAt) > clock.floorMs,
  );
  const isCorrectedVersionQueued = uploads.some((upload) => upload.confirmedAt === correctedAt);
  const confirmations = [
    ...futureVersions.map((version) => ({ content: version, correctedAt: null })),
    { content, correctedAt: isCorrectedVersionQueued ? null : correctedAt },
  ];
  return confirmations.reduce(appendUpload, {
    uploads: uploads.filter((upload) => !futureVersions.includes(upload)),
    clock,
  });
}

function isClockInvalid(upload: QueuedUpload): boolean {
  return upload.refusalCode === 'RUN_CLOCK_INVALID';
}

function mergeUploads({ uploads, clock }: StoredQueue, salvagedUploads: QueuedUpload[]): StoredQueue {
  const missingUploads = salvagedUploads.filter(({ id }) => !uploads.some((upload) => upload.id === id));
  const floorMs = Math.max(clock.floorMs, ...missingUploads.map((upload) => Date.parse(upload.confirmedAt)));
  return { uploads: [...missingUploads, ...uploads], clock: { ...clock, floorMs } };
}

/**
 * One user's confirmations that the server has not stored yet.
 *
 * Storage is the only source of truth. Each change reads the item, writes it, and only then updates `state`, so
 * nothing is shown as saved before it is, an unreadable item is never overwritten, and a second browser tab's
 * uploads are kept. A method rejects when the read or the write fails.
 */
export class RunQueue {
  readonly state = new ObservableState<RunQueueState>({ status: 'loading', uploads: [] });
  readonly damagedQueues: DamagedQueueStore;
  private readonly item: VersionedItem<StoredQueue>;
  private lastChange: Promise<unknown> = Promise.resolve();
  /** Starts true, because an earlier launch may have been interrupted during a recovery. */
  private isSalvagePending = true;

  constructor(userId: string) {
    const key = `salto:run-queue:${userId}`;
    this.item = new VersionedItem(key, 1);
    this.damagedQueues = new DamagedQueueStore(key);
  }

  async load(): Promise<QueuedUpload[]> {
    return (await this.change((queue) => queue)).uploads;
  }

  /** Stores all of `confirmations` or none. */
  async add(confirmations: Confirmation[]): Promise<void> {
    await this.change((queue) => confirmations.reduce(addConfirmation, queue));
  }

  /** Removes the uploads that the server stored and marks the refused ones. An upload without an answer stays. */
  async applyAnswers(answers: SyncAnswer[]): Promise<void> {
    const answersById = new Map(answers.map((answer) => [answer.id, answer]));
    await this.change((queue) => ({
      ...queue,
      uploads: queue.uploads.flatMap((upload): QueuedUpload[] => {
        const answer = answersById.get(upload.id);
        if (!answer) return [upload];
        return answer.status === 'refused' ? [{ ...upload, syncState: 'refused', refusalCode: answer.code }] : [];
      }),
    }));
  }

  /**
   * Queues refused uploads again, with their original times. Those refused for their time are stamped anew, and all
   * at once, so that a correction stays later than the version it replaces.
   */
  async retry(uploadIds: string[]): Promise<void> {
    await this.change((queue) => {
      const needsNewStamps = queue.uploads.some((upload) => uploadIds.includes(upload.id) && isClockInvalid(upload));
      let { clock } = queue;
      const uploads = queue.uploads.map((upload): QueuedUpload => {
        if (needsNewStamps && isClockInvalid(upload)) {
          clock = advanceClock(clock, null);
          return stampUpload(upload, upload.id, clock);
        }
        return uploadIds.includes(upload.id) ? { ...upload, syncState: 'local', refusalCode: null } : upload;
      });
      return { uploads, clock };
    });
  }

  async discard(uploadId: string): Promise<void> {
    await this.change((queue) => ({ ...queue, uploads: queue.uploads.filter((upload) => upload.id !== uploadId) }));
  }

  /** Never rejects: after a failure the previous offset stays in use. */
  async calibrate(serverTime: string, receivedAtMs: number): Promise<void> {
    await this.change((queue) => {
      const clock = calibrateClock(queue.clock, serverTime, receivedAtMs);
      return clock === queue.clock ? queue : { ...queue, clock };
    }).catch(() => undefined);
  }

  /** Archives the item if it is unreadable, then queues the readable uploads of every archived item. */
  async recover(): Promise<void> {
    await this.runExclusively(() => this.read().catch(() => this.damagedQueues.archiveQueue()));
    this.isSalvagePending = true;
    await this.salvage();
    await this.load();
  }

  /** Queues the readable uploads of every archived item, under their original ids and times. */
  async salvage(): Promise<void> {
    if (!this.isSalvagePending) return;
    await this.damagedQueues.salvage((uploads) => this.change((queue) => mergeUploads(queue, uploads)));
    this.isSalvagePending = false;
  }

  async clear(): Promise<void> {
    await this.runExclusively(() => this.item.remove());
    await this.damagedQueues.clear();
    await this.load();
  }

  private change(getNextQueue: (queue: StoredQueue) => StoredQueue): Promise<StoredQueue> {
    return this.runExclusively(async () => {
      const queue = await this.read();
      const nextQueue = getNextQueue(queue);
      if (nextQueue !== queue) await this.item.write(nextQueue);
      const nextState: RunQueueState = { status: 'ready', uploads: nextQueue.uploads };
      if (JSON.stringify(nextState) !== JSON.stringify(this.state.get())) this.state.set(nextState);
      return nextQueue;
    });
  }

  private async read(): Promise<StoredQueue> {
    try {
      const queue = (await this.item.read()) ?? EMPTY_QUEUE;
      if (!Array.isArray(queue.uploads) || !queue.clock) throw new Error('The run queue lacks uploads or clock.');
      if (!queue.uploads.every(isQueuedUpload)) throw new Error('The run queue has a malformed upload.');
      return queue;
    } catch (error) {
      this.state.update({ status: 'unreadable' });
      throw error;
    }
  }

  private runExclusively<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = this.lastChange.then(operation, operation);
    this.lastChange = result;
    return result;
  }
}
