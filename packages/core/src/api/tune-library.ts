import { z } from 'zod';
import { defineEndpoint } from './endpoint.ts';
import { settingSchema, tuneSchema } from './tunes.ts';

export const SETTINGS_PER_POPULAR_TUNE = 2;
export const MAX_SETTINGS_PER_TUNE = 50;
/** Bounds the sum of `settingLimit` in a download, and so the time that a phone takes to parse it. */
export const MAX_SETTINGS_PER_DOWNLOAD = 150;

const MAX_VERSION_LENGTH = 64;

/** Names a tune with its first `settingLimit` settings, and `preferredSettingId` besides. */
const tuneSelectionSchema = z.object({
  tuneId: z.uuid(),
  settingLimit: z.int().min(1).max(MAX_SETTINGS_PER_TUNE),
  preferredSettingId: z.uuid().nullable(),
});
export type TuneSelection = z.infer<typeof tuneSelectionSchema>;

/** A phone parses thousands of these at once, so the fields have no format checks. */
const manifestEntrySchema = z.object({
  tuneId: z.string(),
  settingLimit: z.number(),
  preferredSettingId: z.string().nullable(),
  /** Changes whenever the tune or one of its settings does. */
  revision: z.number(),
});
export type ManifestEntry = z.infer<typeof manifestEntrySchema>;

const manifestSchema = z.object({ version: z.string(), entries: z.array(manifestEntrySchema) });
export type Manifest = z.infer<typeof manifestSchema>;

const manifestQuerySchema = z.object({
  knownVersion: z.string().max(MAX_VERSION_LENGTH).optional(),
});
/** `manifest` is null when its version is `knownVersion`. */
const manifestResponseSchema = z.object({ manifest: manifestSchema.nullable() });

export const getPopularManifestEndpoint = defineEndpoint({
  method: 'GET',
  path: '/tune-library/manifest',
  summary: 'List the popular tunes that every phone keeps offline',
  access: 'public',
  query: manifestQuerySchema,
  response: manifestResponseSchema,
});

export const getPersonalManifestEndpoint = defineEndpoint({
  method: 'GET',
  path: '/me/tune-library/manifest',
  summary: "List the user's own tunes and their sessions' tunes to keep offline",
  access: 'signedIn',
  query: manifestQuerySchema,
  response: manifestResponseSchema,
});

const librarySettingSchema = settingSchema.extend({
  /** Among all of the tune's settings, from 0. */
  index: z.int(),
  /** As encodePitchSignature writes it. Empty, with a null `firstPitch`, for invalid ABC. */
  pitchSignature: z.string(),
  firstPitch: z.int().nullable(),
});

const libraryTuneSchema = tuneSchema.extend({
  popularity: z.int(),
  settings: z.array(librarySettingSchema),
});
export type LibraryTune = z.infer<typeof libraryTuneSchema>;

function countSelectedSettings(selections: TuneSelection[]): number {
  return selections.reduce((count, { settingLimit }) => count + settingLimit, 0);
}

export const downloadLibraryTunesEndpoint = defineEndpoint({
  method: 'POST',
  path: '/tune-library/tunes',
  summary: 'Get tunes of a manifest with their notation and signatures. Unknown ids are omitted',
  access: 'public',
  body: z.object({
    selections: z
      .array(tuneSelectionSchema)
      .min(1)
      .refine(
        (selections) => countSelectedSettings(selections) <= MAX_SETTINGS_PER_DOWNLOAD,
        `Sum of settingLimit exceeds ${MAX_SETTINGS_PER_DOWNLOAD}`,
      ),
  }),
  response: z.object({ tunes: z.array(libraryTuneSchema) }),
});
