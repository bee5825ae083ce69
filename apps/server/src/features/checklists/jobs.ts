import { getLocalDate } from '@car-wash/domain';
import { sql } from 'kysely';
import type { WorkspaceContext } from '../../context';
import type { WorkspaceJob } from '../../jobs/job';
import { notifyMissedRun, publishChecklistChange, type MissedRun } from './events';

/**
 * Generates the runs of each matching date after a template's `lastGeneratedDate`, up to today, for one template or
 * for the whole workspace. An archived site gets no runs. Returns the site id of each new run.
 */
export async function generateChecklistRuns(context: WorkspaceContext, templateId?: string): Promise<string[]> {
  const today = getLocalDate(context.now, context.workspace.timezone);
  const { rows } = await sql<{ siteId: string }>`
    with due_templates as (
      select * from checklist_templates
      where workspace_id = ${context.workspace.id} and archived_at is null and last_generated_date < ${today}
        ${templateId ? sql`and id = ${templateId}` : sql``}
      for no key update
    ), advanced_templates as (
      update checklist_templates set last_generated_date = ${today} where id in (select id from due_templates)
    )
    insert into checklist_runs (workspace_id, template_id, date, site_id, kind, name, items)
    select template.workspace_id, template.id, last_generated_date + day_offset, site_id, kind, template.name, items
    from due_templates as template
    join sites on sites.id = template.site_id and sites.archived_at is null
    cross join generate_series(1, ${today}::date - last_generated_date) as day_offset
    where extract(dow from last_generated_date + day_offset)::smallint = any(weekdays)
    on conflict (template_id, date) do nothing
    returning site_id
  `.execute(context.database);
  return rows.map((row) => row.siteId);
}

function markMissedRuns(context: WorkspaceContext): Promise<MissedRun[]> {
  return context.database
    .updateTable('checklistRuns')
    .set({ status: 'missed' })
    .where('workspaceId', '=', context.workspace.id)
    .where(sql<boolean>`status in ('pending', 'in_progress')`)
    .where('date', '<', getLocalDate(context.now, context.workspace.timezone))
    .returning(['templateId', 'date', 'siteId', 'kind', 'name'])
    .execute();
}

/** A run changes to `missed` once, in the transaction that notifies, so a repeated job notifies nobody again. */
export const advanceChecklistRunsJob: WorkspaceJob = {
  name: 'advance_checklist_runs',
  schedule: '*/5 * * * *',
  async runForWorkspace(context) {
    const siteIds = await generateChecklistRuns(context);
    const missedRuns = await markMissedRuns(context);
    for (const run of missedRuns) await notifyMissedRun(context, run);
    publishChecklistChange(context, [...siteIds, ...missedRuns.map((run) => run.siteId)]);
  },
};
