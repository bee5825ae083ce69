import type { ComponentType } from 'react';

/** A temporary file. */
export interface VideoFile {
  uri: string;
  mimeType: string;
}

export interface VideoPlayerProps {
  /** A change of `url` or `startSeconds` needs a new `key`. */
  url: string;
  startSeconds: number;
  /** While false, the video is paused. */
  isVisible: boolean;
  /** Called about once a second during playback. */
  onPositionChange: (positionSeconds: number) => void;
  onError: () => void;
}

export interface VideoService {
  /** Fills its parent, and shows the platform's playback controls. */
  Player: ComponentType<VideoPlayerProps>;
  /** Needs the camera permission. Resolves to null when the member cancels. */
  recordVideo(): Promise<VideoFile | null>;
  pickVideo(): Promise<VideoFile | null>;
}
