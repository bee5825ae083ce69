import { createElement } from 'react';
import type { VideoService } from '../../apps/mobile/src/device/video';

export const browserVideoService: VideoService = {
  Player: ({ url }) => createElement('video', { src: url, controls: true, style: { width: '100%', height: '100%' } }),
};
