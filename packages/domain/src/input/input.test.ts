import { expect, test } from 'vitest';
import { createTextSchema, instantSchema, matchesSearchText, parseDecimal } from '.';

test.each([
  ['7,5', 7.5],
  ['7.5', 7.5],
  [' 0 ', 0],
  ['-3', -3],
  [',5', 0.5],
  ['0,125', 0.125],
  ['1,200.50', 1200.5],
  ['1.200,50', 1200.5],
  ['1 200', 1200],
])('parseDecimal(%j) is %d', (text, value) => {
  expect(parseDecimal(text)).toEqual({ status: 'valid', value });
});

test('parseDecimal reports 1,200 as ambiguous', () => {
  expect(parseDecimal('1,200').status).toBe('ambiguous_number');
});

test.each(['', 'ten', '1.2.3', '1e5'])('parseDecimal(%j) is invalid', (text) => {
  expect(parseDecimal(text).status).toBe('invalid_number');
});

test('a text schema keeps accents and emoji', () => {
  expect(createTextSchema(20).parse(' Peña 🚗 ')).toBe('Peña 🚗');
});

test.each(['a\0b', 'a\ud83db'])('a text schema refuses %j', (text) => {
  expect(createTextSchema(20).safeParse(text).success).toBe(false);
});

test('instantSchema normalizes an offset to UTC with milliseconds', () => {
  expect(instantSchema.parse('2026-07-14T09:00:00-05:00')).toBe('2026-07-14T14:00:00.000Z');
});

test('instantSchema refuses an instant that its offset moves out of the supported years', () => {
  expect(instantSchema.safeParse('1970-01-01T00:00:00+05:00').success).toBe(false);
});

test.each([
  ['pena mar', true],
  ['PEÑA', true],
  ['luis', false],
])('matchesSearchText(%j) against María Peña is %s', (searchText, isMatch) => {
  expect(matchesSearchText(searchText, 'María Peña')).toBe(isMatch);
});
