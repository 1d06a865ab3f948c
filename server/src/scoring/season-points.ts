import type { Qualification, RunScore } from './score-run.js';

export interface PointsRules {
  /** Index 0 holds the points for rank 1. */
  pointsByRank: number[];
  minimumQualification: Qualification;
  cleanRunBonus: number;
  excellentRunBonus: number;
}

type RankedScore = Pick<RunScore, 'outcome' | 'qualification'> & { rank: number | null };

const QUALIFICATION_ORDER: Record<Qualification, number> = { excellent: 3, very_good: 2, good: 1, not_classified: 0 };

/** Returns the points of one ranked run. A clean run is also Excellent, so it earns both bonuses. */
export function getSeasonPoints({ rank, outcome, qualification }: RankedScore, definition: PointsRules): number {
  if (rank === null || qualification === null) return 0;
  if (QUALIFICATION_ORDER[qualification] < QUALIFICATION_ORDER[definition.minimumQualification]) return 0;
  return (
    (definition.pointsByRank[rank - 1] ?? 0) +
    (outcome === 'clean' ? definition.cleanRunBonus : 0) +
    (qualification === 'excellent' ? definition.excellentRunBonus : 0)
  );
}
