import { describe, expect, test } from 'vitest';
import { applyProfileChanges, buildPhoneCallUrl } from './rules';

test.each([
  ['(512) 555-0110', 'tel:5125550110'],
  ['+52 55 1234 5678', 'tel:+525512345678'],
  ['(+1) 512.555.0110', 'tel:+15125550110'],
  ['512-555-0110 ext. 12', 'tel:5125550110,12'],
  ['Text 512 555 0110', 'tel:5125550110'],
])('buildPhoneCallUrl converts %s to %s', (phone, expectedUrl) => {
  expect(buildPhoneCallUrl(phone)).toBe(expectedUrl);
});

describe('applyProfileChanges', () => {
  const member = { phone: '555', language: 'en', photo: { key: 'a', url: 'signed', thumbnailUrl: 'signed' } };

  test('keeps the omitted fields', () => {
    expect(applyProfileChanges(member, { language: 'es' })).toEqual({ ...member, language: 'es' });
  });

  test('keeps the signed URLs of a photo that the server already has', () => {
    expect(applyProfileChanges(member, { photoKey: 'a' }).photo.url).toBe('signed');
  });

  test('removes the photo for a null photoKey', () => {
    expect(applyProfileChanges(member, { photoKey: null }).photo).toBeNull();
  });
});
