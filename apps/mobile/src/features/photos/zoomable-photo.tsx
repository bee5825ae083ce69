import type { Photo } from '@car-wash/domain';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStrings } from '../../i18n';
import { SPACING, Text, usePhotoSource } from '../../ui';
import { photoStrings } from './strings';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 60;

interface ZoomablePhotoProps {
  photo: Photo;
  width: number;
  height: number;
  /** `step` is 1 for the next photo and -1 for the previous one. */
  onSwipe: (step: number) => void;
}

/** Limits a translation so that the scaled photo's edge stays outside the frame. */
function clampOffset(offset: number, frameLength: number, scale: number): number {
  'worklet';
  const maxOffset = (frameLength * (scale - 1)) / 2;
  return Math.min(maxOffset, Math.max(-maxOffset, offset));
}

/** A pinch or a double tap zooms. A drag pans a zoomed photo, and otherwise swipes. */
export function ZoomablePhoto({ photo, width, height, onSwipe }: ZoomablePhotoProps): ReactElement {
  const t = useStrings(photoStrings);
  const source = usePhotoSource(photo, 'full');
  const thumbnailSource = usePhotoSource(photo, 'thumbnail');
  const [hasFailed, setHasFailed] = useState(false);
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(Math.min(MAX_SCALE, Math.max(1, scale.get() * scaleChange)));
    offsetX.set(clampOffset(offsetX.get() * scaleChange, width, scale.get()));
    offsetY.set(clampOffset(offsetY.get() * scaleChange, height, scale.get()));
  });
  const drag = Gesture.Pan()
    .maxPointers(1)
    .withTestId('photo-drag')
    .onChange(({ changeX, changeY }) => {
      const draggedX = offsetX.get() + changeX;
      offsetX.set(scale.get() === 1 ? draggedX : clampOffset(draggedX, width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
    })
    .onEnd(({ translationX }, isCompleted) => {
      if (scale.get() !== 1) return;
      offsetX.set(withTiming(0));
      if (isCompleted && Math.abs(translationX) > SWIPE_DISTANCE) scheduleOnRN(onSwipe, -Math.sign(translationX));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      const targetScale = scale.get() === 1 ? DOUBLE_TAP_SCALE : 1;
      scale.set(withTiming(targetScale));
      offsetX.set(withTiming((width / 2 - x) * (targetScale - 1)));
      offsetY.set(withTiming((height / 2 - y) * (targetScale - 1)));
    });
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }, { scale: scale.get() }],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, Gesture.Race(drag, doubleTap))}>
      <View collapsable={false} style={[styles.frame, { width, height }]}>
        <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.content, zoomStyle]}>
          <Image
            source={source}
            placeholder={thumbnailSource}
            alt=""
            contentFit="contain"
            placeholderContentFit="contain"
            allowDownscaling={false}
            onError={() => setHasFailed(true)}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
        {(hasFailed || !source) && (
          <Text color="onHero" isCentered>
            {t('loadFailed')}
          </Text>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'flex-end', padding: SPACING.lg, overflow: 'hidden' },
  content: { pointerEvents: 'none' },
});
