import type { ColumnType } from 'kysely';

/** Only the triggers on set_tunes write these rows. */
type ReadOnlyRow<Row> = { [Column in keyof Row]: ColumnType<Row[Column], never, never> };

export interface PlayStatisticsTables {
  sessionTuneTotals: ReadOnlyRow<{
    sessionId: string;
    tuneId: string;
    playCount: number;
    lastPlayedDate: string;
  }>;
}
