import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import type { JSONReport, JSONReportSuite } from '@playwright/test/reporter';
import { listRoutePatterns } from '../apps/mobile/test/support/route-patterns';

function listCoveredRoutes({ specs, suites = [] }: JSONReportSuite): (string | undefined)[] {
  const annotations = specs.flatMap(({ tests }) => tests.flatMap((test) => test.annotations));
  return [...annotations.map(({ description }) => description), ...suites.flatMap(listCoveredRoutes)];
}

const output = execSync('npx playwright test --project screenshots --list --reporter json', {
  encoding: 'utf8',
  maxBuffer: Infinity,
});
const coveredRoutes = (JSON.parse(output) as JSONReport).suites.flatMap(listCoveredRoutes);
const routes = listRoutePatterns();

const uncoveredRoutes = routes.filter((route) => !coveredRoutes.includes(route));
assert.deepEqual(uncoveredRoutes, [], `These routes have no entry in e2e/screenshots: ${uncoveredRoutes.join(', ')}`);
console.log(`${coveredRoutes.length} screenshots cover all ${routes.length} routes`);
