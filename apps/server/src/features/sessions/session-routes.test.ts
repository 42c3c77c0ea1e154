import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from '@jest/globals';
import { REGULARS_PAGE_SIZE } from '@tune-tracker/core/api/sessions.ts';
import {
  addRegular,
  buildSessionFields,
  createSession,
} from '../../../../../test/support/factories/sessions.ts';
import { createUser } from '../../../../../test/support/factories/users.ts';
import { setUpTestServer } from '../../../../../test/support/test-server.ts';

const { database, clock, sendRequest } = await setUpTestServer();

beforeEach(() => clock.setNow(new Date('2027-01-08T12:00Z')));

async function createOwnSession(overrides = {}) {
  const user = await createUser(database, { createdAt: clock.getNow() });
  const path = `/sessions/${randomUUID()}`;
  const response = await sendRequest('PUT', path, { user, body: buildSessionFields(overrides) });
  return { user, path, response };
}

async function listOwnSessions(user) {
  return (await sendRequest('GET', '/me/sessions', { user })).body.sessions;
}

function setCancelled({ user, path }, date, isCancelled) {
  return sendRequest('PUT', `${path}/dates/${date}`, { user, body: { isCancelled } });
}

describe('creating and editing', () => {
  test('a guest can read a new session with its next occurrence', async () => {
    const { path } = await createOwnSession({ timezone: 'America/New_York' });

    const { body } = await sendRequest('GET', path);

    expect(body.occurrences[0]).toEqual({
      date: '2027-01-14',
      startsAt: '2027-01-15T02:30:00.000Z',
      utcOffsetMinutes: -300,
    });
  });

  test('the creator becomes a regular', async () => {
    const { user } = await createOwnSession();

    expect(await listOwnSessions(user)).toMatchObject([{ createdBy: user.id, isRegular: true }]);
  });

  test('concurrent retries of a creation all succeed and create one session', async () => {
    const user = await createUser(database, { createdAt: clock.getNow() });
    const path = `/sessions/${randomUUID()}`;
    const sendCreation = () => sendRequest('PUT', path, { user, body: buildSessionFields() });

    const responses = await Promise.all([sendCreation(), sendCreation(), sendCreation()]);

    expect(responses.map(({ statusCode }) => statusCode)).toEqual([200, 200, 200]);
    expect(await listOwnSessions(user)).toHaveLength(1);
  });

  test('the creator can edit the session', async () => {
    const { user, path } = await createOwnSession();

    await sendRequest('PUT', path, { user, body: buildSessionFields({ name: 'Renamed' }) });

    expect((await sendRequest('GET', path)).body.name).toBe('Renamed');
  });

  test('values that the frequency does not use are dropped', async () => {
    const { response } = await createOwnSession({
      weeksOfMonth: [2],
      anchorDate: '2027-01-07',
      note: 'Summer',
    });

    expect(response.body).toMatchObject({ weeksOfMonth: [], anchorDate: null, note: null });
  });

  test.each([
    ['name', { name: '  ' }],
    ['name', { name: 'a\0b' }],
    ['venueName', { venueName: '' }],
    ['lat', { lat: 90.1 }],
    ['weekdays', { weekdays: [] }],
    ['weekdays', { weekdays: [7] }],
    ['startTime', { startTime: '24:00' }],
    ['timezone', { timezone: 'Europe/Doolin' }],
    ['weeksOfMonth', { frequency: 'monthly_weeks' }],
    ['anchorDate', { frequency: 'fortnightly' }],
    ['note', { frequency: 'other', note: ' ' }],
  ])('an invalid %s is rejected by name: %j', async (fieldName, overrides) => {
    const { response } = await createOwnSession(overrides);

    expect(response.body).toEqual({
      code: 'INVALID_REQUEST',
      message: expect.stringContaining(fieldName),
    });
  });

  test.each([
    ['edit', '', buildSessionFields()],
    ['archive', '/archived', { archived: true }],
    ['cancel a date of', '/dates/2027-01-14', { isCancelled: true }],
  ])(
    'a regular who is not the creator cannot %s the session',
    async (_action, pathSuffix, body) => {
      const session = await createSession(database);
      const user = await createUser(database, { createdAt: clock.getNow() });
      await addRegular(database, { sessionId: session.id, userId: user.id });

      const response = await sendRequest('PUT', `/sessions/${session.id}${pathSuffix}`, {
        user,
        body,
      });

      expect(response.body.code).toBe('FORBIDDEN');
    },
  );

  test('an unknown id gives SESSION_NOT_FOUND', async () => {
    expect((await sendRequest('GET', `/sessions/${randomUUID()}`)).body.code).toBe(
      'SESSION_NOT_FOUND',
    );
  });
});

describe('archiving', () => {
  test("an archived session stays in its creator's list, without occurrences", async () => {
    const { user, path } = await createOwnSession();

    await sendRequest('PUT', `${path}/archived`, { user, body: { archived: true } });

    expect(await listOwnSessions(user)).toMatchObject([{ archived: true, occurrences: [] }]);
  });

  test('a restored session has occurrences again', async () => {
    const { user, path } = await createOwnSession();
    await sendRequest('PUT', `${path}/archived`, { user, body: { archived: true } });

    const { body } = await sendRequest('PUT', `${path}/archived`, {
      user,
      body: { archived: false },
    });

    expect(body.occurrences[0].date).toBe('2027-01-14');
  });
});

describe('cancelling a date', () => {
  test('moves the date from occurrences to cancelledDates', async () => {
    const { body } = await setCancelled(await createOwnSession(), '2027-01-14', true);

    expect(body.cancelledDates).toEqual(['2027-01-14']);
    expect(body.occurrences[0].date).toBe('2027-01-21');
  });

  test('reinstating one date leaves another cancelled', async () => {
    const fixture = await createOwnSession();
    await setCancelled(fixture, '2027-01-14', true);
    await setCancelled(fixture, '2027-01-28', true);

    expect((await setCancelled(fixture, '2027-01-14', false)).body.cancelledDates).toEqual([
      '2027-01-28',
    ]);
  });

  test('a cancellation beyond the listed period survives a change to another date', async () => {
    const fixture = await createOwnSession({ frequency: 'monthly_first' });
    await setCancelled(fixture, '2027-02-04', true);
    await setCancelled(fixture, '2027-06-03', true);
    await setCancelled(fixture, '2027-02-04', false);

    const { body } = await setCancelled(fixture, '2027-03-04', true);

    expect(body.cancelledDates).toEqual(['2027-03-04', '2027-06-03']);
  });

  test('a cancellation survives an edit', async () => {
    const { user, path } = await createOwnSession();
    await setCancelled({ user, path }, '2027-01-14', true);

    const { body } = await sendRequest('PUT', path, {
      user,
      body: buildSessionFields({ startTime: '20:00' }),
    });

    expect(body.cancelledDates).toEqual(['2027-01-14']);
  });

  test('a date that is not on the schedule is rejected', async () => {
    const { body } = await setCancelled(await createOwnSession(), '2027-01-15', true);

    expect(body.code).toBe('INVALID_REQUEST');
  });
});

describe('regulars', () => {
  test("a user's own sessions are those joined and those created", async () => {
    const user = await createUser(database, { createdAt: clock.getNow() });
    const joinedSession = await createSession(database, { name: 'Joined' });
    await addRegular(database, { sessionId: joinedSession.id, userId: user.id });
    await createSession(database, { name: 'Created', createdBy: user.id });
    await createSession(database, { name: 'Unrelated' });

    expect(await listOwnSessions(user)).toMatchObject([
      { name: 'Created', isRegular: false },
      { name: 'Joined', isRegular: true },
    ]);
  });

  test('two pages list each regular once, even when all joined at the same instant', async () => {
    const session = await createSession(database);
    const users = await Promise.all(
      Array.from({ length: REGULARS_PAGE_SIZE + 1 }, () => createUser(database)),
    );
    const joinedAt = clock.getNow();
    for (const user of users) {
      await addRegular(database, { sessionId: session.id, userId: user.id, joinedAt });
    }

    const path = `/sessions/${session.id}/regulars`;
    const { body: firstPage } = await sendRequest('GET', path);
    const { body: secondPage } = await sendRequest('GET', `${path}?cursor=${firstPage.nextCursor}`);

    const listedIds = [...firstPage.regulars, ...secondPage.regulars].map(({ id }) => id);
    expect(listedIds).toEqual(users.map(({ id }) => id).sort());
  });
});
