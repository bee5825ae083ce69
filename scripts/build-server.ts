import { rm } from 'node:fs/promises';
import { build } from 'esbuild';
import serverPackage from '../apps/server/package.json';

await rm('apps/server/dist', { recursive: true, force: true });
// The domain package has no build of its own, so it is bundled. Every other dependency loads from node_modules.
await build({
  entryPoints: ['apps/server/src/main.ts'],
  outdir: 'apps/server/dist',
  bundle: true,
  splitting: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  external: Object.keys(serverPackage.dependencies).filter((name) => name !== '@car-wash/domain'),
});
