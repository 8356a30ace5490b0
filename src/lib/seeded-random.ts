/** Returns a generator of numbers in [0, 1) whose sequence depends only on `seed` (a 32-bit xorshift). */
export function createSeededRandom(seed: number): () => number {
  // The multiplication spreads consecutive seeds apart; xorshift needs a non-zero state.
  let state = Math.imul(seed + 1, 0x9e3779b1) || 1;
  return () => {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return (state >>> 0) / 0x1_0000_0000;
  };
}
