import {
  downloadLibraryTunesEndpoint,
  getPersonalManifestEndpoint,
  getPopularManifestEndpoint,
  type Manifest,
} from '@tune-tracker/core/api/tune-library.ts';
import type { FastifyInstance } from 'fastify';
import { registerEndpoint } from '../../http/register-endpoint.ts';
import type { ServerContext } from '../../server-context.ts';
import { getPersonalManifest, getPopularManifest } from './manifests.ts';
import { listLibraryTunes } from './tune-library-repository.ts';

function buildManifestResponse(manifest: Manifest, knownVersion: string | undefined) {
  return { manifest: manifest.version === knownVersion ? null : manifest };
}

export function registerTuneLibraryRoutes(
  server: FastifyInstance,
  { reader }: ServerContext,
): void {
  registerEndpoint(server, getPopularManifestEndpoint, async ({ query }) => {
    const manifest = await reader.readAsGuest(getPopularManifest);
    return buildManifestResponse(manifest, query.knownVersion);
  });

  registerEndpoint(server, getPersonalManifestEndpoint, async ({ userId, query }) => {
    const manifest = await reader.readAsUser(userId, (connection) =>
      getPersonalManifest(connection, userId),
    );
    return buildManifestResponse(manifest, query.knownVersion);
  });

  registerEndpoint(server, downloadLibraryTunesEndpoint, ({ body }) =>
    reader.readAsGuest(async (connection) => ({
      tunes: await listLibraryTunes(connection, body.selections),
    })),
  );
}
