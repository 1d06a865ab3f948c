import { describe, expect, it } from 'vitest';
import { toInstant } from '../src/common/time-zones.js';
import { HealthRecord } from '../src/dogs/health-record.entity.js';
import { Participant } from '../src/entries/participant.entity.js';
import { createEntryFixture } from './support/entry-fixture.js';
import { createFactories } from './support/factories.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
const { createEvent, createTrial, createEntry } = createFactories(server);

const AFTER_CLOSING = '2027-03-21T10:00:00Z';

describe('submission', () => {
  it('stores a submitted entry for each trial', async () => {
    const { event, trial, submitEntries, findEntries } = await createEntryFixture(server);
    const jumping = await createTrial(event, { discipline: 'jumping' });

    await submitEntries({ trialIds: [trial.id, jumping.id] }).expect(201);

    expect(await findEntries()).toMatchObject([{ status: 'submitted' }, { status: 'submitted' }]);
  });

  it('sends one notice for several trials', async () => {
    const { event, trial, submitEntries, findNotices } = await createEntryFixture(server);
    const jumping = await createTrial(event, { discipline: 'jumping' });

    await submitEntries({ trialIds: [trial.id, jumping.id] });

    expect(await findNotices()).toMatchObject([{ type: 'entry_submitted', params: { trialCount: 2 } }]);
  });

  it('stores the handler name, the note and isInHeat', async () => {
    const { submitEntries } = await createEntryFixture(server);
    const details = { handlerName: 'Rita Carvalho', note: 'We arrive at 10:00.', isInHeat: true };

    expect((await submitEntries(details)).body).toMatchObject(details);
  });

  it('refuses isInHeat for a male dog', async () => {
    const { submitEntries } = await createEntryFixture(server, { dog: { sex: 'M' } });

    expect((await submitEntries({ isInHeat: true })).body.code).toBe('IN_HEAT_REQUIRES_FEMALE');
  });

  it('refuses a size M dog in an L trial', async () => {
    const { submitEntries } = await createEntryFixture(server, { trial: { sizeCategory: 'L' } });

    expect((await submitEntries()).body.code).toBe('ENTRY_SIZE_MISMATCH');
  });

  it('refuses a pending license under the official regime', async () => {
    const { submitEntries } = await createEntryFixture(server, { license: { status: 'pending' } });

    expect((await submitEntries()).body.code).toBe('ENTRY_LICENSE_PENDING');
  });

  it('warns about a pending license under the informative regime', async () => {
    const { submitEntries } = await createEntryFixture(server, {
      federation: { licenseRegime: 'informative' },
      license: { status: 'pending' },
    });

    expect((await submitEntries()).body.entries).toMatchObject([
      { status: 'submitted', warnings: ['license_pending'] },
    ]);
  });

  it('stores nothing when one of the trials is blocked', async () => {
    const { event, trial, dog, vaccination, submitEntries, findEntries } = await createEntryFixture(server);
    const sundayTrial = await createTrial(event, { date: '2027-03-28' });
    await server.manager.update(HealthRecord, vaccination.id, { validUntil: '2027-03-27' });

    const { body } = await submitEntries({ trialIds: [trial.id, sundayTrial.id] });

    expect(body.code).toBe('ENTRY_VACCINATION_MISSING');
    expect(await findEntries()).toEqual([]);
    expect(await server.manager.existsBy(Participant, { dogId: dog.id })).toBe(false);
  });

  it('refuses trials of two events', async () => {
    const { club, trial, submitEntries } = await createEntryFixture(server);
    const otherTrial = await createTrial(await createEvent(club));

    const { body } = await submitEntries({ trialIds: [trial.id, otherTrial.id] });

    expect(body.errors).toMatchObject([{ field: 'trialIds', code: 'FIELD_INVALID' }]);
  });

  it('does not reveal a draft event', async () => {
    const { submitEntries } = await createEntryFixture(server, { event: { status: 'draft' } });

    expect((await submitEntries()).status).toBe(404);
  });

  it('refuses a new trial together with one already entered', async () => {
    const { event, trial, submitEntries } = await createEntryFixture(server);
    const jumping = await createTrial(event, { discipline: 'jumping' });
    await submitEntries();

    expect((await submitEntries({ trialIds: [trial.id, jumping.id] })).body.code).toBe('ENTRY_ALREADY_EXISTS');
  });

  it('refuses a rejected entry', async () => {
    const { trial, dog, submitEntries } = await createEntryFixture(server);
    await createEntry(trial, dog, { status: 'rejected' });

    expect((await submitEntries()).body.code).toBe('ENTRY_REJECTED');
  });
});

describe('repetition', () => {
  it('leaves one entry and one notice after 20 simultaneous identical submissions', async () => {
    const { submitEntries, findEntries, findNotices } = await createEntryFixture(server);

    const responses = await Promise.all(Array.from({ length: 20 }, () => submitEntries()));

    expect(responses.map(({ status }) => status)).toEqual(Array(20).fill(201));
    expect(await findEntries()).toHaveLength(1);
    expect(await findNotices()).toHaveLength(1);
  });

  it('confirms a stored submission that is repeated after closing', async () => {
    const { submitEntries } = await createEntryFixture(server);
    const { body: firstReceipt } = await submitEntries();
    server.clock.setTime(AFTER_CLOSING);

    expect((await submitEntries()).body).toEqual(firstReceipt);
  });
});

describe('waitlist', () => {
  it('gives 200 simultaneous entries 30 positions within the limit and waitlist positions 1 to 170', async () => {
    const { createCompetitor } = await createEntryFixture(server, { trial: { entryLimit: 30 } });
    const competitors = await Promise.all(Array.from({ length: 200 }, () => createCompetitor()));

    // A slow machine can exceed the connection pool's timeout, after which a submission is safe to repeat.
    const responses = await Promise.all(
      competitors.map(({ submitEntries }) => submitEntries().retry(3, (_error, response) => response?.status === 503)),
    );

    const positions = responses.map(({ body }) => body.entries[0].waitlistPosition as number | null);
    expect(positions.filter((position) => position === null)).toHaveLength(30);
    expect(positions.filter((position) => position !== null).sort((first, second) => first - second)).toEqual(
      Array.from({ length: 170 }, (_value, index) => index + 1),
    );
  }, 120_000);

  it('promotes the first waitlisted entry after a withdrawal', async () => {
    const first = await createEntryFixture(server, { trial: { entryLimit: 1 } });
    const second = await first.createCompetitor();
    const { body: receipt } = await first.submitEntries();
    await second.submitEntries();

    await first.withdrawEntries([receipt.entries[0].id]);

    const { body } = await second.handlerClient.get('/entries');
    expect(body.items[0].participants[0].entries).toMatchObject([{ status: 'submitted', waitlistPosition: null }]);
  });

  it('puts an entry made again after a withdrawal at the end', async () => {
    const first = await createEntryFixture(server, { trial: { entryLimit: 1 } });
    const { body: receipt } = await first.submitEntries();
    await (await first.createCompetitor()).submitEntries();
    await first.withdrawEntries([receipt.entries[0].id]);

    expect((await first.submitEntries()).body.entries).toMatchObject([{ status: 'submitted', waitlistPosition: 1 }]);
  });
});

describe.each([
  ['Europe/Lisbon', '2027-03-20T23:59', '2027-03-20T23:59:00Z'],
  ['Atlantic/Azores', '2027-03-20T23:59', '2027-03-21T00:59:00Z'],
  ['Europe/Madrid', '2027-03-20T23:59', '2027-03-20T22:59:00Z'],
  // Daylight saving time starts on 28 March and ends on 31 October.
  ['Europe/Lisbon', '2027-03-28T23:59', '2027-03-28T22:59:00Z'],
  ['Atlantic/Azores', '2027-03-28T23:59', '2027-03-28T23:59:00Z'],
  ['Europe/Madrid', '2027-10-31T23:59', '2027-10-31T22:59:00Z'],
])('closing in %s at %s', (timeZone, entryCloseLocal, expectedInstant) => {
  async function createFixtureAt(offsetMs: number) {
    server.clock.setTime(new Date(Date.parse(expectedInstant) + offsetMs));
    const entryClose = toInstant(entryCloseLocal, timeZone);
    return createEntryFixture(server, {
      event: { timeZone, entryClose, startDate: '2027-11-06', endDate: '2027-11-06' },
    });
  }

  it('accepts an entry one second before', async () => {
    const { submitEntries } = await createFixtureAt(-1000);

    expect((await submitEntries()).status).toBe(201);
  });

  it('refuses an entry at the closing instant', async () => {
    const { submitEntries } = await createFixtureAt(0);

    expect((await submitEntries()).body.code).toBe('ENTRIES_CLOSED');
  });

  it('shows the time at the venue', async () => {
    const { event, handlerClient } = await createFixtureAt(-1000);

    const { body } = await handlerClient.get(`/events/${event.id}/entry-options`);
    expect(body.event.entryCloseLocal).toBe(entryCloseLocal);
  });
});

it('accepts an entry at 23:30 venue time on the closing date, when it is the next day in Madrid', async () => {
  server.clock.setTime('2027-05-11T00:30:00+02:00');
  const entryClose = toInstant('2027-05-10T23:59', 'Europe/Lisbon');
  const { submitEntries } = await createEntryFixture(server, {
    event: { entryClose, startDate: '2027-05-15', endDate: '2027-05-15' },
  });

  expect((await submitEntries()).status).toBe(201);
});
