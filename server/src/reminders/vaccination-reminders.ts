import { Any, type EntityManager, IsNull } from 'typeorm';
import { addCalendarDays, toLocalDate } from '../common/time-zones.js';
import { Dog } from '../dogs/dog.entity.js';
import { listFutureEntries } from '../dogs/future-entries.js';
import { loadVaccinationEndDates } from '../dogs/vaccination-end-dates.js';
import { Trial } from '../events/trial.entity.js';
import type { NewNotice } from '../notices/notice-types.js';

const LEAD_TIME_DAYS = 30;
const DOG_BATCH_SIZE = 2000;

/** Maps each of `dogIds` that has future entries to their trials. */
async function loadEnteredTrials(manager: EntityManager, dogIds: string[], now: Date): Promise<Map<string, Trial[]>> {
  const entries = await listFutureEntries(manager, dogIds, now);
  const trials = await manager.find(Trial, {
    select: { id: true, date: true, event: { id: true, title: true } },
    where: { id: Any(entries.map((entry) => entry.trialId)) },
    relations: { event: true },
  });
  const trialsById = new Map(trials.map((trial) => [trial.id, trial]));
  const trialsByDogId = new Map<string, Trial[]>();
  for (const { dogId, trialId } of entries) {
    const trial = trialsById.get(trialId);
    if (trial) trialsByDogId.set(dogId, [...(trialsByDogId.get(dogId) ?? []), trial]);
  }
  return trialsByDogId;
}

/** A reminder about an entered event replaces the general one. Trials of one event share a deduplication key. */
function createDogReminders(dog: Dog, validUntil: string, enteredTrials: Trial[], today: string): NewNotice[] {
  const params = { dogId: dog.id, dogName: dog.name, validUntil };
  const uncoveredTrials = enteredTrials.filter((trial) => trial.date > validUntil);
  if (uncoveredTrials.length > 0) {
    return uncoveredTrials.map(({ event }) => ({
      userId: dog.ownerId,
      type: 'vaccination_expires_before_trial',
      params: { ...params, eventId: event.id, eventTitle: event.title },
      deduplicationKey: `vaccination_expires_before_trial:${dog.id}:${event.id}:${validUntil}`,
    }));
  }
  if (validUntil < today || validUntil > addCalendarDays(today, LEAD_TIME_DAYS)) return [];
  const deduplicationKey = `vaccination_expiring:${dog.id}:${validUntil}`;
  return [{ userId: dog.ownerId, type: 'vaccination_expiring', params, deduplicationKey }];
}

/** Lists reminders for dogs whose latest vaccination ends within `LEAD_TIME_DAYS` or before an entered trial. */
export async function listVaccinationReminders(manager: EntityManager, now: Date): Promise<NewNotice[]> {
  const today = toLocalDate(now, 'UTC');
  const dogs = await manager.find(Dog, {
    select: { id: true, name: true, ownerId: true },
    where: { deletedAt: IsNull() },
  });
  const reminders: NewNotice[] = [];
  for (let offset = 0; offset < dogs.length; offset += DOG_BATCH_SIZE) {
    const batch = dogs.slice(offset, offset + DOG_BATCH_SIZE);
    const dogIds = batch.map((dog) => dog.id);
    const endDates = await loadVaccinationEndDates(manager, dogIds);
    const enteredTrials = await loadEnteredTrials(manager, dogIds, now);
    for (const dog of batch) {
      const validUntil = endDates.get(dog.id);
      if (validUntil) reminders.push(...createDogReminders(dog, validUntil, enteredTrials.get(dog.id) ?? [], today));
    }
  }
  return reminders;
}
