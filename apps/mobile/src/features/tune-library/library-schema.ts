import type { Sqlite, SqliteDatabase } from '../../adapters/sqlite/sqlite.ts';

export const LIBRARY_FILE_NAME = 'tune-library.db';

/** The library only copies the server, so a file of another version is emptied and refilled. */
const LIBRARY_FORMAT_VERSION = 1;

/** Guests have the popular part only. The personal part is the user's tunes and their sessions'. */
export type LibraryPart = 'popular' | 'personal';

const CREATE_SCHEMA_SQL = `
  drop table if exists settings;
  drop table if exists tunes;
  drop table if exists manifests;
  drop table if exists metadata;

  -- One row. userId names the owner of the personal part.
  create table metadata (userId text, refreshedAt text);
  insert into metadata default values;

  create table manifests (part text primary key, version text not null, entriesJson text not null);

  -- A refresh downloads into staged rows, which no reader sees until it commits them all.
  create table tunes (
    isStaged integer not null,
    id text not null,
    revision integer not null,
    settingLimit integer not null,
    preferredSettingId text,
    archiveTuneId integer,
    name text not null,
    aliasesJson text not null,
    type text not null,
    key text,
    meter text not null,
    popularity integer not null,
    primary key (isStaged, id)
  );

  create table settings (
    isStaged integer not null,
    tuneId text not null,
    settingIndex integer not null,
    id text not null,
    archiveSettingId integer,
    key text not null,
    meter text not null,
    abc text not null,
    submittedBy text,
    pitchSignature text not null,
    firstPitch integer,
    primary key (isStaged, tuneId, settingIndex),
    foreign key (isStaged, tuneId) references tunes on update cascade on delete cascade
  );

  pragma user_version = ${LIBRARY_FORMAT_VERSION};
`;

export async function openLibraryDatabase(sqlite: Sqlite): Promise<SqliteDatabase> {
  const database = await sqlite.openDatabase(LIBRARY_FILE_NAME);
  await database.executeScript('pragma foreign_keys = on');
  const [format] = await database.selectRows<{ version: number }>(
    'select user_version as version from pragma_user_version',
  );
  if (format?.version !== LIBRARY_FORMAT_VERSION) {
    await database.runTransaction((transaction) => transaction.executeScript(CREATE_SCHEMA_SQL));
  }
  return database;
}
