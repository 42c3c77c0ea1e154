import type { WebSocket } from '@fastify/websocket';
import { ApiError } from '@tune-tracker/core/api/errors.ts';
import { HEARTBEAT_INTERVAL_MS } from '@tune-tracker/core/api/night-channel.ts';

export const MAX_MESSAGE_BYTES = 1024;
export const SUBSCRIBE_TIMEOUT_MS = 10_000;
const MAX_SOCKETS_PER_PROCESS = 10_000;
export const MAX_BUFFERED_BYTES = 1024 * 1024;
export const PING_INTERVAL_MS = 3 * HEARTBEAT_INTERVAL_MS;

/** Returns a function that counts a socket until it closes, and throws when a limit is reached. */
export function createSocketCounter(
  maxCountPerAddress: number,
): (socket: WebSocket, ipAddress: string) => void {
  const countByAddress = new Map<string, number>();
  let totalCount = 0;

  function changeCount(ipAddress: string, change: number): void {
    const count = (countByAddress.get(ipAddress) ?? 0) + change;
    if (count === 0) countByAddress.delete(ipAddress);
    else countByAddress.set(ipAddress, count);
    totalCount += change;
  }

  return function countSocket(socket, ipAddress) {
    if (totalCount >= MAX_SOCKETS_PER_PROCESS) {
      throw new ApiError('OVERLOADED', `Too many sockets: limit=${MAX_SOCKETS_PER_PROCESS}`);
    }
    if ((countByAddress.get(ipAddress) ?? 0) >= maxCountPerAddress) {
      throw new ApiError(
        'RATE_LIMITED',
        `Too many sockets from one address: limit=${maxCountPerAddress}`,
      );
    }
    changeCount(ipAddress, 1);
    socket.once('close', () => changeCount(ipAddress, -1));
  };
}

/** A phone that loses its signal sends no close frame. */
export function terminateWhenUnresponsive(socket: WebSocket): void {
  let isAwaitingPong = false;
  const timer = setInterval(() => {
    if (isAwaitingPong) socket.terminate();
    else socket.ping();
    isAwaitingPong = true;
  }, PING_INTERVAL_MS);
  socket.on('pong', () => {
    isAwaitingPong = false;
  });
  socket.once('close', () => clearInterval(timer));
}

/** Drops a client that reads too slowly. It reconnects, and gets only the latest snapshot. */
export function sendUnlessCongested(socket: WebSocket, json: string): void {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
  else socket.send(json);
}
