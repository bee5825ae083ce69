import { expect } from '@playwright/test';
import { DEMO_NOW, test } from '../support/demo-test';
import { createPhone } from '../support/phone';

const TAP_BUDGETS = [
  { goal: 'clock in', personKey: 'jo', taps: [/^Clock in$/], expectedText: 'On the clock' },
  { goal: 'clock out', personKey: 'kim', taps: [/^Clock out$/], expectedText: /^Clocked out/ },
  { goal: 'start a break', personKey: 'luis', taps: ['Start break'], expectedText: 'On break' },
  { goal: 'approve a swap', personKey: 'dana', taps: [/^Approve/], expectedText: /approved/i },
  {
    goal: 'acknowledge an announcement',
    personKey: 'ana',
    taps: ['acknowledge', /^Acknowledge$/],
    expectedText: /acknowledged/i,
  },
  { goal: 'open today’s checklist', personKey: 'ana', taps: ['Opening checklist'], expectedText: 'Submit checklist' },
  { goal: 'start a claim', personKey: 'ana', taps: [/^Damage claim$/], expectedText: 'New damage claim' },
  { goal: 'start a work order', personKey: 'ana', taps: [/^Work order$/], expectedText: 'New work order' },
  {
    goal: 'start an incident report',
    personKey: 'ana',
    taps: [/^Incident$/],
    expectedText: /^(New|Report an) incident/,
  },
];

for (const { goal, personKey, taps, expectedText } of TAP_BUDGETS) {
  test(`${taps.length} tap(s) from Home ${goal}`, async ({ browser, previewUrl, demo }) => {
    const phone = await createPhone(browser, {
      previewUrl,
      server: demo.server,
      member: demo.members[personKey],
      now: DEMO_NOW,
    });
    await phone.page.goto('/');

    for (const controlName of taps) await phone.press(controlName);

    await expect(phone.getText(expectedText)).toBeVisible();
    await phone.page.context().close();
  });
}
