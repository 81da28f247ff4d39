export type Range = readonly [minimum: number, maximum: number];

export interface Random {
  nextUniform(range: Range): number;
  nextLogUniform(range: Range): number;
  /** Both bounds are inclusive. */
  nextInteger(range: Range): number;
  nextBoolean(probability: number): boolean;
}

/** Creates a Mulberry32 generator: equal seeds give equal sequences. */
export function createRandom(seed: number): Random {
  let state = seed;

  function nextUniform([minimum, maximum]: Range): number {
    state = (state + 0x6d2b79f5) | 0;
    let hash = Math.imul(state ^ (state >>> 15), state | 1);
    hash ^= hash + Math.imul(hash ^ (hash >>> 7), hash | 61);
    const fraction = ((hash ^ (hash >>> 14)) >>> 0) / 2 ** 32;
    return minimum + fraction * (maximum - minimum);
  }

  return {
    nextUniform,
    nextLogUniform: ([minimum, maximum]) => minimum * (maximum / minimum) ** nextUniform([0, 1]),
    nextInteger: ([minimum, maximum]) => Math.floor(nextUniform([minimum, maximum + 1])),
    nextBoolean: (probability) => nextUniform([0, 1]) < probability,
  };
}
