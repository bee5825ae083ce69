import { listAssignedWorkOrdersEndpoint } from '@car-wash/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { commonStrings, useStrings } from '../../i18n';
import { RowGroup, Section } from '../../ui';
import { useEndpointQuery } from '../session';
import { WorkOrderRow } from './work-order-row';
import { workOrderStrings } from './work-order-strings';

const MAX_ROW_COUNT = 5;

/** Covers all of the member's sites, because a technician travels between them. */
export function AssignedWorkOrdersSection(): ReactNode {
  const t = useStrings(workOrderStrings);
  const tCommon = useStrings(commonStrings);
  const workOrders = useEndpointQuery(listAssignedWorkOrdersEndpoint, {}).data?.workOrders ?? [];
  if (workOrders.length === 0) return null;

  return (
    <Section title={t('yourJobs')} action={{ label: tCommon('seeAll'), onPress: () => router.push('/work-orders') }}>
      <RowGroup>
        {workOrders.slice(0, MAX_ROW_COUNT).map((workOrder) => (
          <WorkOrderRow key={workOrder.id} workOrder={workOrder} hidesAssignee />
        ))}
      </RowGroup>
    </Section>
  );
}
