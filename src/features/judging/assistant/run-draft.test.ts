import { createRun } from '../judging.fixtures';
import { createDraft, type DraftAction, reduceDraft, toRawRun } from './run-draft';

function getRunAfter(actions: DraftAction[], draft = createDraft(null)) {
  return toRawRun(actions.reduce(reduceDraft, draft));
}

function toKeyActions(keys: string): DraftAction[] {
  return [...keys].map((key) => (key === '.' ? { type: 'separator' } : { type: 'digit', digit: key }));
}

it.each([
  ['4320', 43.2],
  ['5', 0.05],
  ['43.2', 43.2],
  ['43.219', 43.21],
  ['43..2', 43.2],
  ['1234567', 123.45],
  ['000', null],
  ['.', null],
])('reads the keys %s as %s seconds', (keys, timeSeconds) => {
  expect(getRunAfter(toKeyActions(keys)).timeSeconds).toBe(timeSeconds);
});

it('replaces the time of a reopened run with the first digit', () => {
  expect(getRunAfter(toKeyActions('3990'), createDraft(createRun())).timeSeconds).toBe(39.9);
});

it('undoes the last mark', () => {
  const run = getRunAfter([{ type: 'mark', mark: 'refusal' }, { type: 'mark', mark: 'fault' }, { type: 'undo' }]);

  expect(run).toMatchObject({ faults: 0, refusals: 1 });
});

it('undoes a fault of a reopened run', () => {
  expect(getRunAfter([{ type: 'undo' }], createDraft(createRun({ faults: 2 }))).faults).toBe(1);
});

it('replaces an elimination with did not start', () => {
  expect(
    getRunAfter([
      { type: 'mark', mark: 'eliminated' },
      { type: 'mark', mark: 'dns' },
    ]).manualOutcome,
  ).toBe('dns');
});
