import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { z } from 'zod';
import { dateSchema, idSchema } from '../common/common.schemas.js';
import { createPage, type PageQuery, parseCursor } from '../common/pagination.js';
import { getOwnDog } from '../dogs/own-dog.js';
import { OwnRunsService } from '../results/own-runs.service.js';
import { Run } from '../runs/run.entity.js';
import { scoreRecordedRun } from '../scoring/score-run.js';
import type { DogHistoryPage, DogStatistics } from './rankings.schemas.js';
import { RankingsService } from './rankings.service.js';

const sortKeySchema = z.tuple([dateSchema, idSchema]);

/** A dog's published results, for its owner. */
@Injectable()
export class DogHistoryService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly ownRunsService: OwnRunsService,
    private readonly rankingsService: RankingsService,
  ) {}

  async listHistory(dogId: string, userId: string, { cursor, limit }: PageQuery): Promise<DogHistoryPage> {
    await getOwnDog(this.dataSource.manager, userId, dogId);
    const after = cursor ? parseCursor(cursor, sortKeySchema) : undefined;
    const runs = await this.ownRunsService.listLatestResults({ userId, dogId, after }, limit + 1);
    return createPage(runs, limit, (run) => [run.trial.date, run.entryId]);
  }

  async getStatistics(dogId: string, userId: string): Promise<DogStatistics> {
    await getOwnDog(this.dataSource.manager, userId, dogId);
    const runs = await this.dataSource.manager.find(Run, {
      where: { entry: { dogId }, trial: { resultsPublished: true } },
      relations: { trial: { model: true } },
    });
    const outcomes = runs.map((run) => scoreRecordedRun(run, run.trial, run.trial.model).outcome);
    return {
      runCount: outcomes.filter((outcome) => outcome !== 'dns').length,
      cleanRunCount: outcomes.filter((outcome) => outcome === 'clean').length,
      rankingPositions: await this.rankingsService.listPositions(userId, dogId),
    };
  }
}
