import { scoreRun } from '@scoring/score-run';
import { createRun, createTrial } from '../judging.fixtures';
import { isTimeImplausible } from './implausible-time';

it.each([
  [{ timeSeconds: 4.32 }, true],
  [{ timeSeconds: 22 }, true],
  [{ timeSeconds: 432 }, true],
  [{ timeSeconds: 28 }, false],
  [{ timeSeconds: 80 }, false],
  [{ timeSeconds: 4.32, refusals: 3 }, false],
])('on a 180 m course, the implausibility of %o is %s', (values, isImplausible) => {
  const trial = createTrial();
  const run = createRun(values);

  expect(isTimeImplausible(run, scoreRun(run, trial, trial.model), trial)).toBe(isImplausible);
});
