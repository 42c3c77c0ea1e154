import { afterAll, beforeEach } from '@jest/globals';
import { createDevServer } from '../../dev/server/create-dev-server.ts';
import { createTemporaryDatabase, dropDatabase } from '../../dev/server/databases.ts';
import { createMemoryMailer } from '../../dev/server/fakes/mailers.ts';
import { createSettableClock } from '../../dev/server/fakes/settable-clock.ts';

/** Builds the real server on `options.databaseUrl`. The caller closes `server`. */
export async function createTestServer(options) {
  const clock = createSettableClock();
  const mailer = createMemoryMailer();
  const devServer = await createDevServer({ seed: 'none', clock, mailer, ...options });

  /** `user` is a result of createUser; without one the request is a guest's. */
  async function sendRequest(method, url, { user, body, headers, ...injectOptions } = {}) {
    const response = await devServer.server.inject({
      method,
      url,
      payload: body,
      headers: { ...(user && { authorization: `Bearer ${user.authToken}` }), ...headers },
      ...injectOptions,
    });
    return { statusCode: response.statusCode, body: response.json() };
  }

  return { ...devServer, databaseUrl: options.databaseUrl, clock, mailer, sendRequest };
}

/** Call at the top level of a test file: one server and one temporary database for that file. */
export async function setUpTestServer(options = {}) {
  const databaseUrl = await createTemporaryDatabase();
  const testServer = await createTestServer({ databaseUrl, ...options }).catch(async (error) => {
    await dropDatabase(databaseUrl);
    throw error;
  });
  beforeEach(() => testServer.clock.setNow(new Date()));
  afterAll(async () => {
    await testServer.server.close();
    await dropDatabase(databaseUrl);
  });
  return testServer;
}
