import { ObservableValue } from './observable-value';

export interface Toast {
  message: string;
  tone?: 'success' | 'danger' | 'info';
  action?: { label: string; onPress: () => void };
}

export const currentToast = new ObservableValue<Toast | null>(null);

/** Shows `toast` in place of the current one. */
export function showToast(toast: Toast): void {
  currentToast.set(toast);
}
