import { createReadStream } from 'node:fs';
import { pipeline, Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { MINUTE_MS } from '@tune-tracker/core/calendar/epoch-day.ts';

const DOWNLOAD_TIMEOUT_MS = 10 * MINUTE_MS;
/** About ten times the size of the archive's dump. */
const MAX_SOURCE_BYTES = 200 * 1024 * 1024;

function isUrl(source: string): boolean {
  return /^https?:\/\//i.test(source);
}

/** Returns the lower-case path of `source`, without a URL's query string. */
export function getSourcePath(source: string): string {
  return (isUrl(source) ? new URL(source).pathname : source).toLowerCase();
}

async function openSource(source: string): Promise<Readable> {
  if (!isUrl(source)) return createReadStream(source);
  const response = await fetch(source, { signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS) });
  if (!response.ok || !response.body) throw new Error(`Download failed: status=${response.status}`);
  return Readable.from(response.body);
}

async function openDecompressedSource(source: string): Promise<AsyncIterable<Uint8Array>> {
  const stream = await openSource(source);
  if (!getSourcePath(source).endsWith('.gz')) return stream;
  // Every error reaches the reader of the result. stream.compose can lose that of a truncated file.
  return pipeline(stream, createGunzip(), () => undefined);
}

/** Streams a path or http(s) URL as UTF-8 text, decompressing it if its name ends in ".gz". */
export async function* readTextChunks(source: string): AsyncGenerator<string, void> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let byteCount = 0;
  for await (const chunk of await openDecompressedSource(source)) {
    byteCount += chunk.length;
    if (byteCount > MAX_SOURCE_BYTES) {
      throw new Error(`File is too large: limitBytes=${MAX_SOURCE_BYTES}`);
    }
    yield decoder.decode(chunk, { stream: true });
  }
  yield decoder.decode();
}
