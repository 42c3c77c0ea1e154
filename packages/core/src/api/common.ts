import { z } from 'zod';

/** PostgreSQL stores neither NUL nor a lone surrogate. With the u flag, a valid pair does not match. */
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;

/** Returns the schema for text that a user types: trimmed, bounded and storable. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine((text) => !UNSTORABLE_CHARACTER.test(text), 'Text contains NUL or a lone surrogate');
}

/** An instant in UTC, such as "2027-01-07T21:30:00.000Z". */
export const timestampSchema = z.iso.datetime();

/** A calendar date without a zone, such as "2027-01-07". */
export const dateSchema = z.iso.date();

export const emptyResponseSchema = z.object({});

/** Every response carries the server's clock in this header, as milliseconds since the epoch. */
export const SERVER_TIME_HEADER = 'x-server-time';
