import { EXPORT_PAGE_SIZE, type OwnEntry, type OwnSetting } from '@tune-tracker/core/api/export.ts';
import { sql } from 'kysely';
import type { Database } from '../../database/connection.ts';
import { buildCursorCondition, buildPage } from '../../database/pagination.ts';

interface ExportPage<Item> {
  items: Item[];
  nextCursor: string | null;
}

type OwnEntryRow = Omit<OwnEntry, 'loggedAt'> & { id: string; loggedAt: Date };

export async function listOwnEntries(
  database: Database,
  userId: string,
  cursor: string | undefined,
): Promise<ExportPage<OwnEntry>> {
  const { rows } = await sql<OwnEntryRow>`
    with page as (
      select *, (select night_id from sets where id = set_id) as night_id from set_tunes
      where logged_by = ${userId} and ${buildCursorCondition(sql`(logged_at, id)`, '>', cursor)}
      order by logged_at, id limit ${sql.lit(EXPORT_PAGE_SIZE + 1)}
    ), numbered_sets as (
      select sets.id, date, sessions.name as session_name, venue_name,
        row_number() over (partition by night_id order by created_at, position) as set_number
      from nights join sessions on sessions.id = session_id join sets on night_id = nights.id,
        lateral (select count(*) = set_count as has_no_empty_set from sets where night_id = nights.id) night
      where nights.id in (select night_id from page)
        -- Empty sets are not displayed, so they take no number.
        and (has_no_empty_set or (select count(*) > 0 from set_tunes where set_id = sets.id))
    )
    select page.id, logged_at, date, session_name, venue_name, set_number,
      coalesce(tunes.name, typed_name) as tune_name, tunes.type as tune_type, archive_tune_id
    from page join numbered_sets on numbered_sets.id = set_id left join tunes on tunes.id = tune_id
    order by logged_at, page.id
  `.execute(database);

  const { pageRows, nextCursor } = buildPage(rows, EXPORT_PAGE_SIZE, (row) => ({
    instant: row.loggedAt,
    id: row.id,
  }));
  return {
    items: pageRows.map((row) => ({ ...row, loggedAt: row.loggedAt.toISOString() })),
    nextCursor,
  };
}

export async function listOwnSettings(
  database: Database,
  userId: string,
  cursor: string | undefined,
): Promise<ExportPage<OwnSetting>> {
  // Sorting before the joins lets PostgreSQL stop at the end of the page.
  const sortedUserTunes = database
    .selectFrom('userTunes')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('addedAt')
    .orderBy('tuneId');
  const rows = await database
    .selectFrom(sortedUserTunes.as('userTunes'))
    .innerJoin('tunes', 'tunes.id', 'userTunes.tuneId')
    .innerJoinLateral(
      (expression) =>
        expression
          .selectFrom('settings')
          .select(['archiveSettingId', 'settings.key', 'settings.meter', 'abc', 'submittedBy'])
          .whereRef('settings.tuneId', '=', 'userTunes.tuneId')
          .orderBy(sql`settings.id is distinct from user_tunes.preferred_setting_id`)
          .orderBy('position')
          .limit(1)
          .as('setting'),
      (join) => join.onTrue(),
    )
    .select(['userTunes.tuneId', 'addedAt', 'archiveTuneId', 'name', 'type'])
    .selectAll('setting')
    .where(buildCursorCondition(sql`(added_at, user_tunes.tune_id)`, '>', cursor))
    .orderBy('addedAt')
    .orderBy('userTunes.tuneId')
    .limit(sql.lit(EXPORT_PAGE_SIZE + 1))
    .execute();

  const { pageRows, nextCursor } = buildPage(rows, EXPORT_PAGE_SIZE, (row) => ({
    instant: row.addedAt,
    id: row.tuneId,
  }));
  const items = pageRows.map(({ tuneId, addedAt, archiveTuneId, name, type, ...setting }) => ({
    tune: { archiveTuneId, name, type },
    setting,
  }));
  return { items, nextCursor };
}
