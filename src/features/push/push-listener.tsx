import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { refetchAllQueries } from '@/api/refetch-all-queries';
import { useOpenPath } from '@/features/navigation/use-open-path';
import { useDependencies } from '@/lib/dependencies';
import type { PushMessage } from '@/lib/push-gateway';
import { showToast } from '@/lib/toast';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

/** Registers each session with the entry point's `PushGateway`, if it has one, and shows its messages as toasts. */
export function PushListener(): null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const openPath = useOpenPath();
  const { pushGateway } = useDependencies();
  const token = useAppSelector((state) => state.session.token);

  const showMessage = useEffectEvent(({ title, body, path }: PushMessage) => {
    dispatch(refetchAllQueries());
    showToast({
      tone: 'info',
      message: `${title}\n${body}`,
      action: { label: t('notices.open'), onPress: () => openPath(path) },
    });
  });

  useEffect(() => {
    if (!pushGateway || !token) return;
    // The user is not told of a failure, because the notice list has every message.
    pushGateway.register(token).catch((error: unknown) => console.warn('PushGateway.register failed.', error));
    return pushGateway.onMessage((message) => showMessage(message));
  }, [pushGateway, token]);

  return null;
}
