import { expect, test } from '@jest/globals';
import { Resampler } from './resampler.ts';
import { computeRootMeanSquare } from './statistics.ts';

function measureGain(frequencyHz: number, sampleRateHz: number): number {
  const samples = new Float32Array(sampleRateHz / 10).map((_, index) =>
    Math.sin((2 * Math.PI * frequencyHz * index) / sampleRateHz),
  );
  const output = new Resampler(sampleRateHz, 12_000).resampleBuffer(samples);
  return computeRootMeanSquare(output) / computeRootMeanSquare(samples);
}

test.each([8_000, 44_100, 48_000])(
  'keeps the level of a 1 kHz tone sampled at %d Hz',
  (sampleRateHz) => {
    expect(measureGain(1_000, sampleRateHz)).toBeCloseTo(1, 1);
  },
);

test('removes a tone that would alias into the range of the melody', () => {
  expect(measureGain(11_000, 48_000)).toBeLessThan(0.01);
});

test.each([0, 4_000, NaN])('names an unsupported sample rate of %d', (sampleRateHz) => {
  expect(() => new Resampler(sampleRateHz, 12_000)).toThrow(`sampleRateHz=${sampleRateHz}`);
});
