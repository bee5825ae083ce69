import { screen } from '@testing-library/react-native';
import { backend, fillField, launchAppAs, listOutboxKeys, server } from '../support/app';
import { fillDamageStep, submitCustomerStep } from '../support/claim-form';

test('submitting a claim with 1 photo shows "at least 2 photos"', async () => {
  const { staff } = await backend.createWorkspaceFixture(server);
  const device = await launchAppAs(staff, '/claims/new');

  await fillField('VIN', '2T3P1RFV3MC170214');
  await fillDamageStep(1);
  await submitCustomerStep();

  expect(await screen.findByText(/at least 2 photos/)).toBeOnTheScreen();
  expect(listOutboxKeys(device)).toEqual([]);
});
