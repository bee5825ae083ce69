import { listClaimsEndpoint } from '@car-wash/domain';
import { screen } from '@testing-library/react-native';
import { backend, fillField, launchAppAs, press, server, waitUntilOutboxIsEmpty } from '../support/app';
import { fillDamageStep, submitCustomerStep } from '../support/claim-form';

test('a claim with the scanned VIN 1HGCM82633A004352 is accepted', async () => {
  const { staff } = await backend.createWorkspaceFixture(server);
  const device = await launchAppAs(staff, '/claims/new', { scannedText: 'GVWR 4230 LB\nVIN 1HGCM82633A004352' });

  await press('Read from photo');
  await press('Use this VIN');
  await fillDamageStep(2);
  await submitCustomerStep();
  await waitUntilOutboxIsEmpty(device);

  expect(await screen.findByText('2003 Honda')).toBeOnTheScreen();
  expect((await staff.call(listClaimsEndpoint, {})).items).toMatchObject([
    { vin: '1HGCM82633A004352', status: 'submitted' },
  ]);
});

test('a typed VIN with the letter O is rejected', async () => {
  const { staff } = await backend.createWorkspaceFixture(server);
  await launchAppAs(staff, '/claims/new');

  await fillField('VIN', '1HGCM82633AOO4352');
  await press('Continue');

  expect(await screen.findByText(/never has the letters I, O or Q/)).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Vehicle' })).toBeSelected();
});
