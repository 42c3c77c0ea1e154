import {
  getSessionEndpoint,
  listOwnSessionsEndpoint,
  listRegularsEndpoint,
  saveSessionEndpoint,
  searchSessionsEndpoint,
  setDateCancelledEndpoint,
  setSessionArchivedEndpoint,
} from '@tune-tracker/core/api/sessions.ts';
import type { FastifyInstance } from 'fastify';
import { runTransactionAsUser } from '../../database/transactions.ts';
import { registerEndpoint } from '../../http/register-endpoint.ts';
import type { ServerContext } from '../../server-context.ts';
import { listRegulars } from './regular-repository.ts';
import { getSessionRow, listOwnSessionRows } from './session-repository.ts';
import {
  addOccurrences,
  saveSession,
  searchSessions,
  setDateCancelled,
  setSessionArchived,
} from './session-service.ts';

function registerReadRoutes(server: FastifyInstance, { reader, clock }: ServerContext): void {
  registerEndpoint(server, searchSessionsEndpoint, ({ query }) =>
    reader.readAsGuest((connection) => searchSessions(connection, query, clock.getNow())),
  );

  registerEndpoint(server, listOwnSessionsEndpoint, async ({ userId }) => {
    const rows = await reader.readAsGuest((connection) => listOwnSessionRows(connection, userId));
    return { sessions: rows.map((row) => addOccurrences(row, clock.getNow())) };
  });

  registerEndpoint(server, getSessionEndpoint, async ({ params }) => {
    const row = await reader.readAsGuest((connection) =>
      getSessionRow(connection, params.sessionId),
    );
    return addOccurrences(row, clock.getNow());
  });

  registerEndpoint(server, listRegularsEndpoint, ({ params, query }) =>
    reader.readAsGuest((connection) => listRegulars(connection, params.sessionId, query.cursor)),
  );
}

function registerWriteRoutes(server: FastifyInstance, { database, clock }: ServerContext): void {
  registerEndpoint(server, saveSessionEndpoint, async ({ userId, params, body }) => {
    const now = clock.getNow();
    const row = await runTransactionAsUser(database, userId, (transaction) =>
      saveSession(transaction, { ...params, userId, now }, body),
    );
    return addOccurrences(row, now);
  });

  registerEndpoint(server, setSessionArchivedEndpoint, async ({ userId, params, body }) => {
    const row = await runTransactionAsUser(database, userId, (transaction) =>
      setSessionArchived(transaction, params.sessionId, body.archived),
    );
    return addOccurrences(row, clock.getNow());
  });

  registerEndpoint(server, setDateCancelledEndpoint, async ({ userId, params, body }) => {
    const now = clock.getNow();
    const row = await runTransactionAsUser(database, userId, (transaction) =>
      setDateCancelled(transaction, { ...params, ...body }, now),
    );
    return addOccurrences(row, now);
  });
}

export function registerSessionRoutes(server: FastifyInstance, context: ServerContext): void {
  registerReadRoutes(server, context);
  registerWriteRoutes(server, context);
}
