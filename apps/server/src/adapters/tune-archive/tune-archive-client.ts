import type { Config } from '../../config.ts';
import type { Database } from '../../database/connection.ts';
import type { TuneArchive } from './tune-archive.ts';

export function createTuneArchiveClient(config: Config, database: Database): TuneArchive {
  return { config, database };
}
