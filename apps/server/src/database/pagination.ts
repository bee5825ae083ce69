import { idSchema, instantSchema, PAGE_SIZE, type Page } from '@car-wash/domain';
import { z } from 'zod';
import { InvalidInputError } from '../http/errors';

/** The `limit` of a page's query. The additional row shows whether a next page exists. */
export const PAGE_QUERY_LIMIT = PAGE_SIZE + 1;

/** The cursor of a list that is ordered by an instant and then by id. */
export const instantCursorSchema = z.tuple([instantSchema, idSchema]);

const CURSOR_SEPARATOR = '|';

/** Returns the sort values that `createPage` encoded, as strings parsed by `schema`. */
export function parseCursor<Schema extends z.ZodType>(cursor: string, schema: Schema): z.output<Schema> {
  const result = schema.safeParse(cursor.split(CURSOR_SEPARATOR));
  if (!result.success) throw new InvalidInputError('invalid_input', 'cursor is malformed', { cursor: 'invalid_value' });
  return result.data;
}

export function createPage<Row>(rows: Row[], getSortValues: (row: Row) => (string | number)[]): Page<Row> {
  const items = rows.slice(0, PAGE_SIZE);
  const lastItem = items.at(-1);
  const hasNextPage = rows.length > PAGE_SIZE && lastItem !== undefined;
  return { items, nextCursor: hasNextPage ? getSortValues(lastItem).join(CURSOR_SEPARATOR) : null };
}
