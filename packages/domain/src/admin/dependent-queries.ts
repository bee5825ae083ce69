import type { Endpoint } from '../api';
import {
  getMemberTimesheetEndpoint,
  getOwnTimesheetEndpoint,
  getPaySettingsEndpoint,
  listTimesheetsEndpoint,
} from '../timesheets';
import { getMembershipEndpoint } from '../workspace';
import { getManagedMemberEndpoint, listManagedMembersEndpoint } from './member-contract';
import { listManagedSitesEndpoint } from './workspace-contract';

/** The queries whose responses depend on the workspace's name, timezone or pay period start day. */
export const WORKSPACE_DEPENDENT_QUERIES: Endpoint[] = [
  getMembershipEndpoint,
  getPaySettingsEndpoint,
  getOwnTimesheetEndpoint,
  getMemberTimesheetEndpoint,
  listTimesheetsEndpoint,
];

/** The owner's queries that show or count members. */
export const MANAGED_MEMBER_QUERIES: Endpoint[] = [
  listManagedMembersEndpoint,
  getManagedMemberEndpoint,
  listManagedSitesEndpoint,
];
