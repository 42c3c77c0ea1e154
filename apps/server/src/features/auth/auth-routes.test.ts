import { randomInt, randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { DAY_MS, MINUTE_MS } from '@tune-tracker/core/calendar/epoch-day.ts';
import { createUser } from '../../../../../test/support/factories/users.ts';
import { createTestServer, setUpTestServer } from '../../../../../test/support/test-server.ts';
import { deleteExpiredRows } from '../../jobs/delete-expired-rows-job.ts';
import { SIGN_IN_LIMITS } from './sign-in-limits.ts';
import { MAX_ATTEMPTS_PER_CODE } from './sign-in-service.ts';

const { database, databaseUrl, clock, mailer, sendRequest } = await setUpTestServer();

let email;
let remoteAddress;

beforeEach(() => {
  email = `${randomUUID()}@example.com`;
  remoteAddress = `127.${randomInt(256)}.${randomInt(256)}.${randomInt(256)}`;
});

const requestCode = (body = { email }) =>
  sendRequest('POST', '/auth/code', { body, remoteAddress });

function submitCode(overrides = {}) {
  const body = { email, code: mailer.getLastCode(email), displayName: 'Aoife', ...overrides };
  return sendRequest('POST', '/auth/token', { body, remoteAddress });
}

function submitIncorrectCodes(attemptCount) {
  const code = mailer.getLastCode(email) === '000000' ? '000001' : '000000';
  return Promise.all(Array.from({ length: attemptCount }, () => submitCode({ code })));
}

describe('signing in', () => {
  test('the emailed code gives an authToken for a new account', async () => {
    await requestCode();

    const { body: user } = await submitCode();

    expect((await sendRequest('GET', '/me', { user })).body.displayName).toBe('Aoife');
  });

  test('a first sign-in asks for a display name and keeps the code valid', async () => {
    await requestCode();

    const first = await submitCode({ displayName: undefined });
    const second = await submitCode();

    expect([first.body.status, second.body.status]).toEqual(['displayNameRequired', 'signedIn']);
  });

  test('an address with other case and surrounding spaces reaches the same account', async () => {
    const user = await createUser(database, { email });
    const typedEmail = ` ${email.toUpperCase()} `;
    await requestCode({ email: typedEmail });

    expect((await submitCode({ email: typedEmail })).body.user.id).toBe(user.id);
  });

  test('a pasted code may contain spaces', async () => {
    await requestCode();
    const code = mailer.getLastCode(email).replace(/^.../, ' $& ');

    expect((await submitCode({ code })).body.status).toBe('signedIn');
  });

  test('known and unknown addresses get the same response', async () => {
    const user = await createUser(database);

    expect(await requestCode({ email: user.email })).toEqual(await requestCode());
  });

  test('the email is written in the requested language', async () => {
    await requestCode({ email, language: 'ga' });

    expect(mailer.sentEmails.at(-1).subject).toMatch(/^Do chód/);
  });

  test('a failed resend leaves the previous code valid', async () => {
    await requestCode();
    jest.spyOn(mailer, 'sendEmail').mockRejectedValueOnce(new Error('Simulated SMTP failure'));
    await requestCode();

    expect((await submitCode()).body.status).toBe('signedIn');
  });

  test('a code works once', async () => {
    await requestCode();
    await submitCode();

    expect((await submitCode()).body.code).toBe('SIGN_IN_CODE_EXPIRED');
  });

  test('a code expires after 10 minutes', async () => {
    await requestCode();
    clock.advanceTime(10 * MINUTE_MS);

    expect((await submitCode()).body.code).toBe('SIGN_IN_CODE_EXPIRED');
  });
});

describe('limits', () => {
  test('the correct code works on the last allowed attempt', async () => {
    await requestCode();
    await submitIncorrectCodes(MAX_ATTEMPTS_PER_CODE - 1);

    expect((await submitCode()).body.status).toBe('signedIn');
  });

  test('concurrent incorrect attempts exhaust a code', async () => {
    await requestCode();
    await submitIncorrectCodes(MAX_ATTEMPTS_PER_CODE);

    expect((await submitCode()).body.code).toBe('SIGN_IN_CODE_EXPIRED');
  });

  test('a resend does not reset the attempts of an address', async () => {
    await requestCode();
    await submitIncorrectCodes(SIGN_IN_LIMITS.attemptsPerEmail);
    await requestCode();

    expect((await submitCode()).body.code).toBe('SIGN_IN_RATE_LIMITED');
  });

  test('another server process enforces the same count of codes', async () => {
    for (let index = 0; index < SIGN_IN_LIMITS.codesPerEmail; index++) await requestCode();
    const other = await createTestServer({ databaseUrl });

    const response = await other.sendRequest('POST', '/auth/code', { body: { email } });
    await other.server.close();

    expect(response.body.code).toBe('SIGN_IN_RATE_LIMITED');
  });

  test('an email that could not be sent does not count towards the limit of its address', async () => {
    for (let index = 0; index < SIGN_IN_LIMITS.codesPerEmail; index++) {
      jest.spyOn(mailer, 'sendEmail').mockRejectedValueOnce(new Error('Simulated SMTP failure'));
      await requestCode();
    }

    expect((await requestCode()).statusCode).toBe(200);
  });

  test('attempts from one IP address are limited across email addresses', async () => {
    for (let index = 0; index < SIGN_IN_LIMITS.attemptsPerIp; index++) {
      await submitCode({ email: `${index}.${email}`, code: '000000' });
    }
    await requestCode();

    expect((await submitCode()).body.code).toBe('SIGN_IN_RATE_LIMITED');
  });

  test('a limited address can request a code an hour later', async () => {
    for (let index = 0; index <= SIGN_IN_LIMITS.codesPerEmail; index++) await requestCode();
    clock.advanceTime(60 * MINUTE_MS);

    expect((await requestCode()).statusCode).toBe(200);
  });

  test('one IP address is refused only past its own limit', async () => {
    const statusCodes = [];
    for (let index = 0; index <= SIGN_IN_LIMITS.codesPerIp; index++) {
      statusCodes.push((await requestCode({ email: `${index}.${email}` })).statusCode);
    }

    expect(statusCodes.indexOf(429)).toBe(SIGN_IN_LIMITS.codesPerIp);
  });
});

describe('authToken', () => {
  test('is not stored in clear', async () => {
    const user = await createUser(database);

    const row = await database
      .selectFrom('authTokens')
      .selectAll()
      .where('userId', '=', user.id)
      .executeTakeFirstOrThrow();

    expect(JSON.stringify(row)).not.toContain(user.authToken);
  });

  test('expires after 90 idle days', async () => {
    const user = await createUser(database);
    clock.advanceTime(91 * DAY_MS);

    expect((await sendRequest('GET', '/me', { user })).statusCode).toBe(401);
  });

  test('is renewed by use', async () => {
    const user = await createUser(database);
    clock.advanceTime(60 * DAY_MS);
    await sendRequest('GET', '/me', { user });
    clock.advanceTime(60 * DAY_MS);

    expect((await sendRequest('GET', '/me', { user })).statusCode).toBe(200);
  });

  test('that is invalid gets 401 from a personalized route, and not a guest response', async () => {
    const user = { authToken: 'revoked' };

    expect((await sendRequest('GET', '/tunes?query=kesh', { user })).statusCode).toBe(401);
  });

  test('is deleted by the daily job only once it has expired', async () => {
    const now = clock.getNow();
    const idleUser = await createUser(database, { createdAt: new Date(now - 91 * DAY_MS) });
    const activeUser = await createUser(database, { createdAt: new Date(now - 89 * DAY_MS) });

    await deleteExpiredRows(database, now);

    const rows = await database
      .selectFrom('authTokens')
      .select('userId')
      .where('userId', 'in', [idleUser.id, activeUser.id])
      .execute();
    expect(rows).toEqual([{ userId: activeUser.id }]);
  });

  test('is revoked on sign-out', async () => {
    const user = await createUser(database);

    await sendRequest('DELETE', '/auth/token', { user });

    expect((await sendRequest('GET', '/me', { user })).body.code).toBe('UNAUTHENTICATED');
  });

  test.each(['/me', '/tunes?query=kesh'])(
    'of a deleted account gets ACCOUNT_DELETED from %s',
    async (path) => {
      const user = await createUser(database);

      await sendRequest('DELETE', '/me', { user });

      expect(await sendRequest('GET', path, { user })).toMatchObject({
        statusCode: 401,
        body: { code: 'ACCOUNT_DELETED' },
      });
    },
  );
});
