import type { OpenAPIObject } from '@nestjs/swagger';
import fc from 'fast-check';
import type { ApiRoute } from '../../dev/harness/api-routes.js';
import type { AccessRequest } from '../access/access-rule.js';

const SEED = 2027;
const RANDOM_VALUES_PER_FIELD = 2;
const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

interface Schema {
  $ref?: string;
  allOf?: Schema[];
  anyOf?: Schema[];
  type?: string;
  format?: string;
  enum?: unknown[];
  properties?: Record<string, Schema>;
  items?: Schema;
  maxLength?: number;
  maxItems?: number;
  minimum?: number;
  maximum?: number;
}

/** One input of an operation, such as `['body', 'runs', 0, 'faults']`. */
export interface Field {
  path: (string | number)[];
  schema: Schema;
}

/** Computes a field's replacement from its valid value, which is undefined for an omitted field. */
export type Mutation = (validValue: unknown) => unknown;

function listNestedFields(document: OpenAPIObject, path: Field['path'], schema: Schema): Field[] {
  const target = schema.$ref
    ? (document.components!.schemas![schema.$ref.split('/').at(-1)!] as Schema)
    : (schema.allOf ?? schema.anyOf)?.[0];
  if (target) return listNestedFields(document, path, target);
  const children: [string | number, Schema][] = schema.items
    ? [[0, schema.items]]
    : Object.entries(schema.properties ?? {});
  return [{ path, schema }, ...children.flatMap(([key, child]) => listNestedFields(document, [...path, key], child))];
}

/** Lists the path parameters, the query parameters and every node of the body. */
export function listFields(document: OpenAPIObject, { path, method }: ApiRoute): Field[] {
  const { parameters = [], requestBody } = document.paths[path]![method] as {
    parameters?: { name: string; in: string; schema: Schema }[];
    requestBody?: { content: { 'application/json': { schema: Schema } } };
  };
  return [
    ...parameters.flatMap(({ name, in: location, schema }) =>
      listNestedFields(document, [location === 'path' ? 'params' : 'query', name], schema),
    ),
    ...(requestBody ? listNestedFields(document, ['body'], requestBody.content['application/json'].schema) : []),
  ];
}

function replaceValue(value: unknown, [key, ...rest]: Field['path'], mutate: Mutation): unknown {
  if (key === undefined) return mutate(value);
  const copy = Object.assign(typeof key === 'number' ? [] : {}, value) as Record<string | number, unknown>;
  copy[key] = replaceValue(copy[key], rest, mutate);
  return copy;
}

export function mutateRequest(request: AccessRequest, field: Field, mutate: Mutation) {
  return replaceValue(request, field.path, mutate) as AccessRequest;
}

function repeatItem(count: number): Mutation {
  return (items) => Array(count).fill((items as unknown[] | undefined)?.[0] ?? null);
}

/** Lists the mutations that exceed, by one, a limit that the schema declares. */
export function listExcessMutations({ maxLength, maxItems, minimum, maximum }: Schema): Mutation[] {
  const mutations: Mutation[] = [];
  if (maxLength !== undefined) mutations.push(() => 'a'.repeat(maxLength + 1));
  if (maxItems !== undefined) mutations.push(repeatItem(maxItems + 1));
  if (minimum !== undefined) mutations.push(() => minimum - 1);
  if (maximum !== undefined) mutations.push(() => maximum + 1);
  return mutations;
}

function listBoundaryValues(schema: Schema, otherIds: string[]): unknown[] {
  if (schema.enum) return [schema.enum.at(-1)];
  if (schema.format === 'uuid') return [UNKNOWN_ID, ...otherIds];
  if (schema.format === 'date') return ['0000-01-01', '1900-01-01', '2199-12-31', '2027-02-29'];
  if (schema.format === 'date-time') return ['0000-01-01T00:00:00Z', '1970-01-01T00:00:00Z', '9999-12-31T23:59:59Z'];
  if (schema.type === 'integer' || schema.type === 'number') {
    return [schema.minimum ?? -1e308, schema.maximum ?? 1e308, 0.001, 2 ** 31];
  }
  if (schema.type !== 'string') return [[], {}];
  const extremeLocalTimes = ['0000-01', '9999-12', '0000-01-01T00:00', '9999-12-31T23:59'];
  return [
    '',
    'a\0b',
    '\ud800',
    `%_\\'"<{{$t(a)}}`,
    'é'.repeat(schema.maxLength ?? 1000),
    ...(schema.maxLength ? [] : extremeLocalTimes),
  ];
}

/** Lists boundary values, ids of other records, and seeded random JSON. Any of them may be valid. */
export function listIrregularMutations({ path, schema }: Field, otherIds: string[]): Mutation[] {
  const seed = SEED + path.join().length;
  const randomValues = fc.sample(fc.jsonValue({ maxDepth: 2 }), { seed, numRuns: RANDOM_VALUES_PER_FIELD });
  const mutations = [null, ...listBoundaryValues(schema, otherIds), ...randomValues].map(
    (value): Mutation =>
      () =>
        value,
  );
  if (schema.format === 'uuid') mutations.push((id) => String(id).toUpperCase());
  if (schema.type === 'array') mutations.push(repeatItem(2), repeatItem(schema.maxItems ?? 10_000));
  return mutations;
}
