import { useEffect, useState } from 'react';
import { useAdapters } from '../../adapters/adapters-context.tsx';
import { useTuneLibrary } from './tune-library-provider.tsx';
import type { TuneLibrary } from './tune-library.ts';

type ReadValue<Value> = (library: TuneLibrary) => Promise<Value | null>;

/**
 * Returns the result of `readValue`, which must be memoized, and reads again when the library
 * changes. The result is undefined until the first read ends, and null if that read fails.
 *
 * It is not a query: every list row calls it, and each new query rewrites the persisted cache.
 */
export function useLibraryValue<Value>(readValue: ReadValue<Value>): Value | null | undefined {
  const library = useTuneLibrary();
  const { monitoring } = useAdapters();
  const [result, setResult] = useState<{ readValue: ReadValue<Value>; value: Value | null }>();

  useEffect(() => {
    let latestRead: Promise<Value | null> | null = null;

    async function updateResult(): Promise<void> {
      const read = readValue(library).catch((error: unknown) => {
        monitoring.captureError(error);
        return null;
      });
      latestRead = read;
      const value = await read;
      if (read === latestRead) setResult({ readValue, value });
    }

    void updateResult();
    const unsubscribe = library.subscribe(() => void updateResult());
    return () => {
      latestRead = null;
      unsubscribe();
    };
  }, [library, monitoring, readValue]);

  // A recycled list row must not display the previous tune's value.
  return result?.readValue === readValue ? result.value : undefined;
}
