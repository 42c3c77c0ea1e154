import { z } from 'zod';
import { publicUserSchema } from './accounts.ts';
import { dateSchema, timestampSchema } from './common.ts';
import { cursorQuerySchema, nextCursorSchema } from './cursor.ts';
import { defineEndpoint } from './endpoint.ts';
import { sessionParamsSchema } from './sessions.ts';
import { tuneSummarySchema } from './tunes.ts';

export const NIGHTS_PAGE_SIZE = 20;

/** Null for a former member. */
const authorSchema = publicUserSchema.nullable();

const entrySchema = z.object({
  id: z.uuid(),
  /** Null for an unknown tune. */
  tune: tuneSummarySchema.nullable(),
  /** What the player typed for an unknown tune. */
  typedName: z.string().nullable(),
  /** The order of arrival at the server, counted across the whole night. */
  position: z.int(),
  loggedBy: authorSchema,
  loggedAt: timestampSchema,
});
export type Entry = z.infer<typeof entrySchema>;

const tuneSetSchema = z.object({
  id: z.uuid(),
  /** The order of arrival at the server. */
  position: z.int(),
  createdBy: z.uuid().nullable(),
  createdAt: timestampSchema,
  /** In the order played. */
  entries: z.array(entrySchema),
});
export type TuneSet = z.infer<typeof tuneSetSchema>;

/** A snapshot of a whole night. */
export const nightSchema = z.object({
  id: z.uuid(),
  sessionId: z.uuid(),
  date: dateSchema,
  /** The offset of the session's time zone at `openedAt`. */
  utcOffsetMinutes: z.number(),
  openedBy: authorSchema,
  openedAt: timestampSchema,
  /** Can still be null just after the 6-hour limit, so use `isNightOpen`. */
  closedAt: timestampSchema.nullable(),
  version: z.int(),
  /** In the order played. */
  sets: z.array(tuneSetSchema),
});
export type Night = z.infer<typeof nightSchema>;

const nightSummarySchema = nightSchema
  .pick({ id: true, date: true, openedAt: true, closedAt: true })
  .extend({ setCount: z.int(), tuneCount: z.int() });
export type NightSummary = z.infer<typeof nightSummarySchema>;

export const getNightEndpoint = defineEndpoint({
  method: 'GET',
  path: '/nights/:nightId',
  summary: 'Get a night with its sets and entries',
  access: 'public',
  params: z.object({ nightId: z.uuid() }),
  response: nightSchema,
});

export const getOpenNightEndpoint = defineEndpoint({
  method: 'GET',
  path: '/sessions/:sessionId/open-night',
  summary: 'Get the night that is open at a session, if any',
  access: 'public',
  params: sessionParamsSchema,
  response: z.object({ night: nightSchema.nullable(), participantCount: z.int() }),
});

export const listNightsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/sessions/:sessionId/nights',
  summary: 'List a page of a session’s nights, newest first',
  access: 'public',
  params: sessionParamsSchema,
  query: cursorQuerySchema,
  response: z.object({ nights: z.array(nightSummarySchema), nextCursor: nextCursorSchema }),
});
