import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

/** The workspace's tabs replace each other without a transition. The screens opened from them keep theirs. */
export default function WorkspaceLayout(): ReactNode {
  return (
    <Stack
      screenOptions={({ route }) => ({
        headerShown: false,
        animation: ['trials', 'ring-order'].includes(route.name) ? 'default' : 'none',
      })}
    />
  );
}
