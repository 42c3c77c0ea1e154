import type { MatchCandidate } from '@tune-tracker/core/recognition/candidates.ts';
import { FeatureExtractor } from '@tune-tracker/core/recognition/feature-extractor.ts';
import { matchTune } from '@tune-tracker/core/recognition/matcher.ts';
import { runSteps } from '@tune-tracker/core/recognition/steps.ts';
import type { TuneFeatures } from '@tune-tracker/core/recognition/tune-features.ts';
import type { IndexedSetting, TuneIndex } from '@tune-tracker/core/recognition/tune-index.ts';
import { InvalidAbcError } from '@tune-tracker/core/tunes/abc-source.ts';
import { computePitchSignature } from '@tune-tracker/core/tunes/pitch-signature.ts';
import type { CatalogTune } from '../tunes/catalog-tune.ts';
import type { MonoAudio } from './wav-files.ts';

interface Identification {
  features: TuneFeatures;
  /** Best first, before the display threshold. */
  candidates: MatchCandidate[];
  extractMs: number;
  matchMs: number;
}

/** Returns what the server would index after importing `tunes`: the settings whose ABC parses. */
export function convertToIndexedSettings(tunes: CatalogTune[]): IndexedSetting[] {
  return tunes.flatMap((tune) =>
    tune.settings.flatMap((setting) => {
      try {
        const { pitchSignature, firstPitch } = computePitchSignature(setting);
        const ids = { tuneId: tune.id, settingId: setting.id };
        return [{ ...ids, firstPitch, pitchSignature: new Int8Array(pitchSignature) }];
      } catch (error) {
        if (error instanceof InvalidAbcError) return [];
        throw error;
      }
    }),
  );
}

export function extractAudioFeatures(audio: MonoAudio): TuneFeatures {
  const extractor = new FeatureExtractor(audio.sampleRateHz);
  extractor.addSamples(audio.samples);
  return runSteps(extractor.extractFeatures());
}

/** Runs the app's extractor and the server's matcher on `audio`, and times both. */
export function identifyAudio(index: TuneIndex, audio: MonoAudio): Identification {
  const startMs = performance.now();
  const features = extractAudioFeatures(audio);
  const extractedMs = performance.now();
  const candidates = runSteps(matchTune(index, features));
  const matchMs = performance.now() - extractedMs;
  return { features, candidates, extractMs: extractedMs - startMs, matchMs };
}
