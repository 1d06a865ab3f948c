import type { ReactNode } from 'react';

/** The native tab navigator detaches an inactive tab itself. */
export function TabScene({ children }: { children: ReactNode }): ReactNode {
  return children;
}
