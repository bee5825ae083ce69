import { getSiteChecklistsEndpoint } from '@car-wash/domain';
import { createTestMember, createTestSite, createTestWorkspace } from '../../apps/server/test/support/factories';
import { expect, test } from '../support/flow-test';

const READINGS = { 'Air pressure': '105', 'Spot-free rinse TDS': '4', 'Softened water hardness': '0' };

test('a new workspace reaches a submitted opening checklist without typing a template', async ({
  server,
  openPhone,
}) => {
  const workspace = await createTestWorkspace(server, { isSetupComplete: false });
  const site = await createTestSite(server, workspace.id, { name: 'Main Street' });
  const owner = await createTestMember(server, workspace.id, { name: 'Renee Alvarez', role: 'owner' });
  const phone = await openPhone(owner);

  await phone.press('Get started');
  for (const position of [1, 2, 3]) {
    await expect(phone.getText(`Step ${position} of 5`)).toBeVisible();
    await phone.press('Continue');
  }
  await phone.press(/^Add \d+ selected$/);
  await phone.press('Finish setup');

  await phone.press('Opening checklist');
  for (const [label, value] of Object.entries(READINGS)) await phone.fillField(label, value);
  for (const checkbox of await phone.page.getByRole('checkbox').all()) await checkbox.click();
  await phone.press('Submit checklist');
  await phone.waitUntilOutboxIsEmpty();

  const { runs } = await owner.call(getSiteChecklistsEndpoint, { siteId: site.id });
  expect(runs.find(({ kind }) => kind === 'opening')).toMatchObject({ status: 'submitted', submitterName: owner.name });
});
