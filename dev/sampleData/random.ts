const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** A Lehmer generator: the same `seed` gives the same numbers. */
export function createRandom(seed: number) {
  let state = (Math.abs(Math.trunc(seed)) % (MODULUS - 1)) + 1;

  /** From 0 up to, and excluding, `limit`. */
  function nextInteger(limit: number): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state % limit;
  }

  const nextHex = (digitCount: number) =>
    Array.from({ length: digitCount }, () => nextInteger(16).toString(16)).join('');

  return { nextInteger, nextUuid: () => [8, 4, 4, 4, 12].map(nextHex).join('-') };
}

export type Random = ReturnType<typeof createRandom>;
