import { createWorkspaceFixture } from '../../apps/server/test/support/factories';
import { defineScreenshots } from '../support/screenshot-test';

const DETAIL_ROUTE = '/announcements/[announcementId]';

/** Returns the `route` and `url` of a screen of the unacknowledged demo announcement. */
function getDetailLocation(suffix = '') {
  async function getUrl({ server }) {
    const query = server.database.selectFrom('announcements').select('id').where('title', 'like', 'New tire shine%');
    return `/announcements/${(await query.executeTakeFirstOrThrow()).id}${suffix}`;
  }
  return { route: DETAIL_ROUTE + suffix, url: getUrl };
}

const createManagerOfNewWorkspace = async ({ server }) => (await createWorkspaceFixture(server)).manager;

defineScreenshots('announcements', [
  { name: 'list', route: '/announcements', member: 'ana', hasDark: true },
  { name: 'list-manager-spanish', route: '/announcements', member: 'dana', language: 'es' },
  { name: 'list-error', route: '/announcements', member: 'ana', state: 'error' },
  { name: 'detail', ...getDetailLocation(), member: 'ana' },
  {
    name: 'detail-acknowledged-offline',
    ...getDetailLocation(),
    member: 'ana',
    state: 'offline',
    act: (phone) => phone.press(/^Acknowledge$/),
  },
  { name: 'detail-manager', hasLargeText: true, ...getDetailLocation(), member: 'dana' },
  { name: 'acknowledgements', ...getDetailLocation('/acknowledgements'), member: 'dana' },
  { name: 'new', route: '/announcements/new', member: 'olivia' },
  { name: 'new-invalid', route: '/announcements/new', member: 'olivia', act: (phone) => phone.press('Post') },
  { name: 'new-sites', route: '/announcements/new', member: 'olivia', act: (phone) => phone.press(/^Sites:/) },
  { name: 'edit', ...getDetailLocation('/edit'), member: 'dana' },
  { name: 'list-empty', route: '/announcements', member: createManagerOfNewWorkspace },
]);
