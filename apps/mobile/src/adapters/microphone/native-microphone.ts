import {
  AudioModule,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
} from 'expo-audio';
import { convertPermissionResponse } from '../native-permission.ts';
import type { Microphone, MicrophoneStream, MicrophoneStreamOptions } from './microphone.ts';

async function startStream(options: MicrophoneStreamOptions): Promise<MicrophoneStream> {
  const stream = new AudioModule.AudioStream({
    sampleRate: options.preferredSampleRate,
    channels: 1,
    encoding: 'float32',
  });
  const subscription = stream.addListener('audioStreamBuffer', ({ data, sampleRate }) =>
    options.onBuffer({ samples: new Float32Array(data), sampleRate }),
  );

  let isStopped = false;
  function stop(): void {
    // A released shared object throws on every call.
    if (isStopped) return;
    isStopped = true;
    subscription.remove();
    // On iOS, release() alone leaves the audio session active, so other apps would stay muted.
    stream.stop();
    stream.release();
  }

  try {
    await stream.start();
  } catch (error) {
    stop();
    throw error;
  }
  return { stop };
}

export const nativeMicrophone: Microphone = {
  getPermissionStatus: () => getRecordingPermissionsAsync().then(convertPermissionResponse),
  requestPermission: () => requestRecordingPermissionsAsync().then(convertPermissionResponse),
  startStream,
};
