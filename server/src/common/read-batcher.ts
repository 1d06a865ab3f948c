import { setImmediate } from 'node:timers/promises';

interface Batch<Value> {
  keys: Set<string>;
  values: Promise<Map<string, Value>>;
}

/**
 * Coalesces concurrent reads into one call of `readValues` at a time. A read never joins a call that has already
 * started, so its value is never older than the read itself.
 */
export class ReadBatcher<Value> {
  private openBatch: Batch<Value> | undefined;
  private previousRead: Promise<unknown> = Promise.resolve();

  constructor(private readonly readValues: (keys: string[]) => Promise<Map<string, Value>>) {}

  async readValue(key: string): Promise<Value | undefined> {
    const batch = (this.openBatch ??= this.createBatch());
    batch.keys.add(key);
    return (await batch.values).get(key);
  }

  private createBatch(): Batch<Value> {
    const keys = new Set<string>();
    const values = this.previousRead.then(async () => {
      // Requests that the event loop has already received join this batch.
      await setImmediate();
      this.openBatch = undefined;
      return this.readValues([...keys]);
    });
    this.previousRead = Promise.allSettled([values]);
    return { keys, values };
  }
}
