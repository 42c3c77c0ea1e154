import { text as readText } from 'node:stream/consumers';
import { parseKey } from '@tune-tracker/core/tunes/key.ts';
import { getSortName, normalizeSearchText } from '@tune-tracker/core/tunes/tune-name.ts';
import { TUNE_TYPES, type TuneType } from '@tune-tracker/core/tunes/tune-types.ts';
import {
  getUsualMeter,
  normalizeAbc,
  parseAliases,
  parseMeter,
  parseTuneName,
} from '../tunes/catalog-fields.ts';
import { deriveSettingId, deriveTuneId } from '../tunes/catalog-ids.ts';
import type { CatalogTune } from '../tunes/catalog-tune.ts';
import { decodeAbcText, parseAbcFile, type AbcFileTune } from './abc-file-parser.ts';
import { readTextChunks } from './source-text.ts';

const STORED_UNIT_LENGTH = '1/8';
/** Tunes with these titles are unrelated to each other. */
const PLACEHOLDER_NAMES = ['gan ainm', 'unknown', 'untitled'];
const TYPE_BY_METER = new Map<string | null, TuneType>([
  ['6/8', 'jig'],
  ['9/8', 'slip jig'],
  ['12/8', 'slide'],
]);
/** K: values that name no tonic: no key signature, and the Highland pipes' scale. */
const KEY_BY_KEYWORD = new Map([
  ['', 'Cmajor'],
  ['none', 'Cmajor'],
  ['hp', 'Amixolydian'],
]);

/** "Double Jig", "slipjig" and "Barn Dances" each end with a type. */
function findFinalType(text: string): TuneType | undefined {
  const words = normalizeSearchText(text).replace(/s$/, '').split(' ');
  const endings = [words.at(-1), words.slice(-2).join('')];
  // "slip jig" follows "jig" in TUNE_TYPES.
  return TUNE_TYPES.findLast((type) => endings.includes(type.replace(' ', '')));
}

function inferType(rhythm: string, name: string, meter: string | null): TuneType {
  const impliedType = findFinalType(name) ?? TYPE_BY_METER.get(meter);
  const type = rhythm === '' ? impliedType : findFinalType(rhythm);
  if (type === 'jig' && meter === '9/8') return 'slip jig';
  return type ?? 'other';
}

/** A K: value can continue with a clef or accidentals: "D dor clef=treble". */
function parseKeyField(value: string): string | null {
  const [tonic = '', mode = ''] = value.split(/\s+/);
  return KEY_BY_KEYWORD.get(tonic.toLowerCase()) ?? parseKey(`${tonic} ${mode}`) ?? parseKey(tonic);
}

/** Without an L: field, ABC's unit is a semiquaver in a meter shorter than 3/4. */
function getDefaultUnitLength(meter: string | null): string {
  const [beatCount = 1, beatUnit = 1] = meter?.split('/').map(Number) ?? [];
  return beatCount / beatUnit < 3 / 4 ? '1/16' : '1/8';
}

/** A stored body has no header, so it repeats the fields that `key` and `meter` cannot express. */
function buildBody({ fields, bodyLines }: AbcFileTune, meter: string | null): string {
  const unitLength = fields.L?.at(-1) ?? getDefaultUnitLength(meter);
  const keyField = fields.K?.[0] ?? '';
  const hasExplicitAccidentals = /\s[=^_]/.test(keyField);
  return normalizeAbc(
    [
      unitLength === STORED_UNIT_LENGTH ? '' : `L:${unitLength}`,
      hasExplicitAccidentals ? `K:${keyField}` : '',
      ...bodyLines,
    ].join('\n'),
  );
}

/** Returns null for a tune that lacks a title, a valid key or music. */
function convertFileTune(fileTune: AbcFileTune): CatalogTune | null {
  const { fields, bodyLines } = fileTune;
  const titles = (fields.T ?? []).map((title) => parseTuneName(decodeAbcText(title)));
  const name = titles.find((title) => title !== '');
  const key = parseKeyField(fields.K?.[0] ?? '');
  if (name === undefined || key === null || bodyLines.length === 0) return null;

  const writtenMeter = parseMeter(fields.M?.at(-1) ?? '');
  const type = inferType(fields.R?.[0] ?? '', name, writtenMeter);
  const meter = writtenMeter ?? getUsualMeter(type);
  const abc = buildBody(fileTune, writtenMeter);

  const sortName = getSortName(name);
  const isUnnamed = sortName === '' || PLACEHOLDER_NAMES.includes(sortName);
  const id = deriveTuneId(`${type}:${isUnnamed ? abc : sortName}`);
  const settingId = deriveSettingId(`${id}:${key}:${abc.replace(/\s/g, '')}`);
  return {
    id,
    archiveTuneId: null,
    name,
    aliases: titles.length > 1 ? parseAliases(titles, name) : undefined,
    type,
    meter,
    settings: [{ id: settingId, archiveSettingId: null, key, meter, abc, submittedBy: null }],
  };
}

/** Yields one tune with one setting per X: field. Tunes with the same title and type share an id. */
export async function* readAbcTunes(
  source: string,
  reportWarning: (message: string) => void,
): AsyncGenerator<CatalogTune> {
  const text = await readText(readTextChunks(source)).catch((error: unknown) => {
    throw new Error(`Cannot read ${source}`, { cause: error });
  });
  for (const fileTune of parseAbcFile(text)) {
    const tune = convertFileTune(fileTune);
    if (tune) {
      yield tune;
    } else {
      const { lineNumber, fields } = fileTune;
      reportWarning(
        `Skipped a tune without a title, a valid key or music: file=${source}, line=${lineNumber}, T=${fields.T?.[0] ?? ''}, K=${fields.K?.[0] ?? ''}`,
      );
    }
  }
}
