import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll } from '@jest/globals';
import Fastify from 'fastify';
import { createArchiveId } from './factories/tunes.ts';

export const DUMP_HEADER = 'tune_id,setting_id,name,type,meter,mode,abc,date,username';

/** Returns the text of a tunes.csv. Each of `rows` overrides the columns of an invented setting. */
export function buildDumpCsv(rows) {
  const lines = rows.map((overrides) => {
    const row = {
      tune_id: createArchiveId(),
      setting_id: createArchiveId(),
      name: 'Test Reel, The',
      type: 'reel',
      meter: '4/4',
      mode: 'Dmajor',
      abc: '|:DFAF dFAF|\r\nGBdB gBdB:|',
      date: '2020-01-01 00:00:00',
      username: 'Test Member',
      ...overrides,
    };
    return Object.values(row).map((value) => `"${String(value).replaceAll('"', '""')}"`);
  });
  return `${[DUMP_HEADER, ...lines].join('\n')}\n`;
}

/** Call at the top level of a test file: a temporary directory that is also served at `url`. */
export async function setUpCatalogDirectory() {
  const directory = await mkdtemp(path.join(tmpdir(), 'catalog-files-'));
  const server = Fastify({ forceCloseConnections: true });
  server.get('/:name', (request, reply) =>
    readFile(path.join(directory, request.params.name)).catch(() => reply.code(404).send()),
  );
  afterAll(async () => {
    await server.close();
    await rm(directory, { recursive: true });
  });

  return {
    url: await server.listen({ host: '127.0.0.1', port: 0 }),
    /** Returns the file's path. */
    async createFile(name, content) {
      const filePath = path.join(directory, name);
      await writeFile(filePath, content);
      return filePath;
    },
  };
}
