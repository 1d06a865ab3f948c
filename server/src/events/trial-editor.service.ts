import { Injectable } from '@nestjs/common';
import { type EntityManager, In } from 'typeorm';
import { LIMITS } from '../domain/limits.js';
import { getNewSlots, getSlotKey } from '../domain/trial-slots.js';
import { NoticesService } from '../notices/notices.service.js';
import { ProblemException } from '../problems/problem.exception.js';
import { RunConfirmation } from '../runs/run-confirmation.entity.js';
import { getDefaultModelId } from './default-model.js';
import { listEnteredHandlerIds } from './entered-handlers.js';
import { assertTrialsEditable, findEventTrials, selectTrials } from './event-trials.js';
import { EventWriterService } from './event-writer.service.js';
import type { Event } from './event.entity.js';
import { assertNoBlockers } from './publication-blockers.js';
import type { RingOrder, TrialBatch, TrialsDeletion, TrialSettings, TrialsUpdate } from './trial-editor.schemas.js';
import {
  assertDatesWithinEvent,
  assertSlotsAvailable,
  assertStartTimesAscend,
  assertValidCourseTimes,
  assertValidReferences,
  assertValidTrialUpdate,
} from './trial-rules.js';
import { Trial } from './trial.entity.js';

type ScheduledTrial = Pick<Trial, 'id' | 'sequenceIndex' | 'startTime'>;

@Injectable()
export class TrialEditorService {
  constructor(
    private readonly eventWriter: EventWriterService,
    private readonly noticesService: NoticesService,
  ) {}

  /** Appends one trial per combination in `batch` to its ring. Combinations that the event has are skipped. */
  createTrials(userId: string, eventId: string, batch: TrialBatch): Promise<void> {
    const { version, dates, disciplines, levels, sizeCategories, ...settings } = batch;
    return this.eventWriter.runEdit(userId, eventId, version, async (manager, event, now) => {
      assertDatesWithinEvent(event, dates, 'dates');
      assertValidCourseTimes(settings);
      await assertValidReferences(manager, event, settings);

      const trials = await manager.findBy(Trial, { eventId });
      const slots = getNewSlots({ dates, disciplines, levels, sizeCategories }, trials.filter(isTrialActive));
      if (slots.length === 0) throw new ProblemException('TRIAL_ALREADY_EXISTS', 'Every combination already exists.');
      const limit = LIMITS.trialsPerEvent;
      if (trials.length + slots.length > limit) {
        throw new ProblemException('TRIAL_COUNT_EXCEEDED', `An event has at most ${limit} trials.`, {
          params: { limit },
        });
      }

      const modelId = settings.modelId ?? (await getDefaultModelId(manager, event.federationId));
      const columns = { ...toTrialColumns(settings, now), eventId, modelId, ring: settings.ring ?? 1 };
      const newTrials = slots.map((slot) => ({ ...columns, ...slot }));
      await manager.insert(Trial, appendToRings(newTrials, trials));
    });
  }

  /** A trial that changes ring or day goes last in its new ring and loses its start time. */
  updateTrials(userId: string, eventId: string, { version, trialIds, ...changes }: TrialsUpdate): Promise<void> {
    return this.eventWriter.runEdit(userId, eventId, version, async (manager, event, now) => {
      const trials = await findEventTrials(manager, eventId);
      const selectedTrials = selectTrials(trials, trialIds);
      assertTrialsEditable(selectedTrials);
      if (changes.date) assertDatesWithinEvent(event, [changes.date], 'date');
      // An assigned judge stays valid after leaving the club.
      const isJudgeUnchanged = selectedTrials.every((trial) => trial.judgeUserId === changes.judgeUserId);
      await assertValidReferences(manager, event, isJudgeUnchanged ? { modelId: changes.modelId } : changes);

      const applyChanges = <Original extends Trial>(trial: Original): Original => ({ ...trial, ...changes });
      for (const trial of selectedTrials) assertValidTrialUpdate(trial, applyChanges(trial));
      const slotChangedTrials = selectedTrials.filter((trial) => getSlotKey(applyChanges(trial)) !== getSlotKey(trial));
      const otherTrials = trials.filter((trial) => isTrialActive(trial) && !slotChangedTrials.includes(trial));
      assertSlotsAvailable(slotChangedTrials.map(applyChanges), otherTrials);

      if (Object.keys(changes).length === 0) return;
      await manager.update(Trial, { id: In(trialIds) }, toTrialColumns(changes, now));
      const ringChangedTrials = selectedTrials.filter((trial) => getRingKey(applyChanges(trial)) !== getRingKey(trial));
      const movedTrials = ringChangedTrials.map((trial) => ({ ...applyChanges(trial), startTime: null }));
      await saveSchedule(manager, appendToRings(movedTrials, trials));
      if (changes.date) await this.notifyRescheduledHandlers(manager, event, selectedTrials, changes.date);
    });
  }

  deleteTrials(userId: string, eventId: string, { version, trialIds }: TrialsDeletion): Promise<void> {
    return this.eventWriter.runEdit(userId, eventId, version, async (manager, event) => {
      const trials = await findEventTrials(manager, eventId);
      const selectedTrials = selectTrials(trials, trialIds);
      const enteredTrial = selectedTrials.find((trial) => trial.entryCount > 0);
      if (enteredTrial) throw new ProblemException('TRIAL_HAS_ENTRIES', `Trial ${enteredTrial.id} has entries.`);
      // An entry that moved to another trial leaves its confirmations behind.
      if (await manager.existsBy(RunConfirmation, { trialId: In(trialIds) })) {
        throw new ProblemException('TRIAL_HAS_ENTRIES', 'A trial in trialIds has run confirmations.');
      }
      if (event.status !== 'draft' && selectedTrials.length === trials.length)
        assertNoBlockers(['EVENT_HAS_NO_TRIALS']);

      await manager.delete(Trial, { id: In(trialIds) });
    });
  }

  saveRingOrder(userId: string, eventId: string, { version, date, ring, trials }: RingOrder): Promise<void> {
    return this.eventWriter.runEdit(userId, eventId, version, async (manager) => {
      const ringTrials = (await manager.findBy(Trial, { eventId, date, ring })).filter(isTrialActive);
      const orderedIds = new Set(trials.map((trial) => trial.id));
      if (trials.length !== ringTrials.length || !ringTrials.every((trial) => orderedIds.has(trial.id))) {
        throw new ProblemException('TRIAL_SELECTION_STALE', `trials must list each trial of ring ${ring} once.`);
      }
      assertStartTimesAscend(trials.map((trial) => trial.startTime));

      await saveSchedule(
        manager,
        trials.map((trial, sequenceIndex) => ({ ...trial, sequenceIndex })),
      );
    });
  }

  /** Notifies the handlers of those `trials` that were not on `date` before. */
  private async notifyRescheduledHandlers(
    manager: EntityManager,
    event: Event,
    trials: Trial[],
    date: string,
  ): Promise<void> {
    const trialIds = trials.filter((trial) => trial.date !== date).map((trial) => trial.id);
    const handlerIds = await listEnteredHandlerIds(manager, event.id, trialIds);
    const params = { eventId: event.id, eventTitle: event.title, date };
    await this.noticesService.sendNoticeToUsers(manager, handlerIds, { type: 'trials_rescheduled', params });
  }
}

function isTrialActive(trial: Trial): boolean {
  return trial.cancellationReason === null;
}

function getRingKey({ date, ring }: Pick<Trial, 'date' | 'ring'>): string {
  return `${date}/${ring}`;
}

/** Gives each of `newTrials` the next `sequenceIndex` of its ring and day. */
function appendToRings<NewTrial extends Pick<Trial, 'date' | 'ring'>>(
  newTrials: NewTrial[],
  existingTrials: Trial[],
): (NewTrial & { sequenceIndex: number })[] {
  const nextIndexes = new Map<string, number>();
  for (const trial of existingTrials) {
    nextIndexes.set(getRingKey(trial), Math.max(trial.sequenceIndex + 1, nextIndexes.get(getRingKey(trial)) ?? 0));
  }
  return newTrials.map((trial) => {
    const sequenceIndex = nextIndexes.get(getRingKey(trial)) ?? 0;
    nextIndexes.set(getRingKey(trial), sequenceIndex + 1);
    return { ...trial, sequenceIndex };
  });
}

/** Adds the columns that follow from `settings`: the other judge column, and the time of a course change. */
function toTrialColumns(settings: TrialSettings, now: Date): TrialSettings & { courseFiguresSetAt?: Date } {
  const { judgeUserId, judgeName, courseLengthM, sctSeconds, mctSeconds } = settings;
  const isJudgeSet = judgeUserId !== undefined || judgeName !== undefined;
  const isCourseSet = [courseLengthM, sctSeconds, mctSeconds].some((figure) => figure !== undefined);
  return {
    ...settings,
    ...(isJudgeSet && { judgeUserId: judgeUserId ?? null, judgeName: judgeUserId ? null : (judgeName ?? null) }),
    ...(isCourseSet && { courseFiguresSetAt: now }),
  };
}

async function saveSchedule(manager: EntityManager, trials: ScheduledTrial[]): Promise<void> {
  await manager.sql`
    UPDATE trials SET sequence_index = schedule.sequence_index, start_time = schedule.start_time
    FROM unnest(
      ${trials.map((trial) => trial.id)}::uuid[],
      ${trials.map((trial) => trial.sequenceIndex)}::integer[],
      ${trials.map((trial) => trial.startTime)}::text[]
    ) AS schedule(id, sequence_index, start_time)
    WHERE trials.id = schedule.id`;
}
