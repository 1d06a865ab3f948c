import { Injectable } from '@nestjs/common';
import { Any, Between, DataSource, In, IsNull, Not } from 'typeorm';
import { Clock } from '../common/clock.js';
import { addCalendarDays, toLocalDate } from '../common/time-zones.js';
import { HANDLER_NAME_SQL } from '../entries/handler-name.js';
import { lockEvent } from '../events/lock-event.js';
import { isTrialCancelled } from '../events/trial-status.js';
import { Trial } from '../events/trial.entity.js';
import { AccessService } from '../memberships/access.service.js';
import { ProblemException } from '../problems/problem.exception.js';
import { StartPosition } from '../start-lists/start-position.entity.js';
import type { JudgingDownload, JudgingStarter } from './judging.schemas.js';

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
      relations: { event: true, model: true },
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
      relations: { event: true, model: true },
    });
    await this.accessService.assertPermission(userId, trial.event.clubId, 'runs:score');
    return trial;
  }

  private async createDownload(trials: Trial[]): Promise<JudgingDownload> {
    const startersByTrialId = await this.listStarters(
      trials.filter((trial) => trial.startListPublished).map((trial) => trial.id),
    );
    return {
      serverTime: this.clock.now(),
      trials: trials.map((trial) =>
        Object.assign(trial, {
          eventTitle: trial.event.title,
          isCancelled: isTrialCancelled(trial, trial.event),
          starters: startersByTrialId.get(trial.id) ?? [],
        }),
      ),
    };
  }

  private async listStarters(trialIds: string[]): Promise<Map<string, JudgingStarter[]>> {
    const rows = await this.dataSource.manager.sql<(JudgingStarter & { trialId: string })[]>`
      SELECT entries.trial_id AS "trialId", entries.id AS "entryId", participants.bib, dogs.name AS "dogName",
        ${() => HANDLER_NAME_SQL} AS "handlerName",
        CASE WHEN runs.id IS NOT NULL THEN json_build_object('faults', runs.faults, 'refusals', runs.refusals,
          'timeSeconds', runs.time_seconds, 'manualOutcome', runs.manual_outcome) END AS run,
        coalesce(runs.recorded_at, (
          SELECT max(confirmed_at) FROM run_confirmations WHERE entry_id = entries.id AND status = 'counted'
        )) AS "confirmedAt"
      FROM start_positions
      JOIN entries ON entries.id = start_positions.entry_id AND entries.status = 'accepted'
      JOIN participants ON participants.id = entries.participant_id
      JOIN dogs ON dogs.id = entries.dog_id
      JOIN users ON users.id = entries.handler_id
      LEFT JOIN runs ON runs.entry_id = entries.id
      WHERE start_positions.trial_id = ANY(${trialIds}::uuid[])
      ORDER BY start_positions."order"`;

    const startersByTrialId = new Map<string, JudgingStarter[]>(trialIds.map((trialId) => [trialId, []]));
    for (const row of rows) startersByTrialId.get(row.trialId)?.push(row);
    return startersByTrialId;
  }
}
