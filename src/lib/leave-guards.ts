/** One function for each mounted form screen. It returns true while that screen is focused and has unsaved changes. */
export const leaveGuards = new Set<() => boolean>();
