import type { TFunction } from 'i18next';
import type { ReviewEntry, ReviewParticipant, ReviewTrial } from '@/api/generated';
import { formatHandlerName } from '@/features/common/handler-name';
import { getWaitlistPosition } from './review-rows';

export function formatParticipantHandler(t: TFunction, { handlerName, owner }: ReviewParticipant): string {
  return formatHandlerName(t, handlerName ?? owner.name);
}

/** Returns "4 trials", or "1 trial · Waitlist 2". */
export function describeEntries(t: TFunction, entries: ReviewEntry[]): string {
  const position = getWaitlistPosition(entries);
  const trialCount = t('sport.trialCount', { count: entries.length });
  return position === null ? trialCount : `${trialCount} · ${t('entries.waitlistPosition', { position })}`;
}

/** Returns "Agility 2 · M". */
export function formatShortTrialName(t: TFunction, { discipline, level, sizeCategory }: ReviewTrial): string {
  return `${t(`sport.discipline.${discipline}`)} ${level} · ${sizeCategory}`;
}

/** Returns "18 / 30", or "18" for a trial without a limit. */
export function formatEntryCount({ activeCount, entryLimit }: ReviewTrial): string {
  return entryLimit === null ? String(activeCount) : `${activeCount} / ${entryLimit}`;
}
