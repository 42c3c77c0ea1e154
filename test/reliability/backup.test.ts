import { execFileSync } from 'node:child_process';
import { afterAll, beforeEach, expect, test } from '@jest/globals';
import { runTransactionAsUser } from '@tune-tracker/server/database/transactions.ts';
import { OCCASIONAL_READS, SCREEN_READS, WRITES } from '../../dev/api-samples/sample-requests.ts';
import { createTemporaryDatabase, dropDatabase } from '../../dev/server/databases.ts';
import { createRouteFixture, sendEndpointRequest } from '../security/route-fixture.ts';
import { addUserTune } from '../support/factories/user-tunes.ts';
import { createTestServer, setUpTestServer } from '../support/test-server.ts';

const original = await setUpTestServer({ seed: 'demo' });
const { subject, users } = await createRouteFixture(original);
await addUserTune(original.database, { userId: users.owner.id, tuneId: subject.tuneId });

// The two commands of docs/deployment.md.
const restoredUrl = await createTemporaryDatabase();
const dump = execFileSync('pg_dump', ['--format=custom', original.databaseUrl], {
  maxBuffer: Infinity,
});
execFileSync('pg_restore', ['--no-owner', '--exit-on-error', `--dbname=${restoredUrl}`], {
  input: dump,
});
const restored = await createTestServer({ databaseUrl: restoredUrl });

beforeEach(() => {
  original.clock.setNow(subject.now);
  restored.clock.setNow(subject.now);
});

afterAll(async () => {
  await restored.server.close();
  await dropDatabase(restoredUrl);
});

test.each([...SCREEN_READS, ...OCCASIONAL_READS])(
  'a restored database answers $name as the original does',
  async ({ endpoint, buildInput }) => {
    const sendTo = (testServer) =>
      sendEndpointRequest(testServer, endpoint, buildInput(subject), users.owner);

    expect(await sendTo(restored)).toEqual({ ...(await sendTo(original)), statusCode: 200 });
  },
);

test.each(WRITES)('a restored database accepts $name', async ({ endpoint, buildInput }) => {
  const fixture = await createRouteFixture(restored);

  const response = await sendEndpointRequest(
    restored,
    endpoint,
    buildInput(fixture.subject),
    fixture.users.owner,
  );

  expect(response.statusCode).toBe(200);
});

test("a restored database hides a user's tune list from another user's SQL", async () => {
  const rows = await runTransactionAsUser(restored.database, users.other.id, (transaction) =>
    transaction.selectFrom('userTunes').selectAll().execute(),
  );

  expect(rows).toEqual([]);
});
