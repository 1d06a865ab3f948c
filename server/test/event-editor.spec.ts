import { describe, expect, it } from 'vitest';
import type { EventFields } from '../src/events/event-editor.schemas.js';
import type { Event } from '../src/events/event.entity.js';
import { CompetitionModel } from '../src/federations/competition-model.entity.js';
import { createFactories } from './support/factories.js';
import { createEventFields, createOrganiserFixture } from './support/organiser-fixture.js';
import { listNoticeTypes } from './support/received-notices.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
const factories = createFactories(server);

async function createFixture(values: Partial<Event> = {}) {
  const fixture = await createOrganiserFixture(server, values);
  const { client, club, event, federation } = fixture;
  return {
    ...fixture,
    createEvent: (fields: Partial<EventFields> = {}) =>
      client.post(`/clubs/${club.id}/managed-events`).send(createEventFields(federation.id, fields)),
    updateEvent: (fields: Partial<EventFields>) =>
      client.put(`/events/${event.id}`).send({ ...createEventFields(federation.id, fields), version: 1 }),
  };
}

describe('creating an event', () => {
  it('creates a draft', async () => {
    const { createEvent } = await createFixture();

    const { body } = await createEvent({ title: 'Taça de Verão' }).expect(201);

    expect(body).toMatchObject({ title: 'Taça de Verão', status: 'draft', version: 1, trials: [] });
  });

  it.each([
    ['Europe/Lisbon', '2027-03-20T23:59:00.000Z'],
    ['Europe/Madrid', '2027-03-20T22:59:00.000Z'],
    ['Atlantic/Azores', '2027-03-21T00:59:00.000Z'],
  ])('reads the closing time in %s', async (timeZone, expectedInstant) => {
    const { createEvent } = await createFixture();

    const { body } = await createEvent({ timeZone, entryCloseLocal: '2027-03-20T23:59' });

    expect(body).toMatchObject({ entryClose: expectedInstant, entryCloseLocal: '2027-03-20T23:59' });
  });

  it.each([
    [{ endDate: '2027-03-26' }, 'endDate', 'EVENT_ENDS_BEFORE_START'],
    [{ endDate: '2027-04-27' }, 'endDate', 'EVENT_TOO_LONG'],
    [{ region: 'ES-GA' }, 'region', 'FIELD_INVALID'],
    [{ timeZone: 'Europe/Porto' }, 'timeZone', 'FIELD_INVALID'],
    [{ entryCloseLocal: '2027-02-30T10:00' }, 'entryCloseLocal', 'FIELD_INVALID'],
    [{ entryCloseLocal: '2027-03-20T23:59Z' }, 'entryCloseLocal', 'FIELD_INVALID'],
    [{ title: ' ' }, 'title', 'FIELD_REQUIRED'],
  ])('refuses %j at its field', async (fields, field, code) => {
    const { createEvent } = await createFixture();

    const { body } = await createEvent(fields);

    expect(body.errors).toMatchObject([{ field, code }]);
  });
});

describe('editing an event', () => {
  it('applies only one of two concurrent edits of the same version', async () => {
    const { updateEvent } = await createFixture();

    const responses = await Promise.all([updateEvent({ title: 'First' }), updateEvent({ title: 'Second' })]);

    expect(responses.map(({ body }) => body.code)).toEqual(expect.arrayContaining([undefined, 'EVENT_VERSION_STALE']));
  });

  it('notifies a handler with several entries once when the venue changes', async () => {
    const { event, updateEvent } = await createFixture();
    const dog = await factories.createDog(await factories.createUser());
    await factories.createEntry(await factories.createTrial(event), dog);
    await factories.createEntry(await factories.createTrial(event, { discipline: 'jumping' }), dog);

    await updateEvent({ venue: 'Parque da Cidade' }).expect(200);

    expect(await listNoticeTypes(server, dog.ownerId)).toEqual(['event_changed']);
  });

  it('notifies nobody when only the description changes', async () => {
    const { event, updateEvent, createEntries } = await createFixture();
    const [entry] = await createEntries(await factories.createTrial(event), ['Kira']);

    await updateEvent({ description: 'Grass surface' }).expect(200);

    expect(await listNoticeTypes(server, entry.handlerId)).toEqual([]);
  });

  it('moves the trials with a postponed event', async () => {
    const { event, updateEvent } = await createFixture();
    await factories.createTrial(event, { date: '2027-03-27' });
    await factories.createTrial(event, { date: '2027-03-28' });

    const { body } = await updateEvent({ startDate: '2027-04-03', endDate: '2027-04-04' });

    expect(body.trials).toMatchObject([{ date: '2027-04-03' }, { date: '2027-04-04' }]);
  });

  it('keeps the trial dates when a day is added before them', async () => {
    const { event, updateEvent } = await createFixture();
    await factories.createTrial(event, { date: '2027-03-27' });

    const { body } = await updateEvent({ startDate: '2027-03-26' });

    expect(body.trials).toMatchObject([{ date: '2027-03-27' }]);
  });

  it('refuses to remove a day that has trials', async () => {
    const { event, updateEvent } = await createFixture();
    await factories.createTrial(event, { date: '2027-03-28' });

    const { body } = await updateEvent({ endDate: '2027-03-27' });

    expect(body.code).toBe('EVENT_DATES_EXCLUDE_TRIALS');
  });

  it('does not reopen entries that the clock closed', async () => {
    const { updateEvent } = await createFixture();
    server.clock.setTime('2027-03-21T09:00:00Z');

    const { body } = await updateEvent({ entryCloseLocal: '2027-03-25T20:00' });

    expect(body.code).toBe('ENTRY_CLOSE_LOCKED');
  });

  it('edits other fields after entries close', async () => {
    const { updateEvent } = await createFixture();
    server.clock.setTime('2027-03-21T09:00:00Z');

    const { body } = await updateEvent({ contact: 'geral@douro.example' });

    expect(body).toMatchObject({ contact: 'geral@douro.example', status: 'entries_closed' });
  });

  it("gives a draft's trials the default model of its new federation", async () => {
    const { event, updateEvent } = await createFixture({ status: 'draft' });
    await factories.createTrial(event);
    const { id: federationId } = await factories.createFederation();
    const model = await server.manager.findOneByOrFail(CompetitionModel, { federationId });

    const { body } = await updateEvent({ federationId });

    expect(body.trials).toMatchObject([{ modelId: model.id }]);
  });

  it('keeps the federation of a published event', async () => {
    const { updateEvent } = await createFixture();

    const { body } = await updateEvent({ federationId: (await factories.createFederation()).id });

    expect(body.code).toBe('EVENT_FEDERATION_LOCKED');
  });
});

describe('duplicating an event', () => {
  const duplication = { title: 'Open de Verão', startDate: '2027-07-10' };

  it('moves the dates and keeps the closing time across a daylight saving change', async () => {
    const { client, event } = await createFixture({ status: 'finished' });

    const { body } = await client.post(`/events/${event.id}/duplicate`).send(duplication);

    expect(body).toMatchObject({ status: 'draft', endDate: '2027-07-11', entryCloseLocal: '2027-07-03T23:59' });
  });

  it('copies the schedule without judges, course figures or cancelled trials', async () => {
    const { client, event } = await createFixture({ status: 'finished' });
    const schedule = { ring: 2, startTime: '09:30', entryLimit: 30 };
    await factories.createTrial(event, { ...schedule, date: '2027-03-28', judgeName: 'Rui', sctSeconds: 40 });
    await factories.createTrial(event, { cancellationReason: 'Rain' });

    const { body } = await client.post(`/events/${event.id}/duplicate`).send(duplication);

    expect(body.trials).toMatchObject([{ ...schedule, date: '2027-07-11', judgeName: null, sctSeconds: null }]);
  });
});

describe('deleting an event', () => {
  it('deletes a draft with its trials', async () => {
    const { client, event } = await createFixture({ status: 'draft' });
    await factories.createTrial(event);

    await client.delete(`/events/${event.id}`).expect(204);

    expect((await client.get(`/events/${event.id}/management`)).status).toBe(404);
  });

  it('refuses a published event', async () => {
    const { client, event } = await createFixture();

    expect((await client.delete(`/events/${event.id}`)).body.code).toBe('EVENT_ACTION_NOT_ALLOWED');
  });
});

describe("listing a club's events", () => {
  it('counts the events of each group', async () => {
    const { client, club } = await createFixture();
    for (const status of ['running', 'draft', 'finished'] as const) await factories.createEvent(club, { status });

    const { body } = await client.get(`/clubs/${club.id}/managed-events`).query({ group: 'active' });

    expect(body.groupCounts).toEqual({ active: 2, draft: 1, finished: 1, cancelled: 0 });
  });

  it('leaves waitlisted entries out of the count to review', async () => {
    const { client, club, event } = await createFixture({ status: 'published' });
    const trial = await factories.createTrial(event, { entryLimit: 2 });
    const owner = await factories.createUser();
    for (const status of ['accepted', 'submitted', 'submitted'] as const) {
      await factories.createEntry(trial, await factories.createDog(owner), { status });
    }

    const { body } = await client.get(`/clubs/${club.id}/managed-events`).query({ group: 'active' });

    expect(body.items).toMatchObject([{ acceptedCount: 1, submittedCount: 2, reviewableCount: 1 }]);
  });

  it('continues with older finished events from the cursor', async () => {
    const { client, club, event } = await createFixture({ status: 'finished', startDate: '2027-03-20' });
    await factories.createEvent(club, { status: 'finished' });
    const path = `/clubs/${club.id}/managed-events`;
    const firstPage = await client.get(path).query({ group: 'finished', limit: 1 });

    const { body } = await client.get(path).query({ group: 'finished', limit: 1, cursor: firstPage.body.nextCursor });

    expect(body).toMatchObject({ items: [{ id: event.id }], nextCursor: null });
  });
});
