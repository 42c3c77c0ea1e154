import { randomInt } from 'node:crypto';
import { sendNotification } from '@tune-tracker/server/database/notifications.ts';
import { saveTunes } from '@tune-tracker/server/features/tunes/save-tunes.ts';
import { findTune } from '@tune-tracker/server/features/tunes/tune-repository.ts';
import { convertToCatalogTune } from '../../../dev/server/demo/seed-demo-catalog.ts';

/** Returns an id above those of the demo tunes and the fake archive. */
export function createArchiveId() {
  return randomInt(100_000_000, 2 ** 31);
}

/** Returns an invented tune in the form that the fake archive takes. */
export function buildArchiveTune({ settings = [{}], ...overrides } = {}) {
  return {
    archiveTuneId: createArchiveId(),
    name: 'The Test Reel',
    aliases: [],
    type: 'reel',
    meter: '4/4',
    popularity: 0,
    settings: settings.map((setting) => ({
      archiveSettingId: createArchiveId(),
      key: 'Dmajor',
      abc: '|:DFAF dFAF|GBdB gBdB|AFDF ABde|fdec d4:|',
      ...setting,
    })),
    ...overrides,
  };
}

/** Adds a tune to the catalogue, and returns it as GET /tunes/:tuneId does. */
export async function createTune(database, overrides = {}) {
  const catalogTune = convertToCatalogTune(buildArchiveTune(overrides));
  await saveTunes(database, [catalogTune]);
  await sendNotification(database, 'catalog_changed');
  const { isNotationPending, ...tune } = await findTune(database, catalogTune.id);
  return tune;
}

/** Adds a tune to the fake archive only. */
export function addArchiveTune(archive, overrides = {}) {
  const tune = buildArchiveTune(overrides);
  archive.tunes.set(tune.archiveTuneId, tune);
  return tune;
}

/** Adds a member whose tunebook lists `tunes` to the fake archive, and returns the memberId. */
export function addArchiveMember(archive, tunes) {
  const memberId = createArchiveId();
  const archiveTuneIds = tunes.map(({ archiveTuneId }) => archiveTuneId);
  archive.members.set(memberId, { name: 'Test Member', archiveTuneIds });
  return memberId;
}
