import type { Page } from '@playwright/test';
import type { ManagedEvent } from '../../src/api/generated';
import { callApi } from '../support/accounts';
import type { ScreenContext, ScreenDefinition } from './screen-definition';

const DRAFT = 'Troféu das Pontes';
const OPEN = 'Open do Douro';
const CLOSED = 'Prova dos Rabelos';
const RUNNING = 'Taça Cidade do Porto';

function createPath(title: string, getPath: (event: ManagedEvent) => string) {
  return async ({ user, findEventId }: ScreenContext) =>
    getPath(await callApi(user, `GET /events/${await findEventId(title)}/management`));
}

function createEventPath(title: string, suffix: string) {
  return createPath(title, ({ id }) => `/events/${id}/${suffix}`);
}

function pressButtons(...keys: string[]) {
  return async (page: Page, { t }: ScreenContext) => {
    for (const key of keys)
      await page
        .getByRole('button', { name: t(key) })
        .last()
        .click();
  };
}

const builderPath = createPath(
  RUNNING,
  ({ trials }) =>
    `/trials/${trials.find((trial) => trial.acceptedCount > 0 && !trial.resultsPublished)?.id}/start-list`,
);

const screens: ScreenDefinition[] = [
  { name: 'event-new', path: createPath(DRAFT, ({ clubId }) => `/events/new?clubId=${clubId}`) },
  { name: 'event-edit', path: createEventPath(OPEN, 'edit') },
  { name: 'workspace-draft', path: createEventPath(DRAFT, 'manage') },
  { name: 'workspace-open', path: createEventPath(OPEN, 'manage') },
  {
    name: 'workspace-publish',
    path: createEventPath(DRAFT, 'manage'),
    prepare: pressButtons('eventEditor.publish.action'),
  },
  {
    name: 'workspace-duplicate',
    path: createEventPath(OPEN, 'manage'),
    prepare: pressButtons('eventEditor.duplicate.title'),
  },
  {
    name: 'workspace-reopen',
    path: createEventPath(CLOSED, 'manage'),
    prepare: pressButtons('eventEditor.reopen.action'),
  },
  {
    name: 'workspace-cancel',
    path: createEventPath(OPEN, 'manage'),
    prepare: pressButtons('eventEditor.cancel.action'),
  },
  { name: 'trials', path: createEventPath(OPEN, 'manage/trials') },
  {
    name: 'trials-add',
    path: createEventPath(CLOSED, 'manage/trials'),
    prepare: pressButtons('eventEditor.trials.add'),
  },
  {
    name: 'trials-edit',
    path: createEventPath(OPEN, 'manage/trials'),
    prepare: pressButtons('eventEditor.trials.selectAll', 'common.edit'),
  },
  {
    name: 'ring-order',
    path: createPath(OPEN, ({ id, startDate }) => `/events/${id}/manage/ring-order?date=${startDate}&ring=1`),
  },
  { name: 'start-lists', path: createEventPath(CLOSED, 'manage/start-lists') },
  {
    name: 'start-lists-print',
    path: createEventPath(RUNNING, 'manage/start-lists'),
    prepare: pressButtons('common.print'),
  },
  { name: 'start-list-not-generated', path: createPath(CLOSED, ({ trials }) => `/trials/${trials[0]?.id}/start-list`) },
  { name: 'start-list-builder', path: builderPath },
  { name: 'start-list-move', path: builderPath, prepare: (page) => page.getByRole('button', { name: /^1 / }).click() },
];

export default screens.map((screen): ScreenDefinition => ({ ...screen, account: 'admin' }));
