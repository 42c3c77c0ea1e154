import { randomInt } from 'node:crypto';
import type { Tune } from '@tune-tracker/core/api/tunes.ts';
import type { Database } from '@tune-tracker/server/database/connection.ts';
import { sendNotification } from '@tune-tracker/server/database/notifications.ts';
import { saveTunes } from '@tune-tracker/server/features/tunes/save-tunes.ts';
import { findTune } from '@tune-tracker/server/features/tunes/tune-repository.ts';
import { convertToCatalogTune } from '../../../dev/server/demo/seed-demo-catalog.ts';
import type { DemoTune } from '../../../dev/server/demo/tunes/demo-tune.ts';
import type { ArchiveContent } from '../../../dev/server/fakes/archive/archive-content.ts';

interface TuneOverrides extends Partial<Omit<DemoTune, 'settings'>> {
  settings?: Partial<DemoTune['settings'][number]>[];
}

/** Returns an id above those of the demo tunes and the fake archive. */
export function createArchiveId(): number {
  return randomInt(100_000_000, 2 ** 31);
}

/** Returns an invented tune in the form that the fake archive takes. */
export function buildArchiveTune({ settings = [{}], ...overrides }: TuneOverrides = {}): DemoTune {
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
export async function createTune(database: Database, overrides: TuneOverrides = {}): Promise<Tune> {
  const catalogTune = convertToCatalogTune(buildArchiveTune(overrides));
  await saveTunes(database, [catalogTune]);
  await sendNotification(database, 'catalog_changed');
  const storedTune = await findTune(database, catalogTune.id);
  if (storedTune === undefined) throw new Error(`Tune was not saved: tuneId=${catalogTune.id}`);
  const { isNotationPending, ...tune } = storedTune;
  return tune;
}

/** Adds a tune to the fake archive only. */
export function addArchiveTune(archive: ArchiveContent, overrides: TuneOverrides = {}): DemoTune {
  const tune = buildArchiveTune(overrides);
  archive.tunes.set(tune.archiveTuneId, tune);
  return tune;
}

/** Adds a member whose tunebook lists `tunes` to the fake archive, and returns the memberId. */
export function addArchiveMember(
  archive: ArchiveContent,
  tunes: { archiveTuneId: number }[],
): number {
  const memberId = createArchiveId();
  const archiveTuneIds = tunes.map(({ archiveTuneId }) => archiveTuneId);
  archive.members.set(memberId, { name: 'Test Member', archiveTuneIds });
  return memberId;
}
