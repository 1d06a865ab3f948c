import { describe, expect, it } from 'vitest';
import type { Event } from '../src/events/event.entity.js';
import { createFactories } from './support/factories.js';
import { listReceivedNotices } from './support/received-notices.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
const { createMember, createFederation, createClub, createEvent } = createFactories(server);

const REASON = 'The judge is not licensed.';

/** Creates a calendar with one event, on 27 and 28 March 2027 unless `values` says otherwise. */
async function createCalendar(values: Partial<Event> = {}) {
  const federation = await createFederation();
  const club = await createClub(federation);
  const event = await createEvent(club, values);
  const client = server.createClient(await createMember(federation, 'officer'));
  return {
    club,
    listEvents: async (month = '2027-03') =>
      (await client.get(`/federations/${federation.id}/calendar`).query({ month }).expect(200)).body.items,
    revokeSanction: () => client.post(`/events/${event.id}/sanction/revoke`).send({ reason: REASON }),
    restoreSanction: () => client.post(`/events/${event.id}/sanction/restore`),
  };
}

it.each([
  ['2027-02', 0],
  ['2027-03', 1],
  ['2027-04', 1],
  ['2027-05', 0],
])('counts an event from 31 March to 1 April in %s %i times', async (month, expectedCount) => {
  const { listEvents } = await createCalendar({ startDate: '2027-03-31', endDate: '2027-04-01' });

  expect(await listEvents(month)).toHaveLength(expectedCount);
});

it('omits a draft', async () => {
  const { listEvents } = await createCalendar({ status: 'draft' });

  expect(await listEvents()).toEqual([]);
});

describe('clashes', () => {
  it('marks both events that share a day in a region', async () => {
    const { club, listEvents } = await createCalendar();
    await createEvent(club, { title: 'Taça do Porto', startDate: '2027-03-28', endDate: '2027-03-29' });

    expect(await listEvents()).toMatchObject([
      { title: 'Open do Douro', clashes: [{ title: 'Taça do Porto' }] },
      { title: 'Taça do Porto', clashes: [{ title: 'Open do Douro' }] },
    ]);
  });

  it("marks a clash on an event's day in the next month", async () => {
    const { club, listEvents } = await createCalendar({ startDate: '2027-03-31', endDate: '2027-04-01' });
    await createEvent(club, { title: 'Taça do Porto', startDate: '2027-04-01', endDate: '2027-04-02' });

    expect(await listEvents('2027-03')).toMatchObject([{ clashes: [{ title: 'Taça do Porto' }] }]);
  });

  it('compares free-text regions without case and accents', async () => {
    const { club, listEvents } = await createCalendar({ country: 'FR', region: 'Île-de-France' });
    await createEvent(club, { country: 'FR', region: 'ile-de-france' });

    expect((await listEvents())[0].clashes).toHaveLength(1);
  });

  it.each<[string, Partial<Event>]>([
    ['is in another region', { region: 'PT-08' }],
    ['starts the next day', { startDate: '2027-03-29', endDate: '2027-03-29' }],
    ['is cancelled', { status: 'cancelled' }],
    ['has lost its sanction', { sanctionRevocationReason: REASON }],
  ])('marks none when the other event %s', async (_name, values) => {
    const { club, listEvents } = await createCalendar();
    await createEvent(club, values);

    expect(await listEvents()).toMatchObject([{ clashes: [] }, { clashes: [] }]);
  });

  it("ignores another federation's events", async () => {
    const { listEvents } = await createCalendar();
    await createCalendar();

    expect(await listEvents()).toMatchObject([{ clashes: [] }]);
  });
});

describe('sanction', () => {
  it('is revoked with a reason', async () => {
    const { revokeSanction, listEvents } = await createCalendar();

    await revokeSanction();

    expect(await listEvents()).toMatchObject([{ sanctionRevocationReason: REASON }]);
  });

  it('is restored', async () => {
    const { restoreSanction, listEvents } = await createCalendar({ sanctionRevocationReason: REASON });

    await restoreSanction();

    expect(await listEvents()).toMatchObject([{ sanctionRevocationReason: null }]);
  });

  it('notifies an organiser once for two simultaneous revocations', async () => {
    const { club, revokeSanction } = await createCalendar();
    const staff = await createMember(club, 'staff');

    await Promise.all([revokeSanction(), revokeSanction()]);

    expect(await listReceivedNotices(server, staff)).toMatchObject([
      { type: 'sanction_revoked', params: { reason: REASON } },
    ]);
  });

  it('cannot be revoked for a draft', async () => {
    const { revokeSanction } = await createCalendar({ status: 'draft' });

    expect((await revokeSanction()).body.code).toBe('NOT_FOUND');
  });
});
