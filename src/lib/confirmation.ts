import { ObservableValue } from './observable-value';

interface ConfirmationRequest {
  title: string;
  /** States the consequence of confirming. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export const pendingConfirmation = new ObservableValue<
  (ConfirmationRequest & { resolve: (isConfirmed: boolean) => void }) | null
>(null);

/** Opens a dialog and resolves to whether the user confirmed. */
export function requestConfirmation(request: ConfirmationRequest): Promise<boolean> {
  pendingConfirmation.get()?.resolve(false);
  return new Promise((resolve) => pendingConfirmation.set({ ...request, resolve }));
}
