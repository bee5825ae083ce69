import { createElement } from 'react';
import type { VideoFile, VideoService } from '../../src/device/video';
import type { FakeContext } from './fake-context';
import sampleMedia from './sample-media.json';

export const getSampleVideo = async (): Promise<VideoFile> => ({ uri: sampleMedia.videoUri, mimeType: 'video/mp4' });

/** A test reads the player's props, and fires its events, through the test id `video-player`. */
export function createFakeVideo(_context: FakeContext): VideoService {
  return {
    Player: (props) => createElement('View', { ...props, testID: 'video-player' }),
    recordVideo: getSampleVideo,
    pickVideo: getSampleVideo,
  };
}
