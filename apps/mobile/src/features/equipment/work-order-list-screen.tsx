import { canWorkOnEquipment, listClosedWorkOrdersEndpoint, type WorkOrder } from '@car-wash/domain';
import { router } from 'expo-router';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState, type ReactElement } from 'react';
import { useStrings } from '../../i18n';
import { Button, EmptyState, QueryList, Screen, Segments } from '../../ui';
import { useCurrentSite, useEndpointQuery, useMembership } from '../session';
import { useSiteSwitcher } from '../session/use-site-switcher';
import { equipmentStrings } from './strings';
import { useSiteEquipment } from './use-equipment';
import { WorkOrderRow } from './work-order-row';
import { workOrderStrings } from './work-order-strings';

const LIST_NAMES = ['mine', 'open', 'done'] as const;

export function WorkOrderListScreen(): ReactElement {
  const t = useStrings(workOrderStrings);
  const tEquipment = useStrings(equipmentStrings);
  const { member } = useMembership();
  const { site } = useCurrentSite();
  const [listName, setListName] = useState<(typeof LIST_NAMES)[number]>(member.isTechnician ? 'mine' : 'open');
  const siteSwitcher = useSiteSwitcher();
  const openQuery = useSiteEquipment();
  const closedQuery = useEndpointQuery(listClosedWorkOrdersEndpoint, { siteId: site.id });

  const isMine = ({ assignee, reporter }: WorkOrder): boolean => [assignee?.id, reporter?.id].includes(member.id);
  const openWorkOrders = listName === 'mine' ? openQuery.data?.workOrders.filter(isMine) : openQuery.data?.workOrders;
  const query =
    listName === 'done' ? { ...closedQuery, data: closedQuery.data?.items } : { ...openQuery, data: openWorkOrders };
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
          icon: Repeat,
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
