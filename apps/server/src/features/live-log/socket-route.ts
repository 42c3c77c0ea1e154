import { randomUUID } from 'node:crypto';
import websocket, { type WebSocket } from '@fastify/websocket';
import { ApiError } from '@tune-tracker/core/api/errors.ts';
import { HEARTBEAT_INTERVAL_MS, SOCKET_PATH } from '@tune-tracker/core/api/night-channel.ts';
import type { FastifyInstance } from 'fastify';
import { isDatabaseUnavailableError } from '../../database/connection-errors.ts';
import { convertHandlerError } from '../../http/error-handling.ts';
import type { ServerContext } from '../../server-context.ts';
import { NightChannels } from './night-channels.ts';
import { deletePresence, insertPresence } from './presence-repository.ts';
import { createNightNotFoundError, listNightVersions } from './snapshot-repository.ts';
import { createSocketAuthenticator } from './socket-authenticator.ts';
import { closeSocket, readSubscription } from './socket-handshake.ts';
import {
  createSocketCounter,
  MAX_MESSAGE_BYTES,
  sendUnlessCongested,
  terminateWhenUnresponsive,
} from './socket-limits.ts';

/** Returns a function that serves one socket, and settles when it closes or is refused. */
function createSocketHandler(context: ServerContext, channels: NightChannels) {
  const { config, database, clock } = context;
  const countSocket = createSocketCounter(config.SOCKETS_PER_ADDRESS);
  const authenticateSocket = createSocketAuthenticator(context);

  return async function serveSocket(socket: WebSocket, ipAddress: string): Promise<void> {
    countSocket(socket, ipAddress);
    terminateWhenUnresponsive(socket);
    const socketClosed = new Promise((resolve) => socket.once('close', resolve));

    const { nightId, authToken } = await readSubscription(socket);
    const userId = authToken === null ? null : await authenticateSocket(socket, authToken);
    const [night] = await listNightVersions(database, [nightId], clock.getNow());
    if (night === undefined) throw createNightNotFoundError(nightId);

    const socketId = randomUUID();
    const sendMessage = (json: string) => sendUnlessCongested(socket, json);
    const subscriber = { socketId, nightId, sendMessage };
    if (userId !== null) {
      await insertPresence(database, { socketId, nightId, userId }, clock.getNow());
    }
    try {
      channels.addSubscriber(subscriber);
      await channels.refreshNight(nightId);
      await socketClosed;
    } finally {
      channels.removeSubscriber(subscriber);
      if (userId !== null) await deletePresence(database, socketId);
    }
  };
}

export async function registerSocketRoute(
  server: FastifyInstance,
  context: ServerContext,
): Promise<void> {
  const { notifications, monitoring } = context;
  const channels = new NightChannels(context);
  const serveSocket = createSocketHandler(context, channels);
  const runningTasks = new Set<Promise<void>>();

  function reportError(error: unknown): void {
    if (error instanceof ApiError) return;
    server.log.warn({ err: error }, 'Night channel failed');
    if (!isDatabaseUnavailableError(error)) monitoring.captureError(error);
  }

  /** Shutdown waits for `task` before it closes the database. */
  function trackTask(task: Promise<void>): void {
    const settledTask = task.catch(reportError).finally(() => runningTasks.delete(settledTask));
    runningTasks.add(settledTask);
  }

  const sendHeartbeats = () => trackTask(channels.sendHeartbeats());
  const heartbeatTimer = setInterval(sendHeartbeats, HEARTBEAT_INTERVAL_MS);
  notifications.onNotification('night_changed', (nightId) =>
    trackTask(channels.refreshNight(nightId)),
  );
  notifications.onReconnect(sendHeartbeats);

  await server.register(websocket, {
    options: { maxPayload: MAX_MESSAGE_BYTES },
    // ws has already closed the socket, and a client's malformed frame is no server error.
    errorHandler: (error, _socket, request) => request.log.debug({ err: error }, 'Socket failed'),
    async preClose() {
      clearInterval(heartbeatTimer);
      // A closing handshake would wait for phones that have no signal.
      for (const socket of server.websocketServer.clients) socket.terminate();
      await Promise.all(runningTasks);
    },
  });

  server.get(SOCKET_PATH, { websocket: true }, (socket, request) => {
    const task = serveSocket(socket, request.ip);
    trackTask(task);
    task.catch((error: unknown) => {
      closeSocket(socket, convertHandlerError(error).code);
    });
  });
}
