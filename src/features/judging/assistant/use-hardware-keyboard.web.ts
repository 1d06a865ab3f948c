import { useEffect, useEffectEvent } from 'react';
import type { HardwareKeyboardOptions } from './hardware-keyboard-options';
import type { DraftAction } from './run-draft';

const KEY_ACTIONS: Partial<Record<string, DraftAction>> = {
  f: { type: 'mark', mark: 'fault' },
  r: { type: 'mark', mark: 'refusal' },
  e: { type: 'mark', mark: 'eliminated' },
  n: { type: 'mark', mark: 'dns' },
  z: { type: 'undo' },
  '.': { type: 'separator' },
  ',': { type: 'separator' },
  backspace: { type: 'backspace' },
  delete: { type: 'clear' },
};

function getKeyAction(key: string): DraftAction | undefined {
  return /^\d$/.test(key) ? { type: 'digit', digit: key } : KEY_ACTIONS[key.toLowerCase()];
}

/** Enter confirms the run, except directly after Tab, when it activates the focused control as usual. */
export function useHardwareKeyboard({ isEnabled, onAction, onConfirm }: HardwareKeyboardOptions): void {
  const performAction = useEffectEvent(onAction);
  const confirmRun = useEffectEvent(onConfirm);

  useEffect(() => {
    if (!isEnabled) return;
    let isTabbing = false;

    function handleKeyDown(event: KeyboardEvent): void {
      if (event.ctrlKey || event.metaKey || event.altKey || event.target instanceof HTMLInputElement) return;
      if (event.key === 'Tab') isTabbing = true;
      const action = getKeyAction(event.key);
      if (!action && (event.key !== 'Enter' || isTabbing)) return;

      isTabbing = false;
      // Otherwise Enter would also press the button that was clicked last.
      event.preventDefault();
      event.stopPropagation();
      if (event.repeat) return;
      if (action) performAction(action);
      else confirmRun();
    }

    window.addEventListener('keydown', handleKeyDown, { capture: true });
    return () => window.removeEventListener('keydown', handleKeyDown, { capture: true });
  }, [isEnabled]);
}
