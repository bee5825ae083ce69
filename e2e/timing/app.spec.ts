import { randomUUID } from 'node:crypto';
import {
  listChannelsEndpoint,
  listMessagesEndpoint,
  listOwnTasksEndpoint,
  sendMessageEndpoint,
} from '@car-wash/domain';
import { expect } from '@playwright/test';
import { sql } from 'kysely';
import { DEMO_NOW, test } from '../support/demo-test';
import { createPhone } from '../support/phone';

const QUEUED_COMMAND_COUNT = 1000;
const CPU_THROTTLE_RATE = 4;
const SAMPLE_COUNT = 7;
const THREAD_LENGTH = 10_000;
const SCROLL_COUNT = 150;

const getMedian = (values) => Math.round([...values].sort((a, b) => a - b)[Math.floor(values.length / 2)]);

async function openPhone({ browser, previewUrl, demo }, member) {
  const phone = await createPhone(browser, { previewUrl, server: demo.server, member, now: DEMO_NOW });
  await phone.page.goto('/');
  for (const endpoint of [listOwnTasksEndpoint, listMessagesEndpoint]) await phone.waitUntilCached(endpoint);
  const { channels } = await member.call(listChannelsEndpoint, {});
  return { phone, channelIds: channels.filter(({ kind }) => kind === 'site').map(({ id }) => id) };
}

/** Stores unsent messages in the outbox, for the next launch. */
function queueMessages(phone, member, channelId) {
  const commands = Array.from({ length: QUEUED_COMMAND_COUNT }, (_, index) => ({
    id: randomUUID(),
    schemaVersion: 1,
    sequence: index + 1,
    commandName: sendMessageEndpoint.name,
    input: { channelId, clientId: randomUUID(), text: `Queued message ${index}`, photoKeys: [] },
    partitionKey: `channel:${channelId}`,
    photoKeys: [],
    occurredAt: DEMO_NOW,
  }));
  const entries = commands.map((command) => [`outbox:${member.id}:${command.id}`, JSON.stringify(command)]);
  return phone.page.evaluate(
    (values) => values.forEach(([key, value]) => window.previewDevice.keyValueStore.set(key, value)),
    entries,
  );
}

/** Returns the milliseconds from a tap to the end of the first frame in which the screen has changed. */
async function timeTap(control) {
  await control.waitFor();
  return control.evaluate(async (element) => {
    const hasChanged = new Promise((resolve) =>
      new MutationObserver(resolve).observe(document.body, { subtree: true, childList: true, characterData: true }),
    );
    const startMs = performance.now();
    element.click();
    await hasChanged;
    await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
    return performance.now() - startMs;
  });
}

async function sampleTaps(phone, getControl) {
  const durations = [];
  for (let index = 0; index < SAMPLE_COUNT; index++) {
    await phone.page.waitForTimeout(500);
    durations.push(await timeTap(await getControl(index)));
  }
  return getMedian(durations);
}

test('tap to feedback, offline, with a long outbox and a throttled CPU', async ({ browser, previewUrl, demo }) => {
  const { phone, channelIds } = await openPhone({ browser, previewUrl, demo }, demo.members.ana);
  await phone.changeSettings({ isOnline: false });
  await queueMessages(phone, demo.members.ana, channelIds[0]);
  await phone.restart();
  await expect(phone.getText(/1000 changes/)).toBeVisible();
  const devTools = await phone.page.context().newCDPSession(phone.page);
  await devTools.send('Emulation.setCPUThrottlingRate', { rate: CPU_THROTTLE_RATE });

  const breakMs = await sampleTaps(phone, async (index) => {
    const now = new Date(Date.parse(DEMO_NOW) + (index + 1) * 60_000).toISOString();
    await phone.page.evaluate((instant) => localStorage.setItem('preview.now', instant), now);
    return phone.getControl(/^(Start|End) break$/);
  });
  await phone.restart('/');
  await phone.press('Closing checklist');
  const tickMs = await sampleTaps(phone, () => phone.page.getByRole('checkbox').first());
  await phone.restart(`/chat/${channelIds[1]}`);
  const sendMs = await sampleTaps(phone, async () => {
    await phone.fillField('Message', 'On my way');
    return phone.getControl(/^Send$/);
  });

  console.table({
    'Start or end a break': { medianMs: breakMs },
    'Tick a checklist item': { medianMs: tickMs },
    'Send a message': { medianMs: sendMs },
  });
});

test('mounted rows and persisted cache in a long thread', async ({ browser, previewUrl, demo }) => {
  const { luis } = demo.members;
  const { phone, channelIds } = await openPhone({ browser, previewUrl, demo }, luis);
  await sql`
    with channel as (update channels set last_sequence = last_sequence + ${THREAD_LENGTH} where id = ${channelIds[0]} returning *)
    insert into messages (id, workspace_id, channel_id, sequence, author_id, text, photo_keys, sent_at, received_at)
    select gen_random_uuid(), workspace_id, id, last_sequence - index, ${luis.id}, 'Message ' || index, '{}', ${DEMO_NOW}, ${DEMO_NOW}
    from channel, generate_series(0, ${THREAD_LENGTH} - 1) as index`.execute(demo.server.database);
  await phone.restart(`/chat/${channelIds[0]}`);
  const messages = phone.page.getByText(/^Message \d+$/);
  await expect(messages.first()).toBeAttached();

  const mountedCounts = [];
  await phone.page.mouse.move(195, 400);
  for (let index = 0; index < SCROLL_COUNT; index++) {
    await phone.page.mouse.wheel(0, -3000);
    await phone.page.waitForTimeout(150);
    mountedCounts.push(await messages.count());
  }

  const scrolledCount = Math.max(...(await messages.allTextContents()).map((text) => Number(text.split(' ')[1])));
  const cacheLength = await phone.page.evaluate(
    () =>
      Object.entries(localStorage)
        .filter(([key]) => key.includes('cache:'))
        .join().length,
  );
  console.table([
    {
      scrolledMessages: scrolledCount,
      maxMountedRows: Math.max(...mountedCounts),
      persistedCacheKilobytes: Math.round(cacheLength / 1024),
    },
  ]);
});
