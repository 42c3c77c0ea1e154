import { EventEmitter } from 'node:events';
import { afterEach, beforeEach, describe, expect, jest, test } from '@jest/globals';
import { getCloseCode } from '@tune-tracker/core/api/night-channel.ts';
import { readSubscription } from './socket-handshake.ts';
import {
  createSocketCounter,
  MAX_BUFFERED_BYTES,
  PING_INTERVAL_MS,
  sendUnlessCongested,
  SUBSCRIBE_TIMEOUT_MS,
  terminateWhenUnresponsive,
} from './socket-limits.ts';

function createSocket(bufferedAmount = 0) {
  const methods = { close: jest.fn(), ping: jest.fn(), send: jest.fn(), terminate: jest.fn() };
  return Object.assign(new EventEmitter(), { bufferedAmount }, methods);
}

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

test('a socket that sends no message within SUBSCRIBE_TIMEOUT_MS is closed', () => {
  const socket = createSocket();
  void readSubscription(socket);

  jest.advanceTimersByTime(SUBSCRIBE_TIMEOUT_MS);

  expect(socket.close).toHaveBeenCalledWith(getCloseCode('INVALID_REQUEST'), 'INVALID_REQUEST');
});

test('a process that has 10,000 sockets refuses one from any address', () => {
  const countSocket = createSocketCounter(Infinity);
  for (let index = 0; index < 10_000; index++) countSocket(createSocket(), '127.0.0.2');

  expect(() => countSocket(createSocket(), '127.0.0.3')).toThrow('limit=10000');
});

describe('terminateWhenUnresponsive', () => {
  test('terminates a socket that has not answered a ping by the next interval', () => {
    const socket = createSocket();
    terminateWhenUnresponsive(socket);

    jest.advanceTimersByTime(2 * PING_INTERVAL_MS);

    expect(socket.terminate).toHaveBeenCalledTimes(1);
  });

  test('keeps a socket that answers each ping', () => {
    const socket = createSocket();
    socket.ping.mockImplementation(() =>
      setTimeout(() => socket.emit('pong'), PING_INTERVAL_MS - 1),
    );
    terminateWhenUnresponsive(socket);

    jest.advanceTimersByTime(10 * PING_INTERVAL_MS);

    expect(socket.terminate).not.toHaveBeenCalled();
  });

  test('stops pinging a closed socket', () => {
    const socket = createSocket();
    terminateWhenUnresponsive(socket);

    socket.emit('close');
    jest.advanceTimersByTime(PING_INTERVAL_MS);

    expect(socket.ping).not.toHaveBeenCalled();
  });
});

describe('sendUnlessCongested', () => {
  test('sends while the buffer is within MAX_BUFFERED_BYTES', () => {
    const socket = createSocket(MAX_BUFFERED_BYTES);

    sendUnlessCongested(socket, '{}');

    expect(socket.send).toHaveBeenCalledWith('{}');
  });

  test('terminates instead of sending once the buffer exceeds MAX_BUFFERED_BYTES', () => {
    const socket = createSocket(MAX_BUFFERED_BYTES + 1);

    sendUnlessCongested(socket, '{}');

    expect(socket.terminate).toHaveBeenCalled();
    expect(socket.send).not.toHaveBeenCalled();
  });
});
