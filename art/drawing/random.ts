import { crc32 } from "node:zlib";

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

export interface Random {
  getNumber(min: number, max: number): number;
}

/** Park-Miller generator. Equal seeds give equal sequences, so rendering again changes no committed picture. */
export function createRandom(seed: string): Random {
  let state = (crc32(seed) % (MODULUS - 1)) + 1;
  return {
    getNumber(min: number, max: number): number {
      state = (state * MULTIPLIER) % MODULUS;
      return min + (state / MODULUS) * (max - min);
    },
  };
}

export function shuffleItems<Item>(items: Item[], random: Random): Item[] {
  return items
    .map(item => ({ item, sortKey: random.getNumber(0, 1) }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}
