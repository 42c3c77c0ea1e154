import { expect, test } from '@jest/globals';
import { selectDisplayedCandidates } from '@tune-tracker/core/recognition/candidates.ts';
import { convertToCatalogTune } from '../../../../../dev/server/demo/seed-demo-catalog.ts';
import { buildArchiveTune, createTune } from '../../../../../test/support/factories/tunes.ts';
import { buildExactFeatures, getDemoSource } from '../../../../../test/support/listen-audio.ts';
import { setUpTestDatabase } from '../../../../../test/support/test-database.ts';
import { mergeTunes } from '../tunes/merge-tunes.ts';
import { saveTunes } from '../tunes/save-tunes.ts';
import { matchFeatures, refreshIndex } from './matcher-worker.ts';
import { TUNES_PER_PAGE } from './recognition-repository.ts';

const { database, databaseUrl } = await setUpTestDatabase();

async function createIndexedTune({ abc, key, meter }) {
  const tune = await createTune(database, { meter, settings: [{ abc, key }] });
  await refreshIndex(databaseUrl);
  return tune;
}

function replaceNotation(tune, notation) {
  return saveTunes(database, [{ ...tune, settings: [{ ...tune.settings[0], ...notation }] }]);
}

function listMatchingTuneIds(source) {
  const candidates = matchFeatures(buildExactFeatures(source));
  return selectDisplayedCandidates(candidates).map(({ tuneId }) => tuneId);
}

test("a rebuild indexes a setting's new notation", async () => {
  const tune = await createIndexedTune(getDemoSource('The Kesh'));
  const { abc, key, meter } = getDemoSource('The Silver Spear');
  await replaceNotation(tune, { abc, key, meter });

  await refreshIndex(databaseUrl);

  expect(listMatchingTuneIds({ abc, key, meter })).toEqual([tune.id]);
});

test('a rebuild drops a setting whose notation no longer parses', async () => {
  const source = getDemoSource('Drowsy Maggie');
  await replaceNotation(await createIndexedTune(source), { abc: '|||' });

  await refreshIndex(databaseUrl);

  expect(listMatchingTuneIds(source)).toEqual([]);
});

test("a rebuild gives a merged tune's setting to the tune that replaced it", async () => {
  const source = getDemoSource('The Cliffs of Moher');
  const mergedTune = await createIndexedTune(source);
  const tune = await createTune(database);
  await mergeTunes(database, { mergedTuneId: mergedTune.id, tuneId: tune.id });

  await refreshIndex(databaseUrl);

  expect(listMatchingTuneIds(source)).toEqual([tune.id]);
});

test.each([
  ['with notation', [{}]],
  ['without notation', []],
])('a rebuild reads past a full page of tunes %s', async (_title, settings) => {
  await createTune(database);
  const initialSettingCount = await refreshIndex(databaseUrl);
  const tunes = Array.from({ length: TUNES_PER_PAGE }, () =>
    convertToCatalogTune(buildArchiveTune({ settings })),
  );
  await saveTunes(database, tunes);
  await createTune(database);

  const settingCount = await refreshIndex(databaseUrl);

  expect(settingCount - initialSettingCount).toBe(TUNES_PER_PAGE * settings.length + 1);
});
