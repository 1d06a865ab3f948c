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
] satisfies ScreenDefinition[];
