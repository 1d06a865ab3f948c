import { rankRuns } from '@scoring/rank-runs';
import { scoreRun, toHundredths } from '@scoring/score-run';
import type { JudgingTrial } from '@/api/generated';
import { parseDecimal } from '@/lib/parse-decimal';
import { type CourseFigures, toCourseFigures } from '../offline/queued-upload';
import { isSameDay } from '../trial-progress';

/** What the typed number is: the time itself, a speed that divides the length, or a factor of a base time. */
export const TIME_METHODS = ['seconds', 'speed', 'factor'] as const;
export type TimeMethod = (typeof TIME_METHODS)[number];

export interface CourseFormValues {
  length: string;
  sctMethod: TimeMethod;
  sct: string;
  mctMethod: TimeMethod;
  mct: string;
  sharedTrialIds: string[];
}

function roundFigure(figure: number | null): number | null {
  return figure ? toHundredths(figure) / 100 : null;
}

function calculateTime(
  method: TimeMethod,
  text: string,
  lengthM: number | null,
  baseSeconds: number | null,
): number | null {
  const input = parseDecimal(text);
  if (!input || method === 'seconds') return roundFigure(input);
  return roundFigure(method === 'speed' ? (lengthM ?? 0) / input : (baseSeconds ?? 0) * input);
}

/** The SCT's factor multiplies `bestSeconds`; the MCT's multiplies the SCT. A figure that lacks an input is null. */
export function calculateFigures(
  values: Omit<CourseFormValues, 'sharedTrialIds'>,
  bestSeconds: number | null,
): CourseFigures {
  const courseLengthM = roundFigure(parseDecimal(values.length));
  const sctSeconds = calculateTime(values.sctMethod, values.sct, courseLengthM, bestSeconds);
  return {
    courseLengthM,
    sctSeconds,
    mctSeconds: calculateTime(values.mctMethod, values.mct, courseLengthM, sctSeconds),
  };
}

/** Returns the fastest time among the runs with the fewest course faults. */
export function getBestSeconds({ starters, model }: JudgingTrial): number | null {
  const scores = starters.flatMap(({ run }) =>
    run ? scoreRun(run, { sctSeconds: null, mctSeconds: null }, model) : [],
  );
  return rankRuns(scores, 'faults_then_time')[0]?.timeSeconds ?? null;
}

/** Returns the other sizes that can run the course of `trial`: same day, ring, discipline and level. */
export function listSiblingTrials(trial: JudgingTrial, trials: JudgingTrial[]): JudgingTrial[] {
  return trials.filter(
    (other) =>
      other.id !== trial.id &&
      isSameDay(trial, other) &&
      other.ring === trial.ring &&
      other.discipline === trial.discipline &&
      other.level === trial.level &&
      !other.resultsPublished,
  );
}

export function hasSameFigures(trial: CourseFigures, otherTrial: CourseFigures): boolean {
  return JSON.stringify(toCourseFigures(trial)) === JSON.stringify(toCourseFigures(otherTrial));
}
