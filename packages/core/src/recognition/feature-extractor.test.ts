import { describe, expect, test } from '@jest/globals';
import * as fastCheck from 'fast-check';
import {
  DEFAULT_SAMPLE_RATE_HZ,
  extractFeatures,
  synthesizeNoise,
  synthesizeTuneAudio,
} from '../../../../test/support/synthesize-audio.ts';
import { FeatureExtractor } from './feature-extractor.ts';
import { runSteps } from './steps.ts';
import { MAX_LISTEN_SECONDS } from './stop-rule.ts';
import { tuneFeaturesSchema } from './tune-features.ts';

const PHRASE = { abc: 'DFAd BGEA|', key: 'Dmajor', meter: '4/4' };
const phraseSamples = synthesizeTuneAudio(PHRASE, { durationSeconds: 4 });
const silentSamples = new Float32Array(3 * DEFAULT_SAMPLE_RATE_HZ);

function createExtractor(...buffers: Float32Array[]): FeatureExtractor {
  const extractor = new FeatureExtractor(DEFAULT_SAMPLE_RATE_HZ);
  for (const buffer of buffers) extractor.addSamples(buffer);
  return extractor;
}

describe('features', () => {
  test.each([8_000, 11_025, 44_100, 48_000])(
    'contain the played intervals at %d Hz',
    (sampleRateHz) => {
      const samples = synthesizeTuneAudio(PHRASE, { durationSeconds: 4, sampleRateHz });

      expect(extractFeatures(samples, sampleRateHz).intervals.join()).toContain(
        '4,3,5,-3,-4,-3,5,-7',
      );
    },
  );

  test('are the same however the audio is split into buffers', async () => {
    const sampleRateHz = 44_100;
    const samples = synthesizeTuneAudio(PHRASE, {
      durationSeconds: 1.5,
      sampleRateHz,
      noiseAmplitude: 0.3,
    });
    const expectedFeatures = extractFeatures(samples, sampleRateHz);
    const lengthsArbitrary = fastCheck.array(
      fastCheck.oneof(fastCheck.nat(5), fastCheck.nat(6_000)),
      { minLength: 30 },
    );

    const property = fastCheck.property(lengthsArbitrary, (bufferLengths) => {
      const extractor = new FeatureExtractor(sampleRateHz);
      let offset = 0;
      for (const length of [...bufferLengths, samples.length]) {
        extractor.addSamples(samples.subarray(offset, offset + length));
        offset += length;
      }
      expect(runSteps(extractor.extractFeatures())).toEqual(expectedFeatures);
    });
    await fastCheck.assert(property, { seed: 1, numRuns: 8 });
  });

  test('leave out audio that arrives between their steps', () => {
    const extractor = createExtractor(phraseSamples);
    const steps = extractor.extractFeatures();
    steps.next();

    extractor.addSamples(synthesizeNoise({ durationSeconds: 1 }));

    expect(runSteps(steps)).toEqual(extractFeatures(phraseSamples));
  });

  test.each([
    ['no audio', new Float32Array(0)],
    ['silence', silentSamples],
  ])('are empty for %s', (_title, samples) => {
    expect(extractFeatures(samples)).toEqual({ intervals: [], hypotheses: [] });
  });

  test.each([
    ['a fifth of a second', phraseSamples.subarray(0, DEFAULT_SAMPLE_RATE_HZ / 5)],
    ['samples that are not finite', phraseSamples.with(500, NaN).with(9_000, Infinity)],
    [
      'too long a recording at top speed',
      synthesizeTuneAudio(PHRASE, { durationSeconds: 25, quaversPerSecond: 9.4 }),
    ],
  ])('are a valid request for %s', (_title, samples) => {
    expect(tuneFeaturesSchema.safeParse(extractFeatures(samples)).error).toBeUndefined();
  });
});

describe('live feedback', () => {
  test('lists the notes played so far', () => {
    const { notes } = createExtractor(phraseSamples).getFeedback();

    expect(notes.slice(0, 8).map(({ midiPitch }) => midiPitch)).toEqual([
      62, 66, 69, 74, 71, 67, 64, 69,
    ]);
  });

  test('lists no notes for noise', () => {
    expect(createExtractor(synthesizeNoise({ durationSeconds: 3 })).getFeedback().notes).toEqual(
      [],
    );
  });

  test('shows a higher input level for louder audio', () => {
    const getLevel = (noiseAmplitude: number) =>
      createExtractor(synthesizeNoise({ durationSeconds: 0.5, noiseAmplitude })).getFeedback()
        .inputLevel;

    expect(getLevel(0.2)).toBeGreaterThan(getLevel(0.02));
  });

  test('is too quiet after 3 seconds of silence', () => {
    expect(createExtractor(silentSamples).getFeedback()).toEqual({
      inputLevel: 0,
      isTooQuiet: true,
      notes: [],
    });
  });

  test('is no longer too quiet once the music starts', () => {
    expect(createExtractor(silentSamples, phraseSamples).getFeedback().isTooQuiet).toBe(false);
  });

  test('stops the elapsed time at the limit', () => {
    const extractor = createExtractor(...new Array(7).fill(silentSamples));

    expect(extractor.getElapsedSeconds()).toBe(MAX_LISTEN_SECONDS);
  });
});
