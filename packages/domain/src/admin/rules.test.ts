import { describe, expect, test } from 'vitest';
import { formatSitePosition, getInviteState, sitePositionTextSchema } from './rules';

const getErrorCode = (text) => sitePositionTextSchema.safeParse(text).error?.issues[0].message;

describe('sitePositionTextSchema', () => {
  test.each([
    '30.2405, -97.7275',
    '30.2405,-97.7275',
    '  30.2405 -97.7275 ',
    '(30.2405, −97.7275)',
    '30,2405, -97,7275',
    '30,2405; -97,7275',
    '30.2405° N, 97.7275° W',
    '30,24050° n, 97,72750° o',
    `30°14'25.8"N 97°43'39.0"W`,
    '30°14′25.8″N 97°43′39″W',
  ])('parses %s', (text) => {
    expect(sitePositionTextSchema.parse(text)).toEqual({ lat: 30.2405, lng: -97.7275 });
  });

  test('parses the southern and eastern hemispheres', () => {
    expect(sitePositionTextSchema.parse('33.86° S, 151.21° E')).toEqual({ lat: -33.86, lng: 151.21 });
  });

  test('parses blank text as no position', () => {
    expect(sitePositionTextSchema.parse('  ')).toBeNull();
  });

  test.each(['30.2405', '30,2405', '12 Riverside Drive', '1, 2, 3'])('refuses %s with position_format', (text) => {
    expect(getErrorCode(text)).toBe('position_format');
  });

  test('refuses a swapped latitude and longitude with position_out_of_range', () => {
    expect(getErrorCode('-97.7275, 30.2405')).toBe('position_out_of_range');
  });
});

test('formatSitePosition rounds to six decimal places', () => {
  expect(formatSitePosition({ lat: 30.240500123, lng: -97.727766666 })).toBe('30.2405, -97.727767');
});

describe('getInviteState', () => {
  const invite = { mailStatus: 'failed', expiresAt: '2026-07-21T14:00:00.000Z' };

  test('returns mailStatus before expiresAt', () => {
    expect(getInviteState(invite, '2026-07-21T13:59:59.999Z')).toBe('failed');
  });

  test('returns expired at expiresAt', () => {
    expect(getInviteState(invite, invite.expiresAt)).toBe('expired');
  });
});
