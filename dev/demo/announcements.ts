import { randomUUID } from 'node:crypto';
import {
  acknowledgeAnnouncementEndpoint,
  addMinutes,
  createAnnouncementEndpoint,
  MINUTES_PER_HOUR,
  setAnnouncementArchivedEndpoint,
  type AnnouncementRole,
} from '@car-wash/domain';
import type { DemoContext } from './demo-context';
import type { DemoPersonKey, DemoSiteKey } from './demo-team';

interface DemoAnnouncement {
  authorKey: DemoPersonKey;
  hoursAgo: number;
  title: string;
  body: string;
  siteKeys: DemoSiteKey[];
  roles: AnnouncementRole[];
  isPinned?: boolean;
  isArchived?: boolean;
  acknowledgerKeys: DemoPersonKey[];
}

const ACKNOWLEDGEMENT_INTERVAL_MINUTES = 37;
const RIVERSIDE_STAFF: DemoPersonKey[] = ['luis', 'theo', 'ana', 'kim', 'maria', 'jo'];
const OAK_STREET_STAFF: DemoPersonKey[] = ['priya', 'devon', 'elena', 'sam'];

const DEMO_ANNOUNCEMENTS: DemoAnnouncement[] = [
  {
    authorKey: 'dana',
    hoursAgo: 620,
    title: 'Staff parking closed for striping',
    body: 'Park on the street side until the paint dries. The lot reopens tomorrow at noon.',
    siteKeys: ['riverside'],
    roles: ['staff'],
    isArchived: true,
    acknowledgerKeys: RIVERSIDE_STAFF,
  },
  {
    authorKey: 'olivia',
    hoursAgo: 290,
    title: 'Lock out before you enter the tunnel',
    body: 'Nobody works on the conveyor or the brushes until the power is off and their own lock is on the disconnect. This includes clearing a jam.\n\nLocks and tags hang beside the equipment room door. If one is missing, tell your manager before you start.',
    siteKeys: ['riverside', 'oakStreet'],
    roles: ['staff', 'manager'],
    isPinned: true,
    acknowledgerKeys: ['dana', 'marcus', ...RIVERSIDE_STAFF, ...OAK_STREET_STAFF],
  },
  {
    authorKey: 'olivia',
    hoursAgo: 122,
    title: 'We passed 2,000 members',
    body: 'The unlimited club passed 2,000 members this week, and most of them signed up after talking to one of you. Thank you. Lunch is on us at both sites on the last Friday of the month.',
    siteKeys: ['riverside', 'oakStreet'],
    roles: ['staff', 'manager'],
    acknowledgerKeys: ['dana', 'ana', 'luis', 'theo', 'maria', 'kim', 'priya', 'marcus', 'elena'],
  },
  {
    authorKey: 'marcus',
    hoursAgo: 51,
    title: 'Towels: blue for glass, gray for wheels',
    body: 'Wheel towels keep ending up in the glass bin, and they leave streaks. Wash the two colors separately, and throw out any towel that hits the ground.',
    siteKeys: ['oakStreet'],
    roles: ['staff'],
    acknowledgerKeys: ['priya', 'ana', 'theo', 'devon'],
  },
  {
    authorKey: 'dana',
    hoursAgo: 2,
    title: 'New tire shine starts Monday',
    body: 'We are switching to a water-based tire shine. It is thinner than the old one, so use one pass per tire and wipe off any that lands on the paint.\n\nIt makes the floor slippery: rinse spills right away. The safety data sheet is in the binder by the eyewash station.',
    siteKeys: ['riverside'],
    roles: ['staff'],
    acknowledgerKeys: ['luis', 'theo', 'kim'],
  },
];

export async function seedAnnouncements({ server, members, sites, now }: DemoContext): Promise<void> {
  for (const { authorKey, hoursAgo, siteKeys, isArchived, acknowledgerKeys, ...fields } of DEMO_ANNOUNCEMENTS) {
    const announcementId = randomUUID();
    const author = members[authorKey];
    const siteIds = siteKeys.map((siteKey) => sites[siteKey].id);
    server.clock.setNow(addMinutes(now, -hoursAgo * MINUTES_PER_HOUR));
    await author.call(createAnnouncementEndpoint, { announcementId, siteIds, isPinned: false, ...fields });

    for (const personKey of acknowledgerKeys) {
      server.clock.advanceMinutes(ACKNOWLEDGEMENT_INTERVAL_MINUTES);
      await members[personKey].call(acknowledgeAnnouncementEndpoint, { announcementId });
    }
    if (isArchived) await author.call(setAnnouncementArchivedEndpoint, { announcementId, isArchived });
  }
}
