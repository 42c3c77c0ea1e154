import { randomUUID } from 'node:crypto';
import { postMutationEndpoint } from '@tune-tracker/core/api/live-log-mutations.ts';
import type { MutationDraft } from '@tune-tracker/core/live-log/local-mutation.ts';
import { getDemoTuneId } from '../server/demo/seed-demo-catalog.ts';
import type { ServerClient, SignedInUser } from './server-client.ts';

/** The server caps it at its own present. */
const FUTURE_TIME = '9999-01-01T00:00:00.000Z';

/** Sends a live-log mutation as another player's phone would. */
export async function postMutation(
  server: ServerClient,
  user: SignedInUser,
  { createdAt = FUTURE_TIME, ...draft }: MutationDraft & { createdAt?: string },
): Promise<void> {
  await server.callEndpoint(
    postMutationEndpoint,
    { body: { ...draft, clientId: randomUUID(), createdAt } },
    user,
  );
}

interface DemoEntry {
  nightId: string;
  setId: string;
  /** A demo tune's name, or null for an unknown tune. */
  name: string | null;
  createdAt?: string;
}

export function logDemoTune(
  server: ServerClient,
  user: SignedInUser,
  { name, ...fields }: DemoEntry,
): Promise<void> {
  const tuneId = name === null ? null : getDemoTuneId(name);
  return postMutation(server, user, {
    type: 'addTune',
    entryId: randomUUID(),
    tuneId,
    typedName: null,
    ...fields,
  });
}
