import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import type { Endpoint, EndpointInput } from '@tune-tracker/core/api/endpoint.ts';
import {
  getSessionEndpoint,
  type Session,
  type sessionSchema,
} from '@tune-tracker/core/api/sessions.ts';
import { useApiClient } from '../../api/api-context.tsx';
import { getQueryKey, invalidateEndpoints } from '../../api/queries.ts';
import { showErrorToast } from '../../components/toast.tsx';
import { SESSION_LIST_ENDPOINTS } from './session-queries.ts';

/** For a write that answers with the session: caches the answer, or shows the error as a toast. */
export function useSessionMutation<
  Definition extends Endpoint & { response: typeof sessionSchema },
>(endpoint: Definition): UseMutationResult<Session, Error, EndpointInput<Definition>> {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  return useMutation<Session, Error, EndpointInput<Definition>>({
    mutationFn: (input) => apiClient.sendRequest(endpoint, input),
    onSuccess(session) {
      const params = { sessionId: session.id };
      queryClient.setQueryData(getQueryKey(apiClient, getSessionEndpoint, { params }), session);
      void invalidateEndpoints(queryClient, SESSION_LIST_ENDPOINTS);
    },
    onError: showErrorToast,
  });
}
