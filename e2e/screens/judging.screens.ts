import type { Page } from '@playwright/test';
import type { JudgingDownload, JudgingTrial } from '../../src/api/generated';
import { TRUNCATED_QUEUE_TEXT } from '../../src/features/judging/offline/queue-v1.fixtures';
import { callApi } from '../support/accounts';
import type { ScreenContext, ScreenDefinition } from './screen-definition';

function createAssistantPath(isMatch: (trial: JudgingTrial) => boolean) {
  return async ({ user }: ScreenContext) => {
    const { trials }: JudgingDownload = await callApi(user, 'GET /judging/trials');
    return `/trials/${trials.find(isMatch)?.id}/judge`;
  };
}

const getLivePath = createAssistantPath(
  ({ starters }) => starters.some(({ run }) => run) && starters.some(({ run }) => !run),
);

async function typeKeys(page: Page, keys: string) {
  await page.getByTestId('open-dog').waitFor();
  await page.keyboard.type(keys);
}

/** Stores a truncated queue and opens the sync sheet. Uploads are blocked, so no data changes. */
async function openUnreadableQueue(page: Page, { user, t }: ScreenContext) {
  await page.getByTestId('open-dog').waitFor();
  await page.route('**/api/runs/sync', (route) => route.abort());
  await page.evaluate(
    ([key, text]) => localStorage.setItem(key, text),
    [`salto:run-queue:${user?.id}`, TRUNCATED_QUEUE_TEXT],
  );
  await page.reload();
  await page.getByRole('button', { name: t('judging.sync.unreadable') }).click();
}

export default [
  { name: 'judging', account: 'judge', path: '/judging' },
  { name: 'judge-assistant', account: 'judge', path: getLivePath, prepare: (page) => typeKeys(page, 'r5020') },
  {
    name: 'judge-assistant-implausible-time',
    account: 'judge',
    path: getLivePath,
    prepare: (page) => typeKeys(page, '432\n'),
  },
  {
    name: 'judge-assistant-start-list',
    account: 'judge',
    path: getLivePath,
    prepare: (page) => page.getByTestId('open-dog').click(),
  },
  {
    name: 'judge-assistant-course-figures',
    account: 'judge',
    path: getLivePath,
    prepare: (page, { t }) => page.getByRole('button', { name: t('judging.course.title') }).click(),
  },
  {
    name: 'judge-assistant-sync',
    account: 'judge',
    path: getLivePath,
    prepare: (page, { t }) => page.getByRole('button', { name: t('judging.sync.synced') }).click(),
  },
  {
    name: 'judge-assistant-complete',
    account: 'judge',
    path: createAssistantPath(({ starters }) => starters.length > 0 && starters.every(({ run }) => run)),
  },
  {
    name: 'judge-assistant-no-start-list',
    account: 'judge',
    path: createAssistantPath((trial) => !trial.startListPublished),
  },
  {
    name: 'run-correction-sheet',
    account: 'admin',
    path: async (context) => (await getLivePath(context)).replace('/judge', '?tab=results'),
    async prepare(page, { t }) {
      await page.getByRole('button', { name: /^2 / }).first().click();
      await page.getByRole('button', { name: t('results.correctRun') }).click();
      await page.getByRole('button', { name: t('judging.correction.save') }).waitFor();
    },
  },
  {
    name: 'judging-empty',
    account: 'judge',
    path: '/judging',
    responseOverrides: { '/judging/trials': { trials: [] } },
  },
  {
    name: 'judge-assistant-unsynced',
    account: 'judge',
    path: getLivePath,
    // The run stays in the browser's queue, so no data changes.
    async prepare(page, { t }) {
      await page.getByTestId('open-dog').waitFor();
      await page.route('**/api/**', (route) => route.abort());
      await typeKeys(page, 'e\n');
      await page.getByRole('button', { name: t('judging.sync.pending', { count: 1 }) }).waitFor();
    },
  },
  { name: 'judge-assistant-unreadable-queue', account: 'judge', path: getLivePath, prepare: openUnreadableQueue },
  {
    name: 'judge-assistant-recovered-queue',
    account: 'judge',
    path: getLivePath,
    async prepare(page, context) {
      await openUnreadableQueue(page, context);
      await page.getByRole('button', { name: context.t('judging.recovery.recover') }).click();
      await page.getByRole('button', { name: context.t('judging.recovery.share') }).waitFor();
    },
  },
] satisfies ScreenDefinition[];
