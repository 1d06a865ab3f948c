import { scoreRun } from '@scoring/score-run';
import type { ReactNode } from 'react';
import type { JudgingTrial } from '@/api/generated';
import { playSelectionHaptic } from '@/lib/haptics';
import { pendingConfirmation } from '@/lib/confirmation';
import { useObservableValue } from '@/lib/observable-value';
import { MarkButtons } from './mark-buttons';
import { ResultPreview } from './result-preview';
import { type DraftAction, type RunDraft, toRawRun } from './run-draft';
import { TimeKeypad } from './time-keypad';
import { useHardwareKeyboard } from './use-hardware-keyboard';

interface RunPadProps {
  trial: JudgingTrial;
  draft: RunDraft;
  /** False while something covers the pad. */
  isKeyboardEnabled: boolean;
  onAction: (action: DraftAction) => void;
  onConfirm: () => void;
}

/** The controls that enter one run. Its rows are laid out by the parent column, and grow with it. */
export function RunPad({ trial, draft, isKeyboardEnabled, onAction, onConfirm }: RunPadProps): ReactNode {
  const isDialogOpen = useObservableValue(pendingConfirmation) !== null;
  useHardwareKeyboard({ isEnabled: isKeyboardEnabled && !isDialogOpen, onAction, onConfirm });
  const run = toRawRun(draft);

  function handlePress(action: DraftAction): void {
    playSelectionHaptic();
    onAction(action);
  }

  return (
    <>
      <MarkButtons run={run} canUndo={draft.marks.length > 0} onAction={handlePress} />
      <ResultPreview timeSeconds={run.timeSeconds} score={scoreRun(run, trial, trial.model)} />
      <TimeKeypad onAction={handlePress} />
    </>
  );
}
