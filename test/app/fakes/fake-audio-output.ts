import type {
  AudioClip,
  AudioClipOptions,
  AudioOutput,
} from '@tune-tracker/mobile/adapters/audio-output/audio-output.ts';

/** A clip whose position moves only when the test sets `positionSeconds`. */
class FakeAudioClip implements AudioClip {
  state: 'paused' | 'playing' | 'released' = 'paused';
  isLooping = false;
  positionSeconds = 0;
  readonly wavBytes: Uint8Array;
  readonly #options: AudioClipOptions;

  constructor(wavBytes: Uint8Array, options: AudioClipOptions) {
    this.wavBytes = wavBytes;
    this.#options = options;
  }

  play = async () => this.#updateFields({ state: 'playing' });
  pause = () => this.#updateFields({ state: 'paused' });
  seekTo = async (positionSeconds: number) => this.#updateFields({ positionSeconds });
  setLooping = (isLooping: boolean) => this.#updateFields({ isLooping });
  getPositionSeconds = () => {
    this.#assertNotReleased();
    return this.positionSeconds;
  };
  release = () => {
    this.state = 'released';
  };

  emitEnd() {
    this.pause();
    this.#options.onEnd();
  }

  emitInterrupt() {
    this.pause();
    this.#options.onInterrupt();
  }

  #updateFields(fields: Partial<Pick<FakeAudioClip, 'state' | 'isLooping' | 'positionSeconds'>>) {
    this.#assertNotReleased();
    Object.assign(this, fields);
  }

  /** The native player throws too. */
  #assertNotReleased() {
    if (this.state === 'released') throw new Error('AudioClip was used after release()');
  }
}

export class FakeAudioOutput implements AudioOutput {
  /** Every loaded clip, oldest first. */
  readonly clips: FakeAudioClip[] = [];

  loadWav = async (wavBytes: Uint8Array, options: AudioClipOptions) => {
    const clip = new FakeAudioClip(wavBytes, options);
    this.clips.push(clip);
    return clip;
  };
}
