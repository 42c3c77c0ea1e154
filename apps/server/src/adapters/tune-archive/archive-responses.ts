import {
  archiveIdSchema,
  type ArchiveSearchResult,
  type Setting,
} from '@tune-tracker/core/api/tunes.ts';
import { parseKey } from '@tune-tracker/core/tunes/key.ts';
import { z } from 'zod';
import {
  getUsualMeter,
  normalizeAbc,
  parseAliases,
  parseTuneName,
  parseTuneType,
  sanitizeText,
} from '../../features/tunes/catalog-fields.ts';
import { deriveSettingId, deriveTuneId } from '../../features/tunes/catalog-ids.ts';
import type { CatalogTune } from '../../features/tunes/catalog-tune.ts';
import type { ArchiveTuneListing, TunebookPage } from './tune-archive.ts';

/** Quoted text, a decoration such as !trill!, or the lone "!" that stands for a line break. */
const EXCLAMATION_TOKEN = /"(?:[^"!]|!(?! ))*"|![^\s!|]+!|!/g;

/** The archive sends a number sometimes as a string. */
const countSchema = z.coerce.number().pipe(z.int32().nonnegative());
const optionalTextSchema = z
  .string()
  .nullish()
  .transform((text) => sanitizeText(text ?? ''));
const memberNameSchema = z
  .object({ name: optionalTextSchema })
  .nullish()
  .transform((member) => member?.name || null);

const listingSchema = z.object({
  id: archiveIdSchema,
  name: optionalTextSchema,
  type: optionalTextSchema,
});
const settingSchema = z.object({
  id: archiveIdSchema,
  key: optionalTextSchema,
  abc: optionalTextSchema,
  member: memberNameSchema,
});

function removeRepeatedIds<Item extends { id: number }>(items: Item[]): Item[] {
  return items.filter((item, index) => items.findIndex(({ id }) => id === item.id) === index);
}

function convertListing({ id, name, type }: z.infer<typeof listingSchema>): ArchiveTuneListing {
  return {
    id: deriveTuneId(id),
    archiveTuneId: id,
    // A tunebook item can lack a name. Fetching the tune supplies it.
    name: parseTuneName(name) || `#${id}`,
    type: parseTuneType(type),
    meter: getUsualMeter(type),
  };
}

function convertSetting(setting: z.infer<typeof settingSchema>, meter: string): Setting | null {
  const key = parseKey(setting.key);
  if (key === null) return null;
  const abc = setting.abc.replace(EXCLAMATION_TOKEN, (token) => (token === '!' ? '\n' : token));
  return {
    id: deriveSettingId(setting.id),
    archiveSettingId: setting.id,
    key,
    meter,
    abc: normalizeAbc(abc),
    submittedBy: setting.member,
  };
}

export const tuneResponseSchema = listingSchema
  .extend({
    tunebooks: countSchema.optional(),
    aliases: z.array(z.string()).nullish(),
    settings: z.array(settingSchema).nullish(),
  })
  .transform((response): CatalogTune => {
    const listing = convertListing(response);
    return {
      ...listing,
      popularity: response.tunebooks,
      aliases: parseAliases(response.aliases ?? [], listing.name),
      settings: removeRepeatedIds(response.settings ?? [])
        .map((setting) => convertSetting(setting, listing.meter))
        .filter((setting) => setting !== null),
    };
  });

export const tunebookResponseSchema = z
  .object({
    pages: countSchema,
    total: countSchema,
    member: memberNameSchema,
    tunes: z.array(listingSchema).nullish(),
  })
  .transform((response): TunebookPage => ({
    memberName: response.member,
    pageCount: response.pages,
    tuneCount: response.total,
    tunes: removeRepeatedIds(response.tunes ?? []).map(convertListing),
  }));

export const searchResponseSchema = z
  .object({ tunes: z.array(listingSchema.extend({ alias: optionalTextSchema })).nullish() })
  .transform((response): ArchiveSearchResult[] =>
    removeRepeatedIds(response.tunes ?? []).map((item) => {
      const { archiveTuneId, name, type } = convertListing(item);
      return { archiveTuneId, name, type, matchedAlias: parseTuneName(item.alias) || null };
    }),
  );
