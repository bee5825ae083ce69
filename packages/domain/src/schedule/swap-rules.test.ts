import { expect, test } from 'vitest';
import { listSwapActions } from './swap-rules';

const NOW = '2026-07-14T14:00:00.000Z';
const shift = { start: '2026-07-18T12:00:00.000Z' };
const ana = { id: 'ana', role: 'staff' };
const luis = { id: 'luis', role: 'staff' };
const dana = { id: 'dana', role: 'manager' };
const olivia = { id: 'olivia', role: 'owner' };

test.each([
  ['the offerer', 'pending_peer', ana, luis, ana, ['cancel']],
  ['the chosen coworker', 'pending_peer', ana, luis, luis, ['decline', 'accept']],
  ['a coworker, when offered to anyone', 'pending_peer', ana, null, luis, ['accept']],
  ['a manager, before acceptance', 'pending_peer', ana, luis, dana, []],
  ['a manager, after acceptance', 'pending_manager', ana, luis, dana, ['deny', 'approve']],
  ['a manager who is the recipient', 'pending_manager', ana, dana, dana, []],
  ['an owner who is the recipient', 'pending_manager', ana, olivia, olivia, ['deny', 'approve']],
  ['the claimant of an open shift', 'pending_manager', null, luis, luis, ['cancel']],
  ['the offerer, after approval', 'approved', ana, luis, ana, []],
])('lists the actions of %s', (_name, status, offerer, recipient, actor, expected) => {
  expect(listSwapActions({ status, shift, offerer, recipient }, actor, NOW)).toEqual(expected);
});

test('lists no action once the shift has started', () => {
  expect(
    listSwapActions({ status: 'pending_manager', shift, offerer: ana, recipient: luis }, dana, shift.start),
  ).toEqual([]);
});
