import { expect, it } from 'vitest';
import { createFactories } from './support/factories.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
const factories = createFactories(server);

async function exportData(user: { token: string }) {
  const { body } = await server.createClient(user).get('/me/export').query({ language: 'en' }).expect(200);
  return JSON.parse(body.content);
}

async function createHandlerWithRun({ resultsPublished }: { resultsPublished: boolean }) {
  const event = await factories.createEvent(await factories.createClub(await factories.createFederation()));
  const trial = await factories.createTrial(event, { resultsPublished });
  const handler = await factories.createUser();
  await factories.createRun(await factories.createEntry(trial, await factories.createDog(handler)), {
    timeSeconds: 38,
  });
  return handler;
}

it("exports the user's dogs with their health records, and no other user's", async () => {
  const user = await factories.createUser();
  const dog = await factories.createDog(user);
  await factories.createVaccination(dog);
  await factories.createVaccination(await factories.createDog(await factories.createUser()));

  expect((await exportData(user)).dogs).toMatchObject([
    { microchip: dog.microchip, healthRecords: [{ type: 'vaccination' }] },
  ]);
});

it('exports a published run', async () => {
  const { entries } = await exportData(await createHandlerWithRun({ resultsPublished: true }));

  expect(entries).toMatchObject([{ event: 'Open do Douro', timeSeconds: 38 }]);
});

it('omits an unpublished run', async () => {
  const { entries } = await exportData(await createHandlerWithRun({ resultsPublished: false }));

  expect(entries).toMatchObject([{ event: 'Open do Douro', timeSeconds: null }]);
});

it('exports sessions without their token hashes', async () => {
  const { sessions } = await exportData(await factories.createUser());

  expect(sessions).toEqual([{ createdAt: expect.any(String), lastUsedAt: expect.any(String) }]);
});
