import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { getMembershipEndpoint } from '@car-wash/domain';
import { describe, expect, test } from 'vitest';
import { deleteWorkspace } from '../../src/features/privacy/delete-workspace';
import { createTestMember, createWorkspaceFixture } from '../support/factories';
import { createUploadedPhoto } from '../support/photos';
import { startSuiteServer, TEST_NOW } from '../support/suite-server';
import { createMemberData } from './member-data';
import { findTablesContaining } from './support';

const server = await startSuiteServer();
server.clock.setNow(TEST_NOW);

/** Runs the command with `input` on its standard input, and resolves to its exit code. */
async function runDeleteCommand(workspaceId, input) {
  const nodeArguments = ['--import', 'tsx', 'apps/server/src/commands/delete-workspace.ts', '--id', workspaceId];
  const env = { DATABASE_URL: server.databaseUrl, MEDIA_DIRECTORY: server.mediaDirectory };
  const child = spawn(process.execPath, nodeArguments, { env, stdio: ['pipe', 'ignore', 'ignore'] });
  child.stdin.end(input);
  const [exitCode] = await once(child, 'exit');
  return exitCode;
}

const deleted = await createWorkspaceFixture(server);
const retained = await createWorkspaceFixture(server);
await createMemberData(server, deleted);
const retainedPhotoKey = await createUploadedPhoto(server, retained.staff, 'profile');
const sharedMember = await createTestMember(server, retained.workspace.id, {
  name: deleted.manager.name,
  email: deleted.manager.email,
});
const exitCode = await runDeleteCommand(deleted.workspace.id, `${deleted.workspace.name}\n`);

describe('after the workspace name is typed', () => {
  test('the command exits with status 0', () => {
    expect(exitCode).toBe(0);
  });

  test('no table refers to the workspace', async () => {
    expect(await findTablesContaining(server, deleted.workspace.id)).toEqual([]);
  });

  test('the accounts of its members are deleted', async () => {
    expect(await findTablesContaining(server, deleted.staff.email)).toEqual([]);
  });

  test('its files are off the disk', () => {
    expect(existsSync(join(server.mediaDirectory, 'ws', deleted.workspace.id))).toBe(false);
  });

  test('the files of another workspace remain', () => {
    expect(existsSync(join(server.mediaDirectory, retainedPhotoKey))).toBe(true);
  });

  test('an account that another workspace uses remains', async () => {
    expect((await sharedMember.call(getMembershipEndpoint, {})).member.email).toBe(deleted.manager.email);
  });
});

test.each(['yes\n', ''])('input=%j deletes nothing', { timeout: 60_000 }, async (input) => {
  expect(await runDeleteCommand(retained.workspace.id, input)).toBe(1);
  expect(await findTablesContaining(server, retained.workspace.id)).toContain('public.workspaces');
});

test('a media directory without the workspace’s files is refused', async () => {
  const deletion = deleteWorkspace(server.database, join(server.mediaDirectory, 'missing'), retained.workspace.id);

  await expect(deletion).rejects.toThrow('MEDIA_DIRECTORY');
});
