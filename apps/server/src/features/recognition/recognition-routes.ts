import { matchTuneEndpoint } from '@tune-tracker/core/api/recognition.ts';
import { selectDisplayedCandidates } from '@tune-tracker/core/recognition/candidates.ts';
import { ATTEMPT_SECONDS } from '@tune-tracker/core/recognition/stop-rule.ts';
import type { FastifyInstance } from 'fastify';
import { registerEndpoint } from '../../http/register-endpoint.ts';
import type { ServerContext } from '../../server-context.ts';
import { listTuneCandidates } from './recognition-repository.ts';

/** Holds the largest features that the schema accepts. */
const BODY_LIMIT_BYTES = 128 * 1024;
/** A whole session shares the pub's IP address. */
const PLAYERS_PER_ADDRESS = 40;
const RECORDINGS_PER_PLAYER_MINUTE = 3;
export const MATCHES_PER_MINUTE =
  PLAYERS_PER_ADDRESS * RECORDINGS_PER_PLAYER_MINUTE * ATTEMPT_SECONDS.length;

export function registerRecognitionRoutes(
  server: FastifyInstance,
  { matcher, reader, notifications }: ServerContext,
): void {
  matcher.on('failure', (error) => server.log.error({ err: error }, 'Matcher failed'));
  notifications.onNotification('catalog_changed', () => matcher.invalidateIndex());
  notifications.onReconnect(() => matcher.invalidateIndex());
  // The first build began before this process received notifications.
  matcher.invalidateIndex();
  server.addHook('onClose', () => matcher.close());

  registerEndpoint(
    server,
    matchTuneEndpoint,
    async ({ body }) => {
      const matches = selectDisplayedCandidates(await matcher.matchFeatures(body));
      const candidates = await reader.readAsGuest((connection) =>
        listTuneCandidates(connection, matches),
      );
      return { candidates };
    },
    {
      bodyLimit: BODY_LIMIT_BYTES,
      config: { rateLimit: { max: MATCHES_PER_MINUTE, timeWindow: '1 minute' } },
    },
  );
}
