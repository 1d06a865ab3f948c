import { Injectable } from '@nestjs/common';
import { eachDayOfInterval, endOfMonth, format, parseISO } from 'date-fns';
import { DataSource } from 'typeorm';
import { Clock } from '../common/clock.js';
import { readPage } from '../common/pagination.js';
import type { Event } from '../events/event.entity.js';
import { loadCatalogueEvents } from './catalogue-events.js';
import type {
  CatalogueEventPage,
  EventDayList,
  EventDaysQuery,
  EventListQuery,
  EventRegionList,
} from './catalogue.schemas.js';
import { createEventQuery, type EventQueryBuilder, filterByDates, filterByPeriod } from './event-filters.js';

function listMonthDates(month: string): string[] {
  const start = parseISO(month);
  return eachDayOfInterval({ start, end: endOfMonth(start) }).map((day) => format(day, 'yyyy-MM-dd'));
}

/** Counts the matches of `query` that start in each month spanned by `events`. */
function countEventsByMonth(query: EventQueryBuilder, events: Event[]): Promise<CatalogueEventPage['monthCounts']> {
  const months = events.map((event) => event.startDate.slice(0, 7)).sort();
  if (months.length === 0) return Promise.resolve([]);
  return query
    .select(`to_char(CAST(event.start_date AS timestamp), 'YYYY-MM')`, 'month')
    .addSelect('count(*)', 'eventCount')
    .andWhere(`event.start_date >= :firstMonth AND event.start_date < CAST(:lastMonth AS date) + interval '1 month'`, {
      firstMonth: `${months[0]}-01`,
      lastMonth: `${months.at(-1)}-01`,
    })
    .groupBy('month')
    .orderBy('month')
    .getRawMany();
}

@Injectable()
export class EventSearchService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  async listEvents(userId: string | null, listQuery: EventListQuery): Promise<CatalogueEventPage> {
    const { dateFrom, dateTo } = listQuery;
    const { manager } = this.dataSource;
    const now = this.clock.now();
    const period = listQuery.period ?? (dateFrom || dateTo ? null : 'upcoming');

    const matchQuery = await createEventQuery(manager, listQuery, userId, now);
    filterByDates(matchQuery, dateFrom, dateTo);
    if (period) filterByPeriod(matchQuery, period, now);

    const page = await readPage(matchQuery.clone(), 'startDate', period === 'past' ? 'DESC' : 'ASC', listQuery);

    const [items, monthCounts] = await Promise.all([
      loadCatalogueEvents(manager, page.items, userId, now),
      countEventsByMonth(matchQuery, page.items),
    ]);
    return { items, nextCursor: page.nextCursor, monthCounts };
  }

  /** Returns the days of `month` that have matching events. An event counts on each of its days. */
  async listEventDays(userId: string | null, { month, ...filters }: EventDaysQuery): Promise<EventDayList> {
    const dates = listMonthDates(month);
    const query = await createEventQuery(this.dataSource.manager, filters, userId, this.clock.now());
    filterByDates(query, dates[0], dates.at(-1));
    const events = await query
      .select('event.start_date', 'startDate')
      .addSelect('event.end_date', 'endDate')
      .getRawMany<Pick<Event, 'startDate' | 'endDate'>>();

    const days = dates.map((date) => ({
      date,
      eventCount: events.filter((event) => event.startDate <= date && date <= event.endDate).length,
    }));
    return { items: days.filter((day) => day.eventCount > 0) };
  }

  async listEventRegions(): Promise<EventRegionList> {
    const items = await this.dataSource.sql<EventRegionList['items']>`
      SELECT DISTINCT country, region FROM events WHERE status <> 'draft' ORDER BY country, region`;
    return { items };
  }
}
