import { Trial } from '../../src/events/trial.entity.js';
import { type AccessFixture, type AccessRules, EVERYONE, ORGANISERS, SIGNED_IN } from './access-rule.js';

const INSIDERS = ['handler', 'admin', 'staff', 'judge'] as const;

const RANKING_CLASS = { season: 2027, level: 1, sizeCategory: 'M' };

const createTrialRequest = ({ trial }: AccessFixture) => ({ params: { id: trial.id }, query: { language: 'en' } });
const createEventRequest = ({ event }: AccessFixture) => ({ params: { id: event.id }, query: { language: 'en' } });
const createDogRequest = ({ dog }: AccessFixture) => ({ params: { id: dog.id } });
const createRankingRequest = ({ federation, dog }: AccessFixture) => ({
  params: { id: federation.id, dogId: dog.id },
  query: RANKING_CLASS,
});

export default {
  getLiveStartList: {
    allowed: SIGNED_IN,
    createRequest: async (fixture) => {
      await fixture.server.manager.update(Trial, fixture.trial.id, { startListPublished: true });
      return createTrialRequest(fixture);
    },
  },
  getTrialOverview: { allowed: EVERYONE, createRequest: createTrialRequest },
  getTrialResults: { allowed: INSIDERS, createRequest: createTrialRequest },
  exportTrialResults: { allowed: INSIDERS, createRequest: createTrialRequest },
  getCombinedResults: { allowed: INSIDERS, createRequest: createTrialRequest },
  exportCombinedResults: { allowed: INSIDERS, createRequest: createTrialRequest },
  getEventDay: { allowed: EVERYONE, createRequest: createEventRequest },
  getResultsOverview: { allowed: ORGANISERS, createRequest: createEventRequest },
  exportEventResults: { allowed: ORGANISERS, createRequest: createEventRequest },
  publishResults: {
    allowed: ORGANISERS,
    createRequest: ({ event, trial }) => ({ params: { id: event.id }, body: { trialIds: [trial.id] } }),
  },
  listRankingClasses: { allowed: EVERYONE, createRequest: createRankingRequest },
  getRanking: { allowed: EVERYONE, createRequest: createRankingRequest },
  listRankingResults: { allowed: EVERYONE, createRequest: createRankingRequest },
  listDogHistory: { allowed: ['handler'], createRequest: createDogRequest },
  getDogStatistics: { allowed: ['handler'], createRequest: createDogRequest },
} satisfies AccessRules;
