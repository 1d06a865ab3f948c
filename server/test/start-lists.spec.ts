import { describe, expect, it } from 'vitest';
import { Entry } from '../src/entries/entry.entity.js';
import { Participant } from '../src/entries/participant.entity.js';
import type { EventStatus } from '../src/events/event.entity.js';
import type { Trial } from '../src/events/trial.entity.js';
import type { ManagedStartList } from '../src/start-lists/start-lists.schemas.js';
import { syncStartLists } from '../src/start-lists/sync-start-lists.js';
import { createFactories } from './support/factories.js';
import { createOrganiserFixture } from './support/organiser-fixture.js';
import { listNoticeTypes } from './support/received-notices.js';
import { findStartOrder } from './support/start-order.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
const factories = createFactories(server);

async function createFixture(status: EventStatus = 'entries_closed') {
  const fixture = await createOrganiserFixture(server, { status });
  const { client, event } = fixture;
  const trial = await factories.createTrial(event);
  const path = `/events/${event.id}/start-lists`;

  async function getStarters({ id } = trial): Promise<ManagedStartList['starters']> {
    return (await client.get(`/trials/${id}/start-order`).expect(200)).body.starters;
  }

  return {
    ...fixture,
    trial,
    getStarters,
    getDogNames: async () => (await getStarters()).map((starter) => starter.dogName),
    generateLists: (trials: Trial[] = [trial], version = 0) =>
      client.post(`${path}/generate`).send({ startLists: trials.map(({ id }) => ({ trialId: id, version })) }),
    publishLists: (trials: Trial[] = [trial]) =>
      client.post(`${path}/publish`).send({ trialIds: trials.map(({ id }) => id) }),
    saveOrder: (entries: Entry[], version = 1) =>
      client.put(`/trials/${trial.id}/start-order`).send({ version, entryIds: entries.map(({ id }) => id) }),
  };
}

function syncTrials(trials: Trial[]) {
  const trialIds = trials.map(({ id }) => id);
  return server.manager.transaction((manager) => syncStartLists(manager, trialIds));
}

describe('generating', () => {
  it('lists only accepted entries', async () => {
    const { trial, createEntries, generateLists, getDogNames } = await createFixture();
    const [, submitted] = await createEntries(trial, ['A', 'B']);
    await server.manager.update(Entry, submitted.id, { status: 'submitted' });

    await generateLists().expect(204);

    expect(await getDogNames()).toEqual(['A']);
  });

  it('numbers the bibs in running order', async () => {
    const { trial, createEntries, generateLists, getStarters } = await createFixture();
    await createEntries(trial, ['A', 'B', 'C']);

    await generateLists().expect(204);

    expect((await getStarters()).map((starter) => starter.bib)).toEqual([1, 2, 3]);
  });

  it('gives a dog one bib for the whole event', async () => {
    const { event, trial, createEntries, generateLists, getStarters } = await createFixture();
    const jumping = await factories.createTrial(event, { discipline: 'jumping', sequenceIndex: 1 });
    const dog = await factories.createDog(await factories.createUser(), { name: 'Both' });
    await factories.createEntry(trial, dog);
    await factories.createEntry(jumping, dog);
    await createEntries(jumping, ['Jumping only']);

    await generateLists([jumping, trial]).expect(204);

    const bibs = Object.fromEntries((await getStarters(jumping)).map(({ dogName, bib }) => [dogName, bib]));
    expect(bibs).toEqual({ Both: 1, 'Jumping only': 2 });
  });

  it('never passes the bib of a withdrawn dog to another', async () => {
    const { trial, createEntries, generateLists, getStarters } = await createFixture();
    const [withdrawn] = await createEntries(trial, ['A']);
    await generateLists().expect(204);
    await server.manager.update(Entry, withdrawn.id, { status: 'withdrawn' });
    await createEntries(trial, ['B']);

    await generateLists([trial], 1).expect(204);

    expect(await getStarters()).toMatchObject([{ dogName: 'B', bib: 2 }]);
  });

  it('runs a dog in heat last', async () => {
    const { trial, createEntries, generateLists, getDogNames } = await createFixture();
    const [inHeat] = await createEntries(trial, ['A', 'B', 'C', 'D']);
    await server.manager.update(Participant, inHeat.participantId, { isInHeat: true });

    await generateLists().expect(204);

    expect((await getDogNames()).at(-1)).toBe('A');
  });

  it("spaces a handler's own dog from one that they run for another owner", async () => {
    const { trial, createEntries, generateLists, getDogNames } = await createFixture();
    const [, otherOwnersEntry] = await createEntries(trial, ['A', 'B', 'C', 'D', 'E']);
    await server.manager.update(Participant, otherOwnersEntry.participantId, { handlerName: 'handler of á' });

    await generateLists().expect(204);

    const dogNames = await getDogNames();
    expect(Math.abs(dogNames.indexOf('A') - dogNames.indexOf('B'))).toBe(4);
  });

  it('refuses to replace a list that changed since it was read', async () => {
    const { trial, generateLists } = await createFixture();
    await generateLists().expect(204);

    expect((await generateLists([trial], 0)).body.code).toBe('START_LIST_VERSION_STALE');
  });

  it('refuses a trial that has runs', async () => {
    const { trial, createEntries, generateLists } = await createFixture('running');
    const [entry] = await createEntries(trial, ['A']);
    await factories.createStartList(trial, [entry]);
    await factories.createRun(entry);

    expect((await generateLists([trial], 1)).body.code).toBe('START_LIST_HAS_RUNS');
  });
});

describe('reordering', () => {
  it('keeps a manual order for the organiser and the judge when a dog is in heat', async () => {
    const { club, trial, createEntries, saveOrder, getDogNames } = await createFixture();
    const [a, b, c, d] = await createEntries(trial, ['A', 'B', 'C', 'D']);
    await server.manager.update(Participant, b.participantId, { isInHeat: true });
    await factories.createStartList(trial, [a, c, d, b]);

    await saveOrder([d, a, c, b]).expect(200);

    expect(await getDogNames()).toEqual(['D', 'A', 'C', 'B']);
    const judge = await factories.createMember(club, 'judge');
    const { body } = await server.createClient(judge).get(`/judging/trials/${trial.id}`);
    expect(body.trials[0].starters).toMatchObject(['D', 'A', 'C', 'B'].map((dogName) => ({ dogName })));
  });

  it('reads an upper-case trial id as the same trial', async () => {
    const { trial, createEntries, getStarters } = await createFixture();
    await factories.createStartList(trial, await createEntries(trial, ['A']));

    expect(await getStarters({ ...trial, id: trial.id.toUpperCase() })).toMatchObject([{ dogName: 'A' }]);
  });

  it('refuses a save based on an older version', async () => {
    const { trial, createEntries, saveOrder } = await createFixture();
    const [a, b] = await createEntries(trial, ['A', 'B']);
    await factories.createStartList(trial, [a, b]);
    await saveOrder([b, a]).expect(200);

    expect((await saveOrder([a, b])).body.code).toBe('START_LIST_VERSION_STALE');
  });

  it('refuses an order that repeats one entry and omits another', async () => {
    const { trial, createEntries, saveOrder } = await createFixture();
    const [a, b] = await createEntries(trial, ['A', 'B']);
    await factories.createStartList(trial, [a, b]);

    expect((await saveOrder([a, a])).body.code).toBe('START_LIST_VERSION_STALE');
  });

  it('notifies only the handlers whose position changed', async () => {
    const { trial, createEntries, saveOrder } = await createFixture();
    const [a, b, c] = await createEntries(trial, ['A', 'B', 'C']);
    await factories.createStartList(trial, [a, b, c]);

    await saveOrder([a, c, b]).expect(200);

    const noticeTypes = await Promise.all([a, b, c].map((entry) => listNoticeTypes(server, entry.handlerId)));
    expect(noticeTypes).toEqual([[], ['start_list_changed'], ['start_list_changed']]);
  });

  it('notifies nobody while the list is unpublished', async () => {
    const { trial, createEntries, generateLists, saveOrder } = await createFixture();
    const [a, b] = await createEntries(trial, ['A', 'B']);
    await generateLists().expect(204);

    await saveOrder([a, b], 1).expect(200);
    await saveOrder([b, a], 2).expect(200);

    expect(await listNoticeTypes(server, a.handlerId)).toEqual([]);
  });
});

describe('publishing', () => {
  it('refuses while entries are open', async () => {
    const { generateLists, publishLists } = await createFixture('published');
    await generateLists().expect(204);

    expect((await publishLists()).body.code).toBe('START_LIST_ENTRIES_STILL_OPEN');
  });

  it('publishes once the clock has closed entries', async () => {
    const { generateLists, publishLists, getManagedEvent } = await createFixture('published');
    await generateLists().expect(204);
    server.clock.setTime('2027-03-20T23:59:00Z');

    await publishLists().expect(204);

    expect((await getManagedEvent()).trials).toMatchObject([{ startListPublished: true }]);
  });

  it('refuses a list that is not generated', async () => {
    const { publishLists } = await createFixture();

    expect((await publishLists()).body.code).toBe('START_LIST_NOT_GENERATED');
  });

  it('notifies a handler once for several lists and a repeated request', async () => {
    const { event, trial, generateLists, publishLists } = await createFixture();
    const trials = [trial, await factories.createTrial(event, { discipline: 'jumping' })];
    const dog = await factories.createDog(await factories.createUser());
    for (const enteredTrial of trials) await factories.createEntry(enteredTrial, dog);
    await generateLists(trials).expect(204);

    await publishLists(trials).expect(204);
    await publishLists(trials).expect(204);

    expect(await listNoticeTypes(server, dog.ownerId)).toEqual(['start_lists_published']);
  });

  it('removes a dog that withdrew after generation', async () => {
    const { event, trial, createEntries, generateLists, publishLists } = await createFixture('published');
    const handler = await factories.createUser();
    const entryIds = [(await factories.createEntry(trial, await factories.createDog(handler))).id];
    const [remaining] = await createEntries(trial, ['A']);
    await generateLists().expect(204);
    await server.createClient(handler).post(`/events/${event.id}/entries/withdraw`).send({ entryIds }).expect(204);
    server.clock.setTime(event.entryClose);

    await publishLists().expect(204);

    expect(await findStartOrder(server, trial.id)).toEqual([remaining.id]);
  });
});

describe('syncStartLists', () => {
  it('appends a newly accepted entry with the next bib', async () => {
    const { trial, createEntries, getStarters } = await createFixture();
    await factories.createStartList(trial, await createEntries(trial, ['A', 'B']));
    await createEntries(trial, ['C']);

    await syncTrials([trial]);

    expect((await getStarters()).at(-1)).toMatchObject({ dogName: 'C', bib: 3 });
  });

  it('moves an entry between two lists', async () => {
    const { event, trial, createEntries } = await createFixture();
    const target = await factories.createTrial(event, { level: 2 });
    const [moved, remaining] = await createEntries(trial, ['A', 'B']);
    await factories.createStartList(trial, [moved, remaining]);
    await factories.createStartList(target, []);
    await server.manager.update(Entry, moved.id, { trialId: target.id });

    await syncTrials([trial, target]);

    expect(await findStartOrder(server, trial.id)).toEqual([remaining.id]);
    expect(await findStartOrder(server, target.id)).toEqual([moved.id]);
  });

  it('keeps the version of an unchanged list', async () => {
    const { trial, createEntries, getManagedEvent } = await createFixture();
    await factories.createStartList(trial, await createEntries(trial, ['A']));

    await syncTrials([trial]);

    expect((await getManagedEvent()).trials).toMatchObject([{ startListVersion: 1 }]);
  });

  it('does not create a list that was never generated', async () => {
    const { trial, createEntries } = await createFixture();
    await createEntries(trial, ['A']);

    await syncTrials([trial]);

    expect(await findStartOrder(server, trial.id)).toEqual([]);
  });
});
