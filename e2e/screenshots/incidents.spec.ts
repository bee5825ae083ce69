import { listIncidentsEndpoint } from '@car-wash/domain';
import { defineScreenshots } from '../support/screenshot-test';

const NEW_INCIDENT = { route: '/incidents/new', member: 'ana' };
const INCIDENT = { route: '/incidents/[incidentId]', member: 'dana' };

function getIncidentUrl(status, suffix = '') {
  return async ({ members }) => {
    const { items } = await members.dana.call(listIncidentsEndpoint, {});
    return `/incidents/${items.find((incident) => incident.status === status).id}${suffix}`;
  };
}

async function fillInjury(phone) {
  await phone.press('Injury', 'radio');
  await phone.fillField('What happened', 'Luis slipped on soap at the tunnel exit and landed on his wrist.');
  await phone.press('Coworker');
  await phone.press('Luis Ortega', 'checkbox');
  await phone.press('Done');
}

defineScreenshots('incidents', [
  { name: 'new', ...NEW_INCIDENT },
  { name: 'new-injury', ...NEW_INCIDENT, act: fillInjury, height: 1180, hasDark: true },
  {
    name: 'new-spanish',
    ...NEW_INCIDENT,
    language: 'es',
    height: 1150,
    act: (phone) => phone.press('Lesión', 'radio'),
  },
  { name: 'new-invalid', ...NEW_INCIDENT, member: 'luis', act: (phone) => phone.press('Send report') },
  {
    name: 'sending-offline',
    ...NEW_INCIDENT,
    state: 'offline',
    async act(phone) {
      await fillInjury(phone);
      await phone.press('Send report');
      await phone.getText('Sending').waitFor();
    },
  },
  { name: 'list', route: '/incidents', member: 'olivia' },
  { name: 'list-empty', route: '/incidents', member: 'kim' },
  { name: 'report', ...INCIDENT, url: getIncidentUrl('new'), height: 900, hasDark: true },
  { name: 'report-spanish', ...INCIDENT, url: getIncidentUrl('reviewed'), language: 'es', height: 1050 },
  { name: 'status', route: '/incidents/[incidentId]/status', member: 'dana', url: getIncidentUrl('new', '/status') },
]);
