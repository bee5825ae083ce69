import {
  assetFieldsSchema,
  createAssetEndpoint,
  setAssetArchivedEndpoint,
  updateAssetEndpoint,
  type Asset,
  type AssetFields,
} from '@car-wash/domain';
import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useState, type ReactElement } from 'react';
import { useDevice } from '../../device/context';
import { commonStrings, useStrings } from '../../i18n';
import {
  ArchiveRow,
  Chip,
  FormField,
  FormScreen,
  goBack,
  HStack,
  QueryGate,
  Row,
  RowGroup,
  TextField,
  useCloseScreen,
  useCurrentScreenCheck,
  useFeedback,
  useZodForm,
  VStack,
  type BoundField,
} from '../../ui';
import { PhotoField } from '../photos';
import { RoleGuard, useCurrentSite, useRuntime, useSiteName } from '../session';
import { equipmentStrings } from './strings';
import { EQUIPMENT_QUERIES, useAssetDetail, useSiteEquipment } from './use-equipment';

const MAX_SUGGESTED_TYPE_COUNT = 8;

function TypeField({ siteId, ...field }: BoundField<string> & { siteId: string }): ReactElement {
  const t = useStrings(equipmentStrings);
  const usedTypes = [...new Set(useSiteEquipment(siteId).data?.assets.map(({ type }) => type))];
  return (
    <VStack>
      <TextField {...field} label={t('type')} placeholder={t('typeExample')} hint={t('typeHint')} />
      {usedTypes.length > 0 && (
        <HStack wraps>
          {usedTypes.slice(0, MAX_SUGGESTED_TYPE_COUNT).map((type) => (
            <Chip key={type} label={type} isSelected={type === field.value} onPress={() => field.onChange(type)} />
          ))}
        </HStack>
      )}
    </VStack>
  );
}

function ArchiveSection({ asset }: { asset: Asset }): ReactElement {
  const t = useStrings(equipmentStrings);
  const tCommon = useStrings(commonStrings);
  const { writeOnline } = useRuntime();
  const closeScreen = useCloseScreen();

  async function setArchived(isArchived: boolean): Promise<void> {
    await writeOnline(setAssetArchivedEndpoint, { assetId: asset.id, isArchived }, EQUIPMENT_QUERIES);
    closeScreen(tCommon('saved'));
  }

  return (
    <RowGroup>
      {asset.isArchived ? (
        <Row icon={ArchiveRestore} title={t('restore')} trailing={null} onPress={() => setArchived(false)} />
      ) : (
        <ArchiveRow
          label={t('archive')}
          question={t('archiveTitle')}
          message={t('archiveMessage')}
          onArchive={() => setArchived(true)}
        />
      )}
    </RowGroup>
  );
}

/** Edits `asset`, or adds one to `siteId`. */
function AssetForm({ siteId, asset }: { siteId: string; asset?: Asset }): ReactElement {
  const t = useStrings(equipmentStrings);
  const tCommon = useStrings(commonStrings);
  const getSiteName = useSiteName();
  const { writeOnline, uploads } = useRuntime();
  const { showSuccess } = useFeedback();
  const isCurrentScreen = useCurrentScreenCheck();
  const [newAssetId] = useState(useDevice().system.generateUuid);
  const { name = '', type = '', serial = '', photo = null } = asset ?? {};
  const form = useZodForm(assetFieldsSchema, { name, type, serial, photoKey: photo?.key ?? null });

  async function saveAsset(fields: AssetFields): Promise<void> {
    if (fields.photoKey !== null && fields.photoKey !== photo?.key) await uploads.waitForUploads([fields.photoKey]);
    if (asset) {
      await writeOnline(updateAssetEndpoint, { assetId: asset.id, ...fields }, EQUIPMENT_QUERIES);
      if (isCurrentScreen()) goBack();
    } else {
      await writeOnline(createAssetEndpoint, { assetId: newAssetId, siteId, ...fields }, EQUIPMENT_QUERIES);
      if (isCurrentScreen()) router.replace(`/equipment/${newAssetId}`);
    }
    showSuccess(asset ? tCommon('saved') : t('assetAdded'));
  }

  return (
    <FormScreen
      needsConnection
      title={t(asset ? 'editAsset' : 'addAsset')}
      subtitle={getSiteName(siteId)}
      form={form}
      submitLabel={tCommon('save')}
      onSubmit={saveAsset}
    >
      <FormField form={form} name="name">
        {(field) => (
          <TextField
            {...field}
            label={t('name')}
            placeholder={t('nameExample')}
            returnKeyType="next"
            onSubmitEditing={() => form.setFocus('type')}
          />
        )}
      </FormField>
      <FormField form={form} name="type">
        {(field) => <TypeField {...field} siteId={siteId} />}
      </FormField>
      <FormField form={form} name="serial">
        {(field) => (
          <TextField {...field} label={t('serial')} isOptional autoCapitalize="characters" autoCorrect={false} />
        )}
      </FormField>
      <FormField form={form} name="photoKey">
        {(field) => (
          <PhotoField
            {...field}
            value={field.value === null ? [] : [field.value]}
            onChange={(keys) => field.onChange(keys[0] ?? null)}
            label={t('photo')}
            isOptional
            entity="asset"
            maxCount={1}
            allowsLibrary
            savedPhotos={photo ? [photo] : []}
            captureId={`asset:${asset?.id ?? 'new'}`}
          />
        )}
      </FormField>
      {asset && <ArchiveSection asset={asset} />}
    </FormScreen>
  );
}

export function NewAssetScreen(): ReactElement {
  const { site } = useCurrentSite();
  return (
    <RoleGuard minimumRole="manager">
      <AssetForm siteId={site.id} />
    </RoleGuard>
  );
}

export function EditAssetScreen(): ReactElement {
  const t = useStrings(equipmentStrings);
  return (
    <RoleGuard minimumRole="manager">
      <QueryGate query={useAssetDetail()} title={t('editAsset')}>
        {({ asset }) => <AssetForm siteId={asset.siteId} asset={asset} />}
      </QueryGate>
    </RoleGuard>
  );
}
