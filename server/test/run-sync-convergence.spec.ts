import fc from 'fast-check';
import { expect, it } from 'vitest';
import { RunConfirmation } from '../src/runs/run-confirmation.entity.js';
import { Run } from '../src/runs/run.entity.js';
import { createRing, createRunUpload, getMinutesAgo } from './support/ring.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();

const ENTRY_COUNT = 3;
const PROPERTY_OPTIONS = { seed: 2027, numRuns: 20 };

/** Few entries and few distinct times make overwrites and ties frequent. */
const confirmationsArbitrary = fc.uniqueArray(
  fc.record({
    id: fc.uuid({ version: 4 }),
    entryIndex: fc.nat(ENTRY_COUNT - 1),
    isFromAdmin: fc.boolean(),
    minutesAgo: fc.nat(3),
    isVoid: fc.boolean(),
    faults: fc.nat(5),
  }),
  { selector: (confirmation) => confirmation.id, minLength: 4, maxLength: 12 },
);

/** Each confirmation is delivered once or twice, in any order, split into batches of any size. */
const scenarioArbitrary = confirmationsArbitrary.chain((confirmations) =>
  fc.record({
    confirmations: fc.constant(confirmations),
    deliveries: fc.subarray(confirmations).chain((repetitions) => {
      const deliveries = [...confirmations, ...repetitions];
      return fc.shuffledSubarray(deliveries, { minLength: deliveries.length });
    }),
    batchSize: fc.integer({ min: 1, max: 8 }),
  }),
);

type Confirmations = typeof confirmationsArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Ring = Awaited<ReturnType<typeof createRing>>;

async function deliverBatch(ring: Ring, confirmations: Confirmations) {
  const deliverFromDevice = (isAdmin: boolean) => {
    const uploads = confirmations
      .filter(({ isFromAdmin }) => isFromAdmin === isAdmin)
      .map(({ id, entryIndex, minutesAgo, isVoid, faults }) =>
        createRunUpload(ring.entries[entryIndex]!, { id, isVoid, faults, confirmedAt: getMinutesAgo(minutesAgo) }),
      );
    return ring.syncRuns(uploads, isAdmin ? ring.admin : ring.judge);
  };
  await Promise.all([deliverFromDevice(true), deliverFromDevice(false)]);
}

/** Returns the runs and the log that `deliveries` produce in an empty trial. */
async function getFinalState(ring: Ring, deliveries: Confirmations, batchSize: number) {
  await server.manager.deleteAll(Run);
  await server.manager.deleteAll(RunConfirmation);
  for (let index = 0; index < deliveries.length; index += batchSize) {
    await deliverBatch(ring, deliveries.slice(index, index + batchSize));
  }
  const runs = (await ring.listRuns()).map(({ id: _id, ...values }) => values);
  return { runs, log: await ring.getRunLog() };
}

it('ends in the same runs and log for any order, repetition and batching', async () => {
  const ring = await createRing(server, ENTRY_COUNT);

  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, async ({ confirmations, deliveries, batchSize }) => {
      const expectedState = await getFinalState(ring, confirmations, confirmations.length);
      expect(await getFinalState(ring, deliveries, batchSize)).toEqual(expectedState);
    }),
    PROPERTY_OPTIONS,
  );
});

it("keeps each entry's last confirmation and logs every other", async () => {
  const ring = await createRing(server, ENTRY_COUNT);

  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, async ({ confirmations, deliveries, batchSize }) => {
      const oldestFirst = confirmations.toSorted(
        (left, right) => right.minutesAgo - left.minutesAgo || (left.id < right.id ? -1 : 1),
      );
      const winners = [...new Map(oldestFirst.map((version) => [version.entryIndex, version])).values()];
      const losers = confirmations.filter((version) => !winners.includes(version));

      const { runs, log } = await getFinalState(ring, deliveries, batchSize);
      const overwritten = log.histories.flatMap(({ versions }) => versions.filter(({ state }) => state !== 'current'));
      expect(new Set(runs.map((run) => run.confirmationId))).toEqual(
        new Set(winners.filter(({ isVoid }) => !isVoid).map(({ id }) => id)),
      );
      expect(new Set(overwritten.map(({ id }) => id))).toEqual(new Set(losers.map(({ id }) => id)));
    }),
    PROPERTY_OPTIONS,
  );
});
