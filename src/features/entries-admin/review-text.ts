import type { TFunction } from 'i18next';
import type { ReviewParticipant, ReviewTrial } from '@/api/generated';
import { formatHandlerName } from '@/features/common/handler-name';

export function formatParticipantHandler(t: TFunction, { handlerName, owner }: ReviewParticipant): string {
  return formatHandlerName(t, handlerName ?? owner.name);
}

/** Returns "Agility 2 · M". */
export function formatShortTrialName(t: TFunction, { discipline, level, sizeCategory }: ReviewTrial): string {
  return `${t(`sport.discipline.${discipline}`)} ${level} · ${sizeCategory}`;
}

/** Returns "18 / 30", or "18" for a trial without a limit. */
export function formatEntryCount({ activeCount, entryLimit }: ReviewTrial): string {
  return entryLimit === null ? String(activeCount) : `${activeCount} / ${entryLimit}`;
}
