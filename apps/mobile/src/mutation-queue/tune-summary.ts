import type { TuneSummary } from '@tune-tracker/core/api/tunes.ts';

/** Callers pass larger objects, whose other fields, such as notation, must not reach a stored queue. */
export function pickTuneSummary({ id, archiveTuneId, name, type, key }: TuneSummary): TuneSummary {
  return { id, archiveTuneId, name, type, key };
}
