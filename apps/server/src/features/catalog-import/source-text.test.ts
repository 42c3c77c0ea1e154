import { once } from 'node:events';
import { createServer } from 'node:http';
import { gzipSync } from 'node:zlib';
import { afterAll, expect, test } from '@jest/globals';
import { readTextChunks } from './source-text.ts';

const GZIP_TRAILER_BYTES = 8;

const server = createServer().listen(0, '127.0.0.1');
await once(server, 'listening');
afterAll(() => void server.close());

/** Returns a download whose text has been read, and whose response lacks only the gzip trailer. */
async function startDownload() {
  const chunks = readTextChunks(`http://127.0.0.1:${server.address().port}/tunes.csv.gz`);
  const firstChunk = chunks.next();
  const [, response] = await once(server, 'request');
  response.write(gzipSync('tune_id,name\n').subarray(0, -GZIP_TRAILER_BYTES));
  await firstChunk;
  return { chunks, response };
}

test('rejects a compressed download that ends early, after its text has been read', async () => {
  const { chunks, response } = await startDownload();

  response.end();

  await expect(chunks.next()).rejects.toThrow('unexpected end of file');
});

test('rejects a compressed download whose connection is lost', async () => {
  const { chunks, response } = await startDownload();

  response.destroy();

  await expect(chunks.next()).rejects.toThrow('terminated');
});
