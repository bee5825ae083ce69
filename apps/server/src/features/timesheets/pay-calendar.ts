import {
  createPayRuleSnapshot,
  getPaySettingsEndpoint,
  type PayCalendar,
  type PayPeriod,
  type PaySettings,
} from '@car-wash/domain';
import type { WorkspaceContext } from '../../context';
import { publishInvalidation } from '../../realtime/publish';

const PAY_RULE_COLUMNS = [
  'timezone',
  'payPeriodStartDay',
  'payPeriodWeekCount',
  'payPeriodFirstDate',
  'paidBreakLimitMinutes',
  'overtimeRule',
] as const;

export async function loadPayCalendar({ database, workspace }: WorkspaceContext): Promise<PayCalendar> {
  const currentRules = await database
    .selectFrom('workspaces')
    .select(PAY_RULE_COLUMNS)
    .where('id', '=', workspace.id)
    .executeTakeFirstOrThrow();
  const snapshots = await database
    .selectFrom('payRuleSnapshots')
    .select([...PAY_RULE_COLUMNS, 'endDate', 'endAt'])
    .where('workspaceId', '=', workspace.id)
    .orderBy('endDate')
    .execute();
  return { currentRules, snapshots };
}

/** Fixes the dates and rules of the period that `selectPeriod` returns, and of all earlier periods. */
export async function lockPayPeriod(
  context: WorkspaceContext,
  selectPeriod: (calendar: PayCalendar) => PayPeriod,
): Promise<PayPeriod> {
  const { database, workspace } = context;
  // The row lock orders this transaction with other snapshots and with every change to the workspace's settings.
  await database.selectFrom('workspaces').select('id').where('id', '=', workspace.id).forNoKeyUpdate().execute();
  const calendar = await loadPayCalendar(context);
  const period = selectPeriod(calendar);
  const snapshot = createPayRuleSnapshot(calendar, period);
  if (snapshot) {
    await database
      .insertInto('payRuleSnapshots')
      .values({ ...snapshot, workspaceId: workspace.id })
      .execute();
    publishInvalidation(context, { minimumRole: 'owner' }, [getPaySettingsEndpoint]);
  }
  return period;
}

export async function updatePaySettings(context: WorkspaceContext, settings: PaySettings): Promise<void> {
  await context.database.updateTable('workspaces').set(settings).where('id', '=', context.workspace.id).execute();
}
