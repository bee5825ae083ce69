import { randomUUID } from 'node:crypto';
import {
  addMinutes,
  markChannelReadEndpoint,
  MINUTES_PER_DAY,
  reportMessageEndpoint,
  setChannelMutedEndpoint,
} from '@car-wash/domain';
import { getSiteChannel, openTestDirectChannel, sendTestMessage } from '../../apps/server/test/support/chat';
import { createUploadedPhoto } from '../../apps/server/test/support/photos';
import type { DemoContext } from './demo-context';
import type { DemoPersonKey } from './demo-team';
import { DETAILED_CAR_SVG, LEAKING_FITTING_SVG, WRAP_BRUSH_SVG } from './illustrations/chat';

type DemoMessage = [minutesAgo: number, author: DemoPersonKey, text: string, photoSvgs?: string[]];

interface DemoConversation {
  messages: DemoMessage[];
  /** The count of trailing messages that each listed member has not read. */
  unreadCounts: Partial<Record<DemoPersonKey, number>>;
}

const RIVERSIDE: DemoConversation = {
  messages: [
    [
      MINUTES_PER_DAY + 130,
      'maria',
      'Terminé la camioneta roja. El cliente dejó propina para todos.',
      [DETAILED_CAR_SVG],
    ],
    [MINUTES_PER_DAY + 126, 'kim', 'That looks brand new!'],
    [MINUTES_PER_DAY + 20, 'dana', '412 cars yesterday, our best this month. Thank you all.'],
    [MINUTES_PER_DAY + 19, 'dana', 'Forecast for the week: https://www.weather.gov/ewx'],
    [99, 'dana', 'Sunny all day, so expect a line. Two on prep, please.'],
    [96, 'ana', 'Kim and I have it'],
    [15, 'luis', 'Driver-side wrap is dripping oil', [WRAP_BRUSH_SVG, LEAKING_FITTING_SVG]],
    [10, 'theo', 'On my way. Keep it retracted.'],
  ],
  unreadCounts: { ana: 2, luis: 0, kim: 0, theo: 0, jo: 2, maria: 2, dana: 1, olivia: 4 },
};

const OAK_STREET: DemoConversation = {
  messages: [
    [MINUTES_PER_DAY + 60, 'marcus', 'Chemical delivery is tomorrow. Keep bay 3 clear for the truck.'],
    [190, 'devon', 'Truck is here. Two drums of presoak, one of tire shine.'],
    [184, 'priya', 'Signed for it. The slip is on the desk.'],
  ],
  unreadCounts: { ana: 0, theo: 0, marcus: 0, devon: 0, priya: 0, elena: 0, olivia: 0 },
};

const RIVERSIDE_STAFF: DemoConversation = {
  messages: [
    [2 * MINUTES_PER_DAY + 30, 'kim', 'Someone left a gray hoodie in the break room'],
    [2 * MINUTES_PER_DAY + 12, 'luis', 'Mine, thanks. Tacos on Friday?'],
    [125, 'jo', 'Selling my speakers, $80. Buy them before I post this again tomorrow'],
  ],
  unreadCounts: { ana: 0, luis: 0, kim: 0, theo: 0, maria: 0, olivia: 0 },
};

const RIVERSIDE_MANAGERS: DemoConversation = {
  messages: [
    [MINUTES_PER_DAY + 200, 'dana', 'Weekends are tight with six people. Can we hire one more for prep?'],
    [55, 'olivia', 'Yes. Post it this week and send me the top three.'],
  ],
  unreadCounts: { dana: 1, olivia: 0 },
};

const RIVERSIDE_TECHNICIANS: DemoConversation = {
  messages: [
    [3 * MINUTES_PER_DAY, 'theo', 'We are down to two spare conveyor rollers.'],
    [3 * MINUTES_PER_DAY - 45, 'olivia', 'Ordered a dozen. They ship this week.'],
  ],
  unreadCounts: { theo: 0, olivia: 0 },
};

const DANA_AND_ANA: DemoConversation = {
  messages: [
    [MINUTES_PER_DAY + 45, 'ana', 'Could I learn the register next week?'],
    [42, 'dana', 'Yes! Kim will show you on your next slow afternoon.'],
  ],
  unreadCounts: { ana: 1, dana: 0 },
};

const ANA_AND_MARIA: DemoConversation = {
  messages: [
    [MINUTES_PER_DAY + 260, 'maria', '¿Sabes dónde quedó la extractora?'],
    [MINUTES_PER_DAY + 257, 'ana', 'En la bahía 2, junto a las toallas'],
    [MINUTES_PER_DAY + 256, 'maria', '¡Gracias!'],
  ],
  unreadCounts: { ana: 0, maria: 0 },
};

/** Returns the id of the last message. */
async function seedConversation(demo: DemoContext, channelId: string, conversation: DemoConversation): Promise<string> {
  const { server, members } = demo;
  let messageId = '';
  for (const [minutesAgo, authorKey, text, photoSvgs = []] of conversation.messages) {
    const author = members[authorKey];
    server.clock.setNow(addMinutes(demo.now, -minutesAgo));
    const photoKeys = await Promise.all(photoSvgs.map((svg) => createUploadedPhoto(server, author, 'message', svg)));
    messageId = await sendTestMessage(author, channelId, text, photoKeys);
  }
  await Promise.all(
    Object.entries(conversation.unreadCounts).map(([personKey, unreadCount]) => {
      const sequence = conversation.messages.length - unreadCount;
      return members[personKey as DemoPersonKey].call(markChannelReadEndpoint, { channelId, sequence });
    }),
  );
  return messageId;
}

export async function seedChat(demo: DemoContext): Promise<void> {
  const { olivia, dana, ana, maria, kim } = demo.members;
  const { riverside, oakStreet } = demo.sites;

  await seedConversation(demo, (await getSiteChannel(olivia, riverside)).id, RIVERSIDE);
  await seedConversation(demo, (await getSiteChannel(olivia, riverside, 'managers')).id, RIVERSIDE_MANAGERS);
  await seedConversation(demo, (await getSiteChannel(olivia, riverside, 'technicians')).id, RIVERSIDE_TECHNICIANS);
  await seedConversation(demo, await openTestDirectChannel(ana, dana), DANA_AND_ANA);
  await seedConversation(demo, await openTestDirectChannel(maria, ana), ANA_AND_MARIA);

  const oakStreetChannelId = (await getSiteChannel(olivia, oakStreet)).id;
  await ana.call(setChannelMutedEndpoint, { channelId: oakStreetChannelId, isMuted: true });
  await seedConversation(demo, oakStreetChannelId, OAK_STREET);

  const channelId = (await getSiteChannel(olivia, riverside, 'staff')).id;
  const messageId = await seedConversation(demo, channelId, RIVERSIDE_STAFF);
  await kim.call(reportMessageEndpoint, { channelId, messageId, reportId: randomUUID(), reason: 'spam' });
}
