import type { z } from 'zod';

/** One HTTP route. The server registers it and the app calls it from this single definition. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Each `:name` segment is a key of `params`. */
  path: string;
  summary: string;
  /**
   * "public" gives every caller the same response and ignores the authToken. "personalized" is open
   * to guests, and its response depends on the caller. "signedIn" answers 401 to a guest.
   */
  access: 'public' | 'personalized' | 'signedIn';
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  response: z.ZodType;
}

type RequestPart = 'params' | 'query' | 'body';

/** The request parts as a client passes them. */
export type EndpointInput<Definition extends Endpoint> = {
  [Part in keyof Definition & RequestPart]: z.input<Definition[Part]>;
};

/** The request parts after validation. */
export type ParsedEndpointInput<Definition extends Endpoint> = {
  [Part in keyof Definition & RequestPart]: z.output<Definition[Part]>;
};

export type EndpointResponse<Definition extends Endpoint> = z.output<Definition['response']>;

export function defineEndpoint<const Definition extends Endpoint>(
  definition: Definition,
): Definition {
  return definition;
}
