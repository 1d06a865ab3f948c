import { beforeAll, expect, it } from 'vitest';
import { type ApiRoute, formatPath, listApiRoutes } from '../../dev/harness/api-routes.js';
import { createOpenApiDocument } from '../../dev/openapi-document.js';
import { createFactories } from '../support/factories.js';
import { useTestServer } from '../support/test-server.js';
import { type AccessFixture, type AccessRequest, type Actor, createAccessFixture, EVERYONE } from './access-rule.js';
import { ACCESS_RULES } from './all-access-rules.js';

const server = useTestServer();
const factories = createFactories(server);

let routes: ApiRoute[];

beforeAll(() => {
  routes = listApiRoutes(createOpenApiDocument(server.application));
});

async function getAccessOutcome(route: ApiRoute, request: AccessRequest, user: AccessFixture['users'][Actor]) {
  const { status } = await server
    .createClient(user)
    [route.method](formatPath(route, request.params))
    .query(request.query ?? {})
    .send(request.body);
  if (status >= 500) return 'failed';
  return [401, 403, 404].includes(status) ? 'denied' : 'allowed';
}

it('has exactly one access rule for every operation', () => {
  expect(ACCESS_RULES.map(([operationId]) => operationId).sort()).toEqual(
    routes.map((route) => route.operationId).sort(),
  );
});

it.each(ACCESS_RULES)('%s admits only its allowed actors', async (operationId, { allowed, createRequest }) => {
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
