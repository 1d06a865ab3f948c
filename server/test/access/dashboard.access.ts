import { type AccessRules, ORGANISERS, SIGNED_IN } from './access-rule.js';

export default {
  getHandlerDashboard: { allowed: SIGNED_IN },
  listNextRuns: { allowed: SIGNED_IN },
  getClubDashboard: { allowed: ORGANISERS, createRequest: ({ club }) => ({ params: { id: club.id } }) },
  getFederationDashboard: {
    allowed: ['officer'],
    createRequest: ({ federation }) => ({ params: { id: federation.id } }),
  },
} satisfies AccessRules;
