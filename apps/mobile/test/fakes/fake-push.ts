import type { PushService } from '../../src/device/push';
import { createFakePermission } from './device-settings';
import type { FakeContext } from './fake-context';

export function createFakePush({ settings }: FakeContext): PushService {
  return createFakePermission(settings, 'pushPermission');
}
