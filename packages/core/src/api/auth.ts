import { z } from 'zod';
import { displayNameSchema, languageSchema, localeSchema, userSchema } from './accounts.ts';
import { emptyResponseSchema } from './common.ts';
import { defineEndpoint } from './endpoint.ts';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
const EMAIL_MAX_LENGTH = 254;

export const emailSchema = z.string().trim().toLowerCase().max(EMAIL_MAX_LENGTH).pipe(z.email());

const signInCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/\s/g, ''))
  .length(SIGN_IN_CODE_LENGTH)
  .regex(/^\d+$/);

export const credentialsSchema = z.object({ authToken: z.string(), user: userSchema });
export type Credentials = z.infer<typeof credentialsSchema>;

export const requestSignInCodeEndpoint = defineEndpoint({
  method: 'POST',
  path: '/auth/code',
  summary: 'Email a sign-in code; known and unknown addresses get the same response',
  access: 'public',
  body: z.object({ email: emailSchema, language: languageSchema.default('en') }),
  response: emptyResponseSchema,
});

export const signInEndpoint = defineEndpoint({
  method: 'POST',
  path: '/auth/token',
  summary: 'Exchange a sign-in code for an authToken; a new account also needs displayName',
  access: 'public',
  body: z.object({
    email: emailSchema,
    code: signInCodeSchema,
    displayName: displayNameSchema.optional(),
    locale: localeSchema.default('system'),
  }),
  response: z.discriminatedUnion('status', [
    credentialsSchema.extend({ status: z.literal('signedIn') }),
    z.object({ status: z.literal('displayNameRequired') }),
  ]),
});

export const signOutEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/auth/token',
  summary: 'Revoke the authToken of this request',
  access: 'signedIn',
  response: emptyResponseSchema,
});
