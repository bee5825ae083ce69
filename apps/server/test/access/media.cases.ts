import { requestUploadUrlEndpoint } from '@car-wash/domain';
import { createPhotoKey } from '../support/photos';
import { defineAccessCase } from './access-case';

export const accessCases = [
  defineAccessCase(requestUploadUrlEndpoint, 'workspace', async ({ staff }) => ({
    caller: staff,
    input: { key: createPhotoKey(staff, 'task'), byteCount: 1000 },
  })),
];
