import type { Night } from '@tune-tracker/core/api/nights.ts';
import { useLiveLog } from './live-log-context.ts';

/** The open night that the user is logging, with their queued mutations applied. */
export function useOpenNight(): Night | null {
  return useLiveLog().openNight;
}
