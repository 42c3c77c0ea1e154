import { beforeEach, expect, jest, test } from '@jest/globals';
import { EventEmitter } from 'expo';
import {
  createAudioPlayer,
  setAudioModeAsync,
  type AudioEvents,
  type AudioStatus,
} from 'expo-audio';
import { File } from 'expo-file-system';
import type { AudioClip } from './audio-output.ts';
import { nativeAudioOutput } from './native-audio-output.ts';

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(async () => undefined),
}));

function createPlayer() {
  return Object.assign(new EventEmitter<AudioEvents>(), {
    loop: false,
    play: jest.fn(),
    pause: jest.fn(),
    seekTo: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  });
}

const WAV_BYTES = Uint8Array.of(82, 73, 70, 70);
const DURATION_SECONDS = 30;
const onEnd = jest.fn();
const onInterrupt = jest.fn();
let player: ReturnType<typeof createPlayer>;
let clip: AudioClip;

function emitStatus(status: Partial<AudioStatus>) {
  player.emit('playbackStatusUpdate', { currentTime: 1, duration: DURATION_SECONDS, ...status });
}

async function startPlayback() {
  await clip.play();
  emitStatus({ playing: true });
}

function getPlayedFile() {
  return new File(jest.mocked(createAudioPlayer).mock.calls[0][0].uri);
}

beforeEach(async () => {
  jest.clearAllMocks();
  player = createPlayer();
  jest.mocked(createAudioPlayer).mockReturnValue(player);
  clip = await nativeAudioOutput.loadWav(WAV_BYTES, { onEnd, onInterrupt });
});

test('gives the player a file with the WAV bytes', async () => {
  expect(await getPlayedFile().bytes()).toEqual(WAV_BYTES);
});

test('sets the playback audio mode before it plays', async () => {
  const playback = clip.play();

  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true, interruptionMode: 'doNotMix' }),
  );
  expect(player.play).not.toHaveBeenCalled();
  await playback;
  expect(player.play).toHaveBeenCalledTimes(1);
});

test('does not play a clip that is released while the audio mode changes', async () => {
  const playback = clip.play();
  clip.release();
  await playback;

  expect(player.play).not.toHaveBeenCalled();
});

test('seeks without tolerance', async () => {
  await clip.seekTo(12.5);

  expect(player.seekTo).toHaveBeenCalledWith(12.5, 0, 0);
});

test('turns looping on', () => {
  clip.setLooping(true);

  expect(player.loop).toBe(true);
});

test('reports the end of the clip, and not as an interruption', async () => {
  await startPlayback();

  emitStatus({ playing: false, currentTime: DURATION_SECONDS });
  emitStatus({ playing: false, currentTime: DURATION_SECONDS, didJustFinish: true });

  expect(onEnd).toHaveBeenCalledTimes(1);
  expect(onInterrupt).not.toHaveBeenCalled();
});

test('reports a pause by the system as an interruption', async () => {
  await startPlayback();

  emitStatus({ playing: false });

  expect(onInterrupt).toHaveBeenCalledTimes(1);
});

test('does not report a pause by the app as an interruption', async () => {
  await startPlayback();

  clip.pause();
  emitStatus({ playing: false });

  expect(onInterrupt).not.toHaveBeenCalled();
});

test('pauses again when the system resumes an interrupted clip', async () => {
  await startPlayback();
  emitStatus({ playing: false });
  player.pause.mockClear();

  emitStatus({ playing: true });

  expect(player.pause).toHaveBeenCalledTimes(1);
});

test('frees the player and its file once when release is called twice', () => {
  clip.release();
  clip.release();

  expect(player.release).toHaveBeenCalledTimes(1);
  expect(getPlayedFile().exists).toBe(false);
});
