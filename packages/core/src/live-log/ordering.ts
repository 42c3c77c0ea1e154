import type { Entry, Night, TuneSet } from '../api/nights.ts';

/** The order played. Arrival at the server breaks ties. */
export function compareSets(first: TuneSet, second: TuneSet): number {
  return (
    Date.parse(first.createdAt) - Date.parse(second.createdAt) || first.position - second.position
  );
}

export function compareEntries(first: Entry, second: Entry): number {
  return (
    Date.parse(first.loggedAt) - Date.parse(second.loggedAt) || first.position - second.position
  );
}

/** An empty set is displayed only while it is last, so two simultaneous "New set" taps look like one. */
export function listDisplayedSets({ sets }: Night): TuneSet[] {
  return sets.filter((set, index) => set.entries.length > 0 || index === sets.length - 1);
}

export function listPlayedSets({ sets }: Night): TuneSet[] {
  return sets.filter((set) => set.entries.length > 0);
}

/** The displayed number of the set. A set that is not displayed gets the next free number. */
export function getSetNumber(night: Night, setId: string | undefined): number {
  const sets = listDisplayedSets(night);
  const index = sets.findIndex(({ id }) => id === setId);
  return (index === -1 ? sets.length : index) + 1;
}

export function getCurrentSet(night: Night): TuneSet | undefined {
  return night.sets.at(-1);
}

export function listEntries(night: Night): Entry[] {
  return night.sets.flatMap((set) => set.entries);
}

/** Snapshots arrive over both HTTP and the channel, so an older one can arrive later. */
export function selectNewerSnapshot(current: Night | undefined, received: Night): Night {
  return current !== undefined && current.version > received.version ? current : received;
}
