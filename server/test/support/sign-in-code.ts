import type { TestServer } from './test-server.js';

/** Requests a sign-in code for `email`, and returns it from the mailbox. */
export async function requestCode(server: TestServer, email: string) {
  await server.createClient().post('/auth/code/request').send({ email }).expect(204);
  return server.mailbox.getSignInCode(email);
}
