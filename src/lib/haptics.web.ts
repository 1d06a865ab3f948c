// Browsers have no haptic engine.

export function playSelectionHaptic(): void {}

export function playSuccessHaptic(): void {}
