import type { JudgingStarter } from '@/api/generated';
import { createDraft, type DraftAction, reduceDraft, type RunDraft } from './run-draft';

/** The judge's position in one trial. It names dogs by entry, so a reordered start list never moves a draft. */
export interface RingState {
  trialId: string;
  /** A copy, so that a run in progress can be confirmed after the office has removed its dog from the list. */
  openStarter: JudgingStarter | null;
  draftsByEntryId: Partial<Record<string, RunDraft>>;
  /** In the order of skipping. */
  skippedEntryIds: string[];
}

export function createRingState(trialId: string): RingState {
  return { trialId, openStarter: null, draftsByEntryId: {}, skippedEntryIds: [] };
}

/** Returns the dogs without a run in the order that they open: started drafts, the start list, then skipped dogs. */
function listWaitingStarters(ring: RingState, starters: JudgingStarter[]): JudgingStarter[] {
  const getPriority = ({ entryId }: JudgingStarter): number => {
    const skipIndex = ring.skippedEntryIds.indexOf(entryId);
    if (skipIndex >= 0) return 2 + skipIndex;
    return ring.draftsByEntryId[entryId] ? 0 : 1;
  };
  return starters.filter((starter) => starter.run === null).sort((a, b) => getPriority(a) - getPriority(b));
}

/** Returns null when every dog has a run and none is reopened. */
export function getOpenStarter(ring: RingState, starters: JudgingStarter[]): JudgingStarter | null {
  const { openStarter } = ring;
  const listedStarter = starters.find((starter) => starter.entryId === openStarter?.entryId);
  if (listedStarter) return listedStarter;
  if (openStarter && ring.draftsByEntryId[openStarter.entryId]) return openStarter;
  return listWaitingStarters(ring, starters)[0] ?? null;
}

export function getNextStarter(ring: RingState, starters: JudgingStarter[], entryId: string): JudgingStarter | null {
  return listWaitingStarters(ring, starters).find((starter) => starter.entryId !== entryId) ?? null;
}

/** Returns the dog confirmed last, or the one confirmed before `openStarter` when that dog has a run. */
export function getLastStarter(starters: JudgingStarter[], openStarter: JudgingStarter | null): JudgingStarter | null {
  const scoredStarters = starters
    .filter((starter) => starter.run !== null)
    .sort((a, b) => (a.confirmedAt ?? '').localeCompare(b.confirmedAt ?? ''));
  const openIndex = scoredStarters.findIndex((starter) => starter.entryId === openStarter?.entryId);
  return scoredStarters[(openIndex >= 0 ? openIndex : scoredStarters.length) - 1] ?? null;
}

export function getDraft(ring: RingState, starter: JudgingStarter): RunDraft {
  return ring.draftsByEntryId[starter.entryId] ?? createDraft(starter.run);
}

export function editDraft(ring: RingState, starter: JudgingStarter, action: DraftAction): RingState {
  const draft = reduceDraft(getDraft(ring, starter), action);
  const isBlank = starter.run === null && draft.marks.length === 0 && draft.timeText === '';
  const draftsByEntryId = { ...ring.draftsByEntryId, [starter.entryId]: isBlank ? undefined : draft };
  return { ...ring, openStarter: starter, draftsByEntryId };
}

export function skipStarter(ring: RingState, starters: JudgingStarter[], entryId: string): RingState {
  const skippedEntryIds = [...ring.skippedEntryIds.filter((id) => id !== entryId), entryId];
  return { ...ring, skippedEntryIds, openStarter: getNextStarter(ring, starters, entryId) };
}

export function dropDraft(ring: RingState, entryId: string): RingState {
  return { ...ring, draftsByEntryId: { ...ring.draftsByEntryId, [entryId]: undefined } };
}

/** Unpins a dog without a draft, so that the trial reopens at the dog that is next by then. */
export function releaseIdleStarter(ring: RingState): RingState {
  return ring.openStarter && ring.draftsByEntryId[ring.openStarter.entryId] ? ring : { ...ring, openStarter: null };
}

/** Drops the draft of `entryId` and opens the next dog. */
export function closeStarter(ring: RingState, starters: JudgingStarter[], entryId: string): RingState {
  return {
    ...dropDraft(ring, entryId),
    openStarter: getNextStarter(ring, starters, entryId),
    skippedEntryIds: ring.skippedEntryIds.filter((id) => id !== entryId),
  };
}
