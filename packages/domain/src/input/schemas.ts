import { z } from 'zod';
import { isValidTimezone } from '../time/calendar';

// A custom `error` in a schema is an error code, which the app translates like the code of an API error.

export const idSchema = z.uuid().toLowerCase();

export const emptyInputSchema = z.object({});

function hasSupportedYear(dateOrInstant: string): boolean {
  return dateOrInstant >= '1970' && dateOrInstant < '2200';
}

/** A UTC instant, normalized to milliseconds so that string order equals time order. */
export const instantSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((instant) => new Date(instant).toISOString())
  .refine(hasSupportedYear, { error: 'date_out_of_range' });

/** A calendar date, `YYYY-MM-DD`. */
export const dateSchema = z.iso.date({ abort: true }).refine(hasSupportedYear, { error: 'date_out_of_range' });

// A value that the server computes from valid input, such as the end of its week, can lie outside the supported years.
export const computedInstantSchema = z.iso.datetime();
export const computedDateSchema = z.iso.date();

/** A wall-clock time, `HH:mm`. */
export const localTimeSchema = z.iso.time({ precision: -1 });

/** 0 is Sunday. */
export const weekdaySchema = z.int().min(0).max(6);

export const timezoneSchema = z.string().trim().max(64).refine(isValidTimezone, { error: 'invalid_timezone' });

export const languageSchema = z.enum(['en', 'es']);
export type Language = z.infer<typeof languageSchema>;
export type LocalizedText = Record<Language, string>;

// PostgreSQL stores neither NUL nor an unpaired surrogate.
const UNSTORABLE_CHARACTER = /[\0\ud800-\udfff]/u;

/** Trimmed user text that may be empty. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine((text) => !UNSTORABLE_CHARACTER.test(text), { error: 'invalid_character' });
}

export function createRequiredTextSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).min(1);
}

export const nameSchema = createRequiredTextSchema(120);

export const emailSchema = createRequiredTextSchema(254)
  .toLowerCase()
  .regex(z.regexes.html5Email, { error: 'invalid_email' });

/** Any phone format that contains a digit; empty means no number. */
export const phoneSchema = createTextSchema(40).regex(/^$|\d/, { error: 'invalid_phone' });
