import { buildVideoKey, requestUploadUrlEndpoint } from '@car-wash/domain';
import { generateToken } from '../../src/security/tokens';
import type { TestMember } from './factories';

const MP4_HEADER = Buffer.from('\0\0\0\x18ftypmp42\0\0\0\0mp42isom', 'latin1');

export function createVideoKey(member: TestMember): string {
  return buildVideoKey(member.workspaceId, generateToken().slice(0, 21), 'mp4');
}

/** Returns an MP4 header followed by bytes that equal their offset modulo 256. It is not playable. */
export function createVideoBytes(byteCount = 1000): Buffer<ArrayBuffer> {
  const bytes = Buffer.from(Uint8Array.from({ length: byteCount }, (_, offset) => offset));
  MP4_HEADER.copy(bytes);
  return bytes;
}

export async function getUploadUrl(member: TestMember, key: string, byteCount = 1): Promise<string> {
  const { url } = await member.call(requestUploadUrlEndpoint, { key, byteCount });
  if (url === null) throw new Error(`key=${key} is already uploaded`);
  return url;
}

/** Uploads `content` through the API as an unattached video of `member`, and returns its key. */
export async function createUploadedVideo(member: TestMember, content = createVideoBytes()): Promise<string> {
  const key = createVideoKey(member);
  const response = await fetch(await getUploadUrl(member, key, content.length), { method: 'PUT', body: content });
  if (!response.ok) throw new Error(`Upload of key=${key} failed with status=${response.status}`);
  return key;
}
