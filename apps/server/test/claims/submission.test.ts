import { randomUUID } from 'node:crypto';
import { addMinutes, getClaimEndpoint, listClaimsEndpoint, submitClaimEndpoint } from '@car-wash/domain';
import { beforeEach, expect, test } from 'vitest';
import { createWorkspaceFixture, listNotifications } from '../support/factories';
import { createPhotoKey, createUploadedPhoto } from '../support/photos';
import { startSuiteServer, TEST_NOW } from '../support/suite-server';
import { createClaimInput, TEST_VIN } from './claim-factories';

const server = await startSuiteServer();
let staff, coworker, manager, site, input;

beforeEach(async () => {
  ({ staff, coworker, manager, site } = await createWorkspaceFixture(server));
  input = await createClaimInput(server, staff, site);
});

const submitClaim = (values = {}, options = {}) => staff.call(submitClaimEndpoint, { ...input, ...values }, options);
const getClaim = () => staff.call(getClaimEndpoint, { claimId: input.claimId });

test('stores every field of a submission', async () => {
  await submitClaim();

  const { claimId, ...fields } = input;
  expect(await getClaim()).toMatchObject({ ...fields, id: claimId, status: 'submitted', reporter: { id: staff.id } });
});

test('normalizes a typed VIN', async () => {
  await submitClaim({ vin: '2t3 p1rfv3-mc170214' });

  expect((await getClaim()).vin).toBe(TEST_VIN);
});

test('stores a VIN whose check digit does not match', async () => {
  await submitClaim({ vin: '2T3P1RFV9MC170214' });

  expect((await getClaim()).vin).toBe('2T3P1RFV9MC170214');
});

test.each([
  [{ vin: '' }, { vin: 'vin_required' }],
  [{ vin: '2T3P1RFV3MC17O214' }, { vin: 'vin_forbidden_letter' }],
  [{ vin: '2T3P1RFV3' }, { vin: 'vin_too_short' }],
  [{ areas: [] }, { areas: 'damage_area_required' }],
  [{ customerName: '  ' }, { customerName: 'required' }],
  [{ modelYear: 21 }, { modelYear: 'invalid_model_year' }],
  [{ washedAt: addMinutes(TEST_NOW, 1) }, { washedAt: 'time_in_future' }],
])('rejects %o', async (values, fields) => {
  await expect(submitClaim(values)).rejects.toMatchObject({ status: 400, fields });
});

test('rejects a claim with one photo', async () => {
  const photos = input.photos.slice(0, 1);

  await expect(submitClaim({ photos })).rejects.toMatchObject({ fields: { photos: 'at_least_2_photos' } });
});

test('counts a repeated photo once', async () => {
  const photos = [input.photos[0], input.photos[0]];

  await expect(submitClaim({ photos })).rejects.toMatchObject({ fields: { photos: 'at_least_2_photos' } });
});

test('rejects a photo that is not uploaded', async () => {
  const photos = [...input.photos, { key: createPhotoKey(staff, 'claim'), takenAt: TEST_NOW }];

  await expect(submitClaim({ photos })).rejects.toMatchObject({ code: 'photo_missing' });
});

test('rejects a photo that another member uploaded', async () => {
  const photos = [...input.photos, { key: await createUploadedPhoto(server, coworker, 'claim'), takenAt: TEST_NOW }];

  await expect(submitClaim({ photos })).rejects.toMatchObject({ status: 404 });
});

test('dates an offline submission at its device time', async () => {
  const occurredAt = addMinutes(TEST_NOW, -180);

  await submitClaim({}, { occurredAt });

  expect((await getClaim()).createdAt).toBe(occurredAt);
});

test('stores a replayed submission once', async () => {
  const idempotencyKey = randomUUID();

  await submitClaim({}, { idempotencyKey });
  await submitClaim({}, { idempotencyKey });

  expect((await staff.call(listClaimsEndpoint, {})).items).toHaveLength(1);
});

test('notifies the manager without the customer name', async () => {
  await submitClaim();

  expect(await listNotifications(server, manager)).toEqual([
    {
      kind: 'claims',
      refType: 'claim',
      refId: input.claimId,
      title: 'New damage claim at Riverside: 2021 Toyota RAV4',
    },
  ]);
});
