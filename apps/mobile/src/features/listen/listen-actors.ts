import { FeatureExtractor } from '@tune-tracker/core/recognition/feature-extractor.ts';
import { runStepsInSlices } from '@tune-tracker/core/recognition/steps.ts';
import type { TuneFeatures } from '@tune-tracker/core/recognition/tune-features.ts';
import { fromCallback, fromPromise, type EventObject } from 'xstate';
import type { Microphone, MicrophoneBuffer } from '../../adapters/microphone/microphone.ts';
import type { Monitoring } from '../../adapters/monitoring/monitoring.ts';
import type { Match } from './match-features.ts';

/** The lowest common rate above the extractor's own, and so the cheapest to resample. */
const PREFERRED_SAMPLE_RATE_HZ = 16_000;

export type RecorderEvent =
  { type: 'AUDIO_RECEIVED'; extractor: FeatureExtractor } | { type: 'MICROPHONE_FAILED' };

export type MatchFeatures = (features: TuneFeatures, signal: AbortSignal) => Promise<Match>;

export interface MatchAttempt extends Match {
  features: TuneFeatures;
}

export const getPermissionStatus = fromPromise(({ input }: { input: Microphone }) =>
  input.getPermissionStatus(),
);

/** Checks first, because on Android even a request that shows no prompt can pause the app. */
export const requestPermission = fromPromise(async ({ input }: { input: Microphone }) => {
  const status = await input.getPermissionStatus();
  return status === 'granted' ? status : input.requestPermission();
});

/** Holds the microphone for as long as it runs, and feeds the audio to one extractor. */
export const recordAudio = fromCallback<EventObject, Microphone>(({ input, sendBack }) => {
  const sendEvent: (event: RecorderEvent) => void = sendBack;
  let extractor: FeatureExtractor | undefined;

  function handleBuffer({ samples, sampleRate }: MicrophoneBuffer): void {
    extractor ??= new FeatureExtractor(sampleRate);
    extractor.addSamples(samples);
    sendEvent({ type: 'AUDIO_RECEIVED', extractor });
  }

  const startingStream = input
    .startStream({ preferredSampleRate: PREFERRED_SAMPLE_RATE_HZ, onBuffer: handleBuffer })
    .catch(() => sendEvent({ type: 'MICROPHONE_FAILED' }));
  // The actor can be stopped before the stream has started.
  return () => void startingStream.then((stream) => stream?.stop());
});

/** Reports the time for which it runs as one span. */
export const traceListening = fromCallback<EventObject, Monitoring>(({ input }) => {
  let endSpan: (() => void) | undefined;
  const spanEnd = new Promise<void>((resolve) => {
    endSpan = resolve;
  });
  void input.traceOperation('listen', () => spanEnd);
  return endSpan;
});

interface MatchAudioInput {
  extractor: FeatureExtractor | null;
  matchFeatures: MatchFeatures;
}

export const matchAudio = fromPromise<MatchAttempt, MatchAudioInput>(async ({ input, signal }) => {
  if (input.extractor === null) throw new Error('No audio to match: extractor=null');
  const features = await runStepsInSlices(input.extractor.extractFeatures(), signal);
  return { ...(await input.matchFeatures(features, signal)), features };
});
