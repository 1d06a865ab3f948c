/// <reference types="vite/client" />
import { beforeAll, expect, it } from 'vitest';
import { createOpenApiDocument } from '../../dev/openapi-document.js';
import { createFactories } from '../support/factories.js';
import { useTestServer } from '../support/test-server.js';
import {
  type AccessFixture,
  type AccessRequest,
  type AccessRules,
  type Actor,
  createAccessFixture,
  EVERYONE,
} from './access-rule.js';

const server = useTestServer();
const factories = createFactories(server);

const ruleSets = import.meta.glob<AccessRules>('./*.access.ts', { eager: true, import: 'default' });
const rules = Object.values(ruleSets).flatMap((ruleSet) => Object.entries(ruleSet));

let routes: { operationId: string; method: 'get' | 'post' | 'put' | 'patch' | 'delete'; path: string }[];

beforeAll(() => {
  routes = Object.entries(createOpenApiDocument(server.application).paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, { operationId }]) => ({ operationId, method: method as 'get', path })),
  );
});

async function getAccessOutcome(
  route: (typeof routes)[number],
  request: AccessRequest,
  user: AccessFixture['users'][Actor],
) {
  const path = route.path.replace(/\{(\w+)\}/g, (_match, name) => String(request.params?.[name]));
  const { status } = await server
    .createClient(user)
    [route.method](path)
    .query(request.query ?? {})
    .send(request.body);
  if (status >= 500) return 'failed';
  return [401, 403, 404].includes(status) ? 'denied' : 'allowed';
}

it('has exactly one access rule for every operation', () => {
  expect(rules.map(([operationId]) => operationId).sort()).toEqual(routes.map((route) => route.operationId).sort());
});

it.each(rules)('%s admits only its allowed actors', async (operationId, { allowed, createRequest }) => {
  const route = routes.find((candidate) => candidate.operationId === operationId)!;
  const outcomes: Partial<Record<Actor, string>> = {};
  let fixture: AccessFixture | undefined;
  let request: AccessRequest = {};

  for (const actor of EVERYONE) {
    if (!fixture) {
      fixture = await createAccessFixture(server, factories);
      request = (await createRequest?.(fixture)) ?? {};
    }
    outcomes[actor] = await getAccessOutcome(route, request, fixture.users[actor]);
    // An admitted write may have changed or deleted the fixture's records.
    if (outcomes[actor] !== 'denied' && route.method !== 'get') fixture = undefined;
  }

  expect(outcomes).toEqual(
    Object.fromEntries(EVERYONE.map((actor) => [actor, allowed.includes(actor) ? 'allowed' : 'denied'])),
  );
});
