import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

export interface Random {
  /** 0 inclusive to 1 exclusive. */
  sampleUniform: () => number;
  sampleNormal: (mean?: number, standardDeviation?: number) => number;
  sampleBoolean: (probability: number) => boolean;
  pickItem: <Item>(items: readonly Item[]) => Item;
}

/** Returns a seeded generator: the same seed always gives the same sequence. */
export function createRandom(seed: number): Random {
  const generator = xoroshiro128plus(seed);
  const sampleUniform = (): number => uniformFloat64(generator);
  return {
    sampleUniform,
    sampleNormal: (mean = 0, standardDeviation = 1) => {
      const radius = Math.sqrt(-2 * Math.log(1 - sampleUniform()));
      return mean + standardDeviation * radius * Math.cos(2 * Math.PI * sampleUniform());
    },
    sampleBoolean: (probability) => sampleUniform() < probability,
    pickItem: (items) => {
      const item = items[Math.floor(sampleUniform() * items.length)];
      if (item === undefined) throw new RangeError('items must not be empty');
      return item;
    },
  };
}
