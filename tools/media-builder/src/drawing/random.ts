export type Random = () => number;

/** Returns a generator of numbers in 0..1 that depends only on `seed` (FNV-1a, then an LCG). */
export function createRandom(seed: string): Random {
  let state = 2166136261;
  for (const character of seed) {
    state = Math.imul(state ^ character.charCodeAt(0), 16777619);
  }
  return () => {
    state = Math.imul(state ^ (state >>> 15), 1664525) + 1013904223;
    return (state >>> 0) / 2 ** 32;
  };
}

export function pickItem<Item>(random: Random, items: readonly Item[]): Item {
  return items[Math.floor(random() * items.length)];
}
