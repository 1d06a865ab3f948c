import { useEffect, useEffectEvent } from 'react';
import { leaveGuards } from '@/lib/leave-guards';

/** Asks before a reload, or the browser's Back or Forward button, while `isActive()`. These bypass the navigator. */
export function useBrowserLeaveGuard(isActive: () => boolean, confirmLeaving: () => Promise<boolean>): void {
  const handleUnload = useEffectEvent((event: BeforeUnloadEvent) => {
    if (isActive()) event.preventDefault();
  });
  const handleNavigation = useEffectEvent(async (event: NavigateEvent) => {
    if (event.navigationType !== 'traverse' || !event.userInitiated || !event.cancelable || !isActive()) return;
    event.preventDefault();
    if (await confirmLeaving()) window.navigation.traverseTo(event.destination.key);
  });

  useEffect(() => {
    leaveGuards.add(isActive);
    return () => void leaveGuards.delete(isActive);
  }, [isActive]);

  useEffect(() => {
    const controller = new AbortController();
    const options = { signal: controller.signal };
    window.addEventListener('beforeunload', (event) => handleUnload(event), options);
    // Older browsers lack the Navigation API.
    window.navigation?.addEventListener('navigate', (event) => void handleNavigation(event), options);
    return () => controller.abort();
  }, []);
}
