import { sql, type RawBuilder } from 'kysely';

/** Selects a `timestamptz` column as an ISO string. It works inside JSON, and costs less than the driver's parser. */
export function selectIsoInstant(columnName: string): RawBuilder<string> {
  return sql`to_char(${sql.ref(columnName)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
