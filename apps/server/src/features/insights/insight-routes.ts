import {
  getLearnNextEndpoint,
  getPlayCountsEndpoint,
  getRepertoireEndpoint,
  getTuneStatisticsEndpoint,
  listCoverageEndpoint,
  listSessionTunesEndpoint,
} from '@tune-tracker/core/api/insights.ts';
import type { FastifyInstance } from 'fastify';
import { runTransactionAsUser } from '../../database/transactions.ts';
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
  { database, clock }: ServerContext,
): void {
  registerEndpoint(server, getTuneStatisticsEndpoint, ({ userId, params }) =>
    runTransactionAsUser(database, userId, (transaction) =>
      getTuneStatistics(transaction, params.tuneId, clock.getNow()),
    ),
  );

  registerEndpoint(server, getPlayCountsEndpoint, async ({ userId }) => ({
    playCountByTuneId: await runTransactionAsUser(database, userId, getPlayCountByTuneId),
  }));

  registerEndpoint(server, listSessionTunesEndpoint, ({ userId, params, query }) =>
    runTransactionAsUser(database, userId, (transaction) =>
      listSessionTunes(transaction, params.sessionId, query.offset),
    ),
  );

  registerEndpoint(server, getRepertoireEndpoint, ({ userId, params }) =>
    runTransactionAsUser(database, userId, async (transaction) => ({
      tunes: await listRepertoire(transaction, params.sessionId),
    })),
  );

  registerEndpoint(server, listCoverageEndpoint, ({ userId, query }) =>
    runTransactionAsUser(database, userId, async (transaction) => ({
      sessions: await listCoverage(
        transaction,
        query.sessionIds,
        get12MonthCutoffDate(clock.getNow()),
      ),
    })),
  );

  registerEndpoint(server, getLearnNextEndpoint, ({ userId, query }) =>
    runTransactionAsUser(database, userId, (transaction) =>
      getLearnNext(transaction, query.sessionId, get12MonthCutoffDate(clock.getNow())),
    ),
  );
}
