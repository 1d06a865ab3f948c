import { addMinutes, subMinutes } from 'date-fns';
import { toInstant } from '../../src/common/time-zones.js';
import type { Trial } from '../../src/events/trial.entity.js';
import { RunConfirmation } from '../../src/runs/run-confirmation.entity.js';
import { Run } from '../../src/runs/run.entity.js';
import { type RawRun, toHundredths } from '../../src/scoring/score-run.js';
import type { SeedContext } from './seed-context.js';
import type { SeededEntry } from './seed-entries.js';
import type { SeededEvent } from './seed-events.js';
import type { SeededStartList } from './seed-start-lists.js';
import type { SeededRandom } from './seeded-random.js';

/** The `sequenceIndex` of the trial in progress in each ring of the running event. */
const CURRENT_SEQUENCE_INDEXES = { firstRing: 5, secondRing: 6 };
const MINUTES_BETWEEN_TRIALS = 30;

export function createCourseFigures(
  random: SeededRandom,
  { level, discipline }: Pick<Trial, 'level' | 'discipline'>,
): { courseLengthM: number; sctSeconds: number; mctSeconds: number } {
  const courseLengthM = random.nextInteger(150, 175) + level * 12;
  const metresPerSecond = 3.3 + level * 0.3 + (discipline === 'jumping' ? 0.4 : 0);
  const sctSeconds = Math.round(courseLengthM / metresPerSecond);
  return { courseLengthM, sctSeconds, mctSeconds: Math.round(sctSeconds * 1.5) };
}

/** Returns a plausible run for a dog with `skill` from 0 to 1. */
export function createRawRun(random: SeededRandom, skill: number, sctSeconds: number): RawRun {
  const errorRate = 1.05 - skill;
  const countErrors = (attemptCount: number, probability: number): number =>
    Array.from({ length: attemptCount }).filter(() => random.nextBoolean(probability * errorRate)).length;

  if (random.nextBoolean(0.04 * errorRate)) return { faults: 0, refusals: 0, timeSeconds: null, manualOutcome: 'dns' };
  const errors = { faults: countErrors(3, 0.32), refusals: countErrors(3, 0.2) };
  if (random.nextBoolean(0.28 * errorRate)) return { ...errors, timeSeconds: null, manualOutcome: 'eliminated' };
  const timeSeconds = sctSeconds * (1.03 - skill * 0.22 + random.nextNumber(-0.05, 0.05)) + errors.refusals * 2.5;
  return { ...errors, timeSeconds: toHundredths(timeSeconds) / 100, manualOutcome: null };
}

/** Records one run a minute from `startedAt`. */
function seedTrialRuns(
  context: SeedContext,
  event: SeededEvent,
  trial: Trial,
  entries: SeededEntry[],
  startedAt: Date,
): void {
  const courseFigures = createCourseFigures(context.random, trial);
  Object.assign(trial, courseFigures, { courseFiguresSetAt: startedAt });
  for (const [index, { record, competitor }] of entries.entries()) {
    const run = {
      ...createRawRun(context.random, competitor.skill, courseFigures.sctSeconds),
      trialId: trial.id,
      entryId: record.id,
    };
    const { id, confirmedBy, confirmedAt } = context.addRecord(RunConfirmation, {
      ...run,
      isVoid: false,
      status: 'counted',
      confirmedBy: event.club.judge.id,
      confirmedAt: addMinutes(startedAt, index),
    });
    context.addRecord(Run, { ...run, confirmationId: id, recordedBy: confirmedBy, recordedAt: confirmedAt });
  }
}

function publishResults({ trial, entries }: SeededStartList, startedAt: Date): void {
  trial.resultsPublished = true;
  trial.resultsPublishedAt = addMinutes(startedAt, entries.length);
}

export function seedFinishedRuns(context: SeedContext, event: SeededEvent, startLists: SeededStartList[]): void {
  for (const startList of startLists) {
    const { trial, entries } = startList;
    const startedAt = toInstant(`${trial.date}T${trial.startTime}`, event.record.timeZone);
    seedTrialRuns(context, event, trial, entries, startedAt);
    publishResults(startList, startedAt);
  }
}

/** In each ring, one trial is partly scored, the one before it awaits publication, and earlier ones are published. */
export function seedRunsInProgress(context: SeedContext, event: SeededEvent, startLists: SeededStartList[]): void {
  for (const startList of startLists) {
    const { trial, entries } = startList;
    const currentIndex = trial.ring === 1 ? CURRENT_SEQUENCE_INDEXES.firstRing : CURRENT_SEQUENCE_INDEXES.secondRing;
    const laterTrialCount = currentIndex - trial.sequenceIndex;
    if (laterTrialCount < 0) continue;

    const scoredEntries = laterTrialCount === 0 ? entries.slice(0, Math.floor(entries.length / 2)) : entries;
    const startedAt = subMinutes(context.now, laterTrialCount * MINUTES_BETWEEN_TRIALS + scoredEntries.length);
    seedTrialRuns(context, event, trial, scoredEntries, startedAt);
    if (laterTrialCount > 1) publishResults(startList, startedAt);
  }
}
