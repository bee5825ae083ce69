import { changePasswordEndpoint, updateProfileEndpoint } from '@car-wash/domain';
import { TEST_PASSWORD } from '../support/factories';
import { createUploadedPhoto } from '../support/photos';
import { defineAccessCase } from './access-case';

export const accessCases = [
  defineAccessCase(updateProfileEndpoint, 'workspace', async ({ staff }, server) => ({
    caller: staff,
    input: { photoKey: await createUploadedPhoto(server, staff, 'profile') },
  })),
  defineAccessCase(changePasswordEndpoint, 'caller', async ({ staff }) => ({
    caller: staff,
    input: { currentPassword: TEST_PASSWORD, newPassword: 'another-password' },
  })),
];
