import { listDeletionRequestsEndpoint, requestDeletionEndpoint } from '@car-wash/domain';
import { createWorkspaceFixture } from '../../apps/server/test/support/factories';
import { defineScreenshots } from '../support/screenshot-test';

const PRIVACY = { route: '/privacy', member: 'ana' };
const DELETE_DATA = { route: '/privacy/delete', member: 'ana' };
const REQUEST_LIST = { route: '/admin/deletion-requests', member: 'olivia' };
const REQUEST = { route: '/admin/deletion-requests/[requestId]', member: 'olivia' };

function getRequestUrl(status) {
  return async (_demo, owner) => {
    const { items } = await owner.call(listDeletionRequestsEndpoint, { status });
    return `/admin/deletion-requests/${items[0].id}`;
  };
}

async function createNewOwner({ server }) {
  return (await createWorkspaceFixture(server)).owner;
}

async function createRequestingOwner(demo) {
  const owner = await createNewOwner(demo);
  await owner.call(requestDeletionEndpoint, {});
  return owner;
}

defineScreenshots('privacy', [
  { name: 'summary', ...PRIVACY, height: 1400, hasDark: true },
  { name: 'summary-spanish', ...PRIVACY, language: 'es', height: 1700 },
  { name: 'delete', ...DELETE_DATA, height: 1200, hasDark: true },
  { name: 'delete-confirm', ...DELETE_DATA, language: 'es', act: (phone) => phone.press('Solicitar eliminación') },
  { name: 'delete-pending', ...DELETE_DATA, member: createRequestingOwner },
  { name: 'requests', ...REQUEST_LIST, hasDark: true },
  { name: 'requests-empty', ...REQUEST_LIST, member: createNewOwner, language: 'es' },
  { name: 'requests-error', ...REQUEST_LIST, state: 'error' },
  { name: 'request', ...REQUEST, url: getRequestUrl('pending') },
  {
    name: 'request-confirm',
    ...REQUEST,
    url: getRequestUrl('pending'),
    act: (phone) => phone.press('Delete their data'),
  },
  {
    name: 'request-last-owner',
    ...REQUEST,
    member: createRequestingOwner,
    url: getRequestUrl('pending'),
    language: 'es',
  },
  { name: 'request-completed', ...REQUEST, url: getRequestUrl('completed') },
  { name: 'profile-row', hasVariants: false, route: '/profile', member: createRequestingOwner },
  {
    name: 'deleted-member',
    hasVariants: false,
    route: '/admin/members/[memberId]',
    member: 'olivia',
    async url(_demo, owner) {
      const { items } = await owner.call(listDeletionRequestsEndpoint, { status: 'completed' });
      return `/admin/members/${items[0].member.id}`;
    },
  },
  {
    name: 'web-page',
    route: '/delete-account',
    hasVariants: false,
    url: ({ server }) => `${server.url}/delete-account`,
    height: 1150,
  },
  {
    name: 'web-page-code',
    route: '/delete-account',
    hasVariants: false,
    url: ({ server }) => `${server.url}/delete-account`,
    async act(phone) {
      await phone.fillField('The e-mail you use for work', 'tyler@example.com');
      await phone.press('Send me a code');
    },
  },
]);
