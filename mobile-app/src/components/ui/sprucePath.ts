/** The right half of a spruce's outline from its tip, as fractions of its height. */
const RIGHT_OUTLINE = [
  [0.12, 0.34],
  [0.07, 0.34],
  [0.18, 0.64],
  [0.11, 0.64],
  [0.22, 0.93],
  [0.03, 0.93],
  [0.03, 1],
] as const;

export function getSprucePath(tipX: number, tipY: number, height: number): string {
  const getSide = (direction: 1 | -1) =>
    RIGHT_OUTLINE.map(
      ([x, y]) =>
        `L${(tipX + direction * x * height).toFixed(1)} ${(tipY + y * height).toFixed(1)}`,
    );
  return [`M${tipX} ${tipY}`, ...getSide(1), ...getSide(-1).reverse(), 'Z'].join('');
}
