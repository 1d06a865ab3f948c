import { Injectable } from '@nestjs/common';
import { Any, DataSource } from 'typeorm';
import { Clock } from '../common/clock.js';
import type { ExportedFile, Language } from '../common/common.schemas.js';
import { Event } from '../events/event.entity.js';
import { finishCompleteEvents } from '../events/finish-event.js';
import { lockEvent } from '../events/lock-event.js';
import { Trial } from '../events/trial.entity.js';
import { AccessService } from '../memberships/access.service.js';
import { NoticesService } from '../notices/notices.service.js';
import { ProblemException } from '../problems/problem.exception.js';
import { loadTrialSheets } from './load-trial-sheets.js';
import { createResultsCsv } from './results-csv.js';
import type { ResultsOverview, ResultsPublication } from './results.schemas.js';
import { getTrialProgress, hasCourseTimes, toScheduledTrial, type TrialSheet } from './trial-sheet.js';
import { TrialSheetsService } from './trial-sheets.service.js';

interface ReviewCounts {
  trialId: string;
  heldRunCount: number;
  overwrittenRunCount: number;
}

function assertPublishable(sheet: TrialSheet, allowsMissingRuns: boolean): void {
  const { trial, isCancelled, entries } = sheet;
  if (isCancelled || !trial.startListPublished || entries.length === 0) {
    throw new ProblemException(
      'RESULTS_TRIAL_NOT_SCORABLE',
      `Trial ${trial.id} is cancelled, is empty or has no published start list.`,
    );
  }
  if (!hasCourseTimes(sheet)) {
    throw new ProblemException('RESULTS_COURSE_TIMES_MISSING', `Trial ${trial.id} lacks sctSeconds or mctSeconds.`);
  }
  if (!allowsMissingRuns && entries.some((entry) => !entry.hasRun)) {
    throw new ProblemException(
      'RESULTS_RUNS_MISSING',
      `Trial ${trial.id} has entries without a run, and allowsMissingRuns is false.`,
    );
  }
}

/** The organiser's side of an event's results. */
@Injectable()
export class ResultsPublicationService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly accessService: AccessService,
    private readonly noticesService: NoticesService,
    private readonly sheetsService: TrialSheetsService,
    private readonly clock: Clock,
  ) {}

  async getOverview(eventId: string, userId: string): Promise<ResultsOverview> {
    await this.getManagedEvent(eventId, userId);
    const sheets = await this.sheetsService.listSheets({ eventId });
    const reviewCounts = await this.getReviewCounts(eventId);
    return {
      trials: sheets.map((sheet) => ({
        ...toScheduledTrial(sheet, getTrialProgress(sheet, this.clock.now())),
        heldRunCount: reviewCounts.get(sheet.trial.id)?.heldRunCount ?? 0,
        overwrittenRunCount: reviewCounts.get(sheet.trial.id)?.overwrittenRunCount ?? 0,
        hasCourseTimes: hasCourseTimes(sheet),
        isAmended: sheet.trial.resultsAmendedAt !== null,
        competitorsWithoutRun: sheet.entries.filter((entry) => !entry.hasRun),
      })),
    };
  }

  async exportResults(eventId: string, userId: string, language: Language): Promise<ExportedFile> {
    const event = await this.getManagedEvent(eventId, userId);
    const sheets = await this.sheetsService.listSheets({ eventId });
    const activeSheets = sheets.filter((sheet) => !sheet.isCancelled);
    return createResultsCsv(event.title, activeSheets, language);
  }

  /** Publishes all of `trialIds` or none. Trials that are already published are skipped, so a retry is safe. */
  publishResults(eventId: string, userId: string, { trialIds, allowsMissingRuns }: ResultsPublication): Promise<void> {
    return this.dataSource.transaction(async (manager) => {
      const event = await lockEvent(manager, eventId);
      await this.accessService.assertPermission(userId, event.clubId, 'events:manage', manager);
      if ((await manager.countBy(Trial, { id: Any(trialIds), eventId })) < new Set(trialIds).size) {
        throw new ProblemException('NOT_FOUND', `trialIds contains a trial outside event ${eventId}.`);
      }

      const requestedSheets = [...(await loadTrialSheets(manager, trialIds)).values()];
      const sheets = requestedSheets.filter((sheet) => !sheet.trial.resultsPublished);
      if (sheets.length === 0) return;
      for (const sheet of sheets) assertPublishable(sheet, allowsMissingRuns);

      const now = this.clock.now();
      await manager.update(
        Trial,
        { id: Any(sheets.map((sheet) => sheet.trial.id)) },
        { resultsPublished: true, resultsPublishedAt: now },
      );
      await finishCompleteEvents(manager, [event], now);

      const handlerIds = sheets.flatMap((sheet) => sheet.entries.map((entry) => entry.handlerId));
      const params = { eventId, eventTitle: event.title };
      await this.noticesService.sendNoticeToUsers(manager, handlerIds, { type: 'results_published', params });
    });
  }

  /** Counts, by trial id, the entries with a run that awaits a decision and those with an overwritten version. */
  private async getReviewCounts(eventId: string): Promise<Map<string, ReviewCounts>> {
    const rows: ReviewCounts[] = await this.dataSource.sql`
      SELECT trial_id AS "trialId", count(*) FILTER (WHERE held_count > 0) AS "heldRunCount",
        count(*) FILTER (WHERE counted_count > 1) AS "overwrittenRunCount"
      FROM (
        SELECT trial_id, count(*) FILTER (WHERE status = 'held') AS held_count,
          count(*) FILTER (WHERE status = 'counted') AS counted_count
        FROM run_confirmations JOIN trials ON trials.id = trial_id
        WHERE trials.event_id = ${eventId}
        GROUP BY trial_id, entry_id
      ) AS entry_counts
      GROUP BY trial_id`;
    return new Map(rows.map((row) => [row.trialId, row]));
  }

  private async getManagedEvent(eventId: string, userId: string): Promise<Event> {
    const event = await this.dataSource.manager.findOneByOrFail(Event, { id: eventId });
    await this.accessService.assertPermission(userId, event.clubId, 'events:manage');
    return event;
  }
}
