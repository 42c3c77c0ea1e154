import type { Night } from '@tune-tracker/core/api/nights.ts';
import { getEditDeadline } from '@tune-tracker/core/live-log/night-rules.ts';
import type { LiveLogItem } from './live-log-queue.ts';
import { isShownBySnapshot } from './night-view.ts';

/** A startNight that joined another night is the record of that night's provisional id. */
function isNightIdMapping(item: LiveLogItem, snapshot: Night): boolean {
  return item.mutation.type === 'startNight' && item.mutation.nightId !== snapshot.id;
}

/** The acknowledged items that can leave the queue now that the phone has `snapshot`. */
export function listObsoleteItems(items: LiveLogItem[], snapshot: Night, now: Date): LiveLogItem[] {
  const isMappingNeeded = now <= getEditDeadline(snapshot);
  return items.filter(
    (item) =>
      isShownBySnapshot(item, snapshot) && !(isMappingNeeded && isNightIdMapping(item, snapshot)),
  );
}
