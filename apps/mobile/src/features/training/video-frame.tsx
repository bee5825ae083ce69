import CloudOff from 'lucide-react-native/icons/cloud-off';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useDevice } from '../../device/context';
import { commonStrings, useStrings } from '../../i18n';
import { Button, createThemedStyles, Icon, RADIUS, SPACING, Text, useIsAwaitingConnection } from '../../ui';
import { useAppLock } from '../lock/lock-gate';
import { useIsScreenVisible, useRuntime } from '../session';
import { trainingStrings } from './strings';

interface VideoFrameProps {
  url: string;
  startSeconds?: number;
  onPositionChange?: (positionSeconds: number) => void;
}

/** Playback keeps its first `url` and `startSeconds`, so that a refetch with a newer signature does not restart it. */
function Playback(props: VideoFrameProps & { onError: () => void }): ReactElement {
  const { url, startSeconds = 0, onPositionChange, onError } = props;
  const { Player } = useDevice().video;
  const [source] = useState({ url, startSeconds });
  const { recordActivity } = useAppLock();

  function handlePositionChange(positionSeconds: number): void {
    // Android's fullscreen player puts the app in the background. It pauses when the member leaves it.
    recordActivity();
    onPositionChange?.(positionSeconds);
  }

  return (
    <Player {...source} isVisible={useIsScreenVisible()} onPositionChange={handlePositionChange} onError={onError} />
  );
}

/** A video player with its offline and failure states. */
export function VideoFrame(props: VideoFrameProps): ReactElement {
  const t = useStrings(trainingStrings);
  const tCommon = useStrings(commonStrings);
  const styles = useStyles();
  const { synchronize } = useRuntime();
  const isOffline = useIsAwaitingConnection();
  const [hasFailed, setHasFailed] = useState(false);

  async function retryPlayback(): Promise<void> {
    // The URL may have expired.
    await synchronize();
    setHasFailed(false);
  }

  if (!isOffline && !hasFailed) {
    return (
      <View style={[styles.frame, styles.player]}>
        <Playback {...props} onError={() => setHasFailed(true)} />
      </View>
    );
  }
  return (
    <View style={[styles.frame, styles.message]}>
      <Icon icon={isOffline ? CloudOff : VideoOff} size={32} color="onHeroMuted" />
      <Text variant="bodyStrong" color="onHero" isCentered>
        {t(isOffline ? 'videoOffline' : 'videoFailed')}
      </Text>
      {!isOffline && <Button variant="accent" size="compact" label={tCommon('retry')} onPress={retryPlayback} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { borderRadius: RADIUS.card, backgroundColor: colors.hero, overflow: 'hidden' },
  player: { width: '100%', aspectRatio: 16 / 9 },
  message: { minHeight: 200, alignItems: 'center', justifyContent: 'center', gap: SPACING.md, padding: SPACING.lg },
}));
