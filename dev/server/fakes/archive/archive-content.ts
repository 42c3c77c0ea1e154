import type { DemoTune } from '../../demo/tunes/demo-tune.ts';
import { DEMO_TUNES } from '../../demo/tunes/demo-tunes.ts';
import { ARCHIVE_ONLY_TUNES } from './archive-only-tunes.ts';

/** Has 12 tunes, two of which are not in the demo catalogue. */
export const DEMO_MEMBER_ID = 9900001;
export const EMPTY_MEMBER_ID = 9900002;
export const DELETED_MEMBER_ID = 9900003;
/** Has more tunes than one sync imports. */
export const COLLECTOR_MEMBER_ID = 9900004;

const COLLECTION_TUNE_COUNT = 2140;
const FIRST_COLLECTION_ID = 1_000_000;

export interface FakeTune extends Omit<DemoTune, 'type' | 'meter'> {
  /** One of the archive's types, which include "three-two". */
  type: string;
}

interface FakeMember {
  name: string;
  archiveTuneIds: number[];
}

/** What the fake archive serves. Tests change it while the server runs. */
export interface ArchiveContent {
  tunes: Map<number, FakeTune>;
  /** The id that each merged tune redirects to. */
  redirects: Map<number, number>;
  withheldTuneIds: Set<number>;
  members: Map<number, FakeMember>;
  deletedMemberIds: Set<number>;
}

/** Numbered copies of the archive-only tunes. */
function buildCollection(): FakeTune[] {
  const copyCount = Math.ceil(COLLECTION_TUNE_COUNT / ARCHIVE_ONLY_TUNES.length);
  return Array.from({ length: copyCount }, () => ARCHIVE_ONLY_TUNES)
    .flat()
    .slice(0, COLLECTION_TUNE_COUNT)
    .map(({ type, settings }, index) => {
      const id = FIRST_COLLECTION_ID + index;
      return {
        archiveTuneId: id,
        name: `Ballyexample Manuscript No. ${index + 1}`,
        aliases: [],
        type,
        popularity: 1,
        settings: settings.slice(0, 1).map((setting) => ({ ...setting, archiveSettingId: id })),
      };
    });
}

function buildMember(name: string, tunes: FakeTune[]): FakeMember {
  return { name, archiveTuneIds: tunes.map(({ archiveTuneId }) => archiveTuneId) };
}

export function createArchiveContent(): ArchiveContent {
  const collection = buildCollection();
  const demoTunebook = [
    ...DEMO_TUNES.filter((_tune, index) => index % 6 === 0).slice(0, 10),
    ...ARCHIVE_ONLY_TUNES.slice(0, 2),
  ];
  const tunes = [...DEMO_TUNES, ...ARCHIVE_ONLY_TUNES, ...collection];
  return {
    tunes: new Map(tunes.map((tune) => [tune.archiveTuneId, tune])),
    redirects: new Map(),
    withheldTuneIds: new Set(),
    members: new Map([
      [DEMO_MEMBER_ID, buildMember('Clare Fiddler', demoTunebook)],
      [EMPTY_MEMBER_ID, buildMember('New Whistler', [])],
      [COLLECTOR_MEMBER_ID, buildMember('Manuscript Collector', collection)],
    ]),
    deletedMemberIds: new Set([DELETED_MEMBER_ID]),
  };
}
