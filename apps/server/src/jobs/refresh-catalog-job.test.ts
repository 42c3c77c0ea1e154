import { expect, test } from '@jest/globals';
import { buildDumpCsv, setUpCatalogDirectory } from '../../../../test/support/catalog-files.ts';
import { setUpTestServer } from '../../../../test/support/test-server.ts';
import { waitUntil } from '../../../../test/support/wait-until.ts';
import { startJobQueue } from './job-queue.ts';
import { REFRESH_CATALOG_JOB_NAME } from './refresh-catalog-job.ts';

const { url, createFile } = await setUpCatalogDirectory();
const { server, database, databaseUrl } = await setUpTestServer({
  environment: { CATALOG_DUMP_URL: url },
});

test('imports the tunes, aliases and popularity at CATALOG_DUMP_URL', async () => {
  await createFile('tunes.csv', buildDumpCsv([{ tune_id: 1, name: 'Weekly' }]));
  await createFile('aliases.csv', 'tune_id,alias\n1,Monday\n');
  await createFile('tune_popularity.csv', 'tune_id,tunebooks\n1,12\n');

  const jobQueue = await startJobQueue(databaseUrl, server.log);
  await jobQueue.send(REFRESH_CATALOG_JOB_NAME);
  await jobQueue.stop();

  const tune = await waitUntil(() => database.selectFrom('tunes').selectAll().executeTakeFirst());
  expect(tune).toMatchObject({ name: 'Weekly', aliases: ['Monday'], popularity: 12 });
});
