import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import type { JSONReport, JSONReportSuite, JSONReportTest } from '@playwright/test/reporter';
import { listRoutePatterns } from '../apps/mobile/test/support/route-patterns';

const PUBLIC_VARIANTS = ['default', 'spanish', 'long', 'large-text', 'offline'];
const MEMBER_VARIANTS = [...PUBLIC_VARIANTS, 'loading', 'error'];

function listTests({ specs, suites = [] }: JSONReportSuite): JSONReportTest[] {
  return [...specs.flatMap(({ tests }) => tests), ...suites.flatMap(listTests)];
}

function hasAnnotation({ annotations }: JSONReportTest, type: string, description: string): boolean {
  return annotations.some((annotation) => annotation.type === type && annotation.description === description);
}

function listMissingVariants(tests: JSONReportTest[], route: string): string[] {
  const routeTests = tests.filter((test) => hasAnnotation(test, 'route', route));
  const isMemberRoute = routeTests.some((test) => hasAnnotation(test, 'access', 'member'));
  return (isMemberRoute ? MEMBER_VARIANTS : PUBLIC_VARIANTS)
    .filter((variant) => !routeTests.some((test) => hasAnnotation(test, 'variant', variant)))
    .map((variant) => `${route} (${variant})`);
}

const output = execSync('npx playwright test --project screenshots --list --reporter json', {
  encoding: 'utf8',
  maxBuffer: Infinity,
});
const tests = (JSON.parse(output) as JSONReport).suites.flatMap(listTests);
const routes = listRoutePatterns();

const missingVariants = routes.flatMap((route) => listMissingVariants(tests, route));
assert.deepEqual(missingVariants, [], `e2e/screenshots has no entry for: ${missingVariants.join(', ')}`);
console.log(`${tests.length} screenshot tests cover every variant of all ${routes.length} routes`);
