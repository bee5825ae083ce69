import { hasMinimumRole, type MemberScope } from '../access';
import { addDays, getDaysBetween, getLocalDate } from '../time';
import type { Equipment } from './asset-contract';
import type { PmPlan } from './pm-plan-contract';
import { workOrderPrioritySchema, type WorkOrder, type WorkOrderStatus } from './work-order-contract';

export const PM_UPCOMING_DAYS = 30;

const NEXT_STATUSES: Record<WorkOrderStatus, WorkOrderStatus[]> = {
  open: ['in_progress', 'on_hold', 'done'],
  in_progress: ['open', 'on_hold', 'done'],
  on_hold: ['open', 'in_progress', 'done'],
  done: ['open'],
};

const ASSET_LINK_PATTERN = /\/equipment\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$/;

/** Technicians, managers and owners work on work orders, and can be assigned them. */
export function canWorkOnEquipment(member: Pick<MemberScope, 'role' | 'isTechnician'>): boolean {
  return member.isTechnician || hasMinimumRole(member, 'manager');
}

export function canChangeWorkOrderStatus(currentStatus: WorkOrderStatus, newStatus: WorkOrderStatus): boolean {
  return NEXT_STATUSES[currentStatus].includes(newStatus);
}

/** Returns the fields after a status change. Starting or closing an unassigned work order assigns it to the actor. */
export function getWorkOrderStatusFields<Member>(
  assignee: Member | null,
  change: { status: WorkOrderStatus; actor: Member; occurredAt: string },
): { status: WorkOrderStatus; assignee: Member | null; closedAt: string | null } {
  const { status, actor, occurredAt } = change;
  return {
    status,
    assignee: assignee ?? (status === 'in_progress' || status === 'done' ? actor : null),
    closedAt: status === 'done' ? occurredAt : null,
  };
}

/** Orders by priority, highest first, and then by age, oldest first. */
export function compareWorkOrders(
  first: Pick<WorkOrder, 'priority' | 'createdAt'>,
  second: Pick<WorkOrder, 'priority' | 'createdAt'>,
): number {
  const priorities = workOrderPrioritySchema.options;
  return (
    priorities.indexOf(second.priority) - priorities.indexOf(first.priority) ||
    Date.parse(first.createdAt) - Date.parse(second.createdAt)
  );
}

/** Returns the closing date in `timezone` plus `everyDays`. */
export function getNextPmDueDate(closedAt: string, everyDays: number, timezone: string): string {
  return addDays(getLocalDate(closedAt, timezone), everyDays);
}

/** Lists the plans that create work orders, soonest first: those that are not paused, on an active asset. */
export function listActivePmPlans({ assets, pmPlans }: Pick<Equipment, 'assets' | 'pmPlans'>): PmPlan[] {
  const activeAssetIds = new Set(assets.filter((asset) => !asset.isArchived).map((asset) => asset.id));
  return pmPlans
    .filter((plan) => !plan.isPaused && activeAssetIds.has(plan.assetId))
    .sort((first, second) => first.nextDue.localeCompare(second.nextDue));
}

/** Splits the active plans into the overdue ones and those due within `PM_UPCOMING_DAYS` of `today`. */
export function groupDuePmPlans(
  equipment: Pick<Equipment, 'assets' | 'pmPlans'>,
  today: string,
): { overdue: PmPlan[]; upcoming: PmPlan[] } {
  const plans = listActivePmPlans(equipment).filter((plan) => getDaysBetween(today, plan.nextDue) <= PM_UPCOMING_DAYS);
  return {
    overdue: plans.filter((plan) => plan.nextDue < today),
    upcoming: plans.filter((plan) => plan.nextDue >= today),
  };
}

/** Returns the content of an asset's QR label: a deep link, so that the system camera opens the asset too. */
export function buildAssetLink(appUrl: string, assetId: string): string {
  return `${appUrl}equipment/${assetId}`;
}

/** Returns the asset id of a scanned label, or null for any other code. */
export function parseAssetLink(scannedText: string): string | null {
  return ASSET_LINK_PATTERN.exec(scannedText.trim().toLowerCase())?.[1] ?? null;
}
