import type { TFunction } from 'i18next';
import { showToast } from '@/lib/toast';
import type { PromptFailure } from './authenticator';

/** Shows nothing for a prompt that the user cancelled. */
export function showPromptFailure(t: TFunction, failure: PromptFailure): void {
  if (failure !== 'cancelled') showToast({ tone: 'danger', message: t(`passkeys.failure.${failure}`) });
}
