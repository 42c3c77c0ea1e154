import { jest } from '@jest/globals';
import { SERVER_TIME_HEADER } from '@tune-tracker/core/api/common.ts';
import type { Endpoint } from '@tune-tracker/core/api/endpoint.ts';
import { ApiError, type ErrorCode } from '@tune-tracker/core/api/errors.ts';
import { hasEndpointPath } from '../../../dev/harness/request-interceptor.ts';
import { registerCleanup } from '../cleanup.ts';

/** The response fields that hold user or catalogue text. Enums and error messages are not among them. */
const DATA_FIELD_NAMES = new Set([
  'abc',
  'address',
  'aliases',
  'description',
  'displayName',
  'irishName',
  'matchedAlias',
  'memberName',
  'name',
  'note',
  'submittedBy',
  'timezone',
  'timezones',
  'typedName',
  'venueName',
]);

function listDataTexts(value: unknown, fieldName = ''): string[] {
  if (typeof value === 'string') return DATA_FIELD_NAMES.has(fieldName) ? [value] : [];
  if (Array.isArray(value)) return value.flatMap((item) => listDataTexts(item, fieldName));
  return Object.entries(value ?? {}).flatMap(([name, field]) => listDataTexts(field, name));
}

function createResponse(status: number, headers: Headers | Map<string, string>, body: unknown) {
  return { ok: status < 300, status, headers, json: async () => body };
}

function createErrorResponse(code: ErrorCode) {
  const { statusCode, message } = new ApiError(code, 'Simulated failure');
  const headers = new Map([[SERVER_TIME_HEADER, String(Date.now())]]);
  return createResponse(statusCode, headers, { code, message });
}

function rejectOnAbort(signal: AbortSignal) {
  return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
}

/**
 * Simulates failures of the phone's requests, and passes the user and catalogue text in its
 * responses to `onDataText`. Requests that go straight to `serverUrl` are another player's.
 */
export function interceptFetch(serverUrl: string, onDataText?: (text: string) => void) {
  const handlerByEndpoint = new Map<Endpoint, (signal: AbortSignal) => unknown>();
  const originalFetch = globalThis.fetch;
  let pendingRequestCount = 0;
  let isOffline = false;

  async function forwardRequest(url: string, options: RequestInit) {
    const response = await originalFetch(url, options);
    const body = await response.json();
    // A response that passed the proxy before it closed would put the app online again.
    if (isOffline) throw new Error('Response dropped: isOffline=true');
    if (onDataText) listDataTexts(body).forEach(onDataText);
    return createResponse(response.status, response.headers, body);
  }

  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, options) => {
    if (url.startsWith(`${serverUrl}/`)) return originalFetch(url, options);
    for (const [endpoint, handleRequest] of handlerByEndpoint) {
      if (options.method === endpoint.method && hasEndpointPath(new URL(url), endpoint)) {
        return handleRequest(options.signal);
      }
    }

    pendingRequestCount += 1;
    return forwardRequest(url, options).finally(() => (pendingRequestCount -= 1));
  });
  registerCleanup(() => fetchSpy.mockRestore());

  return {
    getPendingRequestCount: () => pendingRequestCount,
    setIsOffline: (value: boolean) => void (isOffline = value),
    async failEndpoint(endpoint: Endpoint, code: ErrorCode = 'INTERNAL_ERROR') {
      handlerByEndpoint.set(endpoint, () => createErrorResponse(code));
    },
    async hangEndpoint(endpoint: Endpoint) {
      handlerByEndpoint.set(endpoint, rejectOnAbort);
    },
  };
}
