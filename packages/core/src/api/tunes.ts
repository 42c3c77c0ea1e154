import { z } from 'zod';
import { TUNE_TYPES } from '../tunes/tune-types.ts';
import { createTextSchema } from './common.ts';
import { defineEndpoint } from './endpoint.ts';

export const TUNE_QUERY_MAX_LENGTH = 100;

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

export const tuneSearchResultSchema = tuneSummarySchema.extend({
  /** Set when an alias matched the query better than the name. */
  matchedAlias: z.string().nullable(),
});
export type TuneSearchResult = z.infer<typeof tuneSearchResultSchema>;

export const searchTunesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/tunes',
  summary: 'Search the catalogue by name or alias',
  access: 'personalized',
  query: z.object({ query: createTextSchema(TUNE_QUERY_MAX_LENGTH) }),
  response: z.object({ tunes: z.array(tuneSearchResultSchema) }),
});

export const getTuneEndpoint = defineEndpoint({
  method: 'GET',
  path: '/tunes/:tuneId',
  summary: 'Get a tune with its settings',
  access: 'public',
  params: z.object({ tuneId: z.uuid() }),
  response: tuneSchema,
});
