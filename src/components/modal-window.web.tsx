import { type ReactNode, useEffect, useState } from 'react';
import { Modal } from 'react-native';
import { ObservableValue } from '@/lib/observable-value';
import type { ModalWindowProps } from './modal-window-props';
import { useIsTopmost } from './use-is-topmost';

const mountedWindowIds = new ObservableValue<string[]>([]);

export function ModalWindow({ label, onClose, children }: ModalWindowProps): ReactNode {
  const isTopmost = useIsTopmost(mountedWindowIds);

  // A window beneath this one takes the focus back from an autofocused field until this one is shown.
  const [isShown, setIsShown] = useState(false);
  useEffect(() => {
    if (!isShown || document.activeElement?.matches('input, textarea')) return;
    document.querySelector<HTMLElement>('[role="dialog"] [data-autofocus]')?.focus();
  }, [isShown]);

  // react-native-web records the opener only after an autofocus has moved the focus. The microtask overrides its choice.
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  useEffect(() => () => queueMicrotask(() => opener?.focus()), [opener]);

  return (
    <Modal
      transparent
      animationType="fade"
      aria-label={label}
      // react-native-web removes the dialog role from a covered window, but leaves it in the accessibility tree.
      aria-hidden={!isTopmost}
      onShow={() => setIsShown(true)}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
