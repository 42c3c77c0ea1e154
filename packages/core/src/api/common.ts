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

/** Zero-width spaces, blank letters, and the controls that reverse the direction of the text around them. */
const INVISIBLE_CHARACTERS =
  /[\u200B\u2060\u115F\u1160\u2800\u3164\uFFA0\u202A-\u202E\u2066-\u2069]/g;
const VISIBLE_CHARACTER = /[\p{L}\p{N}\p{P}\p{S}]/u;

function convertToSingleLine(text: string): string {
  const line = text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/[\p{Cc}\s]+/gu, ' ')
    .trim();
  return VISIBLE_CHARACTER.test(line) ? line : '';
}

/** Returns the schema for a name that other users see. It parses to one line of visible text, or to "". */
export function createNameSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).overwrite(convertToSingleLine);
}

/** An instant in UTC, such as "2027-01-07T21:30:00.000Z". */
export const timestampSchema = z.iso.datetime();

/** A calendar date without a zone, such as "2027-01-07". */
export const dateSchema = z.iso.date();

export const emptyResponseSchema = z.object({});

/** Every response carries the server's clock in this header, as milliseconds since the epoch. */
export const SERVER_TIME_HEADER = 'x-server-time';
