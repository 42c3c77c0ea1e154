import { parseArgs } from 'node:util';
import { readDatabaseUrl } from '../config.ts';
import { createDatabase } from '../database/connection.ts';
import { migrateDatabase } from '../database/migrate.ts';
import { importCatalog } from '../features/catalog-import/import-catalog.ts';
import { readCatalog, type CatalogSources } from '../features/catalog-import/read-catalog.ts';
import { runCommand } from './run-command.ts';

const USAGE = `Usage: npm run import:catalog -- TUNES... [--aliases FILE] [--popularity FILE]
TUNES is the dump's tunes.csv or an .abc file. Each file is a path or URL, optionally .gz.`;

function reportWarning(message: string): void {
  console.warn(`Warning: ${message}`);
}

async function importSources(sources: CatalogSources): Promise<void> {
  const database = createDatabase(readDatabaseUrl(process.env));
  console.log(`Reading ${sources.tuneSources.join(', ')}`);
  const tunes = await readCatalog(sources, reportWarning);
  const settingCount = tunes.reduce((count, { settings }) => count + settings.length, 0);

  await migrateDatabase(database);
  const { changedSettingCount, mergeCount } = await importCatalog(database, tunes, {
    reportWarning,
    reportProgress: (savedTuneCount) =>
      console.log(`Saved ${savedTuneCount} of ${tunes.length} tunes`),
  });
  await database.destroy();
  console.log(
    `Import finished: tunes=${tunes.length}, settings=${settingCount}, newOrChangedSettings=${changedSettingCount}, mergedTunes=${mergeCount}`,
  );
}

await runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      aliases: { type: 'string' },
      popularity: { type: 'string' },
      help: { type: 'boolean' },
    },
  });
  if (values.help) {
    console.log(USAGE);
    return;
  }
  if (positionals.length === 0) throw new Error(USAGE);
  await importSources({
    tuneSources: positionals,
    aliasSource: values.aliases,
    popularitySource: values.popularity,
  });
});
