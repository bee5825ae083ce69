import { findVinMake } from './vin-makes';

export const VIN_LENGTH = 17;

// The check digit is defined in 49 CFR 565.15.
const CHECK_DIGIT_INDEX = 8;
const CHECK_DIGITS = '0123456789X';
const POSITION_WEIGHTS = [8, 7, 6, 5, 4, 3, 2, 10, 0, 9, 8, 7, 6, 5, 4, 3, 2];
/** A character's value is its index modulo 10. */
const TRANSLITERATION_TABLE = '0123456789.ABCDEFGH..JKLMN.P.R..STUVWXYZ';
const NORTH_AMERICAN_PREFIX = /^([1-5]|7[F-Z0-9])/;

const MODEL_YEAR_INDEX = 9;
const YEAR_CYCLE_INDEX = 6;
const MODEL_YEAR_CODES = 'ABCDEFGHJKLMNPRSTVWXY123456789';
const FIRST_MODEL_YEAR = 1980;

export type VinProblem = 'vin_forbidden_letter' | 'vin_invalid_character' | 'vin_too_short' | 'vin_too_long';

export interface VinValidation {
  status: 'valid' | 'check_digit_mismatch' | 'invalid';
  vin: string;
}

export interface DecodedVin {
  make: string | null;
  modelYear: number | null;
}

/** Upper-cases typed input, and removes whitespace, hyphens and the dashes that keyboards substitute for them. */
export function normalizeVin(input: string): string {
  return input.toUpperCase().replace(/[\s\u2010-\u2015-]/g, '');
}

/** Returns why a normalized `vin` is malformed, or null. The check digit is not examined. */
export function getVinProblem(vin: string): VinProblem | null {
  if (/[IOQ]/.test(vin)) return 'vin_forbidden_letter';
  if (/[^A-Z0-9]/.test(vin)) return 'vin_invalid_character';
  if (vin.length < VIN_LENGTH) return 'vin_too_short';
  if (vin.length > VIN_LENGTH) return 'vin_too_long';
  return null;
}

/** `vin` must be well-formed. */
export function hasMatchingCheckDigit(vin: string): boolean {
  const weightedSum = POSITION_WEIGHTS.reduce(
    (sum, weight, index) => sum + weight * (TRANSLITERATION_TABLE.indexOf(vin.charAt(index)) % 10),
    0,
  );
  return vin[CHECK_DIGIT_INDEX] === CHECK_DIGITS[weightedSum % CHECK_DIGITS.length];
}

/** Validates typed input, which is never corrected. Only a North American VIN must have a check digit. */
export function validateVin(input: string): VinValidation {
  const vin = normalizeVin(input);
  if (getVinProblem(vin)) return { status: 'invalid', vin };
  const isMismatch = NORTH_AMERICAN_PREFIX.test(vin) && !hasMatchingCheckDigit(vin);
  return { status: isMismatch ? 'check_digit_mismatch' : 'valid', vin };
}

function decodeModelYear(vin: string): number | null {
  const codeIndex = MODEL_YEAR_CODES.indexOf(vin.charAt(MODEL_YEAR_INDEX));
  if (codeIndex === -1) return null;
  const isSecondCycle = /[A-Z]/.test(vin.charAt(YEAR_CYCLE_INDEX));
  return FIRST_MODEL_YEAR + codeIndex + (isSecondCycle ? MODEL_YEAR_CODES.length : 0);
}

export function decodeVin(input: string): DecodedVin {
  const { status, vin } = validateVin(input);
  if (status === 'invalid') return { make: null, modelYear: null };
  return { make: findVinMake(vin), modelYear: decodeModelYear(vin) };
}

/**
 * Decodes `vin` for prefilling a form. Heavy trucks and imports do not mark the year cycle at position 7, so a year
 * that is not on sale in `currentYear` belongs to the previous cycle.
 */
export function suggestVehicle(vin: string, currentYear: number): DecodedVin {
  const { make, modelYear } = decodeVin(vin);
  const isUnreleased = modelYear !== null && modelYear > currentYear + 1;
  return { make, modelYear: isUnreleased ? modelYear - MODEL_YEAR_CODES.length : modelYear };
}
