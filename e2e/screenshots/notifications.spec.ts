import { createTestMember } from '../../apps/server/test/support/factories';
import { defineScreenshots } from '../support/screenshot-test';

const createNewMember = ({ server, workspace, sites }) =>
  createTestMember(server, workspace.id, { name: 'Noor Haddad', sites: [sites.oakStreet] });
const list = { route: '/notifications', member: 'dana' };
const settings = { route: '/notifications/settings', member: 'ana' };

defineScreenshots('notifications', [
  { ...list, name: 'list', hasDark: true },
  { ...list, name: 'list-spanish', member: 'maria', language: 'es' },
  { ...list, name: 'list-read-offline', state: 'offline', act: (phone) => phone.press('Mark all read') },
  { ...list, name: 'list-empty', member: createNewMember },
  { ...list, name: 'list-error', state: 'error' },
  {
    name: 'permission-explanation',
    hasLargeText: true,
    hasVariants: false,
    route: '/',
    member: 'ana',
    settings: { pushPermission: 'askable' },
  },
  { ...settings, name: 'settings', state: 'offline', act: (phone) => phone.press('Tasks', 'switch') },
  { ...settings, name: 'settings-blocked-spanish', language: 'es', settings: { pushPermission: 'blocked' } },
]);
