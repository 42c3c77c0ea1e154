import { z } from 'zod';
import { tuneFeaturesSchema } from '../recognition/tune-features.ts';
import { defineEndpoint } from './endpoint.ts';
import { settingSchema, tuneSummarySchema } from './tunes.ts';

export const tuneCandidateSchema = z.object({
  tuneId: z.uuid(),
  settingId: z.uuid(),
  confidence: z.number().min(0).max(1),
  tune: tuneSummarySchema,
  /** The setting that matched. */
  setting: settingSchema,
});
export type TuneCandidate = z.infer<typeof tuneCandidateSchema>;

export const matchTuneEndpoint = defineEndpoint({
  method: 'POST',
  path: '/match-tune',
  summary: 'Identify a tune: up to 3 candidates with a confidence of at least 0.5, best first',
  access: 'public',
  body: tuneFeaturesSchema,
  response: z.object({ candidates: z.array(tuneCandidateSchema) }),
});
