import type { User } from '@tune-tracker/core/api/accounts.ts';
import type { Credentials } from '@tune-tracker/core/api/auth.ts';
import {
  createContext,
  useEffect,
  useMemo,
  useReducer,
  useRef,
  type Dispatch,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useAdapters } from '../../adapters/adapters-context.tsx';
import { useRequiredContext } from '../../hooks/use-required-context.ts';
import { writeStoredValue } from '../../storage/stored-value.ts';
import {
  createAccountState,
  CREDENTIALS_FORMAT,
  reduceAccountState,
  type AccountEvent,
  type AuthTokenRejection,
  type SignInRequest,
} from './account-state.ts';

interface AccountActions {
  openSignIn: (request?: SignInRequest) => void;
  closeSignIn: () => void;
  setCredentials: (credentials: Credentials) => void;
  clearCredentials: () => void;
  setUser: (user: User) => void;
  reportExpiredAuthToken: (rejection: AuthTokenRejection) => void;
  reportDeletedUser: (userId: string) => void;
  reportErasedUser: () => void;
}

interface Account extends AccountActions {
  /** Null for a guest. */
  user: User | null;
  authToken: string | null;
  isAuthTokenExpired: boolean;
  signInRequest: SignInRequest | null;
  deletedUserId: string | null;
}

const AccountContext = createContext<Account | null>(null);

function createAccountActions(dispatch: Dispatch<AccountEvent>): AccountActions {
  return {
    openSignIn: (request = {}) => dispatch({ type: 'signInOpened', request }),
    closeSignIn: () => dispatch({ type: 'signInClosed' }),
    setCredentials: (credentials) => dispatch({ type: 'signedIn', credentials }),
    clearCredentials: () => dispatch({ type: 'signedOut' }),
    setUser: (user) => dispatch({ type: 'userUpdated', user }),
    reportExpiredAuthToken: (rejection) => dispatch({ type: 'authTokenRejected', ...rejection }),
    reportDeletedUser: (userId) => dispatch({ type: 'userDeleted', userId }),
    reportErasedUser: () => dispatch({ type: 'userErased' }),
  };
}

interface AccountProviderProps {
  initialCredentials: Credentials | null;
  children: ReactNode;
}

export function AccountProvider({
  initialCredentials,
  children,
}: AccountProviderProps): ReactElement {
  const { secureStorage, monitoring } = useAdapters();
  const [state, dispatch] = useReducer(reduceAccountState, initialCredentials, createAccountState);
  const { credentials, isAuthTokenExpired, signInRequest, fulfilledRequest, deletedUserId } = state;

  // Only changes are written, so credentials that could not be read at start are not deleted.
  const storedCredentials = useRef(initialCredentials);
  useEffect(() => {
    if (credentials === storedCredentials.current) return;
    // The authToken is removed last, so that the next start repeats an interrupted erasure.
    if (deletedUserId !== null) return;
    storedCredentials.current = credentials;
    const write = credentials
      ? writeStoredValue(secureStorage, CREDENTIALS_FORMAT, credentials)
      : secureStorage.removeItem(CREDENTIALS_FORMAT.key);
    write.catch(monitoring.captureError);
  }, [credentials, deletedUserId, secureStorage, monitoring]);

  // A parent's effects run after its children's, so the action finds the user's queues started.
  useEffect(() => {
    fulfilledRequest?.onSignedIn?.();
  }, [fulfilledRequest]);

  const actions = useMemo(() => createAccountActions(dispatch), []);
  const account = useMemo(
    () => ({
      ...actions,
      user: credentials?.user ?? null,
      authToken: credentials?.authToken ?? null,
      isAuthTokenExpired,
      signInRequest,
      deletedUserId,
    }),
    [actions, credentials, isAuthTokenExpired, signInRequest, deletedUserId],
  );
  return <AccountContext value={account}>{children}</AccountContext>;
}

export function useAccount(): Account {
  return useRequiredContext(AccountContext, 'AccountProvider');
}
