import { describe, expect, it } from 'vitest';
import { Dog } from '../src/dogs/dog.entity.js';
import { Entry } from '../src/entries/entry.entity.js';
import { Event } from '../src/events/event.entity.js';
import { createResultsFixture, type ResultsFixture } from './support/results-fixture.js';
import { createRunUpload, getMinutesAgo } from './support/ring.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();

/** After the fixture's event, so that none of its entries is a future entry. */
const DELETION_TIME = '2027-03-05T12:00:00Z';

describe.each<[string, (fixture: ResultsFixture) => string]>([
  ['deleting a dog', ({ dogs }) => `/dogs/${dogs.Nina!.id}`],
  ["deleting its owner's account", () => '/me'],
])('%s', (_description, getDeletionPath) => {
  async function createFixture() {
    server.clock.setTime(DELETION_TIME);
    const fixture = await createResultsFixture(server);
    return {
      ...fixture,
      deleteDog: () => fixture.handlerClient.delete(getDeletionPath(fixture)).expect(204),
      findDog: () => server.manager.findOneByOrFail(Dog, { id: fixture.dogs.Nina!.id }),
    };
  }

  it('erases the name of a dog without results', async () => {
    const { createScoredTrial, deleteDog, findDog } = await createFixture();
    await createScoredTrial({ Nina: null });

    await deleteDog();

    expect((await findDog()).name).toBe('—');
  });

  it('keeps the name on a result that is not published yet', async () => {
    const { createScoredTrial, deleteDog, staffClient } = await createFixture();
    const trial = await createScoredTrial({ Nina: {} });

    await deleteDog();

    expect((await staffClient.get(`/trials/${trial.id}/results`)).body.items).toMatchObject([{ dogName: 'Nina' }]);
  });

  it('keeps the name on a published "did not start"', async () => {
    const { createScoredTrial, deleteDog, visitorClient } = await createFixture();
    const trial = await createScoredTrial({ Nina: null }, { resultsPublished: true });

    await deleteDog();

    const { body } = await visitorClient.get(`/trials/${trial.id}/results`);
    expect(body.items).toMatchObject([{ dogName: 'Nina', outcome: 'dns' }]);
  });

  it('withdraws a past accepted entry without a run', async () => {
    const { createScoredTrial, deleteDog } = await createFixture();
    const { entries } = await createScoredTrial({ Nina: null });

    await deleteDog();

    expect(await server.manager.findOneBy(Entry, { id: entries.Nina!.id })).toMatchObject({ status: 'withdrawn' });
  });

  it('removes that entry from the start list', async () => {
    const { createScoredTrial, deleteDog, staffClient } = await createFixture();
    const trial = await createScoredTrial({ Nina: null, Rex: {} });

    await deleteDog();

    const { body } = await staffClient.get(`/trials/${trial.id}/startlist`);
    expect(body.items).toMatchObject([{ dogName: 'Rex', order: 1 }]);
  });

  it('finishes an event that waited only for that entry', async () => {
    const { createScoredTrial, deleteDog, event } = await createFixture();
    await createScoredTrial({ Rex: {} }, { resultsPublished: true });
    await createScoredTrial({ Nina: null }, { discipline: 'jumping' });

    await deleteDog();

    expect(await server.manager.findOneBy(Event, { id: event.id })).toMatchObject({ status: 'finished' });
  });
});

describe('a deleted dog with a result in one event and none in another', () => {
  async function createFixture() {
    const fixture = await createResultsFixture(server);
    const { factories, club, dogs, createScoredTrial, handlerClient } = fixture;
    await createScoredTrial({ Nina: {} });
    const otherEvent = await factories.createEvent(club, { startDate: '2027-03-02', endDate: '2027-03-02' });
    await factories.createEntry(await factories.createTrial(otherEvent), dogs.Nina!);
    server.clock.setTime(DELETION_TIME);
    await handlerClient.delete(`/dogs/${dogs.Nina!.id}`).expect(204);
    return { ...fixture, otherEvent };
  }

  it("is among its owner's entries only with the result", async () => {
    const { handlerClient, event } = await createFixture();

    const { body } = await handlerClient.get('/entries').query({ period: 'past' });

    expect(body.items).toMatchObject([{ event: { id: event.id }, participants: [{ dog: { name: 'Nina' } }] }]);
  });

  it('stays in the entry review of the event with the result', async () => {
    const { staffClient, event } = await createFixture();

    const { body } = await staffClient.get(`/events/${event.id}/entries`);

    expect(body.participants).toMatchObject([{ dog: { name: 'Nina' } }]);
  });

  it.each(['entries', 'entries/export?language=en'])("is not named in the other event's %s", async (route) => {
    const { staffClient, otherEvent } = await createFixture();

    const { text } = await staffClient.get(`/events/${otherEvent.id}/${route}`).expect(200);

    expect(text).not.toContain('Nina');
  });
});

describe("a deleted dog's entry whose only run is voided", () => {
  async function createFixture() {
    const fixture = await createResultsFixture(server);
    const { factories, club, event, dogs, createScoredTrial, handlerClient, staffClient } = fixture;
    const entry = (await createScoredTrial({ Nina: { recordedAt: new Date(getMinutesAgo(5)) } })).entries.Nina!;
    await handlerClient.delete(`/dogs/${dogs.Nina!.id}`).expect(204);
    const judgeClient = server.createClient(await factories.createMember(club, 'judge'));
    await judgeClient
      .post('/runs/sync')
      .send({ runs: [createRunUpload(entry, { isVoid: true })] })
      .expect(200);
    const postReviewAction = (action: string, body: object) =>
      staffClient.post(`/events/${event.id}/entries/${action}`).send(body);
    return { ...fixture, entry, postReviewAction };
  }

  it('is not locked in the entry review', async () => {
    const { staffClient, event } = await createFixture();

    const { body } = await staffClient.get(`/events/${event.id}/entries`);

    expect(body.participants).toMatchObject([{ entries: [{ status: 'accepted', isLocked: false }] }]);
  });

  it('can be rejected', async () => {
    const { entry, postReviewAction } = await createFixture();

    await postReviewAction('reject', { entryIds: [entry.id], reason: 'Absent' });

    expect(await server.manager.findOneBy(Entry, { id: entry.id })).toMatchObject({ status: 'rejected' });
  });

  it('cannot be reinstated after its rejection', async () => {
    const { entry, postReviewAction } = await createFixture();
    await postReviewAction('reject', { entryIds: [entry.id], reason: 'Absent' }).expect(204);

    expect((await postReviewAction('reinstate', { entryIds: [entry.id] })).body.code).toBe('ENTRY_LOCKED');
  });

  it('cannot be moved', async () => {
    const { factories, event, entry, postReviewAction } = await createFixture();
    const { id: trialId } = await factories.createTrial(event, { level: 2 });

    const { body } = await postReviewAction('move', { moves: [{ entryId: entry.id, trialId }] });

    expect(body.code).toBe('ENTRY_LOCKED');
  });
});
