import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { VersionedCache } from '../common/versioned-cache.js';
import { ProblemException } from '../problems/problem.exception.js';
import { compressJson, type PolledResponse, type SerializedBody } from './polled-response.js';
import { type LiveStartList, liveStartListSchema, type TrialResults, trialResultsSchema } from './results.schemas.js';
import { getOpenEntryId, getSheetVersion, getTrialProgress, type TrialSheet } from './trial-sheet.js';
import { TrialSheetsService } from './trial-sheets.service.js';
import { assertResultsVisible, type TrialView, TrialVisibilityService } from './trial-visibility.service.js';

const CACHED_BODY_COUNT = 400;

function toLiveStartList(sheet: TrialSheet, now: Date): LiveStartList {
  const progress = getTrialProgress(sheet, now);
  return { ...sheet.trial, ...progress, runningEntryId: progress.runningEntry?.entryId ?? null, items: sheet.entries };
}

function toTrialResults(sheet: TrialSheet, now: Date): TrialResults {
  return { ...sheet.trial, ...getTrialProgress(sheet, now), items: sheet.results };
}

/** Answers the two polled routes: the access check comes first, and each version is serialized once. */
@Injectable()
export class PolledResponsesService {
  private readonly cache = new VersionedCache<SerializedBody>(CACHED_BODY_COUNT);

  constructor(
    private readonly visibilityService: TrialVisibilityService,
    private readonly sheetsService: TrialSheetsService,
    private readonly clock: Clock,
  ) {}

  async getStartListResponse(trialId: string, userId: string): Promise<PolledResponse> {
    const view = await this.visibilityService.getTrialView(trialId, userId);
    if (!view.startListPublished) {
      throw new ProblemException('START_LIST_HIDDEN', `The start list of trial ${trialId} is not published.`);
    }
    return this.createResponse('startlist', view, (sheet, now) =>
      liveStartListSchema.parse(toLiveStartList(sheet, now)),
    );
  }

  async getResultsResponse(trialId: string, userId: string | null): Promise<PolledResponse> {
    const view = await this.visibilityService.getTrialView(trialId, userId);
    assertResultsVisible(view);
    return this.createResponse('results', view, (sheet, now) => trialResultsSchema.parse(toTrialResults(sheet, now)));
  }

  private createResponse(
    routeName: string,
    view: TrialView,
    createBody: (sheet: TrialSheet, now: Date) => object,
  ): PolledResponse {
    const now = this.clock.now();
    // The judge's open entry expires without a write, so the sheet alone does not determine the running dog.
    const version = getSheetVersion(view) + (getOpenEntryId(view, now) ? '-open' : '');
    return {
      etag: `W/"${version}-${view.visibilityLevel}"`,
      getBody: () =>
        this.cache.getValue(`${routeName}/${view.id}`, version, async () =>
          compressJson(JSON.stringify(createBody(await this.sheetsService.getSheet(view), now))),
        ),
    };
  }
}
