import type { ManagedEvent, ManagedTrial, Profile } from '@/api/generated';

export const ORGANISER: Partial<Profile> = {
  memberships: [{ id: 'membership-1', orgId: 'club-1', orgType: 'club', orgName: 'Clube do Douro', role: 'staff' }],
};

export function createManagedTrial(values: Partial<ManagedTrial> = {}): ManagedTrial {
  return {
    id: 'trial-1',
    date: '2027-03-27',
    discipline: 'agility',
    level: 1,
    sizeCategory: 'M',
    modelId: 'model-1',
    ring: 1,
    sequenceIndex: 0,
    startTime: null,
    entryLimit: null,
    judgeUserId: null,
    judgeName: null,
    courseLengthM: null,
    sctSeconds: null,
    mctSeconds: null,
    startListVersion: 0,
    startListPublished: false,
    resultsPublished: false,
    cancellationReason: null,
    entryCount: 0,
    submittedCount: 0,
    acceptedCount: 0,
    runCount: 0,
    ...values,
  };
}

export function createManagedEvent(values: Partial<ManagedEvent> = {}): ManagedEvent {
  return {
    id: 'event-1',
    version: 1,
    status: 'draft',
    title: 'Open do Douro',
    startDate: '2027-03-27',
    endDate: '2027-03-28',
    venue: 'Parque Oriental',
    country: 'PT',
    region: 'PT-13',
    timeZone: 'Europe/Lisbon',
    entryClose: '2027-03-20T23:59:00.000Z',
    entryCloseLocal: '2027-03-20T23:59',
    clubId: 'club-1',
    clubName: 'Clube do Douro',
    federationId: 'federation-1',
    federationName: 'Federação de Agility',
    description: '',
    contact: '',
    cancellationReason: null,
    sanctionRevocationReason: null,
    allowedActions: ['edit', 'delete', 'publish'],
    publicationBlockers: [],
    dogCount: 0,
    handlerCount: 0,
    trials: [createManagedTrial()],
    ...values,
  };
}
