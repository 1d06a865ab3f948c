import type { Dog } from '../../src/dogs/dog.entity.js';
import type { Entry } from '../../src/entries/entry.entity.js';
import type { Trial } from '../../src/events/trial.entity.js';
import type { Run } from '../../src/runs/run.entity.js';
import { createFactories } from './factories.js';
import type { TestServer } from './test-server.js';

/** The run of each dog, by name and in running order. Null leaves the dog without a run. */
type RunsByDogName = Record<string, Partial<Run> | null>;

/** Creates an event that runs on the test clock's day, with a staff member and one handler who owns every dog. */
export async function createResultsFixture(server: TestServer) {
  const factories = createFactories(server);
  const federation = await factories.createFederation();
  const club = await factories.createClub(federation);
  const event = await factories.createEvent(club, {
    startDate: '2027-03-01',
    endDate: '2027-03-02',
    entryClose: new Date('2027-02-20T23:59:00Z'),
    status: 'running',
  });
  const handler = await factories.createUser();
  const staff = await factories.createMember(club, 'staff');
  const dogs: Record<string, Dog> = {};

  /** Creates a trial with a published start list. A name that an earlier trial used is the same dog. */
  async function createScoredTrial(runs: RunsByDogName, values: Partial<Trial> = {}) {
    const trial = await factories.createTrial(event, { courseLengthM: 180, sctSeconds: 40, mctSeconds: 72, ...values });
    const entries: Record<string, Entry> = {};
    for (const [name, run] of Object.entries(runs)) {
      dogs[name] ??= await factories.createDog(handler, { name });
      entries[name] = await factories.createEntry(trial, dogs[name]);
      if (run) await factories.createRun(entries[name], run);
    }
    await factories.createStartList(trial, Object.values(entries));
    return Object.assign(trial, { entries });
  }

  return {
    factories,
    federation,
    club,
    event,
    handler,
    staff,
    dogs,
    createScoredTrial,
    visitorClient: server.createClient(),
    handlerClient: server.createClient(handler),
    staffClient: server.createClient(staff),
  };
}

export type ResultsFixture = Awaited<ReturnType<typeof createResultsFixture>>;
