import { readFileSync } from 'node:fs';
import { beforeAll, expect, it } from 'vitest';
import { type ApiRoute, formatPath, listApiRoutes } from '../../dev/harness/api-routes.js';
import { LIMITS } from '../../src/domain/limits.js';
import { type AccessFixture, type AccessRequest, createAccessFixture } from '../access/access-rule.js';
import { ACCESS_RULES } from '../access/all-access-rules.js';
import { createFactories } from '../support/factories.js';
import { useTestServer } from '../support/test-server.js';
import {
  type Field,
  listExcessMutations,
  listFields,
  listIrregularMutations,
  mutateRequest,
} from './input-mutations.js';

const server = useTestServer();
const factories = createFactories(server);

const document = JSON.parse(readFileSync('openapi.json', 'utf8'));
const operations = listApiRoutes(document)
  .map((route) => ({ ...route, fields: listFields(document, route) }))
  .filter(({ fields }) => fields.length > 0);
const operationsWithLimits = operations.filter(({ fields }) =>
  fields.some(({ schema }) => listExcessMutations(schema).length > 0),
);
const operationsWithBody = operations.filter(({ fields }) => fields.some(({ path }) => path[0] === 'body'));

/** Serves the requests that change nothing, and supplies ids of records that belong to someone else. */
let sharedFixture: AccessFixture;

beforeAll(async () => {
  sharedFixture = await createAccessFixture(server, factories);
});

/** Returns the valid request of the operation's access rule, with the token of a user that the rule admits. */
async function createValidCall({ operationId }: ApiRoute, fixture: AccessFixture) {
  const { allowed, createRequest } = new Map(ACCESS_RULES).get(operationId)!;
  const { token } = fixture.users[allowed.includes('handler') ? 'handler' : allowed[0]!]!;
  return { token, request: (await createRequest?.(fixture)) ?? {} };
}

async function sendRequest(
  route: ApiRoute,
  token: string,
  request: AccessRequest,
  payload = JSON.stringify(request.body),
) {
  const response = await server.application.inject({
    method: route.method,
    url: `/api${formatPath(route, request.params)}?${new URLSearchParams({ ...request.query }).toString()}`,
    headers: { authorization: `Bearer ${token}`, ...(payload && { 'content-type': 'application/json' }) },
    payload,
  });
  return response.statusCode;
}

function describeInput(field: Field, request: AccessRequest) {
  const value = field.path.reduce<unknown>((parent, key) => (parent as Record<string, unknown>)[key], request);
  return `${field.path.join('.')} = ${JSON.stringify(value).slice(0, 60)}`;
}

it.each(operations)('$operationId never answers irregular input with a 5xx', async (operation) => {
  const createCall = async () =>
    createValidCall(
      operation,
      operation.method === 'get' ? sharedFixture : await createAccessFixture(server, factories),
    );
  const otherIds = [sharedFixture.trial.id, sharedFixture.entry.id];
  const failedInputs: string[] = [];
  let call = await createCall();
  let isFixtureChanged = false;

  for (const field of operation.fields) {
    for (const mutate of listIrregularMutations(field, otherIds)) {
      const sendMutation = () => sendRequest(operation, call.token, mutateRequest(call.request, field, mutate));
      let status = await sendMutation();
      // An earlier write may have caused this refusal, which would keep the input from reaching the service.
      if (isFixtureChanged && [404, 409].includes(status)) {
        call = await createCall();
        isFixtureChanged = false;
        status = await sendMutation();
      }
      isFixtureChanged ||= status < 300 && operation.method !== 'get';
      if (status >= 500) failedInputs.push(describeInput(field, mutateRequest(call.request, field, mutate)));
    }
  }

  expect(failedInputs).toEqual([]);
});

it.each(operationsWithLimits)('$operationId refuses each value beyond a declared limit', async (operation) => {
  const { token, request } = await createValidCall(operation, sharedFixture);
  const admittedInputs: string[] = [];

  for (const field of operation.fields) {
    for (const mutate of listExcessMutations(field.schema)) {
      const mutatedRequest = mutateRequest(request, field, mutate);
      if ((await sendRequest(operation, token, mutatedRequest)) !== 400)
        admittedInputs.push(describeInput(field, mutatedRequest));
    }
  }

  expect(admittedInputs).toEqual([]);
});

it.each([
  { description: 'truncated JSON', payload: '{"name":', expectedStatus: 400 },
  { description: 'deeply nested JSON', payload: '['.repeat(50_000) + ']'.repeat(50_000), expectedStatus: 400 },
  { description: 'a __proto__ key', payload: '{"__proto__":{"role":"admin"}}', expectedStatus: 400 },
  { description: 'more than 1 MB', payload: JSON.stringify('a'.repeat(LIMITS.jsonBodyBytes)), expectedStatus: 413 },
])('refuses a body of $description on every operation', async ({ payload, expectedStatus }) => {
  const statuses: Record<string, number> = {};

  for (const operation of operationsWithBody) {
    const { token, request } = await createValidCall(operation, sharedFixture);
    statuses[operation.operationId] = await sendRequest(operation, token, request, payload);
  }

  expect(statuses).toEqual(
    Object.fromEntries(operationsWithBody.map(({ operationId }) => [operationId, expectedStatus])),
  );
});
