import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

const FEATURES_DIRECTORY = 'apps/mobile/src/features';

/** Returns the outbox commands of every feature. The feature registry imports screens, which Node cannot load. */
export async function loadOutboxCommands() {
  const paths = readdirSync(FEATURES_DIRECTORY, { recursive: true }).filter((path) => path.endsWith('commands.ts'));
  const modules = await Promise.all(paths.map((path) => import(pathToFileURL(join(FEATURES_DIRECTORY, path)).href)));
  return modules.flatMap(Object.values).filter((value) => value.affectedQueryNames);
}
