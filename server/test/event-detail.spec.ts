import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import type { Club } from '../src/clubs/club.entity.js';
import type { Event } from '../src/events/event.entity.js';
import { createFactories } from './support/factories.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
const factories = createFactories(server);

let club: Club;

beforeEach(async () => {
  club = await factories.createClub(await factories.createFederation({ seasonStartMonth: 9 }));
});

async function getEvent(event: Event, user?: { token: string }) {
  return (await server.createClient(user).get(`/events/${event.id}`).expect(200)).body;
}

describe('event detail', () => {
  it("gives the closing time in the venue's time zone", async () => {
    const entryClose = new Date('2027-03-21T00:59:00Z');
    const event = await factories.createEvent(club, { entryClose, timeZone: 'Atlantic/Azores' });

    expect((await getEvent(event)).entryCloseLocal).toBe('2027-03-20T23:59');
  });

  it('names the license regime and season that the event requires', async () => {
    const event = await factories.createEvent(club);

    expect(await getEvent(event)).toMatchObject({ licenseRegime: 'official', seasonLabel: '2026/27' });
  });

  it("names each trial's judge, whether a member or typed", async () => {
    const event = await factories.createEvent(club);
    const judge = await factories.createUser({ name: 'Rui Matos' });
    await factories.createTrial(event, { ring: 1, judgeUserId: judge.id });
    await factories.createTrial(event, { ring: 2, judgeName: 'Ana Vidal' });

    expect((await getEvent(event)).trials).toMatchObject([{ judgeName: 'Rui Matos' }, { judgeName: 'Ana Vidal' }]);
  });

  it("omits the judge's account from the response", async () => {
    const event = await factories.createEvent(club);
    const judge = await factories.createUser();
    await factories.createTrial(event, { judgeUserId: judge.id });

    expect(JSON.stringify(await getEvent(event))).not.toContain(judge.email);
  });

  it('counts only submitted and accepted entries', async () => {
    const event = await factories.createEvent(club);
    const trial = await factories.createTrial(event, { entryLimit: 30 });
    const handler = await factories.createUser();
    for (const status of ['submitted', 'accepted', 'rejected', 'withdrawn'] as const) {
      await factories.createEntry(trial, await factories.createDog(handler), { status });
    }

    expect((await getEvent(event)).trials).toMatchObject([{ entryCount: 2, entryLimit: 30 }]);
  });

  it('says when the sanction was revoked', async () => {
    const event = await factories.createEvent(club, { sanctionRevocationReason: 'Unsafe surface' });

    expect(await getEvent(event)).toMatchObject({ isSanctioned: false, sanctionRevocationReason: 'Unsafe surface' });
  });

  it('shows a draft to a member of its club', async () => {
    const draft = await factories.createEvent(club, { status: 'draft' });

    expect((await getEvent(draft, await factories.createMember(club, 'judge'))).status).toBe('draft');
  });

  it.each(['', '/icalendar?language=en'])('hides a draft from other users at /events/:id%s', async (suffix) => {
    const draft = await factories.createEvent(club, { status: 'draft' });

    const response = await server.createClient(await factories.createUser()).get(`/events/${draft.id}${suffix}`);

    expect(response.status).toBe(404);
  });

  it('responds with 404 for an unknown id', async () => {
    expect((await server.createClient().get(`/events/${randomUUID()}`)).status).toBe(404);
  });
});

describe('following', () => {
  let event: Event;
  let user: { token: string };

  beforeEach(async () => {
    event = await factories.createEvent(club);
    user = await factories.createUser();
    await server.createClient(user).put(`/events/${event.id}/follow`).expect(204);
  });

  it('marks the event as followed for that user only', async () => {
    expect((await getEvent(event, user)).isFollowed).toBe(true);
    expect((await getEvent(event, await factories.createUser())).isFollowed).toBe(false);
  });

  it('accepts a repeated request', async () => {
    expect((await server.createClient(user).put(`/events/${event.id}/follow`)).status).toBe(204);
  });

  it('stops on request', async () => {
    await server.createClient(user).delete(`/events/${event.id}/follow`).expect(204);

    expect((await getEvent(event, user)).isFollowed).toBe(false);
  });

  it('filters the list by followed events', async () => {
    await factories.createEvent(club);

    const { body } = await server.createClient(user).get('/events').query({ following: true });

    expect(body.items).toMatchObject([{ id: event.id }]);
  });

  it("refuses another club's draft", async () => {
    const draft = await factories.createEvent(club, { status: 'draft' });

    expect((await server.createClient(user).put(`/events/${draft.id}/follow`)).status).toBe(404);
  });
});

describe('iCalendar file', () => {
  async function exportLines(values: Partial<Event>, language = 'en'): Promise<string[]> {
    const event = await factories.createEvent(club, values);
    const { body } = await server.createClient().get(`/events/${event.id}/icalendar`).query({ language }).expect(200);
    return body.content.replaceAll('\r\n ', '').split('\r\n');
  }

  it('spans the days of the event, with an exclusive end date', async () => {
    const lines = await exportLines({ startDate: '2027-03-27', endDate: '2027-03-28' });

    expect(lines).toEqual(expect.arrayContaining(['DTSTART;VALUE=DATE:20270327', 'DTEND;VALUE=DATE:20270329']));
  });

  it("keeps the organiser's text inside one property", async () => {
    const lines = await exportLines({ title: 'Taça; 1, 2', description: 'Text\r\nEND:VEVENT' });

    expect(lines).toContain('SUMMARY:Taça\\; 1\\, 2');
    expect(lines.filter((line) => line === 'END:VEVENT')).toHaveLength(1);
  });

  it('states the closing date in the requested language', async () => {
    const lines = await exportLines({ entryClose: new Date('2027-03-20T23:59:00Z') }, 'pt');

    expect(lines.join()).toContain('Fecho das inscrições: 20 de março de 2027 às 23:59');
  });

  it('marks a cancelled event', async () => {
    expect(await exportLines({ status: 'cancelled', cancellationReason: 'Rain' })).toContain('STATUS:CANCELLED');
  });
});
