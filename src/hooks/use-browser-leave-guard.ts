/** On a phone every way back passes through the navigator, so there is nothing to intercept. */
export function useBrowserLeaveGuard(_isActive: () => boolean, _confirmLeaving: () => Promise<boolean>): void {}
