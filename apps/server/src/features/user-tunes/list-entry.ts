import type {
  PreferredSettingChange,
  StatusChange,
  UserTuneChange,
} from '@tune-tracker/core/api/user-tunes.ts';
import type { UserTuneRemoval, UserTuneRow } from './user-tune-repository.ts';

/** The last thing that a user did with a tune: listed it or removed it. */
export type ListEntry = UserTuneRow | UserTuneRemoval;

export interface ChangeContext {
  userId: string;
  now: Date;
}

export function isListed(entry: ListEntry | undefined): entry is UserTuneRow {
  return entry !== undefined && 'status' in entry;
}

/** A time from a phone's fast clock would outrank later changes; PostgreSQL has no year 0. */
function clampToPast(timestamp: string, now: Date): Date {
  return new Date(Math.max(0, Math.min(Date.parse(timestamp), now.getTime())));
}

function applyStatusChange(
  entry: ListEntry | undefined,
  { tuneId, status, source, createdAt, addedAt = createdAt }: StatusChange,
  { userId, now }: ChangeContext,
): ListEntry {
  const changedAt = clampToPast(createdAt, now);
  if (entry && changedAt < (isListed(entry) ? entry.updatedAt : entry.removedAt)) return entry;
  if (status === null) return { userId, tuneId, removedAt: changedAt };
  if (isListed(entry)) return { ...entry, status, updatedAt: changedAt };
  return {
    userId,
    tuneId,
    status,
    source,
    addedAt: clampToPast(addedAt, now),
    updatedAt: changedAt,
    preferredSettingId: null,
    settingPreferredAt: null,
  };
}

function applyPreferredSettingChange(
  entry: ListEntry | undefined,
  { settingId, createdAt }: PreferredSettingChange,
  { now }: ChangeContext,
): ListEntry | undefined {
  if (!isListed(entry)) return entry;
  const changedAt = clampToPast(createdAt, now);
  if (entry.settingPreferredAt && changedAt < entry.settingPreferredAt) return entry;
  return { ...entry, preferredSettingId: settingId, settingPreferredAt: changedAt };
}

/** Last writer wins, by the time of the user's action and separately for status and setting. */
export function applyChange(
  entry: ListEntry | undefined,
  change: UserTuneChange,
  context: ChangeContext,
): ListEntry | undefined {
  return change.type === 'setStatus'
    ? applyStatusChange(entry, change, context)
    : applyPreferredSettingChange(entry, change, context);
}
