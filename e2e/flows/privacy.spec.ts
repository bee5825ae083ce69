import { createMemberData, PERSONAL_VALUES } from '../../apps/server/test/privacy/member-data';
import { deleteTestMember } from '../../apps/server/test/privacy/support';
import { expect, test } from '../support/flow-test';

test('the screens that refer to a deleted member still render', async ({ server, fixture, openPhone }) => {
  test.slow();
  const { owner, staff } = fixture;
  const data = await createMemberData(server, fixture);
  await deleteTestMember(server, owner, staff);
  const phone = await openPhone(owner, '/more');
  await expect(phone.getControl('Deletion requests')).toBeVisible();

  for (const url of [
    `/admin/members/${staff.id}`,
    `/timesheets/${staff.id}?date=${data.workDate}`,
    '/team-schedule',
    `/tasks/${data.taskId}`,
    `/checklists/runs/${data.run.templateId}/${data.run.date}`,
    `/work-orders/${data.workOrderId}`,
    `/claims/${data.claimId}`,
    `/incidents/${data.incidentId}`,
  ]) {
    await phone.restart(url);
    await expect(phone.getText(/\bAna\b/), url).toBeVisible();
  }
});

test('a deleted member’s message disappears from a coworker’s open thread', async ({ server, fixture, openPhone }) => {
  const { directChannelId } = await createMemberData(server, fixture);
  const phone = await openPhone(fixture.coworker, `/chat/${directChannelId}`);
  await expect(phone.getText(PERSONAL_VALUES.directMessage)).toBeVisible();

  await deleteTestMember(server, fixture.owner, fixture.staff);

  await expect(phone.getText('Message deleted')).toBeVisible();
  await expect(phone.getText(PERSONAL_VALUES.directMessage)).toBeHidden();
});
