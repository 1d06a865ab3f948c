import type { Dog } from '../../src/dogs/dog.entity.js';
import { Entry } from '../../src/entries/entry.entity.js';
import type { Event } from '../../src/events/event.entity.js';
import type { Trial } from '../../src/events/trial.entity.js';
import type { Federation } from '../../src/federations/federation.entity.js';
import type { License } from '../../src/licenses/license.entity.js';
import { createFactories } from './factories.js';
import { listReceivedNotices } from './received-notices.js';
import type { TestServer } from './test-server.js';

interface EntryFixtureValues {
  federation?: Partial<Federation>;
  event?: Partial<Event>;
  trial?: Partial<Trial>;
  dog?: Partial<Dog>;
  license?: Partial<License>;
}

/** Creates an open event with one trial, a staff member, and a handler whose dog is eligible. */
export async function createEntryFixture(server: TestServer, values: EntryFixtureValues = {}) {
  const factories = createFactories(server);
  const federation = await factories.createFederation(values.federation);
  const club = await factories.createClub(federation);
  const event = await factories.createEvent(club, values.event);
  const trial = await factories.createTrial(event, values.trial);

  async function createCompetitor(dogValues?: Partial<Dog>) {
    const handler = await factories.createUser();
    const dog = await factories.createDog(handler, dogValues);
    const vaccination = await factories.createVaccination(dog);
    const license = await factories.createLicense(dog, federation, values.license);
    const handlerClient = server.createClient(handler);
    return {
      handler,
      handlerClient,
      dog,
      vaccination,
      license,
      submitEntries: (body: object = {}) =>
        handlerClient.post('/entries').send({ dogId: dog.id, trialIds: [trial.id], ...body }),
      withdrawEntries: (entryIds: string[]) =>
        handlerClient.post(`/events/${event.id}/entries/withdraw`).send({ entryIds }),
      findEntries: () => server.manager.find(Entry, { where: { dogId: dog.id }, order: { submissionIndex: 'ASC' } }),
      findNotices: () => listReceivedNotices(server, handler),
    };
  }

  const staffClient = server.createClient(await factories.createMember(club, 'staff'));
  return {
    federation,
    club,
    event,
    trial,
    staffClient,
    createCompetitor,
    getReview: async () => (await staffClient.get(`/events/${event.id}/entries`)).body,
    postReviewAction: (action: string, body: object) =>
      staffClient.post(`/events/${event.id}/entries/${action}`).send(body),
    ...(await createCompetitor(values.dog)),
  };
}
