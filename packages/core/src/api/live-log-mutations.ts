import { z } from 'zod';
import { createNameSchema, timestampSchema } from './common.ts';
import { defineEndpoint } from './endpoint.ts';

export const TYPED_NAME_MAX_LENGTH = 100;
export const typedNameSchema = createNameSchema(TYPED_NAME_MAX_LENGTH).min(1);

const commonFields = { clientId: z.uuid(), createdAt: timestampSchema };
const sessionFields = { ...commonFields, sessionId: z.uuid() };
const nightFields = { ...commonFields, nightId: z.uuid() };
const tuneFields = {
  /** Null for an unknown tune. */
  tuneId: z.uuid().nullable(),
  /** Ignored unless `tuneId` is null. */
  typedName: typedNameSchema.nullable(),
};

export const mutationSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('joinSession'), ...sessionFields }),
  z.object({ type: z.literal('leaveSession'), ...sessionFields }),
  z.object({ type: z.literal('startNight'), ...sessionFields, nightId: z.uuid() }),
  z.object({ type: z.literal('addSet'), ...nightFields, setId: z.uuid() }),
  z.object({ type: z.literal('removeSet'), ...nightFields, setId: z.uuid() }),
  z.object({
    type: z.literal('addTune'),
    ...nightFields,
    ...tuneFields,
    /** A missing set is created, and a removed one is restored. */
    setId: z.uuid(),
    entryId: z.uuid(),
    /** Undo passes the removed entry's time. The default is `createdAt`. */
    loggedAt: timestampSchema.optional(),
  }),
  z.object({ type: z.literal('replaceTune'), ...nightFields, ...tuneFields, entryId: z.uuid() }),
  z.object({ type: z.literal('removeTune'), ...nightFields, entryId: z.uuid() }),
  z.object({ type: z.literal('endNight'), ...nightFields }),
]);
export type Mutation = z.infer<typeof mutationSchema>;
export type MutationOfType<Type extends Mutation['type']> = Extract<Mutation, { type: Type }>;

/** A mutation that is addressed to a session. */
export type SessionMutation = Extract<Mutation, { sessionId: string }>;

/** A mutation of a night that exists. */
export type NightMutation = Exclude<Mutation, SessionMutation>;

export const mutationResultSchema = z.object({
  /** The canonical night and its first version that shows the mutation. Null for Join and Leave. */
  night: z.object({ id: z.uuid(), version: z.int() }).nullable(),
});
export type MutationResult = z.infer<typeof mutationResultSchema>;

export const postMutationEndpoint = defineEndpoint({
  method: 'POST',
  path: '/mutations',
  summary: 'Apply a live-log mutation; a repeated clientId gets the stored result',
  access: 'signedIn',
  body: mutationSchema,
  response: mutationResultSchema,
});
