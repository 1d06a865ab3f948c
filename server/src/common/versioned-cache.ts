import { LRUCache } from 'lru-cache';

/** Holds the value of each key's latest requested version. Concurrent requests for one version share one load. */
export class VersionedCache<Value> {
  private readonly items: LRUCache<string, { version: string; value: Promise<Value> }>;

  constructor(maximumItemCount: number) {
    this.items = new LRUCache({ max: maximumItemCount });
  }

  /**
   * Read `version` before calling this, so that the value that `loadValue` reads is never older than it.
   * `loadValue` receives the value that it replaces, if any.
   */
  getValue(
    key: string,
    version: string,
    loadValue: (previousValue?: Promise<Value>) => Promise<Value>,
  ): Promise<Value> {
    const item = this.items.get(key);
    if (item?.version === version) return item.value;

    const value = loadValue(item?.value);
    this.items.set(key, { version, value });
    value.catch(() => this.items.delete(key));
    return value;
  }
}
