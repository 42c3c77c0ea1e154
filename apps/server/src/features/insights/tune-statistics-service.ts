import type { TuneStatistics } from '@tune-tracker/core/api/insights.ts';
import type { Database } from '../../database/connection.ts';
import { resolveTuneId } from '../tunes/tune-repository.ts';
import { get12MonthCutoffDate, get90DayCutoffDate, listRecentMonths } from './periods.ts';
import { listAdjacentTunes, listTuneSessions } from './tune-statistics-repository.ts';

export async function getTuneStatistics(
  database: Database,
  { userId, tuneId: requestedTuneId }: { userId: string | null; tuneId: string },
  now: Date,
): Promise<TuneStatistics> {
  const tuneId = await resolveTuneId(database, requestedTuneId);
  const sessions = await listTuneSessions(database, { userId, tuneId }, get12MonthCutoffDate(now));
  const ownSessions = sessions.filter(({ isRegular }) => isRegular);
  const playDates = ownSessions.flatMap((session) => session.playDates);
  const cutoffDate = get90DayCutoffDate(now);

  // Other sessions' sets are of use only when none of the caller's plays the tune.
  const sourceSessionIds = (ownSessions.length > 0 ? ownSessions : sessions).map(({ id }) => id);
  const adjacentTunes = await listAdjacentTunes(database, tuneId, sourceSessionIds);

  return {
    playCount: ownSessions.reduce((sum, session) => sum + session.playCount, 0),
    last90DaysPlayCount: playDates.filter((date) => date > cutoffDate).length,
    months: listRecentMonths(now).map((month) => ({
      month,
      playCount: playDates.filter((date) => date.startsWith(month)).length,
    })),
    sessions,
    previousTunes: adjacentTunes.filter(({ side }) => side === 'previous'),
    nextTunes: adjacentTunes.filter(({ side }) => side === 'next'),
  };
}
