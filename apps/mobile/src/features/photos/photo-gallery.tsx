import type { Photo } from '@car-wash/domain';
import { useState, type ReactElement } from 'react';
import { useStrings } from '../../i18n';
import { HStack, Touchable } from '../../ui';
import { PhotoThumbnail } from './photo-thumbnail';
import { PhotoViewer } from './photo-viewer';
import { photoStrings } from './strings';

/** Three tiles fit a row of a 360 pt screen, or of a card on a 390 pt one. */
export const PHOTO_TILE_SIZE = 102;

interface PhotoTileProps {
  photo: Photo;
  index: number;
  total: number;
  size?: number;
  onPress: () => void;
}

export function PhotoTile({ photo, index, total, size = PHOTO_TILE_SIZE, onPress }: PhotoTileProps): ReactElement {
  const t = useStrings(photoStrings);
  return (
    <Touchable aria-label={t('photoPosition', { position: index + 1, total })} onPress={onPress}>
      <PhotoThumbnail photo={photo} size={size} />
    </Touchable>
  );
}

/** Thumbnails that open the viewer. */
export function PhotoGallery({ photos, size }: { photos: Photo[]; size?: number }): ReactElement | null {
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  if (photos.length === 0) return null;
  return (
    <HStack wraps>
      {photos.map((photo, index) => (
        <PhotoTile
          key={photo.key}
          photo={photo}
          index={index}
          total={photos.length}
          size={size}
          onPress={() => setViewedIndex(index)}
        />
      ))}
      {viewedIndex !== null && (
        <PhotoViewer photos={photos} initialIndex={viewedIndex} onClose={() => setViewedIndex(null)} />
      )}
    </HStack>
  );
}
