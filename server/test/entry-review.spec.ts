import { describe, expect, it } from 'vitest';
import { Dog } from '../src/dogs/dog.entity.js';
import { Entry } from '../src/entries/entry.entity.js';
import { License } from '../src/licenses/license.entity.js';
import { StartPosition } from '../src/start-lists/start-position.entity.js';
import { User } from '../src/users/user.entity.js';
import { interleaveWithTransaction } from './support/concurrent-transaction.js';
import { createEntryFixture } from './support/entry-fixture.js';
import { createFactories } from './support/factories.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
const { createDog, createTrial, createEntry, createStartList, createRun } = createFactories(server);

const SUBMITTED = { status: 'submitted' } as const;

async function findStartOrder(trialId: string) {
  const positions = await server.manager.find(StartPosition, { where: { trialId }, order: { order: 'ASC' } });
  return positions.map(({ entryId }) => entryId);
}

describe('list', () => {
  it('groups entries by dog, with the contact and the note', async () => {
    const { event, trial, handler, submitEntries, getReview } = await createEntryFixture(server);
    const jumping = await createTrial(event, { discipline: 'jumping' });
    await submitEntries({ trialIds: [jumping.id, trial.id], note: 'Late arrival' });

    expect((await getReview()).participants).toMatchObject([
      {
        owner: { email: handler.email },
        note: 'Late arrival',
        entries: [{ trialId: trial.id }, { trialId: jumping.id }],
      },
    ]);
  });

  it('counts only submitted and accepted entries per trial', async () => {
    const { trial, handler, getReview } = await createEntryFixture(server);
    for (const status of ['submitted', 'accepted', 'rejected', 'withdrawn'] as const) {
      await createEntry(trial, await createDog(handler), { status });
    }

    expect((await getReview()).trials).toMatchObject([{ activeCount: 2, acceptedCount: 1 }]);
  });

  it('warns about a license revoked after submission', async () => {
    const { license, submitEntries, getReview } = await createEntryFixture(server);
    await submitEntries();
    await server.manager.update(License, license.id, { status: 'rejected' });

    expect((await getReview()).participants).toMatchObject([
      { license: null, entries: [{ warnings: ['license_missing'] }] },
    ]);
  });
});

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

    expect(await findStartOrder(trial.id)).toEqual([listedEntry.id, lateEntry.id]);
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
  it('gives the handler the reason', async () => {
    const { trial, dog, handlerClient, postReviewAction, findNotices } = await createEntryFixture(server);
    const entry = await createEntry(trial, dog, SUBMITTED);

    await postReviewAction('reject', { entryIds: [entry.id], reason: 'Unpaid' });

    const { body } = await handlerClient.get('/entries');
    expect(body.items[0].participants[0].entries).toMatchObject([{ status: 'rejected', reason: 'Unpaid' }]);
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

    expect(await findStartOrder(trial.id)).toEqual([]);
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

describe('move', () => {
  it('takes the dog from one start list to the other', async () => {
    const { event, trial, dog, postReviewAction } = await createEntryFixture(server);
    const targetTrial = await createTrial(event, { level: 2 });
    const entry = await createEntry(trial, dog);
    await createStartList(trial, [entry]);
    await createStartList(targetTrial, []);

    await postReviewAction('move', { moves: [{ entryId: entry.id, trialId: targetTrial.id }] }).expect(204);

    expect([await findStartOrder(trial.id), await findStartOrder(targetTrial.id)]).toEqual([[], [entry.id]]);
  });

  it('to another size updates the dog and tells its owner once', async () => {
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

    expect(await server.manager.findOneBy(Dog, { id: dog.id })).toMatchObject({ sizeCategory: 'I' });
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

it('sends a message once to each handler with an active entry', async () => {
  const fixture = await createEntryFixture(server);
  await createEntry(fixture.trial, fixture.dog);
  await createEntry(fixture.trial, await createDog(fixture.handler), SUBMITTED);
  await createEntry(fixture.trial, (await fixture.createCompetitor()).dog, { status: 'withdrawn' });

  const { body } = await fixture.postReviewAction('messages', { message: 'Parking opens at 8:00.' });

  expect(body).toEqual({ recipientCount: 1 });
  expect(await fixture.findNotices()).toMatchObject([{ params: { message: 'Parking opens at 8:00.' } }]);
});

describe('CSV export', () => {
  async function exportCsv(language: string) {
    const { event, trial, handler, dog, staffClient } = await createEntryFixture(server, {
      dog: { name: '=1+1', heightCm: 41.5 },
    });
    await server.manager.update(User, handler.id, { name: 'João Muñoz' });
    await createEntry(trial, dog);
    return (await staffClient.get(`/events/${event.id}/entries/export`).query({ language })).body.content as string;
  }

  it('keeps accents, behind a byte order mark', async () => {
    expect(await exportCsv('en')).toMatch(/^\uFEFFDate,.*,João Muñoz,/s);
  });

  it('keeps a dog named like a formula as text', async () => {
    expect(await exportCsv('en')).toContain(",'=1+1,");
  });

  it('uses semicolons and a decimal comma in Portuguese', async () => {
    expect(await exportCsv('pt')).toContain(';Shetland Sheepdog;41,5;');
  });

  it('groups the digits of the microchip', async () => {
    expect(await exportCsv('en')).toMatch(/,941( \d{3}){4},/);
  });
});
