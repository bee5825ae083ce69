import { writeFile } from 'node:fs/promises';
import { generate, PostgresDialect } from 'kysely-codegen';
import { format, resolveConfig } from 'prettier';
import { createTestDatabase } from '../apps/server/test/support/test-database';

const OUTPUT_PATH = 'apps/server/src/database/generated.ts';

const testDatabase = await createTestDatabase();
const dialect = new PostgresDialect();
const db = await dialect.introspector.connect({ connectionString: testDatabase.url, dialect });
const source = await generate({
  db,
  dialect,
  camelCase: true,
  includePattern: 'public.*',
  outFile: null,
  // These match the type parsers in connection.ts.
  typeMapping: { date: 'string', timestamptz: 'string', int8: 'number' },
});
await db.destroy();
await testDatabase.drop();
await writeFile(OUTPUT_PATH, await format(source, { ...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH }));
