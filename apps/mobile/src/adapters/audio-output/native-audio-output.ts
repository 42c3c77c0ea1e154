import { createAudioPlayer, setAudioModeAsync, type AudioMode, type AudioStatus } from 'expo-audio';
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import type { AudioClip, AudioClipOptions, AudioOutput } from './audio-output.ts';

/**
 * A microphone stream leaves the iOS audio session in the record category and measurement mode.
 * expo-audio resets the mode as well as the category only when `interruptionMode` is doNotMix.
 */
const PLAYBACK_AUDIO_MODE: Partial<AudioMode> = {
  playsInSilentMode: true,
  allowsRecording: false,
  shouldPlayInBackground: false,
  interruptionMode: 'doNotMix',
};

/** iOS otherwise seeks to any position that is cheap to reach. */
const SEEK_TOLERANCE_MS = 0;

function createClip(file: File, { onEnd, onInterrupt }: AudioClipOptions): AudioClip {
  const player = createAudioPlayer({ uri: file.uri });
  let state: 'paused' | 'starting' | 'playing' | 'released' = 'paused';

  function pause(): void {
    state = 'paused';
    player.pause();
  }

  function handleStatus(status: AudioStatus): void {
    if (status.didJustFinish) {
      // Android would otherwise restart at the next seek.
      pause();
      onEnd();
    } else if (state === 'starting' && status.playing) {
      state = 'playing';
    } else if (state === 'playing' && isPausedBeforeEnd(status)) {
      pause();
      onInterrupt();
    } else if (state === 'paused' && status.playing) {
      // expo-audio resumes by itself after a call and on returning to the foreground.
      player.pause();
    }
  }
  const subscription = player.addListener('playbackStatusUpdate', handleStatus);

  return {
    play() {
      state = 'starting';
      return setAudioModeAsync(PLAYBACK_AUDIO_MODE).then(() => {
        if (state === 'starting') player.play();
      });
    },
    pause,
    seekTo: (positionSeconds) =>
      player.seekTo(positionSeconds, SEEK_TOLERANCE_MS, SEEK_TOLERANCE_MS),
    setLooping(isLooping) {
      player.loop = isLooping;
    },
    getPositionSeconds: () => player.currentTime,
    release() {
      if (state === 'released') return;
      state = 'released';
      subscription.remove();
      // On iOS, only pause() hands the audio session back to other apps.
      player.pause();
      player.remove();
      player.release();
      // The system may already have purged the cache directory.
      if (file.exists) file.delete();
    },
  };
}

/** iOS can report `playing: false` at the last position before it reports `didJustFinish`. */
function isPausedBeforeEnd(status: AudioStatus): boolean {
  return !status.playing && !status.isBuffering && status.currentTime < status.duration;
}

export const nativeAudioOutput: AudioOutput = {
  async loadWav(wavBytes, options) {
    const file = new File(Paths.cache, `playback-${randomUUID()}.wav`);
    await file.write(wavBytes);
    return createClip(file, options);
  },
};
