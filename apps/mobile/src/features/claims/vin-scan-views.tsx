import { formatVehicleName, validateVin } from '@car-wash/domain';
import Keyboard from 'lucide-react-native/icons/keyboard';
import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDevice } from '../../device/context';
import type { BarcodeFormat } from '../../device/scanner';
import { useStrings } from '../../i18n';
import { Button, Card, HStack, Introduction, Notice, Sheet, Text } from '../../ui';
import { ScannerScreen } from '../scanner';
import { claimStrings } from './strings';
import { suggestCurrentVehicle } from './use-claim-form';
import type { VinScan } from './use-vin-scan';
import { VinPill } from './vehicle-row';

const VIN_BARCODE_FORMATS: BarcodeFormat[] = ['code39', 'code128', 'datamatrix', 'qr', 'pdf417'];

export function VinBarcodeScreen({ scan }: { scan: VinScan }): ReactElement {
  const t = useStrings(claimStrings);
  const hasRejectedBarcode = scan.state.status === 'scanning_barcode' && scan.state.hasRejectedBarcode;
  return (
    <ScannerScreen
      title={t('scanTitle')}
      instruction={t('scanInstruction')}
      formats={VIN_BARCODE_FORMATS}
      frameShape="wide"
      error={hasRejectedBarcode ? t('barcodeIsNotVin') : undefined}
      onScan={scan.handleBarcode}
      onClose={scan.close}
      footer={<Button variant="secondary" icon={Keyboard} label={t('typeVin')} onPress={scan.switchToTyping} />}
    />
  );
}

function ScannedVin({ vin }: { vin: string }): ReactElement {
  const t = useStrings(claimStrings);
  const { make, modelYear } = suggestCurrentVehicle(vin, useDevice().systemClock);
  const vehicleName = formatVehicleName({ modelYear, make: make ?? '', model: '' });
  return (
    <>
      <Card style={styles.card}>
        <Text
          variant="heading"
          isTabular
          aria-label={[...vin].join(' ')}
          maxFontSizeMultiplier={1.2}
          style={styles.vin}
        >
          {vin}
        </Text>
        <HStack wraps justify="center">
          {vehicleName ? <Text color="textMuted">{vehicleName}</Text> : null}
          <VinPill vin={vin} />
        </HStack>
      </Card>
      {validateVin(vin).status === 'valid' ? (
        <Text variant="caption" color="textMuted" isCentered>
          {t('confirmVinMessage')}
        </Text>
      ) : (
        <Notice message={t('vinMismatch')} />
      )}
    </>
  );
}

/** The outcome of a scan. No scanned VIN enters the form until the member confirms it here. */
export function VinScanSheet({ scan, onVin }: { scan: VinScan; onVin: (vin: string) => void }): ReactNode {
  const t = useStrings(claimStrings);
  const { state } = scan;

  if (state.status === 'found') {
    const acceptVin = (continueWith: () => void): void => {
      onVin(state.vin);
      continueWith();
    };
    const scanAgain = state.source === 'barcode' ? scan.openBarcodeScanner : scan.scanPhoto;
    const footer = (
      <>
        <HStack wraps align="stretch">
          <Button fills variant="neutral" label={t('scanAgain')} onPress={scanAgain} />
          <Button fills variant="neutral" label={t('correctVin')} onPress={() => acceptVin(scan.switchToTyping)} />
        </HStack>
        <Button label={t('useVin')} onPress={() => acceptVin(scan.close)} />
      </>
    );
    return (
      <Sheet title={t('confirmVinTitle')} onClose={scan.close} footer={footer}>
        <ScannedVin vin={state.vin} />
      </Sheet>
    );
  }

  if (state.status !== 'not_found') return null;
  const footer = (
    <>
      <Button variant="secondary" icon={Keyboard} label={t('typeVin')} onPress={scan.switchToTyping} />
      <Button label={t('scanAgain')} onPress={scan.scanPhoto} />
    </>
  );
  return (
    <Sheet title={t('noVinTitle')} onClose={scan.close} footer={footer}>
      <Introduction icon={ScanText} message={t('noVinMessage')} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center' },
  vin: { fontSize: 20, letterSpacing: 1 },
});
