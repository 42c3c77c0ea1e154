import type { Microphone } from '@tune-tracker/mobile/adapters/microphone/microphone.ts';
import { getBrowserPermission } from './browser-permission.ts';

/** Speech processing would remove the music. */
const CONSTRAINTS: MediaStreamConstraints = {
  audio: {
    channelCount: 1,
    echoCancellation: false,
    noiseSuppression: false,
    autoGainControl: false,
  },
};

function stopTracks(mediaStream: MediaStream): void {
  mediaStream.getTracks().forEach((track) => track.stop());
}

export const previewMicrophone: Microphone = {
  getPermissionStatus: () => getBrowserPermission('microphone'),

  async requestPermission() {
    try {
      stopTracks(await navigator.mediaDevices.getUserMedia(CONSTRAINTS));
      return 'granted';
    } catch {
      return 'blocked';
    }
  },

  async startStream({ preferredSampleRate, onBuffer }) {
    const mediaStream = await navigator.mediaDevices.getUserMedia(CONSTRAINTS);
    const context = new AudioContext({ sampleRate: preferredSampleRate });
    await context.audioWorklet.addModule('/microphone-worklet.js');
    const worklet = new AudioWorkletNode(context, 'microphone', { numberOfOutputs: 0 });
    worklet.port.onmessage = ({ data }: MessageEvent<Float32Array>) =>
      onBuffer({ samples: data, sampleRate: context.sampleRate });
    context.createMediaStreamSource(mediaStream).connect(worklet);

    return {
      stop() {
        if (worklet.port.onmessage === null) return;
        worklet.port.onmessage = null;
        stopTracks(mediaStream);
        void context.close();
      },
    };
  },
};
