import { z } from 'zod';
import { emptyResponseSchema, timestampSchema } from './common.ts';
import { defineEndpoint } from './endpoint.ts';
import { errorResponseSchema } from './errors.ts';
import { archiveIdSchema, archiveSearchResultSchema } from './tunes.ts';
import { tuneStatusSchema } from './user-tunes.ts';

export const MAX_TUNES_PER_SYNC = 2_000;

const importStatusSchema = tuneStatusSchema.extract(['known', 'learning']);
/** The status that a sync gives to the tunes it adds. */
export type ImportStatus = z.infer<typeof importStatusSchema>;

const tunebookPreviewSchema = z.object({
  memberId: z.int(),
  memberName: z.string().nullable(),
  tuneCount: z.int(),
  /** The tunebook's first page. */
  tunes: z.array(archiveSearchResultSchema.omit({ matchedAlias: true })),
});
export type TunebookPreview = z.infer<typeof tunebookPreviewSchema>;

const tunebookSyncSchema = z.object({
  id: z.uuid(),
  memberId: z.int(),
  status: importStatusSchema,
  /** Tunes enter the list during "names". Settings that the catalogue lacks arrive during "notation". */
  phase: z.enum(['names', 'notation', 'done']),
  /** Set when the sync has given up in `phase`. */
  errorCode: errorResponseSchema.shape.code.nullable(),
  /** The last attempt failed, and another is scheduled. */
  isRetrying: z.boolean(),
  /** The size of the tunebook. Each tune read so far is added, existing or remaining. */
  tuneCount: z.int(),
  addedCount: z.int(),
  existingCount: z.int(),
  /** Left out because of MAX_TUNES_PER_SYNC, or else because the list is full. */
  remainingCount: z.int(),
  /** The tunes that lacked notation when "notation" began, and those that still lack it. */
  notationCount: z.int(),
  pendingNotationCount: z.int(),
});
export type TunebookSync = z.infer<typeof tunebookSyncSchema>;

const syncStateSchema = z.object({
  /** The user's latest sync, running or ended. */
  sync: tunebookSyncSchema.nullable(),
  /** The last member whose whole tunebook was read, and when. */
  archiveMemberId: z.int().nullable(),
  lastSyncAt: timestampSchema.nullable(),
});
export type SyncState = z.infer<typeof syncStateSchema>;

export function isSyncRunning(sync: Pick<TunebookSync, 'phase' | 'errorCode'>): boolean {
  return sync.phase !== 'done' && sync.errorCode === null;
}

export const previewTunebookEndpoint = defineEndpoint({
  method: 'GET',
  path: '/tunebook-preview',
  summary: "Get the size and first tunes of an archive member's public tunebook",
  access: 'public',
  query: z.object({ memberId: archiveIdSchema }),
  response: tunebookPreviewSchema,
});

export const startSyncEndpoint = defineEndpoint({
  method: 'POST',
  path: '/sync-tunebook',
  summary: "Add a member's tunebook to the list: its first page now, the rest in the background",
  access: 'signedIn',
  body: z.object({ memberId: archiveIdSchema, status: importStatusSchema.default('known') }),
  response: syncStateSchema,
});

export const getSyncStateEndpoint = defineEndpoint({
  method: 'GET',
  path: '/sync-tunebook',
  summary: 'Get the progress or result of the latest tunebook sync',
  access: 'signedIn',
  response: syncStateSchema,
});

export const stopSyncEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/sync-tunebook',
  summary: 'Stop the tunebook sync; the tunes it has added stay in the list',
  access: 'signedIn',
  response: emptyResponseSchema,
});
