import { z } from 'zod';

/** Implemented by both AsyncStorage and SecureStorage. */
export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

/** Stored as the JSON `{ version, value }`. Changing a released format needs a new version. */
export interface StoredFormat<Value> {
  key: string;
  version: number;
  schema: z.ZodType<Value>;
}

export function parseStoredValue<Value>(
  json: string,
  { key, version, schema }: StoredFormat<Value>,
): Value {
  try {
    const envelopeSchema = z.object({ version: z.literal(version), value: z.unknown() });
    return schema.parse(envelopeSchema.parse(JSON.parse(json)).value);
  } catch (error) {
    throw new Error(`Unreadable stored value: key=${key}, expectedVersion=${version}`, {
      cause: error,
    });
  }
}

/** Returns null when nothing is stored. Throws, and leaves the value as it is, when it is unreadable. */
export async function readStoredValue<Value>(
  storage: KeyValueStorage,
  format: StoredFormat<Value>,
): Promise<Value | null> {
  const json = await storage.getItem(format.key);
  return json === null ? null : parseStoredValue(json, format);
}

export function writeStoredValue<Value>(
  storage: KeyValueStorage,
  { key, version }: StoredFormat<Value>,
  value: Value,
): Promise<void> {
  return storage.setItem(key, JSON.stringify({ version, value }));
}
