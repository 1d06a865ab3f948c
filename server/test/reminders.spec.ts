import { describe, expect, it } from 'vitest';
import { EventFollow } from '../src/catalogue/event-follow.entity.js';
import { createApplication } from '../src/create-application.js';
import type { Event } from '../src/events/event.entity.js';
import { JobsService } from '../src/jobs/jobs.service.js';
import { RemindersService } from '../src/reminders/reminders.service.js';
import { createFactories } from './support/factories.js';
import { waitForJobs } from './support/jobs.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
const factories = createFactories(server);

async function listReminders(user: { token: string }) {
  await server.application.get(RemindersService).sendDueReminders();
  return (await server.createClient(user).get('/notices').query({ language: 'en' }).expect(200)).body.items;
}

async function createEvent(values: Partial<Event> = {}) {
  return factories.createEvent(await factories.createClub(await factories.createFederation()), values);
}

describe('closing date reminders', () => {
  async function createFollower(eventValues: Partial<Event>) {
    const user = await factories.createUser();
    await factories.insertRecord(EventFollow, { userId: user.id, eventId: (await createEvent(eventValues)).id });
    return user;
  }

  it("states the closing time in the venue's time zone, 48 hours before it", async () => {
    const user = await createFollower({ entryClose: new Date('2027-03-03T12:00:00Z'), timeZone: 'Europe/Madrid' });

    expect(await listReminders(user)).toMatchObject([{ body: expect.stringContaining('3 March 2027 at 13:00') }]);
  });

  it.each<[string, Partial<Event>]>([
    ['closes in more than 48 hours', { entryClose: new Date('2027-03-03T12:01:00Z') }],
    ['has closed', { entryClose: new Date('2027-03-01T11:00:00Z') }],
    ['is cancelled', { entryClose: new Date('2027-03-02T12:00:00Z'), status: 'cancelled' }],
  ])('skips an event that %s', async (_description, eventValues) => {
    expect(await listReminders(await createFollower(eventValues))).toEqual([]);
  });

  it('mails one reminder when two instances run the task', async () => {
    const user = await createFollower({ entryClose: new Date('2027-03-02T12:00:00Z') });
    const secondInstance = await (await createApplication(server.configuration, server.clock)).init();
    const instances = [server.application, secondInstance];

    await Promise.all(instances.map((instance) => instance.get(JobsService).enqueueHourlyTasks()));
    await Promise.all(instances.map((instance) => instance.get(RemindersService).sendDueReminders()));
    await waitForJobs(server);
    await secondInstance.close();
    expect(server.mailbox.listMail(user.email!)).toHaveLength(1);
  });
});

describe('vaccination reminders', () => {
  async function createVaccinatedDog(validUntil: string) {
    const user = await factories.createUser();
    const dog = await factories.createDog(user);
    await factories.createVaccination(dog, { validUntil });
    return { user, dog };
  }

  it('is sent 30 days before the last valid day', async () => {
    const { user, dog } = await createVaccinatedDog('2027-03-31');

    expect(await listReminders(user)).toMatchObject([
      { title: 'Faísca’s vaccination expires soon', path: `/dogs/${dog.id}?tab=health` },
    ]);
  });

  it('is not sent 31 days before the last valid day', async () => {
    expect(await listReminders((await createVaccinatedDog('2027-04-01')).user)).toEqual([]);
  });

  it('is not sent after a renewal', async () => {
    const { user, dog } = await createVaccinatedDog('2027-03-10');
    await factories.createVaccination(dog, { date: '2027-02-28', validUntil: null });

    expect(await listReminders(user)).toEqual([]);
  });

  it('is sent once per event whose entered trials follow the last valid day', async () => {
    const { user, dog } = await createVaccinatedDog('2027-05-31');
    const event = await createEvent({ startDate: '2027-06-01', endDate: '2027-06-01' });
    await factories.createEntry(await factories.createTrial(event), dog);
    await factories.createEntry(await factories.createTrial(event, { discipline: 'jumping' }), dog);

    expect(await listReminders(user)).toMatchObject([{ title: 'Faísca needs a vaccination for Open do Douro' }]);
  });
});

describe('license reminders', () => {
  async function createLicensedDog(seasonStartMonth: number) {
    const user = await factories.createUser();
    const dog = await factories.createDog(user);
    const federation = await factories.createFederation({ seasonStartMonth });
    await factories.createLicense(dog, federation, { season: 2026 });
    return { user, dog, federation };
  }

  it("is sent in the season's last 30 days", async () => {
    const { user } = await createLicensedDog(4);

    expect(await listReminders(user)).toMatchObject([{ body: expect.stringContaining('ends on 31 March 2027') }]);
  });

  it('is not sent earlier in the season', async () => {
    expect(await listReminders((await createLicensedDog(5)).user)).toEqual([]);
  });

  it("is not sent once next season's license is requested", async () => {
    const { user, dog, federation } = await createLicensedDog(4);
    await factories.createLicense(dog, federation, { season: 2027, status: 'pending' });

    expect(await listReminders(user)).toEqual([]);
  });
});
