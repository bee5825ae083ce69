import { z } from 'zod';
import { defineQuery } from '../api';
import { emptyInputSchema, idSchema, instantSchema } from '../input';
import { memberSummarySchema } from '../workspace';

const siteOverviewSchema = z.object({
  id: idSchema,
  name: z.string(),
  /** `scheduledCount` is the number of members whose published shift covers the current time. */
  attendance: z.object({ clockedInCount: z.int(), scheduledCount: z.int(), lateCount: z.int() }),
  /** `missedCount` is of yesterday's runs. The other counts are of today's. */
  checklists: z.object({ runCount: z.int(), submittedCount: z.int(), outOfRangeCount: z.int(), missedCount: z.int() }),
  /** The finished time entries of the current workweek. */
  hours: z.object({ workedMinutes: z.number() }),
  workOrders: z.object({ openCount: z.int(), urgentCount: z.int(), overdueCount: z.int() }),
  /** `newCount` is the number of open reports that no manager has started to review. */
  claims: z.object({ openCount: z.int(), newCount: z.int() }),
  incidents: z.object({ openCount: z.int(), newCount: z.int() }),
  /** The latest completed inspection that has a score. */
  inspection: z.object({ score: z.int(), completedAt: instantSchema }).nullable(),
  /** The assignments of published courses to the site's active members. */
  training: z.object({ assignedCount: z.int(), passedCount: z.int(), overdueCount: z.int() }),
});
export type SiteOverview = z.infer<typeof siteOverviewSchema>;

const memberTrainingSchema = z.object({
  member: memberSummarySchema,
  assignedCount: z.int(),
  passedCount: z.int(),
  overdueCount: z.int(),
  unfinishedTitles: z.array(z.string()),
});
export type MemberTraining = z.infer<typeof memberTrainingSchema>;

export const getOverviewEndpoint = defineQuery({
  name: 'getOverview',
  summary: 'Returns the current figures of each of the caller’s active sites, those that need attention first.',
  path: '/v1/overview',
  access: 'manager',
  input: emptyInputSchema,
  response: z.object({ sites: z.array(siteOverviewSchema) }),
});

export const listSiteTrainingEndpoint = defineQuery({
  name: 'listSiteTraining',
  summary: 'Lists the members of a site who are assigned a course, those with overdue and unfinished ones first.',
  path: '/v1/sites/:siteId/training',
  access: 'manager',
  input: z.object({ siteId: idSchema }),
  response: z.object({ members: z.array(memberTrainingSchema) }),
});
