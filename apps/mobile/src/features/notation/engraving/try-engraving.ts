import { InvalidAbcError } from '@tune-tracker/core/tunes/abc-source.ts';
import type { Monitoring } from '../../../adapters/monitoring/monitoring.ts';
import type { Engraving } from './engraving.ts';

export type EngravingResult = Engraving | InvalidAbcError;

/** Returns the error when `engrave` throws, so that the caller can display the ABC as text. */
export function tryEngraving(engrave: () => Engraving, monitoring: Monitoring): EngravingResult {
  try {
    return engrave();
  } catch (cause) {
    if (cause instanceof InvalidAbcError) return cause;
    monitoring.captureError(cause);
    return new InvalidAbcError(`ABC cannot be drawn: ${String(cause)}`, { cause });
  }
}
