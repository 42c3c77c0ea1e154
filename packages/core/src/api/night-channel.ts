import { z } from 'zod';
import { STATUS_CODE_BY_ERROR_CODE, type ErrorCode } from './errors.ts';
import { nightSchema } from './nights.ts';

export const SOCKET_PATH = '/socket';
export const CHANNEL_PREFIX = 'night:';
export const HEARTBEAT_INTERVAL_MS = 10_000;

/** A client's first and only message. */
export const subscribeMessageSchema = z.object({
  type: z.literal('subscribe'),
  channel: z.templateLiteral([CHANNEL_PREFIX, z.guid()]),
  /** Null for a guest. */
  authToken: z.string().nullable(),
});
export type SubscribeMessage = z.infer<typeof subscribeMessageSchema>;

export const channelMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('snapshot'), night: nightSchema, participantCount: z.int() }),
  z.object({ type: z.literal('heartbeat'), version: z.int(), participantCount: z.int() }),
]);
export type ChannelMessage = z.infer<typeof channelMessageSchema>;

/** WebSocket leaves the close codes from 4000 to applications. */
export function getCloseCode(errorCode: ErrorCode): number {
  return 4000 + STATUS_CODE_BY_ERROR_CODE[errorCode];
}
