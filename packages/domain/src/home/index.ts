import { z } from 'zod';
import { defineQuery } from '../api';

export const getHomeEndpoint = defineQuery({
  name: 'getHome',
  summary: 'Runs several Home section queries in one request. A section above the caller’s role is omitted.',
  path: '/v1/home',
  access: 'staff',
  input: z.object({ sections: z.string().max(1000).describe('Comma-separated operation ids.') }),
  response: z.record(z.string(), z.unknown()),
});
