import { z } from 'zod';
import { dateSchema, timestampSchema } from './common.ts';

export const OCCURRENCE_DURATION_MS = 4 * 60 * 60_000;

/** Until this local hour, a night belongs to the previous date. */
export const DAY_END_HOUR = 6;

export const LAST_WEEK_OF_MONTH = -1;
export const WEEKS_OF_MONTH = [1, 2, 3, 4, 5, LAST_WEEK_OF_MONTH] as const;
export type WeekOfMonth = (typeof WEEKS_OF_MONTH)[number];

export const FREQUENCIES = [
  'weekly',
  'fortnightly',
  'monthly_first',
  'monthly_weeks',
  'other',
] as const;
export type Frequency = (typeof FREQUENCIES)[number];

export const scheduleSchema = z.object({
  frequency: z.enum(FREQUENCIES),
  /** 0 is Sunday. */
  weekdays: z.array(z.int().min(0).max(6)).max(7),
  /** Wall-clock time in `timezone`, as "HH:mm". */
  startTime: z.iso.time({ precision: z.TimePrecision.Minute }),
  /** An IANA name, such as "Europe/Dublin". */
  timezone: z.string().regex(/^[A-Za-z][\w+/-]{0,63}$/),
  /** For "monthly_weeks": 2 is the month's second such weekday. */
  weeksOfMonth: z.array(z.literal(WEEKS_OF_MONTH)).max(WEEKS_OF_MONTH.length).default([]),
  /** For "fortnightly": any date in a Monday-to-Sunday week in which the session meets. */
  anchorDate: dateSchema.nullable().default(null),
});

/** `weeksOfMonth`, `anchorDate` and `cancelledDates` are optional. */
export type Schedule = z.input<typeof scheduleSchema> & { cancelledDates?: string[] };

export const occurrenceSchema = z.object({
  /** In the session's time zone. */
  date: dateSchema,
  startsAt: timestampSchema,
  /** The offset of the session's time zone at `startsAt`. */
  utcOffsetMinutes: z.number(),
});
export type Occurrence = z.infer<typeof occurrenceSchema>;
