import { expect, test } from '@jest/globals';
import * as fastCheck from 'fast-check';
import {
  AOIFE,
  buildEntry,
  buildNight,
  buildSet,
  buildTune,
  getTimeAtMinute,
} from '../../../../test/support/night-builders.ts';
import { applyMutation } from './apply-mutation.ts';
import { listEntries } from './ordering.ts';

const PROPERTY_OPTIONS = { seed: 6 };

const mutationArbitrary = fastCheck.record({
  type: fastCheck.constantFrom(
    'addSet',
    'removeSet',
    'addTune',
    'addTune',
    'replaceTune',
    'removeTune',
    'endNight',
  ),
  createdAt: fastCheck.integer({ min: 0, max: 20 }).map(getTimeAtMinute),
  setId: fastCheck.constantFrom('set1', 'set2', 'set3'),
  entryId: fastCheck.constantFrom('entry1', 'entry2', 'entry3', 'entry4', 'entry5'),
  tune: fastCheck.constantFrom(null, buildTune('The Kesh'), buildTune('The Banshee')),
  typedName: fastCheck.constant(null),
});
const historyArbitrary = fastCheck.array(mutationArbitrary, { maxLength: 40, size: 'max' });

function applyMutations(mutations, night = buildNight()) {
  return mutations.reduce((current, mutation) => applyMutation(current, mutation, AOIFE), night);
}

test('applying a mutation twice equals applying it once', async () => {
  await fastCheck.assert(
    fastCheck.property(historyArbitrary, mutationArbitrary, (history, mutation) => {
      expect(applyMutations([...history, mutation, mutation])).toEqual(
        applyMutations([...history, mutation]),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('holds exactly the entries whose last add or remove was an add', async () => {
  await fastCheck.assert(
    fastCheck.property(historyArbitrary, (history) => {
      const expectedIds = new Set();
      for (const { type, entryId } of history) {
        if (type === 'addTune') expectedIds.add(entryId);
        if (type === 'removeTune') expectedIds.delete(entryId);
      }

      const entryIds = listEntries(applyMutations(history)).map(({ id }) => id);

      expect(entryIds.sort()).toEqual([...expectedIds].sort());
    }),
    PROPERTY_OPTIONS,
  );
});

test('puts sets and entries in the order played, whatever their order of arrival', async () => {
  const playedTunes = Array.from({ length: 12 }, (_, minute) => ({
    type: 'addTune',
    setId: `set${Math.floor(minute / 3)}`,
    entryId: `entry${minute}`,
    createdAt: getTimeAtMinute(minute),
  }));

  await fastCheck.assert(
    fastCheck.property(fastCheck.shuffledSubarray(playedTunes, { minLength: 12 }), (arrivals) => {
      const entryIds = listEntries(applyMutations(arrivals)).map(({ id }) => id);

      expect(entryIds).toEqual(playedTunes.map(({ entryId }) => entryId));
    }),
    PROPERTY_OPTIONS,
  );
});

test('Undo puts an entry back at its index', () => {
  const entries = [1, 2, 3].map((minute) =>
    buildEntry(`entry${minute}`, { loggedAt: getTimeAtMinute(minute) }),
  );
  const target = { setId: 'set', entryId: 'entry2', createdAt: getTimeAtMinute(9) };

  const night = applyMutations(
    [
      { type: 'removeTune', ...target },
      { type: 'addTune', ...target, loggedAt: getTimeAtMinute(2) },
    ],
    buildNight([buildSet('set', entries)]),
  );

  expect(listEntries(night).map(({ id }) => id)).toEqual(['entry1', 'entry2', 'entry3']);
});
