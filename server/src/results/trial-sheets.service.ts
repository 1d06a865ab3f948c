import { Injectable } from '@nestjs/common';
import { DataSource, type FindOptionsWhere } from 'typeorm';
import { ReadBatcher } from '../common/read-batcher.js';
import { VersionedCache } from '../common/versioned-cache.js';
import { SCHEDULE_ORDER } from '../events/schedule-order.js';
import { Trial } from '../events/trial.entity.js';
import { ProblemException } from '../problems/problem.exception.js';
import { loadTrialSheets } from './load-trial-sheets.js';
import type { TrialSheet } from './trial-sheet.js';

const CACHED_SHEET_COUNT = 600;

/** Serves trial sheets from a cache that each trial's current revision validates. */
@Injectable()
export class TrialSheetsService {
  private readonly cache = new VersionedCache<TrialSheet>(CACHED_SHEET_COUNT);
  private readonly batcher = new ReadBatcher((trialIds) => loadTrialSheets(this.dataSource.manager, trialIds));

  constructor(private readonly dataSource: DataSource) {}

  getSheet({ id, revision }: Pick<Trial, 'id' | 'revision'>): Promise<TrialSheet> {
    return this.cache.getValue(id, revision, async () => {
      const sheet = await this.batcher.readValue(id);
      if (!sheet) throw new ProblemException('NOT_FOUND', `Trial ${id} does not exist.`);
      return sheet;
    });
  }

  /** Returns the sheets of the matching trials by day, ring and order within the ring. */
  async listSheets(where: FindOptionsWhere<Trial>): Promise<TrialSheet[]> {
    const trials = await this.dataSource.manager.find(Trial, {
      select: { id: true, revision: true },
      where,
      order: SCHEDULE_ORDER,
    });
    return Promise.all(trials.map((trial) => this.getSheet(trial)));
  }
}
