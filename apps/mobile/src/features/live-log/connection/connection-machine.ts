import {
  CHANNEL_PREFIX,
  channelMessageSchema,
  getCloseCode,
  HEARTBEAT_INTERVAL_MS,
  SOCKET_PATH,
  type ChannelMessage,
  type SubscribeMessage,
} from '@tune-tracker/core/api/night-channel.ts';
import type { Night } from '@tune-tracker/core/api/nights.ts';
import { assign, fromCallback, setup, type EventObject } from 'xstate';
import { REQUEST_TIMEOUT_MS } from '../../../api/api-client.ts';
import { getRetryDelayMs } from '../../../mutation-queue/retry-delay.ts';

export const HEARTBEAT_TIMEOUT_MS = 2.5 * HEARTBEAT_INTERVAL_MS;

interface ConnectionInput {
  apiUrl: string;
  authToken: string | null;
  nightId: string;
  onSnapshot: (snapshot: Night) => void;
  onFailure: () => void;
}

interface ConnectionContext extends ConnectionInput {
  /** The last snapshot's version, or 0 before the first. */
  version: number;
  /** 0 unless connected. */
  participantCount: number;
  /** Failed connections since the last snapshot. */
  failureCount: number;
}

type ConnectionEvent = ChannelMessage | { type: 'close'; code?: number };

function parseMessage(data: unknown): ConnectionEvent {
  try {
    return channelMessageSchema.parse(JSON.parse(String(data)));
  } catch {
    return { type: 'close' };
  }
}

const socketLogic = fromCallback<EventObject, ConnectionInput>(({ input, sendBack }) => {
  const { apiUrl, authToken, nightId } = input;
  const message: SubscribeMessage = {
    type: 'subscribe',
    channel: `${CHANNEL_PREFIX}${nightId}`,
    authToken,
  };
  const socket = new WebSocket(apiUrl.replace(/^http/, 'ws') + SOCKET_PATH);
  socket.onopen = () => socket.send(JSON.stringify(message));
  socket.onmessage = (event) => sendBack(parseMessage(event.data));
  socket.onclose = ({ code }) => sendBack({ type: 'close', code });
  return () => {
    // On Android, close() has no effect on a socket that is still connecting.
    socket.onopen = () => socket.close();
    socket.close();
  };
});

/** Keeps a subscription to one night's channel, and resubscribes whenever it is lost. */
export const connectionMachine = setup({
  types: {
    input: {} as ConnectionInput,
    context: {} as ConnectionContext,
    events: {} as ConnectionEvent,
  },
  actors: { socket: socketLogic },
  delays: {
    subscribeTimeout: REQUEST_TIMEOUT_MS,
    heartbeatTimeout: HEARTBEAT_TIMEOUT_MS,
    retryDelay: ({ context }) => getRetryDelayMs(context.failureCount),
  },
}).createMachine({
  context: ({ input }) => ({ ...input, version: 0, participantCount: 0, failureCount: 0 }),
  initial: 'open',
  states: {
    open: {
      invoke: { src: 'socket', input: ({ context }) => context },
      initial: 'subscribing',
      states: {
        subscribing: { after: { subscribeTimeout: '#backoff' } },
        // Each message enters this state again, which restarts its timeout.
        subscribed: { after: { heartbeatTimeout: '#backoff' } },
      },
      on: {
        snapshot: {
          target: '.subscribed',
          actions: [
            assign(({ event: { night, participantCount } }) => ({
              version: night.version,
              participantCount,
              failureCount: 0,
            })),
            ({ context, event }) => context.onSnapshot(event.night),
          ],
        },
        heartbeat: [
          {
            guard: ({ context, event }) => event.version > context.version,
            target: 'open',
            reenter: true,
          },
          {
            target: '.subscribed',
            actions: assign({ participantCount: ({ event }) => event.participantCount }),
          },
        ],
        close: [
          {
            // Resubscribes as a guest. ApiProvider handles the 401 that the next write gets.
            guard: ({ event }) => event.code === getCloseCode('UNAUTHENTICATED'),
            target: 'open',
            reenter: true,
            actions: assign({ authToken: null }),
          },
          { target: 'backoff' },
        ],
      },
    },
    backoff: {
      id: 'backoff',
      entry: [
        assign({ participantCount: 0, failureCount: ({ context }) => context.failureCount + 1 }),
        ({ context }) => context.onFailure(),
      ],
      after: { retryDelay: 'open' },
    },
  },
});
