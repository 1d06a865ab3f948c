import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import type { Tone } from '@/constants/theme';

const EXPIRY_WARNING_DAYS = 30;

export const VACCINATION_TONES = {
  valid: 'success',
  expiring: 'warning',
  expired: 'danger',
  missing: 'warning',
} as const satisfies Record<string, Tone>;

/** `endDate` is the last valid day, or null when the dog has no vaccination. */
export function getVaccinationStatus(endDate: string | null, now = new Date()): keyof typeof VACCINATION_TONES {
  if (endDate === null) return 'missing';
  const remainingDays = differenceInCalendarDays(parseISO(endDate), now);
  if (remainingDays < 0) return 'expired';
  return remainingDays <= EXPIRY_WARNING_DAYS ? 'expiring' : 'valid';
}
