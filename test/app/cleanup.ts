import { afterEach } from '@jest/globals';

const cleanupCallbacks: (() => unknown)[] = [];

/** Runs `callback` after the current test, before the callbacks that were registered earlier. */
export function registerCleanup(callback: () => unknown) {
  cleanupCallbacks.push(callback);
}

afterEach(async () => {
  for (const callback of cleanupCallbacks.splice(0).reverse()) await callback();
});
