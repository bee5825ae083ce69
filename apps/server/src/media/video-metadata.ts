import { BYTES_PER_MEGABYTE } from '@car-wash/domain';
import type { EditableFile } from './file-store';
import { createUnsupportedVideoError } from './upload-limits';

// An MP4 or QuickTime file is a tree of boxes. Each starts with its 32-bit size and its four-letter type.

/** The movie, track and media boxes, which can hold metadata boxes. */
const CONTAINER_BOX_TYPES = ['moov', 'trak', 'mdia'];
/** Android writes the location into `udta`, iOS into `meta`, and editors write XMP into `uuid`. No player needs them. */
const METADATA_BOX_TYPES = ['udta', 'meta', 'uuid'];
const PADDING_BOX_TYPE = Buffer.from('free');

const TYPE_OFFSET = 4;
const HEADER_BYTE_COUNT = 8;
const LARGE_HEADER_BYTE_COUNT = 16;
/** These values of the size field mean that the box ends with its parent, or that a 64-bit size follows the type. */
const OPEN_ENDED_SIZE = 0;
const LARGE_SIZE = 1;

/** Each box costs a read. A phone's video has dozens, and a fragmented one has two per fragment. */
export const MAX_VIDEO_BOX_COUNT = 20_000;

interface Box {
  type: string;
  start: number;
  contentStart: number;
  /** Exclusive. */
  end: number;
}

/** Returns null when the bytes at `start` are no box header. A box that exceeds `parentEnd` is cut off there. */
async function readBox(file: EditableFile, start: number, parentEnd: number): Promise<Box | null> {
  const header = await file.read(start, Math.min(LARGE_HEADER_BYTE_COUNT, parentEnd - start));
  if (header.length < HEADER_BYTE_COUNT) return null;

  const sizeField = header.readUInt32BE();
  const isLarge = sizeField === LARGE_SIZE && header.length === LARGE_HEADER_BYTE_COUNT;
  const size = isLarge ? Number(header.readBigUInt64BE(HEADER_BYTE_COUNT)) : sizeField;
  const contentStart = start + (isLarge ? LARGE_HEADER_BYTE_COUNT : HEADER_BYTE_COUNT);
  const end = sizeField === OPEN_ENDED_SIZE ? parentEnd : Math.min(start + size, parentEnd);
  if (end < contentStart) return null;
  return { type: header.toString('latin1', TYPE_OFFSET, HEADER_BYTE_COUNT), start, contentStart, end };
}

async function* listBoxes(file: EditableFile, start: number, end: number): AsyncGenerator<Box> {
  for (let box = await readBox(file, start, end); box; box = await readBox(file, box.end, end)) yield box;
}

async function overwriteWithPadding(file: EditableFile, { start, contentStart, end }: Box): Promise<void> {
  await file.write(start + TYPE_OFFSET, PADDING_BOX_TYPE);
  for (let position = contentStart; position < end; position += BYTES_PER_MEGABYTE) {
    await file.write(position, Buffer.alloc(Math.min(BYTES_PER_MEGABYTE, end - position)));
  }
}

/** Overwrites each metadata box with padding of the same size, so that the offsets of the samples stay valid. */
export async function eraseVideoMetadata(file: EditableFile): Promise<void> {
  const unvisitedContainers = [{ contentStart: 0, end: file.byteCount }];
  let boxCount = 0;

  for (let container = unvisitedContainers.pop(); container; container = unvisitedContainers.pop()) {
    for await (const box of listBoxes(file, container.contentStart, container.end)) {
      if (++boxCount > MAX_VIDEO_BOX_COUNT) {
        throw createUnsupportedVideoError(`The video has more than ${MAX_VIDEO_BOX_COUNT} boxes`);
      }
      if (CONTAINER_BOX_TYPES.includes(box.type)) unvisitedContainers.push(box);
      if (METADATA_BOX_TYPES.includes(box.type)) await overwriteWithPadding(file, box);
    }
  }
}
