import { randomUUID } from 'node:crypto';
import {
  addMinutes,
  reportIncidentEndpoint,
  setIncidentStatusEndpoint,
  type IncidentStatusChange,
  type IncidentType,
} from '@car-wash/domain';
import { createUploadedPhoto } from '../../apps/server/test/support/photos';
import type { DemoContext } from './demo-context';
import type { DemoPersonKey } from './demo-team';
import { BENT_GATE_SVG, WET_FLOOR_SVG } from './illustrations/incidents';

interface DemoIncident {
  reporterKey: DemoPersonKey;
  type: IncidentType;
  dayOffset: number;
  time: string;
  description: string;
  coworkerKeys: DemoPersonKey[];
  otherNames: string[];
  photoSvgs: string[];
  statusChanges: Omit<IncidentStatusChange, 'incidentId'>[];
}

const MINUTES_BETWEEN_CHANGES = 150;

const DEMO_INCIDENTS: DemoIncident[] = [
  {
    reporterKey: 'maria',
    type: 'customer',
    dayOffset: -9,
    time: '13:10',
    description: 'Un cliente se bajó del carro dentro del túnel. Paramos la banda y lo acompañamos a la salida.',
    coworkerKeys: ['jo'],
    otherNames: ['Conductor de una pickup blanca'],
    photoSvgs: [],
    statusChanges: [{ status: 'closed', note: 'Good stop. A “Stay in your vehicle” sign is now at the entrance.' }],
  },
  {
    reporterKey: 'theo',
    type: 'property',
    dayOffset: -4,
    time: '08:25',
    description: 'A van followed another car through lane 2 and bent the gate arm. The lane is coned off.',
    coworkerKeys: [],
    otherNames: ['Driver of a gray delivery van'],
    photoSvgs: [BENT_GATE_SVG],
    statusChanges: [{ status: 'reviewed', note: 'We have the plate on camera. A new arm is on order.' }],
  },
  {
    reporterKey: 'ana',
    type: 'injury',
    dayOffset: -1,
    time: '09:50',
    description: 'Luis slipped on soap at the tunnel exit and landed on his wrist. We iced it and he kept working.',
    coworkerKeys: ['luis', 'kim'],
    otherNames: [],
    photoSvgs: [WET_FLOOR_SVG],
    statusChanges: [],
  },
];

async function seedIncident(demo: DemoContext, incident: DemoIncident): Promise<void> {
  const { server, members } = demo;
  const reporter = members[incident.reporterKey];
  const occurredAt = demo.getInstant(incident.dayOffset, incident.time);
  const incidentId = randomUUID();

  server.clock.setNow(addMinutes(occurredAt, 15));
  await reporter.call(reportIncidentEndpoint, {
    incidentId,
    siteId: demo.sites.riverside.id,
    type: incident.type,
    occurredAt,
    description: incident.description,
    people: [
      ...incident.coworkerKeys.map((key) => ({ memberId: members[key].id, name: members[key].name })),
      ...incident.otherNames.map((name) => ({ memberId: null, name })),
    ],
    photoKeys: await Promise.all(
      incident.photoSvgs.map((svg) => createUploadedPhoto(server, reporter, 'incident', svg)),
    ),
  });

  for (const statusChange of incident.statusChanges) {
    server.clock.setNow(addMinutes(server.clock.getNow(), MINUTES_BETWEEN_CHANGES));
    await members.dana.call(setIncidentStatusEndpoint, { incidentId, ...statusChange });
  }
}

export async function seedIncidents(demo: DemoContext): Promise<void> {
  for (const incident of DEMO_INCIDENTS) await seedIncident(demo, incident);
}
