import type { User } from '@tune-tracker/core/api/accounts.ts';
import { credentialsSchema, type Credentials } from '@tune-tracker/core/api/auth.ts';
import type { StoredFormat } from '../../storage/stored-value.ts';

/** Kept in secure storage. */
export const CREDENTIALS_FORMAT: StoredFormat<Credentials> = {
  key: 'credentials',
  version: 1,
  schema: credentialsSchema,
};

export interface SignInRequest {
  /** A sentence for the sheet, such as "Sign in to save The Kesh as Learning." */
  reason?: string;
  onSignedIn?: () => void;
}

export interface AccountState {
  credentials: Credentials | null;
  /** The server answered UNAUTHENTICATED. The user stays signed in, so their queues are kept. */
  isAuthTokenExpired: boolean;
  /** Set while the sign-in sheet is open. */
  signInRequest: SignInRequest | null;
  /** The request that led to the last sign-in. */
  fulfilledRequest: SignInRequest | null;
  /** Set from an account's deletion until its data has been erased from the phone. */
  deletedUserId: string | null;
}

export interface AuthTokenRejection {
  authToken: string | null;
  isWrite: boolean;
}

export type AccountEvent =
  | { type: 'signInOpened'; request: SignInRequest }
  | { type: 'signInClosed' }
  | { type: 'signedIn'; credentials: Credentials }
  | { type: 'signedOut' }
  | { type: 'userUpdated'; user: User }
  | { type: 'userDeleted'; userId: string }
  | { type: 'userErased' }
  | ({ type: 'authTokenRejected' } & AuthTokenRejection);

export function createAccountState(credentials: Credentials | null): AccountState {
  return {
    credentials,
    isAuthTokenExpired: false,
    signInRequest: null,
    fulfilledRequest: null,
    deletedUserId: null,
  };
}

export function reduceAccountState(state: AccountState, event: AccountEvent): AccountState {
  switch (event.type) {
    case 'signInOpened':
      return { ...state, signInRequest: event.request };
    case 'signInClosed':
      return { ...state, signInRequest: null };
    case 'signedIn':
      return { ...createAccountState(event.credentials), fulfilledRequest: state.signInRequest };
    case 'signedOut':
      return createAccountState(null);
    case 'userUpdated':
      if (state.credentials?.user.id !== event.user.id) return state;
      return { ...state, credentials: { ...state.credentials, user: event.user } };
    case 'userDeleted':
      if (state.credentials === null) return { ...state, deletedUserId: event.userId };
      if (state.credentials.user.id !== event.userId) return state;
      return { ...createAccountState(null), deletedUserId: event.userId };
    case 'userErased':
      return { ...state, deletedUserId: null };
    case 'authTokenRejected':
      if (state.credentials?.authToken !== event.authToken) return state;
      // Background reads do not reopen a sheet that the user has dismissed.
      if (state.isAuthTokenExpired && !event.isWrite) return state;
      return { ...state, isAuthTokenExpired: true, signInRequest: state.signInRequest ?? {} };
  }
}
