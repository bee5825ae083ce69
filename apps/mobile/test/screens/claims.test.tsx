import {
  decideClaimEndpoint,
  getClaimEndpoint,
  listClaimsEndpoint,
  startClaimReviewEndpoint,
  submitClaimEndpoint,
} from '@car-wash/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import {
  backend,
  changeDeviceSettings,
  fillField,
  launchAppAs,
  press,
  restartApp,
  server,
  waitUntilOutboxIsEmpty,
} from '../support/app';
import { fillDamageStep, submitCustomerStep } from '../support/claim-form';

const VIN = '2T3P1RFV3MC170214';
let staff, manager, site;

beforeEach(async () => {
  ({ staff, manager, site } = await backend.createWorkspaceFixture(server));
});

describe('filing', () => {
  test('a claim with 10 photos filed offline arrives whole after a restart', async () => {
    const device = await launchAppAs(staff, '/claims/new', { isOnline: false });
    await fillField('VIN', VIN);
    await fillDamageStep(10);
    await submitCustomerStep();
    await screen.findByText('Sending');

    await restartApp(device);
    changeDeviceSettings(device, { isOnline: true });
    await waitUntilOutboxIsEmpty(device);

    const [claim] = (await manager.call(listClaimsEndpoint, {})).items;
    const downloads = await Promise.all(claim.photos.map(({ url }) => backend.transport.fetch(url)));
    expect(claim).toMatchObject({ vin: VIN, areas: ['hood'], customerName: 'Renée Castañeda' });
    expect(downloads.map(({ status }) => status)).toEqual(Array(10).fill(200));
  });

  test('a draft without a VIN reopens at its step after a restart', async () => {
    const device = await launchAppAs(staff, '/claims/new');
    await press('Continue');
    fireEvent.press(await screen.findByTestId('car-area-left_mirror', { includeHiddenElements: true }));

    await restartApp(device, '/claims/new');

    expect(await screen.findByRole('button', { name: 'Remove Left mirror' })).toBeOnTheScreen();
  });

  test('system back returns to the previous step', async () => {
    await launchAppAs(staff);
    await press('Damage claim');
    await press('Continue');

    act(() => router.back());

    expect(await screen.findByRole('tab', { name: 'Vehicle', selected: true })).toBeOnTheScreen();
  });

  test('a draft discarded on a later step is gone', async () => {
    await launchAppAs(staff);
    await press('Damage claim');
    await fillField('VIN', VIN);
    await press('Customer', 'tab');

    await press('Discard draft');
    await press('Discard');

    await press('Damage claim');
    expect(await screen.findByText('Step 1 of 3')).toBeOnTheScreen();
  });

  test('a barcode fills the VIN only after confirmation', async () => {
    await launchAppAs(staff, '/claims/new', { scannedText: `I${VIN}` });
    await press('Scan barcode');
    await screen.findByText('Is this the VIN?');
    expect(screen.getByLabelText('VIN', { includeHiddenElements: true })).toHaveDisplayValue('');

    await press('Use this VIN');

    expect(screen.getByLabelText('VIN')).toHaveDisplayValue(VIN);
  });

  test('the photo of a VIN is deleted once it is read', async () => {
    const device = await launchAppAs(staff, '/claims/new', { scannedText: VIN });
    jest.spyOn(device.camera, 'takePhoto').mockResolvedValue('file:///vin.jpg');
    const deleteTemporaryFile = jest.spyOn(device.files, 'deleteTemporaryFile');

    await press('Read from photo');

    await screen.findByText('Is this the VIN?');
    expect(deleteTemporaryFile).toHaveBeenCalledWith('file:///vin.jpg');
  });

  test('a repeated scan closes its sheet before the camera opens', async () => {
    const device = await launchAppAs(staff, '/claims/new', { scannedText: '' });
    await press('Read from photo');
    device.camera.takePhoto = () => new Promise(() => {});

    await press('Try again');

    expect(screen.queryByRole('button', { name: 'Type it' })).toBeNull();
  });

  test('a failure of text recognition offers retry and typing', async () => {
    const device = await launchAppAs(staff, '/claims/new');
    jest.spyOn(device.scanner, 'recognizeText').mockRejectedValue(new Error('The module is not linked'));

    await press('Read from photo');

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Type it' })).toBeOnTheScreen();
  });

  test('a new VIN replaces the prefilled year and keeps an edited make', async () => {
    await launchAppAs(staff, '/claims/new');
    await fillField('VIN', VIN);
    await fillField('Make', 'Scion');

    await fillField('VIN', '1FTFW1E5XNFA30517');

    expect(screen.getByLabelText('Year')).toHaveDisplayValue('2022');
    expect(screen.getByLabelText('Make')).toHaveDisplayValue('Scion');
  });
});

describe('managing', () => {
  let claimId;

  beforeEach(async () => {
    claimId = crypto.randomUUID();
    const createPhoto = async () => ({
      key: await backend.createUploadedPhoto(server, staff, 'claim'),
      takenAt: server.clock.getNow(),
    });
    const vehicle = { vin: VIN, modelYear: 2021, make: 'Toyota', model: 'RAV4', plate: 'KDL-4821', colour: null };
    const customer = { customerName: 'Wei Chen', customerPhone: '', description: '', washedAt: null };
    const damage = { areas: ['hood'], photos: [await createPhoto(), await createPhoto()] };
    await staff.call(submitClaimEndpoint, { claimId, siteId: site.id, ...vehicle, ...customer, ...damage });
  });

  test('a manager accepts a claim with an amount', async () => {
    await launchAppAs(manager, `/claims/${claimId}`);
    await press('Start review');
    await press('Accept');
    await fillField('Decision note', 'The wrap retracted late.');
    await fillField('Amount in dollars', '$1,200');

    await press('Accept claim');

    expect(await screen.findByText('$1,200.00')).toBeOnTheScreen();
  });

  test('the decision form of a missing claim shows the error and no fields', async () => {
    await launchAppAs(manager, `/claims/${crypto.randomUUID()}/decision`);

    expect(await screen.findByRole('button', { name: 'Go back' })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Decision note')).toBeNull();
  });

  test('a manager shares the PDF', async () => {
    const device = await launchAppAs(manager, `/claims/${claimId}`);

    await press('Share PDF');

    await waitFor(() => expect(device.sharedFiles).toMatchObject([{ mimeType: 'application/pdf' }]));
  });

  test('a manager erases the customer of a decided claim', async () => {
    const decision = { status: 'rejected', decisionNote: 'Seen on camera.', cause: null, amountCents: null };
    await manager.call(startClaimReviewEndpoint, { claimId });
    await manager.call(decideClaimEndpoint, { claimId, ...decision });
    await launchAppAs(manager, `/claims/${claimId}`);

    await press('Erase customer details');
    await press('Erase');

    await screen.findAllByText('Customer details erased');
    expect(await manager.call(getClaimEndpoint, { claimId })).toMatchObject({ customerName: '', plate: '' });
  });
});
