import type { ReviewEntry, ReviewParticipant, ReviewTrial } from '@/api/generated';

export function createReviewTrial(values: Partial<ReviewTrial> = {}): ReviewTrial {
  return {
    id: 'agility-m',
    date: '2027-03-27',
    discipline: 'agility',
    level: 1,
    sizeCategory: 'M',
    ring: 1,
    entryLimit: null,
    activeCount: 2,
    acceptedCount: 0,
    isCancelled: false,
    isLocked: false,
    ...values,
  };
}

export function createReviewEntry(id: string, values: Partial<ReviewEntry> = {}): ReviewEntry {
  return {
    id,
    trialId: 'agility-m',
    status: 'submitted',
    reason: null,
    waitlistPosition: null,
    warnings: [],
    isLocked: false,
    ...values,
  };
}

export function createReviewParticipant(
  dogName: string,
  entries: ReviewEntry[],
  values: Partial<ReviewParticipant> = {},
): ReviewParticipant {
  return {
    id: dogName,
    bib: null,
    handlerName: null,
    note: '',
    isInHeat: false,
    dog: {
      name: dogName,
      sizeCategory: 'M',
      breed: 'Mudi',
      heightCm: 41,
      microchip: '941000012345678',
    },
    owner: { name: 'Inês Carvalho', email: 'ines@salto.example' },
    license: { isApproved: true, number: '0012', level: 1 },
    vaccinationEndDate: '2027-11-02',
    entries,
    ...values,
  };
}
