import { addDays, addMinutes } from 'date-fns';
import { describe, expect, it } from 'vitest';
import { Session } from '../src/auth/session.entity.js';
import { SessionsService } from '../src/auth/sessions.service.js';
import { SignInCode } from '../src/auth/sign-in-code.entity.js';
import { JobsService } from '../src/jobs/jobs.service.js';
import { createFactories } from './support/factories.js';
import { waitForJobs } from './support/jobs.js';
import { requestCode } from './support/sign-in-code.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
const { createUser } = createFactories(server);

describe('reauthentication', () => {
  it('counts as a recent sign-in', async () => {
    const user = await createUser();
    const client = server.createClient(user);
    server.clock.setTime(addMinutes(server.clock.now(), 60));

    await client.post('/auth/session/reauthentication').send({ code: await requestCode(server, user.email!) });
    expect((await client.post('/me/passkeys/options')).status).toBe(200);
  });

  it("refuses another address's code", async () => {
    const code = await requestCode(server, (await createUser()).email!);

    const { body } = await server
      .createClient(await createUser())
      .post('/auth/session/reauthentication')
      .send({ code });
    expect(body.code).toBe('SIGN_IN_CODE_EXPIRED');
  });
});

it("signs out of the user's other devices only", async () => {
  const [user, otherUser] = [await createUser(), await createUser()];
  const otherDevice = { token: await server.application.get(SessionsService).createSession(user.id) };

  await server.createClient(user).delete('/auth/other-sessions');
  const responses = await Promise.all(
    [user, otherDevice, otherUser].map((session) => server.createClient(session).get('/me')),
  );
  expect(responses.map((response) => response.status)).toEqual([200, 401, 200]);
});

it('deletes expired sessions and codes in the hourly task, and keeps the rest', async () => {
  await requestCode(server, (await createUser()).email!);
  server.clock.setTime(addDays(server.clock.now(), 91));
  const activeUser = await createUser();
  await requestCode(server, activeUser.email!);

  await server.application.get(JobsService).enqueueHourlyTasks();
  await waitForJobs(server);
  expect(await server.manager.find(Session)).toMatchObject([{ userId: activeUser.id }]);
  expect(await server.manager.find(SignInCode)).toMatchObject([{ email: activeUser.email }]);
});
