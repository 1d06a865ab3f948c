import type { Page } from '@playwright/test';
import type { ScreenContext, ScreenDefinition } from './screen-definition';
import { createButtonClick, createDogPath, createFederationPath, disconnect } from './screen-steps';

function selectAllRequests(page: Page, { t }: ScreenContext) {
  return page.getByRole('checkbox', { name: t('licenses.queue.selectAll') }).click();
}

function openFirstLicense(page: Page) {
  return page
    .getByRole('button', { name: /20\d\d/ })
    .first()
    .click();
}

export default [
  { name: 'dogs', account: 'handler', path: '/dogs' },
  { name: 'dogs-empty', account: 'newcomer', path: '/dogs' },
  { name: 'dogs-failed', account: 'handler', path: '/dogs', failingPath: '/dogs' },
  { name: 'dogs-offline', account: 'handler', path: '/dogs', prepare: disconnect },
  { name: 'dog-new', account: 'handler', path: '/dogs/new' },
  { name: 'dog-new-errors', account: 'handler', path: '/dogs/new', prepare: createButtonClick('common.save') },
  { name: 'dog-edit', account: 'handler', path: createDogPath('Faísca', '/edit') },
  {
    name: 'dog-deletion-blocked',
    account: 'handler',
    path: createDogPath('Faísca', '/edit'),
    prepare: createButtonClick('dogs.deletion.action'),
  },
  { name: 'dog-health', account: 'handler', path: createDogPath('Bóris') },
  {
    name: 'dog-health-empty',
    account: 'handler',
    path: createDogPath('Bóris'),
    responseOverrides: { '/dogs/*': { vaccinationEndDate: null }, '/dogs/*/health-records': { items: [] } },
  },
  {
    name: 'dog-licenses-empty',
    account: 'handler',
    path: createDogPath('Bóris', '?tab=licenses'),
    responseOverrides: { '/dogs/*/licenses': { items: [] } },
  },
  { name: 'dog-health-record', account: 'handler', path: createDogPath('Bóris', '/health-record') },
  { name: 'dog-licenses', account: 'handler', path: createDogPath('Faísca', '?tab=licenses') },
  { name: 'dog-licenses-pending', account: 'handler', path: createDogPath('Bóris', '?tab=licenses') },
  { name: 'license-request', account: 'handler', path: '/licenses/request' },
  { name: 'license-request-no-dog', account: 'newcomer', path: '/licenses/request' },
  { name: 'queue', account: 'officer', path: '/queue' },
  { name: 'queue-selection', account: 'officer', path: '/queue', prepare: selectAllRequests },
  { name: 'queue-review', account: 'officer', path: '/queue', prepare: openFirstLicense },
  {
    name: 'queue-bulk-approval',
    account: 'officer',
    path: '/queue',
    async prepare(page, context) {
      await selectAllRequests(page, context);
      await createButtonClick('licenses.decision.approve')(page, context);
    },
  },
  { name: 'license-register', account: 'officer', path: createFederationPath('licenses') },
  {
    name: 'license-amendment',
    account: 'officer',
    path: createFederationPath('licenses'),
    prepare: openFirstLicense,
  },
] satisfies ScreenDefinition[];
