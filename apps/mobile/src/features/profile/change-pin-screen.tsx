import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useDevice } from '../../device/context';
import { commonStrings, useStrings } from '../../i18n';
import { goBack, TextButton, useFeedback } from '../../ui';
import { MAX_PIN_ATTEMPTS } from '../lock/app-lock';
import { useAppLock } from '../lock/lock-gate';
import { PinPad } from '../lock/pin-pad';
import { PinSetup } from '../lock/pin-setup';
import { lockStrings } from '../lock/strings';
import { profileStrings } from './strings';

/** Asks for the current PIN first. A wrong one counts toward `MAX_PIN_ATTEMPTS`. */
export function ChangePinScreen(): ReactNode {
  const t = useStrings(profileStrings);
  const tLock = useStrings(lockStrings);
  const tCommon = useStrings(commonStrings);
  const { system } = useDevice();
  const { showSuccess } = useFeedback();
  const appLock = useAppLock();
  const { settings } = useStore(appLock.store);
  const [currentPin, setCurrentPin] = useState('');
  const [isVerified, setIsVerified] = useState(false);
  if (!settings) return null;

  const { lockMethod, pinLength, failedAttemptCount } = settings;
  const cancelButton = <TextButton label={tCommon('cancel')} color="onHeroMuted" onPress={goBack} />;

  function changeCurrentPin(pin: string): void {
    if (pin.length < pinLength) return setCurrentPin(pin);
    setCurrentPin('');
    if (appLock.submitPin(pin)) setIsVerified(true);
    else system.playHaptic('error');
  }

  function savePin(pin: string): void {
    appLock.setPin(pin, lockMethod);
    showSuccess(t('pinChanged'));
    goBack();
  }

  if (isVerified) return <PinSetup onComplete={savePin} footer={cancelButton} />;
  const hasFailed = failedAttemptCount > 0;
  return (
    <PinPad
      title={tLock('enterPin')}
      message={hasFailed ? tLock('wrongPin', { count: MAX_PIN_ATTEMPTS - failedAttemptCount }) : t('currentPinDetail')}
      isError={hasFailed}
      pin={currentPin}
      dotCount={pinLength}
      onChange={changeCurrentPin}
      footer={cancelButton}
    />
  );
}
