import type { TuneCandidate } from '@tune-tracker/core/api/recognition.ts';
import type { MatchCandidate } from '@tune-tracker/core/recognition/candidates.ts';
import type { IndexedSetting } from '@tune-tracker/core/recognition/tune-index.ts';
import { sql, type NotNull } from 'kysely';
import type { DatabaseTransaction } from '../../database/connection.ts';

/** Bounds the memory that unpacked rows take while the index is rebuilt. */
const PAGE_ROW_COUNT = 1_000;

async function listIndexedSettingsAfter(
  transaction: DatabaseTransaction,
  settingId: string | undefined,
): Promise<IndexedSetting[]> {
  let query = transaction
    .selectFrom('settings')
    .select(['id as settingId', 'tuneId', 'firstPitch'])
    // JSON.parse is several times faster than pg's array parser.
    .select(sql<number[]>`to_json(pitch_signature)`.as('pitchSignature'))
    .where('firstPitch', 'is not', null)
    .$narrowType<{ firstPitch: NotNull }>()
    .orderBy('id')
    .limit(PAGE_ROW_COUNT);
  if (settingId !== undefined) query = query.where('id', '>', settingId);
  const rows = await query.execute();
  return rows.map((row) => ({ ...row, pitchSignature: new Int8Array(row.pitchSignature) }));
}

/** Returns every setting that has a pitch signature. */
export async function listIndexedSettings(
  transaction: DatabaseTransaction,
): Promise<IndexedSetting[]> {
  const settings: IndexedSetting[] = [];
  let page: IndexedSetting[];
  do {
    page = await listIndexedSettingsAfter(transaction, settings.at(-1)?.settingId);
    settings.push(...page);
  } while (page.length === PAGE_ROW_COUNT);
  return settings;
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
