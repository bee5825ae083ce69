import { randomUUID } from 'node:crypto';
import { utimes } from 'node:fs/promises';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { addMinutes, MINUTES_PER_DAY, sendMessageEndpoint } from '@car-wash/domain';
import { beforeEach, describe, expect, test } from 'vitest';
import { createOperationContext } from '../../src/context';
import { deleteUnusedMediaJob } from '../../src/features/media/jobs';
import { attachMediaFiles, detachMediaFiles, replaceMediaFiles } from '../../src/media/attachments';
import { getThumbnailKey } from '../../src/media/signed-urls';
import { createTestAsset, createTestWorkOrder } from '../equipment/equipment-factories';
import { getSiteChannel } from '../support/chat';
import { createWorkspaceFixture } from '../support/factories';
import { createPhotoKey, createUploadedPhoto } from '../support/photos';
import { startSuiteServer, TEST_NOW } from '../support/suite-server';

const server = await startSuiteServer();
const { fileStore } = server.services;
const otherWorkspace = await createWorkspaceFixture(server);
const itemId = randomUUID();
let site, manager, staff, coworker, key;

beforeEach(async () => {
  ({ site, manager, staff, coworker } = await createWorkspaceFixture(server));
  key = await createUploadedPhoto(server, staff, 'task');
});

const createContext = (member) => ({
  ...createOperationContext(server.services),
  workspace: { id: member.workspaceId },
  member,
});
const findRow = () => server.database.selectFrom('mediaFiles').selectAll().where('key', '=', key).executeTakeFirst();
const isStored = async (storedKey) => (await fileStore.getByteCount(storedKey)) !== null;

describe('attachMediaFiles', () => {
  test('attaches the caller’s upload', async () => {
    await attachMediaFiles(createContext(staff), [key], itemId);

    expect((await findRow()).attachedToId).toBe(itemId);
  });

  test('refuses another member’s upload', async () => {
    await expect(attachMediaFiles(createContext(coworker), [key], itemId)).rejects.toMatchObject({ status: 404 });
  });

  test('refuses a file of another item', async () => {
    await attachMediaFiles(createContext(staff), [key], itemId);

    await expect(attachMediaFiles(createContext(staff), [key], randomUUID())).rejects.toMatchObject({ status: 404 });
  });

  test('refuses a file of another workspace', async () => {
    await attachMediaFiles(createContext(staff), [key], itemId);

    await expect(attachMediaFiles(createContext(otherWorkspace.owner), [key], itemId)).rejects.toMatchObject({
      status: 404,
    });
  });

  test('names the keys that are not uploaded', async () => {
    const missingKey = createPhotoKey(staff, 'task');

    const error = await attachMediaFiles(createContext(staff), [key, missingKey], itemId).catch((caught) => caught);

    expect([error.code, error.fields]).toEqual(['photo_missing', { [missingKey]: 'photo_missing' }]);
  });
});

test('replaceMediaFiles keeps a file that another member attached to the item', async () => {
  await attachMediaFiles(createContext(staff), [key], itemId);

  await replaceMediaFiles(createContext(coworker), { previousKeys: [key], keys: [key] }, itemId);

  expect((await findRow()).attachedToId).toBe(itemId);
});

test('a message with the id of a work order cannot take that work order’s photo', async () => {
  const workOrderId = await createTestWorkOrder(staff, await createTestAsset(manager, site), { photoKeys: [key] });
  const { id: channelId } = await getSiteChannel(coworker, site);

  const request = coworker.call(sendMessageEndpoint, { channelId, clientId: workOrderId, text: '', photoKeys: [key] });

  await expect(request).rejects.toMatchObject({ status: 404 });
});

test('detachMediaFiles ignores a file of another workspace', async () => {
  await attachMediaFiles(createContext(staff), [key], itemId);

  await detachMediaFiles(createContext(otherWorkspace.owner), [key]);

  expect((await findRow()).attachedToId).toBe(itemId);
});

describe('deleteUnusedMediaJob', () => {
  async function runJobAfterDays(dayCount) {
    server.clock.advanceMinutes(dayCount * MINUTES_PER_DAY);
    await deleteUnusedMediaJob.run(createOperationContext(server.services));
  }

  test('keeps an unattached upload for 30 days', async () => {
    await runJobAfterDays(30);

    expect(await isStored(key)).toBe(true);
  });

  test('deletes the row, the photo and the thumbnail of an upload unattached for 31 days', async () => {
    await runJobAfterDays(31);

    expect([await findRow(), await isStored(key), await isStored(getThumbnailKey(key))]).toEqual([
      undefined,
      false,
      false,
    ]);
  });

  test('keeps an attached file', async () => {
    await attachMediaFiles(createContext(staff), [key], itemId);

    await runJobAfterDays(400);

    expect(await isStored(key)).toBe(true);
  });

  test.each([
    [0.5, true],
    [1.5, false],
  ])('%d days after a file is detached, isStored is %s', async (dayCount, expectedIsStored) => {
    await attachMediaFiles(createContext(staff), [key], itemId);
    await detachMediaFiles(createContext(staff), [key]);

    await runJobAfterDays(dayCount);

    expect(await isStored(key)).toBe(expectedIsStored);
  });

  test.each([
    [0.5, true],
    [1.5, false],
  ])('%d days after a temporary file was last written, isStored is %s', async (dayCount, expectedIsStored) => {
    const temporaryKey = await fileStore.writeTemporaryFile(Readable.from(Buffer.from('partial upload')));
    const writtenAt = new Date(addMinutes(TEST_NOW, -dayCount * MINUTES_PER_DAY));
    await utimes(join(server.mediaDirectory, temporaryKey), writtenAt, writtenAt);

    await runJobAfterDays(0);

    expect(await isStored(temporaryKey)).toBe(expectedIsStored);
  });
});
