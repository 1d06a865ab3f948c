import type { Entry } from '../../src/entries/entry.entity.js';
import type { EventFields } from '../../src/events/event-editor.schemas.js';
import type { Event } from '../../src/events/event.entity.js';
import type { Trial } from '../../src/events/trial.entity.js';
import { createFactories } from './factories.js';
import type { TestServer } from './test-server.js';

/** Returns the request fields that describe the default event of `createEvent`. */
export function createEventFields(federationId: string, values: Partial<EventFields> = {}): EventFields {
  return {
    federationId,
    title: 'Open do Douro',
    startDate: '2027-03-27',
    endDate: '2027-03-28',
    venue: 'Parque Oriental',
    country: 'PT',
    region: 'PT-13',
    timeZone: 'Europe/Lisbon',
    entryCloseLocal: '2027-03-20T23:59',
    description: '',
    contact: '',
    ...values,
  };
}

/** Creates an event and an HTTP client signed in as a staff member of its club. */
export async function createOrganiserFixture(server: TestServer, values: Partial<Event> = {}) {
  const factories = createFactories(server);
  const federation = await factories.createFederation();
  const club = await factories.createClub(federation);
  const event = await factories.createEvent(club, values);
  const client = server.createClient(await factories.createMember(club, 'staff'));

  async function getManagedEvent() {
    return (await client.get(`/events/${event.id}/management`).expect(200)).body;
  }

  /** Creates one accepted entry per name, each with its own dog and handler. */
  async function createEntries<const Names extends string[]>(trial: Trial, dogNames: Names) {
    const entries: Entry[] = [];
    for (const name of dogNames) {
      const handler = await factories.createUser({ name: `Handler of ${name}` });
      entries.push(await factories.createEntry(trial, await factories.createDog(handler, { name })));
    }
    return entries as { [Index in keyof Names]: Entry };
  }

  return { federation, club, event, client, getManagedEvent, createEntries };
}
