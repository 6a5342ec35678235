import { Resvg } from '@resvg/resvg-js';

import { INK, WHITE } from '../drawing/colors';
import { drawDocument, drawElement } from '../drawing/shapes';
import { parseSvg } from '../svg/figure';
import { renderText } from '../svg/text';

const COLUMN_COUNT = 4;
const TILES_PER_SHEET = 12;
const TILE_WIDTH = 378;
const TILE_HEIGHT = 243;
const CAPTION_HEIGHT = 19;
const GAP = 4;

export interface Tile {
  caption: string;
  document: string;
}

function drawTile({ caption, document }: Tile, index: number, scale: number): string {
  const x = (index % COLUMN_COUNT) * (TILE_WIDTH + GAP);
  const y = Math.floor(index / COLUMN_COUNT) * (TILE_HEIGHT + CAPTION_HEIGHT);
  const image = new Resvg(document, {
    font: { loadSystemFonts: false },
    fitTo: { mode: 'height', value: TILE_HEIGHT * scale },
  }).render();
  const href = `data:image/png;base64,${image.asPng().toString('base64')}`;
  const printableCaption = caption.replace(/[^ -~]/g, '?').slice(0, 85);
  return (
    renderText(printableCaption, {
      x: x + 2,
      y: y + 15,
      size: 13,
      fill: INK,
      maxWidth: TILE_WIDTH - 4,
    }) +
    drawElement('image', { x, y: y + CAPTION_HEIGHT, width: TILE_WIDTH, height: TILE_HEIGHT, href })
  );
}

/** Returns PNG files that show each tile, under its caption, at about its size on a phone. */
export function renderContactSheets(tiles: Tile[]): Buffer[] {
  const sheets = [];
  for (let start = 0; start < tiles.length; start += TILES_PER_SHEET) {
    const sheetTiles = tiles.slice(start, start + TILES_PER_SHEET);
    const scale = tiles.length <= 2 ? 2 : 1;
    const width = Math.min(COLUMN_COUNT, sheetTiles.length) * (TILE_WIDTH + GAP) - GAP;
    const height = Math.ceil(sheetTiles.length / COLUMN_COUNT) * (TILE_HEIGHT + CAPTION_HEIGHT);
    const body =
      drawElement('rect', { width, height, fill: WHITE }) +
      sheetTiles.map((tile, index) => drawTile(tile, index, scale)).join('');
    const document = drawDocument(
      drawElement('g', { transform: `scale(${scale})` }, body),
      width * scale,
      height * scale,
    );
    sheets.push(parseSvg(document).render().asPng());
  }
  return sheets;
}
