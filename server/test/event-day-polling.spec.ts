import { expect, it } from 'vitest';
import { createRing, createRunUpload } from './support/ring.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();

function getEventDay(eventId: string, user?: { token: string }) {
  return server.createClient(user).get(`/events/${eventId}/day`);
}

it('answers an unchanged poll with 304', async () => {
  const { event, handler } = await createRing(server);
  const { headers } = await getEventDay(event.id, handler).expect(200);

  expect((await getEventDay(event.id, handler).set('If-None-Match', headers.etag!)).status).toBe(304);
});

it('answers with the new state after a run', async () => {
  const { event, handler, entry, syncRuns } = await createRing(server);
  const { headers } = await getEventDay(event.id, handler).expect(200);

  await syncRuns([createRunUpload(entry)]);

  const { body } = await getEventDay(event.id, handler).set('If-None-Match', headers.etag!);
  expect(body.trials).toMatchObject([{ runCount: 1 }]);
});

it("does not confirm a handler's cached copy to a visitor", async () => {
  const { event, handler } = await createRing(server);
  const { headers } = await getEventDay(event.id, handler).expect(200);

  expect((await getEventDay(event.id).set('If-None-Match', headers.etag!)).body.ownRuns).toEqual([]);
});

it("advances a handler's next runs after a run", async () => {
  const { handler, entries, syncRuns } = await createRing(server, 2);

  await syncRuns([createRunUpload(entries[0]!)]);

  const { body } = await server.createClient(handler).get('/me/next-runs');
  expect(body.items).toMatchObject([{ entryId: entries[1]!.id, isRunning: true }]);
});

it('gives each of several concurrent viewers only their own runs', async () => {
  const { event, handler, judge } = await createRing(server, 2);

  const responses = await Promise.all([handler, judge].map((user) => getEventDay(event.id, user)));

  expect(responses.map(({ body }) => body.ownRuns.length)).toEqual([2, 0]);
});
