import { beforeEach, expect, jest, test } from '@jest/globals';
import { EventEmitter } from 'expo';
import { AudioModule, type AudioStreamBuffer, type AudioStreamEvents } from 'expo-audio';
import { nativeMicrophone } from './native-microphone.ts';

jest.mock('expo-audio', () => ({ AudioModule: { AudioStream: jest.fn() } }));

function createStream() {
  return Object.assign(new EventEmitter<AudioStreamEvents>(), {
    start: jest.fn(async () => undefined),
    stop: jest.fn(),
    release: jest.fn(),
  });
}

const BUFFER: AudioStreamBuffer = {
  data: Float32Array.of(0.5, -0.25).buffer,
  sampleRate: 48_000,
  channels: 1,
  timestamp: 0,
};

const onBuffer = jest.fn();
const startStream = () => nativeMicrophone.startStream({ preferredSampleRate: 16_000, onBuffer });
let stream: ReturnType<typeof createStream>;

beforeEach(() => {
  jest.clearAllMocks();
  stream = createStream();
  jest.mocked(AudioModule.AudioStream).mockImplementation(() => stream);
});

test('requests mono float32 samples at the preferred rate', async () => {
  await startStream();

  expect(AudioModule.AudioStream).toHaveBeenCalledWith({
    sampleRate: 16_000,
    channels: 1,
    encoding: 'float32',
  });
});

test('reports the sample rate that the device delivers', async () => {
  await startStream();

  stream.emit('audioStreamBuffer', BUFFER);

  expect(onBuffer).toHaveBeenCalledWith({
    samples: Float32Array.of(0.5, -0.25),
    sampleRate: 48_000,
  });
});

test('drops a buffer that arrives after stop', async () => {
  const { stop } = await startStream();

  stop();
  stream.emit('audioStreamBuffer', BUFFER);

  expect(onBuffer).not.toHaveBeenCalled();
});

test('stops and releases the stream once when stop is called twice', async () => {
  const { stop } = await startStream();

  stop();
  stop();

  expect(stream.stop).toHaveBeenCalledTimes(1);
  expect(stream.release).toHaveBeenCalledTimes(1);
});

test('releases a stream that fails to start', async () => {
  stream.start.mockRejectedValue(new Error('Microphone is in use'));

  await expect(startStream()).rejects.toThrow('Microphone is in use');

  expect(stream.release).toHaveBeenCalledTimes(1);
});
