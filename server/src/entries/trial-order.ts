import type { FindOptionsOrder } from 'typeorm';
import type { Trial } from '../events/trial.entity.js';

/** The order in which entry lists show trials. */
export const TRIAL_ORDER = {
  date: 'ASC',
  level: 'ASC',
  discipline: 'ASC',
  ring: 'ASC',
  sequenceIndex: 'ASC',
  id: 'ASC',
} as const satisfies FindOptionsOrder<Trial>;
