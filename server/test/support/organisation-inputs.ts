// Valid request bodies. The ranking definition differs from the default in every field.

export const CLUB_INPUT = { name: 'Clube do Minho', country: 'PT', region: 'PT-03' };

export const MODEL_INPUT = {
  name: 'Standard',
  faultPoints: 5,
  refusalPoints: 5,
  timeFaultPerSecond: 1,
  maxRefusals: 3,
  rankingRule: 'faults_then_time',
};

export const RANKING_INPUT = {
  pointsByRank: [20, 15],
  minimumQualification: 'very_good',
  cleanRunBonus: 2,
  excellentRunBonus: 1,
  bestResultCount: 8,
};
