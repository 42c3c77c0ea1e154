import type { KeyValueStorage } from '@tune-tracker/mobile/storage/stored-value.ts';

/** Stands in for both SecureStorage and AsyncStorage. */
export class MemoryStorage implements KeyValueStorage {
  readonly items: Map<string, string>;

  constructor(items: Iterable<[string, string]> = []) {
    this.items = new Map(items);
  }

  getItem = (key: string): Promise<string | null> => Promise.resolve(this.items.get(key) ?? null);

  getAllKeys = (): Promise<string[]> => Promise.resolve([...this.items.keys()]);

  setItem = (key: string, value: string): Promise<void> => {
    this.items.set(key, value);
    return Promise.resolve();
  };

  multiRemove = (keys: readonly string[]): Promise<void> => {
    keys.forEach((key) => this.items.delete(key));
    return Promise.resolve();
  };

  removeItem = (key: string): Promise<void> => this.multiRemove([key]);
}
