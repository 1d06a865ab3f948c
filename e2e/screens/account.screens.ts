import type { ScreenDefinition } from './screen-definition';
import { createButtonClick, createLastButtonClicks } from './screen-steps';

export default [
  { name: 'notices', account: 'handler', path: '/notices' },
  { name: 'notices-empty', account: 'newcomer', path: '/notices' },
  { name: 'settings', account: 'handler', path: '/settings' },
  { name: 'settings-visitor', path: '/settings' },
  { name: 'settings-language', path: '/settings', prepare: createLastButtonClicks('common.language') },
  { name: 'settings-theme', path: '/settings', prepare: createLastButtonClicks('settings.theme.title') },
  {
    name: 'settings-sign-out',
    account: 'handler',
    path: '/settings',
    prepare: createLastButtonClicks('settings.signOut.title'),
  },
  { name: 'settings-profile', account: 'handler', path: '/settings/profile' },
  { name: 'settings-notifications', account: 'handler', path: '/settings/notifications' },
  { name: 'settings-passkeys', account: 'handler', path: '/settings/passkeys' },
  {
    name: 'settings-passkeys-listed',
    account: 'handler',
    path: '/settings/passkeys',
    responseOverrides: {
      '/me/passkeys': {
        items: [{ id: 'passkey', name: 'iPhone', createdAt: '2026-11-02T10:00:00Z', lastUsedAt: null }],
      },
    },
  },
  {
    name: 'settings-reauthentication',
    account: 'handler',
    path: '/settings/passkeys',
    async prepare(page, context) {
      await page.route('**/api/me/passkeys/*', (route) =>
        route.fulfill({ status: 403, json: { status: 403, code: 'RECENT_SIGN_IN_REQUIRED', errors: [] } }),
      );
      await createButtonClick('passkeys.add')(page, context);
      await page.getByText(context.t('settings.reauthentication.title')).waitFor();
    },
  },
  { name: 'settings-privacy', path: '/settings/privacy' },
  { name: 'delete-account', account: 'handler', path: '/settings/delete-account' },
  {
    name: 'delete-account-blocked',
    account: 'admin',
    path: '/settings/delete-account',
    responseOverrides: { '/me/deletion-check': { blockingClubs: [{ id: 'club', name: 'Clube Canino do Douro' }] } },
  },
] satisfies ScreenDefinition[];
