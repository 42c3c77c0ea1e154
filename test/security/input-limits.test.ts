import { expect, test } from '@jest/globals';
import { z } from 'zod';
import { SAMPLE_REQUESTS } from '../../dev/api-samples/sample-requests.ts';

/** The JSON Schema keywords that restrict a string or an array. */
const RESTRICTING_KEYWORDS = ['maxLength', 'maxItems', 'enum', 'const', 'pattern'];

function listUnrestrictedPaths(jsonSchema, path) {
  if (typeof jsonSchema !== 'object' || jsonSchema === null) return [];
  const nestedPaths = Object.entries(jsonSchema).flatMap(([key, value]) =>
    listUnrestrictedPaths(value, `${path}.${key}`),
  );
  const isUnrestricted =
    ['string', 'array'].includes(jsonSchema.type) &&
    !RESTRICTING_KEYWORDS.some((keyword) => keyword in jsonSchema);
  return isUnrestricted ? [path, ...nestedPaths] : nestedPaths;
}

test('every text and list of a request has a stated limit or format', () => {
  const unrestrictedPaths = SAMPLE_REQUESTS.flatMap(({ name, endpoint }) =>
    [endpoint.params, endpoint.query, endpoint.body]
      .filter((schema) => schema !== undefined)
      .flatMap((schema) => listUnrestrictedPaths(z.toJSONSchema(schema, { io: 'input' }), name)),
  );

  // JSON Schema cannot express these two limits: a count of separated ids, and a sum over items.
  expect(unrestrictedPaths).toEqual([
    'GET /coverage.properties.sessionIds',
    'POST /tune-library/tunes.properties.selections',
  ]);
});
