import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useDevice } from '../../device/context';
import type { PermissionStatus } from '../../device/permission';
import { commonStrings, useStrings } from '../../i18n';
import { Button, Card, HStack, IconTile, Notice, Text, VStack } from '../../ui';
import { useIsScreenVisible, useRuntime } from '../session';
import { registerPushToken } from './register-push-token';
import { notificationStrings } from './strings';

interface PushPermission {
  /** Null until the first read. */
  status: PermissionStatus | null;
  requestPermission(): Promise<void>;
}

/** Reads the permission whenever the screen becomes visible, because Settings or another screen can change it. */
function usePushPermission(): PushPermission {
  const device = useDevice();
  const { api } = useRuntime();
  const isVisible = useIsScreenVisible();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    if (isVisible) device.push.getPermission().then(setStatus, device.system.reportError);
  }, [device, isVisible]);

  async function requestPermission(): Promise<void> {
    setStatus(await device.push.requestPermission());
    void registerPushToken(device, api);
  }

  return { status, requestPermission };
}

function PermissionCard({
  onAllow,
  onDismiss,
}: {
  onAllow: () => Promise<void>;
  onDismiss?: () => void;
}): ReactElement {
  const t = useStrings(notificationStrings);
  const tCommon = useStrings(commonStrings);
  return (
    <Card>
      <HStack gap="md" align="flex-start">
        <IconTile icon={BellRing} />
        <VStack fills gap="none">
          <Text variant="bodyStrong">{t('permissionTitle')}</Text>
          <Text variant="caption" color="textMuted">
            {t('permissionMessage')}
          </Text>
        </VStack>
      </HStack>
      <HStack wraps>
        {onDismiss && <Button fills size="compact" variant="neutral" label={tCommon('notNow')} onPress={onDismiss} />}
        <Button fills size="compact" label={t('turnOn')} onPress={onAllow} />
      </HStack>
    </Card>
  );
}

/** Explains push on Home before the system asks, until the member answers. */
export function PushPermissionSection(): ReactNode {
  const { keyValueStore } = useDevice();
  const storageKey = `push-prompt-answered:${useRuntime().memberId}`;
  const { status, requestPermission } = usePushPermission();
  const [isAnswered, setIsAnswered] = useState(() => keyValueStore.getString(storageKey) !== undefined);
  if (status !== 'askable' || isAnswered) return null;

  function recordAnswer(): void {
    keyValueStore.set(storageKey, 'true');
    setIsAnswered(true);
  }

  // Android stays `askable` after a first refusal, so the request counts as an answer too.
  return <PermissionCard onAllow={() => requestPermission().then(recordAnswer)} onDismiss={recordAnswer} />;
}

/** Shows what the member must do before any push can arrive. */
export function PushPermissionNotice(): ReactNode {
  const t = useStrings(notificationStrings);
  const tCommon = useStrings(commonStrings);
  const { system } = useDevice();
  const { status, requestPermission } = usePushPermission();
  if (status === 'askable') return <PermissionCard onAllow={requestPermission} />;
  if (status !== 'blocked') return null;
  return (
    <Notice
      icon={BellOff}
      title={t('blockedTitle')}
      message={t('blockedMessage')}
      action={{ label: tCommon('openSettings'), onPress: system.openSettings }}
    />
  );
}
