import type { AccountTables } from './account-tables.ts';
import type { CatalogTables } from './catalog-tables.ts';
import type { LiveLogTables } from './live-log-tables.ts';
import type { PlayStatisticsTables } from './play-statistics-tables.ts';
import type { SessionTables } from './session-tables.ts';
import type { UserTuneTables } from './user-tune-tables.ts';

/** The schema after the last migration. CamelCasePlugin maps these names to snake_case. */
export interface Tables
  extends
    AccountTables,
    CatalogTables,
    UserTuneTables,
    SessionTables,
    LiveLogTables,
    PlayStatisticsTables {}
