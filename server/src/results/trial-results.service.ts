import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { Clock } from '../common/clock.js';
import type { ExportedFile, Language } from '../common/common.schemas.js';
import { getJudgeName } from '../events/judge-name.js';
import { DISCIPLINES, Trial } from '../events/trial.entity.js';
import { AccessService } from '../memberships/access.service.js';
import { combineResults } from './combine-results.js';
import { createCombinedCsv, createResultsCsv } from './results-csv.js';
import type { CombinedResults, TrialOverview } from './results.schemas.js';
import { getTrialProgress, toScheduledTrial, type TrialSheet } from './trial-sheet.js';
import { TrialSheetsService } from './trial-sheets.service.js';
import { assertResultsVisible, TrialVisibilityService } from './trial-visibility.service.js';

/** The reads of one trial that are not polled. */
@Injectable()
export class TrialResultsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly accessService: AccessService,
    private readonly visibilityService: TrialVisibilityService,
    private readonly sheetsService: TrialSheetsService,
    private readonly clock: Clock,
  ) {}

  async getOverview(trialId: string, userId: string | null): Promise<TrialOverview> {
    const view = await this.visibilityService.getTrialView(trialId, userId);
    const sheet = await this.sheetsService.getSheet(view);
    const trial = await this.getTrial(trialId);
    const scheduledTrial = toScheduledTrial(sheet, getTrialProgress(sheet, this.clock.now()));
    return {
      ...sheet.trial,
      ...scheduledTrial,
      event: trial.event,
      judgeName: getJudgeName(trial),
      cancellationReason: trial.cancellationReason ?? trial.event.cancellationReason,
      hasCombinedResults: (await this.listCombinedSheets(sheet)).length > 0,
      ownDogIds: await this.listOwnDogIds(trialId, userId),
      canSeeProvisionalResults: view.visibilityLevel === 'insider',
      canCorrectRuns: await this.accessService.hasPermission(userId, trial.event.clubId, 'results:amend'),
    };
  }

  async getCombinedResults(trialId: string, userId: string | null): Promise<CombinedResults> {
    const view = await this.visibilityService.getTrialView(trialId, userId);
    assertResultsVisible(view);
    const combinedResults = combineResults(await this.listCombinedSheets(await this.sheetsService.getSheet(view)));
    assertResultsVisible({ ...view, resultsPublished: combinedResults.resultsPublished });
    return combinedResults;
  }

  async exportResults(trialId: string, userId: string | null, language: Language): Promise<ExportedFile> {
    const view = await this.visibilityService.getTrialView(trialId, userId);
    assertResultsVisible(view);
    const { event } = await this.getTrial(trialId);
    return createResultsCsv(event.title, [await this.sheetsService.getSheet(view)], language);
  }

  async exportCombinedResults(trialId: string, userId: string | null, language: Language): Promise<ExportedFile> {
    const combinedResults = await this.getCombinedResults(trialId, userId);
    return createCombinedCsv(await this.getTrial(trialId), combinedResults, language);
  }

  private getTrial(trialId: string): Promise<Trial> {
    return this.dataSource.manager.findOneOrFail(Trial, {
      where: { id: trialId },
      relations: { event: true, judgeUser: true },
    });
  }

  private async listOwnDogIds(trialId: string, userId: string | null): Promise<string[]> {
    const rows: { dogId: string }[] = await this.dataSource.sql`
      SELECT dog_id AS "dogId" FROM entries WHERE trial_id = ${trialId} AND handler_id = ${userId}`;
    return rows.map((row) => row.dogId);
  }

  /** Returns the sheets of the trial's day, level and size, agility first, or none when a discipline is missing. */
  private async listCombinedSheets({ trial }: TrialSheet): Promise<TrialSheet[]> {
    const { eventId, date, level, sizeCategory } = trial;
    const sheets = await this.sheetsService.listSheets({ eventId, date, level, sizeCategory });
    const activeSheets = sheets.filter((sheet) => !sheet.isCancelled);
    const sheetGroups = DISCIPLINES.map((discipline) =>
      activeSheets.filter((sheet) => sheet.trial.discipline === discipline),
    );
    return sheetGroups.every((group) => group.length > 0) ? sheetGroups.flat() : [];
  }
}
