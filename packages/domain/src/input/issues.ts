import type { z } from 'zod';

export interface InputProblem {
  code: string;
  /** The bound that the value exceeded. */
  limit?: number;
}

const TOO_SMALL_CODES: Record<string, string> = { string: 'too_short', array: 'too_few' };
const TOO_BIG_CODES: Record<string, string> = { string: 'too_long', array: 'too_many' };
const ERROR_CODE_PATTERN = /^[a-z][a-z0-9_]*$/;

/** Maps a zod issue to an error code. A custom schema message is already a code. */
export function getInputProblem(issue: z.core.$ZodIssue): InputProblem {
  if (ERROR_CODE_PATTERN.test(issue.message)) return { code: issue.message };
  if (issue.code === 'too_big') {
    return { code: TOO_BIG_CODES[issue.origin] ?? 'too_large', limit: Number(issue.maximum) };
  }
  if (issue.code === 'too_small') {
    const code = TOO_SMALL_CODES[issue.origin] ?? 'too_small';
    return code !== 'too_small' && issue.minimum === 1 ? { code: 'required' } : { code, limit: Number(issue.minimum) };
  }
  return { code: 'invalid_value' };
}

/** Returns the first problem of each input path. */
export function getInputProblems(error: z.ZodError): Record<string, InputProblem> {
  const problems: Record<string, InputProblem> = {};
  for (const issue of error.issues) problems[issue.path.join('.')] ??= getInputProblem(issue);
  return problems;
}
