import { z } from 'zod';
import { defineAction } from '../api';
import { photoKeySchema } from './photo';
import { videoKeySchema } from './video';

export const mediaKeySchema = z.union([photoKeySchema, videoKeySchema]);

export const requestUploadUrlEndpoint = defineAction({
  name: 'requestUploadUrl',
  summary: 'Returns a signed URL that takes the file as the body of a PUT. Only a manager may upload a video.',
  path: '/v1/uploads',
  access: 'staff',
  input: z.object({ key: mediaKeySchema, byteCount: z.int().min(0) }),
  response: z.object({ url: z.string().nullable().describe('Null when the server already has the file.') }),
});
