/** The colours that scenes and diagrams refer to by name. */
export const COLORS = {
  yellow: '#FFC21A',
  blue: '#4C9AF5',
  red: '#EF5B4C',
  green: '#3DBE7B',
  orange: '#FF8A2B',
  purple: '#A98BF0',
  white: '#F4F6F8',
  silver: '#B9C1CB',
  grey: '#8792A0',
  beige: '#CDBFA5',
  black: '#262C35',
} as const;

export type ColorName = keyof typeof COLORS;

export const COLOR_NAMES = Object.keys(COLORS) as ColorName[];

export const INK = '#17222E';
export const WHITE = '#FFFFFF';
