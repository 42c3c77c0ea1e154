import { ApiError } from '@tune-tracker/core/api/errors.ts';
import type { MutationOfType, NightMutation } from '@tune-tracker/core/api/live-log-mutations.ts';
import { DAY_MS } from '@tune-tracker/core/calendar/epoch-day.ts';
import {
  getClosingTime,
  isChangeAllowed,
  MAX_ENTRIES_PER_NIGHT,
  MAX_SETS_PER_NIGHT,
} from '@tune-tracker/core/live-log/night-rules.ts';
import { resolveTuneId } from '../tunes/tune-repository.ts';
import type { MutationContext } from './mutation-context.ts';
import { closeNight, type NightRow } from './night-repository.ts';
import {
  appendSet,
  deleteEntry,
  findEntry,
  findSet,
  insertEntry,
  updateEntryTune,
  updateSetRemoval,
  type EntryRow,
} from './set-repository.ts';

interface NightContext extends MutationContext {
  /** Locked by `transaction`. */
  night: NightRow;
}

/** Returns `earliest` when it is after `latest`. */
function clampTime(time: Date, earliest: Date, latest: Date): Date {
  return new Date(Math.max(Math.min(time.getTime(), latest.getTime()), earliest.getTime()));
}

/** A phone that started offline can have logged before `openedAt`, but not a day before. */
function clampPlayedTime({ night, createdAt }: NightContext, playedAt: Date): Date {
  return clampTime(playedAt, new Date(night.openedAt.getTime() - DAY_MS), createdAt);
}

function assertChangeAllowed(
  { night, userId, createdAt, now }: NightContext,
  { isNamingUnknownTune } = { isNamingUnknownTune: false },
): void {
  const change = { createdAt, isByOpener: night.openedBy === userId, isNamingUnknownTune };
  if (isChangeAllowed(night, change, now)) return;
  const closedAt = getClosingTime(night).toISOString();
  throw new ApiError('NIGHT_CLOSED', `Night is closed: nightId=${night.id}, closedAt=${closedAt}`);
}

async function getOwnEntry(
  { transaction, night, userId }: NightContext,
  entryId: string,
): Promise<EntryRow> {
  const entry = await findEntry(transaction, night.id, entryId);
  if (entry === undefined) {
    throw new ApiError('ENTRY_NOT_FOUND', `No such entry: entryId=${entryId}`);
  }
  if (entry.loggedBy !== userId) {
    throw new ApiError('FORBIDDEN', `Entry belongs to another user: entryId=${entryId}`);
  }
  return entry;
}

type TuneFields = Pick<EntryRow, 'tuneId' | 'typedName'>;

async function resolveTuneFields(
  { transaction }: NightContext,
  { tuneId, typedName }: TuneFields,
): Promise<TuneFields> {
  if (tuneId === null) return { tuneId, typedName };
  return { tuneId: await resolveTuneId(transaction, tuneId), typedName: null };
}

async function createOrRestoreSet(
  context: NightContext,
  setId: string,
  playedAt: Date,
): Promise<void> {
  const { transaction, night, userId } = context;
  const set = await findSet(transaction, night.id, setId);
  if (set !== undefined) {
    if (set.removedAt !== null) await updateSetRemoval(transaction, setId, null);
    return;
  }
  const newSet = { id: setId, nightId: night.id, createdBy: userId, createdAt: playedAt };
  if ((await appendSet(transaction, newSet)) > MAX_SETS_PER_NIGHT) {
    throw new ApiError(
      'NIGHT_FULL',
      `Too many sets: nightId=${night.id}, limit=${MAX_SETS_PER_NIGHT}`,
    );
  }
}

async function addSet(context: NightContext, { setId }: MutationOfType<'addSet'>): Promise<void> {
  assertChangeAllowed(context);
  await createOrRestoreSet(context, setId, clampPlayedTime(context, context.createdAt));
}

async function removeSet(
  context: NightContext,
  { setId }: MutationOfType<'removeSet'>,
): Promise<void> {
  const { transaction, night, userId, now } = context;
  assertChangeAllowed(context);
  const set = await findSet(transaction, night.id, setId);
  if (set === undefined) throw new ApiError('SET_NOT_FOUND', `No such set: setId=${setId}`);
  if (set.createdBy !== userId) {
    throw new ApiError('FORBIDDEN', `Set belongs to another user: setId=${setId}`);
  }
  if (set.hasEntries) throw new ApiError('SET_NOT_EMPTY', `Set has entries: setId=${setId}`);
  await updateSetRemoval(transaction, setId, now);
}

async function addTune(context: NightContext, mutation: MutationOfType<'addTune'>): Promise<void> {
  const { transaction, night, userId, createdAt } = context;
  assertChangeAllowed(context);
  if (night.tuneCount >= MAX_ENTRIES_PER_NIGHT) {
    throw new ApiError(
      'NIGHT_FULL',
      `Too many entries: nightId=${night.id}, limit=${MAX_ENTRIES_PER_NIGHT}`,
    );
  }
  const loggedAt = clampPlayedTime(context, new Date(mutation.loggedAt ?? createdAt));
  await createOrRestoreSet(context, mutation.setId, loggedAt);
  await insertEntry(transaction, {
    id: mutation.entryId,
    setId: mutation.setId,
    clientId: mutation.clientId,
    ...(await resolveTuneFields(context, mutation)),
    position: night.maxEntryPosition + 1,
    loggedBy: userId,
    loggedAt,
  });
}

async function replaceTune(
  context: NightContext,
  mutation: MutationOfType<'replaceTune'>,
): Promise<void> {
  const entry = await getOwnEntry(context, mutation.entryId);
  assertChangeAllowed(context, { isNamingUnknownTune: entry.tuneId === null });
  await updateEntryTune(context.transaction, entry.id, await resolveTuneFields(context, mutation));
}

async function removeTune(
  context: NightContext,
  { entryId }: MutationOfType<'removeTune'>,
): Promise<void> {
  const entry = await getOwnEntry(context, entryId);
  assertChangeAllowed(context);
  await deleteEntry(context.transaction, entry.id);
}

async function endNight(context: NightContext): Promise<void> {
  const { transaction, night, userId, createdAt } = context;
  if (night.openedBy !== userId) {
    throw new ApiError('FORBIDDEN', `Night was opened by another user: nightId=${night.id}`);
  }
  assertChangeAllowed(context);
  await closeNight(
    transaction,
    night.id,
    clampTime(createdAt, night.openedAt, getClosingTime(night)),
  );
}

/** Authorizes and writes `mutation`. A rejection throws ApiError, which rolls the writes back. */
export function applyNightMutation(context: NightContext, mutation: NightMutation): Promise<void> {
  switch (mutation.type) {
    case 'addSet':
      return addSet(context, mutation);
    case 'removeSet':
      return removeSet(context, mutation);
    case 'addTune':
      return addTune(context, mutation);
    case 'replaceTune':
      return replaceTune(context, mutation);
    case 'removeTune':
      return removeTune(context, mutation);
    case 'endNight':
      return endNight(context);
  }
}
