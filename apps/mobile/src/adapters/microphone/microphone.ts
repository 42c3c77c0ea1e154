import type { PermissionAdapter } from '../permission-status.ts';

export interface MicrophoneBuffer {
  /** Mono samples in [-1, 1], about 100 ms per buffer. */
  samples: Float32Array;
  /** The delivered rate in Hz, which can differ from `preferredSampleRate`. */
  sampleRate: number;
}

export interface MicrophoneStreamOptions {
  preferredSampleRate: number;
  onBuffer: (buffer: MicrophoneBuffer) => void;
}

export interface MicrophoneStream {
  /** Releases the microphone. Idempotent; `onBuffer` is not called afterwards. */
  stop: () => void;
}

export interface Microphone extends PermissionAdapter {
  /**
   * Rejects without permission or while another app holds the microphone. An interruption such as
   * a phone call raises no event: buffers stop arriving (iOS) or contain silence (Android).
   */
  startStream: (options: MicrophoneStreamOptions) => Promise<MicrophoneStream>;
}
