import { Injectable } from '@nestjs/common';
import { DataSource, type SelectQueryBuilder } from 'typeorm';
import { Clock } from '../common/clock.js';
import { countDogsBefore, estimateWaitMinutes } from '../domain/running-order.js';
import { Entry } from '../entries/entry.entity.js';
import { Run } from '../runs/run.entity.js';
import { StartPosition } from '../start-lists/start-position.entity.js';
import type { OwnRun } from './results.schemas.js';
import { getTrialProgress, toScheduledTrial, type TrialSheet } from './trial-sheet.js';
import { TrialSheetsService } from './trial-sheets.service.js';

/** Bounds the entries that `listNextRuns` compares; it exceeds what one handler runs in a day. */
const NEXT_RUN_CANDIDATE_COUNT = 40;

interface ResultsFilter {
  userId: string;
  dogId?: string;
  /** Lists only the results that follow this date and entry id. */
  after?: [date: string, entryId: string];
}

function toOwnRun(entry: Entry, sheet: TrialSheet, now: Date): OwnRun {
  const progress = getTrialProgress(sheet, now);
  const isOrderVisible = progress.state !== 'scheduled';
  const sheetEntry = isOrderVisible ? sheet.entries.find(({ entryId }) => entryId === entry.id) : undefined;
  const runningEntryId = progress.runningEntry?.entryId ?? null;
  const isUnfinished = progress.state === 'ready' || progress.state === 'live';
  const dogsBeforeCount = isUnfinished ? countDogsBefore(sheet.entries, entry.id, runningEntryId) : null;
  return {
    entryId: entry.id,
    dogId: entry.dogId,
    dogName: entry.dog.name,
    bib: sheetEntry?.bib ?? null,
    event: entry.trial.event,
    trial: toScheduledTrial(sheet, progress),
    order: sheetEntry?.order ?? null,
    isRunning: entry.id === runningEntryId,
    dogsBeforeCount,
    waitMinutes: estimateWaitMinutes(dogsBeforeCount, progress.secondsPerDog),
    result: sheet.results.find(({ entryId }) => entryId === entry.id) ?? null,
  };
}

/** Puts the runs of live trials first, nearest first, and keeps the order of the others. */
function compareByUrgency(left: OwnRun, right: OwnRun): number {
  const getDistance = (run: OwnRun): number =>
    (run.trial.state === 'live' ? run.dogsBeforeCount : null) ?? Number.MAX_SAFE_INTEGER;
  return getDistance(left) - getDistance(right);
}

/** A handler's own entries, each with its position in the running order or its result. */
@Injectable()
export class OwnRunsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly sheetsService: TrialSheetsService,
    private readonly clock: Clock,
  ) {}

  /** Lists the user's accepted entries in the event, with provisional results. */
  async listEventRuns(userId: string, eventId: string): Promise<OwnRun[]> {
    const query = this.createScheduleQuery(userId).andWhere('trial.eventId = :eventId', { eventId });
    return (await this.listRuns(query)).sort(compareByUrgency);
  }

  /** Lists the user's accepted entries that have no run yet, from today on, the most imminent first. */
  async listNextRuns(userId: string, limit: number): Promise<OwnRun[]> {
    const query = this.createScheduleQuery(userId)
      .andWhere('run.id IS NULL AND NOT trial.resultsPublished')
      .andWhere('trial.date >= CAST(timezone(event.timeZone, CAST(:now AS timestamptz)) AS date)', {
        now: this.clock.now(),
      })
      .limit(NEXT_RUN_CANDIDATE_COUNT);
    return (await this.listRuns(query)).sort(compareByUrgency).slice(0, limit);
  }

  /** Lists the published results of the user's dogs, latest first. */
  listLatestResults({ userId, dogId, after }: ResultsFilter, limit: number): Promise<OwnRun[]> {
    const query = this.createEntriesQuery(userId)
      .andWhere('trial.resultsPublished AND (run.id IS NOT NULL OR position.id IS NOT NULL)')
      .orderBy('trial.date', 'DESC')
      .addOrderBy('entry.id', 'DESC')
      .limit(limit);
    if (dogId) query.andWhere('entry.dogId = :dogId', { dogId });
    if (after) query.andWhere('(trial.date, entry.id) < (:date, :entryId)', { date: after[0], entryId: after[1] });
    return this.listRuns(query);
  }

  private createEntriesQuery(userId: string): SelectQueryBuilder<Entry> {
    return this.dataSource
      .createQueryBuilder(Entry, 'entry')
      .select(['entry.id', 'entry.dogId', 'dog.id', 'dog.name', 'trial.id', 'trial.revision', 'event.id', 'event.title'])
      .innerJoin('entry.dog', 'dog')
      .innerJoin('entry.trial', 'trial')
      .innerJoin('trial.event', 'event')
      .leftJoin(StartPosition, 'position', 'position.entryId = entry.id')
      .leftJoin(Run, 'run', 'run.entryId = entry.id')
      .where('entry.handlerId = :userId', { userId });
  }

  private createScheduleQuery(userId: string): SelectQueryBuilder<Entry> {
    return this.createEntriesQuery(userId)
      .andWhere("entry.status = 'accepted'")
      .orderBy('trial.date')
      .addOrderBy('trial.sequenceIndex')
      .addOrderBy('trial.ring')
      .addOrderBy('position.order');
  }

  private async listRuns(query: SelectQueryBuilder<Entry>): Promise<OwnRun[]> {
    const entries = await query.getMany();
    const now = this.clock.now();
    return Promise.all(entries.map(async (entry) => toOwnRun(entry, await this.sheetsService.getSheet(entry.trial), now)));
  }
}
