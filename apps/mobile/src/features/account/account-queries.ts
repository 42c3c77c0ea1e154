import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import {
  deleteAccountEndpoint,
  getAccountEndpoint,
  updateAccountEndpoint,
  type User,
  type UserChanges,
} from '@tune-tracker/core/api/accounts.ts';
import { signOutEndpoint } from '@tune-tracker/core/api/auth.ts';
import { useEffect } from 'react';
import { useApiClient } from '../../api/api-context.tsx';
import { invalidateEndpoints, TRANSIENT_QUERY_OPTIONS, useApiQuery } from '../../api/queries.ts';
import { showErrorToast } from '../../components/toast.tsx';
import { useAccount } from './account-context.tsx';

/** Updates the phone's copy of the user, which a sync or another phone may have changed. */
export function useUserRefresh(): void {
  const { setUser } = useAccount();
  const { data: user } = useApiQuery(getAccountEndpoint, {}, TRANSIENT_QUERY_OPTIONS);
  useEffect(() => {
    if (user !== undefined) setUser(user);
  }, [user, setUser]);
}

export function useUpdateUserMutation(): UseMutationResult<User, Error, UserChanges> {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const { setUser } = useAccount();
  return useMutation({
    mutationFn: (changes: UserChanges) =>
      apiClient.sendRequest(updateAccountEndpoint, { body: changes }),
    onSuccess(user, changes) {
      setUser(user);
      // Cached nights and lists of regulars hold the previous name.
      if (changes.displayName !== undefined) void queryClient.invalidateQueries();
    },
  });
}

export function useDeleteAccountMutation(userId: string): UseMutationResult<unknown, Error, void> {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const { reportDeletedUser } = useAccount();
  return useMutation({
    mutationFn: () => apiClient.sendRequest(deleteAccountEndpoint, {}),
    onSuccess: () => reportDeletedUser(userId),
    onError(error) {
      showErrorToast(error);
      // If only the response was lost, this refetch gets ACCOUNT_DELETED once the phone is online.
      void invalidateEndpoints(queryClient, [getAccountEndpoint]);
    },
  });
}

/** Also signs out when the server is unreachable. The discarded authToken then expires unused. */
export function useSignOut(): () => void {
  const apiClient = useApiClient();
  const { clearCredentials } = useAccount();
  return () => {
    clearCredentials();
    apiClient.sendRequest(signOutEndpoint, {}).catch(() => undefined);
  };
}
