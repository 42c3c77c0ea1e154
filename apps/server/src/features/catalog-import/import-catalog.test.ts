import { expect, jest, test } from '@jest/globals';
import { convertToCatalogTune } from '../../../../../dev/server/demo/seed-demo-catalog.ts';
import { buildArchiveTune } from '../../../../../test/support/factories/tunes.ts';
import { setUpTestServer } from '../../../../../test/support/test-server.ts';
import { startNotificationListener } from '../../database/notifications.ts';
import { findTune, resolveTuneId } from '../tunes/tune-repository.ts';
import { importCatalog } from './import-catalog.ts';

const { server, database, databaseUrl } = await setUpTestServer();

function buildCatalogTune(overrides) {
  return convertToCatalogTune(buildArchiveTune(overrides));
}

function importTunes(tunes, reportWarning = jest.fn()) {
  return importCatalog(database, tunes, { reportWarning, reportProgress: jest.fn() });
}

async function importNewTune(overrides) {
  const tune = buildCatalogTune(overrides);
  await importTunes([tune]);
  return tune;
}

function getTuneRow({ id }) {
  return database.selectFrom('tunes').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
}

test('writes nothing when an import is repeated', async () => {
  const tune = await importNewTune();
  const rowBefore = await getTuneRow(tune);

  const summary = await importTunes([tune]);

  expect(summary).toEqual({ changedSettingCount: 0, mergeCount: 0 });
  expect(await getTuneRow(tune)).toEqual(rowBefore);
});

test('updates a renamed tune and an edited setting in place', async () => {
  const tune = await importNewTune({ settings: [{}, {}] });
  const settings = [{ ...tune.settings[0], key: 'Gmajor' }, tune.settings[1]];

  await importTunes([{ ...tune, name: 'Renamed', settings }]);

  expect(await findTune(database, tune.id)).toMatchObject({
    name: 'Renamed',
    key: 'Gmajor',
    settings,
  });
});

test('keeps the aliases, popularity and settings that an import does not mention', async () => {
  const tune = await importNewTune({ aliases: ['Kept'], popularity: 9, settings: [{}, {}] });

  await importTunes([
    { ...tune, aliases: undefined, popularity: undefined, settings: [tune.settings[1]] },
  ]);

  expect(await getTuneRow(tune)).toMatchObject({ aliases: ['Kept'], popularity: 9 });
  expect((await findTune(database, tune.id)).settings).toEqual(tune.settings);
});

test('does not advance updatedAt for a change of popularity', async () => {
  const tune = await importNewTune();
  const { updatedAt } = await getTuneRow(tune);

  await importTunes([{ ...tune, popularity: 50 }]);

  expect(await getTuneRow(tune)).toMatchObject({ popularity: 50, updatedAt });
});

test('reports ABC that does not parse, and stores it with the rest', async () => {
  const tune = buildCatalogTune({ settings: [{ archiveSettingId: 13, abc: '???' }, {}] });
  const reportWarning = jest.fn();

  await importTunes([tune], reportWarning);

  expect(reportWarning.mock.calls).toEqual([[expect.stringContaining('setting_id=13')]]);
  expect((await findTune(database, tune.id)).settings).toEqual(tune.settings);
});

test('merges an absent tune into the one that now has its setting', async () => {
  const mergedTune = await importNewTune({ archiveTuneId: 11 });
  const tune = buildCatalogTune({ archiveTuneId: 10, settings: mergedTune.settings });

  await importTunes([tune, buildCatalogTune({ archiveTuneId: 12 })]);

  expect(await resolveTuneId(database, mergedTune.id)).toBe(tune.id);
});

test('does not merge an absent tune that lost only some of its settings', async () => {
  const tune = await importNewTune({ archiveTuneId: 20, settings: [{}, {}] });
  const [movedSetting, keptSetting] = tune.settings;

  await importNewTune({ archiveTuneId: 21, settings: [movedSetting] });

  expect(await findTune(database, tune.id)).toMatchObject({ id: tune.id, settings: [keptSetting] });
});

test('does not merge a tune that was split off after the file was written', async () => {
  const splitTune = await importNewTune({ archiveTuneId: 31 });

  await importNewTune({ archiveTuneId: 30, settings: [{}, ...splitTune.settings] });

  expect(await resolveTuneId(database, splitTune.id)).toBe(splitTune.id);
});

test('returns a setting to a split tune when a newer file follows an older one', async () => {
  const splitTune = await importNewTune({ archiveTuneId: 41 });
  await importNewTune({ archiveTuneId: 40, settings: [{}, ...splitTune.settings] });

  await importTunes([splitTune]);

  expect((await findTune(database, splitTune.id)).settings).toEqual(splitTune.settings);
});

test('does not merge a tune that is still present after losing a setting', async () => {
  const tune = await importNewTune({ settings: [{}, {}] });
  const [movedSetting, keptSetting] = tune.settings;

  await importTunes([
    buildCatalogTune({ settings: [movedSetting] }),
    { ...tune, settings: [keptSetting] },
  ]);

  expect(await findTune(database, tune.id)).toMatchObject({ id: tune.id, settings: [keptSetting] });
});

test('does not restore a merged tune from an older file', async () => {
  const mergedTune = await importNewTune({ archiveTuneId: 50 });
  const tune = await importNewTune({ archiveTuneId: 51, settings: mergedTune.settings });

  await importTunes([mergedTune]);

  expect(await findTune(database, mergedTune.id)).toMatchObject({
    id: tune.id,
    settings: tune.settings,
  });
});

test('sends catalog_changed', async () => {
  const listener = await startNotificationListener(databaseUrl, server.log);
  const notification = new Promise((resolve) =>
    listener.onNotification('catalog_changed', resolve),
  );

  await importNewTune();

  await expect(notification.finally(() => listener.close())).resolves.toBe('');
});
