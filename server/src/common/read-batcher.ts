import { setImmediate, setTimeout } from 'node:timers/promises';

/** Under load, a batch stays open at least this long, so that a busy server sends fewer queries. A lone read does not wait. */
const BUSY_COLLECTION_MS = 3;

interface Batch<Value> {
  keys: string[];
  values: Promise<Map<string, Value>>;
}

/**
 * Coalesces concurrent reads into one call of `readValues` at a time. A read never joins a call that has already
 * started, so its value is never older than the read itself.
 */
export class ReadBatcher<Value> {
  private openBatch: Batch<Value> | undefined;
  private previousRead: Promise<unknown> = Promise.resolve();
  private isBusy = false;

  constructor(private readonly readValues: (keys: string[]) => Promise<Map<string, Value>>) {}

  async readValue(key: string): Promise<Value | undefined> {
    const batch = (this.openBatch ??= this.createBatch());
    batch.keys.push(key);
    return (await batch.values).get(key);
  }

  private createBatch(): Batch<Value> {
    const keys: string[] = [];
    const collection = this.isBusy ? setTimeout(BUSY_COLLECTION_MS) : undefined;
    const values = Promise.all([this.previousRead, collection]).then(async () => {
      // Requests that the event loop has already received join this batch.
      await setImmediate();
      this.openBatch = undefined;
      this.isBusy = keys.length > 1;
      return this.readValues([...new Set(keys)]);
    });
    this.previousRead = Promise.allSettled([values]);
    return { keys, values };
  }
}
