import type { EntityManager, SelectQueryBuilder } from 'typeorm';
import { createSearchPatterns } from '../common/search.js';
import { addCalendarDays, toLocalDate } from '../common/time-zones.js';
import { Event } from '../events/event.entity.js';
import type { EventFilters } from './catalogue.schemas.js';

export type EventQueryBuilder = SelectQueryBuilder<Event>;

/** Must equal the expression of the `events_search_index` index. */
const EVENT_SEARCH_TEXT = `normalize_search_text(' ' || event.title || ' ' || event.venue)`;

/** The length of a pattern around a three-character word, the shortest substring that a trigram index can find. */
const MIN_SUBSTRING_PATTERN_LENGTH = '%abc%'.length;

async function filterBySearch(manager: EntityManager, query: EventQueryBuilder, search: string): Promise<void> {
  // A shorter word matches only the start of a word, which the index can also find.
  const patterns = createSearchPatterns(search).map((pattern) =>
    pattern.length < MIN_SUBSTRING_PATTERN_LENGTH ? `% ${pattern.slice(1)}` : pattern,
  );
  // With the club ids as a parameter instead of a subquery, the planner can estimate how many events match.
  const words = await manager.sql<{ pattern: string; clubIds: string[] }[]>`
    SELECT pattern, ARRAY(
      SELECT id FROM clubs WHERE normalize_search_text(' ' || name) LIKE normalize_search_text(pattern)
    ) AS "clubIds"
    FROM unnest(${patterns}::text[]) AS pattern`;
  for (const [index, { pattern, clubIds }] of words.entries()) {
    query.andWhere(
      // The club comes first, because a match there saves normalizing the event's text.
      `(event.club_id = ANY(:clubIds${index}) OR ${EVENT_SEARCH_TEXT} LIKE normalize_search_text(:pattern${index}))`,
      { [`pattern${index}`]: pattern, [`clubIds${index}`]: clubIds },
    );
  }
}

const HAS_TRIAL_AT_LEVEL = `EXISTS (
  SELECT FROM trials WHERE trials.event_id = event.id AND trials.level = :level AND trials.cancellation_reason IS NULL)`;

/** A license without a level admits every level. */
const HAS_TRIAL_FOR_USER_DOG = `EXISTS (
  SELECT FROM licenses
  JOIN dogs ON dogs.id = licenses.dog_id AND dogs.deleted_at IS NULL
  JOIN federations ON federations.id = licenses.federation_id
  JOIN trials ON trials.event_id = event.id AND trials.cancellation_reason IS NULL
    AND trials.size_category = dogs.size_category AND trials.level = coalesce(licenses.level, trials.level)
    AND trials.date >= make_date(licenses.season, federations.season_start_month, 1)
    AND trials.date < make_date(licenses.season + 1, federations.season_start_month, 1)
  WHERE licenses.handler_id = :userId AND licenses.federation_id = event.federation_id
    AND licenses.status IN ('pending', 'approved'))`;

const IS_FOLLOWED = 'event.id IN (SELECT event_id FROM event_follows WHERE user_id = :userId)';

/** Selects the public events that match `filters`. A visitor (`userId` null) has no dogs and follows nothing. */
export async function createEventQuery(
  manager: EntityManager,
  filters: EventFilters,
  userId: string | null,
  now: Date,
): Promise<EventQueryBuilder> {
  const { search, federationId, clubId, region, level } = filters;
  const query = manager.createQueryBuilder(Event, 'event').where(`event.status <> 'draft'`);
  if (search) await filterBySearch(manager, query, search);
  if (federationId) query.andWhere('event.federation_id = :federationId', { federationId });
  if (clubId) query.andWhere('event.club_id = :clubId', { clubId });
  if (region) query.andWhere('event.region = :region', { region });
  if (level) query.andWhere(HAS_TRIAL_AT_LEVEL, { level });
  if (filters.entriesOpen === 'true')
    query.andWhere(`event.status = 'published' AND event.entry_close > :now`, { now });
  if (filters.forMyDogs === 'true') query.andWhere(HAS_TRIAL_FOR_USER_DOG, { userId });
  if (filters.following === 'true') query.andWhere(IS_FOLLOWED, { userId });
  return query;
}

/** Keeps the events that have a day from `dateFrom` to `dateTo`, both inclusive and optional. */
export function filterByDates(query: EventQueryBuilder, dateFrom?: string, dateTo?: string): void {
  if (dateFrom) query.andWhere('event.end_date >= :dateFrom', { dateFrom });
  if (dateTo) query.andWhere('event.start_date <= :dateTo', { dateTo });
}

/**
 * The SQL form of `isEventUpcoming`. Every venue's date is within one day of the UTC date, so the plain comparisons
 * decide most rows through an index, and only events that end around today need a time zone conversion.
 */
export function filterByPeriod(query: EventQueryBuilder, period: 'upcoming' | 'past', now: Date): void {
  const utcDate = toLocalDate(now, 'UTC');
  const venueDate = 'CAST(CAST(:now AS timestamptz) AT TIME ZONE event.time_zone AS date)';
  query.andWhere(
    period === 'upcoming'
      ? `event.end_date >= :yesterday AND (event.end_date >= :tomorrow OR event.end_date >= ${venueDate})`
      : `event.start_date < :tomorrow AND (event.end_date < :yesterday OR event.end_date < ${venueDate})`,
    { now, yesterday: addCalendarDays(utcDate, -1), tomorrow: addCalendarDays(utcDate, 1) },
  );
}
