import type { EndpointResponse } from '@tune-tracker/core/api/endpoint.ts';
import { ApiError } from '@tune-tracker/core/api/errors.ts';
import {
  MAX_RADIUS_KM,
  NEARBY_SESSION_LIMIT,
  type searchSessionsEndpoint,
  type Session,
  type SessionFields,
} from '@tune-tracker/core/api/sessions.ts';
import type { Position } from '@tune-tracker/core/geography/position.ts';
import { listUpcomingOccurrences } from '@tune-tracker/core/schedule/occurrences.ts';
import { IANAZone } from 'luxon';
import type { Database, DatabaseTransaction } from '../../database/connection.ts';
import { updateSessionVenue } from '../places/session-venues.ts';
import { listNearestSessionRows } from './radius-search.ts';
import { insertRegular } from './regular-repository.ts';
import {
  insertSession,
  lockOwnSession,
  updateSession,
  type SessionRow,
} from './session-repository.ts';

export function addOccurrences<Row extends SessionRow>(row: Row, now: Date): Row & Session {
  if (row.archived) return { ...row, occurrences: [], cancelledDates: [] };
  return { ...row, ...listUpcomingOccurrences(row, now) };
}

export async function searchSessions(
  database: Database,
  { radiusKm, ...center }: Position & { radiusKm: number },
  now: Date,
): Promise<EndpointResponse<typeof searchSessionsEndpoint>> {
  const rows = await listNearestSessionRows(database, center, {
    radiusKm,
    limit: NEARBY_SESSION_LIMIT + 1,
  });
  const isWidestRadiusEmpty = rows.length === 0 && radiusKm === MAX_RADIUS_KM;
  const [nearestRow] = isWidestRadiusEmpty
    ? await listNearestSessionRows(database, center, { radiusKm: Infinity, limit: 1 })
    : [];
  return {
    sessions: rows.slice(0, NEARBY_SESSION_LIMIT).map((row) => addOccurrences(row, now)),
    isTruncated: rows.length > NEARBY_SESSION_LIMIT,
    nearestSession: nearestRow ? addOccurrences(nearestRow, now) : null,
  };
}

function replaceEmptyWithNull(text: string | null): string | null {
  return text === '' ? null : text;
}

/** Removes duplicates, empty text, and the values that `fields.frequency` does not use. */
function normalizeFields(fields: SessionFields): SessionFields {
  const { frequency } = fields;
  return {
    ...fields,
    weekdays: frequency === 'other' ? [] : [...new Set(fields.weekdays)],
    weeksOfMonth: frequency === 'monthly_weeks' ? [...new Set(fields.weeksOfMonth)] : [],
    anchorDate: frequency === 'fortnightly' ? fields.anchorDate : null,
    note: frequency === 'other' ? fields.note : null,
    address: replaceEmptyWithNull(fields.address),
    description: replaceEmptyWithNull(fields.description),
  };
}

/** Creates the session with `userId` as its first regular, or updates it if it exists. */
export async function saveSession(
  transaction: DatabaseTransaction,
  { sessionId, userId, now }: { sessionId: string; userId: string; now: Date },
  fields: SessionFields,
): Promise<SessionRow> {
  if (!IANAZone.isValidZone(fields.timezone)) {
    throw new ApiError('INVALID_REQUEST', `Unknown time zone: timezone=${fields.timezone}`);
  }
  const values = normalizeFields(fields);
  let row = await insertSession(transaction, { ...values, id: sessionId, createdBy: userId });
  if (row === undefined) {
    await lockOwnSession(transaction, sessionId);
    row = await updateSession(transaction, sessionId, values);
  } else {
    await insertRegular(transaction, { sessionId, userId, joinedAt: now });
  }
  await updateSessionVenue(transaction, row);
  return row;
}

export async function setSessionArchived(
  transaction: DatabaseTransaction,
  sessionId: string,
  archived: boolean,
): Promise<SessionRow> {
  await lockOwnSession(transaction, sessionId);
  const row = await updateSession(transaction, sessionId, { archived });
  await updateSessionVenue(transaction, row);
  return row;
}

/** Also drops the past dates from `cancelledDates`. */
export async function setDateCancelled(
  transaction: DatabaseTransaction,
  { sessionId, date, isCancelled }: { sessionId: string; date: string; isCancelled: boolean },
  now: Date,
): Promise<SessionRow> {
  const row = await lockOwnSession(transaction, sessionId);
  const upcoming = listUpcomingOccurrences(row, now);
  const upcomingDates = [
    ...upcoming.cancelledDates,
    ...upcoming.occurrences.map((occurrence) => occurrence.date),
  ].sort();
  if (!upcomingDates.includes(date)) {
    throw new ApiError(
      'INVALID_REQUEST',
      `Not an upcoming date of the session: sessionId=${sessionId}, date=${date}`,
    );
  }
  const [firstUpcomingDate = date] = upcomingDates;
  const otherDates = row.cancelledDates.filter(
    (other) => other !== date && other >= firstUpcomingDate,
  );
  const cancelledDates = isCancelled ? [...otherDates, date] : otherDates;
  return updateSession(transaction, sessionId, { cancelledDates });
}
