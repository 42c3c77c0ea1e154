import { randomUUID } from 'node:crypto';
import { describe, expect, test } from '@jest/globals';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@tune-tracker/core/calendar/epoch-day.ts';
import {
  createLiveLogClient,
  getTimeAfterStart,
} from '../../../../../test/support/live-log-fixture.ts';
import { setUpTestServer } from '../../../../../test/support/test-server.ts';
import { isRegular } from '../sessions/regular-repository.ts';

const testServer = await setUpTestServer();
const { database, clock, sendRequest } = testServer;
const { postMutation, createSessionFixture, createOpenNightFixture } =
  createLiveLogClient(testServer);

describe('startNight', () => {
  test('gives simultaneous starts one night', async () => {
    const { opener, regular, startNight } = await createSessionFixture();

    const responses = await Promise.all(
      [opener, regular, opener, regular].map((user) => startNight(user)),
    );

    expect(new Set(responses.map(({ body }) => body.night.id)).size).toBe(1);
  });

  test('joins the night of the evening before at 00:10', async () => {
    const { regular, nightId, startNight } = await createOpenNightFixture();
    clock.setNow('2027-01-08T00:10:00Z');

    expect((await startNight(regular)).body.night.id).toBe(nightId);
  });

  test('takes the date from createdAt, not from the time of arrival', async () => {
    const { opener, startNight } = await createSessionFixture();
    clock.advanceTime(3 * DAY_MS);

    const { body } = await startNight(opener, { createdAt: getTimeAfterStart(0) });

    expect((await sendRequest('GET', `/nights/${body.night.id}`)).body.date).toBe('2027-01-07');
  });

  test.each([-20, 20])(
    'joins a closed night when a start made %i minutes after its opening syncs late',
    async (minutes) => {
      const { opener, regular, nightId, startNight, mutateNight } = await createOpenNightFixture();
      clock.advanceTime(HOUR_MS);
      await mutateNight(opener, { type: 'endNight' });
      clock.advanceTime(DAY_MS);

      const { body } = await startNight(regular, {
        createdAt: getTimeAfterStart(minutes * MINUTE_MS),
      });

      expect(body.night.id).toBe(nightId);
    },
  );

  test('keeps an afternoon that syncs late apart from the closed night of that evening', async () => {
    const { opener, regular, startNight, mutateNight } = await createOpenNightFixture();
    await mutateNight(opener, { type: 'endNight' });
    const nightId = randomUUID();

    const { body } = await startNight(regular, {
      nightId,
      createdAt: getTimeAfterStart(-9 * HOUR_MS),
    });

    expect(body.night.id).toBe(nightId);
  });

  test('opens a new night after End night', async () => {
    const { opener, startNight, mutateNight } = await createOpenNightFixture();
    await mutateNight(opener, { type: 'endNight' });
    const nightId = randomUUID();

    expect((await startNight(opener, { nightId })).body.night.id).toBe(nightId);
  });

  test('opens a new night on the date of one that has passed 6 hours, before the job closes it', async () => {
    const { regular, startNight } = await createOpenNightFixture();
    clock.advanceTime(7 * HOUR_MS);
    const nightId = randomUUID();

    expect((await startNight(regular, { nightId })).body.night.id).toBe(nightId);
  });

  test('refuses a new night to a player who is not a regular', async () => {
    const { visitor, startNight } = await createSessionFixture();

    expect((await startNight(visitor)).body.code).toBe('NOT_A_REGULAR');
  });

  test('lets a player who is not a regular join an open night', async () => {
    const { visitor, nightId, startNight } = await createOpenNightFixture();

    expect((await startNight(visitor)).body.night.id).toBe(nightId);
  });

  test('refuses a new night at an archived session', async () => {
    const { opener, startNight } = await createSessionFixture({ archived: true });

    expect((await startNight(opener)).body.code).toBe('SESSION_ARCHIVED');
  });

  test('refuses a start whose night would be past its edit period', async () => {
    const { opener, startNight } = await createSessionFixture();

    const { body } = await startNight(opener, { createdAt: getTimeAfterStart(-8 * DAY_MS) });

    expect(body.code).toBe('NIGHT_CLOSED');
  });

  test('refuses the id of another session’s night', async () => {
    const { nightId } = await createOpenNightFixture();
    const { opener, startNight } = await createSessionFixture();

    expect((await startNight(opener, { nightId })).body.code).toBe('INVALID_REQUEST');
  });
});

describe('Join and Leave', () => {
  test('joinSession makes the player a regular', async () => {
    const { sessionId, visitor } = await createSessionFixture();

    await postMutation(visitor, { type: 'joinSession', sessionId });

    expect(await isRegular(database, { sessionId, userId: visitor.id })).toBe(true);
  });

  test('a delayed duplicate of Join does not undo Leave', async () => {
    const { sessionId, visitor } = await createSessionFixture();
    const join = { type: 'joinSession', sessionId, clientId: randomUUID() };
    await postMutation(visitor, join);
    await postMutation(visitor, { type: 'leaveSession', sessionId });

    await postMutation(visitor, join);

    expect(await isRegular(database, { sessionId, userId: visitor.id })).toBe(false);
  });

  test('joinSession refuses an unknown session', async () => {
    const { visitor } = await createSessionFixture();

    const { body } = await postMutation(visitor, { type: 'joinSession', sessionId: randomUUID() });

    expect(body.code).toBe('SESSION_NOT_FOUND');
  });
});
