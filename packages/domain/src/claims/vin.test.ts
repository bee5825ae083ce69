import { describe, expect, test } from 'vitest';
import { decodeVin, getVinProblem, suggestVehicle, validateVin } from './vin';

describe('validateVin', () => {
  test('accepts a North American VIN with a matching check digit', () => {
    expect(validateVin('2T3P1RFV3MC170214')).toEqual({ status: 'valid', vin: '2T3P1RFV3MC170214' });
  });

  test('accepts X as a check digit', () => {
    expect(validateVin('1FTFW1E5XNFA30517').status).toBe('valid');
  });

  test('normalizes case, spaces and dashes', () => {
    expect(validateVin(' 2t3 p1rfv3-mc–170214\n')).toEqual({ status: 'valid', vin: '2T3P1RFV3MC170214' });
  });

  test.each(['2T3P1RFV4MC170214', '7FARW2H85KE020563'])('reports the check digit mismatch of %s', (vin) => {
    expect(validateVin(vin).status).toBe('check_digit_mismatch');
  });

  test.each(['WVWZZZ1KZ8W204417', '7A3ZZZ1KZ8W204417'])('ignores the check digit of the import %s', (vin) => {
    expect(validateVin(vin).status).toBe('valid');
  });

  test('does not correct a typed O', () => {
    expect(validateVin('2T3P1RFV3MC17O214')).toEqual({ status: 'invalid', vin: '2T3P1RFV3MC17O214' });
  });
});

describe('getVinProblem', () => {
  test.each([
    ['2T3PIRFV3MC170214', 'vin_forbidden_letter'],
    ['2T3P1RFV3MC17O214', 'vin_forbidden_letter'],
    ['2T3P1RFV3MC17Q214', 'vin_forbidden_letter'],
    ['2T3P1RFV3MÑ170214', 'vin_invalid_character'],
    ['2T3P1RFV3MC17021', 'vin_too_short'],
    ['2T3P1RFV3MC1702144', 'vin_too_long'],
  ])('%s has the problem %s', (vin, expectedProblem) => {
    expect(getVinProblem(vin)).toBe(expectedProblem);
  });
});

describe('decodeVin', () => {
  test.each([
    ['2T3P1RFV3MC170214', 'Toyota', 2021],
    ['5YJ3E1EA1LF700931', 'Tesla', 2020],
    ['WBA5R1C53KAK10482', 'BMW', 2019],
    ['2C1MR2223Y6708812', 'Chevrolet', 2000],
  ])('decodes %s as %s %i', (vin, make, modelYear) => {
    expect(decodeVin(vin)).toEqual({ make, modelYear });
  });

  test.each([
    ['1C4HJXDG8LW201775', 'Jeep'],
    ['1C4GJ453X2B604118', 'Chrysler'],
    ['2C4RC1BG8HR590013', 'Chrysler'],
    ['2C3CDXBG5JH118406', 'Dodge'],
    ['1C6SRFFT3MN512290', 'Ram'],
    ['5N1DL0MN2KC501337', 'Infiniti'],
    ['5N1AT2MV6HC760145', 'Nissan'],
    ['5XYZU3LB4EG140922', 'Hyundai'],
    ['5XYP34HC6LG031876', 'Kia'],
    ['JF1ZNAA13D2701458', 'Toyota'],
    ['JF1GPAA61EH200371', 'Subaru'],
    ['2C1MR2269T6708812', 'Geo'],
  ])('resolves the shared prefix of %s to %s', (vin, expectedMake) => {
    expect(decodeVin(vin).make).toBe(expectedMake);
  });

  test('returns no make for a range that two makes share', () => {
    expect(decodeVin('5TDAAAB58RS004419').make).toBeNull();
  });

  test('returns no make for an unknown prefix', () => {
    expect(decodeVin('9ZZAB12C1D1004471').make).toBeNull();
  });

  test('returns no year when position 10 is not a year code', () => {
    expect(decodeVin('WBA5R1C530AK10482').modelYear).toBeNull();
  });

  test('returns nothing for a malformed VIN', () => {
    expect(decodeVin('2T3P1RFV3MC')).toEqual({ make: null, modelYear: null });
  });
});

describe('suggestVehicle', () => {
  test('moves an unreleased year to the previous cycle', () => {
    expect(suggestVehicle('WAUZZZAZZ5A204417', 2027).modelYear).toBe(2005);
  });

  test('keeps the next model year', () => {
    expect(suggestVehicle('2T3P1RFV3MC170214', 2020).modelYear).toBe(2021);
  });
});
