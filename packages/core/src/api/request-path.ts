import type { Endpoint } from './endpoint.ts';

function listDefinedEntries(values: unknown): [string, string][] {
  return Object.entries(values ?? {})
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => [name, String(value)]);
}

/** Returns `endpoint.path` with `params` substituted and `query` appended. */
export function buildRequestPath(
  endpoint: Endpoint,
  { params, query }: { params?: unknown; query?: unknown },
): string {
  let path = endpoint.path;
  for (const [name, value] of listDefinedEntries(params)) {
    path = path.replace(`:${name}`, encodeURIComponent(value));
  }
  const queryString = new URLSearchParams(listDefinedEntries(query)).toString();
  return queryString === '' ? path : `${path}?${queryString}`;
}
