import type { Test } from 'supertest';
import { describe, expect, it } from 'vitest';
import { queueBehindTransaction } from './support/concurrent-transaction.js';
import { createFactories } from './support/factories.js';
import { createFiguresUpload, createRunUpload } from './support/ring.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
const factories = createFactories(server);

/**
 * Creates yesterday's event, with one dog in two trials and another dog whose entries are only submitted.
 * A change to the dog locks `firstTrial` and then `secondTrial`, in id order. Each event write below locks
 * `secondTrial` in one statement and `firstTrial` in a later one.
 */
async function createFixture() {
  const club = await factories.createClub(await factories.createFederation());
  const event = await factories.createEvent(club, { startDate: '2027-02-28', status: 'entries_closed' });
  const trials = [await factories.createTrial(event), await factories.createTrial(event, { discipline: 'jumping' })];
  trials.sort((left, right) => left.id.localeCompare(right.id));
  const [firstTrial, secondTrial] = [trials[0]!, trials[1]!];

  const handler = await factories.createUser();
  const dog = await factories.createDog(handler);
  await factories.createEntry(firstTrial, dog);
  const entry = await factories.createEntry(secondTrial, dog);
  const otherDog = await factories.createDog(await factories.createUser());
  await factories.createEntry(firstTrial, otherDog, { status: 'submitted' });
  const submittedEntry = await factories.createEntry(secondTrial, otherDog, { status: 'submitted' });

  const adminClient = server.createClient(await factories.createMember(club, 'admin'));
  const handlerClient = server.createClient(handler);
  return { event, firstTrial, secondTrial, dog, entry, submittedEntry, adminClient, handlerClient };
}

type Fixture = Awaited<ReturnType<typeof createFixture>>;

const HANDLER_WRITES: [string, (fixture: Fixture) => Test][] = [
  ['a dog rename', ({ handlerClient, dog }) => handlerClient.patch(`/dogs/${dog.id}`).send({ name: 'Chispa' })],
  ['a user rename', ({ handlerClient }) => handlerClient.patch('/me').send({ name: 'Inês Pires' })],
  ['a dog deletion', ({ handlerClient, dog }) => handlerClient.delete(`/dogs/${dog.id}`)],
  ['an account deletion', ({ handlerClient }) => handlerClient.delete('/me')],
];

describe.each(HANDLER_WRITES)('%s', (_description, sendHandlerWrite) => {
  /** Pauses the handler's write at `firstTrial` until the event write is blocked too. */
  async function listFailedStatuses(fixture: Fixture, sendEventWrite: () => Test) {
    const responses = await queueBehindTransaction(
      server,
      (manager) => manager.sql`SELECT FROM trials WHERE id = ${fixture.firstTrial.id} FOR NO KEY UPDATE`,
      [() => sendHandlerWrite(fixture), sendEventWrite],
    );
    return responses.filter(({ ok }) => !ok).map(({ status }) => status);
  }

  it('does not deadlock with a sync', async () => {
    const fixture = await createFixture();
    const { adminClient, firstTrial, secondTrial, entry } = fixture;
    await factories.createStartList(secondTrial, [entry]);
    const batch = { runs: [createRunUpload(entry)], courseFigures: [createFiguresUpload(firstTrial)] };
    const syncRuns = () => adminClient.post('/runs/sync').send(batch);

    expect(await listFailedStatuses(fixture, syncRuns)).toEqual([]);
  });

  it('does not deadlock with an acceptance', async () => {
    const fixture = await createFixture();
    const { adminClient, event, secondTrial, entry, submittedEntry } = fixture;
    await factories.createStartList(secondTrial, [entry]);
    const acceptEntry = () =>
      adminClient.post(`/events/${event.id}/entries/accept`).send({ entryIds: [submittedEntry.id] });

    expect(await listFailedStatuses(fixture, acceptEntry)).toEqual([]);
  });

  it('does not deadlock with the generation of a start list', async () => {
    const fixture = await createFixture();
    const { adminClient, event, secondTrial } = fixture;
    const startLists = [{ trialId: secondTrial.id, version: 0 }];
    const generateStartList = () => adminClient.post(`/events/${event.id}/start-lists/generate`).send({ startLists });

    expect(await listFailedStatuses(fixture, generateStartList)).toEqual([]);
  });
});
