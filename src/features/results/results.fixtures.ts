import type {
  LiveStartList,
  LiveStartListItem,
  OwnRun,
  ScheduledTrial,
  TrialOverview,
  TrialResult,
  TrialResults,
} from '@/api/generated';

const COURSE = { courseLengthM: 180, sctSeconds: 40, mctSeconds: 72 };
const EVENT = { id: 'event-1', title: 'Taça da Primavera' };

export function createCompetitor(dogName: string, bib = 1) {
  return {
    entryId: `entry-${dogName}`,
    dogId: `dog-${dogName}`,
    dogName,
    breed: 'Sheltie',
    handlerName: 'Marta Ruiz',
    bib,
  };
}

export function createScheduledTrial(values: Partial<ScheduledTrial> = {}): ScheduledTrial {
  return {
    id: 'trial-1',
    date: '2027-03-13',
    discipline: 'agility',
    level: 2,
    sizeCategory: 'M',
    ring: 1,
    startTime: '09:00',
    state: 'live',
    entryCount: 4,
    runCount: 1,
    ...values,
  };
}

export function createTrialOverview(values: Partial<TrialOverview> = {}): TrialOverview {
  return {
    ...createScheduledTrial(),
    ...COURSE,
    event: EVENT,
    judgeName: 'Rui Matos',
    cancellationReason: null,
    hasCombinedResults: true,
    ownDogIds: ['dog-Faísca'],
    canSeeProvisionalResults: true,
    canCorrectRuns: false,
    ...values,
  };
}

/** Kira has run, Luna is running, and Zeus and Faísca follow. */
export function createStartList(): LiveStartList {
  const items = ['Kira', 'Luna', 'Zeus', 'Faísca'].map((dogName, index): LiveStartListItem => ({
    ...createCompetitor(dogName, 31 + index),
    order: index + 1,
    hasRun: index === 0,
  }));
  return {
    ...COURSE,
    state: 'live',
    entryCount: 4,
    runCount: 1,
    runningEntryId: 'entry-Luna',
    secondsPerDog: 90,
    items,
  };
}

export function createResult(dogName: string, values: Partial<TrialResult> = {}): TrialResult {
  return {
    ...createCompetitor(dogName),
    rank: 1,
    outcome: 'clean',
    eliminationReason: null,
    qualification: 'excellent',
    faults: 0,
    refusals: 0,
    timeSeconds: 36,
    timeFaults: 0,
    totalFaults: 0,
    speedMetresPerSecond: 5,
    points: 10,
    ...values,
  };
}

export function createResults(items: TrialResult[], values: Partial<TrialResults> = {}): TrialResults {
  return {
    ...COURSE,
    state: 'live',
    entryCount: 4,
    runCount: items.length,
    resultsPublished: false,
    resultsAmendedAt: null,
    items,
    ...values,
  };
}

export function createOwnRun(values: Partial<OwnRun> = {}): OwnRun {
  return {
    ...createCompetitor('Faísca', 27),
    event: EVENT,
    trial: createScheduledTrial(),
    order: 17,
    isRunning: false,
    dogsBeforeCount: 4,
    waitMinutes: 5,
    result: null,
    ...values,
  };
}
