import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import {
  ATTEMPT_SECONDS,
  EARLY_STOP_CONFIDENCE,
  MAX_LISTEN_SECONDS,
} from '@tune-tracker/core/recognition/stop-rule.ts';
import { createActor } from 'xstate';
import { FakeMicrophone } from '../../../../../test/app/fakes/fake-microphone.ts';
import { synthesizeNoise } from '../../../../../test/support/synthesize-audio.ts';
import { BUFFER_TIMEOUT_MS, listenMachine } from './listen-machine.ts';

const SAMPLE_RATE_HZ = 12_000;
const [FIRST_ATTEMPT_SECONDS, SECOND_ATTEMPT_SECONDS] = ATTEMPT_SECONDS;
const NO_MATCH = { candidates: [], searchScope: 'catalog' };
const LOW_CONFIDENCE_MATCH = { candidates: [{ confidence: 0.6 }], searchScope: 'catalog' };
const HIGH_CONFIDENCE_MATCH = {
  candidates: [{ confidence: EARLY_STOP_CONFIDENCE }],
  searchScope: 'catalog',
};

beforeEach(() => void jest.useFakeTimers({ doNotFake: ['setImmediate'] }));
afterEach(() => void jest.useRealTimers());

function createFixture(match = NO_MATCH) {
  const microphone = new FakeMicrophone();
  const matchFeatures = jest.fn(async () => match);
  const endedSpans = [];
  const monitoring = {
    captureError: jest.fn(),
    traceOperation: (name, callback) => callback().then(() => endedSpans.push(name)),
  };
  const actor = createActor(listenMachine, {
    input: { microphone, monitoring, matchFeatures },
  }).start();
  const results = [];
  actor.on('finished', ({ attempt }) => results.push(attempt));

  async function sendEvent(type) {
    actor.send({ type });
    await jest.advanceTimersByTimeAsync(0);
  }

  async function emitAudio(durationSeconds, noiseAmplitude = 0.1) {
    const samples = synthesizeNoise({
      durationSeconds,
      noiseAmplitude,
      sampleRateHz: SAMPLE_RATE_HZ,
    });
    await microphone.emitSamples(samples, SAMPLE_RATE_HZ);
  }

  const getState = () => actor.getSnapshot().value;
  return {
    actor,
    microphone,
    monitoring,
    matchFeatures,
    endedSpans,
    results,
    sendEvent,
    emitAudio,
    getState,
  };
}

async function startRecording(match) {
  const fixture = createFixture(match);
  await fixture.sendEvent('START');
  return fixture;
}

test('stops at the first high-confidence attempt', async () => {
  const { emitAudio, microphone, results } = await startRecording(HIGH_CONFIDENCE_MATCH);

  await emitAudio(FIRST_ATTEMPT_SECONDS);

  expect(results).toMatchObject([HIGH_CONFIDENCE_MATCH]);
  expect(microphone.isStreaming).toBe(false);
});

test('keeps recording and tries again after a low-confidence attempt', async () => {
  const { emitAudio, microphone, matchFeatures } = await startRecording(LOW_CONFIDENCE_MATCH);

  await emitAudio(SECOND_ATTEMPT_SECONDS);

  expect(matchFeatures).toHaveBeenCalledTimes(2);
  expect(microphone.isStreaming).toBe(true);
});

test('stops at the time limit even while an earlier attempt is unanswered', async () => {
  const { emitAudio, microphone, matchFeatures, results } =
    await startRecording(LOW_CONFIDENCE_MATCH);
  matchFeatures.mockReturnValueOnce(new Promise(() => undefined));

  await emitAudio(MAX_LISTEN_SECONDS);

  expect(results).toMatchObject([LOW_CONFIDENCE_MATCH]);
  expect(microphone.isStreaming).toBe(false);
});

test('emits a low-confidence match when the user stops early', async () => {
  const { emitAudio, sendEvent, results } = await startRecording(LOW_CONFIDENCE_MATCH);
  await emitAudio(3);

  await sendEvent('IDENTIFY');

  expect(results).toMatchObject([LOW_CONFIDENCE_MATCH]);
});

test('gives no result when the user stops within the first second', async () => {
  const { emitAudio, sendEvent, getState, results } = await startRecording();
  await emitAudio(1);

  await sendEvent('IDENTIFY');

  expect([getState(), results]).toEqual(['idle', []]);
});

test('ends as tooQuiet after several seconds of silence', async () => {
  const { emitAudio, getState, microphone } = await startRecording();

  await emitAudio(8, 0);

  expect([getState(), microphone.isStreaming]).toEqual(['tooQuiet', false]);
});

test('matches the recorded audio after trailing silence', async () => {
  const { emitAudio, results } = await startRecording(LOW_CONFIDENCE_MATCH);
  await emitAudio(3);

  await emitAudio(8, 0);

  expect(results).toMatchObject([LOW_CONFIDENCE_MATCH]);
});

test.each([
  ['CANCEL', 'idle'],
  ['APP_BACKGROUNDED', 'interrupted'],
])('releases the microphone on %s', async (eventType, expectedState) => {
  const { sendEvent, getState, microphone } = await startRecording();

  await sendEvent(eventType);

  expect([getState(), microphone.isStreaming]).toEqual([expectedState, false]);
});

test('releases the microphone when the actor stops', async () => {
  const { actor, microphone } = await startRecording();

  actor.stop();
  await jest.advanceTimersByTimeAsync(0);

  expect([microphone.startCount, microphone.isStreaming]).toEqual([1, false]);
});

test('releases a stream that starts after the recording was cancelled', async () => {
  const { sendEvent, microphone } = createFixture();
  const stream = { stop: jest.fn() };
  const { promise, resolve } = Promise.withResolvers();
  microphone.startStream = () => promise;
  await sendEvent('START');
  await sendEvent('CANCEL');

  resolve(stream);
  await jest.advanceTimersByTimeAsync(0);

  expect(stream.stop).toHaveBeenCalled();
});

test('is interrupted when no buffer arrives for BUFFER_TIMEOUT_MS', async () => {
  const { getState, microphone } = await startRecording();

  await jest.advanceTimersByTimeAsync(BUFFER_TIMEOUT_MS);

  expect([getState(), microphone.isStreaming]).toEqual(['interrupted', false]);
});

test('restarts the buffer timeout with each buffer', async () => {
  const { emitAudio, microphone } = await startRecording();

  await jest.advanceTimersByTimeAsync(BUFFER_TIMEOUT_MS - 1);
  await emitAudio(0.1);
  await jest.advanceTimersByTimeAsync(BUFFER_TIMEOUT_MS - 1);

  expect(microphone.isStreaming).toBe(true);
});

test('can match the audio from before an interruption', async () => {
  const { emitAudio, sendEvent, results } = await startRecording(LOW_CONFIDENCE_MATCH);
  await emitAudio(3);
  await sendEvent('APP_BACKGROUNDED');

  await sendEvent('IDENTIFY');

  expect(results).toMatchObject([LOW_CONFIDENCE_MATCH]);
});

test('records after a permission prompt that sent the app to the background', async () => {
  const { actor, sendEvent, microphone } = createFixture();

  actor.send({ type: 'START' });
  await sendEvent('APP_BACKGROUNDED');

  expect(microphone.isStreaming).toBe(true);
});

test('returns to idle, without recording, once the permission is granted in the settings', async () => {
  const { sendEvent, getState, microphone } = createFixture();
  microphone.permissionStatus = 'blocked';
  await sendEvent('START');

  microphone.permissionStatus = 'granted';
  await sendEvent('APP_FOREGROUNDED');

  expect([getState(), microphone.startCount]).toEqual(['idle', 0]);
});

test('ends as microphoneUnavailable when the stream cannot start', async () => {
  const { sendEvent, getState, microphone } = createFixture();
  microphone.isBusy = true;

  await sendEvent('START');

  expect(getState()).toBe('microphoneUnavailable');
});

test('ignores START while it is recording', async () => {
  const { sendEvent, microphone } = await startRecording();

  await sendEvent('START');

  expect(microphone.startCount).toBe(1);
});

async function failFinalMatch(error) {
  const fixture = await startRecording();
  fixture.matchFeatures.mockRejectedValue(error);
  await fixture.emitAudio(3);
  await fixture.sendEvent('IDENTIFY');
  return fixture;
}

test('ends as failed when the final match throws', async () => {
  const { getState } = await failFinalMatch(new Error('Unreadable library'));

  expect(getState()).toBe('failed');
});

test('reports the error of the final match', async () => {
  const error = new Error('Unreadable library');

  const { monitoring } = await failFinalMatch(error);

  expect(monitoring.captureError).toHaveBeenCalledWith(error);
});

test('reports one span from the start of the recording to its result', async () => {
  const { emitAudio, endedSpans } = await startRecording(HIGH_CONFIDENCE_MATCH);
  expect(endedSpans).toEqual([]);

  await emitAudio(FIRST_ATTEMPT_SECONDS);

  expect(endedSpans).toEqual(['listen']);
});
