import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { afterAll, afterEach, beforeEach, describe, expect, test } from '@jest/globals';
import { startNetworkProxy } from '../../dev/harness/network-proxy.ts';
import { createTemporaryDatabase, dropDatabase } from '../../dev/server/databases.ts';
import { startFakeArchiveServer } from '../../dev/server/fakes/archive/fake-archive-server.ts';
import { startSmtpServer } from '../support/smtp-server.ts';
import { waitUntil } from '../support/wait-until.ts';

const MAIN_PATH = path.join(import.meta.dirname, '../../apps/server/src/main.ts');
const START_TIMEOUT_MS = 90_000;

const directUrl = new URL(await createTemporaryDatabase());
directUrl.port ||= '5432';
const databaseProxy = await startNetworkProxy(directUrl.href);
const smtpServer = await startSmtpServer();
const archive = await startFakeArchiveServer();
const environment = {
  DATABASE_URL: directUrl.href.replace(directUrl.host, new URL(databaseProxy.url).host),
  SMTP_URL: smtpServer.url,
  ARCHIVE_URL: archive.url,
  MAIL_FROM: 'tunes@example.com',
  OPERATOR_CONTACT: 'operator@example.com',
  AUTH_SECRET: crypto.randomUUID(),
  PORT: '0',
};

afterAll(async () => {
  await archive.close();
  await smtpServer.close();
  databaseProxy.close();
  await dropDatabase(directUrl.href);
});

test('the production server refuses to start without a required variable, and names it', () => {
  const result = spawnSync(process.execPath, [MAIN_PATH], {
    env: { ...environment, AUTH_SECRET: undefined },
    encoding: 'utf8',
    timeout: START_TIMEOUT_MS,
  });

  expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining('AUTH_SECRET') });
});

describe('a running production server', () => {
  let child, exitEvent, serverUrl;

  beforeEach(async () => {
    child = spawn(process.execPath, [MAIN_PATH], {
      env: environment,
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    exitEvent = once(child, 'exit');
    let log = '';
    child.stdout.on('data', (chunk) => (log += chunk));
    serverUrl = await waitUntil(
      () => /listening at (http:[^"]+)"/.exec(log)?.[1],
      START_TIMEOUT_MS,
    );
  });

  afterEach(async () => {
    child.kill('SIGKILL');
    await exitEvent;
    databaseProxy.setState('online');
  });

  test('answers its first match request', async () => {
    const response = await fetch(`${serverUrl}/match-tune`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ intervals: [2, 2, 1] }),
    });

    expect(await response.json()).toEqual({ candidates: [] });
  });

  test('answers 503 for as long as PostgreSQL refuses connections, and then 200', async () => {
    const fetchStatus = async () => (await fetch(`${serverUrl}/tunes?query=kesh`)).status;

    databaseProxy.setState('offline');
    const statusesDuringOutage = [await fetchStatus(), await fetchStatus()];
    databaseProxy.setState('online');

    expect([...statusesDuringOutage, await fetchStatus()]).toEqual([503, 503, 200]);
  });

  test('exits with status 0 on SIGTERM while it loads the bundled towns', async () => {
    child.kill('SIGTERM');

    const [exitCode] = await exitEvent;
    expect(exitCode).toBe(0);
  });
});
