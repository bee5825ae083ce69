import { listAssignedWorkOrdersEndpoint, type WorkOrder } from '@car-wash/domain';
import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { commonStrings, useStrings } from '../../i18n';
import { RowGroup, Section } from '../../ui';
import { useEndpointQuery, useMembership } from '../session';
import { useSiteEquipment } from './use-equipment';
import { WorkOrderRow } from './work-order-row';
import { workOrderStrings } from './work-order-strings';

const MAX_ROW_COUNT = 5;

interface WorkOrderSectionProps {
  title: string;
  workOrders?: WorkOrder[];
  listHref: Href;
}

function WorkOrderSection({ title, workOrders = [], listHref }: WorkOrderSectionProps): ReactNode {
  const tCommon = useStrings(commonStrings);
  if (workOrders.length === 0) return null;
  return (
    <Section title={title} action={{ label: tCommon('seeAll'), onPress: () => router.push(listHref) }}>
      <RowGroup>
        {workOrders.slice(0, MAX_ROW_COUNT).map((workOrder) => (
          <WorkOrderRow key={workOrder.id} workOrder={workOrder} hidesAssignee />
        ))}
      </RowGroup>
    </Section>
  );
}

/** Covers all of the member's sites, because a technician travels between them. */
export function AssignedWorkOrdersSection(): ReactNode {
  const t = useStrings(workOrderStrings);
  const workOrders = useEndpointQuery(listAssignedWorkOrdersEndpoint, {}).data?.workOrders;
  return <WorkOrderSection title={t('yourJobs')} workOrders={workOrders} listHref="/work-orders?view=mine" />;
}

function UnassignedWorkOrders(): ReactNode {
  const t = useStrings(workOrderStrings);
  const workOrders = useSiteEquipment().data?.workOrders.filter(({ assignee }) => assignee === null);
  return <WorkOrderSection title={t('unassignedJobs')} workOrders={workOrders} listHref="/work-orders" />;
}

/** Shows a technician the work orders of the current site that nobody has taken. */
export function UnassignedWorkOrdersSection(): ReactNode {
  return useMembership().member.isTechnician && <UnassignedWorkOrders />;
}
