import { randomUUID } from 'node:crypto';
import { describe, expect, test } from '@jest/globals';
import { buildNight, getTimeAtMinute } from '../../../../../../test/support/night-builders.ts';
import { buildNewNightMutations, listLateItems } from './late-mutations.ts';

const CLOSING_MINUTE = 60;
const MINUTES_PER_DAY = 24 * 60;
const night = buildNight([], { closedAt: getTimeAtMinute(CLOSING_MINUTE) });
const nextDay = new Date(getTimeAtMinute(MINUTES_PER_DAY));

function buildRejectedItem(minutesAfterClose, fields) {
  const createdAt = getTimeAtMinute(CLOSING_MINUTE + minutesAfterClose);
  const mutation = {
    type: 'addTune',
    nightId: night.id,
    setId: 'set',
    entryId: randomUUID(),
    createdAt,
    ...fields,
  };
  return { mutation, status: 'failed', errorCode: 'NIGHT_CLOSED' };
}

describe('listLateItems', () => {
  const lateEntry = buildRejectedItem(1, { entryId: 'late' });

  test('includes a change to a late entry', () => {
    const items = [lateEntry, buildRejectedItem(2, { type: 'replaceTune', entryId: 'late' })];

    expect(listLateItems(items, night, nextDay)).toEqual(items);
  });

  test.each([
    ['an entry made before the close', buildRejectedItem(-1)],
    ['an entry of another night', buildRejectedItem(2, { nightId: 'other' })],
    ['the removal of an entry of the closed night', buildRejectedItem(2, { type: 'removeTune' })],
    ['the Undo of such a removal', buildRejectedItem(2, { loggedAt: getTimeAtMinute(0) })],
  ])('omits %s', (_description, item) => {
    expect(listLateItems([lateEntry, item], night, nextDay)).toEqual([lateEntry]);
  });

  test('omits an entry that is too old for a new night', () => {
    const now = new Date(getTimeAtMinute(8 * MINUTES_PER_DAY));

    expect(listLateItems([lateEntry], night, now)).toEqual([]);
  });
});

describe('buildNewNightMutations', () => {
  const [start, ...entries] = buildNewNightMutations(
    [buildRejectedItem(1), buildRejectedItem(2), buildRejectedItem(3, { setId: 'next' })],
    { sessionId: night.sessionId, nightId: 'new', generateId: randomUUID },
  );

  test('starts the night at the time of the first entry', () => {
    expect(start).toMatchObject({
      type: 'startNight',
      nightId: 'new',
      createdAt: getTimeAtMinute(CLOSING_MINUTE + 1),
    });
  });

  test('keeps the grouping into sets, under new ids', () => {
    const [firstId, secondId, thirdId] = entries.map(({ setId }) => setId);

    expect(secondId).toBe(firstId);
    expect(['set', thirdId]).not.toContain(firstId);
  });
});
