import { setImmediate } from 'node:timers/promises';
import type {
  Microphone,
  MicrophoneStreamOptions,
} from '@tune-tracker/mobile/adapters/microphone/microphone.ts';
import { FakePermission } from './fake-permission.ts';

const BUFFER_DURATION_SECONDS = 0.1;

export class FakeMicrophone extends FakePermission implements Microphone {
  /** Makes `startStream` reject, as when another app holds the microphone. */
  isBusy = false;
  startCount = 0;
  #openStreams = new Set<MicrophoneStreamOptions>();

  get isStreaming() {
    return this.#openStreams.size > 0;
  }

  startStream = async (options: MicrophoneStreamOptions) => {
    if (this.permissionStatus !== 'granted' || this.isBusy) {
      throw new Error(
        `Cannot start the stream: permissionStatus=${this.permissionStatus}, isBusy=${this.isBusy}`,
      );
    }
    this.startCount += 1;
    this.#openStreams.add(options);
    return { stop: () => void this.#openStreams.delete(options) };
  };

  /** Delivers `samples` in 100 ms buffers, faster than real time, until they end or the app stops. */
  async emitSamples(samples: Float32Array, sampleRate: number) {
    if (!this.isStreaming) throw new Error('emitSamples needs an open stream: isStreaming=false');
    const bufferLength = Math.round(sampleRate * BUFFER_DURATION_SECONDS);
    for (let offset = 0; offset < samples.length && this.isStreaming; offset += bufferLength) {
      const buffer = { samples: samples.slice(offset, offset + bufferLength), sampleRate };
      this.#openStreams.forEach((stream) => stream.onBuffer(buffer));
      await setImmediate();
    }
  }
}
