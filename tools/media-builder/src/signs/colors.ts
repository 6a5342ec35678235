export const BLACK = '#1a171b';
export const WHITE = '#ffffff';
export const RED = '#e8202c';
export const YELLOW = '#ffd900';
export const BLUE = '#0a4f9c';
const NAVY = '#06245a';
export const GREEN = '#007562';
export const ORANGE = '#ff8a14';
export const BROWN = '#763700';
export const GREY = '#909092';
export const LIGHT_GREY = '#c9ccd1';

interface ColorScheme {
  background: string;
  border: string;
  foreground: string;
}

export const COLOR_SCHEMES = {
  blue: { background: BLUE, border: WHITE, foreground: WHITE },
  navy: { background: NAVY, border: WHITE, foreground: WHITE },
  green: { background: GREEN, border: WHITE, foreground: WHITE },
  brown: { background: BROWN, border: WHITE, foreground: WHITE },
  red: { background: RED, border: WHITE, foreground: WHITE },
  black: { background: BLACK, border: WHITE, foreground: WHITE },
  white: { background: WHITE, border: BLACK, foreground: BLACK },
  borderless: { background: WHITE, border: WHITE, foreground: BLACK },
  whiteBlue: { background: WHITE, border: BLUE, foreground: BLUE },
  whiteRed: { background: WHITE, border: RED, foreground: RED },
  yellow: { background: YELLOW, border: RED, foreground: BLACK },
  yellowBlack: { background: YELLOW, border: BLACK, foreground: BLACK },
  orange: { background: ORANGE, border: BLACK, foreground: BLACK },
} satisfies Record<string, ColorScheme>;

export type ColorSchemeName = keyof typeof COLOR_SCHEMES;
