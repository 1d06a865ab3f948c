import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

/** In a browser an inactive tab is only covered, so the Tab key would still reach its controls. */
export function TabScene({ children }: { children: ReactNode }): ReactNode {
  return (
    <div inert={!useIsFocused()} style={{ display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0 }}>
      {children}
    </div>
  );
}
