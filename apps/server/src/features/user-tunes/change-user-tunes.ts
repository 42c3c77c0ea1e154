import {
  MAX_USER_TUNE_COUNT,
  type ChangeOutcome,
  type ChangeRejection,
  type UserTuneChange,
} from '@tune-tracker/core/api/user-tunes.ts';
import type { DatabaseTransaction } from '../../database/connection.ts';
import { resolveTuneIds } from '../tunes/tune-repository.ts';
import { applyChange, isListed, type ChangeContext, type ListEntry } from './list-entry.ts';
import {
  countUserTunes,
  getTuneIdBySettingId,
  listRemovals,
  listUserTuneRows,
  listUserTunes,
  lockUserTunes,
  removeUserTunes,
  upsertUserTunes,
} from './user-tune-repository.ts';

/** The part of a list that a batch touches. The changes are applied to it in memory. */
interface ListDraft {
  currentTuneIdByRequestedId: Map<string, string>;
  tuneIdBySettingId: Map<string, string>;
  entryByTuneId: Map<string, ListEntry>;
  tuneCount: number;
}

function getSettingId(change: UserTuneChange): string | null {
  return change.type === 'setPreferredSetting' ? change.settingId : null;
}

async function readDraft(
  transaction: DatabaseTransaction,
  userId: string,
  changes: UserTuneChange[],
): Promise<ListDraft> {
  const requestedIds = changes.map(({ tuneId }) => tuneId);
  const settingIds = changes.map(getSettingId).filter((settingId) => settingId !== null);
  const currentTuneIdByRequestedId = await resolveTuneIds(transaction, requestedIds);
  const tuneIds = [...currentTuneIdByRequestedId.values()];
  // A tune that was removed and added again has both rows, and the listed one takes precedence.
  const entries = [
    ...(await listRemovals(transaction, userId, tuneIds)),
    ...(await listUserTuneRows(transaction, userId, tuneIds)),
  ];
  return {
    currentTuneIdByRequestedId,
    tuneIdBySettingId: await getTuneIdBySettingId(transaction, settingIds),
    entryByTuneId: new Map(entries.map((entry) => [entry.tuneId, entry])),
    tuneCount: await countUserTunes(transaction, userId),
  };
}

/** Returns the reason when `change` is rejected, and leaves `draft` as it was. */
function applyToDraft(
  draft: ListDraft,
  change: UserTuneChange,
  context: ChangeContext,
): ChangeRejection['code'] | null {
  const tuneId = draft.currentTuneIdByRequestedId.get(change.tuneId);
  if (tuneId === undefined) return 'TUNE_NOT_FOUND';
  const settingId = getSettingId(change);
  if (settingId !== null && draft.tuneIdBySettingId.get(settingId) !== tuneId) return 'NOT_FOUND';

  const previousEntry = draft.entryByTuneId.get(tuneId);
  const entry = applyChange(previousEntry, { ...change, tuneId }, context);
  const addedCount = Number(isListed(entry)) - Number(isListed(previousEntry));
  if (addedCount > 0 && draft.tuneCount >= MAX_USER_TUNE_COUNT) return 'TUNE_LIST_FULL';

  if (entry) draft.entryByTuneId.set(tuneId, entry);
  draft.tuneCount += addedCount;
  return null;
}

/** Applies `changes` in order, with a number of queries that does not depend on their count. */
export async function changeUserTunes(
  transaction: DatabaseTransaction,
  changes: UserTuneChange[],
  context: ChangeContext,
): Promise<ChangeOutcome> {
  const { userId } = context;
  await lockUserTunes(transaction, userId);
  const draft = await readDraft(transaction, userId, changes);

  const rejections: ChangeRejection[] = [];
  for (const change of changes) {
    const code = applyToDraft(draft, change, context);
    if (code !== null) rejections.push({ clientId: change.clientId, code });
  }

  const entries = [...draft.entryByTuneId.values()];
  const removals = entries.filter((entry) => 'removedAt' in entry);
  await removeUserTunes(transaction, userId, removals);
  await upsertUserTunes(transaction, entries.filter(isListed));

  const currentTuneIds = [...draft.entryByTuneId.keys()];
  const namedTuneIds = new Set([...currentTuneIds, ...changes.map(({ tuneId }) => tuneId)]);
  return {
    tunes: await listUserTunes(transaction, userId, currentTuneIds),
    unlistedTuneIds: [...namedTuneIds].filter((id) => !isListed(draft.entryByTuneId.get(id))),
    rejections,
  };
}
