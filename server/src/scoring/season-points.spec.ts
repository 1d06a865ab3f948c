import { expect, it } from 'vitest';
import { getSeasonPoints, type PointsRules } from './season-points.js';

const rules: PointsRules = {
  pointsByRank: [10, 8],
  minimumQualification: 'excellent',
  cleanRunBonus: 0,
  excellentRunBonus: 0,
};

it('gives no points beyond the last listed rank', () => {
  expect(getSeasonPoints({ rank: 3, outcome: 'clean', qualification: 'excellent' }, rules)).toBe(0);
});

it('gives no points below the minimum qualification', () => {
  expect(getSeasonPoints({ rank: 1, outcome: 'faulted', qualification: 'very_good' }, rules)).toBe(0);
});

it('gives points at a lowered minimum qualification', () => {
  const loweredRules: PointsRules = { ...rules, minimumQualification: 'very_good' };

  expect(getSeasonPoints({ rank: 1, outcome: 'faulted', qualification: 'very_good' }, loweredRules)).toBe(10);
});

it('adds both bonuses to a clean run', () => {
  const bonusRules = { ...rules, cleanRunBonus: 3, excellentRunBonus: 2 };

  expect(getSeasonPoints({ rank: 2, outcome: 'clean', qualification: 'excellent' }, bonusRules)).toBe(13);
});
