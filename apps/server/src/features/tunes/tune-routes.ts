import { ApiError } from '@tune-tracker/core/api/errors.ts';
import { getTuneEndpoint, searchTunesEndpoint } from '@tune-tracker/core/api/tunes.ts';
import { isGoodMatch } from '@tune-tracker/core/tunes/tune-search-index.ts';
import type { FastifyInstance } from 'fastify';
import { runTransactionAsUser } from '../../database/transactions.ts';
import { registerEndpoint } from '../../http/register-endpoint.ts';
import type { ServerContext } from '../../server-context.ts';
import { CatalogSearch } from './catalog-search.ts';
import { findTune } from './tune-repository.ts';

export async function registerTuneRoutes(
  server: FastifyInstance,
  { database }: ServerContext,
): Promise<void> {
  const catalogSearch = new CatalogSearch(database);
  await catalogSearch.refreshIndex();

  registerEndpoint(server, searchTunesEndpoint, async ({ query, userId }) => {
    const matches = await catalogSearch.searchTunes(query.query, userId);
    return {
      tunes: matches.map(({ tune, matchedAlias }) => ({ ...tune, matchedAlias })),
      hasGoodMatch: matches.some(isGoodMatch),
    };
  });

  registerEndpoint(server, getTuneEndpoint, async ({ params: { tuneId }, userId }) => {
    const tune = await runTransactionAsUser(database, userId, (transaction) =>
      findTune(transaction, tuneId),
    );
    if (!tune) throw new ApiError('TUNE_NOT_FOUND', `Unknown tune: tuneId=${tuneId}`);
    return tune;
  });
}
