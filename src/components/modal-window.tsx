import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import type { ModalWindowProps } from './modal-window-props';

/** A transparent window above the whole app. */
export function ModalWindow({ onClose, children }: ModalWindowProps): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"

      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
