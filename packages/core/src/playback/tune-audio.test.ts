import { expect, test } from '@jest/globals';
import { SAMPLE_RATE_HZ } from './plucked-tone.ts';
import { renderTuneAudio, type TuneAudioRequest } from './tune-audio.ts';

const WAV_HEADER_BYTE_COUNT = 44;
/** Two beats at 100 beats per minute. */
const REEL_BAR_SECONDS = 1.2;

function renderReel(abc: string, overrides: Partial<TuneAudioRequest> = {}) {
  const source = { abc, key: 'Dmajor', meter: '4/4' };
  const audio = renderTuneAudio({
    source,
    type: 'reel',
    speedPercent: 100,
    transpositionSemitones: 0,
    ...overrides,
  });
  return { ...audio, samples: new Int16Array(audio.wavBytes.buffer, WAV_HEADER_BYTE_COUNT) };
}

/** Counts upward zero crossings in half a second, after the pluck's harmonics have faded. */
function measureFrequencyHz(samples: Int16Array): number {
  const halfSecond = samples.subarray(SAMPLE_RATE_HZ / 2, SAMPLE_RATE_HZ);
  return 2 * halfSecond.filter((sample, index) => sample >= 0 && halfSecond[index - 1]! < 0).length;
}

function getLargestStep(samples: Int16Array): number {
  return samples.reduce(
    (largest, sample, index) => Math.max(largest, Math.abs(sample - samples.at(index - 1)!)),
    0,
  );
}

test('writes a mono 16-bit WAV header that covers the samples', () => {
  const { wavBytes, samples } = renderReel('A8');
  const header = Buffer.from(wavBytes);

  expect({
    tags: [0, 8, 12, 36].map((offset) => header.toString('ascii', offset, offset + 4)),
    channelCount: header.readUInt16LE(22),
    sampleRateHz: header.readUInt32LE(24),
    bitsPerSample: header.readUInt16LE(34),
    dataByteCount: header.readUInt32LE(40),
  }).toEqual({
    tags: ['RIFF', 'WAVE', 'fmt ', 'data'],
    channelCount: 1,
    sampleRateHz: SAMPLE_RATE_HZ,
    bitsPerSample: 16,
    dataByteCount: samples.byteLength,
  });
});

test.each([50, 100, 125])('plays concert A at 440 Hz at %d%% speed', (speedPercent) => {
  expect(measureFrequencyHz(renderReel('A8-|A8', { speedPercent }).samples)).toBeCloseTo(440, -1);
});

test('transposes the sound', () => {
  const { samples } = renderReel('A8', { transpositionSemitones: -5 });

  expect(measureFrequencyHz(samples)).toBeCloseTo(329.6, -1);
});

test('lasts exactly as long as its bars, so that a loop keeps the beat', () => {
  expect(renderReel('|:A8|B8:|').samples).toHaveLength(4 * REEL_BAR_SECONDS * SAMPLE_RATE_HZ);
});

test('lasts twice as long at half speed', () => {
  expect(renderReel('A8', { speedPercent: 50 }).samples).toHaveLength(
    2 * REEL_BAR_SECONDS * SAMPLE_RATE_HZ,
  );
});

test('cues the written bars in playing order', () => {
  expect(renderReel('|:A8|1B8:|2c8||').barCues).toEqual(
    [0, 1, 0, 2].map((barIndex, cueIndex) => ({
      barIndex,
      startSeconds: expect.closeTo(cueIndex * REEL_BAR_SECONDS),
    })),
  );
});

test('is silent during a rest', () => {
  const { samples } = renderReel('A2 z6');

  expect(new Set(samples.subarray(samples.length / 2))).toEqual(new Set([0]));
});

test('has no click between notes or at the loop point', () => {
  const singleNoteStep = getLargestStep(renderReel('A,8').samples);

  const melodyStep = getLargestStep(renderReel('A,A,G,/F,/E,//D,//E,/ (3A,A,A, z G,').samples);

  expect(melodyStep).toBeLessThan(2 * singleNoteStep);
});

test('refuses a setting that would play for too long', () => {
  expect(() => renderReel('A8|Z900')).toThrow('Audio is too long');
});
