import { parseAssetLink } from '@car-wash/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useStrings } from '../../i18n';
import { Button } from '../../ui';
import { ScannerScreen } from '../scanner';
import { equipmentStrings } from './strings';

/** Opens the scanned asset or, with `purpose=report`, the work order form for it. */
export function ScanLabelScreen(): ReactElement {
  const t = useStrings(equipmentStrings);
  const isReporting = useLocalSearchParams<{ purpose?: string }>().purpose === 'report';
  const [hasOtherCode, setHasOtherCode] = useState(false);

  function openAsset(scannedText: string): void {
    const assetId = parseAssetLink(scannedText);
    if (assetId === null) setHasOtherCode(true);
    else router.replace(isReporting ? `/work-orders/new?assetId=${assetId}` : `/equipment/${assetId}`);
  }

  return (
    <ScannerScreen
      title={t('scanLabel')}
      instruction={t('scanInstruction')}
      formats={['qr']}
      frameShape="square"
      error={hasOtherCode ? t('notALabel') : undefined}
      onScan={openAsset}
      footer={
        <Button
          variant="secondary"
          label={t('chooseFromList')}
          onPress={() => router.dismissTo(isReporting ? '/work-orders/new' : '/equipment')}
        />
      }
    />
  );
}
