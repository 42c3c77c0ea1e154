import { describe, expect, test } from '@jest/globals';
import { isNightOpen } from '@tune-tracker/core/live-log/night-rules.ts';
import { listEntries } from '@tune-tracker/core/live-log/ordering.ts';
import {
  AOIFE,
  buildEntry,
  buildNight,
  buildSet,
  getTimeAtMinute,
} from '../../../../../../test/support/night-builders.ts';
import { LIVE_LOG_QUEUE } from './live-log-queue.ts';
import { buildNightView } from './night-view.ts';
import { listObsoleteItems } from './obsolete-items.ts';

const createdAt = getTimeAtMinute(5);
const addTune = { type: 'addTune', createdAt, nightId: 'night', setId: 'set', entryId: 'entry' };
const startNight = { type: 'startNight', createdAt, nightId: 'provisional', sessionId: 'session' };

function acknowledgeMutation(mutation, version) {
  return { mutation, status: 'acknowledged', result: { night: { id: 'night', version } } };
}

function listDisplayedIds(snapshot, items, nightId = 'night') {
  return listEntries(buildNightView({ nightId, snapshot, items, user: AOIFE }).night).map(
    ({ id }) => id,
  );
}

describe('the displayed night', () => {
  test.each([
    [4, ['entry']],
    [5, []],
  ])(
    'over snapshot version %i, applies a mutation acknowledged at version 5 as %j',
    (version, expectedIds) => {
      expect(
        listDisplayedIds(buildNight([], { version }), [acknowledgeMutation(addTune, 5)]),
      ).toEqual(expectedIds);
    },
  );

  test('keeps a rejected entry', () => {
    expect(listDisplayedIds(buildNight(), [{ mutation: addTune, status: 'failed' }])).toEqual([
      'entry',
    ]);
  });

  test('undoes a rejected removal', () => {
    const items = [{ mutation: { ...addTune, type: 'removeTune' }, status: 'failed' }];

    expect(listDisplayedIds(buildNight([buildSet('set', [buildEntry('entry')])]), items)).toEqual([
      'entry',
    ]);
  });

  test('ignores the mutations of another night', () => {
    expect(
      listDisplayedIds(buildNight(), [
        { mutation: { ...addTune, nightId: 'other' }, status: 'pending' },
      ]),
    ).toEqual([]);
  });
});

describe('a start that joined another night', () => {
  const items = LIVE_LOG_QUEUE.rewriteItems([
    acknowledgeMutation(startNight, 1),
    { mutation: { ...addTune, nightId: 'provisional' }, status: 'pending' },
  ]);

  test('redirects the pending mutations', () => {
    expect(items[1].mutation.nightId).toBe('night');
  });

  test('keeps its entries on screen until the first snapshot', () => {
    expect(listDisplayedIds(undefined, items, 'provisional')).toEqual(['entry']);
  });

  test.each([
    [7, 0],
    [8, 1],
  ])('after %i days leaves %i obsolete items', (dayCount, expectedCount) => {
    const now = new Date(getTimeAtMinute(dayCount * 24 * 60));

    expect(listObsoleteItems(items, buildNight(), now)).toHaveLength(expectedCount);
  });
});

test('a night whose start was rejected is not open', () => {
  const items = [{ mutation: startNight, status: 'failed', errorCode: 'SESSION_ARCHIVED' }];

  const { night } = buildNightView({ nightId: 'provisional', items, user: AOIFE });

  expect(isNightOpen(night, new Date(getTimeAtMinute(6)))).toBe(false);
});

describe('a rejected entry that the player removed', () => {
  const rejectedAdd = { mutation: addTune, status: 'failed', errorCode: 'NIGHT_CLOSED' };
  const rejectedRemove = {
    mutation: { ...addTune, type: 'removeTune' },
    status: 'failed',
    errorCode: 'ENTRY_NOT_FOUND',
  };

  test('leaves the queue', () => {
    expect(LIVE_LOG_QUEUE.rewriteItems([rejectedAdd, rejectedRemove])).toEqual([]);
  });

  test('stays on screen if Undo restored it', () => {
    const items = LIVE_LOG_QUEUE.rewriteItems([rejectedAdd, rejectedRemove, rejectedAdd]);

    expect(listDisplayedIds(buildNight(), items)).toEqual(['entry']);
  });
});

test('a rejected Undo stays in the queue when the server accepted the removal', () => {
  const items = [
    acknowledgeMutation({ ...addTune, type: 'removeTune' }, 2),
    { mutation: addTune, status: 'failed', errorCode: 'NIGHT_CLOSED' },
  ];

  expect(LIVE_LOG_QUEUE.rewriteItems(items)).toEqual(items);
});
