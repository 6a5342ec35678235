import { COLOR_SCHEMES, RED, WHITE, type ColorSchemeName } from './colors';
import type { Drawing } from '../svg/drawing';
import { FIGURE_COLOR, measureFigure } from '../svg/figure';
import { PLATE_ARROWS, PLATE_SYMBOLS } from './figures/symbols';
import { createPanel } from './frames';
import { applyTransform, drawFigure, drawLabel, embedDrawing } from './shapes';

export interface PlateContent {
  /** A sign shown small to the left of the rows, as on C45 and E30. */
  inset?: Drawing;
  symbol?: keyof typeof PLATE_SYMBOLS;
  lines?: (string | { red: string })[];
  arrow?: keyof typeof PLATE_ARROWS;
}

/** A row's `body` is centred on the origin. */
interface PlateRow {
  height: number;
  body: string;
}

const PLATE_WIDTH = 100;
const PADDING = 9;
const ROW_GAP = 6;
const FONT_SIZE = 21;
const LINE_HEIGHT = 16;
const INSET_SIZE = 24;

function createSymbolRow(symbol: keyof typeof PLATE_SYMBOLS, maxWidth: number): PlateRow {
  const height = 30;
  const box = measureFigure(PLATE_SYMBOLS[symbol]);
  const width = Math.min(maxWidth, (height * box.width) / box.height);
  return { height, body: drawFigure(PLATE_SYMBOLS[symbol], 0, 0, Math.max(width, height)) };
}

function createTextRow(text: string, maxWidth: number, fill = FIGURE_COLOR): PlateRow {
  const textWithDashes = text.replace(/(?<=\d ?)-(?= ?\d)/g, '–');
  return {
    height: LINE_HEIGHT,
    body: drawLabel(textWithDashes, 0, 7, FONT_SIZE, { fill, maxWidth }),
  };
}

/** Red text needs a white contour to be legible on a dark plate. */
function createRedTextRow(text: string, maxWidth: number, schemeName: ColorSchemeName): PlateRow {
  const row = createTextRow(text, maxWidth, RED);
  if (COLOR_SCHEMES[schemeName].foreground !== WHITE) {
    return row;
  }
  const contour = `<g stroke="${WHITE}" stroke-width="2.6" stroke-linejoin="round">${row.body}</g>`;
  return { ...row, body: contour + row.body };
}

/** Lays out a plate from top to bottom: symbol, text lines, arrow. */
export function createPlate(
  schemeName: ColorSchemeName,
  { inset, symbol, lines = [], arrow }: PlateContent,
): Drawing {
  const left = inset ? PADDING + INSET_SIZE + 3 : PADDING;
  const rowWidth = PLATE_WIDTH - PADDING - left;
  const rows = [
    ...(symbol ? [createSymbolRow(symbol, rowWidth)] : []),
    ...lines.map((line) =>
      typeof line === 'string'
        ? createTextRow(line, rowWidth)
        : createRedTextRow(line.red, rowWidth, schemeName),
    ),
    ...(arrow ? [PLATE_ARROWS[arrow]] : []),
  ];

  const shapes = inset ? [embedDrawing(inset, PADDING - 1, 5, INSET_SIZE)] : [];
  let top = PADDING;
  for (const row of rows) {
    shapes.push(
      applyTransform(`translate(${left + rowWidth / 2} ${top + row.height / 2})`, row.body),
    );
    top += row.height + ROW_GAP;
  }
  return createPanel(schemeName, PLATE_WIDTH, top - ROW_GAP + PADDING, ...shapes);
}
