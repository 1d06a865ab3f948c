import { describe, expect, it } from 'vitest';
import { Entry } from '../src/entries/entry.entity.js';
import { createEntryFixture } from './support/entry-fixture.js';
import { createFactories } from './support/factories.js';
import { findStartOrder } from './support/start-order.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
const { createDog, createEntry, createStartList, createRun } = createFactories(server);

const SUBMITTED = { status: 'submitted' } as const;

describe('acceptance', () => {
  it('sends a handler one notice for two dogs', async () => {
    const { trial, handler, dog, postReviewAction, findNotices } = await createEntryFixture(server);
    const firstEntry = await createEntry(trial, dog, SUBMITTED);
    const secondEntry = await createEntry(trial, await createDog(handler, { name: 'Kira' }), SUBMITTED);

    await postReviewAction('accept', { entryIds: [firstEntry.id, secondEntry.id] });

    expect(await findNotices()).toMatchObject([
      { type: 'entries_accepted', params: { dogNames: ['Faísca', 'Kira'], entryCount: 2 } },
    ]);
  });

  it('stops at the limit, in order of submission', async () => {
    const { trial, handler, dog, postReviewAction, findEntries } = await createEntryFixture(server, {
      trial: { entryLimit: 1 },
    });
    const firstEntry = await createEntry(trial, dog, SUBMITTED);
    const secondEntry = await createEntry(trial, await createDog(handler), SUBMITTED);

    const { body } = await postReviewAction('accept', { entryIds: [secondEntry.id, firstEntry.id] });

    expect(body).toEqual({ acceptedCount: 1, waitlistedCount: 1 });
    expect(await findEntries()).toMatchObject([{ status: 'accepted' }]);
  });

  it('keeps the limit under simultaneous requests', async () => {
    const { trial, handler, postReviewAction } = await createEntryFixture(server, { trial: { entryLimit: 3 } });
    const entries = await Promise.all(
      Array.from({ length: 10 }, async () => createEntry(trial, await createDog(handler), SUBMITTED)),
    );

    await Promise.all(entries.map(({ id }) => postReviewAction('accept', { entryIds: [id] })));

    expect(await server.manager.countBy(Entry, { trialId: trial.id, status: 'accepted' })).toBe(3);
  });

  it.each(['withdrawn', 'rejected'] as const)('skips an entry that was meanwhile %s', async (status) => {
    const { trial, dog, postReviewAction, findEntries } = await createEntryFixture(server);
    const entry = await createEntry(trial, dog, { status });

    await postReviewAction('accept', { entryIds: [entry.id] }).expect(200);

    expect(await findEntries()).toMatchObject([{ status }]);
  });

  it('appends the dog to a published start list', async () => {
    const { trial, handler, dog, postReviewAction } = await createEntryFixture(server, {
      event: { status: 'entries_closed' },
    });
    const listedEntry = await createEntry(trial, await createDog(handler));
    await createStartList(trial, [listedEntry]);
    const lateEntry = await createEntry(trial, dog, SUBMITTED);

    await postReviewAction('accept', { entryIds: [lateEntry.id] });

    expect(await findStartOrder(server, trial.id)).toEqual([listedEntry.id, lateEntry.id]);
  });

  it('does not find an entry of another event', async () => {
    const { postReviewAction } = await createEntryFixture(server);
    const other = await createEntryFixture(server);
    const entry = await createEntry(other.trial, other.dog, SUBMITTED);

    expect((await postReviewAction('accept', { entryIds: [entry.id] })).status).toBe(404);
  });

  it('is refused in a trial with published results', async () => {
    const { trial, dog, postReviewAction } = await createEntryFixture(server, { trial: { resultsPublished: true } });
    const entry = await createEntry(trial, dog, SUBMITTED);

    expect((await postReviewAction('accept', { entryIds: [entry.id] })).body.code).toBe('ENTRY_LOCKED');
  });
});

describe('rejection', () => {
  it("shows the reason in the handler's entries", async () => {
    const { trial, dog, handlerClient, postReviewAction } = await createEntryFixture(server);
    const entry = await createEntry(trial, dog, SUBMITTED);

    await postReviewAction('reject', { entryIds: [entry.id], reason: 'Unpaid' });

    const { body } = await handlerClient.get('/entries');
    expect(body.items[0].participants[0].entries).toMatchObject([{ status: 'rejected', reason: 'Unpaid' }]);
  });

  it('notifies the handler of the reason', async () => {
    const { trial, dog, postReviewAction, findNotices } = await createEntryFixture(server);
    const entry = await createEntry(trial, dog, SUBMITTED);

    await postReviewAction('reject', { entryIds: [entry.id], reason: 'Unpaid' });

    expect(await findNotices()).toMatchObject([{ type: 'entries_rejected', params: { reason: 'Unpaid' } }]);
  });

  it('requires a reason', async () => {
    const { trial, dog, postReviewAction } = await createEntryFixture(server);
    const entry = await createEntry(trial, dog);

    const { body } = await postReviewAction('reject', { entryIds: [entry.id], reason: ' ' });
    expect(body.errors).toMatchObject([{ field: 'reason' }]);
  });

  it('removes the dog from a published start list', async () => {
    const { trial, dog, postReviewAction } = await createEntryFixture(server);
    const entry = await createEntry(trial, dog);
    await createStartList(trial, [entry]);

    await postReviewAction('reject', { entryIds: [entry.id], reason: 'Lame' });

    expect(await findStartOrder(server, trial.id)).toEqual([]);
  });

  it('is refused for an entry with a run', async () => {
    const { trial, dog, postReviewAction } = await createEntryFixture(server);
    const entry = await createEntry(trial, dog);
    await createRun(entry);

    expect((await postReviewAction('reject', { entryIds: [entry.id], reason: 'Lame' })).body.code).toBe('ENTRY_LOCKED');
  });

  it('is reversed to an acceptance', async () => {
    const { trial, dog, postReviewAction, findEntries } = await createEntryFixture(server);
    const entry = await createEntry(trial, dog, { status: 'rejected', reason: 'Unpaid' });

    await postReviewAction('reinstate', { entryIds: [entry.id] });

    expect(await findEntries()).toMatchObject([{ status: 'accepted', reason: null }]);
  });

  it('is reversed to the waitlist when the trial is full', async () => {
    const { trial, handler, dog, postReviewAction, findEntries, findNotices } = await createEntryFixture(server, {
      trial: { entryLimit: 1 },
    });
    const entry = await createEntry(trial, dog, { status: 'rejected' });
    await createEntry(trial, await createDog(handler));

    await postReviewAction('reinstate', { entryIds: [entry.id] });

    expect(await findEntries()).toMatchObject([SUBMITTED]);
    expect(await findNotices()).toMatchObject([{ type: 'entry_submitted', params: { waitlistedCount: 1 } }]);
  });
});
