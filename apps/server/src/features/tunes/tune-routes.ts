import {
  cacheArchiveTuneEndpoint,
  getTuneEndpoint,
  searchArchiveEndpoint,
  searchTunesEndpoint,
} from '@tune-tracker/core/api/tunes.ts';
import { straightenApostrophes } from '@tune-tracker/core/tunes/tune-name.ts';
import { isGoodMatch } from '@tune-tracker/core/tunes/tune-ranking.ts';
import type { FastifyInstance } from 'fastify';
import { registerEndpoint } from '../../http/register-endpoint.ts';
import type { ServerContext } from '../../server-context.ts';
import { ARCHIVE_ROUTE_OPTIONS } from './archive-route-options.ts';
import { CatalogSearch } from './catalog-search.ts';
import { getArchiveTune, getTune } from './tune-service.ts';

export async function registerTuneRoutes(
  server: FastifyInstance,
  context: ServerContext,
): Promise<void> {
  const catalogSearch = new CatalogSearch(context.reader);
  await catalogSearch.refreshIndex();
  // Without this, the first search after an import would wait for the indexing.
  context.notifications.onNotification('catalog_changed', () => {
    catalogSearch.refreshIndex().catch((error: unknown) => {
      server.log.warn({ err: error }, 'Could not refresh the search index');
    });
  });

  registerEndpoint(server, searchTunesEndpoint, async ({ query: { query }, userId }) => {
    const matches = await catalogSearch.searchTunes(query, userId);
    return {
      tunes: matches.map(({ tune, matchedAlias }) => ({ ...tune, matchedAlias })),
      hasGoodMatch: matches.some(isGoodMatch),
    };
  });

  registerEndpoint(server, getTuneEndpoint, ({ params }) => getTune(context, params.tuneId));

  registerEndpoint(
    server,
    searchArchiveEndpoint,
    async ({ query: { query } }) => {
      if (query === '') return { tunes: [] };
      const tunes = await context.tuneArchive.searchTunes(straightenApostrophes(query), {
        priority: 'interactive',
      });
      return { tunes };
    },
    ARCHIVE_ROUTE_OPTIONS,
  );

  registerEndpoint(
    server,
    cacheArchiveTuneEndpoint,
    ({ params }) => getArchiveTune(context, params.archiveTuneId),
    ARCHIVE_ROUTE_OPTIONS,
  );
}
