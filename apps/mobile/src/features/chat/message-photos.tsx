import type { Photo } from '@car-wash/domain';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStrings } from '../../i18n';
import { HStack, SPACING, Touchable } from '../../ui';
import { PhotoThumbnail, PhotoViewer } from '../photos';
import { photoStrings } from '../photos/strings';

/** Fractions of the screen's width. */
const SINGLE_PHOTO_WIDTH = 0.56;
const GRID_PHOTO_WIDTH = 0.32;

/** One large photo, or a grid of two columns. A tap opens the viewer. */
export function MessagePhotos({ photos, onLongPress }: { photos: Photo[]; onLongPress: () => void }): ReactElement {
  const t = useStrings(photoStrings);
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  const size = Math.floor(useWindowDimensions().width * (photos.length === 1 ? SINGLE_PHOTO_WIDTH : GRID_PHOTO_WIDTH));

  return (
    <HStack wraps gap="xs" style={{ width: photos.length === 1 ? size : 2 * size + SPACING.xs + 1 }}>
      {photos.map((photo, index) => (
        <Touchable
          key={photo.key}
          aria-label={t('photoPosition', { position: index + 1, total: photos.length })}
          onPress={() => setViewedIndex(index)}
          onLongPress={onLongPress}
        >
          <PhotoThumbnail photo={photo} size={size} />
        </Touchable>
      ))}
      {viewedIndex !== null && (
        <PhotoViewer photos={photos} initialIndex={viewedIndex} onClose={() => setViewedIndex(null)} />
      )}
    </HStack>
  );
}
