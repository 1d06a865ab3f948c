import { use, useSyncExternalStore } from 'react';
import { JudgingSessionContext } from './run-sync-provider';

interface RunQueueActions {
  /** Uploads the queue and resolves to the number of confirmations left. Rejects when the queue is unreadable. */
  syncRuns: () => Promise<number>;
  /** Removes the user's queue, downloaded trials and drafts from this device. */
  eraseJudgingData: () => Promise<void>;
}

const subscribeToNothing = () => () => undefined;

/** Counts the confirmations that exist only on this device, refused ones included. Zero for a visitor. */
export function useUnsyncedRunCount(): number {
  const queueState = use(JudgingSessionContext)?.queue.state;
  return useSyncExternalStore(queueState?.subscribe ?? subscribeToNothing, () => queueState?.get().uploads.length ?? 0);
}

/** For sign-out and account deletion. */
export function useRunQueueActions(): RunQueueActions {
  const session = use(JudgingSessionContext);
  return {
    async syncRuns() {
      if (!session) return 0;
      await session.sync();
      return (await session.queue.load()).length;
    },
    async eraseJudgingData() {
      await session?.erase();
    },
  };
}
