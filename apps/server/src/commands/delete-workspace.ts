import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';
import { getDatabaseUrl } from '../config';
import { createDatabase, createPool } from '../database/connection';
import { deleteWorkspace } from '../features/privacy/delete-workspace';
import { listWorkspaces } from '../features/workspace/queries';
import { createLogger } from '../logger';
import { runCommand } from './run-command';

const USAGE = 'Usage: npm run workspace:delete -- --id <workspace id>';

/** Returns an empty string when standard input ends without a line. */
async function readInputLine(): Promise<string> {
  const lines = createInterface({ input: process.stdin });
  const { value = '' } = await lines[Symbol.asyncIterator]().next();
  lines.close();
  return value;
}

await runCommand(async () => {
  const { values } = parseArgs({ options: { id: { type: 'string' } } });
  const pool = createPool(getDatabaseUrl(), createLogger('warn'));
  const database = createDatabase(pool);
  const mediaDirectory = process.env.MEDIA_DIRECTORY;
  if (!mediaDirectory) throw new Error('MEDIA_DIRECTORY is not set. It must equal the server’s value.');

  const workspaces = await listWorkspaces(database);
  const workspace = workspaces.find(({ id }) => id === values.id?.trim().toLowerCase());
  if (!workspace) {
    const workspaceLines = workspaces.map(({ id, name }) => `${id}  ${name}`);
    throw new Error([USAGE, '--id must be one of these workspaces:', ...workspaceLines].join('\n'));
  }

  console.log(`This permanently deletes "${workspace.name}" with all of its members, time records and files.`);
  process.stdout.write('Type the workspace name to confirm: ');
  if ((await readInputLine()).trim().normalize() !== workspace.name.normalize()) {
    throw new Error('The input does not match the workspace name. Nothing was deleted.');
  }
  await deleteWorkspace(database, mediaDirectory, workspace.id);
  await pool.end();
  console.log(`Deleted workspace ${workspace.id}.`);
});
