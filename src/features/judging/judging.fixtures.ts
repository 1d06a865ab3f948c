import type { RawRun } from '@scoring/score-run';
import type { JudgingDownload, JudgingStarter, JudgingTrial, Profile } from '@/api/generated';
import { toCalendarDate } from '@/lib/dates';

export const JUDGE: Partial<Profile> = {
  id: 'judge-1',
  memberships: [{ id: 'membership-1', orgId: 'club-1', orgType: 'club', orgName: 'Clube do Douro', role: 'judge' }],
};

export function createRun(values: Partial<RawRun> = {}): RawRun {
  return { faults: 0, refusals: 0, timeSeconds: 38, manualOutcome: null, ...values };
}

function createStarter(dogName: string, bib: number): JudgingStarter {
  return { entryId: `entry-${dogName}`, bib, dogName, handlerName: 'Inês Carvalho', run: null, confirmedAt: null };
}

export const ARIA = createStarter('Ária', 11);
export const BORIS = createStarter('Bóris', 12);
export const CUCA = createStarter('Cuca', 13);

export function withRun(starter: JudgingStarter, values: Partial<RawRun> = {}): JudgingStarter {
  return { ...starter, run: createRun(values), confirmedAt: '2020-01-01T10:00:00.000Z' };
}

export function createTrial(values: Partial<JudgingTrial> = {}): JudgingTrial {
  return {
    id: 'trial-1',
    date: toCalendarDate(new Date()),
    discipline: 'agility',
    level: 2,
    sizeCategory: 'M',
    eventId: 'event-1',
    eventTitle: 'Taça da Primavera',
    ring: 1,
    sequenceIndex: 0,
    startTime: null,
    courseLengthM: 180,
    sctSeconds: 40,
    mctSeconds: 72,
    courseFiguresSetAt: null,
    model: { faultPoints: 5, refusalPoints: 5, timeFaultPerSecond: 1, maxRefusals: 3 },
    startListPublished: true,
    resultsPublished: false,
    isCancelled: false,
    starters: [ARIA, BORIS, CUCA],
    ...values,
  };
}

export function createDownload(trials: JudgingTrial[]): JudgingDownload {
  return { serverTime: new Date().toISOString(), trials };
}
