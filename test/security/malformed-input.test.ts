import { randomUUID } from 'node:crypto';
import { describe, expect, test } from '@jest/globals';
import { buildRequestPath } from '@tune-tracker/core/api/request-path.ts';
import { convertIntervalsToScores } from '@tune-tracker/core/recognition/quaver-scores.ts';
import * as fastCheck from 'fast-check';
import { SAMPLE_REQUESTS } from '../../dev/api-samples/sample-requests.ts';
import { setUpTestServer } from '../support/test-server.ts';
import { createRouteFixture, sendEndpointRequest } from './route-fixture.ts';

const BOUNDARY_VALUES = [
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\uD800',
    'a\uDFFFb',
    '😀'.repeat(20),
    '\uFDFA'.repeat(100),
    'x'.repeat(5000),
  ],
  ...['%', '_', '\\', "'; drop table users; --", '__proto__', '{1,2}', '%E0%A4%A'],
  ...['0000-01-01', '9999-12-31', '0000-01-01T00:00:00Z', '9999-12-31T23:59:59.999999Z'],
  ...[
    '00000000-0000-0000-0000-000000000000',
    'AAAAAAAA-AAAA-4AAA-8AAA-AAAAAAAAAAAA',
    `9999999999999_${randomUUID()}`,
  ],
  ...[0, -1, 1.5, 90, -180, 5e-324, 2 ** 31, 2 ** 53, 1e308, null, true, [], [null], {}],
];

const valueArbitrary = fastCheck.oneof(
  fastCheck.constantFrom(...BOUNDARY_VALUES),
  fastCheck.string({ unit: 'binary' }),
  fastCheck.double(),
  fastCheck.jsonValue({ maxDepth: 2 }),
);

const testServer = await setUpTestServer({ seed: 'catalog', environment: { LOG_LEVEL: 'error' } });

function listNestedPaths(value, path) {
  if (typeof value !== 'object' || value === null) return [];
  const keys = Array.isArray(value) ? [0] : Object.keys(value);
  return keys.flatMap((key) => [[...path, key], ...listNestedPaths(value[key], [...path, key])]);
}

/** The path of every value in `input`, and of every optional field that it omits. */
function listFieldPaths(endpoint, input) {
  return ['params', 'query', 'body'].flatMap((part) => {
    const omittedFields = Object.fromEntries(
      Object.keys(endpoint[part]?.shape ?? {}).map((key) => [key, null]),
    );
    return listNestedPaths({ ...omittedFields, ...input[part] }, [part]);
  });
}

function replaceField(input, path, value) {
  const copy = structuredClone(input);
  const parent = path.slice(0, -1).reduce((object, key) => object[key], copy);
  // A URL can carry only well-formed text.
  const urlValue = typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value);
  parent[path.at(-1)] = path[0] === 'body' ? value : urlValue;
  return copy;
}

function createSampleVariant(sampleName, variant, buildOverrides) {
  const { endpoint, buildInput } = SAMPLE_REQUESTS.find(({ name }) => name === sampleName);
  return {
    name: `${sampleName} with ${variant}`,
    endpoint,
    buildInput(subject) {
      const input = buildInput(subject);
      return { ...input, body: { ...input.body, ...buildOverrides(input.body) } };
    },
  };
}

/** These reach the fields that the samples omit, or that the server ignores in them. */
const sampleVariants = [
  createSampleVariant('POST /mutations addTune', 'an unknown tune', ({ createdAt }) => ({
    tuneId: null,
    loggedAt: createdAt,
  })),
  createSampleVariant('PUT /sessions/:sessionId', 'an anchorDate', () => ({
    frequency: 'fortnightly',
    anchorDate: '2027-01-07',
  })),
  createSampleVariant('PUT /sessions/:sessionId', 'weeksOfMonth', () => ({
    frequency: 'monthly_weeks',
    weeksOfMonth: [2],
  })),
  createSampleVariant('PUT /sessions/:sessionId', 'a note', () => ({
    frequency: 'other',
    note: 'In summer',
  })),
  createSampleVariant('POST /me/tunes/changes', 'an addedAt', ({ changes: [change] }) => ({
    changes: [{ ...change, addedAt: change.createdAt }],
  })),
  createSampleVariant('POST /me/tunes/changes', 'a preferred setting', ({ changes: [change] }) => ({
    changes: [{ ...change, type: 'setPreferredSetting', settingId: null }],
  })),
  createSampleVariant('POST /match-tune', 'hypotheses', ({ intervals }) => ({
    hypotheses: [convertIntervalsToScores(intervals)],
  })),
];

const samplesWithInput = SAMPLE_REQUESTS.filter(
  ({ endpoint }) => endpoint.params ?? endpoint.query ?? endpoint.body,
);

test.each([...samplesWithInput, ...sampleVariants])(
  '$name answers no malformed field with a server error',
  async ({ endpoint, buildInput }) => {
    let fixture = await createRouteFixture(testServer);
    const paths = listFieldPaths(endpoint, buildInput(fixture.subject));
    const examples = paths.flatMap((path) => BOUNDARY_VALUES.map((value) => [path, value]));

    await fastCheck.assert(
      fastCheck.asyncProperty(
        fastCheck.constantFrom(...paths),
        valueArbitrary,
        async (path, value) => {
          const input = replaceField(buildInput(fixture.subject), path, value);
          const response = await sendEndpointRequest(
            testServer,
            endpoint,
            input,
            fixture.users.owner,
          );
          expect(response.statusCode).toBeLessThan(500);
          // An accepted write can use up the fixture's code, entry or open night.
          if (response.statusCode !== 400 && endpoint.method !== 'GET') {
            fixture = await createRouteFixture(testServer);
          }
        },
      ),
      { seed: 9, examples, numRuns: examples.length + 50 },
    );
  },
);

describe.each(SAMPLE_REQUESTS.filter(({ endpoint }) => endpoint.body))(
  '$name',
  ({ endpoint, buildInput }) => {
    test.each([
      ['truncated JSON', '{"a":', 'INVALID_REQUEST'],
      ['no body', '', 'INVALID_REQUEST'],
      ['deeply nested arrays', '['.repeat(20_000) + ']'.repeat(20_000), 'INVALID_REQUEST'],
      ['a megabyte', JSON.stringify('x'.repeat(1_000_000)), 'REQUEST_TOO_LARGE'],
    ])('refuses %s', async (_description, body, expectedCode) => {
      const { subject, users } = await createRouteFixture(testServer);
      const path = buildRequestPath(endpoint, buildInput(subject));

      const response = await testServer.sendRequest(endpoint.method, path, {
        user: users.owner,
        body,
        headers: { 'content-type': 'application/json' },
      });

      expect(response.body.code).toBe(expectedCode);
    });
  },
);

test('a path with invalid percent-encoding is refused in the usual error format', async () => {
  expect((await testServer.sendRequest('GET', '/tunes/%E0%A4%A')).body.code).toBe(
    'INVALID_REQUEST',
  );
});
