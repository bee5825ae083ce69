import ScanFace from 'lucide-react-native/icons/scan-face';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useDevice } from '../../device/context';
import { commonStrings, useStrings } from '../../i18n';
import { Button, TextButton, useFeedback } from '../../ui';
import { sessionStrings, useSignOut } from '../session';
import { MAX_PIN_LENGTH, MIN_PIN_LENGTH, type LockMethod } from './app-lock';
import { PinPad } from './pin-pad';
import { lockStrings } from './strings';

/** Asks for a new PIN twice. */
export function PinSetup({
  onComplete,
  footer,
}: {
  onComplete: (pin: string) => void;
  footer?: ReactNode;
}): ReactElement {
  const t = useStrings(lockStrings);
  const tCommon = useStrings(commonStrings);
  const { system } = useDevice();
  const [pin, setPin] = useState('');
  const [chosenPin, setChosenPin] = useState<string | null>(null);
  const [hasMismatch, setHasMismatch] = useState(false);

  function choosePin(): void {
    setChosenPin(pin);
    setHasMismatch(false);
    setPin('');
  }

  function restartSetup(): void {
    setChosenPin(null);
    setPin('');
  }

  function changeRepeatedPin(repeatedPin: string): void {
    if (chosenPin === null || repeatedPin.length > chosenPin.length) return;
    setPin(repeatedPin);
    if (repeatedPin === chosenPin) {
      onComplete(chosenPin);
    } else if (repeatedPin.length === chosenPin.length) {
      system.playHaptic('error');
      setHasMismatch(true);
      restartSetup();
    }
  }

  if (chosenPin !== null) {
    return (
      <PinPad
        title={t('repeatPin')}
        message={t('repeatPinDetail')}
        pin={pin}
        dotCount={chosenPin.length}
        onChange={changeRepeatedPin}
        footer={
          <>
            <Button variant="onHero" label={t('startOver')} onPress={restartSetup} />
            {footer}
          </>
        }
      />
    );
  }
  return (
    <PinPad
      title={t('choosePin')}
      message={t(hasMismatch ? 'pinMismatch' : 'choosePinDetail')}
      isError={hasMismatch}
      pin={pin}
      dotCount={Math.max(MIN_PIN_LENGTH, pin.length)}
      onChange={(typedPin) => setPin(typedPin.slice(0, MAX_PIN_LENGTH))}
      footer={
        <>
          <Button
            variant="accent"
            label={tCommon('continue')}
            isDisabled={pin.length < MIN_PIN_LENGTH}
            onPress={choosePin}
          />
          {footer}
        </>
      }
    />
  );
}

export function useBiometricPrompt(): () => Promise<boolean> {
  const t = useStrings(lockStrings);
  const { biometrics } = useDevice();
  return async () =>
    (await biometrics.isAvailable()) &&
    biometrics.authenticate({ message: t('biometricPrompt'), cancelLabel: t('usePin') });
}

/** The first-time setup: a PIN, then the offer of biometrics where the phone has them. */
export function LockSetup({ onComplete }: { onComplete: (pin: string, lockMethod: LockMethod) => void }): ReactElement {
  const t = useStrings(lockStrings);
  const tSession = useStrings(sessionStrings);
  const signOut = useSignOut();
  const { biometrics } = useDevice();
  const { confirm } = useFeedback();
  const authenticate = useBiometricPrompt();

  async function completeSetup(pin: string): Promise<void> {
    const offer = {
      icon: ScanFace,
      title: t('biometricsTitle'),
      message: t('biometricsDetail'),
      confirmLabel: t('useBiometrics'),
      cancelLabel: t('pinOnly'),
    };
    const usesBiometrics = (await biometrics.isAvailable()) && (await confirm(offer)) && (await authenticate());
    onComplete(pin, usesBiometrics ? 'biometric' : 'pin');
  }

  return (
    <PinSetup
      onComplete={(pin) => void completeSetup(pin)}
      footer={<TextButton label={tSession('signOut')} color="onHeroMuted" onPress={signOut} />}
    />
  );
}
