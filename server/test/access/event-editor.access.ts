import { createEventFields } from '../support/organiser-fixture.js';
import { type AccessFixture, type AccessRequest, type AccessRules, ORGANISERS, SIGNED_IN } from './access-rule.js';

function createOrganiserRule(
  resource: 'club' | 'event' | 'trial',
  createRequest: (fixture: AccessFixture) => AccessRequest = () => ({}),
): AccessRules[string] {
  return {
    allowed: ORGANISERS,
    createRequest: (fixture) => ({ params: { id: fixture[resource].id }, ...createRequest(fixture) }),
  };
}

export default {
  listTimeZones: { allowed: SIGNED_IN },
  listClubEvents: createOrganiserRule('club', () => ({ query: { group: 'draft' } })),
  getManagedEvent: createOrganiserRule('event'),
  createEvent: createOrganiserRule('club', ({ federation }) => ({ body: createEventFields(federation.id) })),
  updateEvent: createOrganiserRule('event', ({ federation }) => ({
    body: { ...createEventFields(federation.id), version: 1 },
  })),
  duplicateEvent: createOrganiserRule('event', () => ({ body: { title: 'Open 2028', startDate: '2028-03-25' } })),
  deleteEvent: createOrganiserRule('event'),

  createTrials: createOrganiserRule('event', ({ trial }) => ({
    body: { version: 1, dates: [trial.date], disciplines: ['jumping'], levels: [1], sizeCategories: ['S'] },
  })),
  updateTrials: createOrganiserRule('event', ({ trial }) => ({ body: { version: 1, trialIds: [trial.id], ring: 2 } })),
  deleteTrials: createOrganiserRule('event', ({ trial }) => ({ body: { version: 1, trialIds: [trial.id] } })),
  saveRingOrder: createOrganiserRule('event', ({ trial }) => ({
    body: { version: 1, date: trial.date, ring: 1, trials: [{ id: trial.id, startTime: null }] },
  })),

  publishEvent: createOrganiserRule('event'),
  closeEntries: createOrganiserRule('event'),
  reopenEntries: createOrganiserRule('event', () => ({ body: { entryCloseLocal: '2027-03-25T20:00' } })),
  cancelEvent: createOrganiserRule('event', () => ({ body: { reason: 'Storm warning' } })),
  cancelTrial: createOrganiserRule('trial', () => ({ body: { reason: 'Storm warning' } })),

  listManagedStartLists: createOrganiserRule('event'),
  getManagedStartList: createOrganiserRule('trial'),
  generateStartLists: createOrganiserRule('event', ({ trial }) => ({
    body: { startLists: [{ trialId: trial.id, version: 0 }] },
  })),
  publishStartLists: createOrganiserRule('event', ({ trial }) => ({ body: { trialIds: [trial.id] } })),
  saveStartList: createOrganiserRule('trial', ({ entry }) => ({ body: { version: 1, entryIds: [entry.id] } })),
} satisfies AccessRules;
