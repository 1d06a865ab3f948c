import { type ReactNode, useState } from 'react';
import { useAction } from '@/features/common/use-action';
import { ReauthenticationSheet } from './reauthentication-sheet';

export interface SensitiveAction {
  run: () => Promise<void>;
  isRunning: boolean;
  /** The caller renders it. */
  reauthenticationSheet: ReactNode;
}

/** Like `useAction`. When the server requires a recent sign-in, it asks for a new code and then repeats `perform`. */
export function useSensitiveAction(perform: () => Promise<unknown>): SensitiveAction {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const action = useAction(perform, (error) => {
    const isSignInRequired = error.code === 'RECENT_SIGN_IN_REQUIRED';
    setIsSheetOpen(isSignInRequired);
    return isSignInRequired;
  });

  function repeatAction(): void {
    setIsSheetOpen(false);
    void action.run();
  }

  const reauthenticationSheet = isSheetOpen && (
    <ReauthenticationSheet onConfirmed={repeatAction} onClose={() => setIsSheetOpen(false)} />
  );
  return { ...action, reauthenticationSheet };
}
