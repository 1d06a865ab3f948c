import { describe, expect, it } from 'vitest';
import { Participant } from '../src/entries/participant.entity.js';
import { License } from '../src/licenses/license.entity.js';
import { createEntryFixture } from './support/entry-fixture.js';
import { createFactories } from './support/factories.js';
import { findStartOrder } from './support/start-order.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
const { createEvent, createTrial, createEntry, createStartList } = createFactories(server);

const AFTER_CLOSING = '2027-03-21T10:00:00Z';

describe('entry options', () => {
  async function getDogOption({ event, handlerClient }: Awaited<ReturnType<typeof createEntryFixture>>) {
    return (await handlerClient.get(`/events/${event.id}/entry-options`)).body.dogs[0];
  }

  it('offers only the trials of the size of the dog that are not cancelled', async () => {
    const fixture = await createEntryFixture(server);
    await createTrial(fixture.event, { sizeCategory: 'L' });
    await createTrial(fixture.event, { discipline: 'jumping', cancellationReason: 'Rain' });

    expect((await getDogOption(fixture)).trials).toMatchObject([{ id: fixture.trial.id, blockers: [] }]);
  });

  it('previews the blockers of each trial', async () => {
    const fixture = await createEntryFixture(server, { license: { status: 'withdrawn' } });

    expect((await getDogOption(fixture)).trials).toMatchObject([{ blockers: ['license_missing'], season: 2027 }]);
  });

  it('prefers the level of the license to the level last entered', async () => {
    const fixture = await createEntryFixture(server, { license: { level: 2 } });
    await createEntry(await createTrial(await createEvent(fixture.club), { level: 3 }), fixture.dog);

    expect((await getDogOption(fixture)).level).toBe(2);
  });

  it('suggests the level last entered when the license has none', async () => {
    const fixture = await createEntryFixture(server);
    await createEntry(await createTrial(await createEvent(fixture.club), { level: 3 }), fixture.dog);

    expect((await getDogOption(fixture)).level).toBe(3);
  });

  it('suggests no level for a first entry', async () => {
    expect((await getDogOption(await createEntryFixture(server))).level).toBeNull();
  });

  it('remembers the handler name, but not the note, from another event', async () => {
    const fixture = await createEntryFixture(server);
    const otherTrial = await createTrial(await createEvent(fixture.club));
    await fixture.submitEntries({ trialIds: [otherTrial.id], handlerName: 'Rita Carvalho', note: 'Late arrival' });

    expect(await getDogOption(fixture)).toMatchObject({ handlerName: 'Rita Carvalho', note: '' });
  });
});

describe('own entries', () => {
  it('lists only the dogs of the user', async () => {
    const { trial, dog, handlerClient, createCompetitor } = await createEntryFixture(server);
    await createEntry(trial, dog);
    await createEntry(trial, (await createCompetitor()).dog);

    expect((await handlerClient.get('/entries')).body.items).toMatchObject([
      { participants: [{ dog: { id: dog.id } }] },
    ]);
  });

  it.each([
    ['upcoming', '2027-03-28T22:59:00Z'],
    ['past', '2027-03-28T23:00:00Z'],
  ])('lists an event that ends on 28 March in Lisbon as %s at %s', async (period, time) => {
    const { event, trial, dog, handlerClient } = await createEntryFixture(server);
    await createEntry(trial, dog);
    server.clock.setTime(time);

    expect((await handlerClient.get('/entries').query({ period })).body.items).toMatchObject([
      { event: { id: event.id } },
    ]);
  });

  it('pages upcoming events, soonest first', async () => {
    const { club, event, trial, dog, handlerClient } = await createEntryFixture(server);
    const laterEvent = await createEvent(club, { startDate: '2027-04-10', endDate: '2027-04-10' });
    await createEntry(await createTrial(laterEvent), dog);
    await createEntry(trial, dog);

    const { body: firstPage } = await handlerClient.get('/entries').query({ limit: 1 });
    const { body: secondPage } = await handlerClient.get('/entries').query({ limit: 1, cursor: firstPage.nextCursor });

    expect(firstPage.items).toMatchObject([{ event: { id: event.id } }]);
    expect(secondPage).toMatchObject({ items: [{ event: { id: laterEvent.id } }], nextCursor: null });
  });

  it('drops the license warning once the license is approved', async () => {
    const { license, handlerClient, submitEntries } = await createEntryFixture(server, {
      federation: { licenseRegime: 'informative' },
      license: { status: 'pending' },
    });
    await submitEntries();
    await server.manager.update(License, license.id, { status: 'approved' });

    expect((await handlerClient.get('/entries')).body.items[0].participants[0].entries[0].warnings).toEqual([]);
  });
});

describe('participant details', () => {
  it('changes only isInHeat on the day of the event', async () => {
    const { handlerClient, submitEntries } = await createEntryFixture(server);
    const { body: participant } = await submitEntries({ note: 'Late arrival' });
    server.clock.setTime('2027-03-27T07:00:00Z');

    await handlerClient.patch(`/participants/${participant.id}`).send({ isInHeat: true }).expect(204);

    expect(await server.manager.findOneBy(Participant, { id: participant.id })).toMatchObject({
      isInHeat: true,
      note: 'Late arrival',
    });
  });

  it('clears the handler name when it is blank', async () => {
    const { handlerClient, submitEntries } = await createEntryFixture(server);
    const { body: participant } = await submitEntries({ handlerName: 'Rita Carvalho' });

    await handlerClient.patch(`/participants/${participant.id}`).send({ handlerName: ' ' });

    expect(await server.manager.findOneBy(Participant, { id: participant.id })).toMatchObject({ handlerName: null });
  });

  it('refuses a change after the last day', async () => {
    const { handlerClient, submitEntries } = await createEntryFixture(server);
    const { body: participant } = await submitEntries();
    server.clock.setTime('2027-03-29T07:00:00Z');

    const { body } = await handlerClient.patch(`/participants/${participant.id}`).send({ isInHeat: true });
    expect(body.code).toBe('ENTRY_EVENT_ENDED');
  });
});

describe('withdrawal', () => {
  it('withdraws one trial and keeps the other', async () => {
    const { event, trial, dog, withdrawEntries, findEntries } = await createEntryFixture(server);
    const entry = await createEntry(trial, dog);
    await createEntry(await createTrial(event, { discipline: 'jumping' }), dog);

    await withdrawEntries([entry.id]).expect(204);

    expect(await findEntries()).toMatchObject([{ status: 'withdrawn' }, { status: 'accepted' }]);
  });

  it('is refused after closing', async () => {
    const { trial, dog, withdrawEntries } = await createEntryFixture(server);
    const entry = await createEntry(trial, dog);
    server.clock.setTime(AFTER_CLOSING);

    expect((await withdrawEntries([entry.id])).body.code).toBe('ENTRIES_CLOSED');
  });

  it('leaves a rejected entry rejected', async () => {
    const { trial, dog, withdrawEntries, findEntries } = await createEntryFixture(server);
    const entry = await createEntry(trial, dog, { status: 'rejected' });

    await withdrawEntries([entry.id]).expect(204);

    expect(await findEntries()).toMatchObject([{ status: 'rejected' }]);
  });

  it('removes the dog from a generated start list', async () => {
    const { trial, dog, withdrawEntries } = await createEntryFixture(server);
    const entry = await createEntry(trial, dog);
    await createStartList(trial, [entry]);

    await withdrawEntries([entry.id]);

    expect(await findStartOrder(server, trial.id)).toEqual([]);
  });
});
