import fc, { type Arbitrary } from 'fast-check';
import { arbitraryValue, createFieldArbitrary, type JsonSchema } from './input-arbitraries';

type Path = (string | number)[];
type Container = Record<string | number, unknown>;

export type Mutation = { kind: 'replace'; path: Path; value: unknown } | { kind: 'duplicateItems'; path: Path };

function listChildSchemas(schema: JsonSchema, value: unknown): [string | number, JsonSchema][] {
  if (typeof value !== 'object' || value === null) return [];
  const alternatives = schema.anyOf ?? schema.oneOf;
  if (alternatives) return alternatives.flatMap((alternative) => listChildSchemas(alternative, value));
  if (Array.isArray(value)) return value.map((_item, index) => [index, (schema.items ?? {}) as JsonSchema]);
  return Object.entries(schema.properties ?? {}) as [string, JsonSchema][];
}

/** Returns one arbitrary for each field of `value`, at any depth. */
export function listMutationArbitraries(schema: JsonSchema, value: unknown, parent: Path = []): Arbitrary<Mutation>[] {
  return listChildSchemas(schema, value).flatMap(([name, childSchema]) => {
    const path = [...parent, name];
    const childValue = (value as Container)[name];
    const replacement = fc
      .oneof({ arbitrary: createFieldArbitrary(name, childSchema), weight: 3 }, arbitraryValue)
      .map((newValue): Mutation => ({ kind: 'replace', path, value: newValue }));
    const duplications = Array.isArray(childValue) ? [fc.constant<Mutation>({ kind: 'duplicateItems', path })] : [];
    return [replacement, ...duplications, ...listMutationArbitraries(childSchema, childValue, path)];
  });
}

export function applyMutation(input: Container, mutation: Mutation): Container {
  const mutatedInput = structuredClone(input);
  const container = mutation.path.slice(0, -1).reduce((parent, name) => parent[name] as Container, mutatedInput);
  const name = mutation.path.at(-1) ?? '';
  container[name] = mutation.kind === 'replace' ? mutation.value : [container[name], container[name]].flat();
  return mutatedInput;
}
