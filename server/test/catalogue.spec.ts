import { beforeEach, describe, expect, it } from 'vitest';
import type { Club } from '../src/clubs/club.entity.js';
import type { Event } from '../src/events/event.entity.js';
import type { Trial } from '../src/events/trial.entity.js';
import type { Federation } from '../src/federations/federation.entity.js';
import { createFactories } from './support/factories.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
const factories = createFactories(server);

let federation: Federation;
let club: Club;

beforeEach(async () => {
  federation = await factories.createFederation();
  club = await factories.createClub(federation, { name: 'Cães do Mondego' });
});

/** Lists only the current test's federation, since the tests share a database. */
async function listEvents(query: object = {}, user?: { token: string }) {
  const response = await server
    .createClient(user)
    .get('/events')
    .query({ federationId: federation.id, ...query })
    .expect(200);
  return response.body;
}

async function listTitles(query: object = {}, user?: { token: string }) {
  const { items } = await listEvents(query, user);
  return items.map((event: Event) => event.title);
}

function createEventOn(title: string, startDate: string, endDate = startDate) {
  return factories.createEvent(club, { title, startDate, endDate });
}

async function createEventWithTrial(title: string, trialValues: Partial<Trial>) {
  return factories.createTrial(await factories.createEvent(club, { title }), trialValues);
}

describe('event list', () => {
  it('lists upcoming events earliest first by default', async () => {
    await createEventOn('April', '2027-04-03');
    await createEventOn('March', '2027-03-06');
    await createEventOn('February', '2027-02-06');

    expect(await listTitles()).toEqual(['March', 'April']);
  });

  it('lists past events latest first', async () => {
    await createEventOn('January', '2027-01-09');
    await createEventOn('February', '2027-02-06');
    await createEventOn('March', '2027-03-06');

    expect(await listTitles({ period: 'past' })).toEqual(['February', 'January']);
  });

  it('omits drafts, even for the admin of their club', async () => {
    await factories.createEvent(club, { status: 'draft' });

    expect(await listTitles({}, await factories.createMember(club, 'admin'))).toEqual([]);
  });

  it('keeps an event upcoming on its last day', async () => {
    await createEventOn('Summer', '2027-06-12', '2027-06-13');
    server.clock.setTime('2027-06-13T15:00:00+01:00');

    expect((await listEvents()).items).toMatchObject([{ title: 'Summer', isUpcoming: true }]);
  });

  it('reads an event as past and closed the day after it, although its stored status is published', async () => {
    await createEventOn('Summer', '2027-06-12', '2027-06-13');
    server.clock.setTime('2027-06-14T00:00:00+01:00');

    expect(await listTitles()).toEqual([]);
    expect((await listEvents({ period: 'past' })).items).toMatchObject([
      { isUpcoming: false, status: 'entries_closed' },
    ]);
  });

  it('ends the last day in the time zone of each venue', async () => {
    const dates = { startDate: '2027-03-06', endDate: '2027-03-06' };
    await factories.createEvent(club, { ...dates, title: 'Azores', timeZone: 'Atlantic/Azores' });
    await factories.createEvent(club, { ...dates, title: 'Madrid', timeZone: 'Europe/Madrid' });
    server.clock.setTime('2027-03-07T00:30:00Z');

    expect(await listTitles()).toEqual(['Azores']);
    expect(await listTitles({ period: 'past' })).toEqual(['Madrid']);
  });

  it.each([
    ['upcoming', '2027-03-06'],
    ['past', '2027-02-06'],
  ])('pages through %s events of one date without gaps or repeats', async (period, date) => {
    for (const title of ['A', 'B', 'C']) await createEventOn(title, date);

    const firstPage = await listEvents({ period, limit: 2 });
    const secondPage = await listEvents({ period, limit: 2, cursor: firstPage.nextCursor });

    const events: Event[] = [...firstPage.items, ...secondPage.items];
    expect(events.map((event) => event.title).sort()).toEqual(['A', 'B', 'C']);
    expect(secondPage.nextCursor).toBeNull();
  });

  it("counts a month's events beyond the page", async () => {
    for (const date of ['2027-03-06', '2027-03-31', '2027-04-01']) await createEventOn('Open', date);

    expect((await listEvents({ limit: 1 })).monthCounts).toEqual([{ month: '2027-03', eventCount: 2 }]);
  });

  it('gives the distinct levels of the trials that are not cancelled', async () => {
    const event = await factories.createEvent(club);
    for (const level of [3, 1, 1] as const) await factories.createTrial(event, { level });
    await factories.createTrial(event, { level: 2, cancellationReason: 'Rain' });

    expect((await listEvents()).items[0].levels).toEqual([1, 3]);
  });

  it.each([
    ['submitted', true],
    ['accepted', true],
    ['rejected', false],
    ['withdrawn', false],
  ] as const)('with a %s entry, sets isEntered to %s', async (status, isEntered) => {
    const handler = await factories.createUser();
    await factories.createEntry(await createEventWithTrial('Open', {}), await factories.createDog(handler), { status });

    expect((await listEvents({}, handler)).items).toMatchObject([{ isEntered }]);
  });

  it("does not set isEntered for another user's entry", async () => {
    const dog = await factories.createDog(await factories.createUser());
    await factories.createEntry(await createEventWithTrial('Open', {}), dog);

    expect((await listEvents({}, await factories.createUser())).items).toMatchObject([{ isEntered: false }]);
  });

  it.each([
    [{ level: 4 }, 'level'],
    [{ dateFrom: '2027-02-30' }, 'dateFrom'],
    [{ dateFrom: '2027-03-02', dateTo: '2027-03-01' }, 'dateTo'],
    [{ cursor: 'malformed' }, 'cursor'],
    [{ limit: 101 }, 'limit'],
  ])('refuses %o, naming the field', async (query, field) => {
    const { body } = await server.createClient().get('/events').query(query).expect(400);

    expect(body.errors).toMatchObject([{ field }]);
  });
});

describe('filters', () => {
  it('keeps the events that overlap a date range, past ones included', async () => {
    await createEventOn('Before', '2027-02-12');
    await createEventOn('Ends in range', '2027-02-12', '2027-02-13');
    await createEventOn('Starts in range', '2027-03-20', '2027-03-21');
    await createEventOn('After', '2027-03-21');

    const titles = await listTitles({ dateFrom: '2027-02-13', dateTo: '2027-03-20' });

    expect(titles).toEqual(['Ends in range', 'Starts in range']);
  });

  it('filters by federation', async () => {
    await factories.createEvent(club, { title: 'Own' });
    await factories.createEvent(await factories.createClub(await factories.createFederation()), { title: 'Other' });

    expect(await listTitles({ federationId: federation.id })).toEqual(['Own']);
  });

  it('filters by club', async () => {
    await factories.createEvent(club, { title: 'Own' });
    await factories.createEvent(await factories.createClub(federation), { title: 'Other' });

    expect(await listTitles({ clubId: club.id })).toEqual(['Own']);
  });

  it('filters by region', async () => {
    await factories.createEvent(club, { title: 'Porto', region: 'PT-13' });
    await factories.createEvent(club, { title: 'Faro', region: 'PT-08' });

    expect(await listTitles({ region: 'PT-08' })).toEqual(['Faro']);
  });

  it('filters by the level of trials that are not cancelled', async () => {
    await createEventWithTrial('Level 1', { level: 1 });
    await createEventWithTrial('Level 3', { level: 3 });
    await createEventWithTrial('Cancelled level 3', { level: 3, cancellationReason: 'Rain' });

    expect(await listTitles({ level: 3 })).toEqual(['Level 3']);
  });

  it('filters by open entries, by status and by the clock', async () => {
    await factories.createEvent(club, { title: 'Open' });
    await factories.createEvent(club, { title: 'Closed early', status: 'entries_closed' });
    await factories.createEvent(club, { title: 'Closing now', entryClose: server.clock.now() });

    expect(await listTitles({ entriesOpen: true })).toEqual(['Open']);
  });

  describe('forMyDogs', () => {
    async function createLicensedHandler(licenseValues: Parameters<typeof factories.createLicense>[2]) {
      const handler = await factories.createUser();
      await factories.createLicense(
        await factories.createDog(handler, { sizeCategory: 'M' }),
        federation,
        licenseValues,
      );
      return handler;
    }

    it("keeps the events with a trial of the dog's size and licensed level", async () => {
      await createEventWithTrial('Match', { sizeCategory: 'M', level: 2 });
      await createEventWithTrial('Other size', { sizeCategory: 'L', level: 2 });
      await createEventWithTrial('Other level', { sizeCategory: 'M', level: 3 });

      expect(await listTitles({ forMyDogs: true }, await createLicensedHandler({ level: 2 }))).toEqual(['Match']);
    });

    it('admits every level for a pending license without one', async () => {
      await createEventWithTrial('Level 3', { level: 3 });

      const handler = await createLicensedHandler({ status: 'pending' });

      expect(await listTitles({ forMyDogs: true }, handler)).toEqual(['Level 3']);
    });

    it.each([{ season: 2026 }, { status: 'rejected' }] as const)('ignores a license with %o', async (licenseValues) => {
      await createEventWithTrial('Open', {});

      expect(await listTitles({ forMyDogs: true }, await createLicensedHandler(licenseValues))).toEqual([]);
    });

    it('matches nothing for a visitor', async () => {
      await createEventWithTrial('Open', {});
      await createLicensedHandler({});

      expect(await listTitles({ forMyDogs: true })).toEqual([]);
    });
  });
});

describe('search', () => {
  beforeEach(async () => {
    const otherClub = await factories.createClub(federation, { name: 'Huellas del Sur' });
    await factories.createEvent(club, { title: 'Taça da Primavera', venue: 'Parque Verde, Setúbal' });
    await factories.createEvent(otherClub, { title: 'Trofeo Giralda', venue: 'Alamillo' });
  });

  it.each([
    ['the title without its accent', 'TACA'],
    ['the venue', 'setubal'],
    ['the club name', 'caes'],
    ['part of a word', 'maver'],
    ['the first two letters of a word', 'pr'],
    ['words from different fields in any order', 'mondego verde taça'],
  ])('matches %s', async (_description, search) => {
    expect(await listTitles({ search })).toEqual(['Taça da Primavera']);
  });

  it('requires every word', async () => {
    expect(await listTitles({ search: 'primavera giralda' })).toEqual([]);
  });

  it.each(['%', '___', '\\'])('treats %s as text', async (search) => {
    expect(await listTitles({ search })).toEqual([]);
  });
});

describe('month calendar', () => {
  it('counts an event on each of its days within the month', async () => {
    await createEventOn('Across months', '2027-02-28', '2027-03-02');
    await createEventOn('Single day', '2027-03-02');

    const { body } = await server.createClient().get('/events/days').query({ month: '2027-03', clubId: club.id });

    expect(body.items).toEqual([
      { date: '2027-03-01', eventCount: 1 },
      { date: '2027-03-02', eventCount: 2 },
    ]);
  });
});

describe('regions', () => {
  it('lists the regions of public events only', async () => {
    await factories.createEvent(club, { country: 'FR', region: 'Bretagne' });
    await factories.createEvent(club, { country: 'FR', region: 'Corse', status: 'draft' });

    const { body } = await server.createClient().get('/events/regions');

    const frenchRegions = body.items.filter((item: Event) => item.country === 'FR');
    expect(frenchRegions).toEqual([{ country: 'FR', region: 'Bretagne' }]);
  });
});
