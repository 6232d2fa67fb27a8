/** The same numbers from 0 to 1 on every run with the same seed, a whole number above 0. */
export function repeatableRandom(seed: number) {
  let state = seed;
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}
