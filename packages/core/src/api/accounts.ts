import { z } from 'zod';
import { createNameSchema, emptyResponseSchema, timestampSchema } from './common.ts';
import { defineEndpoint } from './endpoint.ts';

export const DISPLAY_NAME_MIN_LENGTH = 2;
export const DISPLAY_NAME_MAX_LENGTH = 40;

export const displayNameSchema =
  createNameSchema(DISPLAY_NAME_MAX_LENGTH).min(DISPLAY_NAME_MIN_LENGTH);

export const languageSchema = z.enum(['en', 'ga']);
export type Language = z.infer<typeof languageSchema>;

export const localeSchema = z.enum([...languageSchema.options, 'system']);
export type Locale = z.infer<typeof localeSchema>;

/** The signed-in user's own record. Other users see only `id` and `displayName`. */
export const userSchema = z.object({
  id: z.uuid(),
  displayName: z.string(),
  locale: localeSchema,
  archiveMemberId: z.int().nullable(),
  lastSyncAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

export const publicUserSchema = userSchema.pick({ id: true, displayName: true });
export type PublicUser = z.infer<typeof publicUserSchema>;

const userChangesSchema = z
  .object({ displayName: displayNameSchema, locale: localeSchema })
  .partial();
export type UserChanges = z.infer<typeof userChangesSchema>;

export const getAccountEndpoint = defineEndpoint({
  method: 'GET',
  path: '/me',
  summary: 'Get the signed-in user',
  access: 'signedIn',
  response: userSchema,
});

export const updateAccountEndpoint = defineEndpoint({
  method: 'PATCH',
  path: '/me',
  summary: 'Change the display name or locale',
  access: 'signedIn',
  body: userChangesSchema.refine(
    (changes) => Object.keys(changes).length > 0,
    'Expected displayName or locale',
  ),
  response: userSchema,
});

export const deleteAccountEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/me',
  summary: 'Delete the account; its logged entries stay without an author',
  access: 'signedIn',
  response: emptyResponseSchema,
});
