import { RUN_LIMITS } from '@domain/run-limits';
import { type ManualOutcome, type RawRun, toHundredths } from '@scoring/score-run';

type Mark = 'fault' | 'refusal' | ManualOutcome;

export interface RunDraft {
  /** In the order of entry, so that undo removes the last. */
  marks: Mark[];
  /** Digits that fill from the right (`4320`), or with a typed separator (`43.2`). */
  timeText: string;
  /** True while the time is the one of the run being corrected; the next digit replaces it. */
  isTimeSelected: boolean;
}

export type DraftAction =
  | { type: 'mark'; mark: Mark }
  | { type: 'digit'; digit: string }
  | { type: 'separator' | 'backspace' | 'clear' | 'undo' };

/** At most 999.99 in either notation. */
const TIME_TEXT_PATTERN = /^(\d{0,5}|\d{0,3}\.\d{0,2})$/;

function isManualOutcome(mark: Mark): mark is ManualOutcome {
  return mark === 'eliminated' || mark === 'dns';
}

function countMarks(marks: Mark[], mark: Mark): number {
  return marks.filter((candidate) => candidate === mark).length;
}

export function createDraft(run: RawRun | null): RunDraft {
  if (run === null) return { marks: [], timeText: '', isTimeSelected: false };
  return {
    marks: [
      ...Array<Mark>(run.faults).fill('fault'),
      ...Array<Mark>(run.refusals).fill('refusal'),
      ...(run.manualOutcome ? [run.manualOutcome] : []),
    ],
    timeText: run.timeSeconds === null ? '' : String(toHundredths(run.timeSeconds)),
    isTimeSelected: true,
  };
}

export function toRawRun({ marks, timeText }: RunDraft): RawRun {
  const timeSeconds = timeText.includes('.') ? Number(`0${timeText}`) : Number(timeText) / 100;
  return {
    faults: countMarks(marks, 'fault'),
    refusals: countMarks(marks, 'refusal'),
    timeSeconds: timeSeconds > 0 ? timeSeconds : null,
    manualOutcome: marks.find(isManualOutcome) ?? null,
  };
}

/** Faults and refusals accumulate. Eliminated and DNS toggle, and exclude each other. */
function addMark(marks: Mark[], mark: Mark): Mark[] {
  if (!isManualOutcome(mark)) return countMarks(marks, mark) < RUN_LIMITS.faultCount ? [...marks, mark] : marks;
  const courseMarks = marks.filter((candidate) => !isManualOutcome(candidate));
  return marks.includes(mark) ? courseMarks : [...courseMarks, mark];
}

function setTimeText(draft: RunDraft, timeText: string): RunDraft {
  return TIME_TEXT_PATTERN.test(timeText) ? { ...draft, timeText, isTimeSelected: false } : draft;
}

export function reduceDraft(draft: RunDraft, action: DraftAction): RunDraft {
  const retainedText = draft.isTimeSelected ? '' : draft.timeText;
  switch (action.type) {
    case 'mark':
      return { ...draft, marks: addMark(draft.marks, action.mark) };
    case 'undo':
      return { ...draft, marks: draft.marks.slice(0, -1) };
    case 'digit':
      return setTimeText(draft, (retainedText + action.digit).replace(/^0+/, ''));
    case 'separator':
      return setTimeText(draft, `${retainedText}.`);
    case 'backspace':
      return setTimeText(draft, draft.timeText.slice(0, -1));
    case 'clear':
      return setTimeText(draft, '');
  }
}

export function isSameRun(run: RawRun, otherRun: RawRun): boolean {
  const fields = ['faults', 'refusals', 'timeSeconds', 'manualOutcome'] as const;
  return fields.every((field) => run[field] === otherRun[field]);
}
