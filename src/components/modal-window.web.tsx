import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { ObservableValue } from '@/lib/observable-value';
import type { ModalWindowProps } from './modal-window-props';
import { useIsTopmost } from './use-is-topmost';

const mountedWindowIds = new ObservableValue<string[]>([]);

export function ModalWindow({ label, onClose, children }: ModalWindowProps): ReactNode {
  const isTopmost = useIsTopmost(mountedWindowIds);
  return (
    <Modal
      transparent
      animationType="fade"
      aria-label={label}
      // react-native-web removes the dialog role from a covered window, but leaves it in the accessibility tree.
      aria-hidden={!isTopmost}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
