import { afterEach, expect, jest, test } from '@jest/globals';
import Fastify from 'fastify';
import { setUpTestDatabase } from '../../../../../test/support/test-database.ts';
import { waitUntil } from '../../../../../test/support/wait-until.ts';
import { startLoadingBundledTowns } from './bundled-towns.ts';

const { database } = await setUpTestDatabase();
const server = Fastify();

afterEach(() => server.close());

test('a failed load of the towns is retried without a restart', async () => {
  const logError = jest.spyOn(server.log, 'error');
  await database.schema.alterTable('loaded_place_data_sets').renameTo('renamed').execute();
  startLoadingBundledTowns(server, database);
  await waitUntil(() => logError.mock.calls.length > 0);

  await database.schema.alterTable('renamed').renameTo('loaded_place_data_sets').execute();

  const placeQuery = database.selectFrom('places').select('kind').limit(1);
  expect(await waitUntil(() => placeQuery.executeTakeFirst())).toEqual({ kind: 'town' });
});
