import type { Endpoint } from '@car-wash/domain';
import fc, { type Arbitrary } from 'fast-check';
import { z } from 'zod';

export type JsonSchema = z.core.JSONSchema.JSONSchema;

const MAX_GENERATED_ITEM_COUNT = 4;
const ID_PLACEHOLDER_PREFIX = '00000000-0000-4000-8000-0000000000';
const ID_PLACEHOLDER_PATTERN = new RegExp(`${ID_PLACEHOLDER_PREFIX}(\\d\\d)`, 'g');

const BOUNDARY_DATES = ['1970-01-01', '2026-03-08', '2026-07-14', '2026-11-01', '2028-02-29', '2199-12-31'];
const BOUNDARY_INSTANTS = [
  ...BOUNDARY_DATES.map((date) => `${date}T07:30:00.000Z`),
  '1970-01-01T00:00:00+23:59',
  '2026-07-14T14:00:00.000Z',
  '2199-12-31T23:59:59.999999-23:59',
];
const BOUNDARY_NUMBERS = [0, 1, -1, 0.5, 2 ** 15, 2 ** 31 - 1, 2 ** 31, 2 ** 53 - 1, 1e308, -1e308, 5e-324];
const AWKWARD_STRINGS = [
  ...['', ' ', '\0', 'a\0b', '\ud83d', '🧽', 'İß', '\r\n', "'", '"', '\\', '%', '_', '{a,b}', '<b>', '=1+1'],
  ...['null', 'NaN', 'constructor', '__proto__', '2026-02-30', '0000-01-01', '24:00', 'UTC', '+05:00', '99999999999'],
];
/** The sort values of a cursor are separated by `|`. */
const CURSOR_PARTS = [...AWKWARD_STRINGS, '1', '2026-07-14', '2026-07-14T14:00:00.000Z', `${ID_PLACEHOLDER_PREFIX}00`];

export const instantArbitrary = fc.constantFrom(...BOUNDARY_INSTANTS);

/** Values that ignore the schema. */
export const arbitraryValue: Arbitrary<unknown> = fc.oneof(
  fc.constantFrom<unknown>(...AWKWARD_STRINGS, ...BOUNDARY_NUMBERS, undefined, null, true, [], {}, 'x'.repeat(20_000)),
  fc.jsonValue({ maxDepth: 2 }),
);

const idPlaceholderArbitrary = fc.nat(99).map((index) => ID_PLACEHOLDER_PREFIX + String(index).padStart(2, '0'));

/** Replaces each generated id placeholder with one of `ids`, so that generated input refers to existing rows. */
export function resolveIdPlaceholders<Value>(value: Value, ids: string[]): Value {
  const getId = (_placeholder: string, index: string): string => ids[Number(index) % ids.length] ?? '';
  return JSON.parse(JSON.stringify(value).replace(ID_PLACEHOLDER_PATTERN, getId));
}

export function getInputJsonSchema(endpoint: Endpoint): JsonSchema {
  return z.toJSONSchema(endpoint.input, { io: 'input', unrepresentable: 'any' });
}

function createStringArbitrary({ format, pattern, minLength = 0, maxLength = 100 }: JsonSchema): Arbitrary<string> {
  if (format === 'uuid') return fc.oneof({ arbitrary: idPlaceholderArbitrary, weight: 4 }, fc.uuid());
  if (format === 'date') return fc.constantFrom(...BOUNDARY_DATES);
  if (format === 'date-time') return instantArbitrary;
  if (pattern) return fc.stringMatching(new RegExp(pattern));
  return fc.oneof(
    fc.string({ unit: 'grapheme', minLength, maxLength }),
    fc.constantFrom(...AWKWARD_STRINGS),
    // The leading character puts every surrogate pair across an even offset, where a truncation would split it.
    fc.constantFrom('x'.repeat(maxLength), `x${'🧽'.repeat(Math.max(0, maxLength - 1) / 2)}`),
  );
}

function createNumberArbitrary({ type, minimum = -1e308, maximum = 1e308 }: JsonSchema): Arbitrary<number> {
  const numbers = fc.oneof(
    fc.constantFrom(minimum, maximum, ...BOUNDARY_NUMBERS.filter((value) => value >= minimum && value <= maximum)),
    fc.double({ min: minimum, max: maximum, noNaN: true }),
  );
  return type === 'integer' ? numbers.map(Math.round) : numbers;
}

function createObjectArbitrary({ properties = {}, required = [] }: JsonSchema): Arbitrary<unknown> {
  const fields = Object.entries(properties).map(([name, schema]) => [name, createFieldArbitrary(name, schema)]);
  return fc.record(Object.fromEntries(fields), { requiredKeys: required });
}

export function createFieldArbitrary(name: string | number, schema: unknown): Arbitrary<unknown> {
  if (name !== 'cursor') return createSchemaArbitrary(schema as JsonSchema);
  return fc.array(fc.constantFrom(...CURSOR_PARTS), { minLength: 1, maxLength: 3 }).map((parts) => parts.join('|'));
}

/** Generates values of the shape that `schema` describes, with a bias toward its boundaries. */
export function createSchemaArbitrary(schema: JsonSchema): Arbitrary<unknown> {
  const alternatives = schema.anyOf ?? schema.oneOf;
  if (alternatives) return fc.oneof(...alternatives.map(createSchemaArbitrary));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if ('const' in schema) return fc.constant(schema.const);

  switch (schema.type) {
    case 'string':
      return createStringArbitrary(schema);
    case 'number':
    case 'integer':
      return createNumberArbitrary(schema);
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    case 'object':
      return createObjectArbitrary(schema);
    case 'array': {
      const { minItems: minLength = 0, maxItems = Infinity } = schema;
      const maxLength = Math.min(maxItems, minLength + MAX_GENERATED_ITEM_COUNT);
      return fc.array(createSchemaArbitrary((schema.items ?? {}) as JsonSchema), { minLength, maxLength });
    }
    default:
      return arbitraryValue;
  }
}
