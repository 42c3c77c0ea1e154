import type { NightView } from '../queue/night-view.ts';
import type { NightPermissions } from '../use-night-permissions.ts';

/** The sheet that is open over a night. An "addTune" without `setId` adds to the current set. */
export type NightSheet =
  | { type: 'addTune'; setId?: string }
  | { type: 'replaceTune' | 'entry'; entryId: string }
  | { type: 'set'; setId: string };

export interface NightSheetProps {
  view: NightView;
  permissions: NightPermissions;
  /** Null closes the sheet. */
  onChangeSheet: (sheet: NightSheet | null) => void;
}
