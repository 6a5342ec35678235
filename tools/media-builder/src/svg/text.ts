import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import opentype, { type Font, type PathCommand } from 'opentype.js';

import { roundNumber } from './drawing';

const require = createRequire(import.meta.url);

function loadFont(style: string): Font {
  const file = require.resolve(`@expo-google-fonts/barlow/${style}/Barlow_${style}.ttf`);
  return opentype.parse(new Uint8Array(readFileSync(file)).buffer);
}

const FONTS = {
  medium: loadFont('500Medium'),
  semibold: loadFont('600SemiBold'),
  bold: loadFont('700Bold'),
};
const ANCHOR_OFFSETS = { start: 0, middle: 0.5, end: 1 };

interface FontOptions {
  /** Font size. A capital letter is 0.7 times as high. */
  size: number;
  weight?: keyof typeof FONTS;
}

export interface TextOptions extends FontOptions {
  x: number;
  /** Baseline. */
  y: number;
  fill: string;
  anchor?: keyof typeof ANCHOR_OFFSETS;
  /** Wider text is condensed horizontally to this width. */
  maxWidth?: number;
}

/** Replaces opentype.js's `toPathData`, which writes NaN for a coordinate just above an integer. */
function serializeCommand(command: PathCommand): string {
  const coordinates = [
    ...('x1' in command ? [command.x1, command.y1] : []),
    ...('x2' in command ? [command.x2, command.y2] : []),
    ...('x' in command ? [command.x, command.y] : []),
  ];
  return command.type + coordinates.map((coordinate) => roundNumber(coordinate)).join(' ');
}

/** Returns the advance width of `text`. */
export function measureText(text: string, { size, weight = 'semibold' }: FontOptions): number {
  return FONTS[weight].getAdvanceWidth(text, size);
}

/** Returns one line of Barlow as a path. Throws if the font lacks a character of `text`. */
export function renderText(text: string, options: TextOptions): string {
  const { x, y, size, fill, anchor = 'start', weight = 'semibold', maxWidth = Infinity } = options;
  const font = FONTS[weight];
  const missingCharacter = [...text].find((character) => font.charToGlyphIndex(character) === 0);
  if (missingCharacter) {
    throw new Error(`Barlow has no glyph for "${missingCharacter}" in text "${text}".`);
  }

  const width = measureText(text, options);
  const { commands } = font.getPath(text, -width * ANCHOR_OFFSETS[anchor], 0, size);
  const pathData = commands.map(serializeCommand).join('');
  const scale = width > maxWidth ? ` scale(${roundNumber(maxWidth / width, 3)} 1)` : '';
  const transform = `translate(${roundNumber(x)} ${roundNumber(y)})${scale}`;
  return `<path transform="${transform}" fill="${fill}" d="${pathData}"/>`;
}
