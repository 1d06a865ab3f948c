import type { CatalogueTrial } from '@/api/generated';
import { SIZE_CATEGORIES } from '@/features/common/trial-names';

/** Trials that differ only in size category, shown together on one row of the schedule. */
export interface TrialGroup extends Pick<CatalogueTrial, 'discipline' | 'level' | 'ring' | 'judgeName'> {
  key: string;
  /** The earliest start time among `trials`. */
  startTime: string | undefined;
  trials: CatalogueTrial[];
}

function compareSizes(left: CatalogueTrial, right: CatalogueTrial): number {
  return SIZE_CATEGORIES.indexOf(left.sizeCategory) - SIZE_CATEGORIES.indexOf(right.sizeCategory);
}

/** Groups one day's `trials`, sorted by level and then discipline. */
export function groupTrials(trials: CatalogueTrial[]): TrialGroup[] {
  const groups = new Map<string, TrialGroup>();
  for (const trial of [...trials].sort(compareSizes)) {
    const { discipline, level, ring, judgeName, startTime } = trial;
    const key = [level, discipline, ring, judgeName].join();
    const group = groups.get(key) ?? { key, discipline, level, ring, judgeName, startTime: undefined, trials: [] };
    group.trials.push(trial);
    if (startTime && (!group.startTime || startTime < group.startTime)) group.startTime = startTime;
    groups.set(key, group);
  }
  return [...groups.values()].sort((left, right) => left.key.localeCompare(right.key));
}
