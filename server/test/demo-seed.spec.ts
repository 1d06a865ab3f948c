import { beforeAll, describe, expect, it } from 'vitest';
import { seedDemoData } from '../dev/seed/seed-demo-data.js';
import { EVENT_STATUSES } from '../src/events/event.entity.js';
import { TEST_START_TIME } from './support/test-clock.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();

beforeAll(() => server.manager.transaction((manager) => seedDemoData(manager, TEST_START_TIME)));

describe('demo data', () => {
  it('has an event in every status', async () => {
    const rows = await server.manager.sql<{ status: string }[]>`SELECT DISTINCT status FROM events`;

    expect(rows.map((row) => row.status).sort()).toEqual(EVENT_STATUSES.toSorted());
  });

  it('gives a stored status that agrees with the closing date', async () => {
    const mismatches = await server.manager.sql`
      SELECT title FROM events
      WHERE status NOT IN ('draft', 'cancelled') AND (status = 'published') <> (entry_close > ${TEST_START_TIME})`;

    expect(mismatches).toEqual([]);
  });

  it('accepts no more entries than a trial allows', async () => {
    const overfilledTrials = await server.manager.sql`
      SELECT trials.id FROM trials JOIN entries ON entries.trial_id = trials.id AND entries.status = 'accepted'
      GROUP BY trials.id HAVING count(*) > trials.entry_limit`;

    expect(overfilledTrials).toEqual([]);
  });

  it('has a run for every accepted entry of a trial with published results', async () => {
    const unscoredEntries = await server.manager.sql`
      SELECT entries.id FROM entries JOIN trials ON trials.id = entries.trial_id AND trials.results_published
      WHERE entries.status = 'accepted' AND NOT EXISTS (SELECT FROM runs WHERE runs.entry_id = entries.id)`;

    expect(unscoredEntries).toEqual([]);
  });

  it('records no run in the future', async () => {
    expect(await server.manager.sql`SELECT id FROM runs WHERE recorded_at > ${TEST_START_TIME}`).toEqual([]);
  });

  it('has one partly scored trial in each ring of the running event', async () => {
    const partlyScoredTrials = await server.manager.sql`
      SELECT trials.ring FROM trials
      JOIN start_positions ON start_positions.trial_id = trials.id
      LEFT JOIN runs ON runs.entry_id = start_positions.entry_id
      GROUP BY trials.id HAVING count(runs.id) BETWEEN 1 AND count(*) - 1 ORDER BY trials.ring`;

    expect(partlyScoredTrials).toEqual([{ ring: 1 }, { ring: 2 }]);
  });
});
