import type { EventDay, TrialState } from '../../src/api/generated';
import { callApi } from '../support/accounts';
import type { ScreenContext, ScreenDefinition } from './screen-definition';
import { createDogPath, createEventPath, disconnect } from './screen-steps';

const RUNNING_EVENT = 'Taça Cidade do Porto';
const FINISHED_EVENT = 'Troféu da Foz';

/** Prefers a trial in which the account has a dog. */
function createTrialPath(eventTitle: string, state: TrialState, tab: string) {
  return async ({ user, findEventId }: ScreenContext) => {
    const { ownRuns, trials }: EventDay = await callApi(user, `GET /events/${await findEventId(eventTitle)}/day`);
    const candidates = [...ownRuns.map((run) => run.trial), ...trials];
    return `/trials/${candidates.find((trial) => trial.state === state && trial.entryCount > 3)?.id}?tab=${tab}`;
  };
}

const getPublishedResultsPath = createTrialPath(FINISHED_EVENT, 'published', 'results');

export default [
  { name: 'event-day', account: 'handler', path: createEventPath(RUNNING_EVENT, '/day') },
  { name: 'event-day-visitor', path: createEventPath(RUNNING_EVENT, '/day') },
  { name: 'trial-start-list', account: 'handler', path: createTrialPath(RUNNING_EVENT, 'live', 'startList') },
  { name: 'trial-live-results', account: 'handler', path: createTrialPath(RUNNING_EVENT, 'live', 'results') },
  { name: 'trial-unpublished', path: createTrialPath(RUNNING_EVENT, 'live', 'results') },
  { name: 'trial-results', path: getPublishedResultsPath },
  { name: 'trial-combined', path: createTrialPath(FINISHED_EVENT, 'published', 'combined') },
  {
    name: 'trial-result-sheet',
    account: 'admin',
    path: getPublishedResultsPath,
    prepare: (page) => page.getByRole('button', { name: /^2 / }).first().click(),
  },
  {
    name: 'trial-actions-sheet',
    path: getPublishedResultsPath,
    prepare: (page, { t }) => page.getByRole('button', { name: t('results.shareOrPrint') }).click(),
  },
  { name: 'manage-results', account: 'admin', path: createEventPath(RUNNING_EVENT, '/manage/results') },
  {
    name: 'manage-results-trial-sheet',
    account: 'admin',
    path: createEventPath(RUNNING_EVENT, '/manage/results'),
    prepare: (page) =>
      page
        .getByRole('button', { name: /^(Agility|Jumping) ·/ })
        .nth(2)
        .click(),
  },
  { name: 'rankings', path: '/rankings' },
  {
    name: 'rankings-counted-results',
    path: '/rankings',
    prepare: (page) => page.getByRole('button', { name: /^1 / }).first().click(),
  },
  { name: 'dog-history', account: 'handler', path: createDogPath('Faísca', '?tab=history') },
  { name: 'event-day-offline', account: 'handler', path: createEventPath(RUNNING_EVENT, '/day'), prepare: disconnect },
] satisfies ScreenDefinition[];
