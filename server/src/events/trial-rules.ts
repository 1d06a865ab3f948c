import type { EntityManager } from 'typeorm';
import { getSlotKey, type TrialSlot } from '../domain/trial-slots.js';
import { CompetitionModel } from '../federations/competition-model.entity.js';
import { Membership } from '../memberships/membership.entity.js';
import { ProblemException } from '../problems/problem.exception.js';
import { isDateInRange } from './event-dates.js';
import type { CountedTrial } from './event-trials.js';
import type { Event } from './event.entity.js';
import type { TrialSettings } from './trial-editor.schemas.js';

export function assertDatesWithinEvent(event: Event, dates: string[], field: string): void {
  const outsideDate = dates.find((date) => !isDateInRange(date, event));
  if (outsideDate) {
    throw new ProblemException('TRIAL_DATE_OUTSIDE_EVENT', `${outsideDate} is not a day of the event.`, { field });
  }
}

export async function assertValidReferences(
  manager: EntityManager,
  event: Event,
  { modelId, judgeUserId }: TrialSettings,
): Promise<void> {
  if (modelId && !(await manager.existsBy(CompetitionModel, { id: modelId, federationId: event.federationId }))) {
    throw new ProblemException('TRIAL_MODEL_INVALID', "modelId is not a model of the event's federation.", {
      field: 'modelId',
    });
  }
  if (judgeUserId && !(await manager.existsBy(Membership, { userId: judgeUserId, orgId: event.clubId }))) {
    throw new ProblemException('TRIAL_JUDGE_NOT_MEMBER', "judgeUserId is not a member of the event's club.", {
      field: 'judgeUserId',
    });
  }
}

export function assertValidCourseTimes({ sctSeconds, mctSeconds }: TrialSettings): void {
  if (sctSeconds && mctSeconds && mctSeconds < sctSeconds) {
    throw new ProblemException('TRIAL_MCT_BELOW_SCT', `mctSeconds ${mctSeconds} is below sctSeconds ${sctSeconds}.`, {
      field: 'mctSeconds',
    });
  }
}

export function assertValidTrialUpdate(trial: CountedTrial, updatedTrial: CountedTrial): void {
  assertValidCourseTimes(updatedTrial);

  const classFields = ['discipline', 'level', 'sizeCategory'] as const;
  const changedField = classFields.find((field) => updatedTrial[field] !== trial[field]);
  if (changedField && trial.entryCount > 0) {
    throw new ProblemException('TRIAL_CLASS_LOCKED', `${changedField} cannot change: trial ${trial.id} has entries.`, {
      field: changedField,
    });
  }

  const { entryLimit, acceptedCount } = updatedTrial;
  if (entryLimit !== null && entryLimit < acceptedCount) {
    throw new ProblemException(
      'TRIAL_LIMIT_BELOW_ACCEPTED',
      `entryLimit ${entryLimit} is below the ${acceptedCount} accepted entries of trial ${trial.id}.`,
      { field: 'entryLimit', params: { acceptedCount } },
    );
  }
}

/** Refuses a moved trial that shares its slot with another moved trial or with one of `otherSlots`. */
export function assertSlotsAvailable(movedSlots: TrialSlot[], otherSlots: TrialSlot[]): void {
  const takenKeys = new Set(otherSlots.map(getSlotKey));
  for (const key of movedSlots.map(getSlotKey)) {
    if (takenKeys.has(key)) throw new ProblemException('TRIAL_ALREADY_EXISTS', `The event already has trial ${key}.`);
    takenKeys.add(key);
  }
}

export function assertStartTimesAscend(startTimes: (string | null)[]): void {
  let previousTime = '';
  for (const startTime of startTimes.filter((time) => time !== null)) {
    if (startTime < previousTime) {
      throw new ProblemException('TRIAL_START_TIMES_OUT_OF_ORDER', `startTime ${startTime} follows ${previousTime}.`, {
        params: { startTime, previousTime },
      });
    }
    previousTime = startTime;
  }
}
