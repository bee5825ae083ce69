import { readdirSync } from 'node:fs';

/** Lists the pattern of every route file, such as `/tasks/[taskId]`. The working directory is the repository root. */
export function listRoutePatterns(): string[] {
  return readdirSync('apps/mobile/src/app', { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.tsx') && !path.endsWith('_layout.tsx'))
    .map((path) => `/${path.replace(/\(\w+\)\//g, '').replace(/(\/?index)?\.tsx$/, '')}`)
    .sort();
}
