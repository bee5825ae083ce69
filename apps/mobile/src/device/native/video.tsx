import { useEventListener } from 'expo';
import * as ImagePicker from 'expo-image-picker';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useRef, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { VideoFile, VideoPlayerProps, VideoService } from '../video';

const POSITION_INTERVAL_SECONDS = 1;

// On iOS, these options produce H.264, which every Android phone plays; its default is HEVC.
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: 'videos',
  videoQuality: ImagePicker.UIImagePickerControllerQualityType.High,
  preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

function Player({ url, startSeconds, isVisible, onPositionChange, onError }: VideoPlayerProps): ReactElement {
  const player = useVideoPlayer(url, (newPlayer) => {
    newPlayer.timeUpdateEventInterval = POSITION_INTERVAL_SECONDS;
    newPlayer.currentTime = startSeconds;
  });
  useEventListener(player, 'timeUpdate', ({ currentTime }) => player.playing && onPositionChange(currentTime));
  useEventListener(player, 'statusChange', ({ status }) => status === 'error' && onError());

  const viewRef = useRef<VideoView>(null);
  const isFullscreenRef = useRef(false);
  useEffect(() => {
    // Android's fullscreen player is another activity, which puts the app in the background and pauses by itself.
    if (isVisible || (isFullscreenRef.current && Platform.OS === 'android')) return;
    player.pause();
    // On iOS, the fullscreen player would stay above the app lock.
    if (isFullscreenRef.current) void viewRef.current?.exitFullscreen();
  }, [player, isVisible]);

  return (
    <VideoView
      ref={viewRef}
      player={player}
      nativeControls
      contentFit="contain"
      onFullscreenEnter={() => (isFullscreenRef.current = true)}
      onFullscreenExit={() => (isFullscreenRef.current = false)}
      style={StyleSheet.absoluteFill}
    />
  );
}

function convertResult({ assets }: ImagePicker.ImagePickerResult): VideoFile | null {
  const [asset] = assets ?? [];
  if (!asset) return null;
  const mimeTypeOfExtension = asset.uri.toLowerCase().endsWith('.mov') ? 'video/quicktime' : 'video/mp4';
  return { uri: asset.uri, mimeType: asset.mimeType ?? mimeTypeOfExtension };
}

export const videoService: VideoService = {
  Player,
  recordVideo: async () => convertResult(await ImagePicker.launchCameraAsync(PICKER_OPTIONS)),
  pickVideo: async () => convertResult(await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS)),
};
