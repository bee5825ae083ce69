import { getTeamScheduleEndpoint } from '@car-wash/domain';
import { createDraftShift, createTimeOffRequest } from '../../apps/server/test/schedule/schedule-factories';
import { createTestMember } from '../../apps/server/test/support/factories';
import { expect, test } from '../support/flow-test';

const MONDAY = '2099-07-06';

// The phones of these tests are in New York, and the workspace is in Chicago.

test('a shift entered as 08:00 starts at 08:00 in the workspace timezone', async ({ fixture, openPhone }) => {
  await createDraftShift(fixture, { date: MONDAY });
  const phone = await openPhone(fixture.manager, `/team-schedule?date=${MONDAY}`);

  await phone.press('Dana Moss · Mon, Jul 6 · Add shift');
  await phone.pickValue('Starts', '08:00');
  await phone.press('Save draft');
  await expect(phone.getText('Draft saved')).toBeVisible();

  const { shifts } = await fixture.manager.call(getTeamScheduleEndpoint, { siteId: fixture.site.id, date: MONDAY });
  expect(shifts.at(-1).start).toBe('2099-07-06T13:00:00.000Z');
});

test('time off on Jul 6 reads Jul 6 on a phone west of UTC', async ({ fixture, openPhone }) => {
  await createTimeOffRequest(fixture.staff, { startDate: MONDAY, endDate: MONDAY });

  const phone = await openPhone(fixture.staff, '/schedule?tab=timeOff');

  await expect(phone.getText('Jul 6 · 2099')).toBeVisible();
});

test('the week after Dec 21 is Dec 28 – Jan 3', async ({ fixture, openPhone }) => {
  const phone = await openPhone(fixture.staff, '/schedule?date=2026-12-21');

  await phone.press('Next');

  await expect(phone.getText('Dec 28 – Jan 3')).toBeVisible();
});

test('the grid of 60 members mounts only the rows near the viewport', async ({ server, fixture, openPhone }) => {
  for (let number = 10; number < 65; number++) {
    await createTestMember(server, fixture.workspace.id, { name: `Washer ${number}`, sites: [fixture.site] });
  }
  const phone = await openPhone(fixture.manager, '/team-schedule');
  await phone.getText('Ana Ruiz').hover();

  await expect(async () => {
    await phone.page.mouse.wheel(0, 1500);
    await expect(phone.getText('Washer 64')).toBeInViewport({ timeout: 200 });
  }).toPass();

  expect(await phone.page.getByText(/^Washer \d+$/).count()).toBeLessThan(25);
});
