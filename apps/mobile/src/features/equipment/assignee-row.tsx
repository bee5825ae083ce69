import { canWorkOnEquipment, type WorkOrder } from '@car-wash/domain';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useStrings } from '../../i18n';
import { Avatar, IconTile, Row, SelectSheet, TextButton } from '../../ui';
import { useIsManager, useMemberOptions, useMembership, useSiteMembers } from '../session';
import { useWorkOrderActions } from './use-work-order-actions';
import { workOrderStrings } from './work-order-strings';

function AssigneeSheet({ workOrder, onClose }: { workOrder: WorkOrder; onClose: () => void }): ReactElement {
  const t = useStrings(workOrderStrings);
  const { setAssignee } = useWorkOrderActions(workOrder);
  const members = useSiteMembers(workOrder.siteId).filter(canWorkOnEquipment);
  const memberOptions = useMemberOptions(
    members.sort((first, second) => Number(second.isTechnician) - Number(first.isTechnician)),
  );
  const unassignedOption = {
    value: null,
    label: t('unassigned'),
    leading: <IconTile icon={UserRound} tone="neutral" />,
  };
  const assigneeId = workOrder.assignee?.id ?? null;

  function selectAssignee(memberId: string | null): void {
    onClose();
    if (memberId !== assigneeId) setAssignee(members.find(({ id }) => id === memberId) ?? null);
  }

  return (
    <SelectSheet<string | null>
      title={t('assignee')}
      options={[...memberOptions, unassignedOption]}
      selectedValues={[assigneeId]}
      onSelect={selectAssignee}
      onClose={onClose}
    />
  );
}

/** A manager chooses the assignee. A technician takes an unassigned work order, or releases their own. */
export function AssigneeRow({ workOrder }: { workOrder: WorkOrder }): ReactElement {
  const t = useStrings(workOrderStrings);
  const { member } = useMembership();
  const isManager = useIsManager();
  const { setAssignee } = useWorkOrderActions(workOrder);
  const [isChoosing, setIsChoosing] = useState(false);
  const { assignee, status } = workOrder;

  function renderTechnicianAction(): ReactNode {
    if (isManager || !member.isTechnician || status === 'done') return undefined;
    const { id, name, photo } = member;
    if (!assignee) return <TextButton label={t('take')} onPress={() => setAssignee({ id, name, photo })} />;
    return assignee.id === id && <TextButton label={t('release')} onPress={() => setAssignee(null)} />;
  }

  return (
    <>
      <Row
        leading={assignee ? <Avatar member={assignee} /> : <IconTile icon={UserRound} tone="neutral" />}
        title={assignee?.name ?? t('unassigned')}
        caption={t('assignee')}
        trailing={renderTechnicianAction()}
        onPress={isManager && status !== 'done' ? () => setIsChoosing(true) : undefined}
      />
      {isChoosing && <AssigneeSheet workOrder={workOrder} onClose={() => setIsChoosing(false)} />}
    </>
  );
}
