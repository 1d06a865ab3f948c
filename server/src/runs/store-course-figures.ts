import { Event } from '../events/event.entity.js';
import type { CourseFiguresUpload, SyncAnswer } from './run-sync.schemas.js';
import { createRefusal, type SyncContext, type SyncOutcome } from './sync-context.js';
import { getCourseFiguresRefusalCode } from './sync-rules.js';

/** Sets each trial's course figures to its last confirmed ones. An older upload is acknowledged and changes nothing. */
export async function storeCourseFigures(context: SyncContext, uploads: CourseFiguresUpload[]): Promise<SyncOutcome> {
  const { manager, event, trialsById } = context;
  const validUploads: CourseFiguresUpload[] = [];
  const answers = uploads.map((upload): SyncAnswer => {
    const trial = trialsById.get(upload.trialId);
    const refusalCode = trial ? getCourseFiguresRefusalCode(upload, trial, context) : 'NOT_FOUND';
    if (refusalCode) return createRefusal(upload.id, refusalCode);
    validUploads.push(upload);
    return { id: upload.id, status: 'stored', code: null };
  });
  if (validUploads.length === 0) return { answers, changedTrialIds: [] };

  const changedTrials = await manager.sql<{ id: string }[]>`
    WITH latest AS (
      SELECT DISTINCT ON ("trialId") * FROM json_to_recordset(${JSON.stringify(validUploads)}::json) AS upload(
        id uuid, "trialId" uuid, "courseLengthM" numeric, "sctSeconds" numeric, "mctSeconds" numeric,
        "confirmedAt" timestamptz)
      ORDER BY "trialId", "confirmedAt" DESC, id DESC
    ), changed AS (
      UPDATE trials SET course_length_m = "courseLengthM", sct_seconds = "sctSeconds", mct_seconds = "mctSeconds",
        course_figures_set_at = "confirmedAt"
      FROM latest
      WHERE trials.id = "trialId" AND (course_figures_set_at IS NULL OR course_figures_set_at < "confirmedAt")
      RETURNING trials.id
    )
    SELECT id FROM changed`;

  // An event editor that is still open holds the previous figures; the new version makes its save stale.
  if (changedTrials.length > 0) await manager.increment(Event, { id: event.id }, 'version', 1);
  return { answers, changedTrialIds: changedTrials.map((trial) => trial.id) };
}
