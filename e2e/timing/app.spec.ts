import { randomUUID } from 'node:crypto';
import { addMinutes, sendMessageEndpoint } from '@car-wash/domain';
import { expect } from '@playwright/test';
import { createTestAnnouncement } from '../../apps/server/test/announcements/announcement-factories';
import { createTestTask } from '../../apps/server/test/tasks/task-factories';
import { DEMO_NOW, test } from '../support/demo-test';
import { openPhone } from './open-phone';

const QUEUED_COMMAND_COUNT = 1000;
const CPU_THROTTLE_RATE = 4;
const SAMPLE_COUNT = 7;
const TAP_INTERVAL_MS = 500;

const getMedian = (values) => Math.round([...values].sort((a, b) => a - b)[Math.floor(values.length / 2)]);

/** Stores unsent messages in the outbox, for the next launch. */
function queueMessages(phone, member, channelId) {
  const commands = Array.from({ length: QUEUED_COMMAND_COUNT }, (_, index) => ({
    id: randomUUID(),
    schemaVersion: 1,
    sequence: index + 1,
    commandName: sendMessageEndpoint.name,
    input: { channelId, clientId: randomUUID(), text: `Queued message ${index}`, photoKeys: [] },
    partitionKey: `chat:${channelId}`,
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

/** Creates a task and an announcement for each sample, since each can be completed or acknowledged once. */
async function createItemsToTap({ members, sites }) {
  const fixture = { manager: members.olivia, staff: members.ana, site: sites.riverside };
  for (let index = 0; index < SAMPLE_COUNT; index++) {
    await createTestTask(fixture, { title: `Task ${index}`, dueAt: DEMO_NOW });
    await createTestAnnouncement(fixture.manager, fixture.site, { title: `Announcement ${index}` });
  }
}

/** Each action opens its screen once, and `getControl` prepares one tap on it. */
function listActions(phone, [queuedChannelId, otherChannelId]) {
  let punchCount = 0;

  /** A punch ignores a tap that comes within a second of the last one. */
  async function getPunchButton(name) {
    const now = addMinutes(DEMO_NOW, ++punchCount);
    await phone.page.evaluate((instant) => localStorage.setItem('preview.now', instant), now);
    return phone.getControl(name);
  }

  async function getSendButton() {
    await phone.fillField('Message', 'On my way');
    return phone.getControl(/^Send$/);
  }

  async function getAcknowledgeButton(index) {
    if (index > 0) await phone.press(/^Back$/);
    await phone.press(`Announcement ${index}`);
    return phone.getControl(/^Acknowledge$/);
  }

  return [
    { name: 'Start or end a break', url: '/', getControl: () => getPunchButton(/^(Start|End) break$/) },
    { name: 'Clock in or out', url: '/', getControl: () => getPunchButton(/^Clock (in|out)$/) },
    {
      name: 'Tick a checklist item',
      url: '/',
      openScreen: () => phone.press('Closing checklist'),
      getControl: () => phone.page.getByRole('checkbox').first(),
    },
    { name: 'Complete a task', url: '/tasks', getControl: (index) => phone.getControl(`Complete: Task ${index}`) },
    { name: 'Acknowledge an announcement', url: '/announcements', getControl: getAcknowledgeButton },
    { name: 'Send a message', url: `/chat/${otherChannelId}`, getControl: getSendButton },
    { name: 'Send a message below the queued ones', url: `/chat/${queuedChannelId}`, getControl: getSendButton },
  ];
}

async function sampleTaps(phone, { url, openScreen, getControl }) {
  await phone.restart(url);
  await openScreen?.();
  const durations = [];
  for (let index = 0; index < SAMPLE_COUNT; index++) {
    // The search for the element runs in the page, so it precedes the pause.
    const control = await (await getControl(index)).elementHandle();
    await phone.page.waitForTimeout(TAP_INTERVAL_MS);
    durations.push(await timeTap(control));
  }
  return getMedian(durations);
}

test('tap to feedback, offline, with a long outbox and a throttled CPU', async ({ browser, previewUrl, demo }) => {
  await createItemsToTap(demo);
  const { phone, channelIds } = await openPhone({ browser, previewUrl, demo }, demo.members.ana);
  await phone.changeSettings({ isOnline: false, locationPermission: 'granted' });
  await queueMessages(phone, demo.members.ana, channelIds[0]);
  await phone.restart();
  await expect(phone.getText(/1,?000 changes/)).toBeVisible();
  const devTools = await phone.page.context().newCDPSession(phone.page);
  await devTools.send('Emulation.setCPUThrottlingRate', { rate: CPU_THROTTLE_RATE });

  const results = {};
  for (const action of listActions(phone, channelIds))
    results[action.name] = { medianMs: await sampleTaps(phone, action) };
  console.table(results);
});
