import {
  archivePmPlanEndpoint,
  canWorkOnEquipment,
  createPmPlanEndpoint,
  decimalTextSchema,
  pmPlanFieldsSchema,
  updatePmPlanEndpoint,
  type Asset,
  type PmPlan,
  type PmPlanFields,
} from '@car-wash/domain';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useDevice } from '../../device/context';
import { commonStrings, useFormat, useStrings } from '../../i18n';
import {
  ArchiveRow,
  DateField,
  FormField,
  FormScreen,
  QueryGate,
  RowGroup,
  TextField,
  useCloseScreen,
  useZodForm,
} from '../../ui';
import { MemberField, RoleGuard, useRuntime, useSiteMembers } from '../session';
import { equipmentStrings } from './strings';
import { EQUIPMENT_QUERIES, useAssetDetail, type AssetDetail } from './use-equipment';

const DEFAULT_INTERVAL_DAYS = 30;

const formSchema = pmPlanFieldsSchema.extend({
  everyDays: decimalTextSchema.pipe(pmPlanFieldsSchema.shape.everyDays),
});

/** Edits `plan`, or adds one to `asset`. */
function PmPlanForm({ asset, plan }: { asset: Asset; plan?: PmPlan }): ReactElement {
  const t = useStrings(equipmentStrings);
  const tCommon = useStrings(commonStrings);
  const format = useFormat();
  const { writeOnline } = useRuntime();
  const closeScreen = useCloseScreen();
  const members = useSiteMembers(asset.siteId).filter(canWorkOnEquipment);
  const [newPlanId] = useState(useDevice().system.generateUuid);
  const form = useZodForm(formSchema, {
    title: plan?.title ?? '',
    instructions: plan?.instructions ?? '',
    everyDays: String(plan?.everyDays ?? DEFAULT_INTERVAL_DAYS),
    nextDue: plan?.nextDue ?? format.getToday(),
    defaultAssigneeId: plan?.defaultAssignee?.id ?? null,
  });

  async function savePlan(fields: PmPlanFields): Promise<void> {
    if (plan) await writeOnline(updatePmPlanEndpoint, { pmPlanId: plan.id, ...fields }, EQUIPMENT_QUERIES);
    else
      await writeOnline(createPmPlanEndpoint, { pmPlanId: newPlanId, assetId: asset.id, ...fields }, EQUIPMENT_QUERIES);
    closeScreen(tCommon('saved'));
  }

  async function archivePlan(pmPlanId: string): Promise<void> {
    await writeOnline(archivePmPlanEndpoint, { pmPlanId }, EQUIPMENT_QUERIES);
    closeScreen(t('planArchived'));
  }

  return (
    <FormScreen
      needsConnection
      title={t(plan ? 'editPlan' : 'newPlan')}
      subtitle={asset.name}
      form={form}
      submitLabel={tCommon('save')}
      onSubmit={savePlan}
    >
      <FormField form={form} name="title">
        {(field) => (
          <TextField
            {...field}
            label={t('planTitle')}
            placeholder={t('planTitleExample')}
            returnKeyType="next"
            onSubmitEditing={() => form.setFocus('instructions')}
          />
        )}
      </FormField>
      <FormField form={form} name="instructions">
        {(field) => <TextField {...field} label={t('instructions')} isOptional multiline />}
      </FormField>
      <FormField form={form} name="everyDays">
        {(field) => (
          <TextField {...field} label={t('interval')} hint={t('intervalHint')} inputMode="numeric" unit={t('days')} />
        )}
      </FormField>
      <FormField form={form} name="nextDue">
        {(field) => <DateField {...field} label={t('nextDue')} hint={t('nextDueHint')} />}
      </FormField>
      <FormField form={form} name="defaultAssigneeId">
        {(field) => (
          <MemberField {...field} label={t('defaultAssignee')} members={members} nobodyLabel={t('anyTechnician')} />
        )}
      </FormField>
      {plan && (
        <RowGroup>
          <ArchiveRow
            label={t('archivePlan')}
            question={t('archivePlanTitle')}
            message={t('archivePlanMessage')}
            onArchive={() => archivePlan(plan.id)}
          />
        </RowGroup>
      )}
    </FormScreen>
  );
}

function PmPlanLookup({
  detail: { asset, pmPlans },
  pmPlanId,
}: {
  detail: AssetDetail;
  pmPlanId?: string;
}): ReactElement {
  // Archiving removes the plan from `pmPlans` before the form has closed.
  const [plan] = useState(pmPlans.find(({ id }) => id === pmPlanId));
  return pmPlanId && !plan ? <Redirect href={`/equipment/${asset.id}`} /> : <PmPlanForm asset={asset} plan={plan} />;
}

export function PmPlanFormScreen(): ReactElement {
  const t = useStrings(equipmentStrings);
  const { pmPlanId } = useLocalSearchParams<{ pmPlanId?: string }>();

  return (
    <RoleGuard minimumRole="manager">
      <QueryGate query={useAssetDetail()} title={t(pmPlanId ? 'editPlan' : 'newPlan')}>
        {(detail) => <PmPlanLookup detail={detail} pmPlanId={pmPlanId} />}
      </QueryGate>
    </RoleGuard>
  );
}
