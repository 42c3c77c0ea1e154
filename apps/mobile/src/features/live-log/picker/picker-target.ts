import type { Entry, Night } from '@tune-tracker/core/api/nights.ts';
import type { TuneChoice } from '../use-night-actions.ts';

/** Where the chosen tune will go. */
export interface PickerTarget {
  night: Night;
  setEntries: Entry[];
  previousEntry: Entry | undefined;
  onChoose: (choice: TuneChoice) => void;
}
