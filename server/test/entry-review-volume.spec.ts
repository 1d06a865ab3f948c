import { expect, it } from 'vitest';
import { StartPosition } from '../src/start-lists/start-position.entity.js';
import { createEntryFixture } from './support/entry-fixture.js';
import { createFactories } from './support/factories.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
const { createTrial } = createFactories(server);

/** Inserts `dogCount` dogs, each with its own handler and a submitted entry in every trial of the event. */
async function insertEntries(eventId: string, dogCount: number) {
  const rows = await server.manager.sql<{ id: string }[]>`
    WITH handlers AS (
      INSERT INTO users (name, email, language, created_at)
      SELECT 'Handler ' || index, gen_random_uuid() || '@salto.example', 'en', ${server.clock.now()}
      FROM generate_series(1, ${dogCount}) AS index
      RETURNING id, created_at
    ), new_dogs AS (
      INSERT INTO dogs (owner_id, name, breed, sex, birth_date, microchip, height_cm, size_category, created_at)
      SELECT id, 'Kira', 'Mudi', 'F', '2022-05-01', 620000000000000 + (SELECT count(*) FROM dogs) + row_number() OVER (), 41, 'M', created_at
      FROM handlers
      RETURNING id, owner_id, created_at
    ), new_participants AS (
      INSERT INTO participants (event_id, dog_id) SELECT ${eventId}, id FROM new_dogs RETURNING id, dog_id
    )
    INSERT INTO entries (trial_id, dog_id, handler_id, participant_id, status, created_at)
    SELECT trials.id, new_dogs.id, new_dogs.owner_id, new_participants.id, 'submitted', new_dogs.created_at
    FROM new_dogs
    JOIN new_participants ON new_participants.dog_id = new_dogs.id
    JOIN trials ON trials.event_id = ${eventId}
    RETURNING id`;
  return rows.map(({ id }) => id);
}

it('accepts 3,000 entries in one request and appends them to the start lists', async () => {
  const { event, postReviewAction } = await createEntryFixture(server, { trial: { startListVersion: 1 } });
  await createTrial(event, { discipline: 'jumping', startListVersion: 1 });
  await createTrial(event, { date: event.endDate, startListVersion: 1 });
  const entryIds = await insertEntries(event.id, 1000);

  const { body } = await postReviewAction('accept', { entryIds });

  expect(body).toEqual({ acceptedCount: 3000, waitlistedCount: 0 });
  expect(await server.manager.count(StartPosition)).toBe(3000);
});

it('names the limit of 1,000 entries in a trial', async () => {
  const { event, submitEntries } = await createEntryFixture(server);
  await insertEntries(event.id, 1000);

  expect((await submitEntries()).body).toMatchObject({ code: 'ENTRY_COUNT_EXCEEDED', params: { limit: 1000 } });
});
