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
] satisfies ScreenDefinition[];
