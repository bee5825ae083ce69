import { parseAssetLink } from '@car-wash/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useStrings } from '../../i18n';
import { Button } from '../../ui';
import { ScannerScreen } from '../scanner';
import { equipmentStrings } from './strings';

interface LabelScannerProps {
  onAssetScanned: (assetId: string) => void;
  onChooseFromList: () => void;
  /** Defaults to back navigation. */
  onClose?: () => void;
}

export function LabelScanner({ onAssetScanned, onChooseFromList, onClose }: LabelScannerProps): ReactElement {
  const t = useStrings(equipmentStrings);
  const [hasOtherCode, setHasOtherCode] = useState(false);

  function handleScan(scannedText: string): void {
    const assetId = parseAssetLink(scannedText);
    if (assetId === null) setHasOtherCode(true);
    else onAssetScanned(assetId);
  }

  return (
    <ScannerScreen
      title={t('scanLabel')}
      instruction={t('scanInstruction')}
      formats={['qr']}
      frameShape="square"
      error={hasOtherCode ? t('notALabel') : undefined}
      onScan={handleScan}
      onClose={onClose}
      footer={<Button variant="secondary" label={t('chooseFromList')} onPress={onChooseFromList} />}
    />
  );
}

export function ScanLabelScreen(): ReactElement {
  return (
    <LabelScanner
      onAssetScanned={(assetId) => router.replace(`/equipment/${assetId}`)}
      onChooseFromList={() => router.dismissTo('/equipment')}
    />
  );
}
