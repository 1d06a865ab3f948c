import { expect, it } from 'vitest';
import { createEmailAddress, createFactories } from '../support/factories.js';
import { retryFailedJobs, waitForJobs } from '../support/jobs.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
const factories = createFactories(server);

it('completes an action during an outage, and sends its mail once afterwards', async () => {
  const club = await factories.createClub(await factories.createFederation());
  const client = server.createClient(await factories.createMember(club, 'admin'));
  const email = createEmailAddress();
  server.mailbox.isAvailable = false;
  await client.post(`/clubs/${club.id}/invitations`).send({ email, role: 'judge' }).expect(204);
  await waitForJobs(server);

  server.mailbox.isAvailable = true;
  await retryFailedJobs(server);

  expect(server.mailbox.listMail(email)).toHaveLength(1);
});

it('keeps the previous sign-in code valid when a new one cannot be mailed', async () => {
  const email = createEmailAddress();
  const client = server.createClient();
  await client.post('/auth/code/request').send({ email }).expect(204);
  server.mailbox.isAvailable = false;
  await client.post('/auth/code/request').send({ email }).expect(503);

  const response = await client.post('/auth/code/verify').send({ email, code: server.mailbox.getSignInCode(email) });

  expect(response.status).toBe(200);
});
