import {
  downloadLibraryTunesEndpoint,
  getPersonalManifestEndpoint,
  getPopularManifestEndpoint,
  type Manifest,
} from '@tune-tracker/core/api/tune-library.ts';
import type { FastifyInstance } from 'fastify';
import { runTransactionAsUser } from '../../database/transactions.ts';
import { registerEndpoint } from '../../http/register-endpoint.ts';
import type { ServerContext } from '../../server-context.ts';
import { getPersonalManifest, getPopularManifest } from './manifests.ts';
import { listLibraryTunes } from './tune-library-repository.ts';

function buildManifestResponse(manifest: Manifest, knownVersion: string | undefined) {
  return { manifest: manifest.version === knownVersion ? null : manifest };
}

export function registerTuneLibraryRoutes(
  server: FastifyInstance,
  { database }: ServerContext,
): void {
  registerEndpoint(server, getPopularManifestEndpoint, async ({ userId, query }) => {
    const manifest = await runTransactionAsUser(database, userId, getPopularManifest);
    return buildManifestResponse(manifest, query.knownVersion);
  });

  registerEndpoint(server, getPersonalManifestEndpoint, async ({ userId, query }) => {
    const manifest = await runTransactionAsUser(database, userId, (transaction) =>
      getPersonalManifest(transaction, userId),
    );
    return buildManifestResponse(manifest, query.knownVersion);
  });

  registerEndpoint(server, downloadLibraryTunesEndpoint, ({ userId, body }) =>
    runTransactionAsUser(database, userId, async (transaction) => ({
      tunes: await listLibraryTunes(transaction, body.selections),
    })),
  );
}
