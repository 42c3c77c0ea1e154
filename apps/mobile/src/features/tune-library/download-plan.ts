import {
  MAX_SETTINGS_PER_DOWNLOAD,
  type ManifestEntry,
} from '@tune-tracker/core/api/tune-library.ts';

function indexByTuneId(entries: ManifestEntry[]): Map<string, ManifestEntry> {
  return new Map(entries.map((entry) => [entry.tuneId, entry]));
}

/** Returns one entry per tune. A tune in both manifests gets the settings that either asks for. */
export function mergeManifestEntries(
  popularEntries: ManifestEntry[],
  personalEntries: ManifestEntry[],
): ManifestEntry[] {
  const entryByTuneId = indexByTuneId(popularEntries);
  for (const entry of personalEntries) {
    const popularLimit = entryByTuneId.get(entry.tuneId)?.settingLimit ?? 0;
    const settingLimit = Math.max(entry.settingLimit, popularLimit);
    entryByTuneId.set(entry.tuneId, { ...entry, settingLimit });
  }
  return [...entryByTuneId.values()];
}

export function listMissingEntries(
  requiredEntries: ManifestEntry[],
  downloadedEntries: ManifestEntry[],
): ManifestEntry[] {
  const downloadedEntryByTuneId = indexByTuneId(downloadedEntries);
  return requiredEntries.filter((entry) => {
    const downloadedEntry = downloadedEntryByTuneId.get(entry.tuneId);
    return (
      downloadedEntry?.revision !== entry.revision ||
      downloadedEntry.settingLimit !== entry.settingLimit ||
      downloadedEntry.preferredSettingId !== entry.preferredSettingId
    );
  });
}

/** Each batch fits one download request. */
export function splitIntoBatches(entries: ManifestEntry[]): ManifestEntry[][] {
  const batches: ManifestEntry[][] = [];
  let remainingSettingCount = 0;
  for (const entry of entries) {
    if (entry.settingLimit > remainingSettingCount) {
      batches.push([]);
      remainingSettingCount = MAX_SETTINGS_PER_DOWNLOAD;
    }
    batches.at(-1)?.push(entry);
    remainingSettingCount -= entry.settingLimit;
  }
  return batches;
}
