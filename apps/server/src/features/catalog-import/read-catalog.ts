import { parseAliases } from '../tunes/catalog-fields.ts';
import type { CatalogTune } from '../tunes/catalog-tune.ts';
import { readAbcTunes } from './abc-files.ts';
import { readAliases, readDumpTunes, readPopularity } from './dump-files.ts';
import { getSourcePath } from './source-text.ts';

/** Each source is a path or an http(s) URL, optionally gzipped. */
export interface CatalogSources {
  /** ABC files if their names end in ".abc", otherwise the dump's tunes CSV. */
  tuneSources: string[];
  aliasSource?: string;
  popularitySource?: string;
}

type ReportWarning = (message: string) => void;

async function* readTunes(
  sources: string[],
  reportWarning: ReportWarning,
): AsyncGenerator<CatalogTune> {
  for (const source of sources) {
    const readSource = /\.abc(\.gz)?$/.test(getSourcePath(source)) ? readAbcTunes : readDumpTunes;
    let hasTunes = false;
    for await (const tune of readSource(source, reportWarning)) {
      hasTunes = true;
      yield tune;
    }
    if (!hasTunes) throw new Error(`File has no usable tunes: file=${source}`);
  }
}

/** Joins the parts that share a tune id. The first part supplies the name, type and meter. */
async function groupTunes(parts: AsyncIterable<CatalogTune>): Promise<CatalogTune[]> {
  const tunesById = new Map<string, CatalogTune>();
  const settingIds = new Set<string>();
  for await (const part of parts) {
    // The dump repeats a setting for each of its tune's composers.
    const newSettings = part.settings.filter(({ id }) => !settingIds.has(id));
    if (newSettings.length === 0) continue;
    for (const { id } of newSettings) settingIds.add(id);

    const tune = tunesById.get(part.id) ?? { ...part, settings: [] };
    tune.settings.push(...newSettings);
    if (part.aliases) {
      tune.aliases = parseAliases([...(tune.aliases ?? []), ...part.aliases], tune.name);
    }
    tunesById.set(tune.id, tune);
  }
  return [...tunesById.values()];
}

/** Reads and validates every source to its end. Throws an error that names the unusable one. */
export async function readCatalog(
  { tuneSources, aliasSource, popularitySource }: CatalogSources,
  reportWarning: ReportWarning,
): Promise<CatalogTune[]> {
  const tunes = await groupTunes(readTunes(tuneSources, reportWarning));
  const archiveTunes = tunes.filter(({ archiveTuneId }) => archiveTuneId !== null);
  if (aliasSource !== undefined) {
    const aliasesByTuneId = await readAliases(aliasSource);
    for (const tune of archiveTunes) {
      tune.aliases = parseAliases(aliasesByTuneId.get(tune.id) ?? [], tune.name);
    }
  }
  if (popularitySource !== undefined) {
    const popularityByTuneId = await readPopularity(popularitySource);
    for (const tune of archiveTunes) tune.popularity = popularityByTuneId.get(tune.id);
  }
  return tunes;
}
