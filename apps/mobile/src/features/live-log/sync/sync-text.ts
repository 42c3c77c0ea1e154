import type { LocalMutation } from '@tune-tracker/core/live-log/local-mutation.ts';
import type { Localization } from '../../../i18n/localization.ts';
import { formatTuneName } from '../night-text.ts';
import type { LiveLogItem } from '../queue/live-log-queue.ts';

export function formatMutation(localization: Localization, mutation: LocalMutation): string {
  const name = formatTuneName(localization, mutation);
  if (mutation.type === 'addTune') return name;
  return localization.formatMessage(`liveLog.mutation.${mutation.type}`, { name });
}

/** `item` is pending or failed. */
export function formatSyncStatus({ formatMessage }: Localization, item: LiveLogItem): string {
  if (item.status !== 'failed') return formatMessage('liveLog.sync.pending');
  // The server deletes no night, so a queued mutation lacks its night only after a rejected start.
  const reason = formatMessage(
    item.errorCode === 'NIGHT_NOT_FOUND' ? 'liveLog.notStarted' : `errors.${item.errorCode}`,
  );
  return formatMessage('liveLog.sync.failed', { reason });
}
