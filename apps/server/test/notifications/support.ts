import { randomUUID } from 'node:crypto';
import { registerPushTokenEndpoint } from '@car-wash/domain';
import { sql } from 'kysely';
import { createOperationContext, runInTransaction } from '../../src/context';
import { notifyMembers } from '../../src/features/notifications/notify-members';

export const TASK_NOTIFICATION = {
  kind: 'tasks',
  refType: 'task',
  refId: 'task-1',
  title: { en: 'New task', es: 'Nueva tarea' },
};

/** Notifies `recipients`, who are in one workspace, in a transaction of its own. */
export function sendTestNotification(server, recipients, { sender, ...values } = {}) {
  const workspace = { id: recipients[0].workspaceId };
  return runInTransaction({ ...createOperationContext(server.services), workspace, member: sender }, (context) =>
    notifyMembers(context, { ...TASK_NOTIFICATION, recipientIds: recipients.map(({ id }) => id), ...values }),
  );
}

export async function registerTestPushToken(member, pushToken = `ExponentPushToken[${randomUUID()}]`) {
  await member.call(registerPushTokenEndpoint, { pushToken });
  return pushToken;
}

export async function listPushTokens(server, member) {
  const rows = await server.database
    .selectFrom('pushTokens')
    .select('token')
    .where('memberId', '=', member.id)
    .execute();
  return rows.map(({ token }) => token);
}

export async function countQueuedJobs(server, jobName) {
  const { rows } = await sql`select id from graphile_worker.jobs where task_identifier = ${jobName}`.execute(
    server.database,
  );
  return rows.length;
}

/** Runs every queued job once, as if its delay or backoff had elapsed. */
export async function runDelayedJobs(server) {
  await sql`select count(*) from graphile_worker.reschedule_jobs(
    array(select id from graphile_worker.jobs), run_at => now())`.execute(server.database);
  await server.runDueJobs();
}

export async function deleteQueuedJobs(server) {
  await sql`select count(*) from graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))`.execute(
    server.database,
  );
}
