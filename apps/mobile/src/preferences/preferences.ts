import { localeSchema } from '@tune-tracker/core/api/accounts.ts';
import { z } from 'zod';
import type { StoredFormat } from '../storage/stored-value.ts';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

const preferencesSchema = z.object({
  locale: localeSchema,
  theme: z.enum(THEME_PREFERENCES),
  notationScale: z.number().positive(),
  playbackSpeedPercent: z.int().positive(),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = {
  locale: 'system',
  theme: 'system',
  notationScale: 0.9,
  playbackSpeedPercent: 100,
};

export const PREFERENCES_FORMAT: StoredFormat<Preferences> = {
  key: 'preferences',
  version: 1,
  schema: preferencesSchema,
};
