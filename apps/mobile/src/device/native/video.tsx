import { useVideoPlayer, VideoView } from 'expo-video';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { VideoService } from '../video';

function Player({ url }: { url: string }): ReactElement {
  return <VideoView player={useVideoPlayer(url)} style={StyleSheet.absoluteFill} />;
}

export const videoService: VideoService = { Player };
