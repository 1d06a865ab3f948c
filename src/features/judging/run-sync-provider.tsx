import { createContext, type ReactNode, use, useEffect, useMemo } from 'react';
import { AppState } from 'react-native';
import { createClientError } from '@/api/api-error';
import { api, type SyncAnswer, type SyncBatch, type SyncReceipt } from '@/api/generated';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useProfile } from '@/hooks/use-profile';
import { i18n } from '@/i18n/i18n';
import { showToast } from '@/lib/toast';
import { useAppDispatch } from '@/store/hooks';
import type { AppThunk } from '@/store/root-reducer';
import { JudgingSession } from './offline/judging-session';

export const JudgingSessionContext = createContext<JudgingSession | null>(null);

/** Rejects without a request unless `userId` is signed in, so a queue is never sent under another account. */
function sendBatchAs(userId: string, syncBatch: SyncBatch): AppThunk<Promise<SyncReceipt>> {
  return async (dispatch, getState) => {
    const { session, account } = getState();
    if (session.token === null || account.profile?.id !== userId) throw createClientError('SESSION_CHANGED');
    return dispatch(api.endpoints.syncRuns.initiate({ syncBatch }, { track: false })).unwrap();
  };
}

function announceAnswers(answers: SyncAnswer[]): void {
  const countAnswers = (status: SyncAnswer['status']): number =>
    answers.filter((answer) => answer.status === status).length;
  if (countAnswers('refused') > 0) {
    showToast({ tone: 'danger', message: i18n.t('judging.sync.refusedToast', { count: countAnswers('refused') }) });
  } else if (countAnswers('held') > 0) {
    showToast({ tone: 'info', message: i18n.t('judging.sync.heldToast', { count: countAnswers('held') }) });
  }
}

/** Uploads the signed-in user's run queue from any screen: at launch, on reconnection and on return to the foreground. */
export function RunSyncProvider({ children }: { children: ReactNode }): ReactNode {
  const dispatch = useAppDispatch();
  const userId = useProfile()?.id;
  const isOffline = useIsOffline();
  const session = useMemo(
    () =>
      userId ? new JudgingSession(userId, (batch) => dispatch(sendBatchAs(userId, batch)), announceAnswers) : null,
    [dispatch, userId],
  );

  useEffect(() => {
    if (!session) return;
    void session.start();
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') void session.sync();
    });
    return () => {
      subscription.remove();
      session.stop();
    };
  }, [session]);

  useEffect(() => {
    if (!isOffline) void session?.sync();
  }, [isOffline, session]);

  return <JudgingSessionContext value={session}>{children}</JudgingSessionContext>;
}

/** For components below `RequireSession`. */
export function useJudgingSession(): JudgingSession {
  const session = use(JudgingSessionContext);
  if (!session) throw new Error('useJudgingSession requires a signed-in user below RunSyncProvider.');
  return session;
}
