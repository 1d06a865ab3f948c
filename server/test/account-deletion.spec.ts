import { addMinutes } from 'date-fns';
import { describe, expect, it, vi } from 'vitest';
import { HealthRecord } from '../src/dogs/health-record.entity.js';
import { Entry } from '../src/entries/entry.entity.js';
import { Participant } from '../src/entries/participant.entity.js';
import { License } from '../src/licenses/license.entity.js';
import { Membership } from '../src/memberships/membership.entity.js';
import { StartPosition } from '../src/start-lists/start-position.entity.js';
import { createFactories } from './support/factories.js';
import { retryFailedJobs, waitForJobs } from './support/jobs.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
const factories = createFactories(server);

async function createHandlerFixture(name = 'Inês Carvalho') {
  const federation = await factories.createFederation();
  const club = await factories.createClub(federation);
  const trial = await factories.createTrial(await factories.createEvent(club), { sctSeconds: 40, mctSeconds: 60 });
  const handler = await factories.createUser({ name });
  const dog = await factories.createDog(handler);
  await factories.createVaccination(dog);
  return { federation, club, trial, handler, dog };
}

function deleteAccount(user: { token: string }) {
  return server.createClient(user).delete('/me');
}

function sendInvitation(admin: { token: string }, club: { id: string }, email: string) {
  return server.createClient(admin).post(`/clubs/${club.id}/invitations`).send({ email, role: 'admin' }).expect(204);
}

/** Searches every column of every table, the job queue's included, and returns the tables that match. */
async function findTablesContaining(values: string[]) {
  const tables: { name: string }[] = await server.manager.sql`
    SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables WHERE schemaname IN ('public', 'pgboss')`;
  const matchingTableNames = [];
  for (const { name } of tables) {
    const rows = await server.manager.query(`SELECT 1 FROM ${name} record WHERE record::text ILIKE ANY($1)`, [
      values.map((value) => `%${value}%`),
    ]);
    if (rows.length > 0) matchingTableNames.push(name);
  }
  return matchingTableNames.sort();
}

/** Deletes a user who, in each of `clubCount` clubs, is a member and has a dog on a start list. */
async function countDeletionQueries(clubCount: number) {
  const federation = await factories.createFederation();
  const user = await factories.createMember(federation, 'officer');
  const otherDog = await factories.createDog(await factories.createUser());
  for (let index = 0; index < clubCount; index++) {
    const club = await factories.createClub(federation);
    const membership = { orgId: club.id, orgType: 'club', role: 'staff', status: 'active' } as const;
    await factories.insertRecord(Membership, { ...membership, userId: user.id, createdAt: server.clock.now() });
    const trial = await factories.createTrial(await factories.createEvent(club, { status: 'entries_closed' }));
    const entry = await factories.createEntry(trial, await factories.createDog(user));
    await factories.createStartList(trial, [entry, await factories.createEntry(trial, otherDog)]);
  }

  const logQuery = vi.spyOn(server.manager.dataSource.logger, 'logQuery');
  await deleteAccount(user).expect(204);
  const queryCount = logQuery.mock.calls.length;
  logQuery.mockRestore();
  return queryCount;
}

describe('account deletion', () => {
  it('leaves no name, email address or microchip in any table', async () => {
    const { federation, club, trial, handler, dog } = await createHandlerFixture('Zulmira Quintanilha');
    const admin = await factories.createMember(club, 'admin');
    const client = server.createClient(handler);
    await factories.createLicense(dog, federation);
    await client.post('/auth/code/request').send({ email: handler.email }).expect(204);
    // The outage leaves failed mail jobs in the queue.
    server.mailbox.isAvailable = false;
    await client
      .post('/entries')
      .send({ dogId: dog.id, trialIds: [trial.id], handlerName: handler.name, note: handler.email })
      .expect(201);
    await sendInvitation(admin, club, handler.email!);
    await waitForJobs(server);
    const personalValues = [handler.name!, handler.email!, dog.microchip!];
    expect(await findTablesContaining(personalValues)).toEqual([
      'public.dogs',
      'public.memberships',
      'public.participants',
      'public.sign_in_codes',
      'public.users',
    ]);

    await deleteAccount(handler).expect(204);
    expect(await findTablesContaining(personalValues)).toEqual([]);
  });

  it('sends the confirmation in place of the mail that was still queued', async () => {
    const { club, handler } = await createHandlerFixture();
    const admin = await factories.createMember(club, 'admin');
    server.mailbox.isAvailable = false;
    await sendInvitation(admin, club, handler.email!);
    await waitForJobs(server);
    server.mailbox.isAvailable = true;

    await deleteAccount(handler);
    await retryFailedJobs(server);
    expect(server.mailbox.listMail(handler.email!)).toMatchObject([{ subject: 'Your Salto account was deleted' }]);
  });

  it('revokes the session', async () => {
    const user = await factories.createUser();
    await deleteAccount(user);

    expect((await server.createClient(user).get('/me')).status).toBe(401);
  });

  it('removes health records', async () => {
    const { handler, dog } = await createHandlerFixture();
    await deleteAccount(handler);

    expect(await server.manager.countBy(HealthRecord, { dogId: dog.id })).toBe(0);
  });

  it('withdraws a pending license', async () => {
    const { federation, handler, dog } = await createHandlerFixture();
    const { id } = await factories.createLicense(dog, federation, { status: 'pending' });
    await deleteAccount(handler);

    expect(await server.manager.findOneBy(License, { id })).toMatchObject({ status: 'withdrawn' });
  });

  it('withdraws an entry without a run, and removes it from the start list', async () => {
    const { trial, handler, dog } = await createHandlerFixture();
    const entry = await factories.createEntry(trial, dog);
    await factories.createStartList(trial, [entry]);
    await deleteAccount(handler);

    expect(await server.manager.findOneBy(Entry, { id: entry.id })).toMatchObject({ status: 'withdrawn' });
    expect(await server.manager.countBy(StartPosition, { trialId: trial.id })).toBe(0);
  });

  it('keeps a published result, without a handler name', async () => {
    const { trial, handler, dog } = await createHandlerFixture();
    const entry = await factories.createEntry(trial, dog);
    await server.manager.update(Participant, entry.participantId, { handlerName: 'Marta Carvalho' });
    await factories.createStartList(trial, [entry]);
    await factories.createRun(entry);
    await server.manager.sql`UPDATE trials SET results_published = true WHERE id = ${trial.id}`;
    const getResults = () => server.createClient().get(`/trials/${trial.id}/results`).expect(200);
    // The first request fills the server's cache of this trial.
    await getResults();

    await deleteAccount(handler);
    expect((await getResults()).body.items).toMatchObject([{ rank: 1, dogName: 'Faísca', handlerName: null }]);
  });

  it('makes as many queries for five clubs and events as for one', async () => {
    expect(await countDeletionQueries(5)).toBe(await countDeletionQueries(1));
  });

  it('makes at most 30 queries', async () => {
    expect(await countDeletionQueries(1)).toBeLessThanOrEqual(30);
  });

  it('requires a sign-in within the last ten minutes', async () => {
    const user = await factories.createUser();
    server.clock.setTime(addMinutes(server.clock.now(), 10));

    expect((await deleteAccount(user)).body.code).toBe('RECENT_SIGN_IN_REQUIRED');
  });
});

describe("deletion of a club admin's account", () => {
  async function createClubAdmin() {
    const club = await factories.createClub(await factories.createFederation());
    return { club, admin: await factories.createMember(club, 'admin') };
  }

  it('is refused for the only admin', async () => {
    const { admin } = await createClubAdmin();

    expect((await deleteAccount(admin)).body.code).toBe('ACCOUNT_IS_ONLY_ADMIN');
  });

  it('names the club while a second admin is only invited', async () => {
    const { club, admin } = await createClubAdmin();
    await sendInvitation(admin, club, 'rui@salto.example');

    const { body } = await server.createClient(admin).get('/me/deletion-check');
    expect(body.blockingClubs).toEqual([{ id: club.id, name: club.name }]);
  });

  it('leaves one admin when two delete their accounts concurrently', async () => {
    const { club, admin } = await createClubAdmin();
    const secondAdmin = await factories.createMember(club, 'admin');

    await Promise.all([deleteAccount(admin), deleteAccount(secondAdmin)]);
    expect(await server.manager.countBy(Membership, { orgId: club.id })).toBe(1);
  });

  it("is allowed for a federation's only officer", async () => {
    const officer = await factories.createMember(await factories.createFederation(), 'officer');

    expect((await deleteAccount(officer)).status).toBe(204);
  });
});
