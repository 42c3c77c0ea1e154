import { EventEmitter } from 'node:events';
import type { WebSocket } from '@fastify/websocket';
import { ApiError } from '@tune-tracker/core/api/errors.ts';
import type { ServerContext } from '../../server-context.ts';
import { verifyAuthToken } from '../auth/auth-token-repository.ts';
import { closeSocket } from './socket-handshake.ts';

const EVERY_USER = Symbol('EVERY_USER');

/** Returns a function that gives an authToken's userId, and closes the socket when it is revoked. */
export function createSocketAuthenticator({
  database,
  clock,
  notifications,
}: ServerContext): (socket: WebSocket, authToken: string) => Promise<string> {
  const revocations = new EventEmitter().setMaxListeners(0);
  notifications.onNotification('auth_token_revoked', (userId) => revocations.emit(userId));
  notifications.onReconnect(() => revocations.emit(EVERY_USER));

  return async function authenticateSocket(socket, authToken) {
    const findUserId = async () =>
      (await verifyAuthToken(database, authToken, clock.getNow()))?.userId ?? null;
    const userId = await findUserId();
    if (userId === null) throw new ApiError('UNAUTHENTICATED', 'Revoked or expired authToken');
    if (socket.readyState === socket.CLOSED) return userId;

    // A notification names the user and not the authToken, so their other phones stay connected.
    function recheckAuthToken(): void {
      findUserId().then(
        (currentUserId) => {
          if (currentUserId === null) closeSocket(socket, 'UNAUTHENTICATED');
        },
        () => closeSocket(socket, 'DATABASE_UNAVAILABLE'),
      );
    }
    for (const eventName of [userId, EVERY_USER]) {
      revocations.on(eventName, recheckAuthToken);
      socket.once('close', () => revocations.off(eventName, recheckAuthToken));
    }
    return userId;
  };
}
