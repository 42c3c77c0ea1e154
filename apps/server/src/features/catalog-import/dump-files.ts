import { archiveIdSchema } from '@tune-tracker/core/api/tunes.ts';
import { parseKey } from '@tune-tracker/core/tunes/key.ts';
import { z } from 'zod';
import {
  getUsualMeter,
  isKnownTuneType,
  normalizeAbc,
  parseMeter,
  parseTuneName,
  parseTuneType,
  sanitizeText,
} from '../tunes/catalog-fields.ts';
import { deriveSettingId, deriveTuneId } from '../tunes/catalog-ids.ts';
import type { CatalogTune } from '../tunes/catalog-tune.ts';
import { readCsvRows } from './csv-rows.ts';

const textSchema = z.string().transform(sanitizeText);

const settingRowSchema = z.object({
  tune_id: archiveIdSchema,
  setting_id: archiveIdSchema,
  name: z.string().transform(parseTuneName),
  type: textSchema,
  meter: textSchema,
  mode: textSchema,
  abc: z.string().transform(normalizeAbc),
  username: textSchema.default(''),
});
const aliasRowSchema = z.object({ tune_id: archiveIdSchema, alias: z.string() });
const popularityRowSchema = z.object({
  tune_id: archiveIdSchema,
  tunebooks: z
    .string()
    .regex(/^\d{1,9}$/, 'Expected a whole number without separators')
    .transform(Number),
});

type SettingRow = z.infer<typeof settingRowSchema>;

function convertRow(row: SettingRow, key: string): CatalogTune {
  const meter = parseMeter(row.meter) ?? getUsualMeter(row.type);
  const setting = {
    id: deriveSettingId(row.setting_id),
    archiveSettingId: row.setting_id,
    key,
    meter,
    abc: row.abc,
    submittedBy: row.username || null,
  };
  return {
    id: deriveTuneId(row.tune_id),
    archiveTuneId: row.tune_id,
    name: row.name,
    type: parseTuneType(row.type),
    meter,
    settings: [setting],
  };
}

function describeRow(source: string, row: SettingRow, columns: (keyof SettingRow)[]): string {
  const values = columns.map((column) => `${column}=${JSON.stringify(row[column])}`);
  return `file=${source}, setting_id=${row.setting_id}, ${values.join(', ')}`;
}

/** Yields one tune with one setting per row. */
export async function* readDumpTunes(
  source: string,
  reportWarning: (message: string) => void,
): AsyncGenerator<CatalogTune> {
  for await (const row of readCsvRows(source, settingRowSchema)) {
    const key = parseKey(row.mode);
    if (key === null || row.name === '') {
      const details = describeRow(source, row, ['name', 'mode']);
      reportWarning(`Skipped a setting without a name or a valid key: ${details}`);
      continue;
    }
    if (!isKnownTuneType(row.type) || parseMeter(row.meter) === null) {
      const details = describeRow(source, row, ['type', 'meter']);
      reportWarning(`Used the default for an unknown type or meter: ${details}`);
    }
    yield convertRow(row, key);
  }
}

/** Returns aliases by tune id. */
export async function readAliases(source: string): Promise<Map<string, string[]>> {
  const aliasesByTuneId = new Map<string, string[]>();
  for await (const row of readCsvRows(source, aliasRowSchema)) {
    const tuneId = deriveTuneId(row.tune_id);
    const aliases = aliasesByTuneId.get(tuneId) ?? [];
    aliases.push(row.alias);
    aliasesByTuneId.set(tuneId, aliases);
  }
  return aliasesByTuneId;
}

/** Returns tunebook counts by tune id. */
export async function readPopularity(source: string): Promise<Map<string, number>> {
  const popularityByTuneId = new Map<string, number>();
  for await (const row of readCsvRows(source, popularityRowSchema)) {
    popularityByTuneId.set(deriveTuneId(row.tune_id), row.tunebooks);
  }
  return popularityByTuneId;
}
