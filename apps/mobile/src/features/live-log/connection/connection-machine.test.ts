import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { getCloseCode } from '@tune-tracker/core/api/night-channel.ts';
import { createActor } from 'xstate';
import { buildNight } from '../../../../../../test/support/night-builders.ts';
import { connectionMachine, HEARTBEAT_TIMEOUT_MS } from './connection-machine.ts';

const night = buildNight([], { id: randomUUID(), sessionId: randomUUID(), openedBy: null });
const onFailure = jest.fn();
let sockets;

function receiveMessage(message) {
  sockets.at(-1).onmessage({ data: JSON.stringify({ participantCount: 1, ...message }) });
}

beforeEach(() => {
  jest.useFakeTimers();
  onFailure.mockClear();
  sockets = [];
  jest.spyOn(globalThis, 'WebSocket').mockImplementation(() => {
    sockets.push({ send: jest.fn(), close: jest.fn() });
    return sockets.at(-1);
  });
  const input = {
    apiUrl: 'https://example.invalid',
    authToken: 'secret',
    nightId: night.id,
    onSnapshot: jest.fn(),
    onFailure,
  };
  createActor(connectionMachine, { input }).start();
  receiveMessage({ type: 'snapshot', night });
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('reports a failure when the heartbeats stop', () => {
  jest.advanceTimersByTime(HEARTBEAT_TIMEOUT_MS);

  expect(onFailure).toHaveBeenCalledTimes(1);
});

test('restarts the timeout at each heartbeat', () => {
  jest.advanceTimersByTime(HEARTBEAT_TIMEOUT_MS - 1);
  receiveMessage({ type: 'heartbeat', version: 1 });
  jest.advanceTimersByTime(HEARTBEAT_TIMEOUT_MS - 1);

  expect(onFailure).not.toHaveBeenCalled();
});

test('resubscribes when a heartbeat has a version that it has not received', () => {
  receiveMessage({ type: 'heartbeat', version: 2 });

  expect(sockets).toHaveLength(2);
});

test('reconnects after the socket closes', () => {
  sockets[0].onclose({ code: 1006 });
  jest.advanceTimersToNextTimer();

  expect(sockets).toHaveLength(2);
});

test('subscribes as a guest once its authToken is refused', () => {
  sockets[0].onclose({ code: getCloseCode('UNAUTHENTICATED') });
  sockets[1].onopen();

  expect(JSON.parse(sockets[1].send.mock.lastCall[0])).toEqual({
    type: 'subscribe',
    channel: `night:${night.id}`,
    authToken: null,
  });
});

test('does not subscribe on an abandoned socket that opens late', () => {
  jest.advanceTimersByTime(HEARTBEAT_TIMEOUT_MS);

  sockets[0].onopen();

  expect(sockets[0].send).not.toHaveBeenCalled();
});
