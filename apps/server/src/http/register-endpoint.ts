import type {
  Endpoint,
  EndpointResponse,
  ParsedEndpointInput,
} from '@tune-tracker/core/api/endpoint.ts';
import { errorResponseSchema } from '@tune-tracker/core/api/errors.ts';
import type { FastifyInstance, FastifyRequest, RouteShorthandOptions } from 'fastify';

interface UserIdByAccess {
  public: null;
  personalized: string | null;
  signedIn: string;
}

type EndpointRequest<Definition extends Endpoint> = ParsedEndpointInput<Definition> & {
  /** From the authToken, and from nothing else. Null for a guest. */
  userId: UserIdByAccess[Definition['access']];
  request: FastifyRequest;
};

/** Adds a route that enforces `endpoint`'s access level and its request and response schemas. */
export function registerEndpoint<Definition extends Endpoint>(
  server: FastifyInstance,
  endpoint: Definition,
  handleRequest: (request: EndpointRequest<Definition>) => Promise<EndpointResponse<Definition>>,
  routeOptions: RouteShorthandOptions = {},
): void {
  server.route({
    ...routeOptions,
    method: endpoint.method,
    url: endpoint.path,
    schema: {
      summary: endpoint.summary,
      security: endpoint.access === 'signedIn' ? [{ authToken: [] }] : [],
      // Fastify warns about a schema key whose value is undefined.
      ...(endpoint.params && { params: endpoint.params }),
      ...(endpoint.query && { querystring: endpoint.query }),
      ...(endpoint.body && { body: endpoint.body }),
      response: { 200: endpoint.response, default: errorResponseSchema },
    },
    config: { ...routeOptions.config, access: endpoint.access },
    handler(request) {
      const { params, query, body, userId } = request;
      // Fastify has replaced each part with the output of its schema.
      return handleRequest({ params, query, body, userId, request } as EndpointRequest<Definition>);
    },
  });
}
