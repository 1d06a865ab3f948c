import type { HandlerDashboard } from '@/api/generated';

export const EMPTY_DASHBOARD: HandlerDashboard = {
  dogs: [],
  hasEntries: false,
  nextRuns: [],
  latestResults: [],
  rankingPositions: [],
  enteredEvents: [],
  closingEvents: [],
  pendingLicenses: [],
};
