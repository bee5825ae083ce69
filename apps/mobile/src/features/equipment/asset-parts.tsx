import { getAssetLabelsEndpoint, type Asset } from '@car-wash/domain';
import { router } from 'expo-router';
import Cog from 'lucide-react-native/icons/cog';
import Plus from 'lucide-react-native/icons/plus';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import { useDevice } from '../../device/context';
import { useStrings } from '../../i18n';
import { Button, EmptyState, IconTile, SIZE } from '../../ui';
import { PhotoThumbnail } from '../photos';
import { useIsManager, useRuntime } from '../session';
import { StarterContentButton } from '../starter-content/starter-content-button';
import { equipmentStrings } from './strings';

export function AssetPicture({ asset, size = SIZE.leading }: { asset: Asset; size?: number }): ReactElement {
  if (asset.photo) return <PhotoThumbnail photo={asset.photo} size={size} />;
  return <IconTile icon={Cog} tone={asset.isArchived ? 'neutral' : 'primary'} size={size} />;
}

export function NoAssetsState(): ReactElement {
  const t = useStrings(equipmentStrings);
  const addAction = { label: t('addAsset'), icon: Plus, onPress: () => router.push('/equipment/new') };
  return useIsManager() ? (
    <EmptyState icon={Cog} title={t('noAssets')} action={addAction}>
      <StarterContentButton category="equipment" />
    </EmptyState>
  ) : (
    <EmptyState icon={Cog} title={t('noAssets')} message={t('askManager')} />
  );
}

/** Opens the share sheet, which offers printing, with the labels of a site or of one asset. */
export function PrintLabelsButton({ siteId, assetId }: { siteId: string; assetId?: string }): ReactElement {
  const t = useStrings(equipmentStrings);
  const { api } = useRuntime();
  const { system } = useDevice();
  return (
    <Button
      variant="secondary"
      size="compact"
      icon={Printer}
      label={t(assetId ? 'printLabel' : 'printLabels')}
      onPress={async () => system.shareFile(await api.call(getAssetLabelsEndpoint, { siteId, assetId }))}
    />
  );
}
