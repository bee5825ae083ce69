import {
  addMinutes,
  changePasswordEndpoint,
  getMembershipEndpoint,
  listSiteMembersEndpoint,
  updateProfileEndpoint,
} from '@car-wash/domain';
import { beforeEach, describe, expect, test } from 'vitest';
import { createSecondSession } from '../admin/support';
import { listPushTokens, registerTestPushToken } from '../notifications/support';
import { createWorkspaceFixture, TEST_PASSWORD } from '../support/factories';
import { createUploadedPhoto } from '../support/photos';
import { startSuiteServer } from '../support/suite-server';

const server = await startSuiteServer();
let staff, coworker, site;

beforeEach(async () => {
  ({ staff, coworker, site } = await createWorkspaceFixture(server));
});

const getOwnMember = async (member) => (await member.call(getMembershipEndpoint, {})).member;

describe('updateProfile', () => {
  async function setNewPhoto() {
    const photoKey = await createUploadedPhoto(server, staff, 'profile');
    await staff.call(updateProfileEndpoint, { photoKey });
    return photoKey;
  }

  test('keeps the omitted fields', async () => {
    await staff.call(updateProfileEndpoint, { phone: ' +1 (512) 555-0100 ' });

    await staff.call(updateProfileEndpoint, { language: 'es' });

    expect(await getOwnMember(staff)).toMatchObject({ phone: '+1 (512) 555-0100', language: 'es' });
  });

  test('ignores a phone number that was edited before the stored one', async () => {
    const occurredAt = addMinutes(server.clock.getNow(), -30);
    await staff.call(updateProfileEndpoint, { phone: '555-0102' });

    await staff.call(updateProfileEndpoint, { phone: '555-0101' }, { occurredAt });

    expect((await getOwnMember(staff)).phone).toBe('555-0102');
  });

  test('applies an older edit of another field', async () => {
    const occurredAt = addMinutes(server.clock.getNow(), -30);
    await staff.call(updateProfileEndpoint, { phone: '555-0102' });

    await staff.call(updateProfileEndpoint, { language: 'es' }, { occurredAt });

    expect((await getOwnMember(staff)).language).toBe('es');
  });

  test('ignores a photo removal that was made before the stored photo', async () => {
    const occurredAt = addMinutes(server.clock.getNow(), -30);
    const key = await setNewPhoto();

    await staff.call(updateProfileEndpoint, { photoKey: null }, { occurredAt });

    expect((await getOwnMember(staff)).photo).toMatchObject({ key });
  });

  test('refuses a phone number without a digit', async () => {
    await expect(staff.call(updateProfileEndpoint, { phone: 'ask me' })).rejects.toMatchObject({
      fields: { phone: 'invalid_phone' },
    });
  });

  test('ignores a role in the body', async () => {
    await staff.call(updateProfileEndpoint, { role: 'owner' });

    expect((await getOwnMember(staff)).role).toBe('staff');
  });

  test('shows the photo to a coworker', async () => {
    const key = await setNewPhoto();

    const { members } = await coworker.call(listSiteMembersEndpoint, { siteId: site.id });

    expect(members.find(({ id }) => id === staff.id).photo).toMatchObject({ key, url: expect.any(String) });
  });

  test('detaches the previous photo', async () => {
    await setNewPhoto();

    const key = await setNewPhoto();

    const files = await server.database
      .selectFrom('mediaFiles')
      .select('key')
      .where('attachedToId', '=', staff.id)
      .execute();
    expect(files).toEqual([{ key }]);
  });

  test('removes the photo for a null photoKey', async () => {
    await setNewPhoto();

    await staff.call(updateProfileEndpoint, { photoKey: null });

    expect((await getOwnMember(staff)).photo).toBeNull();
  });

  test('refuses a coworker’s upload', async () => {
    const photoKey = await createUploadedPhoto(server, coworker, 'profile');

    await expect(staff.call(updateProfileEndpoint, { photoKey })).rejects.toMatchObject({ status: 404 });
  });
});

describe('changePassword', () => {
  const changePassword = (currentPassword = TEST_PASSWORD) =>
    staff.call(changePasswordEndpoint, { currentPassword, newPassword: 'another-password' });

  test('sets the password for sign-in', async () => {
    await changePassword();

    expect((await getOwnMember(await createSecondSession(server, staff, 'another-password'))).id).toBe(staff.id);
  });

  test('keeps the current session', async () => {
    await changePassword();

    expect((await getOwnMember(staff)).id).toBe(staff.id);
  });

  test('revokes the other sessions', async () => {
    const secondSession = await createSecondSession(server, staff);

    await changePassword();

    await expect(getOwnMember(secondSession)).rejects.toMatchObject({ code: 'session_expired' });
  });

  test('deletes the push tokens of the other sessions', async () => {
    await registerTestPushToken(await createSecondSession(server, staff));

    await changePassword();

    expect(await listPushTokens(server, staff)).toEqual([]);
  });

  test('returns wrong_password for an incorrect currentPassword', async () => {
    expect(await changePassword('incorrect')).toEqual({ status: 'wrong_password' });
  });

  test('keeps the password after an incorrect currentPassword', async () => {
    await changePassword('incorrect');

    expect((await getOwnMember(await createSecondSession(server, staff))).id).toBe(staff.id);
  });

  test('answers 429 after 10 incorrect attempts', async () => {
    for (let attempt = 0; attempt < 10; attempt++) await changePassword('incorrect');

    await expect(changePassword()).rejects.toMatchObject({ status: 429 });
  });
});
