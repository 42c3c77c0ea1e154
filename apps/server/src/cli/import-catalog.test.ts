import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect, test } from '@jest/globals';
import { buildDumpCsv, setUpCatalogDirectory } from '../../../../test/support/catalog-files.ts';
import { setUpTestServer } from '../../../../test/support/test-server.ts';

const { databaseUrl, sendRequest } = await setUpTestServer();
const { createFile } = await setUpCatalogDirectory();

function runImport(...commandArguments) {
  const commandPath = path.join(import.meta.dirname, 'import-catalog.ts');
  return promisify(execFile)(process.execPath, [commandPath, ...commandArguments], {
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });
}

test('makes imported tunes searchable on a running server', async () => {
  await runImport(await createFile('tunes.csv', buildDumpCsv([{ name: 'Humors of Bandon, The' }])));

  const { body } = await sendRequest('GET', '/tunes?query=humours+of+bandon');
  expect(body.tunes).toMatchObject([{ name: 'The Humors of Bandon' }]);
});

test('imports nothing when one of its files is unusable', async () => {
  const tunesPath = await createFile('tunes.csv', buildDumpCsv([{ name: 'Uninvited' }]));
  const aliasesPath = await createFile('aliases.csv', 'tune_id,name\n1,x\n');

  const failure = await runImport(tunesPath, '--aliases', aliasesPath).catch((error) => error);

  expect(failure).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('missingColumns=alias'),
  });
  expect((await sendRequest('GET', '/tunes?query=uninvited')).body.tunes).toEqual([]);
});
