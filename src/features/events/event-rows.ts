import type { CatalogueEvent, CatalogueEventPage } from '@/api/generated';

export type EventRow =
  | { type: 'month'; key: string; month: string; eventCount: number | undefined }
  | { type: 'event'; key: string; event: CatalogueEvent };

export function createEventRow(event: CatalogueEvent): EventRow {
  return { type: 'event', key: event.id, event };
}

/** Puts a month row before the first event of each month. `events` must be sorted by start date. */
export function groupEventsByMonth(
  events: CatalogueEvent[],
  monthCounts: CatalogueEventPage['monthCounts'],
): EventRow[] {
  return events.flatMap((event, index): EventRow[] => {
    const month = event.startDate.slice(0, 7);
    if (events[index - 1]?.startDate.startsWith(month)) return [createEventRow(event)];
    const eventCount = monthCounts.find((monthCount) => monthCount.month === month)?.eventCount;
    return [{ type: 'month', key: month, month, eventCount }, createEventRow(event)];
  });
}
