import { Injectable } from '@nestjs/common';
import { Any, Between, DataSource, In, IsNull, Not } from 'typeorm';
import { Clock } from '../common/clock.js';
import { addCalendarDays, toLocalDate } from '../common/time-zones.js';
import { lockEvent } from '../events/lock-event.js';
import { isTrialCancelled } from '../events/trial-status.js';
import { Trial } from '../events/trial.entity.js';
import { AccessService } from '../memberships/access.service.js';
import { ProblemException } from '../problems/problem.exception.js';
import { toSheetKey } from '../results/trial-sheet.js';
import { TrialSheetsService } from '../results/trial-sheets.service.js';
import { StartPosition } from '../start-lists/start-position.entity.js';
import { loadVoidTimes, toJudgingStarter } from './judging-starters.js';
import type { JudgingDownload } from './judging.schemas.js';

/** A device downloads this many days ahead, so that it can arrive at a venue that has no signal. */
const DOWNLOAD_DAY_COUNT = 7;

/** Yesterday's trials stay while their results are unpublished: an evening trial can run past midnight. */
function isInDownloadWindow(trial: Trial, now: Date): boolean {
  const venueDate = toLocalDate(now, trial.event.timeZone);
  const firstDate = trial.resultsPublished ? venueDate : addCalendarDays(venueDate, -1);
  return trial.date >= firstDate && trial.date <= addCalendarDays(venueDate, DOWNLOAD_DAY_COUNT);
}

@Injectable()
export class JudgingService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly accessService: AccessService,
    private readonly sheetsService: TrialSheetsService,
    private readonly clock: Clock,
  ) {}

  async listTrials(userId: string): Promise<JudgingDownload> {
    const now = this.clock.now();
    const clubIds = await this.accessService.listPermittedOrgIds(userId, 'runs:score');
    const utcDate = toLocalDate(now, 'UTC');
    const trials = await this.dataSource.manager.find(Trial, {
      where: {
        // One day wider than the window on each side, which covers every venue's time zone.
        date: Between(addCalendarDays(utcDate, -2), addCalendarDays(utcDate, DOWNLOAD_DAY_COUNT + 1)),
        cancellationReason: IsNull(),
        event: { clubId: Any(clubIds), status: Not(In(['draft', 'cancelled'])) },
      },
      relations: { event: { federation: true }, model: true },
      order: { date: 'ASC', eventId: 'ASC', ring: 'ASC', sequenceIndex: 'ASC' },
    });
    return this.createDownload(trials.filter((trial) => isInDownloadWindow(trial, now)));
  }

  async getTrial(userId: string, trialId: string): Promise<JudgingDownload> {
    return this.createDownload([await this.findScorableTrial(userId, trialId)]);
  }

  /** Marks the dog that followers see as running. */
  async setOpenEntry(userId: string, trialId: string, entryId: string | null): Promise<void> {
    const trial = await this.findScorableTrial(userId, trialId);
    await this.dataSource.transaction(async (manager) => {
      await lockEvent(manager, trial.eventId);
      if (entryId !== null && !(await manager.existsBy(StartPosition, { trialId, entryId }))) {
        throw new ProblemException('RUN_ENTRY_UNKNOWN', `Entry ${entryId} is not on the start list of ${trialId}.`);
      }
      const openEntrySetAt = entryId === null ? null : this.clock.now();
      await manager.update(Trial, trialId, { openEntryId: entryId, openEntrySetAt });
    });
  }

  private async findScorableTrial(userId: string, trialId: string): Promise<Trial> {
    const trial = await this.dataSource.manager.findOneOrFail(Trial, {
      where: { id: trialId },
      relations: { event: { federation: true }, model: true },
    });
    await this.accessService.assertPermission(userId, trial.event.clubId, 'runs:score');
    return trial;
  }

  private async createDownload(trials: Trial[]): Promise<JudgingDownload> {
    const voidTimes = await loadVoidTimes(
      this.dataSource.manager,
      trials.map((trial) => trial.eventId),
    );
    const judgingTrials = await Promise.all(
      trials.map(async (trial) => {
        const entries = trial.startListPublished ? (await this.sheetsService.getSheet(toSheetKey(trial))).entries : [];
        return Object.assign(trial, {
          eventTitle: trial.event.title,
          isCancelled: isTrialCancelled(trial, trial.event),
          starters: entries.map((entry) => toJudgingStarter(entry, voidTimes)),
        });
      }),
    );
    return { serverTime: this.clock.now(), trials: judgingTrials };
  }
}
