import { ApiError } from '@tune-tracker/core/api/errors.ts';
import { MINUTE_MS } from '@tune-tracker/core/calendar/epoch-day.ts';
import { z } from 'zod';
import type { Config } from '../../config.ts';
import type { Database } from '../../database/connection.ts';
import { pauseRequests, waitForRateLimit } from './archive-rate-limit.ts';
import {
  searchResponseSchema,
  tunebookResponseSchema,
  tuneResponseSchema,
} from './archive-responses.ts';
import {
  ArchiveUnavailableError,
  type ArchiveRequestOptions,
  type TuneArchive,
} from './tune-archive.ts';

/** The archive's maximum. */
const PAGE_SIZE = '50';
const TIMEOUT_MS_BY_PRIORITY = { interactive: 4000, background: 15_000 };
const MAX_REDIRECT_COUNT = 3;
/** Unknown, deleted, and withheld for legal reasons. */
const MISSING_STATUSES = [404, 410, 451];
const TOO_MANY_REQUESTS_STATUS = 429;
/** The pause after a 429 that has no Retry-After header, in request intervals. */
const DEFAULT_PAUSE_INTERVAL_COUNT = 30;
const MAX_PAUSE_MS = 10 * MINUTE_MS;

const fetchErrorSchema = z.object({
  name: z.string(),
  cause: z.object({ code: z.string() }).optional(),
});

type ArchiveConfig = Pick<
  Config,
  'ARCHIVE_URL' | 'ARCHIVE_REQUEST_INTERVAL_MS' | 'OPERATOR_CONTACT'
>;

interface ArchiveResponse extends Pick<Response, 'status' | 'headers'> {
  text: string;
}

/** Returns a code such as "ENOTFOUND" or "TimeoutError". A message could contain the URL. */
function getFetchErrorCode(error: unknown): string {
  const result = fetchErrorSchema.safeParse(error);
  return result.data?.cause?.code ?? result.data?.name ?? 'unknown';
}

async function fetchResponse(
  url: URL,
  contact: string,
  { priority, signal }: ArchiveRequestOptions,
): Promise<ArchiveResponse> {
  const timeoutMs = TIMEOUT_MS_BY_PRIORITY[priority];
  const timeoutSignal = AbortSignal.timeout(timeoutMs);
  try {
    const response = await fetch(url, {
      headers: { accept: 'application/json', 'user-agent': `IrishTuneTracker (${contact})` },
      // Following a redirect would bypass the rate limit, and can drop format=json.
      redirect: 'manual',
      signal: signal ? AbortSignal.any([signal, timeoutSignal]) : timeoutSignal,
    });
    return { status: response.status, headers: response.headers, text: await response.text() };
  } catch (error) {
    const details = `errorCode=${getFetchErrorCode(error)}, timeoutMs=${timeoutMs}`;
    throw new ArchiveUnavailableError(`Archive did not answer: ${details}`, { cause: error });
  }
}

function parseResponse<Body>({ status, text }: ArchiveResponse, schema: z.ZodType<Body>): Body {
  if (status !== 200) {
    throw new ArchiveUnavailableError(`Archive refused the request: status=${status}`, {
      archiveStatus: status,
    });
  }
  try {
    return schema.parse(JSON.parse(text));
  } catch (error) {
    throw new ArchiveUnavailableError('Archive did not send the expected JSON', { cause: error });
  }
}

/** `database` holds the request rate that all server processes share. */
export function createTuneArchiveClient(config: ArchiveConfig, database: Database): TuneArchive {
  const intervalMs = config.ARCHIVE_REQUEST_INTERVAL_MS;

  async function sendRequest(
    path: string,
    parameters: Record<string, string>,
    options: ArchiveRequestOptions,
  ): Promise<ArchiveResponse> {
    const url = new URL(path, config.ARCHIVE_URL);
    url.search = new URLSearchParams({ format: 'json', ...parameters }).toString();
    await waitForRateLimit(database, intervalMs, options);
    const response = await fetchResponse(url, config.OPERATOR_CONTACT, options);
    if (response.status === TOO_MANY_REQUESTS_STATUS) {
      const retryAfterMs = Number(response.headers.get('retry-after')) * 1000;
      const pauseMs = retryAfterMs > 0 ? retryAfterMs : DEFAULT_PAUSE_INTERVAL_COUNT * intervalMs;
      await pauseRequests(database, Math.min(pauseMs, MAX_PAUSE_MS));
    }
    return response;
  }

  return {
    async searchTunes(query, options) {
      const parameters = { q: query, perpage: PAGE_SIZE };
      const response = await sendRequest('/tunes/search', parameters, options);
      return parseResponse(response, searchResponseSchema);
    },

    async fetchTune(archiveTuneId, options) {
      let path = `/tunes/${archiveTuneId}`;
      for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount++) {
        const response = await sendRequest(path, {}, options);
        if (MISSING_STATUSES.includes(response.status)) return null;
        const redirectPath = response.headers.get('location')?.match(/\/tunes\/\d+/)?.[0];
        if (redirectPath === undefined) return parseResponse(response, tuneResponseSchema);
        path = redirectPath;
      }
      throw new ArchiveUnavailableError(
        `Too many redirects: archiveTuneId=${archiveTuneId}, limit=${MAX_REDIRECT_COUNT}`,
      );
    },

    async fetchTunebookPage(memberId, pageNumber, options) {
      const parameters = { page: String(pageNumber), perpage: PAGE_SIZE };
      const response = await sendRequest(`/members/${memberId}/tunebook`, parameters, options);
      if (MISSING_STATUSES.includes(response.status)) {
        throw new ApiError('TUNEBOOK_NOT_FOUND', `Unknown archive member: memberId=${memberId}`);
      }
      return parseResponse(response, tunebookResponseSchema);
    },
  };
}
