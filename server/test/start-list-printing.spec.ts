import { expect, it } from 'vitest';
import { createFactories } from './support/factories.js';
import { createOrganiserFixture } from './support/organiser-fixture.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
const factories = createFactories(server);

/** Creates an event with one start list, in which Boris runs before Aria. */
async function createFixture() {
  const { client, event, createEntries } = await createOrganiserFixture(server, {
    status: 'entries_closed',
  });
  const trial = await factories.createTrial(event);
  await factories.createStartList(trial, (await createEntries(trial, ['Aria', 'Boris'])).toReversed());
  return {
    event,
    trial,
    listStartLists: async (query = {}) =>
      (await client.get(`/events/${event.id}/start-lists`).query(query).expect(200)).body.items,
  };
}

it('lists the starters in running order', async () => {
  const { listStartLists } = await createFixture();

  expect(await listStartLists()).toMatchObject([{ starters: [{ dogName: 'Boris' }, { dogName: 'Aria' }] }]);
});

it('omits a trial whose list is not generated', async () => {
  const { event, trial, listStartLists } = await createFixture();
  await factories.createTrial(event, { discipline: 'jumping' });

  expect(await listStartLists()).toMatchObject([{ trialId: trial.id }]);
});

it('lists only the requested trial', async () => {
  const { event, trial, listStartLists } = await createFixture();
  await factories.createStartList(await factories.createTrial(event, { discipline: 'jumping' }), []);

  expect(await listStartLists({ trialId: trial.id })).toMatchObject([{ trialId: trial.id }]);
});

it('lists nothing for a trial of another event', async () => {
  const { listStartLists } = await createFixture();
  const other = await createFixture();

  expect(await listStartLists({ trialId: other.trial.id })).toEqual([]);
});
