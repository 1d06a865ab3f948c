import { createHash } from 'node:crypto';

/** A deterministic random source: each value is the hash of a counter. */
export class SeededRandom {
  private counter = 0;

  /** Returns a number from `min` (inclusive) to `max` (exclusive). */
  nextNumber(min = 0, max = 1): number {
    return min + (this.nextHash().readUInt32BE() / 2 ** 32) * (max - min);
  }

  /** Returns an integer from `min` to `max`, both inclusive. */
  nextInteger(min: number, max: number): number {
    return Math.floor(this.nextNumber(min, max + 1));
  }

  nextBoolean(probability: number): boolean {
    return this.nextNumber() < probability;
  }

  nextUuid(): string {
    return this.nextHash()
      .toString('hex')
      .replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
  }

  pickItem<Item>(items: readonly Item[]): Item {
    const item = items[this.nextInteger(0, items.length - 1)];
    if (item === undefined) throw new Error('items must not be empty.');
    return item;
  }

  shuffleItems<Item>(items: readonly Item[]): Item[] {
    return items
      .map((item) => ({ item, sortKey: this.nextNumber() }))
      .sort((left, right) => left.sortKey - right.sortKey)
      .map(({ item }) => item);
  }

  private nextHash(): Buffer {
    return createHash('sha256').update(String(this.counter++)).digest();
  }
}
