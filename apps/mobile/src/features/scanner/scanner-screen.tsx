import { StatusBar } from 'expo-status-bar';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Flashlight from 'lucide-react-native/icons/flashlight';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDevice } from '../../device/context';
import type { BarcodeFormat } from '../../device/scanner';
import { commonStrings, useStrings } from '../../i18n';
import {
  createThemedStyles,
  EmptyState,
  goBack,
  HStack,
  IconButton,
  Notice,
  RADIUS,
  Screen,
  SIZE,
  SPACING,
  Text,
  VStack,
  type EmptyStateProps,
} from '../../ui';
import { useIsScreenVisible } from '../session';
import { ScanFrame, type ScanFrameShape } from './scan-frame';
import { scannerStrings } from './strings';
import { useCameraPermissionStatus } from './use-permission-status';

interface ScannerScreenProps {
  title: string;
  /** Says what to point the camera at. */
  instruction: string;
  formats: BarcodeFormat[];
  frameShape: ScanFrameShape;
  /** Fires once for a barcode that stays in view. */
  onScan: (data: string) => void;
  /** Says why the last barcode was not accepted. Scanning continues. */
  error?: string;
  /** Buttons that offer another way than scanning. They also show without the camera permission. */
  footer?: ReactNode;
  /** Defaults to back navigation. */
  onClose?: () => void;
}

type LiveScannerProps = ScannerScreenProps & { onClose: () => void; onCameraError: () => void };

function LiveScanner(props: LiveScannerProps): ReactElement {
  const { title, instruction, formats, frameShape, error, footer, onScan, onClose, onCameraError } = props;
  const styles = useStyles();
  const t = useStrings(scannerStrings);
  const tCommon = useStrings(commonStrings);
  const insets = useSafeAreaInsets();
  const { scanner, system } = useDevice();
  // A hidden camera view would keep the camera and the torch on.
  const isVisible = useIsScreenVisible();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const lastDataRef = useRef<string | null>(null);

  function handleScan(data: string): void {
    if (data === lastDataRef.current) return;
    lastDataRef.current = data;
    system.playHaptic('selection');
    onScan(data);
  }

  return (
    <View style={styles.screen}>
      {isVisible && (
        <>
          <StatusBar style="light" />
          <scanner.BarcodeView formats={formats} isTorchOn={isTorchOn} onScan={handleScan} onError={onCameraError} />
        </>
      )}
      <HStack style={[styles.header, { paddingTop: insets.top + SPACING.xs }]}>
        <IconButton icon={X} label={tCommon('close')} color="onHero" onPress={onClose} />
        <Text variant="bodyStrong" role="heading" color="onHero" isCentered style={styles.title}>
          {title}
        </Text>
        <IconButton
          icon={Flashlight}
          label={t(isTorchOn ? 'turnTorchOff' : 'turnTorchOn')}
          color={isTorchOn ? 'onAccent' : 'onHero'}
          background={isTorchOn ? 'accent' : 'heroRaised'}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </HStack>
      <VStack fills align="center" justify="center" style={styles.viewfinder}>
        <ScanFrame shape={frameShape} />
      </VStack>
      <VStack gap="md" style={[styles.panel, { paddingBottom: insets.bottom + SPACING.lg }]}>
        <Text isCentered>{instruction}</Text>
        {error ? <Notice tone="danger" message={error} /> : null}
        {footer}
      </VStack>
    </View>
  );
}

/** A full-screen barcode scanner with a torch, and the states in which the camera is unavailable. */
export function ScannerScreen({ onClose = goBack, ...props }: ScannerScreenProps): ReactElement {
  const t = useStrings(scannerStrings);
  const tCommon = useStrings(commonStrings);
  const { system } = useDevice();
  const { status, requestPermission } = useCameraPermissionStatus();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);

  if (status === 'granted' && !hasCameraFailed) {
    return <LiveScanner {...props} onClose={onClose} onCameraError={() => setHasCameraFailed(true)} />;
  }

  const unavailableStates: Record<NonNullable<typeof status>, EmptyStateProps> = {
    askable: {
      icon: Camera,
      title: t('permissionTitle'),
      message: t('permissionAskable'),
      action: { label: t('allowCamera'), onPress: requestPermission },
    },
    blocked: {
      icon: CameraOff,
      tone: 'warning',
      title: t('permissionTitle'),
      message: t('permissionBlocked'),
      action: { label: tCommon('openSettings'), onPress: system.openSettings },
    },
    granted: {
      icon: CameraOff,
      tone: 'warning',
      title: t('cameraFailedTitle'),
      message: t('cameraFailedMessage'),
      action: { label: tCommon('retry'), onPress: () => setHasCameraFailed(false) },
    },
  };
  return (
    <Screen title={props.title} onBack={onClose} footer={status && props.footer}>
      {status && <EmptyState {...unavailableStates[status]} />}
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.hero },
  header: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm, backgroundColor: colors.scrim },
  title: { flex: 1 },
  viewfinder: { padding: SPACING.xxl },
  panel: {
    paddingTop: SPACING.xl,
    paddingHorizontal: SIZE.screenPadding,
    borderTopLeftRadius: RADIUS.hero,
    borderTopRightRadius: RADIUS.hero,
    backgroundColor: colors.surface,
  },
}));
