import { describe, expect, it } from 'vitest';
import type { Event } from '../src/events/event.entity.js';
import type { Trial } from '../src/events/trial.entity.js';
import { createFactories } from './support/factories.js';
import { createRunUpload } from './support/ring.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
const factories = createFactories(server);

async function createScenario(eventValues: Partial<Event> = {}, trialValues: Partial<Trial> = {}) {
  const federation = await factories.createFederation();
  const club = await factories.createClub(federation);
  const event = await factories.createEvent(club, eventValues);
  const trial = await factories.createTrial(event, trialValues);
  const handler = await factories.createUser();
  const dog = await factories.createDog(handler);
  const admin = await factories.createMember(club, 'admin');
  return {
    federation,
    club,
    event,
    trial,
    handler,
    dog,
    admin,
    getHandlerDashboard: async () => (await server.createClient(handler).get('/me/dashboard').expect(200)).body,
    listTasks: async () => (await server.createClient(admin).get(`/clubs/${club.id}/dashboard`).expect(200)).body.tasks,
  };
}

describe('handler dashboard', () => {
  it('suggests an open event for a licensed dog', async () => {
    const { federation, event, dog, getHandlerDashboard } = await createScenario();
    await factories.createLicense(dog, federation);

    expect((await getHandlerDashboard()).closingEvents).toMatchObject([{ id: event.id }]);
  });

  it('lists an entered event instead of suggesting it', async () => {
    const { federation, event, trial, dog, getHandlerDashboard } = await createScenario();
    await factories.createLicense(dog, federation);
    await factories.createEntry(trial, dog, { status: 'submitted' });

    expect(await getHandlerDashboard()).toMatchObject({ closingEvents: [], enteredEvents: [{ id: event.id }] });
  });

  it('omits a pending license whose season has ended', async () => {
    const { federation, dog, getHandlerDashboard } = await createScenario();
    await factories.createLicense(dog, federation, { status: 'pending', season: 2026 });
    await factories.createLicense(dog, federation, { status: 'pending', season: 2027 });

    expect((await getHandlerDashboard()).pendingLicenses).toMatchObject([{ seasonLabel: '2027' }]);
  });
});

describe('club tasks', () => {
  it('counts entries to review, without the waitlist', async () => {
    const { trial, handler, dog, listTasks } = await createScenario({}, { entryLimit: 1 });
    await factories.createEntry(trial, dog, { status: 'submitted' });
    await factories.createEntry(trial, await factories.createDog(handler), { status: 'submitted' });

    expect(await listTasks()).toMatchObject([{ kind: 'entries', count: 1 }]);
  });

  it('has no task while accepted entries wait for the closing time', async () => {
    const { trial, dog, listTasks } = await createScenario();
    await factories.createEntry(trial, dog);

    expect(await listTasks()).toEqual([]);
  });

  it('asks for start lists once the closing time has passed', async () => {
    const { event, trial, dog, listTasks } = await createScenario();
    await factories.createEntry(trial, dog);
    server.clock.setTime(event.entryClose);

    expect(await listTasks()).toMatchObject([{ kind: 'startLists', count: 1 }]);
  });

  it('asks for results once every dog has a run', async () => {
    const { trial, dog, listTasks } = await createScenario({ status: 'running' });
    const entry = await factories.createEntry(trial, dog);
    await factories.createStartList(trial, [entry]);
    await factories.createRun(entry);

    expect(await listTasks()).toMatchObject([{ kind: 'results', count: 1 }]);
  });

  it('reports a run that two judges scored', async () => {
    const { club, trial, dog, admin, listTasks } = await createScenario({ status: 'running' });
    const entry = await factories.createEntry(trial, dog);
    await factories.createStartList(trial, [entry]);
    for (const judge of [admin, await factories.createMember(club, 'judge')]) {
      await server
        .createClient(judge)
        .post('/runs/sync')
        .send({ runs: [createRunUpload(entry)] });
    }

    expect(await listTasks()).toContainEqual(expect.objectContaining({ kind: 'overwrittenRuns', count: 1 }));
  });
});

it('counts the federation’s pending licenses', async () => {
  const { federation, dog } = await createScenario();
  await factories.createLicense(dog, federation, { status: 'pending' });
  const officer = await factories.createMember(federation, 'officer');

  const { body } = await server.createClient(officer).get(`/federations/${federation.id}/dashboard`);
  expect(body).toMatchObject({ pendingLicenseCount: 1, approvedLicenseCount: 0 });
});
