import { useEffect, useLayoutEffect, useRef } from 'react';
import type { JudgingStarter, JudgingTrial } from '@/api/generated';
import { useObservableValue } from '@/lib/observable-value';
import { useJudgingSession } from '../run-sync-provider';
import { useStorageAction } from '../use-storage-action';
import {
  closeStarter,
  createRingState,
  dropDraft,
  editDraft,
  getDraft,
  getOpenStarter,
  releaseIdleStarter,
  type RingState,
  skipStarter,
} from './ring-state';
import { type DraftAction, toRawRun } from './run-draft';
import { useRunRecorder } from './use-run-recorder';

/** A second Confirm within this time, with no input in between, is the same tap. */
const DOUBLE_TAP_MS = 700;

export interface Ring {
  state: RingState;
  openStarter: JudgingStarter | null;
  open: (starter: JudgingStarter) => void;
  edit: (action: DraftAction) => void;
  skip: () => void;
  confirmRun: () => void;
  voidRun: () => void;
}

function findRing(rings: RingState[], trialId: string): RingState {
  return rings.find((ring) => ring.trialId === trialId) ?? createRingState(trialId);
}

/** The judge's position in `trial`, and the commands that act on the open dog. */
export function useRing(trial: JudgingTrial): Ring {
  const { drafts } = useJudgingSession();
  const recorder = useRunRecorder(trial);
  const lastConfirmationTimeRef = useRef(-Infinity);
  const state = findRing(useObservableValue(drafts.state).rings, trial.id);
  const openStarter = getOpenStarter(state, trial.starters);

  // Commands read the store, not `state`: two key presses can arrive before the next render.
  const getCurrentState = (): RingState => findRing(drafts.state.get().rings, trial.id);

  // Reading the starters through a ref keeps `edit` stable, so a confirmed run or a poll does not re-render the keypad.
  const startersRef = useRef(trial.starters);
  useLayoutEffect(() => {
    startersRef.current = trial.starters;
  }, [trial.starters]);

  // Pinning the dog on screen keeps it there when the office reorders the start list.
  useEffect(() => {
    if (openStarter && openStarter.entryId !== state.openStarter?.entryId) drafts.setRing({ ...state, openStarter });
  }, [drafts, openStarter, state]);

  useEffect(
    () => () => drafts.setRing(releaseIdleStarter(findRing(drafts.state.get().rings, trial.id))),
    [drafts, trial.id],
  );

  const confirmation = useStorageAction(async (starter: JudgingStarter) => {
    if (performance.now() - lastConfirmationTimeRef.current < DOUBLE_TAP_MS) return;
    if (!(await recorder.recordRun(starter, toRawRun(getDraft(getCurrentState(), starter))))) return;
    lastConfirmationTimeRef.current = performance.now();
    drafts.setRing(closeStarter(getCurrentState(), trial.starters, starter.entryId));
  });

  const voiding = useStorageAction(async (starter: JudgingStarter) => {
    if (await recorder.voidRun(starter)) drafts.setRing(dropDraft(getCurrentState(), starter.entryId));
  });

  function withOpenStarter(command: (starter: JudgingStarter) => unknown): void {
    const starter = getOpenStarter(getCurrentState(), startersRef.current);
    if (starter) command(starter);
  }

  function changeState(nextState: RingState): void {
    lastConfirmationTimeRef.current = -Infinity;
    drafts.setRing(nextState);
  }

  return {
    state,
    openStarter,
    open: (starter) => changeState({ ...getCurrentState(), openStarter: starter }),
    edit: (action) => withOpenStarter((starter) => changeState(editDraft(getCurrentState(), starter, action))),
    skip: () => withOpenStarter(({ entryId }) => changeState(skipStarter(getCurrentState(), trial.starters, entryId))),
    confirmRun: () => withOpenStarter(confirmation.run),
    voidRun: () => withOpenStarter(voiding.run),
  };
}
