import { expect } from '@playwright/test';
import { sql } from 'kysely';
import { DEMO_NOW, test } from '../support/demo-test';
import { openPhone } from './open-phone';

const THREAD_LENGTH = 10_000;
const SCROLL_COUNT = 150;

test('mounted rows and persisted cache in a long thread', async ({ browser, previewUrl, demo }) => {
  const { luis } = demo.members;
  const { phone, channelIds } = await openPhone({ browser, previewUrl, demo }, luis);
  await sql`
    with channel as (update channels set last_sequence = last_sequence + ${THREAD_LENGTH} where id = ${channelIds[0]} returning *)
    insert into messages (id, workspace_id, channel_id, sequence, author_id, text, photo_keys, sent_at, received_at)
    select gen_random_uuid(), workspace_id, id, last_sequence - index, ${luis.id}, 'Message ' || index, '{}', ${DEMO_NOW}, ${DEMO_NOW}
    from channel, generate_series(0, ${THREAD_LENGTH} - 1) as index`.execute(demo.server.database);
  await phone.restart(`/chat/${channelIds[0]}`);
  const messages = phone.page.getByText(/^Message \d+$/);
  await expect(messages.first()).toBeAttached();

  const mountedCounts = [];
  await phone.page.mouse.move(195, 400);
  for (let index = 0; index < SCROLL_COUNT; index++) {
    await phone.page.mouse.wheel(0, -3000);
    await phone.page.waitForTimeout(150);
    mountedCounts.push(await messages.count());
  }

  const scrolledCount = Math.max(...(await messages.allTextContents()).map((text) => Number(text.split(' ')[1])));
  const cacheLength = await phone.page.evaluate(
    () =>
      Object.entries(localStorage)
        .filter(([key]) => key.includes('cache:'))
        .join().length,
  );
  console.table([
    {
      scrolledMessages: scrolledCount,
      maxMountedRows: Math.max(...mountedCounts),
      persistedCacheKilobytes: Math.round(cacheLength / 1024),
    },
  ]);
});
