import { expect, test } from 'vitest';
import { extractInviteToken } from './rules';

const TOKEN = `${'a'.repeat(41)}-_`;

test.each([
  ['a link', `https://wash.example.com/invite#${TOKEN}`],
  ['a link inside a sentence', `Accept invite: <https://wash.example.com/invite#${TOKEN}>. Thanks`],
  [
    'a link that a mail filter wrapped',
    `https://filter.example.com/?url=https%3A%2F%2Fwash.example.com%2Finvite%23${TOKEN}&id=1`,
  ],
  ['the token alone', ` ${TOKEN}\n`],
])('extractInviteToken finds the token in %s', (_name, text) => {
  expect(extractInviteToken(text)).toBe(TOKEN);
});

test('extractInviteToken returns null for a truncated link', () => {
  expect(extractInviteToken(`https://wash.example.com/invite#${TOKEN.slice(0, 30)}`)).toBeNull();
});
