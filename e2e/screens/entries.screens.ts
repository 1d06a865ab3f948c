import type { Page } from '@playwright/test';
import { callApi } from '../support/accounts';
import type { ScreenContext, ScreenDefinition } from './screen-definition';
import { createButtonClick, createEventPath, disconnect } from './screen-steps';

async function openFirstDog(page: Page, { t }: ScreenContext) {
  await page
    .getByRole('button', { name: t('sport.trialCount', { count: 4 }) })
    .first()
    .click();
}

const entryForm = { account: 'handler', path: createEventPath('Open do Douro', '/enter') } as const;
const entriesAdmin = { account: 'admin', path: createEventPath('Open do Douro', '/manage/entries') } as const;

export default [
  { name: 'entry-form', ...entryForm, prepare: createButtonClick('entries.form.selectAll') },
  { name: 'entry-form-blocked', ...entryForm, prepare: (page) => page.getByRole('radio', { name: 'Bóris' }).click() },
  {
    name: 'entry-form-warning',
    account: 'handler',
    path: createEventPath('Trofeo Costa Verde', '/enter'),
    prepare: (page) => page.getByRole('radio', { name: 'Bóris' }).click(),
  },
  { name: 'entry-form-no-dogs', ...entryForm, account: 'newcomer' },
  { name: 'entry-form-closed', account: 'handler', path: createEventPath('Prova dos Rabelos', '/enter') },
  { name: 'entry-form-offline', ...entryForm, prepare: disconnect },
  {
    name: 'entry-confirmation',
    ...entryForm,
    // The submission is answered with one of the handler's stored entries, so that no data changes.
    async prepare(page, context) {
      const { items } = await callApi(context.user, 'GET /entries?period=upcoming');
      await page.route('**/api/entries', (route) => route.fulfill({ json: items.at(-1).participants[0] }));
      await createButtonClick('entries.form.selectAll')(page, context);
      await createButtonClick('entries.form.submit', { name: 'Faísca', count: 4 })(page, context);
      await page.getByText(context.t('entries.confirmation.message')).waitFor();
    },
  },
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
    prepare: createButtonClick('entries.list.editDog', { name: 'Faísca' }),
  },
  {
    name: 'my-entries-withdrawal',
    account: 'handler',
    path: '/entries',
    prepare: (page, { t }) =>
      page
        .getByRole('button', { name: t('entries.withdrawal.title', { name: 'Faísca' }) })
        .last()
        .click(),
  },
  {
    name: 'my-entries-withdrawal-closed',
    account: 'handler',
    path: '/entries',
    prepare: createButtonClick('entries.withdrawal.title', { name: 'Faísca' }),
  },
  { name: 'entries-admin', ...entriesAdmin },
  {
    name: 'entries-admin-selection',
    ...entriesAdmin,
    prepare: (page, { t }) => page.getByRole('checkbox', { name: t('entriesAdmin.table.selectAll') }).click(),
  },
  {
    name: 'entries-admin-raise-limit',
    ...entriesAdmin,
    // The acceptance is answered in the browser, so that no data changes.
    async prepare(page, context) {
      await page.route('**/entries/accept', (route) =>
        route.fulfill({ json: { acceptedCount: 0, waitlistedCount: 1 } }),
      );
      await page
        .getByRole('button', { name: context.t('entriesAdmin.accept.dog', { name: 'Indy' }) })
        .first()
        .click();
      await page.getByText(context.t('entriesAdmin.raiseLimit.title')).waitFor();
    },
  },
  { name: 'entries-admin-dog', ...entriesAdmin, prepare: openFirstDog },
  {
    name: 'entries-admin-move',
    ...entriesAdmin,
    async prepare(page, context) {
      await openFirstDog(page, context);
      await createButtonClick('entriesAdmin.move.label')(page, context);
    },
  },
  {
    name: 'entries-admin-rejection',
    ...entriesAdmin,
    async prepare(page, context) {
      await page.getByRole('checkbox', { name: context.t('entriesAdmin.table.selectAll') }).click();
      await createButtonClick('entriesAdmin.reject.label')(page, context);
    },
  },
] satisfies ScreenDefinition[];
