import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { Clock } from '../common/clock.js';
import { groupBy } from '../common/group-by.js';
import { ReadBatcher } from '../common/read-batcher.js';
import { toLocalDate } from '../common/time-zones.js';
import { getEventStatus } from '../events/event-status.js';
import type { Event } from '../events/event.entity.js';
import { AccessService } from '../memberships/access.service.js';
import { ProblemException } from '../problems/problem.exception.js';
import { compareByUrgency, type OwnEntry, toOwnRun } from './own-run.js';
import type { EventDay, OwnRun } from './results.schemas.js';
import { getTrialProgress, type SheetKey, toScheduledTrial, type TrialSheet } from './trial-sheet.js';
import { TrialSheetsService } from './trial-sheets.service.js';

interface EventSchedule extends Pick<
  Event,
  'id' | 'clubId' | 'title' | 'venue' | 'status' | 'entryClose' | 'timeZone'
> {
  /** By day, ring and order within the ring. */
  trials: SheetKey[];
}

interface AcceptedEntry extends OwnEntry {
  key: string;
  trialId: string;
}

/** Every follower of an event can poll this, so concurrent requests share its two queries. */
@Injectable()
export class EventDayService {
  private readonly scheduleReader = new ReadBatcher((eventIds) => this.readSchedules(eventIds));
  private readonly entriesReader = new ReadBatcher((keys) => this.readAcceptedEntries(keys));

  constructor(
    private readonly dataSource: DataSource,
    private readonly accessService: AccessService,
    private readonly sheetsService: TrialSheetsService,
    private readonly clock: Clock,
  ) {}

  async getEventDay(eventId: string, userId: string | null): Promise<EventDay> {
    const [event, ownEntries = []] = await Promise.all([
      this.scheduleReader.readValue(eventId),
      userId ? this.entriesReader.readValue(`${eventId}/${userId}`) : [],
    ]);
    if (
      !event ||
      (event.status === 'draft' && !(await this.accessService.hasPermission(userId, event.clubId, 'club:view')))
    ) {
      throw new ProblemException('NOT_FOUND', `Event ${eventId} does not exist.`);
    }
    const now = this.clock.now();
    const sheets = await Promise.all(event.trials.map((trial) => this.sheetsService.getSheet(trial)));
    return {
      event: { id: event.id, title: event.title, venue: event.venue, status: getEventStatus(event, now) },
      today: toLocalDate(now, event.timeZone),
      trials: sheets.map((sheet) => {
        const progress = getTrialProgress(sheet, now);
        return Object.assign(toScheduledTrial(sheet, progress), { runningDog: userId ? progress.runningEntry : null });
      }),
      ownRuns: listOwnRuns(event, sheets, ownEntries, now),
    };
  }

  private async readSchedules(eventIds: string[]): Promise<Map<string, EventSchedule>> {
    const schedules: EventSchedule[] = await this.dataSource.sql`
      SELECT events.id, club_id AS "clubId", title, venue, status, entry_close AS "entryClose",
        events.time_zone AS "timeZone",
        to_json(ARRAY(
          SELECT json_build_object('id', id, 'revision', revision, 'rulesRevision', rules_revision) FROM trials
          WHERE event_id = events.id ORDER BY date, ring, sequence_index, id
        )) AS trials
      FROM events JOIN federations ON federations.id = events.federation_id
      WHERE events.id = ANY(${eventIds})`;
    return new Map(schedules.map((schedule) => [schedule.id, schedule]));
  }

  /** Each of `keys` is `<event id>/<user id>`. The entries are in running order. */
  private async readAcceptedEntries(keys: string[]): Promise<Map<string, AcceptedEntry[]>> {
    const entries: AcceptedEntry[] = await this.dataSource.sql`
      SELECT key, entries.id, entries.trial_id AS "trialId", dogs.id AS "dogId", dogs.name AS "dogName"
      FROM unnest(${keys}::text[]) AS key
      JOIN dogs ON dogs.owner_id = split_part(key, '/', 2)::uuid
      JOIN participants ON participants.dog_id = dogs.id AND participants.event_id = split_part(key, '/', 1)::uuid
      JOIN entries ON entries.participant_id = participants.id AND entries.status = 'accepted'
      ORDER BY (SELECT "order" FROM start_positions WHERE entry_id = entries.id), entries.submission_index`;
    return groupBy(entries, (entry) => entry.key);
  }
}

function compareBySchedule({ trial: left }: TrialSheet, { trial: right }: TrialSheet): number {
  return left.date.localeCompare(right.date) || left.sequenceIndex - right.sequenceIndex || left.ring - right.ring;
}

function listOwnRuns(event: EventSchedule, sheets: TrialSheet[], entries: AcceptedEntry[], now: Date): OwnRun[] {
  const entriesByTrialId = groupBy(entries, (entry) => entry.trialId);
  return sheets
    .filter((sheet) => entriesByTrialId.has(sheet.trial.id))
    .sort(compareBySchedule)
    .flatMap((sheet) => entriesByTrialId.get(sheet.trial.id)!.map((entry) => toOwnRun(entry, event, sheet, now)))
    .sort(compareByUrgency);
}
