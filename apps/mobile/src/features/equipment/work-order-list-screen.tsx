import {
  canWorkOnEquipment,
  compareWorkOrders,
  listAssignedWorkOrdersEndpoint,
  listClosedWorkOrdersEndpoint,
  type WorkOrder,
} from '@car-wash/domain';
import { router, useLocalSearchParams } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Plus from 'lucide-react-native/icons/plus';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState, type ReactElement } from 'react';
import { useStrings } from '../../i18n';
import { Button, EmptyState, QueryList, Screen, Segments, type QueryState } from '../../ui';
import { useCurrentSite, useEndpointQuery, useMembership } from '../session';
import { useSiteSwitcher } from '../session/use-site-switcher';
import { equipmentStrings } from './strings';
import { useSiteEquipment } from './use-equipment';
import { WorkOrderRow } from './work-order-row';
import { workOrderStrings } from './work-order-strings';

const LIST_NAMES = ['mine', 'open', 'done'] as const;

type ListName = (typeof LIST_NAMES)[number];

function useWorkOrderList(listName: ListName): QueryState<WorkOrder[]> {
  const { member } = useMembership();
  const siteQuery = useSiteEquipment();
  const assignedQuery = useEndpointQuery(listAssignedWorkOrdersEndpoint, {});
  const closedQuery = useEndpointQuery(listClosedWorkOrdersEndpoint, { siteId: useCurrentSite().site.id });
  if (listName === 'done') return { ...closedQuery, data: closedQuery.data?.items };
  if (listName === 'open') return { ...siteQuery, data: siteQuery.data?.workOrders };

  const reportedWorkOrders = (siteQuery.data?.workOrders ?? []).filter(
    ({ reporter, assignee }) => reporter?.id === member.id && assignee?.id !== member.id,
  );
  const workOrders = assignedQuery.data?.workOrders.concat(reportedWorkOrders).sort(compareWorkOrders);
  return { ...assignedQuery, data: workOrders };
}

export function WorkOrderListScreen(): ReactElement {
  const t = useStrings(workOrderStrings);
  const tEquipment = useStrings(equipmentStrings);
  const { member } = useMembership();
  const { site } = useCurrentSite();
  const { view } = useLocalSearchParams<{ view?: string }>();
  const [listName, setListName] = useState<ListName>(view === 'mine' ? 'mine' : 'open');
  const siteSwitcher = useSiteSwitcher();
  const query = useWorkOrderList(listName);
  const createAction = { label: t('newWorkOrder'), icon: Plus, onPress: () => router.push('/work-orders/new') };
  const listChoices = LIST_NAMES.map((value) => ({ value, label: t(`${value}List`) }));

  return (
    <Screen
      title={t('workOrders')}
      subtitle={site.name}
      isScrollable={false}
      actions={[
        siteSwitcher.action,
        canWorkOnEquipment(member) && {
          icon: CalendarClock,
          label: tEquipment('maintenance'),
          onPress: () => router.push('/equipment/maintenance'),
        },
      ]}
      toolbar={<Segments choices={listChoices} value={listName} onChange={setListName} />}
      footer={query.data?.length !== 0 && <Button {...createAction} />}
    >
      <QueryList
        key={listName}
        query={query}
        getItems={(workOrders) => workOrders}
        renderItem={(workOrder) => <WorkOrderRow workOrder={workOrder} />}
        empty={
          <EmptyState
            icon={listName === 'done' ? Wrench : CheckCheck}
            title={t(`${listName}Empty`)}
            action={createAction}
          />
        }
      />
      {siteSwitcher.sheet}
    </Screen>
  );
}
