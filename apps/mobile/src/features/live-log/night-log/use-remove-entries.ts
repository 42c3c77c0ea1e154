import type { Entry, Night } from '@tune-tracker/core/api/nights.ts';
import { showToast } from '../../../components/toast.tsx';
import { useLocalization } from '../../../i18n/localization-context.tsx';
import { formatTuneNames } from '../night-text.ts';
import { useNightActions } from '../use-night-actions.ts';

/** Returns a function that removes some of `night`'s entries, and offers Undo. */
export function useRemoveEntries(night: Night): (entries: Entry[]) => void {
  const localization = useLocalization();
  const { formatMessage } = localization;
  const { removeEntry, restoreEntry } = useNightActions();

  function restoreEntries(entries: Entry[]): void {
    for (const set of night.sets) {
      const removedEntries = set.entries.filter((entry) => entries.includes(entry));
      for (const entry of removedEntries) restoreEntry(night.id, set.id, entry);
    }
  }

  return function removeEntries(entries) {
    for (const entry of entries) removeEntry(night.id, entry.id);
    showToast(
      formatMessage('liveLog.entryRemoved', { name: formatTuneNames(localization, entries) }),
      {
        label: formatMessage('common.undo'),
        onPress: () => restoreEntries(entries),
      },
    );
  };
}
