import { Injectable } from '@nestjs/common';
import { DataSource, type FindOptionsWhere } from 'typeorm';
import { ReadBatcher } from '../common/read-batcher.js';
import { VersionedCache } from '../common/versioned-cache.js';
import { SCHEDULE_ORDER } from '../events/schedule-order.js';
import { Trial } from '../events/trial.entity.js';
import { ProblemException } from '../problems/problem.exception.js';
import { loadTrialSheets } from './load-trial-sheets.js';
import { getSheetVersion, type SheetKey, toSheetKey, type TrialSheet } from './trial-sheet.js';

const CACHED_SHEET_COUNT = 600;

/** Serves trial sheets from a cache that each trial's current version validates. */
@Injectable()
export class TrialSheetsService {
  private readonly cache = new VersionedCache<TrialSheet>(CACHED_SHEET_COUNT);
  private readonly batcher = new ReadBatcher((trialIds) => loadTrialSheets(this.dataSource.manager, trialIds));

  constructor(private readonly dataSource: DataSource) {}

  getSheet(key: SheetKey): Promise<TrialSheet> {
    return this.cache.getValue(key.id, getSheetVersion(key), async () => {
      const sheet = await this.batcher.readValue(key.id);
      if (!sheet) throw new ProblemException('NOT_FOUND', `Trial ${key.id} does not exist.`);
      return sheet;
    });
  }

  /** Returns the sheets of the matching trials by day, ring and order within the ring. */
  async listSheets(where: FindOptionsWhere<Trial>): Promise<TrialSheet[]> {
    const trials = await this.dataSource.manager.find(Trial, {
      select: { id: true, revision: true, event: { id: true, federation: { id: true, rulesRevision: true } } },
      relations: { event: { federation: true } },
      where,
      order: SCHEDULE_ORDER,
    });
    return Promise.all(trials.map((trial) => this.getSheet(toSheetKey(trial))));
  }
}
