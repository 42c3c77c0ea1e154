import { parseArgs } from 'node:util';
import { runSteps } from '@tune-tracker/core/recognition/steps.ts';
import { MAX_LISTEN_SECONDS } from '@tune-tracker/core/recognition/stop-rule.ts';
import { buildIndex, type TuneIndex } from '@tune-tracker/core/recognition/tune-index.ts';
import { readCatalog } from '../features/catalog-import/read-catalog.ts';
import { convertToIndexedSettings, identifyAudio } from '../features/recognition/identify-audio.ts';
import { listWavFiles, readWavFile } from '../features/recognition/wav-files.ts';
import type { CatalogTune } from '../features/tunes/catalog-tune.ts';
import { runCommand } from './run-command.ts';

const USAGE = `Usage: npm run -s identify:tunes -- --catalog FILE PATH...
FILE is a catalogue that import:catalog reads. Each PATH is a WAV file or a directory of them.
Prints one JSON line per file, with the best candidates for its first ${MAX_LISTEN_SECONDS} seconds.`;

async function printIdentification(
  file: string,
  index: TuneIndex,
  tuneById: Map<string, CatalogTune>,
): Promise<void> {
  const { candidates, extractMs, matchMs } = identifyAudio(index, await readWavFile(file));
  const result = {
    file,
    extractMs: Number(extractMs.toFixed(1)),
    matchMs: Number(matchMs.toFixed(1)),
    candidates: candidates.map(({ tuneId, settingId, confidence }) => {
      const tune = tuneById.get(tuneId);
      const archiveSettingId = tune?.settings.find(({ id }) => id === settingId)?.archiveSettingId;
      return { archiveTuneId: tune?.archiveTuneId, archiveSettingId, name: tune?.name, confidence };
    }),
  };
  console.log(JSON.stringify(result));
}

async function identifyFiles(catalogSources: string[], inputPaths: string[]): Promise<void> {
  const files = (await Promise.all(inputPaths.map(listWavFiles))).flat();
  const tunes = await readCatalog({ tuneSources: catalogSources }, console.warn);
  const index = runSteps(buildIndex(convertToIndexedSettings(tunes)));
  const tuneById = new Map(tunes.map((tune) => [tune.id, tune]));
  for (const file of files) {
    await printIdentification(file, index, tuneById).catch((error: unknown) => {
      console.error(`Cannot identify file=${file}: ${String(error)}`);
      process.exitCode = 1;
    });
  }
}

await runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { catalog: { type: 'string', multiple: true }, help: { type: 'boolean' } },
  });
  if (values.help) {
    console.log(USAGE);
    return;
  }
  if (values.catalog === undefined || positionals.length === 0) throw new Error(USAGE);
  await identifyFiles(values.catalog, positionals);
});
