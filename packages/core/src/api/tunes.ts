import { z } from 'zod';
import { TUNE_TYPES } from '../tunes/tune-types.ts';
import { createTextSchema } from './common.ts';
import { defineEndpoint } from './endpoint.ts';

export const TUNE_QUERY_MAX_LENGTH = 100;

const tuneQuerySchema = z.object({ query: createTextSchema(TUNE_QUERY_MAX_LENGTH) });

/** The id of a tune, setting or member in the archive, as a number or in digits. */
export const archiveIdSchema = z
  .union([z.number(), z.string().regex(/^\d+$/).transform(Number)], 'Expected digits only')
  .pipe(z.int32().positive());

/** What a list row shows. */
export const tuneSummarySchema = z.object({
  id: z.uuid(),
  archiveTuneId: z.int().nullable(),
  /** In display form: "The Kesh". */
  name: z.string(),
  type: z.enum(TUNE_TYPES),
  /** The first setting's key, such as "Edorian"; null while the tune has no setting. */
  key: z.string().nullable(),
});
export type TuneSummary = z.infer<typeof tuneSummarySchema>;

export const settingSchema = z.object({
  id: z.uuid(),
  archiveSettingId: z.int().nullable(),
  key: z.string(),
  meter: z.string(),
  abc: z.string(),
  submittedBy: z.string().nullable(),
});
export type Setting = z.infer<typeof settingSchema>;

export const tuneSchema = tuneSummarySchema.extend({
  aliases: z.array(z.string()),
  meter: z.string(),
  settings: z.array(settingSchema),
});
export type Tune = z.infer<typeof tuneSchema>;

const tuneSearchResultSchema = tuneSummarySchema.extend({
  /** Set when an alias matched the query better than the name. */
  matchedAlias: z.string().nullable(),
});
export type TuneSearchResult = z.infer<typeof tuneSearchResultSchema>;

export const searchTunesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/tunes',
  summary: 'Search the catalogue by name or alias',
  access: 'personalized',
  query: tuneQuerySchema,
  response: z.object({
    tunes: z.array(tuneSearchResultSchema),
    /** False when `tunes` is empty or only approximate; the app then searches the archive. */
    hasGoodMatch: z.boolean(),
  }),
});

export const getTuneEndpoint = defineEndpoint({
  method: 'GET',
  path: '/tunes/:tuneId',
  summary: 'Get a tune with its settings; a merged id gives the tune that replaced it',
  access: 'public',
  params: z.object({ tuneId: z.uuid() }),
  response: tuneSchema,
});

/** A tune that has no `id` until cacheArchiveTuneEndpoint adds it to the catalogue. */
export const archiveSearchResultSchema = tuneSearchResultSchema
  .pick({ name: true, type: true, matchedAlias: true })
  .extend({ archiveTuneId: z.int() });
export type ArchiveSearchResult = z.infer<typeof archiveSearchResultSchema>;

/** Separate from searchTunesEndpoint, so that a slow archive never delays the catalogue's results. */
export const searchArchiveEndpoint = defineEndpoint({
  method: 'GET',
  path: '/archive-tunes',
  summary: 'Search the archive by name or alias',
  access: 'public',
  query: tuneQuerySchema,
  response: z.object({ tunes: z.array(archiveSearchResultSchema) }),
});

export const cacheArchiveTuneEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/archive-tunes/:archiveTuneId',
  summary: 'Get a tune by its archive id, copying it into the catalogue if it is missing',
  access: 'public',
  params: z.object({ archiveTuneId: archiveIdSchema }),
  response: tuneSchema,
});
