import type { WebSocket } from '@fastify/websocket';
import { ApiError, type ErrorCode } from '@tune-tracker/core/api/errors.ts';
import {
  CHANNEL_PREFIX,
  getCloseCode,
  subscribeMessageSchema,
} from '@tune-tracker/core/api/night-channel.ts';
import { SUBSCRIBE_TIMEOUT_MS } from './socket-limits.ts';

export function closeSocket(socket: WebSocket, errorCode: ErrorCode): void {
  socket.close(getCloseCode(errorCode), errorCode);
}

/** Closes a socket that sends no message in time, or more than one. */
function readOnlyMessage(socket: WebSocket): Promise<string> {
  const refuseSocket = () => closeSocket(socket, 'INVALID_REQUEST');
  const timer = setTimeout(refuseSocket, SUBSCRIBE_TIMEOUT_MS);
  return new Promise<string>((resolve, reject) => {
    socket.once('message', (data: Buffer) => {
      socket.once('message', refuseSocket);
      resolve(data.toString());
    });
    socket.once('close', () => reject(new Error('Socket closed before its first message')));
  }).finally(() => clearTimeout(timer));
}

/** Call it in the tick in which the socket opens, so that the first message is not missed. */
export async function readSubscription(
  socket: WebSocket,
): Promise<{ nightId: string; authToken: string | null }> {
  try {
    const json = await readOnlyMessage(socket);
    const { channel, authToken } = subscribeMessageSchema.parse(JSON.parse(json));
    // Notifications carry the id in lower case.
    return { nightId: channel.slice(CHANNEL_PREFIX.length).toLowerCase(), authToken };
  } catch (cause) {
    throw new ApiError('INVALID_REQUEST', 'Expected a subscribe message', { cause });
  }
}
