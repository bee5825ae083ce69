import { readdirSync, readFileSync } from 'node:fs';
import { expect, test, vi } from 'vitest';
import { defineStrings, translateErrorCode } from '../../src/i18n/strings';

vi.mock('../../src/i18n/strings', { spy: true });
import.meta.glob(['../../src/**/*strings.ts', '../../src/i18n/errors.ts'], { eager: true });

const stringBundles = defineStrings.mock.calls.map(([namespace, english, spanish]) => ({
  namespace,
  english,
  spanish,
}));

function findInSource(directory, pattern) {
  const paths = readdirSync(directory, { recursive: true }).filter((path) => /(?<!\.test)\.tsx?$/.test(path));
  return paths.flatMap((path) =>
    [...readFileSync(`${directory}/${path}`, 'utf8').matchAll(pattern)].map((match) => match[1]),
  );
}

const listPlaceholders = (text) => [...new Set(text.match(/{{\w+}}/g))].sort();

test('every error code of the server and the contracts has a text', () => {
  const codes = [
    ...findInSource('apps/server/src', /new (?:InvalidInput|Unauthorized|Forbidden|Conflict)Error\(\s*'(\w+)'/g),
    ...findInSource('packages/domain/src', /\berror: '(\w+)'/g),
  ];
  const fallbackText = translateErrorCode('es', 'unknown');

  expect(codes).toContain('invalid_credentials');
  expect([...new Set(codes)].filter((code) => translateErrorCode('es', code) === fallbackText)).toEqual([]);
});

test('no two features share a namespace', () => {
  const namespaces = stringBundles.map(({ namespace }) => namespace);

  expect(namespaces).toContain('timeClock');
  expect(namespaces).toEqual([...new Set(namespaces)]);
});

test.each(stringBundles)(
  'each Spanish text of $namespace has the placeholders of its English text',
  ({ english, spanish }) => {
    const mismatchedKeys = Object.keys(english).filter(
      (key) => listPlaceholders(english[key]).join() !== listPlaceholders(spanish[key]).join(),
    );

    expect(mismatchedKeys).toEqual([]);
  },
);
