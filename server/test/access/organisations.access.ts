import { Club } from '../../src/clubs/club.entity.js';
import { createEmailAddress } from '../support/factories.js';
import { CLUB_INPUT, MODEL_INPUT, RANKING_INPUT } from '../support/organisation-inputs.js';
import { type AccessFixture, type AccessRules, EVERYONE, SIGNED_IN } from './access-rule.js';

const CLUB_MEMBERS = ['admin', 'staff', 'judge'] as const;
const REASON = { reason: 'The insurance certificate is missing.' };

function createClubRequest(body?: object) {
  return ({ club }: AccessFixture) => ({ params: { id: club.id }, body });
}

function createFederationRequest(body?: object, query?: object) {
  return ({ federation }: AccessFixture) => ({ params: { id: federation.id }, body, query });
}

function createDecisionRequest(affiliationStatus: Club['affiliationStatus'], body?: object) {
  return async ({ server, federation, club }: AccessFixture) => {
    await server.manager.update(Club, club.id, { affiliationStatus });
    return { params: { id: federation.id, clubId: club.id }, body };
  };
}

export default {
  createClub: { allowed: SIGNED_IN, createRequest: () => ({ body: CLUB_INPUT }) },
  getClub: { allowed: EVERYONE, createRequest: createClubRequest() },
  getClubWorkspace: { allowed: CLUB_MEMBERS, createRequest: createClubRequest() },
  updateClub: { allowed: ['admin'], createRequest: createClubRequest(CLUB_INPUT) },

  requestAffiliation: {
    allowed: ['admin'],
    createRequest: ({ club, federation }) => ({ params: { id: club.id }, body: { federationId: federation.id } }),
  },
  withdrawAffiliation: { allowed: ['admin'], createRequest: createClubRequest() },
  listAffiliations: { allowed: ['officer'], createRequest: createFederationRequest(undefined, { status: 'pending' }) },
  approveAffiliation: { allowed: ['officer'], createRequest: createDecisionRequest('pending') },
  rejectAffiliation: { allowed: ['officer'], createRequest: createDecisionRequest('pending', REASON) },
  revokeAffiliation: { allowed: ['officer'], createRequest: createDecisionRequest('affiliated', REASON) },

  listClubMembers: { allowed: CLUB_MEMBERS, createRequest: createClubRequest() },
  inviteClubMember: {
    allowed: ['admin'],
    createRequest: createClubRequest({ email: createEmailAddress(), role: 'staff' }),
  },
  listFederationOfficers: { allowed: ['officer'], createRequest: createFederationRequest() },
  inviteOfficer: { allowed: ['officer'], createRequest: createFederationRequest({ email: createEmailAddress() }) },
  changeMemberRole: {
    allowed: ['admin'],
    createRequest: ({ users }) => ({ params: { id: users.staff.membershipId }, body: { role: 'admin' } }),
  },
  removeMembership: {
    allowed: ['admin', 'judge'],
    createRequest: ({ users }) => ({ params: { id: users.judge.membershipId } }),
  },
  listOwnInvitations: { allowed: SIGNED_IN },
  acceptInvitation: { allowed: ['invitee'], createRequest: ({ invitation }) => ({ params: { id: invitation.id } }) },
  declineInvitation: { allowed: ['invitee'], createRequest: ({ invitation }) => ({ params: { id: invitation.id } }) },

  listFederations: { allowed: EVERYONE },
  getFederation: { allowed: EVERYONE, createRequest: createFederationRequest() },
  getFederationSetup: { allowed: ['officer'], createRequest: createFederationRequest() },
  updateFederation: { allowed: ['officer'], createRequest: createFederationRequest({ licenseRegime: 'informative' }) },

  getFederationCalendar: {
    allowed: ['officer'],
    createRequest: createFederationRequest(undefined, { month: '2027-03' }),
  },
  revokeSanction: { allowed: ['officer'], createRequest: ({ event }) => ({ params: { id: event.id }, body: REASON }) },
  restoreSanction: { allowed: ['officer'], createRequest: ({ event }) => ({ params: { id: event.id } }) },

  listCompetitionModels: { allowed: EVERYONE, createRequest: createFederationRequest() },
  createCompetitionModel: { allowed: ['officer'], createRequest: createFederationRequest(MODEL_INPUT) },
  updateCompetitionModel: {
    allowed: ['officer'],
    createRequest: ({ trial }) => ({ params: { id: trial.modelId }, body: MODEL_INPUT }),
  },
  deleteCompetitionModel: { allowed: ['officer'], createRequest: ({ trial }) => ({ params: { id: trial.modelId } }) },

  listRankingDefinitions: { allowed: ['officer'], createRequest: createFederationRequest() },
  saveRankingDefinition: {
    allowed: ['officer'],
    createRequest: ({ federation }) => ({ params: { id: federation.id, season: 2027 }, body: RANKING_INPUT }),
  },
  deleteRankingDefinition: {
    allowed: ['officer'],
    createRequest: ({ federation }) => ({ params: { id: federation.id, season: 2027 } }),
  },
} satisfies AccessRules;
