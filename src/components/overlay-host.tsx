import type { ReactNode } from 'react';
import { ObservableValue } from '@/lib/observable-value';
import { ConfirmationDialog } from './confirmation-dialog';
import { ToastView } from './toast-view';
import { useIsTopmost } from './use-is-topmost';

const mountedHostIds = new ObservableValue<string[]>([]);

/**
 * Shows the current toast and confirmation. A native modal covers everything behind it, so the root layout and each
 * sheet mount a host, and only the most recent one renders.
 */
export function OverlayHost(): ReactNode {
  const isTopmost = useIsTopmost(mountedHostIds);

  return (
    isTopmost && (
      <>
        <ToastView />
        <ConfirmationDialog />
      </>
    )
  );
}
