import { Injectable } from '@nestjs/common';
import { DataSource, type SelectQueryBuilder } from 'typeorm';
import { Clock } from '../common/clock.js';
import { Entry } from '../entries/entry.entity.js';
import { Run } from '../runs/run.entity.js';
import { StartPosition } from '../start-lists/start-position.entity.js';
import { compareByUrgency, toOwnRun } from './own-run.js';
import type { OwnRun } from './results.schemas.js';
import { toSheetKey } from './trial-sheet.js';
import { TrialSheetsService } from './trial-sheets.service.js';

/** Bounds the entries that `listNextRuns` compares; it exceeds what one handler runs in a day. */
const NEXT_RUN_CANDIDATE_COUNT = 40;

interface ResultsFilter {
  userId: string;
  dogId?: string;
  /** Lists only the results that follow this date and entry id. */
  after?: [date: string, entryId: string];
}

/** A handler's own entries, each with its position in the running order or its result. */
@Injectable()
export class OwnRunsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly sheetsService: TrialSheetsService,
    private readonly clock: Clock,
  ) {}

  /** Lists the user's accepted entries that have no run yet, from today on, the most imminent first. */
  async listNextRuns(userId: string, limit: number): Promise<OwnRun[]> {
    const query = this.createEntriesQuery(userId)
      .andWhere("entry.status = 'accepted'")
      .andWhere('run.id IS NULL AND NOT trial.resultsPublished')
      .andWhere('trial.date >= CAST(timezone(event.timeZone, CAST(:now AS timestamptz)) AS date)', {
        now: this.clock.now(),
      })
      .orderBy({ 'trial.date': 'ASC', 'trial.sequenceIndex': 'ASC', 'trial.ring': 'ASC', 'position.order': 'ASC' })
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
      .select([
        'entry.id',
        'entry.dogId',
        'dog.id',
        'dog.name',
        'trial.id',
        'trial.revision',
        'event.id',
        'event.title',
        'federation.id',
        'federation.rulesRevision',
      ])
      .innerJoin('entry.dog', 'dog')
      .innerJoin('entry.trial', 'trial')
      .innerJoin('trial.event', 'event')
      .innerJoin('event.federation', 'federation')
      .leftJoin(StartPosition, 'position', 'position.entryId = entry.id')
      .leftJoin(Run, 'run', 'run.entryId = entry.id')
      .where('entry.handlerId = :userId', { userId });
  }

  private async listRuns(query: SelectQueryBuilder<Entry>): Promise<OwnRun[]> {
    const entries = await query.getMany();
    const now = this.clock.now();
    return Promise.all(
      entries.map(async ({ id, dogId, dog, trial }) =>
        toOwnRun(
          { id, dogId, dogName: dog.name },
          trial.event,
          await this.sheetsService.getSheet(toSheetKey(trial)),
          now,
        ),
      ),
    );
  }
}
