const MODULUS = 2_147_483_647;

/** Returns a Park–Miller generator of numbers from 0 to 1. `seed` is a positive integer. */
export function createSeededRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (state * 48_271) % MODULUS;
    return state / MODULUS;
  };
}
