import type { TFunction } from 'i18next';

/** `handlerName` is null for a deleted account. */
export function formatHandlerName(t: TFunction, handlerName: string | null): string {
  return handlerName ?? t('sport.withdrawnHandler');
}
