import { tuneSummarySchema } from '@tune-tracker/core/api/tunes.ts';
import {
  preferredSettingChangeSchema,
  statusChangeSchema,
  type ChangeOutcome,
  type UserTune,
} from '@tune-tracker/core/api/user-tunes.ts';
import { z } from 'zod';

/** A change as the server takes it, with what the phone needs to display it until then. */
export const queuedChangeSchema = z.discriminatedUnion('type', [
  statusChangeSchema.extend({ addedTune: tuneSummarySchema.optional() }),
  preferredSettingChangeSchema.extend({ key: z.string().nullable() }),
]);
export type QueuedChange = z.infer<typeof queuedChangeSchema>;

function applyQueuedChange(tune: UserTune | undefined, change: QueuedChange): UserTune | undefined {
  if (change.type === 'setPreferredSetting') {
    return tune && { ...tune, preferredSettingId: change.settingId, key: change.key };
  }
  const { status, source, addedTune, createdAt, addedAt = createdAt } = change;
  if (status === null) return undefined;
  if (tune) return { ...tune, status };
  return addedTune && { ...addedTune, status, source, addedAt, preferredSettingId: null };
}

/** Returns the list as the user sees it: `changes` replayed over the server's `tunes`. */
export function applyQueuedChanges(
  tunes: UserTune[],
  changes: QueuedChange[],
): ReadonlyMap<string, UserTune> {
  const tuneById = new Map(tunes.map((tune) => [tune.id, tune]));
  for (const change of changes) {
    const tune = applyQueuedChange(tuneById.get(change.tuneId), change);
    if (tune) tuneById.set(change.tuneId, tune);
    else tuneById.delete(change.tuneId);
  }
  return tuneById;
}

/** Brings `tunes` up to date with a batch that the server has applied. */
export function mergeChangeOutcome(tunes: UserTune[], outcome: ChangeOutcome): UserTune[] {
  const tuneById = new Map([...tunes, ...outcome.tunes].map((tune) => [tune.id, tune]));
  for (const tuneId of outcome.unlistedTuneIds) tuneById.delete(tuneId);
  return [...tuneById.values()];
}
