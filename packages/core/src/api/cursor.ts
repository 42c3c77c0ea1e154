import { z } from 'zod';

/** The previous page's `nextCursor`, for a list ordered by an instant and then by id. */
export const cursorQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,13}_[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/)
    .optional(),
});

/** Null on the last page. */
export const nextCursorSchema = z.string().nullable();
