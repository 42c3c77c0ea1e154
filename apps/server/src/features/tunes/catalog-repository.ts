import type { Setting } from '@tune-tracker/core/api/tunes.ts';
import { sql } from 'kysely';
import type { Database, DatabaseTransaction } from '../../database/connection.ts';
import type { CatalogTune, TuneListing } from './catalog-tune.ts';

export interface TuneSetting extends Setting {
  tuneId: string;
}

export interface SettingRow extends TuneSetting {
  pitchSignature: number[];
  firstPitch: number | null;
}

export async function listMergedTuneIds(database: Database, tuneIds: string[]): Promise<string[]> {
  const rows = await database
    .selectFrom('tuneMerges')
    .select('mergedTuneId')
    .where(sql<boolean>`merged_tune_id = any(${tuneIds})`)
    .execute();
  return rows.map(({ mergedTuneId }) => mergedTuneId);
}

export function listStoredSettings(
  database: Database,
  settingIds: string[],
): Promise<TuneSetting[]> {
  return database
    .selectFrom('settings')
    .select(['id', 'tuneId', 'archiveSettingId', 'key', 'meter', 'abc', 'submittedBy'])
    .where(sql<boolean>`id = any(${settingIds})`)
    .execute();
}

/** Adds the tunes that the catalogue lacks, without notation. */
export async function insertPendingTunes(
  transaction: DatabaseTransaction,
  tunes: TuneListing[],
): Promise<void> {
  await sql`
    insert into tunes (id, archive_tune_id, name, type, meter, is_notation_pending)
    select *, true
    from json_to_recordset(${JSON.stringify(tunes)})
      as input(id uuid, "archiveTuneId" integer, name text, type text, meter text)
    where not exists (select from tune_merges where merged_tune_id = input.id)
    on conflict do nothing
  `.execute(transaction);
}

export async function clearNotationPending(
  database: Database,
  archiveTuneId: number,
): Promise<void> {
  await database
    .updateTable('tunes')
    .set({ isNotationPending: false })
    .where('archiveTuneId', '=', archiveTuneId)
    .execute();
}

/** Leaves an unchanged row as it is, so that phones and search indexes do not read it again. */
export async function upsertTunes(
  transaction: DatabaseTransaction,
  tunes: CatalogTune[],
): Promise<void> {
  const rows = tunes.map(({ settings, ...row }) => row);
  const hasNewContent = sql`
    stored.is_notation_pending or (stored.name, stored.type, stored.meter, stored.aliases)
      <> (excluded.name, excluded.type, excluded.meter, excluded.aliases)
  `;
  await sql`
    insert into tunes as stored (id, archive_tune_id, name, type, meter, aliases, popularity)
    select id, "archiveTuneId", input.name, input.type, input.meter,
      coalesce(input.aliases, tunes.aliases, '{}'), coalesce(input.popularity, tunes.popularity, 0)
    from json_to_recordset(${JSON.stringify(rows)}) as input(
      id uuid, "archiveTuneId" integer, name text, type text, meter text, aliases text[],
      popularity integer
    )
    left join tunes using (id)
    on conflict (id) do update set
      name = excluded.name,
      type = excluded.type,
      meter = excluded.meter,
      aliases = excluded.aliases,
      popularity = excluded.popularity,
      is_notation_pending = false,
      updated_at = case when ${hasNewContent} then clock_timestamp() else stored.updated_at end,
      revision = default
    where ${hasNewContent} or stored.popularity <> excluded.popularity
  `.execute(transaction);
}

/** Updates the columns of `tuneIds` that follow from their settings. */
export async function markSettingsChanged(
  transaction: DatabaseTransaction,
  tuneIds: string[],
): Promise<void> {
  await sql`
    update tunes set
      key = (select key from settings where tune_id = tunes.id order by position limit 1),
      updated_at = clock_timestamp(),
      revision = default
    where id = any(${tuneIds})
  `.execute(transaction);
}

/** A setting keeps its position. One that is new to its tune goes after the others. */
export async function upsertSettings(
  transaction: DatabaseTransaction,
  settings: SettingRow[],
): Promise<void> {
  const rows = settings.map((setting, inputIndex) => ({ ...setting, inputIndex }));
  const formerSettings = await listStoredSettings(
    transaction,
    settings.map(({ id }) => id),
  );
  await sql`
    insert into settings as stored (
      id, tune_id, archive_setting_id, key, meter, abc, submitted_by, pitch_signature, first_pitch,
      position
    )
    select id, "tuneId", "archiveSettingId", key, meter, abc, "submittedBy", "pitchSignature",
      "firstPitch",
      (select coalesce(max(position), -1) from settings where tune_id = "tuneId")
        + row_number() over (partition by "tuneId" order by "inputIndex")
    from json_to_recordset(${JSON.stringify(rows)}) as input(
      id uuid, "tuneId" uuid, "archiveSettingId" integer, key text, meter text, abc text,
      "submittedBy" text, "pitchSignature" smallint[], "firstPitch" smallint, "inputIndex" integer
    )
    on conflict (id) do update set
      tune_id = excluded.tune_id,
      key = excluded.key,
      meter = excluded.meter,
      abc = excluded.abc,
      submitted_by = excluded.submitted_by,
      pitch_signature = excluded.pitch_signature,
      first_pitch = excluded.first_pitch,
      position =
        case when stored.tune_id = excluded.tune_id then stored.position else excluded.position end
  `.execute(transaction);
  // A setting that moves changes its former tune too.
  const tuneIds = [...formerSettings, ...settings].map(({ tuneId }) => tuneId);
  await markSettingsChanged(transaction, tuneIds);
}
