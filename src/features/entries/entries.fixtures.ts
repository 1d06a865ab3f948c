import type { DogOption, EnteredEvent, OwnEntry, OwnParticipant, TrialOption } from '@/api/generated';

export function createEnteredEvent(values: Partial<EnteredEvent> = {}): EnteredEvent {
  return {
    id: 'event-1',
    title: 'Open do Douro',
    startDate: '2027-03-27',
    endDate: '2027-03-28',
    venue: 'Parque Oriental',
    status: 'published',
    cancellationReason: null,
    timeZone: 'Europe/Lisbon',
    entryClose: '2027-03-20T23:59:00.000Z',
    entryCloseLocal: '2027-03-20T23:59',
    areParticipantsEditable: true,
    federation: { id: 'federation-1', shortName: 'FAL', licenseRegime: 'official', seasonStartMonth: 1 },
    ...values,
  };
}

const TRIAL = { id: 'agility', date: '2027-03-27', discipline: 'agility', level: 1, sizeCategory: 'M' } as const;
const DOG = { id: 'dog-1', name: 'Faísca', sex: 'F', sizeCategory: 'M', photoUrl: null } as const;
const DETAILS = { handlerName: null, note: '', isInHeat: false };

export function createTrialOption(values: Partial<TrialOption> = {}): TrialOption {
  return {
    ...TRIAL,
    entryLimit: null,
    activeCount: 3,
    blockers: [],
    warnings: [],
    season: 2027,
    licenseLevel: 1,
    vaccinationEndDate: '2027-11-02',
    ...values,
  };
}

export function createDogOption(values: Partial<DogOption> = {}): DogOption {
  return { ...DOG, ...DETAILS, heightCm: 41, level: 1, trials: [createTrialOption()], ...values };
}

export function createOwnEntry(values: Partial<OwnEntry> = {}): OwnEntry {
  return {
    id: 'entry-1',
    status: 'submitted',
    reason: null,
    waitlistPosition: null,
    warnings: [],
    season: 2027,
    trial: { ...TRIAL, cancellationReason: null, startListPublished: false, resultsPublished: false },
    ...values,
  };
}

export function createOwnParticipant(values: Partial<OwnParticipant> = {}): OwnParticipant {
  return { id: 'participant-1', bib: null, ...DETAILS, dog: DOG, entries: [createOwnEntry()], ...values };
}
