import { rankRuns } from '../scoring/rank-runs.js';
import { toHundredths } from '../scoring/score-run.js';
import type { CombinedResults } from './results.schemas.js';
import type { TrialSheet } from './trial-sheet.js';

function sumFigures(figures: (number | null)[]): number {
  return figures.reduce<number>((sum, figure) => sum + toHundredths(figure ?? 0), 0) / 100;
}

/** Ranks the dogs that have a rank in every one of `sheets`, by summed total faults and then summed time. */
export function combineResults(sheets: TrialSheet[]): CombinedResults {
  const resultsByDogId = sheets.map(
    (sheet) => new Map(sheet.results.filter((result) => result.rank !== null).map((result) => [result.dogId, result])),
  );
  const scores = (sheets[0]?.results ?? []).flatMap((result) => {
    const runs = resultsByDogId.flatMap((trialResults) => trialResults.get(result.dogId) ?? []);
    if (runs.length < sheets.length) return [];
    const totalFaults = sumFigures(runs.map((run) => run.totalFaults));
    const timeSeconds = sumFigures(runs.map((run) => run.timeSeconds));
    return { ...result, runs, totalFaults, timeSeconds, courseFaults: null };
  });
  return {
    resultsPublished: sheets.every((sheet) => sheet.trial.resultsPublished),
    trials: sheets.map((sheet) => sheet.trial),
    items: rankRuns(scores, 'faults_then_time'),
  };
}
