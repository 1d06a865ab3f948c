import type { RawRun } from '@scoring/score-run';
import type { JudgingStarter, JudgingTrial, ProblemCode, SyncBatch } from '@/api/generated';

export type CourseFigures = Pick<JudgingTrial, 'courseLengthM' | 'sctSeconds' | 'mctSeconds'>;

export type Competitor = Pick<JudgingStarter, 'entryId' | 'bib' | 'dogName' | 'handlerName'>;

/** An upload names its trial and dog, so that it can be shown after the trial has left the device. */
type TrialReference = Pick<JudgingTrial, 'id' | 'discipline' | 'level' | 'sizeCategory'>;

export type UploadContent =
  | { type: 'run'; trial: TrialReference; competitor: Competitor; /** Null voids the run. */ run: RawRun | null }
  | { type: 'figures'; trial: TrialReference; figures: CourseFigures };

export type QueuedUpload = UploadContent & {
  id: string;
  confirmedAt: string;
  syncState: 'local' | 'refused';
  refusalCode: ProblemCode | null;
};

export interface Confirmation {
  content: UploadContent;
  /** The confirmation time of the version that this one replaces. */
  correctedAt: string | null;
}

const EMPTY_RUN: RawRun = { faults: 0, refusals: 0, timeSeconds: null, manualOutcome: null };

function toTrialReference({ id, discipline, level, sizeCategory }: TrialReference): TrialReference {
  return { id, discipline, level, sizeCategory };
}

export function toCourseFigures({ courseLengthM, sctSeconds, mctSeconds }: CourseFigures): CourseFigures {
  return { courseLengthM, sctSeconds, mctSeconds };
}

function toCompetitor({ entryId, bib, dogName, handlerName }: Competitor): Competitor {
  return { entryId, bib, dogName, handlerName };
}

export function createRunConfirmation(
  trial: TrialReference,
  starter: JudgingStarter,
  run: RawRun | null,
): Confirmation {
  const content: UploadContent = {
    type: 'run',
    trial: toTrialReference(trial),
    competitor: toCompetitor(starter),
    run,
  };
  return { content, correctedAt: starter.confirmedAt };
}

export function createFiguresConfirmation(trial: JudgingTrial, figures: CourseFigures): Confirmation {
  return {
    content: { type: 'figures', trial: toTrialReference(trial), figures },
    correctedAt: trial.courseFiguresSetAt,
  };
}

export function createSyncBatch(uploads: QueuedUpload[]): SyncBatch {
  const batch: Required<SyncBatch> = { runs: [], courseFigures: [] };
  for (const upload of uploads) {
    const header = { id: upload.id, trialId: upload.trial.id, confirmedAt: upload.confirmedAt };
    if (upload.type === 'figures') {
      batch.courseFigures.push({ ...header, ...upload.figures });
    } else {
      const { competitor, run } = upload;
      batch.runs.push({ ...header, entryId: competitor.entryId, isVoid: run === null, ...(run ?? EMPTY_RUN) });
    }
  }
  return batch;
}

function getEntryId(content: UploadContent): string | null {
  return content.type === 'run' ? content.competitor.entryId : null;
}

/** Returns whether both are versions of one run, or of one trial's course figures. */
export function hasSameTarget(content: UploadContent, otherContent: UploadContent): boolean {
  return content.trial.id === otherContent.trial.id && getEntryId(content) === getEntryId(otherContent);
}

/** A null time is earlier than any other. */
export function isLaterThan(time: string | null, otherTime: string | null): boolean {
  return time !== null && (otherTime === null || Date.parse(time) > Date.parse(otherTime));
}

function applyUpload(trial: JudgingTrial, upload: QueuedUpload): JudgingTrial {
  if (upload.type === 'figures') {
    if (!isLaterThan(upload.confirmedAt, trial.courseFiguresSetAt)) return trial;
    return { ...trial, ...upload.figures, courseFiguresSetAt: upload.confirmedAt };
  }
  const starters = trial.starters.map((starter) =>
    starter.entryId === upload.competitor.entryId && isLaterThan(upload.confirmedAt, starter.confirmedAt)
      ? { ...starter, run: upload.run, confirmedAt: upload.confirmedAt }
      : starter,
  );
  return { ...trial, starters };
}

/** Returns `trial` as it will be once the server has stored `uploads`. */
export function applyUploads(trial: JudgingTrial, uploads: QueuedUpload[]): JudgingTrial {
  return uploads.filter((upload) => upload.trial.id === trial.id).reduce(applyUpload, trial);
}
