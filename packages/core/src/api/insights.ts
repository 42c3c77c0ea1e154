import { z } from 'zod';
import { dateSchema } from './common.ts';
import { defineEndpoint } from './endpoint.ts';
import { sessionParamsSchema } from './sessions.ts';
import { tuneSummarySchema } from './tunes.ts';

export const MAX_COVERAGE_SESSION_COUNT = 20;
const MAX_SESSION_TUNES_OFFSET = 100_000;

const countSchema = z.int().nonnegative();

const countedTuneSchema = tuneSummarySchema.extend({ playCount: countSchema });
export type CountedTune = z.infer<typeof countedTuneSchema>;

const tuneSessionSchema = z.object({
  id: z.uuid(),
  name: z.string(),
  isRegular: z.boolean(),
  playCount: countSchema,
  lastPlayedDate: dateSchema,
});
export type TuneSession = z.infer<typeof tuneSessionSchema>;

const tuneStatisticsSchema = z.object({
  /** At the caller's sessions, as are `last90DaysPlayCount` and `months`. */
  playCount: countSchema,
  last90DaysPlayCount: countSchema,
  /** The last 12 calendar months, oldest first. `month` has the form "2027-01". */
  months: z.array(z.object({ month: z.string(), playCount: countSchema })),
  /** The caller's sessions that play the tune, then the others that play it most. */
  sessions: z.array(tuneSessionSchema),
  /** In both lists, `playCount` is the number of times that the two tunes were adjacent in a set. */
  previousTunes: z.array(countedTuneSchema),
  nextTunes: z.array(countedTuneSchema),
});
export type TuneStatistics = z.infer<typeof tuneStatisticsSchema>;

export const getTuneStatisticsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/tunes/:tuneId/statistics',
  summary: 'Get how often, where and beside which tunes a tune is played',
  access: 'personalized',
  params: z.object({ tuneId: z.uuid() }),
  response: tuneStatisticsSchema,
});

export const getPlayCountsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/me/play-counts',
  summary: "Get the plays at the caller's sessions of their listed tunes and of the most played",
  access: 'signedIn',
  response: z.object({ playCountByTuneId: z.record(z.string(), countSchema) }),
});

export const listSessionTunesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/sessions/:sessionId/tunes',
  summary: "List one page of a session's tunes, most played first",
  access: 'public',
  params: sessionParamsSchema,
  query: z.object({
    offset: z.coerce.number<number>().int().min(0).max(MAX_SESSION_TUNES_OFFSET).default(0),
  }),
  response: z.object({ tunes: z.array(countedTuneSchema), nextOffset: countSchema.nullable() }),
});

const repertoireTuneSchema = countedTuneSchema.extend({
  lastPlayedDate: dateSchema,
  /** The tunes that usually follow. `index` refers to the response's `tunes`, which keeps it small. */
  next: z.array(z.object({ index: countSchema, playCount: countSchema })),
});
export type RepertoireTune = z.infer<typeof repertoireTuneSchema>;

export const getRepertoireEndpoint = defineEndpoint({
  method: 'GET',
  path: '/sessions/:sessionId/repertoire',
  summary: "List a session's recent and most played tunes, most recent first",
  access: 'public',
  params: sessionParamsSchema,
  response: z.object({ tunes: z.array(repertoireTuneSchema) }),
});

/** The plays of the last 12 months, and those among them of tunes on the caller's Known list. */
const coverageSchema = z.object({ playCount: countSchema, knownPlayCount: countSchema });
export type Coverage = z.infer<typeof coverageSchema>;

const sessionCoverageSchema = coverageSchema.extend({
  sessionId: z.uuid(),
  /** The number of different tunes that the session has ever logged. */
  tuneCount: countSchema,
});
export type SessionCoverage = z.infer<typeof sessionCoverageSchema>;

export const listCoverageEndpoint = defineEndpoint({
  method: 'GET',
  path: '/coverage',
  summary: "Get the caller's coverage of each session in a comma-separated list",
  access: 'personalized',
  query: z.object({
    sessionIds: z
      .string()
      .transform((text) => text.split(','))
      .pipe(z.array(z.uuid()).max(MAX_COVERAGE_SESSION_COUNT)),
  }),
  response: z.object({ sessions: z.array(sessionCoverageSchema) }),
});

const learnNextSchema = coverageSchema.extend({
  /** The tunes not on the Known list, by their plays in the last 12 months. */
  tunes: z.array(countedTuneSchema),
});
export type LearnNext = z.infer<typeof learnNextSchema>;

export const getLearnNextEndpoint = defineEndpoint({
  method: 'GET',
  path: '/me/learn-next',
  summary: "List the tunes that raise coverage most, at one session or at all of the caller's",
  access: 'signedIn',
  query: z.object({ sessionId: z.uuid().optional() }),
  response: learnNextSchema,
});
