import { type AccessFixture, type AccessRules, ORGANISERS, SIGNED_IN } from './access-rule.js';

function createEventRequest({ event }: AccessFixture) {
  return { params: { id: event.id } };
}

function createSelectionRequest({ event, entry }: AccessFixture) {
  return { params: { id: event.id }, body: { entryIds: [entry.id] } };
}

export default {
  getEntryOptions: { allowed: SIGNED_IN, createRequest: createEventRequest },
  listOwnEntries: { allowed: SIGNED_IN },
  submitEntries: {
    allowed: ['handler'],
    createRequest: ({ dog, trial }) => ({ body: { dogId: dog.id, trialIds: [trial.id] } }),
  },
  updateParticipant: {
    allowed: ['handler'],
    createRequest: ({ entry }) => ({ params: { id: entry.participantId }, body: { isInHeat: true } }),
  },
  withdrawEntries: { allowed: ['handler'], createRequest: createSelectionRequest },
  getEntryReview: { allowed: ORGANISERS, createRequest: createEventRequest },
  exportEntries: {
    allowed: ORGANISERS,
    createRequest: ({ event }) => ({ params: { id: event.id }, query: { language: 'en' } }),
  },
  acceptEntries: { allowed: ORGANISERS, createRequest: createSelectionRequest },
  reinstateEntries: { allowed: ORGANISERS, createRequest: createSelectionRequest },
  rejectEntries: {
    allowed: ORGANISERS,
    createRequest: ({ event, entry }) => ({
      params: { id: event.id },
      body: { entryIds: [entry.id], reason: 'Unpaid' },
    }),
  },
  moveEntries: {
    allowed: ORGANISERS,
    createRequest: async ({ factories, event, entry }) => {
      const trial = await factories.createTrial(event, { level: 2 });
      return { params: { id: event.id }, body: { moves: [{ entryId: entry.id, trialId: trial.id }] } };
    },
  },
  sendOrganiserMessage: {
    allowed: ORGANISERS,
    createRequest: ({ event }) => ({ params: { id: event.id }, body: { message: 'Parking opens at 8:00.' } }),
  },
} satisfies AccessRules;
