import {
  createLocalPhoto,
  createWorkOrderEndpoint,
  type Equipment,
  type ParsedEndpointInput,
  type WorkOrder,
} from '@car-wash/domain';
import { router, useLocalSearchParams } from 'expo-router';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useStrings } from '../../i18n';
import {
  Field,
  FormField,
  FormScreen,
  QueryGate,
  RowGroup,
  Screen,
  SelectField,
  useBackOverride,
  useFeedback,
} from '../../ui';
import { PhotoField } from '../photos';
import { RestoredDraftNotice, useCurrentSite, useDraftForm, useRuntime } from '../session';
import { AssetPicture, NoAssetsState } from './asset-parts';
import { createWorkOrderCommand } from './commands';
import { LabelScanner } from './scan-label-screen';
import { equipmentStrings } from './strings';
import { useAssetDetail, useSiteEquipment } from './use-equipment';
import { useWorkOrderBuilder } from './use-work-order-actions';
import { WorkOrderFormFields } from './work-order-fields';
import { WorkOrderRow } from './work-order-row';
import { workOrderStrings } from './work-order-strings';

const formSchema = createWorkOrderEndpoint.input.omit({ workOrderId: true });
type FormValues = Omit<ParsedEndpointInput<typeof createWorkOrderEndpoint>, 'workOrderId'>;

function ReportedWorkOrders({ workOrders }: { workOrders: WorkOrder[] }): ReactNode {
  const t = useStrings(workOrderStrings);
  if (workOrders.length === 0) return null;
  return (
    <Field label={t('alreadyReported')} hint={t('alreadyReportedHint')}>
      <RowGroup>
        {workOrders.map((workOrder) => (
          <WorkOrderRow key={workOrder.id} workOrder={workOrder} hidesAsset />
        ))}
      </RowGroup>
    </Field>
  );
}

function NewWorkOrderForm({ equipment, assetId }: { equipment: Equipment; assetId?: string }): ReactElement {
  const t = useStrings(workOrderStrings);
  const tEquipment = useStrings(equipmentStrings);
  const { site } = useCurrentSite();
  const { outbox } = useRuntime();
  const { showSuccess } = useFeedback();
  const buildWorkOrder = useWorkOrderBuilder();
  const draftKey = `work-order:new:${assetId ?? site.id}`;
  const defaultValues = { assetId: assetId ?? '', title: '', description: '', priority: 'normal' as const };
  const form = useDraftForm(draftKey, formSchema, { ...defaultValues, photoKeys: [] });

  const selectedAssetId = useWatch({ control: form.control, name: 'assetId' });
  const assets = equipment.assets.filter(({ id, isArchived }) => !isArchived || id === selectedAssetId);
  const [isScanning, setIsScanning] = useState(false);
  const closeScanner = (): void => setIsScanning(false);
  useBackOverride(isScanning ? closeScanner : undefined);

  function selectScannedAsset(scannedAssetId: string): void {
    closeScanner();
    if (assets.some(({ id }) => id === scannedAssetId)) {
      form.setValue('assetId', scannedAssetId, { shouldDirty: true, shouldValidate: true });
    } else {
      // An asset of another site has its own form. This one stays below it, with its input.
      router.push(`/work-orders/new?assetId=${scannedAssetId}`);
    }
  }

  function submitWorkOrder({ photoKeys, ...fields }: FormValues): void {
    const asset = assets.find(({ id }) => id === fields.assetId);
    if (!asset) throw new Error(`assetId=${fields.assetId} is not among the form's assets`);
    const workOrder = buildWorkOrder(asset, { ...fields, photos: photoKeys.map(createLocalPhoto) });
    const input = { ...fields, workOrderId: workOrder.id, photoKeys };
    outbox.enqueue(createWorkOrderCommand, input, { metadata: { workOrder } });
    showSuccess(t('sent'));
    router.replace(`/work-orders/${workOrder.id}`);
  }

  if (isScanning) {
    return <LabelScanner onAssetScanned={selectScannedAsset} onChooseFromList={closeScanner} onClose={closeScanner} />;
  }
  if (assets.length === 0) {
    return (
      <Screen title={t('newWorkOrder')} subtitle={site.name}>
        <NoAssetsState />
      </Screen>
    );
  }
  const assetOptions = assets.map((asset) => ({
    value: asset.id,
    label: asset.name,
    caption: asset.type,
    leading: <AssetPicture asset={asset} />,
  }));
  return (
    <FormScreen
      hasDraft
      title={t('newWorkOrder')}
      subtitle={assetId ? undefined : site.name}
      actions={[!assetId && { icon: ScanQrCode, label: tEquipment('scanLabel'), onPress: () => setIsScanning(true) }]}
      form={form}
      submitLabel={t('send')}
      onSubmit={submitWorkOrder}
    >
      <RestoredDraftNotice isRestored={form.isRestored} onDiscard={form.discardDraft} />
      <FormField form={form} name="assetId">
        {(field) => <SelectField {...field} label={t('asset')} options={assetOptions} />}
      </FormField>
      <ReportedWorkOrders workOrders={equipment.workOrders.filter((other) => other.assetId === selectedAssetId)} />
      <WorkOrderFormFields form={form} />
      <FormField form={form} name="photoKeys">
        {(field) => <PhotoField {...field} label={t('photos')} isOptional entity="work-order" captureId={draftKey} />}
      </FormField>
    </FormScreen>
  );
}

function SiteWorkOrderForm(): ReactElement {
  const t = useStrings(workOrderStrings);
  return (
    <QueryGate query={useSiteEquipment()} title={t('newWorkOrder')}>
      {(equipment) => <NewWorkOrderForm equipment={equipment} />}
    </QueryGate>
  );
}

function AssetWorkOrderForm(): ReactElement {
  const t = useStrings(workOrderStrings);
  return (
    <QueryGate query={useAssetDetail()} title={t('newWorkOrder')}>
      {(detail) => <NewWorkOrderForm equipment={detail} assetId={detail.asset.id} />}
    </QueryGate>
  );
}

/** With an `assetId` parameter, the form is for that asset, which can be at another site than the current one. */
export function NewWorkOrderScreen(): ReactElement {
  const { assetId } = useLocalSearchParams<{ assetId?: string }>();
  return assetId ? <AssetWorkOrderForm /> : <SiteWorkOrderForm />;
}
