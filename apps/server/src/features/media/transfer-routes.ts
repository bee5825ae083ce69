import { ApiError, getMediaMimeType, idSchema } from '@car-wash/domain';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import parseRange from 'range-parser';
import { z } from 'zod';
import { createOperationContext, type OperationContext } from '../../context';
import type { ServerServices } from '../../dependencies';
import { InvalidInputError, NotFoundError } from '../../http/errors';
import { parseInput } from '../../http/validation';
import { assertValidGrant } from '../../media/signed-urls';
import { assertUploadSize, createStorageFullError, isDiskFullError } from '../../media/upload-limits';
import { receiveUpload } from './uploads';

type MediaRoute = { Params: { '*': string } };

const UNSATISFIABLE_RANGE = -1;
const downloadQuerySchema = z.object({ expires: z.coerce.number().int(), signature: z.string().max(100) });
const uploadQuerySchema = downloadQuerySchema.extend({ uploaderId: idSchema });

async function handleUpload(context: OperationContext, request: FastifyRequest<MediaRoute>): Promise<void> {
  const key = request.params['*'];
  const { signature, expires, uploaderId } = parseInput(uploadQuerySchema, request.query);
  assertValidGrant(context, { method: 'PUT', key, expires, uploaderId }, signature);
  assertUploadSize(key, Number(request.headers['content-length'] ?? 0));

  try {
    // Destroying the request would close the socket before the error response is sent.
    await receiveUpload(context, { key, uploaderId }, request.raw.iterator({ destroyOnReturn: false }));
  } catch (error) {
    if (request.raw.readableAborted)
      throw new InvalidInputError('upload_aborted', `The body of key=${key} ended early`);
    // A phone reads the response only after it has sent the whole body.
    request.raw.resume();
    throw isDiskFullError(error) ? createStorageFullError(key) : error;
  }
}

/** Returns undefined to send the whole file, which HTTP permits for an unknown unit and for several ranges. */
function getRequestedRange(reply: FastifyReply, byteCount: number): parseRange.Range | undefined {
  const header = reply.request.headers.range;
  if (!header?.startsWith('bytes=')) return undefined;

  // range-parser refuses a suffix that is longer than the file, for which HTTP specifies the whole file.
  const suffixByteCount = Number(/^bytes=-(\d+)$/.exec(header)?.[1]);
  if (suffixByteCount > byteCount) return { start: 0, end: byteCount - 1 };

  const ranges = parseRange(byteCount, header, { combine: true });
  if (ranges === UNSATISFIABLE_RANGE) {
    reply.header('content-range', `bytes */${byteCount}`);
    throw new ApiError(416, { code: 'range_not_satisfiable', message: `Range is outside byteCount=${byteCount}` });
  }
  return Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;
}

async function handleDownload(
  context: OperationContext,
  request: FastifyRequest<MediaRoute>,
  reply: FastifyReply,
): Promise<FastifyReply> {
  const { fileStore } = context.services;
  const key = request.params['*'];
  const { signature, expires } = parseInput(downloadQuerySchema, request.query);
  assertValidGrant(context, { method: 'GET', key, expires }, signature);

  const byteCount = await fileStore.getByteCount(key);
  if (byteCount === null) throw new NotFoundError('key', key);

  const range = getRequestedRange(reply, byteCount);
  if (range) reply.status(206).header('content-range', `bytes ${range.start}-${range.end}/${byteCount}`);
  reply.headers({
    'accept-ranges': 'bytes',
    'cache-control': 'private, max-age=31536000, immutable',
    'content-length': range ? range.end - range.start + 1 : byteCount,
    'content-type': getMediaMimeType(key),
  });
  return reply.send(request.method === 'HEAD' ? undefined : fileStore.readFile(key, range));
}

/** Registers the upload and download routes. The URL's signature replaces the session. */
export async function registerTransferRoutes(app: FastifyInstance, services: ServerServices): Promise<void> {
  await app.register(async (scope) => {
    // This parser leaves the body unread, so that the handler can stream it.
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', (_request, _body, done) => done(null));

    scope.put<MediaRoute>('/media/*', async (request, reply) => {
      await handleUpload(createOperationContext(services), request);
      return reply.status(204).send();
    });
    scope.route<MediaRoute>({
      method: ['GET', 'HEAD'],
      url: '/media/*',
      handler: (request, reply) => handleDownload(createOperationContext(services), request, reply),
    });
  });
}
