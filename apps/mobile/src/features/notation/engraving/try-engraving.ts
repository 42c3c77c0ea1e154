import { InvalidAbcError } from '@tune-tracker/core/tunes/abc-source.ts';
import type { Monitoring } from '../../../adapters/monitoring/monitoring.ts';
import type { Engraving } from './engraving.ts';

/** Returns null when `engrave` throws, so that the caller can display the ABC as text. */
export function tryEngraving(engrave: () => Engraving, monitoring: Monitoring): Engraving | null {
  try {
    return engrave();
  } catch (error) {
    if (!(error instanceof InvalidAbcError)) monitoring.captureError(error);
    return null;
  }
}
