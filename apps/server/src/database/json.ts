import { sql, type RawBuilder } from 'kysely';
import type { Json } from './generated';

/** Wraps the value of a `jsonb` column. Without it, pg encodes an array as a PostgreSQL array. */
export function encodeJson(value: unknown): RawBuilder<Json> {
  return sql<Json>`${JSON.stringify(value)}::jsonb`;
}
