import { nightSchema } from '@tune-tracker/core/api/nights.ts';
import { z } from 'zod';
import type { StoredFormat } from '../../storage/stored-value.ts';

const joinedNightSchema = z.object({
  nightId: z.uuid().nullable(),
  /** The query cache is written late and can evict, so the joined night keeps its own copy. */
  snapshot: nightSchema.nullable(),
  /** The duplicates that the player chose to keep. */
  keptEntryIds: z.array(z.uuid()),
});

export function getJoinedNightFormat(
  userId: string,
): StoredFormat<z.infer<typeof joinedNightSchema>> {
  return { key: `joined-night:${userId}`, version: 1, schema: joinedNightSchema };
}
