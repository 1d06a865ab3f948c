import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { RunSyncProvider } from '@/features/judging/run-sync-provider';
import { AppShell } from '@/features/navigation/app-shell';
import { PushListener } from '@/features/push/push-listener';

export { CrashScreen as ErrorBoundary } from '@/features/navigation/crash-screen';

export default function RootLayout(): ReactNode {
  return (
    <AppShell>
      <RunSyncProvider>
        <Stack screenOptions={{ headerShown: false }} />
      </RunSyncProvider>
      <PushListener />
    </AppShell>
  );
}
