import { workOrderFieldsSchema, type WorkOrder, type WorkOrderFields } from '@car-wash/domain';
import type { ReactElement } from 'react';
import { commonStrings, useStrings } from '../../i18n';
import { FormScreen, goBack, QueryGate, useZodForm } from '../../ui';
import { useWorkOrder } from './use-equipment';
import { useWorkOrderActions } from './use-work-order-actions';
import { WorkOrderFormFields } from './work-order-fields';
import { workOrderStrings } from './work-order-strings';

function EditWorkOrderForm({ workOrder }: { workOrder: WorkOrder }): ReactElement {
  const t = useStrings(workOrderStrings);
  const tCommon = useStrings(commonStrings);
  const { saveFields } = useWorkOrderActions(workOrder);
  const { title, description, priority } = workOrder;
  const form = useZodForm(workOrderFieldsSchema, { title, description, priority });

  function submitFields(fields: WorkOrderFields): void {
    saveFields(fields);
    goBack();
  }

  return (
    <FormScreen
      title={t('editWorkOrder')}
      subtitle={workOrder.assetName}
      form={form}
      submitLabel={tCommon('save')}
      onSubmit={submitFields}
    >
      <WorkOrderFormFields form={form} />
    </FormScreen>
  );
}

export function EditWorkOrderScreen(): ReactElement {
  const t = useStrings(workOrderStrings);
  return (
    <QueryGate query={useWorkOrder()} title={t('editWorkOrder')}>
      {(workOrder) => <EditWorkOrderForm workOrder={workOrder} />}
    </QueryGate>
  );
}
