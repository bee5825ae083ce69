import { getInputProblems } from '@car-wash/domain';
import { z } from 'zod';
import { InvalidInputError } from './errors';

const MAX_REPORTED_ISSUE_COUNT = 20;

/** Parses request data, and throws a 400 that names each invalid field. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, value: unknown): z.output<Schema> {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const error = new z.ZodError(result.error.issues.slice(0, MAX_REPORTED_ISSUE_COUNT));
  const fields = Object.entries(getInputProblems(error)).map(([path, problem]) => [path, problem.code]);
  throw new InvalidInputError('invalid_input', z.prettifyError(error), Object.fromEntries(fields));
}
