import { type ReactNode, useEffect, useId } from 'react';
import { ObservableValue, useObservableValue } from '@/lib/observable-value';
import { ConfirmationDialog } from './confirmation-dialog';
import { ToastView } from './toast-view';

const mountedHostIds = new ObservableValue<string[]>([]);

/**
 * Shows the current toast and confirmation. A native modal covers everything behind it, so the root layout and each
 * sheet mount a host, and only the most recent one renders.
 */
export function OverlayHost(): ReactNode {
  const hostId = useId();
  const isTopmost = useObservableValue(mountedHostIds).at(-1) === hostId;

  useEffect(() => {
    mountedHostIds.set([...mountedHostIds.get(), hostId]);
    return () => mountedHostIds.set(mountedHostIds.get().filter((id) => id !== hostId));
  }, [hostId]);

  return isTopmost && (
    <>
      <ToastView />
      <ConfirmationDialog />
    </>
  );
}
