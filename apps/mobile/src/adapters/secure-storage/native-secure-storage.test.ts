import { expect, jest, test } from '@jest/globals';
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, setItemAsync } from 'expo-secure-store';
import { nativeSecureStorage } from './native-secure-storage.ts';

jest.mock('expo-secure-store', () => {
  const items = new Map<string, string>();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: async (key: string) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key: string, value: string) => void items.set(key, value)),
    deleteItemAsync: async (key: string) => void items.delete(key),
  };
});

test('reads a stored item', async () => {
  await nativeSecureStorage.setItem('key', 'secret');

  expect(await nativeSecureStorage.getItem('key')).toBe('secret');
});

test('returns null for a removed item', async () => {
  await nativeSecureStorage.setItem('key', 'secret');

  await nativeSecureStorage.removeItem('key');

  expect(await nativeSecureStorage.getItem('key')).toBeNull();
});

test('keeps an item on this device and asks for no biometrics', async () => {
  await nativeSecureStorage.setItem('key', 'secret');

  expect(setItemAsync).toHaveBeenLastCalledWith('key', 'secret', {
    keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
