import type { Trial } from '../../src/events/trial.entity.js';
import { StartPosition } from '../../src/start-lists/start-position.entity.js';
import type { SeedContext } from './seed-context.js';
import type { SeededEntry } from './seed-entries.js';
import type { SeededEvent } from './seed-events.js';

export interface SeededStartList {
  trial: Trial;
  /** In running order. */
  entries: SeededEntry[];
}

/** Demo dogs run two thirds of the way down, so that they are still to run in a half-scored trial. */
function orderEntries({ random }: SeedContext, entries: SeededEntry[]): SeededEntry[] {
  const demoEntries = entries.filter((entry) => entry.isDemo);
  return random
    .shuffleItems(entries.filter((entry) => !entry.isDemo))
    .toSpliced(Math.floor((entries.length * 2) / 3), 0, ...demoEntries)
    .sort((left, right) => Number(left.participant.isInHeat) - Number(right.participant.isInHeat));
}

/** Publishes a start list for each trial that has accepted entries, and assigns the bibs. */
export function seedStartLists(
  context: SeedContext,
  event: SeededEvent,
  acceptedEntries: SeededEntry[],
): SeededStartList[] {
  let lastBib = 0;
  return event.trials.flatMap((trial) => {
    const entries = orderEntries(
      context,
      acceptedEntries.filter((entry) => entry.record.trialId === trial.id),
    );
    if (entries.length === 0) return [];

    for (const [index, { record, participant }] of entries.entries()) {
      participant.bib ??= ++lastBib;
      context.addRecord(StartPosition, { trialId: trial.id, entryId: record.id, order: index + 1 });
    }
    trial.startListPublished = true;
    trial.startListVersion = 1;
    return { trial, entries };
  });
}
