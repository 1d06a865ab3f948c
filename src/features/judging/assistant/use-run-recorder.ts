import { isRunComplete, type RawRun, scoreRun } from '@scoring/score-run';
import { useTranslation } from 'react-i18next';
import type { JudgingStarter, JudgingTrial } from '@/api/generated';
import { requestConfirmation } from '@/lib/confirmation';
import { playSuccessHaptic } from '@/lib/haptics';
import { createRunConfirmation } from '../offline/queued-upload';
import { useJudgingSession } from '../run-sync-provider';
import { formatRawRun, formatSeconds } from '../run-text';
import { isTimeImplausible } from './implausible-time';
import { isSameRun } from './run-draft';

/** Each method resolves to true once the device holds the change, and rejects when storage fails. */
interface RunRecorder {
  recordRun: (starter: JudgingStarter, run: RawRun) => Promise<boolean>;
  voidRun: (starter: JudgingStarter) => Promise<boolean>;
}

export function useRunRecorder(trial: JudgingTrial): RunRecorder {
  const { t } = useTranslation();
  const session = useJudgingSession();

  async function storeRun(starter: JudgingStarter, run: RawRun | null): Promise<boolean> {
    await session.confirm([createRunConfirmation(trial, starter, run)]);
    playSuccessHaptic();
    return true;
  }

  function confirmTime(timeSeconds: number): Promise<boolean> {
    return requestConfirmation({
      title: t('judging.implausible.title', { time: formatSeconds(t, timeSeconds) }),
      message: t('judging.implausible.message'),
      confirmLabel: t('judging.implausible.confirm'),
      cancelLabel: t('judging.implausible.cancel'),
    });
  }

  return {
    async recordRun(starter, run) {
      if (starter.run && isSameRun(starter.run, run)) return true;
      const score = scoreRun(run, trial, trial.model);
      if (!isRunComplete(score)) return false;
      if (isTimeImplausible(run, score, trial) && !(await confirmTime(run.timeSeconds ?? 0))) return false;
      return storeRun(starter, run);
    },
    async voidRun(starter) {
      const isConfirmed = await requestConfirmation({
        title: t('judging.void.title', { dogName: starter.dogName }),
        message: t('judging.void.message', { values: formatRawRun(t, starter.run) }),
        confirmLabel: t('judging.void.action'),
        isDestructive: true,
      });
      return isConfirmed && storeRun(starter, null);
    },
  };
}
