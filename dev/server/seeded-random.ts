import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

export interface SeededRandom {
  /** From 0 inclusive to 1 exclusive. */
  getFraction: () => number;
  /** From `min` to `max`, both inclusive. */
  getInteger: (min: number, max: number) => number;
  pickItem: <Item>(items: readonly Item[]) => Item;
}

export function createSeededRandom(seed: number): SeededRandom {
  const generator = mersenne(seed);
  return {
    getFraction: () => uniformFloat64(generator),
    getInteger: (min, max) => uniformInt(generator, min, max),
    pickItem(items) {
      const item = items[Math.floor(uniformFloat64(generator) * items.length)];
      if (item === undefined) throw new RangeError('Cannot pick from an empty array');
      return item;
    },
  };
}
