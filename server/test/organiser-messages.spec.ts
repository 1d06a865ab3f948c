import { expect, it } from 'vitest';
import { createEntryFixture } from './support/entry-fixture.js';
import { createFactories } from './support/factories.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
const { createDog, createEntry } = createFactories(server);

it('sends a message once to each handler with an active entry', async () => {
  const fixture = await createEntryFixture(server);
  await createEntry(fixture.trial, fixture.dog);
  await createEntry(fixture.trial, await createDog(fixture.handler), { status: 'submitted' });
  await createEntry(fixture.trial, (await fixture.createCompetitor()).dog, { status: 'withdrawn' });

  const { body } = await fixture.postReviewAction('messages', { message: 'Parking opens at 8:00.' });

  expect(body).toEqual({ recipientCount: 1 });
  expect(await fixture.findNotices()).toMatchObject([{ params: { message: 'Parking opens at 8:00.' } }]);
});
