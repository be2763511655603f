import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

export type SeededRandom = ReturnType<typeof createSeededRandom>;

export function createSeededRandom(seed: number) {
  const generator = mersenne(seed);
  const nextInt = (upperBound: number) => Math.floor(uniformFloat64(generator) * upperBound);
  return {
    nextInt,
    nextBoolean: (probability: number) => uniformFloat64(generator) < probability,
    pickOne: <const T>(choices: readonly T[]) => choices[nextInt(choices.length)]!,
  };
}
