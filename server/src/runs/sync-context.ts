import type { EntityManager } from 'typeorm';
import type { Event } from '../events/event.entity.js';
import type { Trial } from '../events/trial.entity.js';
import type { ProblemCode } from '../problems/problem-codes.js';
import type { SyncAnswer } from './run-sync.schemas.js';

/** The state under which one event's part of a batch is stored. `event` is locked by the transaction of `manager`. */
export interface SyncContext {
  manager: EntityManager;
  event: Event;
  trialsById: Map<string, Trial>;
  userId: string;
  canScore: boolean;
  canSetCourses: boolean;
  canAmend: boolean;
  now: Date;
}

export interface SyncOutcome {
  answers: SyncAnswer[];
  /** The trials whose results differ from before. */
  changedTrialIds: string[];
}

export function createRefusal(id: string, code: ProblemCode): SyncAnswer {
  return { id, status: 'refused', code };
}
