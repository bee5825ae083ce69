import { expect } from '@playwright/test';
import { createWorkspaceFixture } from '../../apps/server/test/support/factories';
import { startTestServer } from '../../apps/server/test/support/test-server';
import { createPhone } from './phone';
import { previewTest } from './preview-test';

export { expect };

/** Provides the real server with its jobs running, a new workspace as `fixture`, and `openPhone`. */
export const test = previewTest.extend({
  server: [
    async ({ previewUrl }, provide) => {
      const server = await startTestServer({ appUrl: `${previewUrl}/` });
      await server.startJobs();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  fixture: async ({ server }, provide) => provide(await createWorkspaceFixture(server)),

  /** `openPhone(member, url, settings)` starts the app. A null member is a fresh installation. */
  openPhone: async ({ browser, previewUrl, server }, provide) => {
    const phones = [];
    await provide(async (member, url = '/', settings = {}) => {
      const phone = await createPhone(browser, { previewUrl, server, member, settings });
      phones.push(phone);
      await phone.page.goto(url);
      return phone;
    });
    expect(phones.flatMap((phone) => phone.consoleErrors)).toEqual([]);
    for (const phone of phones) await phone.page.context().close();
  },
});
