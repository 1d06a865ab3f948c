import { type Href, usePathname } from 'expo-router';
import type { IconName } from '@/components/icon';
import { type Role, useActiveRole } from '@/hooks/use-roles';

export const DESTINATIONS = {
  home: { href: '/', icon: 'home' },
  events: { href: '/events', icon: 'calendar' },
  entries: { href: '/entries', icon: 'ticket' },
  dogs: { href: '/dogs', icon: 'paw' },
  rankings: { href: '/rankings', icon: 'trophy' },
  club: { href: '/club', icon: 'briefcase' },
  judging: { href: '/judging', icon: 'stopwatch' },
  queue: { href: '/queue', icon: 'file-tray-full' },
  calendar: { href: '/calendar', icon: 'calendar-number' },
  federation: { href: '/federation', icon: 'ribbon' },
  notices: { href: '/notices', icon: 'notifications' },
  settings: { href: '/settings', icon: 'settings' },
  signIn: { href: '/sign-in', icon: 'log-in' },
} as const satisfies Record<string, { href: Href; icon: IconName }>;

export type DestinationName = keyof typeof DESTINATIONS;

const ROLE_TABS: Record<Role['kind'], DestinationName[]> = {
  visitor: ['events', 'rankings', 'settings', 'signIn'],
  handler: ['home', 'events', 'entries', 'dogs', 'settings'],
  club: ['home', 'events', 'club', 'settings'],
  judge: ['home', 'events', 'judging', 'settings'],
  officer: ['home', 'queue', 'calendar', 'federation', 'settings'],
};

export function useRoleTabs(): DestinationName[] {
  return ROLE_TABS[useActiveRole().kind];
}

/** Returns whether `path`, which may have a query, is a route of the tab navigator. */
export function isTabPath(path: string): boolean {
  const [pathname] = path.split('?');
  return Object.values(ROLE_TABS).some((names) =>
    names.some((name) => name !== 'signIn' && DESTINATIONS[name].href === pathname),
  );
}

/** Returns the destination that the current route belongs to. */
export function useActiveDestination(): DestinationName | undefined {
  const pathname = usePathname();
  if (/^\/events\/(new|[^/]+\/(manage|edit))|\/start-list$/.test(pathname)) return 'club';
  if (/^\/clubs\/[^/]+\/./.test(pathname)) return 'club';
  if (/^\/federations\/[^/]+\/./.test(pathname)) return 'federation';
  if (pathname.endsWith('/judge')) return 'judging';
  if (pathname.startsWith('/trials/')) return 'events';
  if (pathname.startsWith('/licenses/')) return 'dogs';
  const rootPath = `/${pathname.split('/')[1]}`;
  return (Object.keys(DESTINATIONS) as DestinationName[]).find((name) => DESTINATIONS[name].href === rootPath);
}
