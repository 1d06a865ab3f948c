import type { ScreenDefinition } from './screen-definition';

export default [
  { name: 'home-newcomer', account: 'newcomer', path: '/' },
  { name: 'home-handler', account: 'handler', path: '/' },
  { name: 'home-club', account: 'admin', path: '/' },
  { name: 'home-judge', account: 'judge', path: '/' },
  { name: 'home-officer', account: 'officer', path: '/' },
  {
    name: 'role-switcher',
    account: 'everyone',
    path: '/',
    prepare: (page, { t }) => page.getByRole('button', { name: t('navigation.switchRole') }).click(),
  },
  { name: 'home-failed', account: 'handler', path: '/', failingPath: '/me/dashboard' },
  {
    name: 'home-club-empty',
    account: 'admin',
    path: '/',
    responseOverrides: { '/clubs/*/dashboard': { affiliationStatus: 'none', tasks: [], upcomingEvents: [] } },
  },
  { name: 'home-judge-empty', account: 'judge', path: '/', responseOverrides: { '/judging/trials': { trials: [] } } },
  {
    name: 'home-officer-empty',
    account: 'officer',
    path: '/',
    responseOverrides: {
      '/federations/*/dashboard': {
        pendingLicenseCount: 0,
        oldestRequestAt: null,
        pendingAffiliationCount: 0,
        upcomingEvents: [],
      },
    },
  },
] satisfies ScreenDefinition[];
