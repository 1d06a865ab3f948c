import type { AllDayEvent } from './calendar-dialog';

/** A browser has no calendar dialog. */
export async function openCalendarDialog(_event: AllDayEvent): Promise<boolean> {
  return false;
}
