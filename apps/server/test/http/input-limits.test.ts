import { expect, test } from 'vitest';
import { z } from 'zod';
import { ROUTES } from '../../src/features';

function isUnbounded({ type, maxItems, maxLength, format, pattern, enum: values, const: value }) {
  if (type === 'array') return maxItems === undefined;
  return type === 'string' && [maxLength, format, pattern, values, value].every((bound) => bound === undefined);
}

function listUnboundedPaths(node, path) {
  if (typeof node !== 'object' || node === null) return [];
  const nestedPaths = Object.entries(node).flatMap(([key, child]) => listUnboundedPaths(child, `${path}.${key}`));
  return isUnbounded(node) ? [path, ...nestedPaths] : nestedPaths;
}

test('every string and array of every input has a maximum length or a format', () => {
  const paths = ROUTES.flatMap(({ endpoint }) =>
    listUnboundedPaths(z.toJSONSchema(endpoint.input, { io: 'input', unrepresentable: 'any' }), endpoint.name),
  );

  expect(paths).toEqual([]);
});
