import type { PgBoss } from 'pg-boss';
import type { Clock } from './adapters/clock.ts';
import type { Mailer } from './adapters/mailer.ts';
import type { Monitoring } from './adapters/monitoring.ts';
import type { TuneArchive } from './adapters/tune-archive/tune-archive.ts';
import type { Config } from './config.ts';
import type { Database } from './database/connection.ts';
import type { NotificationListener } from './database/notifications.ts';
import type { DatabaseReader } from './database/reader.ts';
import type { PlaceSearch } from './features/places/place-search.ts';
import type { MatcherService } from './features/recognition/matcher-service.ts';

/** What an entry point passes to buildServer. */
export interface ServerDependencies {
  config: Config;
  /** Already migrated. Closing the server closes it, `reader` and `matcher`. */
  database: Database;
  reader: DatabaseReader;
  matcher: MatcherService;
  clock: Clock;
  mailer: Mailer;
  monitoring: Monitoring;
  placeSearch: PlaceSearch;
  tuneArchive: TuneArchive;
  /** Receives one JSON line per log record. */
  logStream: { write(line: string): void };
}

/** What buildServer passes to each feature. */
export interface ServerContext extends ServerDependencies {
  notifications: NotificationListener;
  jobQueue: PgBoss;
}
