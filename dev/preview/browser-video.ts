import { createElement, type ReactElement, type SyntheticEvent } from 'react';
import type { VideoPlayerProps, VideoService } from '../../apps/mobile/src/device/video';
import { getSampleVideo } from '../../apps/mobile/test/fakes/fake-video';

function Player({ url, startSeconds, isVisible, onPositionChange, onError }: VideoPlayerProps): ReactElement {
  return createElement('video', {
    src: `${url}#t=${startSeconds}`,
    controls: true,
    playsInline: true,
    onError,
    onTimeUpdate({ currentTarget: video }: SyntheticEvent<HTMLVideoElement>) {
      if (!isVisible) video.pause();
      if (!video.paused) onPositionChange(video.currentTime);
    },
    style: { position: 'absolute', width: '100%', height: '100%' },
  });
}

export const browserVideoService: VideoService = { Player, recordVideo: getSampleVideo, pickVideo: getSampleVideo };
