import { expect, test } from 'vitest';
import { applyPushKindSetting, listNotificationKinds } from './rules';

test('listNotificationKinds omits approvals for staff', () => {
  expect(listNotificationKinds({ role: 'staff' })).not.toContain('approvals');
});

test('listNotificationKinds includes approvals for a manager', () => {
  expect(listNotificationKinds({ role: 'manager' })).toContain('approvals');
});

test('applyPushKindSetting lists a muted kind once', () => {
  expect(applyPushKindSetting(['chat'], { kind: 'chat', isEnabled: false })).toEqual(['chat']);
});

test('applyPushKindSetting removes only the enabled kind', () => {
  expect(applyPushKindSetting(['chat', 'tasks'], { kind: 'chat', isEnabled: true })).toEqual(['tasks']);
});
