import { expect, it, vi } from 'vitest';
import { ReadBatcher } from './read-batcher.js';

type ReadValues = (keys: string[]) => Promise<Map<string, string>>;

it('reads concurrent keys in one call, without duplicates', async () => {
  const readValues = vi.fn<ReadValues>(async (keys: string[]) => new Map(keys.map((key) => [key, key.toUpperCase()])));
  const batcher = new ReadBatcher(readValues);

  const values = await Promise.all(['a', 'b', 'a'].map((key) => batcher.readValue(key)));

  expect(values).toEqual(['A', 'B', 'A']);
  expect(readValues.mock.calls).toEqual([[['a', 'b']]]);
});

it('never answers a read from a call that started before it', async () => {
  let storedValue = 'old';
  let laterRead: Promise<string | undefined> | undefined;
  const batcher: ReadBatcher<string> = new ReadBatcher(async () => {
    const values = new Map([['key', storedValue]]);
    storedValue = 'new';
    laterRead ??= batcher.readValue('key');
    return values;
  });

  expect([await batcher.readValue('key'), await laterRead]).toEqual(['old', 'new']);
});

it('reads again after a failed call', async () => {
  const readValues = vi
    .fn<ReadValues>(async () => new Map([['key', 'value']]))
    .mockRejectedValueOnce(new Error('Connection lost'));
  const batcher = new ReadBatcher(readValues);

  await expect(batcher.readValue('key')).rejects.toThrow('Connection lost');
  await expect(batcher.readValue('key')).resolves.toBe('value');
});
