import { randomUUID } from 'node:crypto';
import type { User } from '@tune-tracker/core/api/accounts.ts';
import { requestSignInCodeEndpoint, signInEndpoint } from '@tune-tracker/core/api/auth.ts';
import type { Endpoint, EndpointInput, EndpointResponse } from '@tune-tracker/core/api/endpoint.ts';
import { createApiClient } from '@tune-tracker/mobile/api/api-client.ts';

export interface SignedInUser extends User {
  email: string;
  authToken: string;
}

/** Acts as another player through the HTTP API. */
export interface ServerClient {
  /** Rejects with ApiError. Without `user`, the request is a guest's. */
  callEndpoint: <Definition extends Endpoint>(
    endpoint: Definition,
    input: EndpointInput<Definition>,
    user?: SignedInUser,
  ) => Promise<EndpointResponse<Definition>>;
  /** The sign-in code that the server last sent to `email`. */
  getLastCode: (email: string) => Promise<string | undefined>;
  /** Signs in to the account of `email`, and creates it first if it does not exist. */
  signInUser: (account?: { email?: string; displayName?: string }) => Promise<SignedInUser>;
}

export function createServerClient(
  serverUrl: string,
  getLastCode: ServerClient['getLastCode'],
): ServerClient {
  const callEndpoint: ServerClient['callEndpoint'] = (endpoint, input, user) => {
    const account = { userId: user?.id ?? null, authToken: user?.authToken ?? null };
    return createApiClient({ apiUrl: serverUrl, ...account }).sendRequest(endpoint, input);
  };

  const signInUser: ServerClient['signInUser'] = async (account = {}) => {
    const { email = `${randomUUID()}@example.com`, displayName = 'Test Player' } = account;
    await callEndpoint(requestSignInCodeEndpoint, { body: { email } });
    const code = (await getLastCode(email)) ?? '';
    const result = await callEndpoint(signInEndpoint, { body: { email, code, displayName } });
    if (result.status !== 'signedIn') throw new Error(`Sign-in failed: status=${result.status}`);
    return { ...result.user, email, authToken: result.authToken };
  };

  return { callEndpoint, getLastCode, signInUser };
}
