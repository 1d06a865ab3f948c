import type { ReactNode } from 'react';

export interface ModalWindowProps {
  /** The name of the dialog on the web. */
  label: string;
  /** True when another modal window can be open beneath this one. */
  isStacked: boolean;
  /** Called for Android's back button, the Escape key and VoiceOver's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}
