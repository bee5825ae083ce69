import { z } from 'zod';
import { defineQuery } from '../api';
import { idSchema } from '../input';

export const getHomeEndpoint = defineQuery({
  name: 'getHome',
  summary: 'Runs several Home section queries in one request. A section that the caller may not read is omitted.',
  path: '/v1/home',
  access: 'staff',
  input: z.object({
    sections: z.string().max(1000).describe('Comma-separated operation ids.'),
    siteId: idSchema.optional(),
  }),
  response: z.record(z.string(), z.unknown()),
});
