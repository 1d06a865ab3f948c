import { expect, it } from 'vitest';
import { createFactories } from './support/factories.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
const { createUser, createFederation, createMember } = createFactories(server);

it('collapses whitespace in a name', async () => {
  const { body } = await server
    .createClient(await createUser())
    .patch('/me')
    .send({ name: '  João   Muñoz ' });

  expect(body.name).toBe('João Muñoz');
});

it('names the length limit of a name', async () => {
  const { body } = await server
    .createClient(await createUser())
    .patch('/me')
    .send({ name: 'a'.repeat(121) });

  expect(body.errors).toEqual([{ field: 'name', code: 'TEXT_TOO_LONG', params: { limit: 120 } }]);
});

it('refuses a NUL character', async () => {
  const { body } = await server
    .createClient(await createUser())
    .patch('/me')
    .send({ name: 'a\u0000' });

  expect(body.code).toBe('VALIDATION_FAILED');
});

it('refuses a JSON body over 1 MB', async () => {
  const { body } = await server
    .createClient(await createUser())
    .patch('/me')
    .send({ name: 'a'.repeat(1024 * 1024) });

  expect(body.code).toBe('BODY_TOO_LARGE');
});

it('lists active memberships with the organisation name', async () => {
  const officer = await createMember(await createFederation({ name: 'Liga Ibérica' }), 'officer');

  const { body } = await server.createClient(officer).get('/me');
  expect(body.memberships).toMatchObject([{ orgName: 'Liga Ibérica', role: 'officer' }]);
});
