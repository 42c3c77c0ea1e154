import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  type requestSignInCodeEndpoint,
  type signInEndpoint,
} from '@tune-tracker/core/api/auth.ts';
import type { EndpointResponse, ParsedEndpointInput } from '@tune-tracker/core/api/endpoint.ts';
import { ApiError } from '@tune-tracker/core/api/errors.ts';
import { MINUTE_MS } from '@tune-tracker/core/calendar/epoch-day.ts';
import type { DatabaseTransaction } from '../../database/connection.ts';
import type { ServerContext } from '../../server-context.ts';
import { findUserByEmail, insertUser } from '../accounts/account-repository.ts';
import { createAuthToken } from './auth-token-repository.ts';
import {
  deleteSignInCode,
  incrementFailedAttemptCount,
  lockSignInCode,
  upsertSignInCode,
} from './sign-in-code-repository.ts';
import { buildSignInEmail } from './sign-in-email.ts';
import { decrementSignInCounter, enforceSignInLimit } from './sign-in-limits.ts';

export const MAX_ATTEMPTS_PER_CODE = 5;

type CodeRequest = ParsedEndpointInput<typeof requestSignInCodeEndpoint>['body'];
type SignInRequest = ParsedEndpointInput<typeof signInEndpoint>['body'];
type SignInResult = EndpointResponse<typeof signInEndpoint>;

function computeHmac({ config }: ServerContext, value: string): string {
  return createHmac('sha256', config.AUTH_SECRET).update(value).digest('hex');
}

function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

/** Keeps only the error's code, because an SMTP server's reply can quote the recipient. */
function convertMailError(error: unknown): ApiError {
  const code = error instanceof Error && 'code' in error ? String(error.code) : 'unknown';
  return new ApiError('MAIL_UNAVAILABLE', `Could not send the sign-in email: errorCode=${code}`);
}

export async function sendSignInCode(
  context: ServerContext,
  { email, language }: CodeRequest,
  ipAddress: string,
): Promise<void> {
  const { database, mailer, clock } = context;
  const now = clock.getNow();
  const emailHash = computeHmac(context, email);
  await enforceSignInLimit(database, 'codesPerIp', computeHmac(context, ipAddress), now);
  await enforceSignInLimit(database, 'codesPerEmail', emailHash, now);

  const code = generateCode();
  try {
    await mailer.sendEmail(buildSignInEmail(email, code, language));
  } catch (error) {
    await decrementSignInCounter(database, 'codesPerEmail', emailHash);
    throw convertMailError(error);
  }
  // Stored last, so that a failed resend leaves the previous code valid.
  await upsertSignInCode(database, {
    emailHash,
    codeHash: computeHmac(context, `${email}:${code}`),
    failedAttemptCount: 0,
    expiresAt: new Date(now.getTime() + SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS),
  });
}

async function issueCredentials(
  transaction: DatabaseTransaction,
  { email, displayName, locale }: SignInRequest,
  now: Date,
): Promise<SignInResult> {
  let user = await findUserByEmail(transaction, email);
  if (user === undefined) {
    if (displayName === undefined) return { status: 'displayNameRequired' };
    user = await insertUser(transaction, { email, displayName, locale, createdAt: now });
  }
  return { status: 'signedIn', user, authToken: await createAuthToken(transaction, user.id, now) };
}

/** A correct code stays valid while the result is displayNameRequired. */
export async function redeemSignInCode(
  context: ServerContext,
  request: SignInRequest,
  ipAddress: string,
): Promise<SignInResult> {
  const { database, clock } = context;
  const now = clock.getNow();
  const emailHash = computeHmac(context, request.email);
  const codeHash = computeHmac(context, `${request.email}:${request.code}`);
  await enforceSignInLimit(database, 'attemptsPerIp', computeHmac(context, ipAddress), now);
  await enforceSignInLimit(database, 'attemptsPerEmail', emailHash, now);

  const result = await database.transaction().execute(async (transaction) => {
    const storedCode = await lockSignInCode(transaction, emailHash);
    if (
      !storedCode ||
      storedCode.expiresAt <= now ||
      storedCode.failedAttemptCount >= MAX_ATTEMPTS_PER_CODE
    ) {
      throw new ApiError('SIGN_IN_CODE_EXPIRED', 'The sign-in code is expired, used or exhausted');
    }
    if (!timingSafeEqual(Buffer.from(storedCode.codeHash), Buffer.from(codeHash))) {
      // Throwing here would roll back the increment.
      await incrementFailedAttemptCount(transaction, emailHash);
      return null;
    }
    const credentials = await issueCredentials(transaction, request, now);
    if (credentials.status === 'signedIn') await deleteSignInCode(transaction, emailHash);
    return credentials;
  });
  if (result === null) {
    throw new ApiError('SIGN_IN_CODE_INCORRECT', 'The sign-in code is incorrect');
  }
  return result;
}
