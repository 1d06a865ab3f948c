import type { EntityManager } from 'typeorm';
import { CLUB_TASK_KINDS, type ClubTask } from './dashboard.schemas.js';

type EventTaskCounts = Pick<ClubTask, 'eventId' | 'eventTitle'> & Record<ClubTask['kind'], number>;

/** Lists what the club has to do, by event date and then by urgency. An event stays listed for 30 days after it ends. */
export async function listClubTasks(manager: EntityManager, clubId: string, now: Date): Promise<ClubTask[]> {
  const events = await manager.sql<EventTaskCounts[]>`
    SELECT events.id AS "eventId", events.title AS "eventTitle", (events.status = 'draft')::int AS draft,
      coalesce(sum(least(submitted, entry_limit - accepted)) FILTER (WHERE is_pending), 0) AS entries,
      count(*) FILTER (WHERE is_pending AND accepted > 0 AND NOT start_list_published
        AND (events.status <> 'published' OR events.entry_close <= ${now})) AS "startLists",
      count(*) FILTER (WHERE is_pending AND accepted > 0 AND scored >= accepted) AS results,
      coalesce(sum(overwritten) FILTER (WHERE is_pending), 0) AS "overwrittenRuns",
      coalesce(sum(held), 0) AS "heldRuns"
    FROM events
    LEFT JOIN trials ON trials.event_id = events.id
    CROSS JOIN LATERAL (
      SELECT trials.cancellation_reason IS NULL AND NOT trials.results_published AS is_pending,
        count(*) FILTER (WHERE entries.status = 'submitted') AS submitted,
        count(*) FILTER (WHERE entries.status = 'accepted') AS accepted,
        count(runs.id) AS scored
      FROM entries LEFT JOIN runs ON runs.entry_id = entries.id AND runs.trial_id = trials.id
      WHERE entries.trial_id = trials.id AND NOT trials.results_published
    ) entry_counts
    CROSS JOIN LATERAL (
      SELECT count(*) FILTER (WHERE has_held) AS held, count(*) FILTER (WHERE judge_count > 1) AS overwritten
      FROM (
        SELECT bool_or(status = 'held') AS has_held,
          count(DISTINCT confirmed_by) FILTER (WHERE status = 'counted') AS judge_count
        FROM run_confirmations WHERE trial_id = trials.id GROUP BY entry_id
      ) confirmations
    ) confirmation_counts
    WHERE events.club_id = ${clubId} AND events.status <> 'cancelled'
      AND events.end_date >= CAST(${now} AS timestamptz)::date - 30
    GROUP BY events.id
    ORDER BY events.start_date, events.id`;

  return events.flatMap(({ eventId, eventTitle, ...counts }) =>
    CLUB_TASK_KINDS.filter((kind) => counts[kind] > 0).map((kind) => ({
      kind,
      count: counts[kind],
      eventId,
      eventTitle,
    })),
  );
}
