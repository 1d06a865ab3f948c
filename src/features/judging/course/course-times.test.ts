import { ARIA, BORIS, createTrial, CUCA, withRun } from '../judging.fixtures';
import { calculateFigures, getBestSeconds } from './course-times';

it('divides the length by a speed typed with a decimal comma', () => {
  const figures = calculateFigures(
    { length: '180', sctMethod: 'speed', sct: '4,2', mctMethod: 'speed', mct: '2,5' },
    null,
  );

  expect(figures).toEqual({ courseLengthM: 180, sctSeconds: 42.86, mctSeconds: 72 });
});

it('multiplies the best time for the SCT, and the SCT for the MCT', () => {
  const figures = calculateFigures(
    { length: '', sctMethod: 'factor', sct: '1.15', mctMethod: 'factor', mct: '1.5' },
    40,
  );

  expect(figures).toEqual({ courseLengthM: null, sctSeconds: 46, mctSeconds: 69 });
});

it('gives no time for a speed without a length', () => {
  expect(
    calculateFigures({ length: '', sctMethod: 'speed', sct: '4', mctMethod: 'seconds', mct: '' }, null).sctSeconds,
  ).toBeNull();
});

it('takes the best time from the runs with the fewest course faults', () => {
  const starters = [withRun(ARIA, { faults: 1, timeSeconds: 30 }), withRun(BORIS, { timeSeconds: 47 }), CUCA];

  expect(getBestSeconds(createTrial({ starters }))).toBe(47);
});
