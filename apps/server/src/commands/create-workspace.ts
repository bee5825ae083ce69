import { parseArgs } from 'node:util';
import { systemClock } from '@car-wash/domain';
import { z } from 'zod';
import { getDatabaseUrl } from '../config';
import { createDatabase, createPool } from '../database/connection';
import { migrateDatabase } from '../database/migrate';
import { createWorkspace, newWorkspaceSchema } from '../features/workspace/create-workspace';
import { createLogger } from '../logger';
import { runCommand } from './run-command';

const USAGE =
  'Usage: npm run workspace:create -- --name "Blue Wave Wash" --timezone America/Chicago --site Riverside ' +
  '--email owner@example.com [--language es]';

await runCommand(async () => {
  const option = { type: 'string' } as const;
  const { values } = parseArgs({
    options: { name: option, timezone: option, site: option, email: option, language: option },
  });
  const { data: input, error } = newWorkspaceSchema.safeParse(values);
  if (error) throw new Error(`${z.prettifyError(error)}\n${USAGE}`);

  const logger = createLogger('warn');
  const pool = createPool(getDatabaseUrl(), logger);
  await migrateDatabase(pool, logger);
  const workspaceId = await createDatabase(pool)
    .transaction()
    .execute((database) => createWorkspace({ database, now: systemClock.getNow() }, input));
  await pool.end();
  console.log(`Created workspace ${workspaceId}. The running server mails the invite to ${input.email}.`);
});
