import { z } from 'zod';
import { publicUserSchema } from './accounts.ts';
import { createNameSchema, createTextSchema, dateSchema, timestampSchema } from './common.ts';
import { cursorQuerySchema, nextCursorSchema } from './cursor.ts';
import { defineEndpoint } from './endpoint.ts';
import {
  ADDRESS_MAX_LENGTH,
  PLACE_ID_MAX_LENGTH,
  PLACE_NAME_MAX_LENGTH,
  positionQuerySchema,
  positionSchema,
} from './places.ts';
import { occurrenceSchema, scheduleSchema } from './schedules.ts';

export const SESSION_NAME_MAX_LENGTH = 80;
export const SESSION_NOTE_MAX_LENGTH = 120;
export const SESSION_DESCRIPTION_MAX_LENGTH = 1000;

export const MAX_RADIUS_KM = 50;
export const NEARBY_SESSION_LIMIT = 100;
export const OWN_SESSION_LIMIT = 200;
export const REGULARS_PAGE_SIZE = 50;

export const venueSchema = positionSchema.extend({
  venueName: createNameSchema(PLACE_NAME_MAX_LENGTH).min(1),
  address: createNameSchema(ADDRESS_MAX_LENGTH).nullable().default(null),
  /** Null for a pin that was dropped by hand. */
  placeId: createTextSchema(PLACE_ID_MAX_LENGTH).nullable().default(null),
});
export type Venue = z.infer<typeof venueSchema>;

/** What the creator edits. The form and the server both validate with this schema. */
export const sessionFieldsSchema = z
  .object({
    name: createNameSchema(SESSION_NAME_MAX_LENGTH).min(1),
    ...venueSchema.shape,
    ...scheduleSchema.shape,
    /** For "other": the schedule in the creator's words. */
    note: createNameSchema(SESSION_NOTE_MAX_LENGTH).nullable().default(null),
    description: createTextSchema(SESSION_DESCRIPTION_MAX_LENGTH).nullable().default(null),
  })
  .refine(({ frequency, weekdays }) => frequency === 'other' || weekdays.length > 0, {
    path: ['weekdays'],
    error: 'Required unless frequency=other',
  })
  .refine(
    ({ frequency, weeksOfMonth }) => frequency !== 'monthly_weeks' || weeksOfMonth.length > 0,
    {
      path: ['weeksOfMonth'],
      error: 'Required when frequency=monthly_weeks',
    },
  )
  .refine(({ frequency, anchorDate }) => frequency !== 'fortnightly' || anchorDate !== null, {
    path: ['anchorDate'],
    error: 'Required when frequency=fortnightly',
  })
  .refine(({ frequency, note }) => frequency !== 'other' || Boolean(note), {
    path: ['note'],
    error: 'Required when frequency=other',
  });
export type SessionFields = z.infer<typeof sessionFieldsSchema>;

export const sessionSchema = z.object({
  id: z.uuid(),
  ...sessionFieldsSchema.shape,
  /** Null from the deletion of a creator without regulars until the next player joins. */
  createdBy: z.uuid().nullable(),
  archived: z.boolean(),
  /** Soonest first, from the one in progress. Empty when archived or when frequency is "other". */
  occurrences: z.array(occurrenceSchema),
  /** The upcoming dates that `occurrences` omits. */
  cancelledDates: z.array(dateSchema),
});
export type Session = z.infer<typeof sessionSchema>;

const nearbySessionSchema = sessionSchema.extend({ distanceKm: z.number() });
export type NearbySession = z.infer<typeof nearbySessionSchema>;

const ownSessionSchema = sessionSchema.extend({
  /** False for a creator who has left. */
  isRegular: z.boolean(),
});
export type OwnSession = z.infer<typeof ownSessionSchema>;

const regularSchema = publicUserSchema.extend({ joinedAt: timestampSchema });
export type Regular = z.infer<typeof regularSchema>;

export const sessionParamsSchema = z.object({ sessionId: z.uuid() });

export const searchSessionsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/sessions',
  summary: 'List the sessions within radiusKm of a position, nearest first',
  access: 'public',
  query: positionQuerySchema.extend({
    radiusKm: z.coerce.number<number>().min(0.01).max(MAX_RADIUS_KM),
  }),
  response: z.object({
    sessions: z.array(nearbySessionSchema),
    /** True when the radius holds more than NEARBY_SESSION_LIMIT sessions. */
    isTruncated: z.boolean(),
    /** Set only when MAX_RADIUS_KM holds no session. */
    nearestSession: nearbySessionSchema.nullable(),
  }),
});

export const listOwnSessionsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/me/sessions',
  summary: 'List the sessions that the user created or is a regular of',
  access: 'signedIn',
  response: z.object({ sessions: z.array(ownSessionSchema) }),
});

export const getSessionEndpoint = defineEndpoint({
  method: 'GET',
  path: '/sessions/:sessionId',
  summary: 'Get a session with its upcoming occurrences',
  access: 'public',
  params: sessionParamsSchema,
  response: sessionSchema,
});

export const saveSessionEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/sessions/:sessionId',
  summary: 'Create a session under an id that the client generates, or edit it; safe to retry',
  access: 'signedIn',
  params: sessionParamsSchema,
  body: sessionFieldsSchema,
  response: sessionSchema,
});

export const setSessionArchivedEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/sessions/:sessionId/archived',
  summary: 'Archive or restore a session',
  access: 'signedIn',
  params: sessionParamsSchema,
  body: z.object({ archived: z.boolean() }),
  response: sessionSchema,
});

export const setDateCancelledEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/sessions/:sessionId/dates/:date',
  summary: 'Cancel or reinstate one upcoming date of a session',
  access: 'signedIn',
  params: sessionParamsSchema.extend({ date: dateSchema }),
  body: z.object({ isCancelled: z.boolean() }),
  response: sessionSchema,
});

export const listRegularsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/sessions/:sessionId/regulars',
  summary: "List one page of a session's regulars, longest-standing first",
  access: 'public',
  params: sessionParamsSchema,
  query: cursorQuerySchema,
  response: z.object({ regulars: z.array(regularSchema), nextCursor: nextCursorSchema }),
});
