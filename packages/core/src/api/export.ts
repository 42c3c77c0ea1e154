import { z } from 'zod';
import { dateSchema, timestampSchema } from './common.ts';
import { cursorQuerySchema, nextCursorSchema } from './cursor.ts';
import { defineEndpoint } from './endpoint.ts';
import { settingSchema, tuneSummarySchema } from './tunes.ts';

export const EXPORT_PAGE_SIZE = 150;

const ownEntrySchema = z.object({
  date: dateSchema,
  loggedAt: timestampSchema,
  sessionName: z.string(),
  venueName: z.string(),
  /** As Night detail numbers the set. */
  setNumber: z.int(),
  /** For an unknown tune, what the player typed, if anything. */
  tuneName: z.string().nullable(),
  tuneType: tuneSummarySchema.shape.type.nullable(),
  archiveTuneId: z.int().nullable(),
});
export type OwnEntry = z.infer<typeof ownEntrySchema>;

const ownSettingSchema = z.object({
  tune: tuneSummarySchema.pick({ archiveTuneId: true, name: true, type: true }),
  setting: settingSchema.omit({ id: true }),
});
export type OwnSetting = z.infer<typeof ownSettingSchema>;

export const listOwnEntriesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/me/entries',
  summary: 'List the entries that the user logged, oldest first',
  access: 'signedIn',
  query: cursorQuerySchema,
  response: z.object({ items: z.array(ownEntrySchema), nextCursor: nextCursorSchema }),
});

export const listOwnSettingsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/me/settings',
  summary: "List the preferred, or else first, setting of each tune in the user's list",
  access: 'signedIn',
  query: cursorQuerySchema,
  response: z.object({ items: z.array(ownSettingSchema), nextCursor: nextCursorSchema }),
});
