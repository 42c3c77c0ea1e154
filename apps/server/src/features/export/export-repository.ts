import { EXPORT_PAGE_SIZE, type OwnEntry, type OwnSetting } from '@tune-tracker/core/api/export.ts';
import { sql } from 'kysely';
import type { DatabaseTransaction } from '../../database/connection.ts';
import { buildPage, parseCursor } from '../../database/pagination.ts';

interface ExportPage<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** Empty sets are not displayed, so they take no number. */
const SET_NUMBER = sql<number>`(
  select count(*) from sets earlier
  where earlier.night_id = sets.night_id
    and (earlier.created_at, earlier.position) <= (sets.created_at, sets.position)
    and exists (select from set_tunes entry where entry.set_id = earlier.id)
)`;

export async function listOwnEntries(
  transaction: DatabaseTransaction,
  userId: string,
  cursor: string | undefined,
): Promise<ExportPage<OwnEntry>> {
  let query = transaction
    .selectFrom('setTunes')
    .innerJoin('sets', 'sets.id', 'setTunes.setId')
    .innerJoin('nights', 'nights.id', 'sets.nightId')
    .innerJoin('sessions', 'sessions.id', 'nights.sessionId')
    .leftJoin('tunes', 'tunes.id', 'setTunes.tuneId')
    .select((expression) => [
      'setTunes.id',
      'nights.date',
      'setTunes.loggedAt',
      'sessions.name as sessionName',
      'sessions.venueName',
      SET_NUMBER.as('setNumber'),
      expression.fn.coalesce('tunes.name', 'setTunes.typedName').as('tuneName'),
      'tunes.type as tuneType',
      'tunes.archiveTuneId',
    ])
    .where('setTunes.loggedBy', '=', userId)
    .orderBy('setTunes.loggedAt')
    .orderBy('setTunes.id')
    .limit(EXPORT_PAGE_SIZE + 1);
  if (cursor !== undefined) {
    const { instant, id } = parseCursor(cursor);
    query = query.where(sql<boolean>`(set_tunes.logged_at, set_tunes.id) > (${instant}, ${id})`);
  }

  const { pageRows, nextCursor } = buildPage(await query.execute(), EXPORT_PAGE_SIZE, (row) => ({
    instant: row.loggedAt,
    id: row.id,
  }));
  return {
    items: pageRows.map((row) => ({ ...row, loggedAt: row.loggedAt.toISOString() })),
    nextCursor,
  };
}

export async function listOwnSettings(
  transaction: DatabaseTransaction,
  userId: string,
  cursor: string | undefined,
): Promise<ExportPage<OwnSetting>> {
  // Sorting before the joins lets PostgreSQL stop at the end of the page.
  const sortedUserTunes = transaction
    .selectFrom('userTunes')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('addedAt')
    .orderBy('tuneId');
  let query = transaction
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
    .orderBy('addedAt')
    .orderBy('userTunes.tuneId')
    .limit(EXPORT_PAGE_SIZE + 1);
  if (cursor !== undefined) {
    const { instant, id } = parseCursor(cursor);
    query = query.where(sql<boolean>`(added_at, user_tunes.tune_id) > (${instant}, ${id})`);
  }

  const { pageRows, nextCursor } = buildPage(await query.execute(), EXPORT_PAGE_SIZE, (row) => ({
    instant: row.addedAt,
    id: row.tuneId,
  }));
  const items = pageRows.map(({ tuneId, addedAt, archiveTuneId, name, type, ...setting }) => ({
    tune: { archiveTuneId, name, type },
    setting,
  }));
  return { items, nextCursor };
}
