import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { FakeAudioOutput } from '../../../../../../test/app/fakes/fake-audio-output.ts';
import { TunePlayer } from './tune-player.ts';

/** Two beats at 100 beats per minute. */
const BAR_SECONDS = 1.2;

beforeEach(() => {
  jest.useFakeTimers();
});
afterEach(() => {
  jest.useRealTimers();
});

const advanceToNextPoll = () => jest.advanceTimersByTimeAsync(100);

function createPlayer() {
  const audioOutput = new FakeAudioOutput();
  const onError = jest.fn();
  const source = { abc: '|:A8|B8:|c8|', key: 'Dmajor', meter: '4/4' };
  const player = new TunePlayer({ audioOutput, source, type: 'reel', onError });
  return { player, audioOutput, clips: audioOutput.clips, onError };
}

async function playToPosition(positionSeconds: number) {
  const fixture = createPlayer();
  fixture.player.play();
  await advanceToNextPoll();
  fixture.clips[0]!.positionSeconds = positionSeconds;
  await advanceToNextPoll();
  return fixture;
}

test('reports the written bar during a repeat', async () => {
  const { player } = await playToPosition(3.5 * BAR_SECONDS);

  expect(player.getState()).toEqual({ status: 'playing', barIndex: 1 });
});

test('resumes from the start of the bar in which it was paused', async () => {
  const { player, clips } = await playToPosition(1.5 * BAR_SECONDS);

  player.pause();
  player.play();
  await advanceToNextPoll();

  expect(clips).toMatchObject([{ state: 'playing', positionSeconds: expect.closeTo(BAR_SECONDS) }]);
});

test('plays from a chosen bar', async () => {
  const { player, clips } = await playToPosition(0);

  player.play(2);
  await advanceToNextPoll();

  expect(clips[0]!.positionSeconds).toBeCloseTo(4 * BAR_SECONDS);
});

test('continues from the current bar at a new speed', async () => {
  const { player, clips } = await playToPosition(1.5 * BAR_SECONDS);

  player.setAdjustments({ speedPercent: 50, transpositionSemitones: 0 });
  await advanceToNextPoll();

  expect(clips).toMatchObject([
    { state: 'released' },
    { state: 'playing', positionSeconds: expect.closeTo(2 * BAR_SECONDS) },
  ]);
});

test('keeps looping in a new key', async () => {
  const { player, clips } = await playToPosition(0);
  player.setLooping(true);

  player.setAdjustments({ speedPercent: 100, transpositionSemitones: 2 });
  await advanceToNextPoll();

  expect(clips[1]!.isLooping).toBe(true);
});

test('returns to the start when the tune ends', async () => {
  const { player, clips } = await playToPosition(4.5 * BAR_SECONDS);

  clips[0]!.emitEnd();
  await advanceToNextPoll();

  expect(player.getState()).toEqual({ status: 'stopped', barIndex: null });
});

test('pauses when the system interrupts it', async () => {
  const { player, clips } = await playToPosition(1.5 * BAR_SECONDS);

  clips[0]!.emitInterrupt();
  await advanceToNextPoll();

  expect(player.getState()).toEqual({ status: 'paused', barIndex: 1 });
});

test('releases a clip that finishes loading after stop', async () => {
  const { player, clips } = createPlayer();

  player.play();
  player.stop();
  await advanceToNextPoll();

  expect(clips).toMatchObject([{ state: 'released' }]);
});

test('reports a clip that fails to load', async () => {
  const { player, audioOutput, onError } = createPlayer();
  const loadError = new Error('No space left on device');
  audioOutput.loadWav = () => Promise.reject(loadError);

  player.play();
  await advanceToNextPoll();

  expect(onError).toHaveBeenCalledWith(loadError);
});
