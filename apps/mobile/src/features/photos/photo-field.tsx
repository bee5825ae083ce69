import { createLocalPhoto, MAX_PHOTOS_PER_FIELD, type MediaEntity, type Photo } from '@car-wash/domain';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { commonStrings, translateErrorCode, useLocale, useStrings } from '../../i18n';
import {
  Button,
  createThemedStyles,
  Field,
  HStack,
  Icon,
  RADIUS,
  SPACING,
  Text,
  Touchable,
  useAsyncPress,
  useColors,
  type FieldProps,
  type HeaderAction,
} from '../../ui';
import { useRuntime } from '../session';
import { PHOTO_TILE_SIZE, PhotoTile } from './photo-gallery';
import { PhotoViewer } from './photo-viewer';
import { photoStrings } from './strings';
import { usePhotoActions } from './use-photo-capture';
import { useBlockedUploadStatus } from './use-upload-status';

interface PhotoFieldProps extends FieldProps {
  /** Photo keys. */
  value: string[];
  onChange: (keys: string[]) => void;
  entity: MediaEntity;
  /** A stable name of the field. A photo that is recovered after a restart goes to the field with this name. */
  captureId: string;
  maxCount?: number;
  /** The photos in `value` that are already on the server. */
  savedPhotos?: Photo[];
  /** Adds a button for the photo library. A photo that is evidence comes only from the camera. */
  allowsLibrary?: boolean;
}

function ActionTile({ label, icon, onPress }: HeaderAction): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { isBusy, handlePress } = useAsyncPress(onPress);
  return (
    <Touchable aria-label={label} aria-busy={isBusy} onPress={handlePress} style={styles.actionTile}>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.primary} />
      ) : (
        <Icon icon={icon} size={24} color="primary" />
      )}
      <Text variant="captionStrong" color="primary" isCentered maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Touchable>
  );
}

/** The app's one field for photos. Tapping a photo opens the viewer, with Retake and Remove. */
export function PhotoField(props: PhotoFieldProps): ReactElement {
  const { value: keys, onChange, entity, captureId, savedPhotos = [], allowsLibrary, ...otherProps } = props;
  const { maxCount = MAX_PHOTOS_PER_FIELD, ...field } = otherProps;
  const t = useStrings(photoStrings);
  const tCommon = useStrings(commonStrings);
  const { language } = useLocale();
  const { uploads } = useRuntime();
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  const { takePhoto, pickPhoto } = usePhotoActions({ entity, captureId, onCaptured: addPhoto });
  const blockedStatus = useBlockedUploadStatus(keys);
  const photos = keys.map((key) => savedPhotos.find((photo) => photo.key === key) ?? createLocalPhoto(key));
  // In a field for one photo, the buttons stay and replace it.
  const canAddPhoto = keys.length < maxCount || maxCount === 1;

  function addPhoto(newKey: string, retakenKey?: string): void {
    const replacedKey = retakenKey ?? keys[maxCount - 1];
    if (replacedKey === undefined || !keys.includes(replacedKey)) return onChange([...keys, newKey].slice(-maxCount));
    uploads.discardPhoto(replacedKey);
    onChange(keys.map((key) => (key === replacedKey ? newKey : key)));
  }

  function retakePhoto(key: string): Promise<void> {
    setViewedIndex(null);
    return takePhoto(key);
  }

  function removePhoto(removedKey: string): void {
    uploads.discardPhoto(removedKey);
    setViewedIndex(null);
    onChange(keys.filter((key) => key !== removedKey));
  }

  const uploadError =
    blockedStatus?.kind === 'failed' ? translateErrorCode(language, blockedStatus.errorCode) : undefined;
  return (
    <Field {...field} error={field.error ?? uploadError} hint={blockedStatus ? t('waitingHint') : field.hint}>
      <HStack wraps>
        {photos.map((photo, index) => (
          <PhotoTile
            key={photo.key}
            photo={photo}
            index={index}
            total={photos.length}
            onPress={() => setViewedIndex(index)}
          />
        ))}
        {canAddPhoto && <ActionTile label={t('takePhoto')} icon={Camera} onPress={() => takePhoto()} />}
        {canAddPhoto && allowsLibrary && <ActionTile label={t('choosePhoto')} icon={Images} onPress={pickPhoto} />}
      </HStack>
      {viewedIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(null)}
          renderActions={({ key }) => (
            <>
              <Button
                fills
                variant="onHero"
                icon={Trash}
                label={tCommon('remove')}
                accessibilityLabel={t('removePhoto')}
                onPress={() => removePhoto(key)}
              />
              <Button fills variant="accent" icon={Camera} label={t('retake')} onPress={() => retakePhoto(key)} />
            </>
          )}
        />
      )}
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  actionTile: {
    width: PHOTO_TILE_SIZE,
    height: PHOTO_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.primaryMuted,
  },
}));
