import { userTuneSchema } from '@tune-tracker/core/api/user-tunes.ts';
import { z } from 'zod';
import type { StoredFormat } from '../../storage/stored-value.ts';

const storedTuneListSchema = z.object({ userId: z.uuid(), tunes: z.array(userTuneSchema) });

/** The list has its own key: at about 230 characters a tune, a full one would fill the query cache. */
export const TUNE_LIST_FORMAT: StoredFormat<z.infer<typeof storedTuneListSchema>> = {
  key: 'tune-list',
  version: 1,
  schema: storedTuneListSchema,
};
