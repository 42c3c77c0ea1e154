import { z } from 'zod';

export const STATUS_CODE_BY_ERROR_CODE = {
  INVALID_REQUEST: 400,
  SIGN_IN_CODE_INCORRECT: 400,
  SIGN_IN_CODE_EXPIRED: 400,
  UNAUTHENTICATED: 401,
  ACCOUNT_DELETED: 401,
  FORBIDDEN: 403,
  NOT_A_REGULAR: 403,
  NOT_FOUND: 404,
  TUNE_NOT_FOUND: 404,
  TUNEBOOK_NOT_FOUND: 404,
  SESSION_NOT_FOUND: 404,
  NIGHT_NOT_FOUND: 404,
  SET_NOT_FOUND: 404,
  ENTRY_NOT_FOUND: 404,
  SESSION_ARCHIVED: 409,
  NIGHT_CLOSED: 409,
  NIGHT_FULL: 409,
  SET_NOT_EMPTY: 409,
  TUNE_LIST_FULL: 409,
  SYNC_IN_PROGRESS: 409,
  REQUEST_TOO_LARGE: 413,
  RATE_LIMITED: 429,
  SIGN_IN_RATE_LIMITED: 429,
  INTERNAL_ERROR: 500,
  ARCHIVE_UNAVAILABLE: 503,
  DATABASE_UNAVAILABLE: 503,
  MAIL_UNAVAILABLE: 503,
  OVERLOADED: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_CODE_BY_ERROR_CODE;

export const errorResponseSchema = z.object({
  code: z.enum(Object.keys(STATUS_CODE_BY_ERROR_CODE) as ErrorCode[]),
  message: z.string(),
});

/**
 * A refusal by the server. The app translates `code`; `message` is technical English that never
 * contains an authToken, sign-in code or email address.
 */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;
  readonly statusCode: number;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
    this.statusCode = STATUS_CODE_BY_ERROR_CODE[code];
  }
}

/** A later server can send a code that this release lacks. Its status then says whether to retry. */
export function parseErrorResponse(json: unknown, statusCode: number): ApiError {
  const fallbackCode =
    statusCode >= 500 || statusCode === 429 ? 'INTERNAL_ERROR' : 'INVALID_REQUEST';
  const { code, message } = errorResponseSchema
    .extend({ code: errorResponseSchema.shape.code.catch(fallbackCode) })
    .parse(json);
  return new ApiError(code, message);
}
