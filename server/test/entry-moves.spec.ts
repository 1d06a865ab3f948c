import { describe, expect, it } from 'vitest';
import { Dog } from '../src/dogs/dog.entity.js';
import { interleaveWithTransaction } from './support/concurrent-transaction.js';
import { createEntryFixture } from './support/entry-fixture.js';
import { createFactories } from './support/factories.js';
import { findStartOrder } from './support/start-order.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
const { createDog, createTrial, createEntry, createStartList } = createFactories(server);

describe('move', () => {
  it('takes the dog from one start list to the other', async () => {
    const { event, trial, dog, postReviewAction } = await createEntryFixture(server);
    const targetTrial = await createTrial(event, { level: 2 });
    const entry = await createEntry(trial, dog);
    await createStartList(trial, [entry]);
    await createStartList(targetTrial, []);

    await postReviewAction('move', { moves: [{ entryId: entry.id, trialId: targetTrial.id }] }).expect(204);

    expect([await findStartOrder(server, trial.id), await findStartOrder(server, targetTrial.id)]).toEqual([
      [],
      [entry.id],
    ]);
  });

  it("to another size updates the dog's size category", async () => {
    const { event, trial, dog, postReviewAction } = await createEntryFixture(server);
    const entry = await createEntry(trial, dog);
    const targetTrial = await createTrial(event, { sizeCategory: 'I' });

    await postReviewAction('move', { moves: [{ entryId: entry.id, trialId: targetTrial.id }] });

    expect(await server.manager.findOneBy(Dog, { id: dog.id })).toMatchObject({ sizeCategory: 'I' });
  });

  it('of two entries to another size notifies the owner once', async () => {
    const { event, trial, dog, postReviewAction, findNotices } = await createEntryFixture(server);
    const agilityEntry = await createEntry(trial, dog);
    const jumpingEntry = await createEntry(await createTrial(event, { discipline: 'jumping' }), dog);
    const agility = await createTrial(event, { sizeCategory: 'I' });
    const jumping = await createTrial(event, { sizeCategory: 'I', discipline: 'jumping' });

    await postReviewAction('move', {
      moves: [
        { entryId: agilityEntry.id, trialId: agility.id },
        { entryId: jumpingEntry.id, trialId: jumping.id },
      ],
    });

    expect(await findNotices()).toMatchObject([{ type: 'entry_moved', params: { isSizeChanged: true } }]);
  });

  it('to another size does not deadlock with a rename of the dog', async () => {
    const { event, trial, dog, postReviewAction } = await createEntryFixture(server);
    const entry = await createEntry(trial, dog);
    const targetTrial = await createTrial(event, { sizeCategory: 'I' });

    const response = await interleaveWithTransaction(server, {
      firstWrite: (manager) => manager.update(Dog, dog.id, { heightCm: 44 }),
      sendRequest: () => postReviewAction('move', { moves: [{ entryId: entry.id, trialId: targetTrial.id }] }),
      secondWrite: (manager) => manager.update(Dog, dog.id, { name: 'Chispa' }),
    });

    expect(response.status).toBe(204);
  });

  it('reuses a withdrawn entry in the target trial', async () => {
    const { event, trial, dog, postReviewAction, findEntries } = await createEntryFixture(server);
    const targetTrial = await createTrial(event, { level: 2 });
    await createEntry(targetTrial, dog, { status: 'withdrawn' });
    const entry = await createEntry(trial, dog);

    await postReviewAction('move', { moves: [{ entryId: entry.id, trialId: targetTrial.id }] });

    expect(await findEntries()).toMatchObject([
      { trialId: trial.id, status: 'withdrawn' },
      { trialId: targetTrial.id, status: 'accepted' },
    ]);
  });

  it('is refused when the dog is already in the target trial', async () => {
    const { event, trial, dog, postReviewAction } = await createEntryFixture(server);
    const { trialId } = await createEntry(await createTrial(event, { level: 2 }), dog);
    const entry = await createEntry(trial, dog);

    const { body } = await postReviewAction('move', { moves: [{ entryId: entry.id, trialId }] });
    expect(body.code).toBe('ENTRY_ALREADY_EXISTS');
  });

  it('is refused when the target trial is full', async () => {
    const { event, trial, handler, dog, postReviewAction } = await createEntryFixture(server);
    const { trialId } = await createEntry(
      await createTrial(event, { level: 2, entryLimit: 1 }),
      await createDog(handler),
    );
    const entry = await createEntry(trial, dog);

    const { body } = await postReviewAction('move', { moves: [{ entryId: entry.id, trialId }] });
    expect(body.code).toBe('ENTRY_LIMIT_REACHED');
  });

  it('is refused when the target trial is in another event', async () => {
    const { trial, dog, postReviewAction } = await createEntryFixture(server);
    const other = await createEntryFixture(server);
    const entry = await createEntry(trial, dog);

    const { body } = await postReviewAction('move', { moves: [{ entryId: entry.id, trialId: other.trial.id }] });
    expect(body.errors).toMatchObject([{ field: 'moves' }]);
  });
});
