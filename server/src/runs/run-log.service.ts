import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { groupBy } from '../common/group-by.js';
import { toLocalDateTime } from '../common/time-zones.js';
import { HANDLER_NAME_SQL } from '../entries/handler-name.js';
import { Trial } from '../events/trial.entity.js';
import { AccessService } from '../memberships/access.service.js';
import type { RunHistory, RunLog, RunVersion } from './run-review.schemas.js';

type VersionRow = Omit<RunHistory, 'versions'> & Omit<RunVersion, 'confirmedAtLocal'>;

@Injectable()
export class RunLogService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly accessService: AccessService,
  ) {}

  async getRunLog(userId: string, trialId: string): Promise<RunLog> {
    const trial = await this.dataSource.manager.findOneOrFail(Trial, {
      where: { id: trialId },
      relations: { event: true, model: true },
    });
    await this.accessService.assertPermission(userId, trial.event.clubId, 'events:manage');

    const rowsByEntryId = groupBy(await this.listVersions(trialId), (row) => row.entryId);
    const histories = [...rowsByEntryId.values()]
      .filter((rows) => rows.some((row) => row.state !== 'current'))
      .map((rows) => ({
        ...rows[0]!,
        versions: rows.map((row) => ({
          ...row,
          confirmedAtLocal: toLocalDateTime(row.confirmedAt, trial.event.timeZone),
        })),
      }));
    return { course: trial, model: trial.model, histories };
  }

  private listVersions(trialId: string): Promise<VersionRow[]> {
    return this.dataSource.manager.sql<VersionRow[]>`
      SELECT entries.id AS "entryId", participants.bib, dogs.name AS "dogName",
        ${() => HANDLER_NAME_SQL} AS "handlerName",
        confirmation.id, hold_reason AS "holdReason", judges.name AS "confirmedByName", confirmed_at AS "confirmedAt",
        CASE WHEN NOT is_void THEN json_build_object('faults', faults, 'refusals', refusals,
          'timeSeconds', time_seconds, 'manualOutcome', manual_outcome) END AS run,
        CASE
          WHEN confirmation.status <> 'counted' THEN confirmation.status
          WHEN EXISTS (
            SELECT FROM run_confirmations later
            WHERE later.entry_id = entries.id AND later.status = 'counted'
              AND (later.confirmed_at, later.id) > (confirmation.confirmed_at, confirmation.id)
          ) THEN 'overwritten'
          ELSE 'current'
        END AS state
      FROM run_confirmations confirmation
      JOIN entries ON entries.id = confirmation.entry_id
      JOIN participants ON participants.id = entries.participant_id
      JOIN dogs ON dogs.id = entries.dog_id
      JOIN users ON users.id = entries.handler_id
      JOIN users judges ON judges.id = confirmation.confirmed_by
      WHERE confirmation.trial_id = ${trialId}
      ORDER BY participants.bib, confirmed_at DESC, confirmation.id DESC`;
  }
}
