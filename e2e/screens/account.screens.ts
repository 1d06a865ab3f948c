import type { ScreenDefinition } from './screen-definition';

function createRowOpener(titleKey: string): ScreenDefinition['prepare'] {
  return (page, { t }) =>
    page
      .getByRole('button', { name: t(titleKey) })
      .last()
      .click();
}

export default [
  { name: 'notices', account: 'handler', path: '/notices' },
  { name: 'notices-empty', account: 'newcomer', path: '/notices' },
  { name: 'settings', account: 'handler', path: '/settings' },
  { name: 'settings-visitor', path: '/settings' },
  { name: 'settings-language', path: '/settings', prepare: createRowOpener('common.language') },
  { name: 'settings-theme', path: '/settings', prepare: createRowOpener('settings.theme.title') },
  {
    name: 'settings-sign-out',
    account: 'handler',
    path: '/settings',
    prepare: createRowOpener('settings.signOut.title'),
  },
  { name: 'settings-profile', account: 'handler', path: '/settings/profile' },
  { name: 'settings-notifications', account: 'handler', path: '/settings/notifications' },
  { name: 'settings-passkeys', account: 'handler', path: '/settings/passkeys' },
  { name: 'settings-privacy', path: '/settings/privacy' },
  { name: 'delete-account', account: 'handler', path: '/settings/delete-account' },
  {
    name: 'delete-account-blocked',
    account: 'admin',
    path: '/settings/delete-account',
    // The demo club has two admins, so the check's response is replaced.
    async prepare(page, { t }) {
      await page.route('**/me/deletion-check', async (route) =>
        route.fulfill({
          response: await route.fetch(),
          json: { blockingClubs: [{ id: 'club', name: 'Clube Canino do Douro' }] },
        }),
      );
      await page.reload();
      await page.getByText(t('settings.deletion.blocked.message')).waitFor();
    },
  },
] satisfies ScreenDefinition[];
