import {
  getLearnNextEndpoint,
  getPlayCountsEndpoint,
  getRepertoireEndpoint,
  getTuneStatisticsEndpoint,
  listCoverageEndpoint,
  listSessionTunesEndpoint,
} from '@tune-tracker/core/api/insights.ts';
import type { FastifyInstance } from 'fastify';
import { registerEndpoint } from '../../http/register-endpoint.ts';
import type { ServerContext } from '../../server-context.ts';
import { getLearnNext, listCoverage } from './coverage-repository.ts';
import { get12MonthCutoffDate } from './periods.ts';
import { listRepertoire, listSessionTunes } from './session-tunes-repository.ts';
import { getPlayCountByTuneId } from './tune-statistics-repository.ts';
import { getTuneStatistics } from './tune-statistics-service.ts';

/** A session that does not exist has no plays, so these routes give it an empty result. */
export function registerInsightRoutes(
  server: FastifyInstance,
  { reader, clock }: ServerContext,
): void {
  registerEndpoint(server, getTuneStatisticsEndpoint, ({ userId, params }) =>
    reader.readAsGuest((connection) =>
      getTuneStatistics(connection, { ...params, userId }, clock.getNow()),
    ),
  );

  registerEndpoint(server, getPlayCountsEndpoint, async ({ userId }) => ({
    playCountByTuneId: await reader.readAsUser(userId, (connection) =>
      getPlayCountByTuneId(connection, userId),
    ),
  }));

  registerEndpoint(server, listSessionTunesEndpoint, ({ params, query }) =>
    reader.readAsGuest((connection) =>
      listSessionTunes(connection, params.sessionId, query.offset),
    ),
  );

  registerEndpoint(server, getRepertoireEndpoint, ({ params }) =>
    reader.readAsGuest(async (connection) => ({
      tunes: await listRepertoire(connection, params.sessionId),
    })),
  );

  registerEndpoint(server, listCoverageEndpoint, ({ userId, query }) =>
    reader.readAsUser(userId, async (connection) => ({
      sessions: await listCoverage(
        connection,
        query.sessionIds,
        get12MonthCutoffDate(clock.getNow()),
      ),
    })),
  );

  registerEndpoint(server, getLearnNextEndpoint, ({ userId, query }) =>
    reader.readAsUser(userId, (connection) =>
      getLearnNext(connection, { ...query, userId }, get12MonthCutoffDate(clock.getNow())),
    ),
  );
}
