import type { TFunction } from 'i18next';
import type { OwnRun, TrialState } from '@/api/generated';
import { createFormatter } from '@/i18n/formatter';

export type Turn = Pick<OwnRun, 'dogName' | 'order' | 'isRunning' | 'dogsBeforeCount' | 'waitMinutes'> & {
  trial: { state: TrialState };
};

/** Says when a dog without a run is due, such as "4 dogs before Faísca". */
export function formatTurn(t: TFunction, { dogName, order, isRunning, dogsBeforeCount, trial }: Turn): string {
  if (order === null) return t('results.turn.entered', { dogName });
  if (trial.state !== 'live')
    return t('results.turn.position', { dogName, position: createFormatter(t).ordinal(order) });
  if (isRunning) return t('results.turn.running', { dogName });
  return t('results.turn.dogsBefore', { count: dogsBeforeCount ?? 0, dogName });
}

export function formatWait(t: TFunction, { waitMinutes }: Pick<Turn, 'waitMinutes'>): string | null {
  return waitMinutes === null ? null : t('results.turn.wait', { minutes: waitMinutes });
}
