import type {
  Endpoint,
  EndpointResponse,
  ParsedEndpointInput,
} from '@tune-tracker/core/api/endpoint.ts';
import { ApiError, errorResponseSchema } from '@tune-tracker/core/api/errors.ts';
import type { FastifyInstance, FastifyReply, FastifyRequest, RouteShorthandOptions } from 'fastify';

type EndpointRequest<Definition extends Endpoint> = ParsedEndpointInput<Definition> & {
  /** From the authToken, and from nothing else. Null for a guest. */
  userId: Definition['access'] extends 'signedIn' ? string : string | null;
  request: FastifyRequest;
  reply: FastifyReply;
};

function requireUser(request: FastifyRequest): Promise<void> {
  if (request.userId !== null) return Promise.resolve();
  return Promise.reject(new ApiError('UNAUTHENTICATED', 'Missing, revoked or expired authToken'));
}

/** Adds a route that enforces `endpoint`'s access level and its request and response schemas. */
export function registerEndpoint<Definition extends Endpoint>(
  server: FastifyInstance,
  endpoint: Definition,
  handleRequest: (request: EndpointRequest<Definition>) => Promise<EndpointResponse<Definition>>,
  routeOptions: RouteShorthandOptions = {},
): void {
  const isSignInRequired = endpoint.access === 'signedIn';
  server.route({
    ...routeOptions,
    method: endpoint.method,
    url: endpoint.path,
    schema: {
      summary: endpoint.summary,
      security: isSignInRequired ? [{ authToken: [] }] : [],
      // Fastify warns about a schema key whose value is undefined.
      ...(endpoint.params && { params: endpoint.params }),
      ...(endpoint.query && { querystring: endpoint.query }),
      ...(endpoint.body && { body: endpoint.body }),
      response: { 200: endpoint.response, default: errorResponseSchema },
    },
    preValidation: isSignInRequired ? [requireUser] : [],
    handler(request, reply) {
      const { params, query, body, userId } = request;
      // Fastify has replaced each part with the output of its schema.
      return handleRequest({
        params,
        query,
        body,
        userId,
        request,
        reply,
      } as EndpointRequest<Definition>);
    },
  });
}
