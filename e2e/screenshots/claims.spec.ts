import { randomUUID } from 'node:crypto';
import { eraseClaimCustomerEndpoint, listClaimsEndpoint } from '@car-wash/domain';
import { createTestClaim, decideTestClaim } from '../../apps/server/test/claims/claim-factories';
import { createTestMember } from '../../apps/server/test/support/factories';
import { defineScreenshots } from '../support/screenshot-test';

const NEW_CLAIM = { route: '/claims/new', member: 'ana' };
const CLAIM = { route: '/claims/[claimId]', member: 'dana' };
const DECISION = { route: '/claims/[claimId]/decision', member: 'dana', url: getClaimUrl('under_review', '/decision') };

function getClaimUrl(status, suffix = '') {
  return async ({ members }) => {
    const { items } = await members.dana.call(listClaimsEndpoint, {});
    return `/claims/${items.find((claim) => claim.status === status).id}${suffix}`;
  };
}

async function getErasedClaimUrl({ server, members, sites }) {
  const claimId = await createTestClaim(server, members.sam, sites.oakStreet);
  await decideTestClaim(members.marcus, claimId);
  await members.marcus.call(eraseClaimCustomerEndpoint, { claimId });
  return `/claims/${claimId}`;
}

async function fillVehicle(phone) {
  await phone.fillField('VIN', '1HGCM82633A004352');
  await phone.page.getByLabel(/^Modelo?$/).fill('Accord');
  await phone.press(/^(Blue|Azul)$/, 'radio');
}

async function fillDamage(phone, photoCount) {
  await fillVehicle(phone);
  await phone.press(/^Continu/);
  await phone.page.getByTestId('car-area-left_front_fender').click();
  await phone.page.getByTestId('car-area-left_front_door').click();
  for (let position = 1; position <= photoCount; position++) {
    await phone.press(/^(Take photo|Tomar foto)$/);
    await phone.getControl(new RegExp(`${position} (of|de) ${position}`)).waitFor();
  }
  await phone.press(/^Continu/);
}

async function fillCustomer(phone) {
  await fillDamage(phone, 2);
  await phone.page.getByLabel(/^(Customer name|Nombre del cliente)$/).fill('Renée Castañeda');
}

async function openScanner(phone) {
  await phone.press('Scan barcode');
}

defineScreenshots('claims', [
  { name: 'vehicle-empty', ...NEW_CLAIM },
  { name: 'vehicle', ...NEW_CLAIM, act: fillVehicle, hasDark: true },
  { name: 'vehicle-spanish', ...NEW_CLAIM, act: fillVehicle, language: 'es', height: 860 },
  {
    name: 'vehicle-invalid',
    ...NEW_CLAIM,
    async act(phone) {
      await phone.fillField('VIN', '1HGCM82633AOO4352');
      await phone.press('Continue');
    },
  },
  { name: 'vin-confirmation', ...NEW_CLAIM, act: (phone) => phone.press('Read from photo'), hasLargeText: true },
  {
    name: 'vin-mismatch-spanish',
    ...NEW_CLAIM,
    language: 'es',
    settings: { scannedText: 'VIN 2T3P1RFV9MC170214' },
    act: (phone) => phone.press('Leer de una foto'),
  },
  {
    name: 'vin-not-found',
    ...NEW_CLAIM,
    settings: { scannedText: '' },
    act: (phone) => phone.press('Read from photo'),
  },
  {
    name: 'scanner',
    ...NEW_CLAIM,
    settings: { scannedText: '012345678905' },
    async act(phone) {
      await openScanner(phone);
      await phone.press('Turn the light on');
      await phone.getText(/isn’t a VIN/).waitFor();
    },
  },
  { name: 'scanner-blocked', ...NEW_CLAIM, settings: { cameraPermission: 'blocked' }, act: openScanner },
  { name: 'damage', ...NEW_CLAIM, act: (phone) => fillDamage(phone, 1), hasDark: true, hasLargeText: true },
  { name: 'damage-spanish', ...NEW_CLAIM, act: (phone) => fillDamage(phone, 1), language: 'es', height: 900 },
  {
    name: 'damage-list',
    ...NEW_CLAIM,
    async act(phone) {
      await phone.press('Damage', 'tab');
      await phone.press('Choose from a list');
      await phone.press('Hood', 'checkbox');
    },
  },
  { name: 'customer', ...NEW_CLAIM, act: fillCustomer, height: 960, hasLargeText: true },
  {
    name: 'customer-spanish',
    ...NEW_CLAIM,
    language: 'es',
    height: 1150,
    async act(phone) {
      await fillCustomer(phone);
      await phone.press('Agregar la hora del lavado');
    },
  },
  {
    name: 'sending-offline',
    ...NEW_CLAIM,
    state: 'offline',
    async act(phone) {
      await fillCustomer(phone);
      await phone.press('Submit claim');
      await phone.getText('Sending').waitFor();
    },
  },
  { name: 'list', route: '/claims', member: 'olivia', hasDark: true },
  { name: 'list-spanish', route: '/claims', member: 'ana', language: 'es' },
  {
    name: 'list-search',
    route: '/claims',
    member: 'dana',
    async act(phone) {
      await phone.fillField('Search VIN, plate or name', 'castaneda');
      await phone.getText('Rejected').waitFor();
    },
  },
  {
    name: 'list-empty',
    route: '/claims',
    member: ({ server, workspace, sites }) =>
      createTestMember(server, workspace.id, { name: 'Noor Haddad', sites: [sites.riverside] }),
  },
  { name: 'list-error', route: '/claims', member: 'dana', state: 'error' },
  { name: 'submitted', ...CLAIM, url: getClaimUrl('submitted'), height: 1400, hasDark: true },
  { name: 'under-review-spanish', ...CLAIM, url: getClaimUrl('under_review'), language: 'es', height: 1200 },
  { name: 'accepted', ...CLAIM, url: getClaimUrl('accepted'), height: 1700, hasLargeText: true },
  {
    name: 'erase-confirmation',
    ...CLAIM,
    url: getClaimUrl('accepted'),
    act: (phone) => phone.press('Erase customer details'),
  },
  { name: 'erased', ...CLAIM, member: 'marcus', url: getErasedClaimUrl },
  { name: 'not-found', ...CLAIM, url: `/claims/${randomUUID()}` },
  { name: 'decision', ...DECISION },
  { name: 'decision-invalid-spanish', ...DECISION, language: 'es', act: (phone) => phone.press('Aceptar reclamo') },
]);
