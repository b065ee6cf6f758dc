import { v7 as createUuidV7 } from 'uuid';

export interface Random {
  /** Returns a number in [min, max). */
  nextBetween(min: number, max: number): number;
  /** Returns a version 7 UUID for `time`, as the app would have created it then. */
  nextId(time: Date): string;
}

export const SEED = 2027;

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** Creates a Lehmer generator: the same positive `seed` gives the same sequence. */
export function createRandom(seed: number): Random {
  let state = seed;

  function nextBetween(min: number, max: number): number {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (state / MODULUS) * (max - min);
  }

  function nextId(time: Date): string {
    const randomBytes = new Uint8Array(16).map(() => nextBetween(0, 256));
    return createUuidV7({ msecs: time.getTime(), random: randomBytes });
  }

  return { nextBetween, nextId };
}
