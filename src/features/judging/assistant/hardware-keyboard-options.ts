import type { DraftAction } from './run-draft';

export interface HardwareKeyboardOptions {
  isEnabled: boolean;
  onAction: (action: DraftAction) => void;
  onConfirm: () => void;
}
