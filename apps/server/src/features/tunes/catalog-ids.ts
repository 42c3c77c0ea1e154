import { v5 as deriveUuid } from 'uuid';

/** Changing this value or a prefix below would give every imported tune a second id. */
const CATALOG_NAMESPACE = '6f1d7c1e-52b4-4a0c-9d6b-0c3e8a7f41d9';

/** `identity` is an archiveTuneId, or text that identifies a tune from an ABC file. */
export function deriveTuneId(identity: number | string): string {
  return deriveUuid(`tune:${identity}`, CATALOG_NAMESPACE);
}

/** `identity` is an archiveSettingId, or text that identifies a setting from an ABC file. */
export function deriveSettingId(identity: number | string): string {
  return deriveUuid(`setting:${identity}`, CATALOG_NAMESPACE);
}
