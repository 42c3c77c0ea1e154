import { SERVER_TIME_HEADER } from '@tune-tracker/core/api/common.ts';
import type { Endpoint, EndpointInput, EndpointResponse } from '@tune-tracker/core/api/endpoint.ts';
import { ApiError, parseErrorResponse } from '@tune-tracker/core/api/errors.ts';
import { buildRequestPath } from '@tune-tracker/core/api/request-path.ts';
import type { ServerClock } from './server-clock.ts';

export const REQUEST_TIMEOUT_MS = 8000;

/** No response from our server: no network, a timeout, a proxy's error page or a captive portal. */
export class UnreachableError extends Error {
  override readonly name = 'UnreachableError';
}

interface RequestOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
}

type RequestInput = RequestOptions & { params?: unknown; query?: unknown; body?: unknown };

/** Bound to one authToken, so that no request can be sent under another account. */
export interface ApiClient {
  apiUrl: string;
  userId: string | null;
  authToken: string | null;
  /** Rejects with ApiError or UnreachableError, or with ZodError when the response fails its schema. */
  sendRequest: <Definition extends Endpoint>(
    endpoint: Definition,
    input: EndpointInput<Definition> & RequestOptions,
  ) => Promise<EndpointResponse<Definition>>;
}

interface ApiClientOptions extends Omit<ApiClient, 'sendRequest'> {
  serverClock?: ServerClock;
  onReachabilityChange?: (isReachable: boolean) => void;
  onApiError?: (error: ApiError, endpoint: Endpoint) => void;
}

/** Rejects unless the response came from our server and was read whole within the timeout. */
async function fetchJson(
  { apiUrl, authToken, serverClock }: ApiClientOptions,
  endpoint: Endpoint,
  { params, query, body, signal, timeoutMs = REQUEST_TIMEOUT_MS }: RequestInput,
): Promise<{ statusCode: number; json: unknown }> {
  const headers: Record<string, string> = {};
  if (authToken !== null && endpoint.access !== 'public') {
    headers.authorization = `Bearer ${authToken}`;
  }
  if (body !== undefined) headers['content-type'] = 'application/json';

  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  if (signal?.aborted) abortRequest();
  signal?.addEventListener('abort', abortRequest);
  try {
    const sentAtMs = Date.now();
    const response = await fetch(apiUrl + buildRequestPath(endpoint, { params, query }), {
      method: endpoint.method,
      headers,
      body: JSON.stringify(body),
      signal: controller.signal,
    });
    const serverTime = response.headers.get(SERVER_TIME_HEADER);
    if (serverTime === null) {
      throw new Error(`Response lacks ${SERVER_TIME_HEADER}: status=${response.status}`);
    }
    serverClock?.recordServerTime(Number(serverTime), sentAtMs);
    return { statusCode: response.status, json: await response.json() };
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const { apiUrl, userId, authToken, onReachabilityChange, onApiError } = options;
  let requestCount = 0;
  let lastReportedIndex = 0;

  /** An earlier request that settles late says nothing about the network as it is now. */
  function reportReachability(requestIndex: number, isReachable: boolean): void {
    if (requestIndex < lastReportedIndex) return;
    lastReportedIndex = requestIndex;
    onReachabilityChange?.(isReachable);
  }

  async function sendRequest<Definition extends Endpoint>(
    endpoint: Definition,
    input: RequestInput,
  ): Promise<EndpointResponse<Definition>> {
    const requestIndex = requestCount++;
    const { statusCode, json } = await fetchJson(options, endpoint, input).catch(
      (cause: unknown) => {
        if (!input.signal?.aborted) reportReachability(requestIndex, false);
        throw new UnreachableError(
          `No response: method=${endpoint.method}, path=${endpoint.path}`,
          { cause },
        );
      },
    );
    reportReachability(requestIndex, true);
    if (statusCode === 200) return endpoint.response.parse(json) as EndpointResponse<Definition>;

    const error = parseErrorResponse(json, statusCode);
    onApiError?.(error, endpoint);
    throw error;
  }

  return { apiUrl, userId, authToken, sendRequest };
}

export function hasErrorCode(error: unknown, code: ApiError['code']): boolean {
  return error instanceof ApiError && error.code === code;
}
