import { router } from 'expo-router';
import Grip from 'lucide-react-native/icons/grip';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useAppState, useDevice } from '../../device/context';
import { useStrings } from '../../i18n';
import { Introduction, Row, RowGroup, Screen, SwitchRow } from '../../ui';
import { useAppLock } from '../lock/lock-gate';
import { useBiometricPrompt } from '../lock/pin-setup';
import { profileStrings } from './strings';

/** Checks again on each return to the app, because the member can enrol in Settings meanwhile. */
function useHasBiometrics(): boolean {
  const { biometrics } = useDevice();
  const appState = useAppState();
  const [hasBiometrics, setHasBiometrics] = useState(true);
  useEffect(() => {
    if (appState === 'active') void biometrics.isAvailable().then(setHasBiometrics);
  }, [biometrics, appState]);
  return hasBiometrics;
}

export function LockSettingsScreen(): ReactElement {
  const t = useStrings(profileStrings);
  const appLock = useAppLock();
  const { settings } = useStore(appLock.store);
  const authenticate = useBiometricPrompt();
  const hasBiometrics = useHasBiometrics();

  async function setUsesBiometrics(usesBiometrics: boolean): Promise<void> {
    appLock.setLockMethod(usesBiometrics && (await authenticate()) ? 'biometric' : 'pin');
  }

  return (
    <Screen title={t('appLock')}>
      <Introduction icon={LockKeyhole} message={t('lockIntroduction')} />
      <RowGroup>
        <Row
          icon={Grip}
          title={t('changePin')}
          caption={settings ? t('pinLength', { count: settings.pinLength }) : undefined}
          onPress={() => router.push('/profile/pin')}
        />
        {hasBiometrics ? (
          <SwitchRow
            icon={ScanFace}
            title={t('biometrics')}
            caption={t('biometricsDetail')}
            value={settings?.lockMethod === 'biometric'}
            onChange={(usesBiometrics) => void setUsesBiometrics(usesBiometrics)}
          />
        ) : (
          <Row icon={ScanFace} iconTone="neutral" title={t('biometrics')} caption={t('biometricsUnavailable')} />
        )}
      </RowGroup>
    </Screen>
  );
}
