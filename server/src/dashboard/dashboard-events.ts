import type { EntityManager } from 'typeorm';
import { loadCatalogueEvents } from '../catalogue/catalogue-events.js';
import type { CatalogueEvent, EventFilters } from '../catalogue/catalogue.schemas.js';
import { createEventQuery, filterByPeriod } from '../catalogue/event-filters.js';

const EVENT_LIMIT = 3;

interface EventSelection {
  filters?: EventFilters;
  /** An SQL condition on `event`, which may use the `:userId` parameter. */
  condition?: string;
  sortColumn?: 'event.startDate' | 'event.entryClose';
}

/** Lists the first few upcoming events that are not cancelled, as catalogue cards. */
export async function listDashboardEvents(
  manager: EntityManager,
  userId: string,
  now: Date,
  { filters = {}, condition = 'TRUE', sortColumn = 'event.startDate' }: EventSelection,
): Promise<CatalogueEvent[]> {
  const query = await createEventQuery(manager, filters, userId, now);
  filterByPeriod(query, 'upcoming', now);
  query.andWhere(`event.status <> 'cancelled'`).andWhere(condition, { userId });
  const events = await query.orderBy(sortColumn).addOrderBy('event.id').limit(EVENT_LIMIT).getMany();
  return loadCatalogueEvents(manager, events, userId, now);
}
