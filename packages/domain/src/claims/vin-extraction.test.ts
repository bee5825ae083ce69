import { expect, test } from 'vitest';
import { extractVin } from './vin-extraction';

const VIN = '2T3P1RFV3MC170214';

test.each([
  ['among label text', `MADE IN CANADA 06/21\nGVWR 2091KG (4610LB)\n${VIN}\nC/TR 040/FA20`],
  ['in lower case', VIN.toLowerCase()],
  ['joined to its label', `V.I.N${VIN}`],
  ['in groups', 'NIV 2T3 P1RFV-3 MC170214 MPV'],
  ['across lines', 'MPV 2T3P1RF\r\nV3MC170214'],
  ['joined to other text', `TYPE${VIN}MPV`],
  ['after the import marker of a barcode', `I${VIN}`],
  ['in the fields of a QR code', `${VIN},2021,040,FA20`],
  ['with O for 0', '2T3P1RFV3MC17O214'],
  ['with Q for 0', '2T3P1RFV3MC17Q214'],
  ['with I for 1', '2T3PIRFV3MCI702I4'],
  ['after a part number of 17 characters', `JT48815024410B7731 KNA55012KG4410231\n${VIN}`],
])('finds a VIN %s', (_description, scannedText) => {
  expect(extractVin(scannedText)).toBe(VIN);
});

test('corrects a leading I that stands for 1', () => {
  expect(extractVin('IFTFW1E5XNFA30517')).toBe('1FTFW1E5XNFA30517');
});

test('keeps an uncorrected VIN whose check digit does not match', () => {
  expect(extractVin('2T3P1RFV9MC170214')).toBe('2T3P1RFV9MC170214');
});

test('finds a labelled VIN of an unknown manufacturer', () => {
  expect(extractVin('VIN: 9ZZAB12C7D1004471')).toBe('9ZZAB12C7D1004471');
});

test.each([
  ['empty text', ''],
  ['a correction that fails the check digit', 'VIN 2T3P1RFV9MC17O214'],
  ['weights that join to 17 characters', 'GAWR 1150KG RR 11502\nGVWR 2091 KG 4610 350'],
  ['17 digits', '11111111111111111'],
  ['a truncated VIN that the next line completes', 'VIN 2T3P1RFV3MC17\n4610 LB'],
])('returns null for %s', (_description, scannedText) => {
  expect(extractVin(scannedText)).toBeNull();
});
