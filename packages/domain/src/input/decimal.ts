import { z } from 'zod';

export type ParsedDecimal = { status: 'valid'; value: number } | { status: 'invalid_number' | 'ambiguous_number' };

const PLAIN_NUMBER = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const ONE_COMMA_BEFORE_THREE_DIGITS = /^[+-]?[1-9]\d{0,2},\d{3}$/;
const COMMA_GROUPED_NUMBER = /^[+-]?\d{1,3}(,\d{3})+(\.\d+)?$/;
const DOT_GROUPED_NUMBER = /^[+-]?\d{1,3}(\.\d{3})+(,\d+)?$/;

/** Parses a typed number with either decimal separator. `1,200` can mean 1200 or 1.2, so it is ambiguous. */
export function parseDecimal(input: string): ParsedDecimal {
  const text = input.replace(/\s/g, '').replace('−', '-');
  if (ONE_COMMA_BEFORE_THREE_DIGITS.test(text)) return { status: 'ambiguous_number' };
  if (PLAIN_NUMBER.test(text)) return { status: 'valid', value: Number(text.replace(',', '.')) };
  if (COMMA_GROUPED_NUMBER.test(text)) return { status: 'valid', value: Number(text.replace(/,/g, '')) };
  if (DOT_GROUPED_NUMBER.test(text)) {
    return { status: 'valid', value: Number(text.replace(/\./g, '').replace(',', '.')) };
  }
  return { status: 'invalid_number' };
}

/** Converts a form field's text to a number, or to null when blank. Pipe it into the contract's number schema. */
export const decimalTextSchema = z.string().transform((text, context): number | null => {
  if (text.trim() === '') return null;
  const parsed = parseDecimal(text);
  if (parsed.status === 'valid') return parsed.value;
  context.addIssue(parsed.status);
  return z.NEVER;
});
