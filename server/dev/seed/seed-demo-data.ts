import type { EntityManager } from 'typeorm';
import { EVENTS } from './data/events.js';
import { seedClubs } from './seed-clubs.js';
import { SeedContext } from './seed-context.js';
import { seedDogs, seedRenewalRequests } from './seed-dogs.js';
import { type SeededEntry, seedEntries } from './seed-entries.js';
import { type SeededEvent, seedEvent } from './seed-events.js';
import { seedFederations } from './seed-federations.js';
import { seedEventNotices, seedOrganisationNotices } from './seed-notices.js';
import { seedFinishedRuns, seedRunsInProgress } from './seed-runs.js';
import { seedStartLists } from './seed-start-lists.js';
import { seedDemoAccounts } from './seed-users.js';

/** Adds the start lists and runs that the event's stage implies. */
function seedCompetition(context: SeedContext, event: SeededEvent, acceptedEntries: SeededEntry[]): void {
  const { stage } = event.definition;
  if (stage !== 'listed' && stage !== 'running' && stage !== 'finished') return;
  const startLists = seedStartLists(context, event, acceptedEntries);
  if (stage === 'running') seedRunsInProgress(context, event, startLists);
  if (stage === 'finished') seedFinishedRuns(context, event, startLists);
}

/** Inserts the demo data, dated around `now`. The same `now` gives the same records. */
export async function seedDemoData(manager: EntityManager, now: Date): Promise<void> {
  const context = new SeedContext(now);
  const accounts = seedDemoAccounts(context);
  const federations = seedFederations(context, accounts);
  const clubs = seedClubs(context, federations, accounts);
  const competitors = seedDogs(context, federations, accounts);
  for (const definition of EVENTS) {
    const event = seedEvent(context, definition, clubs[definition.club]);
    seedCompetition(context, event, seedEntries(context, event, competitors));
    seedEventNotices(context, event, accounts);
  }
  seedRenewalRequests(context, federations);
  seedOrganisationNotices(context, clubs, accounts);
  await context.insertRecords(manager);
  // Without statistics, the planner treats the new tables as empty until autovacuum visits them.
  await manager.query('ANALYZE');
}
