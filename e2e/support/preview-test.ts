import { once } from 'node:events';
import { createServer } from 'node:http';
import { test as base } from '@playwright/test';
import sirv from 'sirv';

/** Serves the exported preview, once per worker. */
export const previewTest = base.extend({
  previewUrl: [
    async ({ browserName: _browserName }, provide) => {
      const staticServer = createServer(sirv('dev/preview/dist', { single: true })).listen(0, '127.0.0.1');
      await once(staticServer, 'listening');
      await provide(`http://127.0.0.1:${staticServer.address().port}`);
      staticServer.close();
    },
    { scope: 'worker' },
  ],
});
