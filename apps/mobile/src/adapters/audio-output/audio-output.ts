export interface AudioClipOptions {
  /** Called when a clip that is not looping reaches its end. */
  onEnd: () => void;
  /** Called when the system pauses the clip: a call, unplugged headphones, or leaving the app. */
  onInterrupt: () => void;
}

/** A loaded clip. It starts paused at position 0, with looping off. */
export interface AudioClip {
  play: () => Promise<void>;
  pause: () => void;
  seekTo: (positionSeconds: number) => Promise<void>;
  setLooping: (isLooping: boolean) => void;
  /** Synchronous and cheap enough to poll. */
  getPositionSeconds: () => number;
  /** Stops playback and frees the clip. Idempotent; no other method may be called afterwards. */
  release: () => void;
}

export interface AudioOutput {
  loadWav: (wavBytes: Uint8Array, options: AudioClipOptions) => Promise<AudioClip>;
}
