import { setImmediate, setTimeout } from 'node:timers/promises';

/** Under load, calls start at least this far apart, so that a busy server sends fewer queries. A lone read delays none. */
const BUSY_INTERVAL_MS = 3;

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
  private busyInterval: Promise<void> | undefined;

  constructor(private readonly readValues: (keys: string[]) => Promise<Map<string, Value>>) {}

  async readValue(key: string): Promise<Value | undefined> {
    const batch = (this.openBatch ??= this.createBatch());
    batch.keys.push(key);
    return (await batch.values).get(key);
  }

  private createBatch(): Batch<Value> {
    const keys: string[] = [];
    const values = Promise.all([this.previousRead, this.busyInterval]).then(async () => {
      // Requests that the event loop has already received join this batch.
      await setImmediate();
      this.openBatch = undefined;
      this.busyInterval = keys.length > 1 ? setTimeout(BUSY_INTERVAL_MS) : undefined;
      return this.readValues([...new Set(keys)]);
    });
    this.previousRead = Promise.allSettled([values]);
    return { keys, values };
  }
}
