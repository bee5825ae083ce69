import type { VideoService } from '../../src/device/video';
import type { FakeContext } from './fake-context';

export function createFakeVideo(_context: FakeContext): VideoService {
  return { Player: () => null };
}
