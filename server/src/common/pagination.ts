import type { SelectQueryBuilder } from 'typeorm';
import { z } from 'zod';
import { LIMITS } from '../domain/limits.js';
import { ProblemException } from '../problems/problem.exception.js';
import { dateSchema, idSchema } from './common.schemas.js';

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const pageQuerySchema = z.object({
  cursor: z.string().max(1000).optional(),
  limit: z.coerce.number().int().min(1).max(LIMITS.pageSize).default(30),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** Builds a page from `limit + 1` rows. The cursor encodes the sort key of the page's last row. */
export function createPage<Row>(rows: Row[], limit: number, getSortKey: (row: Row) => unknown[]): Page<Row> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  const nextCursor =
    lastItem && rows.length > limit ? Buffer.from(JSON.stringify(getSortKey(lastItem))).toString('base64url') : null;
  return { items, nextCursor };
}

export function parseCursor<SortKey>(cursor: string, sortKeySchema: z.ZodType<SortKey>): SortKey {
  try {
    return sortKeySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new ProblemException('FIELD_INVALID', 'cursor is not a nextCursor value of this list.', { field: 'cursor' });
  }
}

/** The sort key, as a cursor holds it, of each column that orders a paged list. */
const SORT_KEY_SCHEMAS = {
  startDate: z.tuple([dateSchema, idSchema]),
  createdAt: z.tuple([z.iso.datetime(), idSchema]),
};

/** Orders `query` by `column` and then by id, and reads the page that follows `cursor`. */
export async function readPage<
  Column extends keyof typeof SORT_KEY_SCHEMAS,
  Row extends Record<Column | 'id', unknown>,
>(
  query: SelectQueryBuilder<Row>,
  column: Column,
  direction: 'ASC' | 'DESC',
  { cursor, limit }: PageQuery,
): Promise<Page<Row>> {
  const [sortColumn, idColumn] = [`${query.alias}.${column}`, `${query.alias}.id`];
  query.orderBy({ [sortColumn]: direction, [idColumn]: direction }).limit(limit + 1);
  if (cursor) {
    const [cursorValue, cursorId] = parseCursor(cursor, SORT_KEY_SCHEMAS[column]);
    const operator = direction === 'ASC' ? '>' : '<';
    query.andWhere(`(${sortColumn}, ${idColumn}) ${operator} (:cursorValue, :cursorId)`, { cursorValue, cursorId });
  }
  return createPage(await query.getMany(), limit, (row) => [row[column], row.id]);
}
