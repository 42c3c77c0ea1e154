import type { Entry, Night } from '@tune-tracker/core/api/nights.ts';
import type { TuneChoice } from '../use-night-actions.ts';

/** The night and the set that receive the chosen tune. */
export interface PickerTarget {
  night: Night;
  setEntries: Entry[];
  previousEntry: Entry | undefined;
  onChoose: (choice: TuneChoice) => void;
}
