import type { Page } from '@playwright/test';
import type { ClubEvent, ClubEventPage, ManagedEvent } from '../../src/api/generated';
import { callApi } from '../support/accounts';
import type { ScreenContext, ScreenDefinition } from './screen-definition';
import { createEventPath, createLastButtonClicks, disconnect, findOrganisationId } from './screen-steps';

const OPEN = 'Open do Douro';
const CLOSED = 'Prova dos Rabelos';
const RUNNING = 'Taça Cidade do Porto';
const FINISHED = 'Troféu da Foz';

function createManagedEventPath(title: string, getPath: (event: ManagedEvent) => string) {
  return async ({ user, findEventId }: ScreenContext) =>
    getPath(await callApi(user, `GET /events/${await findEventId(title)}/management`));
}

/** A draft is not in the public catalogue, so it is found through its club. */
function createDraftPath(getPath: (draft: ClubEvent, clubId: string) => string) {
  return async (context: ScreenContext) => {
    const clubId = await findOrganisationId(context);
    const { items }: ClubEventPage = await callApi(context.user, `GET /clubs/${clubId}/managed-events?group=draft`);
    return getPath(items[0], clubId);
  };
}

async function openMessageSheet(page: Page, context: ScreenContext) {
  // A wide screen has the button in its header.
  if (page.viewportSize()!.width < 1280) await createLastButtonClicks('entriesAdmin.actions')(page, context);
  await createLastButtonClicks('entriesAdmin.message.title')(page, context);
}

const builderPath = createManagedEventPath(
  RUNNING,
  ({ trials }) =>
    `/trials/${trials.find((trial) => trial.acceptedCount > 0 && !trial.resultsPublished)?.id}/start-list`,
);

const screens: ScreenDefinition[] = [
  { name: 'event-new', path: createDraftPath((_draft, clubId) => `/events/new?clubId=${clubId}`) },
  { name: 'event-edit', path: createEventPath(OPEN, '/edit') },
  { name: 'workspace-draft', path: createDraftPath(({ id }) => `/events/${id}/manage`) },
  { name: 'workspace-open', path: createEventPath(OPEN, '/manage') },
  { name: 'workspace-running', path: createEventPath(RUNNING, '/manage') },
  { name: 'workspace-running-staff', account: 'staff', path: createEventPath(RUNNING, '/manage') },
  { name: 'workspace-finished', path: createEventPath(FINISHED, '/manage') },
  { name: 'workspace-offline', path: createEventPath(OPEN, '/manage'), prepare: disconnect },
  { name: 'workspace-refused', account: 'newcomer', path: createEventPath(OPEN, '/manage') },
  { name: 'entries-admin-empty', path: createDraftPath(({ id }) => `/events/${id}/manage/entries`) },
  { name: 'entries-admin-offline', path: createEventPath(OPEN, '/manage/entries'), prepare: disconnect },
  { name: 'entries-admin-message', path: createEventPath(OPEN, '/manage/entries'), prepare: openMessageSheet },
  { name: 'start-lists-empty', path: createDraftPath(({ id }) => `/events/${id}/manage/start-lists`) },
  {
    name: 'workspace-publish',
    path: createDraftPath(({ id }) => `/events/${id}/manage`),
    prepare: createLastButtonClicks('eventEditor.publish.action'),
  },
  {
    name: 'workspace-duplicate',
    path: createEventPath(OPEN, '/manage'),
    prepare: createLastButtonClicks('eventEditor.duplicate.title'),
  },
  {
    name: 'workspace-reopen',
    path: createEventPath(CLOSED, '/manage'),
    prepare: createLastButtonClicks('eventEditor.reopen.action'),
  },
  {
    name: 'workspace-cancel',
    path: createEventPath(OPEN, '/manage'),
    prepare: createLastButtonClicks('eventEditor.cancel.action'),
  },
  { name: 'trials', path: createEventPath(OPEN, '/manage/trials') },
  {
    name: 'trials-add',
    path: createEventPath(CLOSED, '/manage/trials'),
    prepare: createLastButtonClicks('eventEditor.trials.add'),
  },
  {
    name: 'trials-edit',
    path: createEventPath(OPEN, '/manage/trials'),
    prepare: createLastButtonClicks('eventEditor.trials.selectAll', 'common.edit'),
  },
  {
    name: 'ring-order',
    path: createManagedEventPath(
      OPEN,
      ({ id, startDate }) => `/events/${id}/manage/ring-order?date=${startDate}&ring=1`,
    ),
  },
  { name: 'start-lists', path: createEventPath(CLOSED, '/manage/start-lists') },
  {
    name: 'start-lists-print',
    path: createEventPath(RUNNING, '/manage/start-lists'),
    prepare: createLastButtonClicks('common.print'),
  },
  {
    name: 'start-list-not-generated',
    path: createManagedEventPath(CLOSED, ({ trials }) => `/trials/${trials[0]?.id}/start-list`),
  },
  { name: 'start-list-builder', path: builderPath },
  { name: 'start-list-move', path: builderPath, prepare: (page) => page.getByRole('button', { name: /^1 / }).click() },
];

export default screens.map((screen): ScreenDefinition => ({ account: 'admin', ...screen }));
