import type { RunScore } from './score-run.js';

export const RANKING_RULES = ['faults_then_time', 'course_faults_then_time'] as const;
export type RankingRule = (typeof RANKING_RULES)[number];

interface RankableFigures {
  totalFaults: number;
  courseFaults: number;
  timeSeconds: number;
}

function isRankable<Score extends RunScore>(score: Score): score is Score & RankableFigures {
  return score.totalFaults !== null && score.timeSeconds !== null && score.timeSeconds > 0;
}

function compareFigures(left: RankableFigures, right: RankableFigures, rankingRule: RankingRule): number {
  const courseFaultOrder = rankingRule === 'course_faults_then_time' ? left.courseFaults - right.courseFaults : 0;
  return left.totalFaults - right.totalFaults || courseFaultOrder || left.timeSeconds - right.timeSeconds;
}

/** Sorts `scores` best first. Ties share a rank (1, 2, 2, 4). Eliminated runs follow with a null rank, then DNS runs. */
export function rankRuns<Score extends RunScore>(
  scores: Score[],
  rankingRule: RankingRule,
): (Score & { rank: number | null })[] {
  const sortedScores = scores.filter(isRankable).sort((left, right) => compareFigures(left, right, rankingRule));

  let rank = 0;
  const rankedScores = sortedScores.map((score, index) => {
    const previousScore = sortedScores[index - 1];
    if (!previousScore || compareFigures(previousScore, score, rankingRule) !== 0) rank = index + 1;
    return { ...score, rank };
  });
  const unrankedScores = scores
    .filter((score) => !isRankable(score))
    .sort((left, right) => Number(left.outcome === 'dns') - Number(right.outcome === 'dns'))
    .map((score) => ({ ...score, rank: null }));
  return [...rankedScores, ...unrankedScores];
}
