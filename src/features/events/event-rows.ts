import type { CatalogueEvent, CatalogueEventPage } from '@/api/generated';

export type EventRow =
  | { type: 'month'; key: string; month: string; eventCount: number | undefined }
  | { type: 'events'; key: string; events: CatalogueEvent[] };

/** Splits `events` into rows of at most `columnCount`. */
export function createEventRows(events: CatalogueEvent[], columnCount: number): EventRow[] {
  return events.flatMap((event, index): EventRow[] =>
    index % columnCount === 0
      ? [{ type: 'events', key: event.id, events: events.slice(index, index + columnCount) }]
      : [],
  );
}

/** Puts a month row before the rows of each month's events. `events` must be sorted by start date. */
export function groupEventsByMonth(
  events: CatalogueEvent[],
  monthCounts: CatalogueEventPage['monthCounts'],
  columnCount: number,
): EventRow[] {
  const months = [...new Set(events.map((event) => event.startDate.slice(0, 7)))];
  return months.flatMap((month): EventRow[] => {
    const eventCount = monthCounts.find((monthCount) => monthCount.month === month)?.eventCount;
    const monthEvents = events.filter((event) => event.startDate.startsWith(month));
    return [{ type: 'month', key: month, month, eventCount }, ...createEventRows(monthEvents, columnCount)];
  });
}
