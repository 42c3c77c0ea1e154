import { randomUUID } from 'node:crypto';
import { expect, test } from '@jest/globals';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@tune-tracker/core/calendar/epoch-day.ts';
import { createTune } from '../../../../../test/support/factories/tunes.ts';
import {
  createLiveLogClient,
  getTimeAfterStart,
} from '../../../../../test/support/live-log-fixture.ts';
import { setUpTestServer } from '../../../../../test/support/test-server.ts';
import { closeStaleNights } from './night-repository.ts';

const testServer = await setUpTestServer();
const { database, clock } = testServer;
const { createOpenNightFixture } = createLiveLogClient(testServer);
const tune = await createTune(database);

/** The night closed an hour after it opened, `elapsedMs` ago, with one entry of the visitor's. */
async function createClosedNightFixture(elapsedMs, entryFields = {}) {
  const fixture = await createOpenNightFixture();
  const entryId = randomUUID();
  await fixture.addTune(fixture.visitor, { entryId, ...entryFields });
  clock.advanceTime(HOUR_MS);
  await fixture.mutateNight(fixture.opener, { type: 'endNight' });
  clock.advanceTime(elapsedMs);
  return { ...fixture, entryId };
}

test('refuses End night to anyone but the opener', async () => {
  const { regular, mutateNight } = await createOpenNightFixture();

  expect((await mutateNight(regular, { type: 'endNight' })).body.code).toBe('FORBIDDEN');
});

test('takes closedAt from an End night that syncs after the automatic close', async () => {
  const { opener, mutateNight, getNight } = await createOpenNightFixture();
  clock.advanceTime(DAY_MS);
  await closeStaleNights(database, clock.getNow());

  await mutateNight(opener, { type: 'endNight', createdAt: getTimeAfterStart(HOUR_MS) });

  expect((await getNight()).closedAt).toBe(getTimeAfterStart(HOUR_MS));
});

test('enforces the 6-hour limit before the job has run', async () => {
  const { visitor, addTune } = await createOpenNightFixture();
  clock.advanceTime(6 * HOUR_MS);

  expect((await addTune(visitor)).body.code).toBe('NIGHT_CLOSED');
});

test.each([
  [5.9, { closedAt: null, version: 1 }],
  [6.2, { closedAt: getTimeAfterStart(6 * HOUR_MS), version: 2 }],
])('the job leaves a night that is %d hours old as %o', async (hours, expected) => {
  const { getNight } = await createOpenNightFixture();
  clock.advanceTime(hours * HOUR_MS);

  await closeStaleNights(database, clock.getNow());

  expect(await getNight()).toMatchObject(expected);
});

test('refuses a co-logger’s entry made after the close', async () => {
  const { visitor, addTune } = await createClosedNightFixture(MINUTE_MS);

  expect((await addTune(visitor)).body.code).toBe('NIGHT_CLOSED');
});

const STATUS_CODE_BY_DAYS = [
  [6.9, 200],
  [7.1, 409],
];

test.each(STATUS_CODE_BY_DAYS)(
  '%d days after the close, answers an entry made before it with %i',
  async (days, expected) => {
    const { visitor, addTune } = await createClosedNightFixture(days * DAY_MS);

    const { statusCode } = await addTune(visitor, { createdAt: getTimeAfterStart(MINUTE_MS) });

    expect(statusCode).toBe(expected);
  },
);

test.each(STATUS_CODE_BY_DAYS)(
  '%d days after the close, answers the opener’s new entry with %i',
  async (days, expected) => {
    const { opener, addTune } = await createClosedNightFixture(days * DAY_MS);

    expect((await addTune(opener)).statusCode).toBe(expected);
  },
);

test.each(STATUS_CODE_BY_DAYS)(
  '%d days after the close, answers the naming of an unknown tune with %i',
  async (days, expected) => {
    const { visitor, entryId, mutateNight } = await createClosedNightFixture(days * DAY_MS);

    const { statusCode } = await mutateNight(visitor, {
      type: 'replaceTune',
      entryId,
      tuneId: tune.id,
      typedName: null,
    });

    expect(statusCode).toBe(expected);
  },
);

test.each(['replaceTune', 'removeTune'])(
  'refuses a co-logger’s %s of a named tune after the close',
  async (type) => {
    const { visitor, entryId, mutateNight } = await createClosedNightFixture(MINUTE_MS, {
      tuneId: tune.id,
    });

    const { body } = await mutateNight(visitor, { type, entryId, tuneId: null, typedName: null });

    expect(body.code).toBe('NIGHT_CLOSED');
  },
);
