/** Returns a number from 0 up to, but excluding, 1, as `Math.random` does. */
export type RandomSource = () => number;

/** Returns a copy of `items` in random order. */
export function shuffleItems<Item>(items: readonly Item[], random: RandomSource): Item[] {
  return items
    .map((item) => ({ item, sortKey: random() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}
