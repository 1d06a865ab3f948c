import AsyncStorage from '@react-native-async-storage/async-storage';
import { ObservableValue } from '@/lib/observable-value';
import { type QueueSalvage, salvageQueue } from './queue-salvage';
import type { QueuedUpload } from './queued-upload';

export interface DamagedQueue extends QueueSalvage {
  key: string;
}

/**
 * Verbatim copies of one user's unreadable run queues. A copy is `archived` until its readable uploads are back in the
 * queue, then `salvaged` until the user discards it.
 */
export class DamagedQueueStore {
  readonly salvagedQueues = new ObservableValue<DamagedQueue[]>([]);

  constructor(private readonly queueKey: string) {}

  /** Moves the queue's text, unparsed, to a key of its own. */
  async archiveQueue(): Promise<void> {
    await moveItem(this.queueKey, `${this.queueKey}:archived:${Date.now()}`);
  }

  /** Passes the readable uploads of each archived copy to `enqueueUploads`. After an interruption, it passes them again. */
  async salvage(enqueueUploads: (uploads: QueuedUpload[]) => Promise<unknown>): Promise<void> {
    for (const { key, uploads } of await this.readCopies('archived')) {
      await enqueueUploads(uploads);
      await moveItem(key, key.replace(':archived:', ':salvaged:'));
    }
    await this.load();
  }

  async discard(key: string): Promise<void> {
    await AsyncStorage.removeItem(key);
    await this.load();
  }

  async clear(): Promise<void> {
    await AsyncStorage.multiRemove(await listKeys(`${this.queueKey}:`));
    await this.load();
  }

  private async load(): Promise<void> {
    this.salvagedQueues.set(await this.readCopies('salvaged'));
  }

  private async readCopies(stage: 'archived' | 'salvaged'): Promise<DamagedQueue[]> {
    const keys = await listKeys(`${this.queueKey}:${stage}:`);
    return Promise.all(keys.map(async (key) => ({ key, ...salvageQueue((await AsyncStorage.getItem(key)) ?? '') })));
  }
}

async function listKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** Removes `sourceKey` only after its text is stored under `targetKey`. */
async function moveItem(sourceKey: string, targetKey: string): Promise<void> {
  const text = await AsyncStorage.getItem(sourceKey);
  if (text !== null) await AsyncStorage.setItem(targetKey, text);
  await AsyncStorage.removeItem(sourceKey);
}
