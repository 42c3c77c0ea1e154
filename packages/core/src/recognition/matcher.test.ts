import { expect, test } from '@jest/globals';
import { DEMO_TUNES } from '../../../../dev/server/demo/tunes/demo-tunes.ts';
import { getDemoSource, UNCATALOGUED_SOURCE } from '../../../../test/support/listen-audio.ts';
import {
  extractFeatures,
  synthesizeNoise,
  synthesizeTuneAudio,
} from '../../../../test/support/synthesize-audio.ts';
import { computePitchSignature } from '../tunes/pitch-signature.ts';
import { selectDisplayedCandidates } from './candidates.ts';
import { matchTune } from './matcher.ts';
import { runSteps } from './steps.ts';
import { buildIndex } from './tune-index.ts';

const demoSettings = DEMO_TUNES.flatMap(({ name, settings }) =>
  settings.map((_setting, settingIndex) => ({
    tuneId: name,
    settingId: `${name} ${settingIndex}`,
    ...computePitchSignature(getDemoSource(name, settingIndex)),
  })),
);
const demoIndex = runSteps(buildIndex(demoSettings));
const REEL_NAME = 'The Silver Spear';
const reelSetting = demoSettings.find(({ tuneId }) => tuneId === REEL_NAME);
const reelFeatures = extractFeatures(synthesizeTuneAudio(getDemoSource(REEL_NAME)));

function listDisplayedTunes(features, index = demoIndex) {
  return selectDisplayedCandidates(runSteps(matchTune(index, features))).map(
    ({ tuneId }) => tuneId,
  );
}

test.each([
  ['for only 4 seconds', { durationSeconds: 4 }],
  ['across the return to its opening', { startQuaver: 240, durationSeconds: 5 }],
  ['under noise 9 dB louder', { noiseAmplitude: 0.5 }],
  ['a semitone up', { transposeSemitones: 1 }],
  ['a fourth down', { transposeSemitones: -5 }],
  ['45 cents out of tune', { transposeSemitones: 0.45 }],
  ['an octave up, as on a whistle', { transposeSemitones: 12 }],
  ['an octave down, as on a banjo', { transposeSemitones: -12 }],
  ['slowly', { quaversPerSecond: 2.5 }],
  ['fast', { quaversPerSecond: 9 }],
  ['with a heavy swing', { quaversPerSecond: 4.5, swingRatio: 2.5 }],
])('displays only the right tune when it is played %s', (_title, options) => {
  const features = extractFeatures(synthesizeTuneAudio(getDemoSource(REEL_NAME), options));

  expect(listDisplayedTunes(features)).toEqual([REEL_NAME]);
});

test('names the setting that was played', () => {
  const features = extractFeatures(synthesizeTuneAudio(getDemoSource('The Kesh', 2)));

  expect(runSteps(matchTune(demoIndex, features))[0].settingId).toBe('The Kesh 2');
});

test('identifies a tune from intervals that leave out held notes', () => {
  const { pitchSignature } = computePitchSignature(getDemoSource('The Kesh'));
  const intervals = pitchSignature.filter((interval) => interval !== 0).slice(0, 40);

  expect(listDisplayedTunes({ intervals })).toEqual(['The Kesh']);
});

test('displays both of two tunes with the same melody', () => {
  const index = runSteps(buildIndex([...demoSettings, { ...reelSetting, tuneId: 'Duplicate' }]));

  expect(listDisplayedTunes(reelFeatures, index).sort()).toEqual(['Duplicate', REEL_NAME]);
});

test('displays three candidates when five tunes have the same melody', () => {
  const duplicates = ['A', 'B', 'C', 'D', 'E'].map((tuneId) => ({ ...reelSetting, tuneId }));

  expect(listDisplayedTunes(reelFeatures, runSteps(buildIndex(duplicates)))).toHaveLength(3);
});

test('identifies the only tune of an index', () => {
  expect(listDisplayedTunes(reelFeatures, runSteps(buildIndex([reelSetting])))).toEqual([
    REEL_NAME,
  ]);
});

test('returns no candidates from an empty index', () => {
  expect(runSteps(matchTune(runSteps(buildIndex([])), reelFeatures))).toEqual([]);
});

test('displays nothing when the played tune is removed from the index', () => {
  const index = runSteps(buildIndex(demoSettings.filter(({ tuneId }) => tuneId !== REEL_NAME)));

  expect(listDisplayedTunes(reelFeatures, index)).toEqual([]);
});

test.each([
  ['noise', () => synthesizeNoise()],
  ['an unknown tune', () => synthesizeTuneAudio(UNCATALOGUED_SOURCE)],
  ['a reversed tune', () => synthesizeTuneAudio(getDemoSource(REEL_NAME)).reverse()],
  ['a tuning note', () => synthesizeTuneAudio({ abc: 'A4 A4|', key: 'Dmajor', meter: '4/4' })],
])('displays nothing for %s', (_title, synthesizeSamples) => {
  expect(listDisplayedTunes(extractFeatures(synthesizeSamples()))).toEqual([]);
});
