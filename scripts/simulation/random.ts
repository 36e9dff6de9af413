export type Random = ReturnType<typeof seededRandom>;

/** Mulberry32, since `Math.random` takes no seed. */
export function seededRandom(seed: number) {
  let state = seed;
  const uniform = () => {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  };
  return {
    happens: (chance: number) => uniform() < chance,
    /** A normal draw around zero, by the Box–Muller transform. */
    normal: (spread: number) =>
      spread * Math.sqrt(-2 * Math.log(1 - uniform())) * Math.cos(2 * Math.PI * uniform()),
  };
}
