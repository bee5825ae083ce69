import type { Photo } from '@car-wash/domain';
import { Image } from 'expo-image';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../i18n';
import { createThemedStyles, Icon, Pill, ProgressBar, RADIUS, SIZE, SPACING, usePhotoSource } from '../../ui';
import { photoStrings } from './strings';
import { useUploadStatus } from './use-upload-status';

/** A smaller thumbnail is the leading element of a row, which has its own "Sending" pill. */
const MIN_SIZE_WITH_UPLOAD_STATUS = 88;

function UploadBadge({ photoKey }: { photoKey: string }): ReactNode {
  const t = useStrings(photoStrings);
  const styles = useStyles();
  const status = useUploadStatus(photoKey);
  if (status.kind === 'uploaded') return null;

  if (status.kind === 'uploading') {
    return (
      <View style={[styles.badge, styles.progress]}>
        <ProgressBar fraction={status.fraction} label={t('uploading')} color="accent" trackColor="heroRaised" />
      </View>
    );
  }
  return (
    <View style={styles.badge}>
      {status.kind === 'failed' ? (
        <Pill label={t('uploadFailed')} icon={CircleAlert} tone="danger" />
      ) : (
        <Pill label={t('waiting')} icon={CloudOff} />
      )}
    </View>
  );
}

/** A square photo. It is decorative: its row or button names it. */
export function PhotoThumbnail({ photo, size = SIZE.minTouchTarget }: { photo: Photo; size?: number }): ReactElement {
  const styles = useStyles();
  const source = usePhotoSource(photo, 'thumbnail');
  return (
    <View aria-hidden style={[styles.thumbnail, { width: size, height: size }]}>
      <Icon icon={ImageIcon} color="textMuted" />
      {source && <Image source={source} alt="" recyclingKey={photo.key} style={StyleSheet.absoluteFill} />}
      {size >= MIN_SIZE_WITH_UPLOAD_STATUS && <UploadBadge photoKey={photo.key} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  thumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
    backgroundColor: colors.surfaceMuted,
    overflow: 'hidden',
  },
  badge: { position: 'absolute', left: SPACING.xs, right: SPACING.xs, bottom: SPACING.xs, flexDirection: 'row' },
  progress: { padding: SPACING.sm, borderRadius: RADIUS.pill, backgroundColor: colors.scrim },
}));
