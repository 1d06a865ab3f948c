import type {
  ClubAffiliation,
  CompetitionModelDetails,
  FederationSetup,
  OwnMembership,
  RankingDefinitionInput,
  SanctionedEvent,
} from '@/api/generated';
import { FEDERATION } from '@/features/licenses/licenses.fixtures';
import { DEFAULT_MODEL } from './model-values';

export const OFFICER_MEMBERSHIP: OwnMembership = {
  id: 'membership-1',
  orgId: FEDERATION.id,
  orgType: 'federation',
  orgName: FEDERATION.name,
  role: 'officer',
};

export const RANKING_DEFINITION: RankingDefinitionInput = {
  pointsByRank: [10, 8, 6],
  minimumQualification: 'excellent',
  cleanRunBonus: 0,
  excellentRunBonus: 0,
  bestResultCount: null,
};

export function createFederationSetup(values: Partial<FederationSetup> = {}): FederationSetup {
  return {
    ...FEDERATION,
    isSeasonStartLocked: false,
    officerCount: 1,
    affiliatedClubCount: 2,
    competitionModelCount: 2,
    approvedLicenseCount: 0,
    pendingLicenseCount: 3,
    ...values,
  };
}

export function createModel(values: Partial<CompetitionModelDetails> = {}): CompetitionModelDetails {
  return { ...DEFAULT_MODEL, id: 'model-1', name: 'Standard', isInUse: false, isLocked: false, ...values };
}

export function createClubAffiliation(values: Partial<ClubAffiliation> = {}): ClubAffiliation {
  return {
    id: 'club-1',
    name: 'Clube do Douro',
    country: 'PT',
    region: 'PT-13',
    description: '',
    contact: '',
    affiliationRequestedAt: '2027-01-05T10:00:00.000Z',
    ...values,
  };
}

/** Creates a one-day event on `date`. */
export function createSanctionedEvent(date: string, values: Partial<SanctionedEvent> = {}): SanctionedEvent {
  return {
    id: 'event-1',
    title: 'Open do Douro',
    startDate: date,
    endDate: date,
    venue: 'Parque Oriental',
    region: 'PT-13',
    clubName: 'Clube do Douro',
    isCancelled: false,
    sanctionRevocationReason: null,
    clashes: [],
    ...values,
  };
}
