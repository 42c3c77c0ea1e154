import type { PublicUser } from '../api/accounts.ts';
import type { Entry, Night, TuneSet } from '../api/nights.ts';
import type { LocalMutation } from './local-mutation.ts';
import { compareEntries, compareSets, listEntries } from './ordering.ts';

type LocalMutationOfType<Type> = Extract<LocalMutation, { type: Type }>;

function getNextPosition(rows: { position: number }[]): number {
  return Math.max(0, ...rows.map(({ position }) => position)) + 1;
}

function getTuneFields({
  tune = null,
  typedName,
}: LocalMutationOfType<'addTune' | 'replaceTune'>): Pick<Entry, 'tune' | 'typedName'> {
  return { tune, typedName: tune === null ? typedName : null };
}

/** The other sets keep their identity. */
function updateEntries(
  night: Night,
  isTargetSet: (set: TuneSet) => boolean,
  getEntries: (entries: Entry[]) => Entry[],
): Night {
  const sets = night.sets.map((set) =>
    isTargetSet(set) ? { ...set, entries: getEntries(set.entries) } : set,
  );
  return { ...night, sets };
}

function replaceEntry(
  night: Night,
  entryId: string,
  getReplacements: (entry: Entry) => Entry[],
): Night {
  return updateEntries(
    night,
    (set) => set.entries.some(({ id }) => id === entryId),
    (entries) =>
      entries.flatMap((entry) => (entry.id === entryId ? getReplacements(entry) : entry)),
  );
}

function addSet(
  night: Night,
  { setId, createdAt }: LocalMutationOfType<'addSet' | 'addTune'>,
  author: PublicUser,
): Night {
  if (night.sets.some(({ id }) => id === setId)) return night;
  const position = getNextPosition(night.sets);
  const set = { id: setId, position, createdBy: author.id, createdAt, entries: [] };
  return { ...night, sets: [...night.sets, set].sort(compareSets) };
}

function addTune(
  night: Night,
  mutation: LocalMutationOfType<'addTune'>,
  author: PublicUser,
): Night {
  const nightEntries = listEntries(night);
  if (nightEntries.some(({ id }) => id === mutation.entryId)) return night;
  const entry = {
    id: mutation.entryId,
    ...getTuneFields(mutation),
    position: getNextPosition(nightEntries),
    loggedBy: author,
    loggedAt: mutation.loggedAt ?? mutation.createdAt,
  };
  return updateEntries(
    addSet(night, mutation, author),
    (set) => set.id === mutation.setId,
    (entries) => [...entries, entry].sort(compareEntries),
  );
}

/**
 * Predicts the snapshot that follows the server's acceptance of `mutation`. It is idempotent,
 * because a snapshot can show a mutation before the phone receives its acknowledgement.
 */
export function applyMutation(night: Night, mutation: LocalMutation, author: PublicUser): Night {
  switch (mutation.type) {
    case 'addSet':
      return addSet(night, mutation, author);
    case 'removeSet': {
      const sets = night.sets.filter((set) => set.id !== mutation.setId || set.entries.length > 0);
      return { ...night, sets };
    }
    case 'addTune':
      return addTune(night, mutation, author);
    case 'replaceTune':
      return replaceEntry(night, mutation.entryId, (entry) => [
        { ...entry, ...getTuneFields(mutation) },
      ]);
    case 'removeTune':
      return replaceEntry(night, mutation.entryId, () => []);
    case 'endNight':
      return { ...night, closedAt: night.closedAt ?? mutation.createdAt };
    case 'startNight':
    case 'joinSession':
    case 'leaveSession':
      return night;
  }
}
