import { z } from 'zod';
import { timestampSchema } from './common.ts';
import { defineEndpoint } from './endpoint.ts';
import { errorResponseSchema } from './errors.ts';
import { tuneSummarySchema } from './tunes.ts';

export const MAX_USER_TUNE_COUNT = 5_000;
export const MAX_CHANGES_PER_REQUEST = 100;

export const TUNE_STATUSES = ['want', 'learning', 'known'] as const;
export const tuneStatusSchema = z.enum(TUNE_STATUSES);
export type TuneStatus = z.infer<typeof tuneStatusSchema>;

const tuneSourceSchema = z.enum(['manual', 'sync', 'listen']);
export type TuneSource = z.infer<typeof tuneSourceSchema>;

/** A tune in a user's list. `key` is the preferred setting's, when there is one. */
export const userTuneSchema = tuneSummarySchema.extend({
  status: tuneStatusSchema,
  source: tuneSourceSchema,
  preferredSettingId: z.uuid().nullable(),
  addedAt: timestampSchema,
});
export type UserTune = z.infer<typeof userTuneSchema>;

const changeSchema = z.object({
  clientId: z.uuid(),
  /** When the user made the change. Of two changes to one value, the later one is kept. */
  createdAt: timestampSchema,
  tuneId: z.uuid(),
});

export const statusChangeSchema = changeSchema.extend({
  type: z.literal('setStatus'),
  /** Null removes the tune from the list. */
  status: tuneStatusSchema.nullable(),
  /** Applies only when the change adds the tune. */
  source: tuneSourceSchema,
  /** Undo passes the removed tune's value. The default is `createdAt`. */
  addedAt: timestampSchema.optional(),
});
export type StatusChange = z.infer<typeof statusChangeSchema>;

/** Has no effect on a tune that is not in the list. */
export const preferredSettingChangeSchema = changeSchema.extend({
  type: z.literal('setPreferredSetting'),
  settingId: z.uuid().nullable(),
});
export type PreferredSettingChange = z.infer<typeof preferredSettingChangeSchema>;

const userTuneChangeSchema = z.discriminatedUnion('type', [
  statusChangeSchema,
  preferredSettingChangeSchema,
]);
export type UserTuneChange = z.infer<typeof userTuneChangeSchema>;

export const listUserTunesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/me/tunes',
  summary: "Get the signed-in user's whole tune list",
  access: 'signedIn',
  response: z.object({ tunes: z.array(userTuneSchema) }),
});

export const changeRejectionSchema = z.object({
  clientId: z.uuid(),
  /** NOT_FOUND: `settingId` is not one of the tune's settings. */
  code: errorResponseSchema.shape.code.extract(['TUNE_NOT_FOUND', 'NOT_FOUND', 'TUNE_LIST_FULL']),
});
export type ChangeRejection = z.infer<typeof changeRejectionSchema>;

const changeOutcomeSchema = z.object({
  /** The present state of each listed tune that a change named. */
  tunes: z.array(userTuneSchema),
  /** The named ids that are not in the list, the former ids of merged tunes among them. */
  unlistedTuneIds: z.array(z.uuid()),
  rejections: z.array(changeRejectionSchema),
});
export type ChangeOutcome = z.infer<typeof changeOutcomeSchema>;

export const changeUserTunesEndpoint = defineEndpoint({
  method: 'POST',
  path: '/me/tunes/changes',
  summary: 'Apply changes to the tune list in order. Idempotent; a rejection skips only its change',
  access: 'signedIn',
  body: z.object({ changes: z.array(userTuneChangeSchema).min(1).max(MAX_CHANGES_PER_REQUEST) }),
  response: changeOutcomeSchema,
});
