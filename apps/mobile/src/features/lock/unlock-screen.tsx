import ScanFace from 'lucide-react-native/icons/scan-face';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useDevice } from '../../device/context';
import { useStrings } from '../../i18n';
import { Button, Text, TextButton } from '../../ui';
import { useMembership, useSessionManager } from '../session';
import { MAX_PIN_ATTEMPTS, type AppLock, type LockSettings } from './app-lock';
import { PinPad } from './pin-pad';
import { useBiometricPrompt } from './pin-setup';
import { lockStrings } from './strings';

function ForgotPinAction({ appLock }: { appLock: AppLock }): ReactElement {
  const t = useStrings(lockStrings);
  const { signOut } = useSessionManager();
  const [isExplained, setIsExplained] = useState(false);

  function resetPin(): void {
    signOut('chosen');
    appLock.deletePin();
  }

  if (!isExplained)
    return <TextButton label={t('forgotPin')} color="onHeroMuted" onPress={() => setIsExplained(true)} />;
  return (
    <>
      <Text variant="caption" color="onHeroMuted" isCentered>
        {t('forgotPinDetail')}
      </Text>
      <Button variant="onHero" label={t('signInAgain')} onPress={resetPin} />
    </>
  );
}

export function UnlockScreen({ appLock, settings }: { appLock: AppLock; settings: LockSettings }): ReactElement {
  const t = useStrings(lockStrings);
  const { system } = useDevice();
  const { member } = useMembership();
  const authenticate = useBiometricPrompt();
  const [pin, setPin] = useState('');
  const { lockMethod, pinLength, failedAttemptCount } = settings;

  async function unlockWithBiometrics(): Promise<void> {
    if (lockMethod === 'biometric' && (await authenticate())) appLock.unlock();
  }
  const promptOnMount = useEffectEvent(unlockWithBiometrics);
  useEffect(() => void promptOnMount(), []);

  function changePin(typedPin: string): void {
    if (typedPin.length < pinLength) return setPin(typedPin);
    setPin('');
    if (!appLock.submitPin(typedPin)) system.playHaptic('error');
  }

  return (
    <PinPad
      title={t('enterPin')}
      message={failedAttemptCount > 0 ? t('wrongPin', { count: MAX_PIN_ATTEMPTS - failedAttemptCount }) : member.name}
      isError={failedAttemptCount > 0}
      pin={pin}
      dotCount={pinLength}
      onChange={changePin}
      extraKey={
        lockMethod === 'biometric'
          ? { label: t('useBiometrics'), icon: ScanFace, onPress: unlockWithBiometrics }
          : undefined
      }
      footer={<ForgotPinAction appLock={appLock} />}
    />
  );
}
