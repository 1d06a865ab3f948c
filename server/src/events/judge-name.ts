import type { Trial } from './trial.entity.js';

/** Returns the member's name or the typed one. `trial` must be loaded with its `judgeUser`. */
export function getJudgeName(trial: Pick<Trial, 'judgeUser' | 'judgeName'>): string | null {
  return trial.judgeUser?.name ?? trial.judgeName;
}
