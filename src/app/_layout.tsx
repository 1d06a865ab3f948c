import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { AppShell } from '@/features/navigation/app-shell';

export { CrashScreen as ErrorBoundary } from '@/features/navigation/crash-screen';

export default function RootLayout(): ReactNode {
  return (
    <AppShell>
      <Stack screenOptions={{ headerShown: false }} />
    </AppShell>
  );
}
