import type { AbcSource } from '@tune-tracker/core/tunes/abc-source.ts';
import { useEffect, useState } from 'react';
import { useAdapters } from '../../adapters/adapters-context.tsx';
import { engraveIncipit } from './engraving/engraver.ts';
import { tryEngraving, type EngravingResult } from './engraving/try-engraving.ts';

/** An incipit is about 12 kB of path data. */
const MAX_CACHE_ENTRY_COUNT = 400;
/** A row that scrolls out of view sooner than this is never engraved. */
const ENGRAVING_DELAY_MS = 40;

const engravingsByKey = new Map<string, EngravingResult>();

function cacheEngraving(cacheKey: string, engraving: EngravingResult): void {
  engravingsByKey.set(cacheKey, engraving);
  const [oldestKey] = engravingsByKey.keys();
  if (oldestKey !== undefined && engravingsByKey.size > MAX_CACHE_ENTRY_COUNT) {
    engravingsByKey.delete(oldestKey);
  }
}

/**
 * Returns a cached incipit at once, and engraves any other after its row has appeared. The result
 * is undefined until then.
 */
export function useIncipitEngraving({ abc, key, meter }: AbcSource): EngravingResult | undefined {
  const { notationDom, monitoring } = useAdapters();
  const cacheKey = [meter, key, abc].join('\n');
  const [latest, setLatest] = useState<{ cacheKey: string; engraving: EngravingResult }>();
  const engraving =
    latest?.cacheKey === cacheKey ? latest.engraving : engravingsByKey.get(cacheKey);
  const isPending = engraving === undefined;

  useEffect(() => {
    if (!isPending) return;
    const timer = setTimeout(() => {
      const newEngraving = tryEngraving(
        () => engraveIncipit(notationDom, { abc, key, meter }),
        monitoring,
      );
      cacheEngraving(cacheKey, newEngraving);
      setLatest({ cacheKey, engraving: newEngraving });
    }, ENGRAVING_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isPending, cacheKey, notationDom, monitoring, abc, key, meter]);

  return engraving;
}
