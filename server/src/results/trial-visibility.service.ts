import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { ReadBatcher } from '../common/read-batcher.js';
import type { Trial } from '../events/trial.entity.js';
import { ProblemException } from '../problems/problem.exception.js';
import type { SheetKey } from './trial-sheet.js';

/** An `insider` has an accepted entry in the event, or is a member of its club. */
type VisibilityLevel = 'visitor' | 'signed-in' | 'insider';

type TrialVersion = SheetKey &
  Pick<Trial, 'startListPublished' | 'resultsPublished' | 'openEntryId' | 'openEntrySetAt'>;

/** The current version of a trial, and what one viewer may see of it. */
export interface TrialView extends TrialVersion {
  visibilityLevel: VisibilityLevel;
}

export function assertResultsVisible({ id, resultsPublished, visibilityLevel }: TrialView): void {
  if (!resultsPublished && visibilityLevel !== 'insider') {
    throw new ProblemException('RESULTS_HIDDEN', `The results of trial ${id} are not published.`);
  }
}

@Injectable()
export class TrialVisibilityService {
  private readonly batcher = new ReadBatcher((keys) => this.readViews(keys));

  constructor(private readonly dataSource: DataSource) {}

  /** Costs at most one query, which concurrent calls share. A draft's trial exists only for its club. */
  async getTrialView(trialId: string, userId: string | null): Promise<TrialView> {
    const view = await this.batcher.readValue(`${trialId}/${userId ?? ''}`);
    if (!view) throw new ProblemException('NOT_FOUND', `Trial ${trialId} does not exist.`);
    return view;
  }

  /** Each of `keys` is `<trial id>/<user id>`, with an empty user id for a visitor. */
  private async readViews(keys: string[]): Promise<Map<string, TrialView>> {
    const rows: (TrialView & { key: string })[] = await this.dataSource.sql`
      SELECT key, trials.id, trials.revision, trials.start_list_published AS "startListPublished",
        trials.results_published AS "resultsPublished", trials.open_entry_id AS "openEntryId",
        trials.open_entry_set_at AS "openEntrySetAt",
        (SELECT rules_revision FROM federations WHERE id = events.federation_id) AS "rulesRevision",
        CASE
          WHEN viewer.id IS NULL THEN 'visitor'
          WHEN memberships.id IS NOT NULL OR EXISTS (
            SELECT FROM dogs
            JOIN participants ON participants.dog_id = dogs.id AND participants.event_id = events.id
            JOIN entries ON entries.participant_id = participants.id AND entries.status = 'accepted'
            WHERE dogs.owner_id = viewer.id
          ) THEN 'insider'
          ELSE 'signed-in'
        END AS "visibilityLevel"
      FROM unnest(${keys}::text[]) AS key
      CROSS JOIN LATERAL (SELECT nullif(split_part(key, '/', 2), '')::uuid AS id) AS viewer
      JOIN trials ON trials.id = split_part(key, '/', 1)::uuid
      JOIN events ON events.id = trials.event_id
      LEFT JOIN memberships ON memberships.org_id = events.club_id AND memberships.user_id = viewer.id
      WHERE events.status <> 'draft' OR memberships.id IS NOT NULL`;
    return new Map(rows.map((row) => [row.key, row]));
  }
}
