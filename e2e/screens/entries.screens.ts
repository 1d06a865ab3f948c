import type { Page } from '@playwright/test';
import type { ScreenContext, ScreenDefinition } from './screen-definition';

function createEventPath(title: string, suffix: string) {
  return async ({ findEventId }: ScreenContext) => `/events/${await findEventId(title)}/${suffix}`;
}

function clickButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).first().click();
}

async function openFirstDog(page: Page, { t }: ScreenContext) {
  await page
    .getByRole('button', { name: t('sport.trialCount', { count: 4 }) })
    .first()
    .click();
}

const entryForm = { account: 'handler', path: createEventPath('Open do Douro', 'enter') } as const;
const entriesAdmin = { account: 'admin', path: createEventPath('Open do Douro', 'manage/entries') } as const;

export default [
  { name: 'entry-form', ...entryForm, prepare: (page, { t }) => clickButton(page, t('entries.form.selectAll')) },
  { name: 'entry-form-blocked', ...entryForm, prepare: (page) => page.getByRole('radio', { name: 'Bóris' }).click() },
  {
    name: 'entry-form-warning',
    account: 'handler',
    path: createEventPath('Trofeo Costa Verde', 'enter'),
    prepare: (page) => page.getByRole('radio', { name: 'Bóris' }).click(),
  },
  { name: 'entry-form-no-dogs', ...entryForm, account: 'newcomer' },
  { name: 'entry-form-closed', account: 'handler', path: createEventPath('Prova dos Rabelos', 'enter') },
  { name: 'my-entries', account: 'handler', path: '/entries' },
  { name: 'my-entries-empty', account: 'newcomer', path: '/entries' },
  {
    name: 'my-entries-past',
    account: 'handler',
    path: '/entries',
    prepare: (page, { t }) => page.getByRole('tab', { name: t('entries.list.past.tab') }).click(),
  },
  {
    name: 'my-entries-details',
    account: 'handler',
    path: '/entries',
    prepare: (page, { t }) => clickButton(page, t('entries.list.editDog', { name: 'Faísca' })),
  },
  {
    name: 'my-entries-withdrawal-closed',
    account: 'handler',
    path: '/entries',
    prepare: (page, { t }) => clickButton(page, t('entries.withdrawal.title', { name: 'Faísca' })),
  },
  { name: 'entries-admin', ...entriesAdmin },
  {
    name: 'entries-admin-selection',
    ...entriesAdmin,
    prepare: (page, { t }) => page.getByRole('checkbox', { name: t('entriesAdmin.table.selectAll') }).click(),
  },
  { name: 'entries-admin-dog', ...entriesAdmin, prepare: openFirstDog },
  {
    name: 'entries-admin-move',
    ...entriesAdmin,
    async prepare(page, context) {
      await openFirstDog(page, context);
      await clickButton(page, context.t('entriesAdmin.move.label'));
    },
  },
  {
    name: 'entries-admin-rejection',
    ...entriesAdmin,
    async prepare(page, { t }) {
      await page.getByRole('checkbox', { name: t('entriesAdmin.table.selectAll') }).click();
      await clickButton(page, t('entriesAdmin.reject.label'));
    },
  },
] satisfies ScreenDefinition[];
