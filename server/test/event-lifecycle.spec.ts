import { describe, expect, it } from 'vitest';
import { Club } from '../src/clubs/club.entity.js';
import type { Event, EventStatus } from '../src/events/event.entity.js';
import { createFactories } from './support/factories.js';
import { createOrganiserFixture } from './support/organiser-fixture.js';
import { listNoticeTypes } from './support/received-notices.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
const factories = createFactories(server);

const REQUEST_BODIES = {
  publish: undefined,
  'close-entries': undefined,
  'reopen-entries': { entryCloseLocal: '2027-03-25T20:00' },
  cancel: { reason: 'Storm warning' },
};
type Action = keyof typeof REQUEST_BODIES;

async function createFixture(values: Partial<Event> = {}) {
  const fixture = await createOrganiserFixture(server, values);
  const { client, event } = fixture;
  return {
    ...fixture,
    trial: await factories.createTrial(event),
    requestAction: (action: Action, body: object | undefined = REQUEST_BODIES[action]) =>
      client.post(`/events/${event.id}/${action}`).send(body),
    cancelTrial: (trialId: string) => client.post(`/trials/${trialId}/cancel`).send(REQUEST_BODIES.cancel),
  };
}

describe('transitions', () => {
  it.each<[EventStatus, Action, EventStatus]>([
    ['draft', 'publish', 'published'],
    ['published', 'close-entries', 'entries_closed'],
    ['entries_closed', 'reopen-entries', 'published'],
    ['published', 'cancel', 'cancelled'],
    ['entries_closed', 'cancel', 'cancelled'],
    ['running', 'cancel', 'cancelled'],
  ])('takes a %s event through %s to %s', async (status, action, expectedStatus) => {
    const { requestAction, getManagedEvent } = await createFixture({ status });

    await requestAction(action).expect(204);

    expect((await getManagedEvent()).status).toBe(expectedStatus);
  });

  it.each<[EventStatus, Action]>([
    ['draft', 'close-entries'],
    ['draft', 'cancel'],
    ['published', 'publish'],
    ['published', 'reopen-entries'],
    ['running', 'reopen-entries'],
    ['finished', 'cancel'],
    ['cancelled', 'publish'],
  ])('refuses to take a %s event through %s', async (status, action) => {
    const { requestAction } = await createFixture({ status });

    expect((await requestAction(action)).body.code).toBe('EVENT_ACTION_NOT_ALLOWED');
  });
});

describe('publishing', () => {
  it('refuses on 10 May a closing date of 9 May, naming that field', async () => {
    server.clock.setTime('2027-05-10T09:00:00Z');
    const dates = { startDate: '2027-05-22', endDate: '2027-05-22', entryClose: new Date('2027-05-09T22:59:00Z') };
    const { requestAction } = await createFixture({ status: 'draft', ...dates });

    const { body } = await requestAction('publish');

    expect(body.errors).toMatchObject([{ field: 'entryCloseLocal', code: 'ENTRY_CLOSE_IN_PAST' }]);
  });

  it('refuses a closing time after the first day at the venue', async () => {
    const entryClose = new Date('2027-03-27T23:30:00Z');
    const { requestAction } = await createFixture({ status: 'draft', timeZone: 'Europe/Madrid', entryClose });

    expect((await requestAction('publish')).body.code).toBe('ENTRY_CLOSE_AFTER_START');
  });

  it('names every missing requirement', async () => {
    const { client, club, event } = await createOrganiserFixture(server, { status: 'draft' });
    await server.manager.update(Club, club.id, { affiliationStatus: 'pending' });

    const { body } = await client.post(`/events/${event.id}/publish`);

    expect(body.errors).toMatchObject([{ code: 'EVENT_CLUB_NOT_AFFILIATED' }, { code: 'EVENT_HAS_NO_TRIALS' }]);
  });
});

describe('reopening entries', () => {
  it('reopens entries that the clock closed', async () => {
    const { requestAction, getManagedEvent } = await createFixture();
    server.clock.setTime('2027-03-22T09:00:00Z');

    await requestAction('reopen-entries').expect(204);

    expect(await getManagedEvent()).toMatchObject({ status: 'published', entryCloseLocal: '2027-03-25T20:00' });
  });

  it('refuses a closing time in the past', async () => {
    const { requestAction } = await createFixture({ status: 'entries_closed' });

    const { body } = await requestAction('reopen-entries', { entryCloseLocal: '2027-03-01T11:59' });

    expect(body.code).toBe('ENTRY_CLOSE_IN_PAST');
  });

  it('refuses once a start list is published', async () => {
    const { trial, requestAction } = await createFixture({ status: 'entries_closed' });
    await factories.createStartList(trial, []);

    expect((await requestAction('reopen-entries')).body.code).toBe('EVENT_HAS_PUBLISHED_START_LIST');
  });
});

describe('cancelling an event', () => {
  it('requires a reason', async () => {
    const { requestAction } = await createFixture();

    const { body } = await requestAction('cancel', { reason: ' ' });

    expect(body.errors).toMatchObject([{ field: 'reason', code: 'FIELD_REQUIRED' }]);
  });

  it('withdraws the entries except those of a trial with published results', async () => {
    const { event, trial, createEntries, requestAction, getManagedEvent } = await createFixture({ status: 'running' });
    await createEntries(trial, ['A']);
    await createEntries(await factories.createTrial(event, { ring: 2, resultsPublished: true }), ['B']);

    await requestAction('cancel').expect(204);

    expect((await getManagedEvent()).trials).toMatchObject([{ acceptedCount: 0 }, { acceptedCount: 1 }]);
  });

  it('withdraws the waitlist of a trial with published results', async () => {
    const { event, requestAction, getManagedEvent } = await createFixture({ status: 'running' });
    const publishedTrial = await factories.createTrial(event, { ring: 2, resultsPublished: true });
    const dog = await factories.createDog(await factories.createUser());
    await factories.createEntry(publishedTrial, dog, { status: 'submitted' });

    await requestAction('cancel').expect(204);

    expect((await getManagedEvent()).trials).toMatchObject([{}, { id: publishedTrial.id, submittedCount: 0 }]);
  });

  it('notifies a handler with several entries once', async () => {
    const { event, trial, requestAction } = await createFixture();
    const dog = await factories.createDog(await factories.createUser());
    await factories.createEntry(trial, dog);
    await factories.createEntry(await factories.createTrial(event, { level: 2 }), dog, { status: 'submitted' });

    await requestAction('cancel').expect(204);

    expect(await listNoticeTypes(server, dog.ownerId)).toEqual(['event_cancelled']);
  });
});

describe('cancelling a trial', () => {
  it('notifies only the handlers of that trial', async () => {
    const { event, trial, createEntries, cancelTrial } = await createFixture();
    const [cancelledEntry] = await createEntries(trial, ['A']);
    const [otherEntry] = await createEntries(await factories.createTrial(event, { level: 2 }), ['B']);

    await cancelTrial(trial.id).expect(204);

    expect(await listNoticeTypes(server, cancelledEntry.handlerId)).toEqual(['trial_cancelled']);
    expect(await listNoticeTypes(server, otherEntry.handlerId)).toEqual([]);
  });

  it('finishes the event when every other trial has published results', async () => {
    const { event, trial, createEntries, cancelTrial, getManagedEvent } = await createFixture({ status: 'running' });
    await createEntries(trial, ['A']);
    await factories.createTrial(event, { level: 2, resultsPublished: true });

    await cancelTrial(trial.id).expect(204);

    expect((await getManagedEvent()).status).toBe('finished');
  });

  it('does not finish an event without published results', async () => {
    const { trial, cancelTrial, getManagedEvent } = await createFixture({ status: 'entries_closed' });

    await cancelTrial(trial.id).expect(204);

    expect((await getManagedEvent()).status).toBe('entries_closed');
  });

  it('refuses a trial with published results', async () => {
    const { event, cancelTrial } = await createFixture({ status: 'running' });
    const trial = await factories.createTrial(event, { level: 2, resultsPublished: true });

    expect((await cancelTrial(trial.id)).body.code).toBe('TRIAL_NOT_EDITABLE');
  });
});
