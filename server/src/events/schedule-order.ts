import type { FindOptionsOrder } from 'typeorm';
import type { Trial } from './trial.entity.js';

/** Sorts one event's trials by day, ring and order within the ring. */
export const SCHEDULE_ORDER = {
  date: 'ASC',
  ring: 'ASC',
  sequenceIndex: 'ASC',
  id: 'ASC',
} as const satisfies FindOptionsOrder<Trial>;
