import { z } from 'zod';
import { createPageSchema, defineCommand, defineQuery, pageInputShape } from '../api';
import { createRequiredTextSchema, createTextSchema, idSchema, instantSchema, nameSchema } from '../input';
import { photoKeysSchema, photoSchema } from '../media';
import { memberSummarySchema } from '../workspace';

const MAX_INCIDENT_PEOPLE_COUNT = 30;

export const incidentTypeSchema = z.enum(['injury', 'property', 'customer']);
export type IncidentType = z.infer<typeof incidentTypeSchema>;

export const incidentStatusSchema = z.enum(['new', 'reviewed', 'closed']);
export type IncidentStatus = z.infer<typeof incidentStatusSchema>;

export const incidentStageSchema = z.enum(['open', 'closed']);
export type IncidentStage = z.infer<typeof incidentStageSchema>;

/** A coworker has a `memberId`, and the server stores their name as of the report. Anyone else has only a name. */
const incidentPersonSchema = z.object({ memberId: idSchema.nullable(), name: nameSchema });
export type IncidentPerson = z.infer<typeof incidentPersonSchema>;

const incidentEventSchema = z.object({
  kind: incidentStatusSchema,
  member: memberSummarySchema,
  occurredAt: instantSchema,
  note: z.string(),
});

export const incidentSchema = z.object({
  id: idSchema,
  siteId: idSchema,
  reporter: memberSummarySchema,
  type: incidentTypeSchema,
  occurredAt: instantSchema,
  description: z.string(),
  people: z.array(incidentPersonSchema),
  photos: z.array(photoSchema),
  status: incidentStatusSchema,
  /** Oldest first. */
  timeline: z.array(incidentEventSchema),
  /** Device time of the submission. */
  createdAt: instantSchema,
});
export type Incident = z.infer<typeof incidentSchema>;

const incidentIdInputSchema = z.object({ incidentId: idSchema });

export const reportIncidentEndpoint = defineCommand({
  name: 'reportIncident',
  summary: 'Files an incident report and notifies the site’s managers and the owners.',
  method: 'POST',
  path: '/v1/incidents',
  access: 'staff',
  input: incidentIdInputSchema.extend({
    siteId: idSchema,
    type: incidentTypeSchema,
    occurredAt: instantSchema,
    description: createRequiredTextSchema(5000),
    people: z.array(incidentPersonSchema).max(MAX_INCIDENT_PEOPLE_COUNT),
    photoKeys: photoKeysSchema,
  }),
});
export type IncidentReport = z.output<typeof reportIncidentEndpoint.input>;

export const listIncidentsEndpoint = defineQuery({
  name: 'listIncidents',
  summary: 'Lists incident reports, newest first: those of the caller’s sites for a manager, and their own for staff.',
  path: '/v1/incidents',
  access: 'staff',
  input: z.object({ ...pageInputShape, stage: incidentStageSchema.optional(), siteId: idSchema.optional() }),
  response: createPageSchema(incidentSchema),
});

export const getIncidentEndpoint = defineQuery({
  name: 'getIncident',
  summary: 'Returns an incident report to its reporter or to a manager of its site.',
  path: '/v1/incidents/:incidentId',
  access: 'staff',
  input: incidentIdInputSchema,
  response: incidentSchema,
});

export const setIncidentStatusEndpoint = defineCommand({
  name: 'setIncidentStatus',
  summary: 'Marks an incident report as reviewed or closed, with a note, and notifies its reporter.',
  method: 'POST',
  path: '/v1/incidents/:incidentId/status',
  access: 'manager',
  input: incidentIdInputSchema.extend({
    status: incidentStatusSchema.extract(['reviewed', 'closed']),
    note: createTextSchema(2000),
  }),
});
export type IncidentStatusChange = z.output<typeof setIncidentStatusEndpoint.input>;
