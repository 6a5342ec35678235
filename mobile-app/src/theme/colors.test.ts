import { colorsByScheme } from './colors';

const TONES = ['accent', 'info', 'success', 'warning', 'danger', 'neutral'] as const;

function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getLowestContrast(foregrounds: string[], backgrounds: string[]) {
  const contrasts = foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => {
      const luminances = [getLuminance(foreground), getLuminance(background)];
      return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
    }),
  );
  return Math.min(...contrasts);
}

describe.each(Object.entries(colorsByScheme))('%s colours', (_scheme, colors) => {
  const { page, card, inset } = colors.background;

  test('text has a contrast of 4.5 on every background and tint', () => {
    const tints = TONES.map((tone) => colors[tone].tint);

    expect(
      getLowestContrast(Object.values(colors.text), [page, card, inset, ...tints]),
    ).toBeGreaterThanOrEqual(4.5);
  });

  test.each(TONES)('%s text has a contrast of 4.5 on the backgrounds and its tint', (tone) => {
    expect(
      getLowestContrast([colors[tone].text], [page, card, inset, colors[tone].tint]),
    ).toBeGreaterThanOrEqual(4.5);
  });

  test.each(TONES)('text on the %s fill has a contrast of 4.5', (tone) => {
    expect(getLowestContrast([colors[tone].onFill], [colors[tone].fill])).toBeGreaterThanOrEqual(
      4.5,
    );
  });

  test.each(TONES)('the %s stroke has a contrast of 3 on the page and cards', (tone) => {
    expect(getLowestContrast([colors[tone].stroke], [page, card])).toBeGreaterThanOrEqual(3);
  });
});
