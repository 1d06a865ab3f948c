export type ManualOutcome = 'eliminated' | 'dns';
type RunOutcome = 'clean' | 'faulted' | ManualOutcome;
type EliminationReason = 'refusals' | 'time' | 'judge';

/** Best first. */
export const QUALIFICATIONS = ['excellent', 'very_good', 'good', 'not_classified'] as const;
export type Qualification = (typeof QUALIFICATIONS)[number];

export interface RawRun {
  faults: number;
  refusals: number;
  timeSeconds: number | null;
  manualOutcome: ManualOutcome | null;
}

export interface CourseTimes {
  sctSeconds: number | null;
  mctSeconds: number | null;
}

export interface FaultRules {
  faultPoints: number;
  refusalPoints: number;
  timeFaultPerSecond: number;
  maxRefusals: number;
}

/** Every figure is null for an eliminated or DNS run. `timeFaults` is also null while the SCT or the time is unset. */
export interface RunScore {
  outcome: RunOutcome;
  timeSeconds: number | null;
  courseFaults: number | null;
  timeFaults: number | null;
  totalFaults: number | null;
  eliminationReason: EliminationReason | null;
  qualification: Qualification | null;
}

const EMPTY_FIGURES = {
  timeSeconds: null,
  courseFaults: null,
  timeFaults: null,
  totalFaults: null,
  qualification: null,
};

/** Scoring uses integer hundredths: in floating point, 64.02 - 58.02 is below 6 and changes the qualification. */
export function toHundredths(value: number): number {
  return Math.round(value * 100);
}

function getQualification(totalHundredths: number): Qualification {
  if (totalHundredths < 600) return 'excellent';
  if (totalHundredths < 1600) return 'very_good';
  if (totalHundredths < 2600) return 'good';
  return 'not_classified';
}

function getEliminationReason(run: RawRun, course: CourseTimes, rules: FaultRules): EliminationReason | null {
  if (run.refusals >= rules.maxRefusals) return 'refusals';
  if (run.manualOutcome === 'eliminated') return 'judge';
  if (run.timeSeconds === null || course.mctSeconds === null) return null;
  return toHundredths(run.timeSeconds) > toHundredths(course.mctSeconds) ? 'time' : null;
}

function getTimeFaultHundredths(run: RawRun, course: CourseTimes, rules: FaultRules): number | null {
  if (run.timeSeconds === null || course.sctSeconds === null) return null;
  const excessHundredths = Math.max(0, toHundredths(run.timeSeconds) - toHundredths(course.sctSeconds));
  return Math.floor((excessHundredths * toHundredths(rules.timeFaultPerSecond)) / 100);
}

export function scoreRun(run: RawRun, course: CourseTimes, competitionModel: FaultRules): RunScore {
  if (run.manualOutcome === 'dns') {
    return { ...EMPTY_FIGURES, outcome: 'dns', eliminationReason: null };
  }
  const eliminationReason = getEliminationReason(run, course, competitionModel);
  if (eliminationReason) {
    return { ...EMPTY_FIGURES, outcome: 'eliminated', eliminationReason };
  }

  const courseFaultHundredths =
    run.faults * toHundredths(competitionModel.faultPoints) +
    run.refusals * toHundredths(competitionModel.refusalPoints);
  const timeFaultHundredths = getTimeFaultHundredths(run, course, competitionModel);
  const totalHundredths = courseFaultHundredths + (timeFaultHundredths ?? 0);
  return {
    outcome: totalHundredths === 0 ? 'clean' : 'faulted',
    timeSeconds: run.timeSeconds,
    courseFaults: courseFaultHundredths / 100,
    timeFaults: timeFaultHundredths === null ? null : timeFaultHundredths / 100,
    totalFaults: totalHundredths / 100,
    eliminationReason: null,
    qualification: getQualification(totalHundredths),
  };
}

/** A run that is neither eliminated nor DNS is incomplete until it has a time. */
export function isRunComplete(score: RunScore): boolean {
  return score.totalFaults === null || score.timeSeconds !== null;
}

/**
 * Scores a run that is already recorded. An elimination by refusals needs no time; without one, it stands when
 * the trial later takes a model that allows more refusals.
 */
export function scoreRecordedRun(run: RawRun, course: CourseTimes, competitionModel: FaultRules): RunScore {
  const score = scoreRun(run, course, competitionModel);
  return isRunComplete(score) ? score : { ...EMPTY_FIGURES, outcome: 'eliminated', eliminationReason: 'refusals' };
}
