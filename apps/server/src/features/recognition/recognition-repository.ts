import type { TuneCandidate } from '@tune-tracker/core/api/recognition.ts';
import type { MatchCandidate } from '@tune-tracker/core/recognition/candidates.ts';
import type { IndexedSetting } from '@tune-tracker/core/recognition/tune-index.ts';
import { sql, type NotNull } from 'kysely';
import { MAX as MAX_UUID, NIL as NIL_UUID } from 'uuid';
import type { Database, DatabaseTransaction } from '../../database/connection.ts';
import { runTransactionAsUser } from '../../database/transactions.ts';

/** Bounds the memory that unpacked rows take while the index is rebuilt. */
const PAGE_ROW_COUNT = 1_000;

/** From `afterId`, exclusive, to `lastId`, inclusive. */
interface IdRange {
  afterId: string;
  lastId: string;
}

const MIDDLE_UUID = '80000000-0000-0000-0000-000000000000';
/** Read on a connection each, so that PostgreSQL prepares one page while Node.js parses another. */
const ID_RANGES: IdRange[] = [
  { afterId: NIL_UUID, lastId: MIDDLE_UUID },
  { afterId: MIDDLE_UUID, lastId: MAX_UUID },
];

async function listSettingsPage(
  transaction: DatabaseTransaction,
  { afterId, lastId }: IdRange,
): Promise<IndexedSetting[]> {
  const rows = await transaction
    .selectFrom('settings')
    .select(['id as settingId', 'tuneId', 'firstPitch'])
    // JSON.parse is several times faster than pg's array parser.
    .select(sql<number[]>`to_json(pitch_signature)`.as('pitchSignature'))
    .where('id', '>', afterId)
    .where('id', '<=', lastId)
    .where('firstPitch', 'is not', null)
    .$narrowType<{ firstPitch: NotNull }>()
    .orderBy('id')
    .limit(PAGE_ROW_COUNT)
    .execute();
  return rows.map((row) => ({ ...row, pitchSignature: new Int8Array(row.pitchSignature) }));
}

async function listSettingsInRange(
  transaction: DatabaseTransaction,
  { afterId, lastId }: IdRange,
): Promise<IndexedSetting[]> {
  const settings: IndexedSetting[] = [];
  let page: IndexedSetting[];
  do {
    page = await listSettingsPage(transaction, {
      afterId: settings.at(-1)?.settingId ?? afterId,
      lastId,
    });
    settings.push(...page);
  } while (page.length === PAGE_ROW_COUNT);
  return settings;
}

/** Returns every setting that has a pitch signature. */
export async function listIndexedSettings(database: Database): Promise<IndexedSetting[]> {
  const settingsByRange = ID_RANGES.map((range) =>
    runTransactionAsUser(database, null, (transaction) => listSettingsInRange(transaction, range)),
  );
  return (await Promise.all(settingsByRange)).flat();
}

/** Adds each candidate's tune and setting. Omits a setting deleted since the index was built. */
export async function listTuneCandidates(
  transaction: DatabaseTransaction,
  candidates: MatchCandidate[],
): Promise<TuneCandidate[]> {
  if (candidates.length === 0) return [];
  const rows = await transaction
    .selectFrom('settings')
    .innerJoin('tunes', 'tunes.id', 'settings.tuneId')
    .select([
      'settings.id',
      'archiveSettingId',
      'settings.key',
      'settings.meter',
      'abc',
      'submittedBy',
    ])
    .select(['tuneId', 'archiveTuneId', 'name', 'type', 'tunes.key as tuneKey'])
    .where(
      'settings.id',
      'in',
      candidates.map(({ settingId }) => settingId),
    )
    .execute();

  return candidates.flatMap(({ settingId, confidence }) => {
    const row = rows.find(({ id }) => id === settingId);
    if (!row) return [];
    const { tuneId, archiveTuneId, name, type, tuneKey, ...setting } = row;
    const tune = { id: tuneId, archiveTuneId, name, type, key: tuneKey };
    return [{ tuneId, settingId, confidence, tune, setting }];
  });
}
