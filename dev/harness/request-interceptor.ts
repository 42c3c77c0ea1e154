import { SERVER_TIME_HEADER } from '@tune-tracker/core/api/common.ts';
import type { Endpoint } from '@tune-tracker/core/api/endpoint.ts';
import { ApiError } from '@tune-tracker/core/api/errors.ts';
import type { Page, Request, Route } from 'playwright-core';
import type { ScenePhone } from './scene-phone.ts';

export interface RequestInterceptor extends Pick<ScenePhone, 'failEndpoint' | 'hangEndpoint'> {
  /** Counts the API requests in flight, except those that hangEndpoint holds. */
  getPendingRequestCount: () => number;
}

export function hasEndpointPath({ pathname }: URL, { path }: Endpoint): boolean {
  return new RegExp(`^${path.replace(/:\w+/g, '[^/]+')}$`).test(pathname);
}

/** Without these, the app takes a response for a captive portal's. */
async function getServerHeaders(page: Page): Promise<Record<string, string>> {
  return {
    [SERVER_TIME_HEADER]: String(await page.evaluate(() => Date.now())),
    'access-control-expose-headers': SERVER_TIME_HEADER,
  };
}

export function interceptRequests(page: Page, apiUrl: string): RequestInterceptor {
  const pendingRequests = new Set<Request>();
  page.on('request', (request) => {
    if (request.url().startsWith(apiUrl)) pendingRequests.add(request);
  });
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));

  async function routeEndpoint(
    endpoint: Endpoint,
    handleRoute: (route: Route) => unknown,
  ): Promise<void> {
    await page.route(
      (url) => url.origin === apiUrl && hasEndpointPath(url, endpoint),
      (route, request) =>
        request.method() === endpoint.method ? handleRoute(route) : route.fallback(),
    );
  }

  return {
    failEndpoint(endpoint, code = 'INTERNAL_ERROR') {
      const { statusCode, message } = new ApiError(
        code,
        `Simulated failure: path=${endpoint.path}`,
      );
      return routeEndpoint(endpoint, async (route) =>
        route.fulfill({
          status: statusCode,
          headers: await getServerHeaders(page),
          json: { code, message },
        }),
      );
    },
    hangEndpoint: (endpoint) =>
      routeEndpoint(endpoint, (route) => pendingRequests.delete(route.request())),
    getPendingRequestCount: () => pendingRequests.size,
  };
}
