import { ACCOUNT_PROBLEMS } from './codes/account.js';
import { COMMON_PROBLEMS } from './codes/common.js';
import { DOGS_PROBLEMS } from './codes/dogs.js';
import { ENTRIES_PROBLEMS } from './codes/entries.js';
import { EVENTS_PROBLEMS } from './codes/events.js';
import { LICENSES_PROBLEMS } from './codes/licenses.js';
import { ORGANISATIONS_PROBLEMS } from './codes/organisations.js';
import { RESULTS_PROBLEMS } from './codes/results.js';
import { RUNS_PROBLEMS } from './codes/runs.js';
import { START_LISTS_PROBLEMS } from './codes/start-lists.js';

/** The HTTP status of every problem code. */
export const PROBLEM_STATUSES = {
  ...COMMON_PROBLEMS,
  ...ACCOUNT_PROBLEMS,
  ...DOGS_PROBLEMS,
  ...LICENSES_PROBLEMS,
  ...ORGANISATIONS_PROBLEMS,
  ...EVENTS_PROBLEMS,
  ...START_LISTS_PROBLEMS,
  ...ENTRIES_PROBLEMS,
  ...RUNS_PROBLEMS,
  ...RESULTS_PROBLEMS,
};

export type ProblemCode = keyof typeof PROBLEM_STATUSES;
