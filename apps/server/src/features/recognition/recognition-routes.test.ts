import { describe, expect, test } from '@jest/globals';
import { PITCH_COUNT } from '@tune-tracker/core/recognition/salience.ts';
import {
  MAX_HYPOTHESIS_COUNT,
  MAX_QUAVER_COUNT,
  MAX_SCORE,
} from '@tune-tracker/core/recognition/tune-features.ts';
import { computePitchSignature } from '@tune-tracker/core/tunes/pitch-signature.ts';
import { createTune } from '../../../../../test/support/factories/tunes.ts';
import { getDemoSource, UNCATALOGUED_SOURCE } from '../../../../../test/support/listen-audio.ts';
import {
  extractFeatures,
  synthesizeNoise,
  synthesizeTuneAudio,
} from '../../../../../test/support/synthesize-audio.ts';
import { setUpTestServer } from '../../../../../test/support/test-server.ts';
import { waitUntil } from '../../../../../test/support/wait-until.ts';
import { MATCHES_PER_MINUTE } from './recognition-routes.ts';

const { database, sendRequest } = await setUpTestServer({ seed: 'catalog' });
const keshSource = getDemoSource('The Kesh');

const postMatch = (body, options) => sendRequest('POST', '/match-tune', { body, ...options });
const getIntervals = (source) => computePitchSignature(source).pitchSignature;

describe('matching', () => {
  test("answers a guest's recording with the tune and the setting that matched", async () => {
    const samples = synthesizeTuneAudio(keshSource, { noiseAmplitude: 0.2 });

    const { body } = await postMatch(extractFeatures(samples));

    const [candidate] = body.candidates;
    expect(candidate).toMatchObject({
      tune: { id: candidate.tuneId, name: 'The Kesh', type: 'jig' },
      setting: { id: candidate.settingId, ...keshSource },
    });
  });

  test('identifies a tune from intervals alone', async () => {
    const { body } = await postMatch({ intervals: getIntervals(keshSource).slice(5, 30) });

    expect(body.candidates).toMatchObject([{ tune: { name: 'The Kesh' } }]);
  });

  test.each([
    ['noise', () => extractFeatures(synthesizeNoise())],
    ['no intervals', () => ({ intervals: [] })],
    ['one held note', () => ({ intervals: new Array(60).fill(0) })],
  ])('returns no candidates for %s', async (_title, buildFeatures) => {
    expect(await postMatch(buildFeatures())).toEqual({ statusCode: 200, body: { candidates: [] } });
  });

  test('matches a tune added while the server runs, beside one without notes', async () => {
    const { abc, key } = UNCATALOGUED_SOURCE;
    const tune = await createTune(database, { settings: [{ abc: 'z8' }, { abc, key }] });

    const candidate = await waitUntil(async () => {
      const { body } = await postMatch({ intervals: getIntervals(UNCATALOGUED_SOURCE) });
      return body.candidates[0];
    });

    expect(candidate).toMatchObject({ tuneId: tune.id, settingId: tune.settings[1].id });
  });
});

describe('limits', () => {
  test.each([
    ['intervals are missing', {}],
    ['an interval is fractional', { intervals: [1.5] }],
    ['an interval is out of range', { intervals: [1000] }],
    ['there are too many intervals', { intervals: new Array(2_001).fill(1) }],
    ['a quaver has too few scores', { intervals: [], hypotheses: [[[1, 2, 3]]] }],
  ])('answers 400 when %s', async (_title, body) => {
    expect(await postMatch(body)).toMatchObject({
      statusCode: 400,
      body: { code: 'INVALID_REQUEST' },
    });
  });

  test('answers 413 to an oversized body', async () => {
    const response = await postMatch({ intervals: new Array(100_000).fill(1) });

    expect(response).toMatchObject({ statusCode: 413, body: { code: 'REQUEST_TOO_LARGE' } });
  });

  test('accepts the largest features that the extractor can produce', async () => {
    const quaverScores = new Array(MAX_QUAVER_COUNT).fill(new Array(PITCH_COUNT).fill(MAX_SCORE));

    const { statusCode } = await postMatch({
      intervals: new Array(MAX_QUAVER_COUNT).fill(-PITCH_COUNT),
      hypotheses: new Array(MAX_HYPOTHESIS_COUNT).fill(quaverScores),
    });

    expect(statusCode).toBe(200);
  });

  test('answers 429 once an address has used its requests for the minute', async () => {
    const responses = await Promise.all(
      Array.from({ length: MATCHES_PER_MINUTE + 1 }, () =>
        postMatch({}, { remoteAddress: '192.0.2.1' }),
      ),
    );

    expect(responses.filter(({ body }) => body.code === 'RATE_LIMITED')).toHaveLength(1);
  });
});
