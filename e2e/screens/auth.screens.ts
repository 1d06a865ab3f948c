import { createEmailAddress } from '../support/accounts';
import type { ScreenDefinition } from './screen-definition';

export default [
  { name: 'sign-in', path: '/sign-in' },
  {
    name: 'sign-in-wrong-code',
    path: '/sign-in',
    async prepare(page, { t }) {
      await page.getByLabel(t('common.email'), { exact: true }).fill(createEmailAddress());
      await page.getByRole('button', { name: t('auth.sendCode') }).click();
      await page.getByLabel(t('auth.codeDigit')).first().fill('000000');
      await page.getByText(t('problems.SIGN_IN_CODE_INVALID')).waitFor();
    },
  },
  { name: 'not-found', path: '/missing' },
  { name: 'profile-setup', account: 'newcomer', path: '/profile-setup', responseOverrides: { '/me': { name: null } } },
  {
    name: 'sign-in-session-expired',
    account: 'handler',
    path: '/settings/profile',
    async prepare(page, { t }) {
      await page.getByLabel(t('auth.setup.name')).fill('Inês Matos');
      await page.route('**/api/me', (route) => route.fulfill({ status: 401, json: { code: 'UNAUTHENTICATED' } }));
      await page.getByRole('button', { name: t('common.save') }).click();
      await page.getByText(t('auth.expiry.inputRetained')).waitFor();
    },
  },
] satisfies ScreenDefinition[];
