import type { Photo } from '@car-wash/domain';
import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useContext, useState, type ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonStrings, useStrings } from '../../i18n';
import { createThemedStyles, FeedbackHost, HStack, IconButton, IsObscuredContext, SIZE, SPACING, Text } from '../../ui';
import { photoStrings } from './strings';
import { ZoomablePhoto } from './zoomable-photo';

interface PhotoViewerProps {
  photos: Photo[];
  initialIndex: number;
  onClose: () => void;
  /** Buttons for the photo on screen. */
  renderActions?: (photo: Photo) => ReactNode;
}

/** A full-screen viewer that is open while it is mounted. */
export function PhotoViewer({ photos, initialIndex, onClose, renderActions }: PhotoViewerProps): ReactNode {
  const t = useStrings(photoStrings);
  const tCommon = useStrings(commonStrings);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isObscured = useContext(IsObscuredContext);
  const [selectedIndex, setSelectedIndex] = useState(initialIndex);
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const lastIndex = photos.length - 1;
  const index = Math.min(selectedIndex, lastIndex);
  const photo = photos[index];
  if (!photo || isObscured) return null;

  const stepPhoto = (step: number): void => setSelectedIndex(Math.min(lastIndex, Math.max(0, index + step)));
  const buttonColors = { color: 'onHero', background: 'heroRaised' } as const;

  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label={t('photo')} onRequestClose={onClose}>
      <StatusBar style="light" />
      {/* On Android, a modal is outside the app's gesture root. */}
      <GestureHandlerRootView
        onAccessibilityEscape={onClose}
        style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <HStack style={styles.bar}>
          <IconButton {...buttonColors} icon={X} label={tCommon('close')} onPress={onClose} />
          <Text variant="bodyStrong" color="onHero" aria-live="polite" isCentered isTabular style={styles.title}>
            {t('photoPosition', { position: index + 1, total: photos.length })}
          </Text>
        </HStack>
        <View style={styles.frame} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
          <Animated.View key={photo.key} entering={FadeIn} style={styles.photo}>
            <ZoomablePhoto photo={photo} width={frame.width} height={frame.height} onSwipe={stepPhoto} />
          </Animated.View>
        </View>
        {lastIndex > 0 && (
          <HStack gap="xxl" justify="center" style={styles.bar}>
            <IconButton
              {...buttonColors}
              icon={ChevronLeft}
              label={t('previousPhoto')}
              isDisabled={index === 0}
              onPress={() => stepPhoto(-1)}
            />
            <IconButton
              {...buttonColors}
              icon={ChevronRight}
              label={t('nextPhoto')}
              isDisabled={index === lastIndex}
              onPress={() => stepPhoto(1)}
            />
          </HStack>
        )}
        {renderActions && (
          <HStack wraps style={styles.bar}>
            {renderActions(photo)}
          </HStack>
        )}
      </GestureHandlerRootView>
      <FeedbackHost />
    </Modal>
  );
}

const useStyles = createThemedStyles(() => ({
  // A photo is judged against black in both themes.
  viewer: { flex: 1, backgroundColor: 'black' },
  bar: { paddingHorizontal: SIZE.screenPadding, paddingVertical: SPACING.sm },
  title: { flex: 1, marginRight: SIZE.minTouchTarget + SPACING.sm },
  frame: { flex: 1 },
  photo: { position: 'absolute' },
}));
