import { Any, type EntityManager } from 'typeorm';
import { Entry } from '../entries/entry.entity.js';
import { rebuildRuns } from './rebuild-runs.js';
import { type ConfirmationStatus, type HoldReason, RunConfirmation } from './run-confirmation.entity.js';
import type { RunUpload, SyncAnswer } from './run-sync.schemas.js';
import { createRefusal, type SyncContext, type SyncOutcome } from './sync-context.js';
import { getHoldReason, getRunRefusalCode } from './sync-rules.js';

interface NewConfirmation extends RunUpload {
  confirmedBy: string;
  status: ConfirmationStatus;
  holdReason: HoldReason | null;
}

type KnownConfirmation = Pick<RunConfirmation, 'id' | 'entryId' | 'confirmedBy' | 'status'>;

function createAcknowledgement({ id, status }: KnownConfirmation): SyncAnswer {
  return { id, status: status === 'counted' ? 'stored' : 'held', code: null };
}

/** Rounds `confirmedAt` to the milliseconds of a `Date`, so that a value read back equals the stored one. */
async function insertConfirmations(manager: EntityManager, confirmations: NewConfirmation[]): Promise<void> {
  await manager.sql`
    INSERT INTO run_confirmations (id, trial_id, entry_id, is_void, faults, refusals, time_seconds, manual_outcome,
      confirmed_by, confirmed_at, status, hold_reason)
    SELECT * FROM json_to_recordset(${JSON.stringify(confirmations)}::json) AS confirmation(
      id uuid, "trialId" uuid, "entryId" uuid, "isVoid" boolean, faults smallint, refusals smallint,
      "timeSeconds" numeric, "manualOutcome" text, "confirmedBy" uuid, "confirmedAt" timestamptz(3), status text,
      "holdReason" text)`;
}

/** Stores the new, valid `uploads` of one event and answers each upload, in order. */
export async function storeConfirmations(
  context: SyncContext,
  uploads: RunUpload[],
): Promise<SyncOutcome & { hasNewHeldRuns: boolean }> {
  const { manager, event, trialsById, userId } = context;
  const storedConfirmations = await manager.find(RunConfirmation, {
    select: { id: true, entryId: true, confirmedBy: true, status: true },
    where: { id: Any(uploads.map((upload) => upload.id)) },
  });
  const entries = await manager.find(Entry, {
    select: { id: true, trialId: true, status: true },
    where: { id: Any(uploads.map((upload) => upload.entryId)), trial: { eventId: event.id } },
  });
  const confirmationsById = new Map<string, KnownConfirmation>(storedConfirmations.map((row) => [row.id, row]));
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  const newConfirmations: NewConfirmation[] = [];

  function answerUpload(upload: RunUpload): SyncAnswer {
    // A repeated upload is acknowledged before any rule: the state may have changed since its response was lost.
    const knownConfirmation = confirmationsById.get(upload.id);
    if (knownConfirmation?.confirmedBy === userId && knownConfirmation.entryId === upload.entryId) {
      return createAcknowledgement(knownConfirmation);
    }
    if (!context.canScore) return createRefusal(upload.id, 'FORBIDDEN');
    if (knownConfirmation) return createRefusal(upload.id, 'CONFLICT');

    const entry = entriesById.get(upload.entryId);
    const trial = trialsById.get(upload.trialId);
    if (!entry || !trial) return createRefusal(upload.id, 'RUN_ENTRY_UNKNOWN');
    const refusalCode = getRunRefusalCode(upload, trial, context);
    if (refusalCode) return createRefusal(upload.id, refusalCode);

    const holdReason = getHoldReason(upload, entry, trial, context);
    const status = holdReason ? 'held' : 'counted';
    const confirmation: NewConfirmation = { ...upload, confirmedBy: userId, status, holdReason };
    confirmationsById.set(confirmation.id, confirmation);
    newConfirmations.push(confirmation);
    return createAcknowledgement(confirmation);
  }

  const answers = uploads.map(answerUpload);
  if (newConfirmations.length === 0) return { answers, changedTrialIds: [], hasNewHeldRuns: false };

  await insertConfirmations(manager, newConfirmations);
  const entryIds = newConfirmations.map((confirmation) => confirmation.entryId);
  return {
    answers,
    changedTrialIds: await rebuildRuns(manager, entryIds),
    hasNewHeldRuns: newConfirmations.some((confirmation) => confirmation.status === 'held'),
  };
}
