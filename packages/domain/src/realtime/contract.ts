import { z } from 'zod';
import { chatMessageSchema } from '../chat';
import { idSchema } from '../input';

export const SOCKET_PATH = '/v1/socket';

export const SOCKET_CLOSE_CODES = {
  /** A frame is malformed, or the first one is not `authenticate`. */
  invalidFrame: 4400,
  /** The session is unknown, expired or revoked, or its member is deactivated. */
  unauthorized: 4401,
  authenticationTimeout: 4408,
  /** Too many frames, or too many sockets of one member. */
  limitExceeded: 4429,
  serverError: 1011,
} as const;

/** What a phone sends. The first frame is `authenticate`, which keeps the token out of URLs and logs. */
export const clientFrameSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('authenticate'), sessionToken: z.string().max(200) }),
  z.object({ type: z.literal('ping') }),
  z.object({ type: z.literal('typing'), channelId: idSchema }),
]);
export type ClientFrame = z.infer<typeof clientFrameSchema>;

const roomShape = { room: z.string(), channelId: z.string() };

/** What the server sends. A phone ignores a type that it does not know. */
export const serverFrameSchema = z.discriminatedUnion('type', [
  /** The socket is authenticated. It repeats whenever events may have been missed, so the phone refetches. */
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('pong') }),
  z.object({ type: z.literal('invalidate'), queryNames: z.array(z.string()) }),
  z.object({ type: z.literal('message.new'), ...roomShape, message: chatMessageSchema }),
  z.object({ type: z.literal('message.deleted'), ...roomShape, message: chatMessageSchema }),
  z.object({ type: z.literal('typing'), ...roomShape, memberId: z.string() }),
  z.object({ type: z.literal('read'), ...roomShape, memberId: z.string(), sequence: z.int() }),
]);
export type ServerFrame = z.infer<typeof serverFrameSchema>;

/** Returns undefined when `text` is not JSON or does not match `schema`. */
export function parseSocketFrame<Frame>(schema: z.ZodType<Frame>, text: string): Frame | undefined {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}
